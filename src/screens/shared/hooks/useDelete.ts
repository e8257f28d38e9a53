import { deleteRecords } from '@/application/records';
import { useDoubleTapGuard } from '@/components/layout/DoubleTapGuard';
import type { RecordKind } from '@/domain/records';
import { useApp } from './useApp';
import { useAttempt } from './useAttempt';

/** Deletes records and offers Undo for five seconds, in a toast that says `text`. */
export function useDelete(kind: RecordKind) {
  const app = useApp();
  const attempt = useAttempt({ overlap: true });
  const guard = useDoubleTapGuard();
  return (ids: readonly string[], text: string, then?: () => void) =>
    attempt(async () => {
      guard();
      const undo = await deleteRecords(app, kind, ids);
      if (undo) app.notices.show({ kind: 'undo', text, undo });
      then?.();
    });
}
