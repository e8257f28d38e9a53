import { t } from 'i18next';
import { deleteItems } from '@/application/items/deleted';
import { useDoubleTapGuard } from '@/components/layout/DoubleTapGuard';
import type { ItemCriteria } from '@/domain/itemFilter';
import { useApp } from '../hooks/useApp';
import { useAttempt } from '../hooks/useAttempt';

/** Deletes the items that match, says how many things went, and offers Undo. */
export function useDeleteItems() {
  const app = useApp();
  const attempt = useAttempt({ overlap: true });
  const guard = useDoubleTapGuard();
  return (criteria: ItemCriteria, then?: () => void) =>
    attempt(async () => {
      guard();
      const { count, undo } = await deleteItems(app, criteria);
      if (count) app.notices.show({ kind: 'undo', text: t('notices.deleted', { count }), undo });
      then?.();
    });
}
