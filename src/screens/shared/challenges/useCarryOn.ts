import { carryOn } from '@/application/challenges/commands';
import { useDoubleTapGuard } from '@/components/layout/DoubleTapGuard';
import type { Run } from '@/domain/records';
import { useApp } from '../hooks/useApp';
import { useAttempt } from '../hooks/useAttempt';

export function useCarryOn() {
  const app = useApp();
  const attempt = useAttempt();
  const guard = useDoubleTapGuard();
  return (run: Run, then?: () => unknown) =>
    attempt(async () => {
      // The +1 may be about to take the button's place.
      guard();
      await carryOn(app, run.id);
      app.haptics.play('tap');
      await then?.();
    });
}
