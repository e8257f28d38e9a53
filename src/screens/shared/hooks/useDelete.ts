import { useCallback } from 'react';
import { deleteRecords } from '@/application/records';
import type { RecordKind } from '@/domain/records';
import { useApp } from './useApp';
import { useAttempt } from './useAttempt';

/** Deletes records and offers Undo for five seconds, in a toast that says `text`. */
export function useDelete(kind: RecordKind) {
  const app = useApp();
  const attempt = useAttempt({ overlap: true });
  return useCallback(
    (ids: readonly string[], text: string, then?: () => void) =>
      attempt(async () => {
        app.notices.show({ kind: 'undo', text, undo: await deleteRecords(app, kind, ids) });
        then?.();
      }),
    [app, attempt, kind],
  );
}
