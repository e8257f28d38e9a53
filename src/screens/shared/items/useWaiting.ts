import { t } from 'i18next';
import { markGone } from '@/application/items/commands';
import type { ItemCriteria } from '@/domain/itemFilter';
import { useRead } from '../hooks/useRead';
import { useUndoable } from '../hooks/useUndoable';

/** What is still in the house: null when nothing is, and undefined until that is known. */
export const useWaiting = () => useRead(['waiting'], ({ items }) => items.waiting()).data;

/** Marks the waiting items that match as gone, says how many things they are, and offers Undo. */
export function useMarkGone() {
  const undoable = useUndoable();
  return (criteria: ItemCriteria, then?: () => void) =>
    undoable(
      (app) => markGone(app, criteria),
      (count) => t('items.waiting.marked', { count }),
      then,
    );
}
