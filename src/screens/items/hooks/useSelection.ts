import { useState } from 'react';
import type { ItemCriteria } from '@/domain/itemFilter';
import type { ItemRef } from '@/services/types/queries/items';
import { UNCACHED, useRead } from '../../shared/hooks/useRead';

export type Selected = ReadonlyMap<string, ItemRef>;

const entriesOf = (items: readonly ItemRef[]) => items.map((item) => [item.id, item] as const);

let choices = 0;
const chosen = (items: Selected) => ({ items, key: choices++ });

/**
 * `selected` is null while the list is not in its selecting mode. It is read again after every
 * change, so its figures are current, and an item that has left the list has left it too.
 */
export function useSelection(criteria: ItemCriteria, preselected?: readonly ItemRef[]) {
  const [choice, setChoice] = useState<ReturnType<typeof chosen> | null>(null);
  const start = (items: readonly ItemRef[] = []) => setChoice(chosen(new Map(entriesOf(items))));

  // Nothing that a filter hides may stay selected, where it could be deleted unseen.
  const list = JSON.stringify([criteria, !!preselected]);
  const [seenList, setSeenList] = useState(JSON.stringify([criteria, false]));
  if (list !== seenList) {
    setSeenList(list);
    if (choice || preselected?.length) start(preselected);
  }

  const { data, isPlaceholderData } = useRead(
    ['selection', choice?.key],
    async ({ items }): Promise<Selected> => {
      const ids = [...(choice?.items.keys() ?? [])];
      return new Map(ids.length ? entriesOf(await items.refs({ ...criteria, ids })) : []);
    },
    UNCACHED,
  );
  return {
    selected: choice && ((!isPlaceholderData && data) || choice.items),
    start,
    stop: () => setChoice(null),
    /** Selects these items, or lets go of them if they all were selected. */
    toggle: (items: readonly ItemRef[]) =>
      setChoice((earlier) => {
        const next = new Map([...(earlier?.items ?? []), ...entriesOf(items)]);
        if (next.size === earlier?.items.size) items.forEach(({ id }) => next.delete(id));
        return chosen(next);
      }),
  };
}

export type Selection = ReturnType<typeof useSelection>;
