import { t } from 'i18next';
import { deleteItems } from '@/application/items/commands';
import type { ItemCriteria } from '@/domain/itemFilter';
import { useUndoable } from '../hooks/useUndoable';

/** Deletes the items that match, says how many things went, and offers Undo. */
export function useDeleteItems() {
  const undoable = useUndoable();
  return (criteria: ItemCriteria, then?: () => void) =>
    undoable(
      (app) => deleteItems(app, criteria),
      (count) => t('notices.deleted', { count }),
      then,
    );
}
