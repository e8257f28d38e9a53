import { t } from 'i18next';
import { useState } from 'react';
import { type Sorting, sortItems } from '@/application/items/commands';
import type { ItemCriteria } from '@/domain/itemFilter';
import type { ItemRef } from '@/services/types/queries/items';
import { useApp } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';
import { SortDialog } from '../components/SortDialog';

/** Sorts the items that match, with Undo. Render `dialog`. */
export function useSorting(onSorted?: () => void) {
  const app = useApp();
  const attempt = useAttempt();
  const [refs, setRefs] = useState<ItemRef[] | null>(null);

  const start = (criteria: ItemCriteria) =>
    attempt(async () => setRefs(await app.store.read(({ items }) => items.refs(criteria))));

  function sort(ids: string[], sorting: Sorting) {
    setRefs(null);
    void attempt(async () => {
      const { count, undo } = await sortItems(app, ids, sorting);
      app.notices.show({ kind: 'undo', text: t('items.select.sorted', { count }), undo });
      onSorted?.();
    });
  }

  const dialog = !!refs?.length && (
    <SortDialog
      items={refs}
      onSort={(sorting) =>
        sort(
          refs.map(({ id }) => id),
          sorting,
        )
      }
      onClose={() => setRefs(null)}
    />
  );
  return { start, dialog };
}
