import { t } from 'i18next';
import { readCounts } from '@/application/liveState/readRuns';
import { LinkRow } from '@/components/common/LinkRow';
import type { RunCounts } from '@/domain/challenges/counts';
import { canCarryOn, isInPlay, REOPENED, statusOf } from '@/domain/challenges/status';
import { useCarryOn } from '../../shared/challenges/useCarryOn';
import { useCurrentTime } from '../../shared/challenges/useSprintClock';
import { useRead } from '../../shared/hooks/useRead';
import { useRunStatuses } from '../hooks/useRunStatuses';

/** Shows while a closed run could still be won and its type's slot is free. */
export function CarryOnRow({ closed }: { closed: RunCounts }) {
  const { run } = closed;
  const carryOn = useCarryOn();
  const time = useCurrentTime([closed]);
  const slotTaken = useRunStatuses(run.type).some(isInPlay);
  // What was logged since the closing will count, and so decides a game's next day.
  const { data: reopened } = useRead(['runs', 'reopened', run], (tables) =>
    readCounts(tables, { ...run, ...REOPENED }),
  );
  if (!reopened || slotTaken || !canCarryOn(closed, time)) return null;

  const status = statusOf(reopened, time);
  const day = status.type === 'minimalist30' && (status.resumeDay ?? status.day);
  return (
    <LinkRow
      testID="game-pick-up"
      icon="play-outline"
      title={day ? t('ring.carryOn', { day }) : t('challenges.carryOn')}
      onPress={() => carryOn(run)}
    />
  );
}
