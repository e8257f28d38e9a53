import { useCallback, useState } from 'react';
import type { ItemRef } from '@/services/types/queries/items';

/** The quantity of each selected item, by id. */
export type Selected = ReadonlyMap<string, number>;

const entriesOf = (items: readonly ItemRef[]) =>
  items.map(({ id, quantity }) => [id, quantity] as const);

/** `selected` is null while the list is not in its selecting mode. */
export function useSelection() {
  const [selected, setSelected] = useState<Selected | null>(null);
  return {
    selected,
    start: useCallback((items: readonly ItemRef[]) => setSelected(new Map(entriesOf(items))), []),
    stop: useCallback(() => setSelected(null), []),
    /** Selects these items, or lets go of them if they all were selected. */
    toggle: useCallback(
      (items: readonly ItemRef[]) =>
        setSelected((earlier) => {
          const next = new Map([...(earlier ?? []), ...entriesOf(items)]);
          if (next.size === earlier?.size) items.forEach(({ id }) => next.delete(id));
          return next;
        }),
      [],
    ),
  };
}

export type Selection = ReturnType<typeof useSelection>;
