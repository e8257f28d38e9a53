import { t } from 'i18next';
import { useState } from 'react';
import { type Sorting, sortItems } from '@/application/items/commands';
import type { ItemCriteria } from '@/domain/itemFilter';
import type { ItemRef } from '@/services/types/queries/items';
import { useApp } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';
import { useUndoable } from '../../shared/hooks/useUndoable';
import { SortDialog } from '../components/SortDialog';

/** Sorts the items that match, with Undo. Render `dialog`. */
export function useSorting(onSorted?: () => void) {
  const app = useApp();
  const attempt = useAttempt();
  const undoable = useUndoable();
  const [refs, setRefs] = useState<ItemRef[] | null>(null);

  const start = (criteria: ItemCriteria) =>
    attempt(async () => setRefs(await app.store.read(({ items }) => items.refs(criteria))));

  function sort(sorting: Sorting) {
    const ids = (refs ?? []).map(({ id }) => id);
    setRefs(null);
    void undoable(
      (noting) => sortItems(noting, ids, sorting),
      (count) => t('items.select.sorted', { count }),
      onSorted,
    );
  }

  const dialog = !!refs?.length && (
    <SortDialog items={refs} onSort={sort} onClose={() => setRefs(null)} />
  );
  return { start, dialog };
}
