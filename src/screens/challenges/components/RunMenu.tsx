import { Menu, type MenuAction } from '@/components/common/Menu';
import type { RunStatus } from '@/domain/challenges/rules';
import { useStopRun } from '../hooks/useRunActions';

interface Props {
  status: RunStatus;
  /** Starts another in its place. */
  anew?: Omit<MenuAction, 'icon'>;
}

/** The ways out of a run in play. */
export function RunMenu({ status, anew }: Props) {
  const stop = useStopRun(status);
  return (
    <Menu
      testID="challenge-menu"
      actions={[
        !!anew && { ...anew, icon: 'refresh-outline' },
        { ...stop, testID: 'challenge-stop', icon: 'stop-circle-outline' },
      ]}
    />
  );
}
