import type { App } from '@/application/app';
import { withUndo } from '@/application/undo';
import { useDoubleTapGuard } from '@/components/layout/DoubleTapGuard';
import { useApp } from './useApp';
import { useAttempt } from './useAttempt';

/** Runs any command, says what it did and offers Undo. `then` follows only if it succeeded. */
export function useUndoable() {
  const app = useApp();
  const attempt = useAttempt({ overlap: true });
  const guard = useDoubleTapGuard();
  return <T>(
    action: (app: App) => Promise<T>,
    news: string | ((result: T) => string),
    then?: () => unknown,
  ) =>
    attempt(async () => {
      guard();
      const { result, undo } = await withUndo(app, action);
      const text = typeof news === 'string' ? news : news(result);
      if (undo) app.notices.show({ kind: 'undo', text, undo });
      await then?.();
    });
}
