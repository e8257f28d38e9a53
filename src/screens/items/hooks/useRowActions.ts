import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { ItemCriteria } from '@/domain/itemFilter';
import type { Item } from '@/domain/records';
import { useApp } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';
import { useDeleteItems } from '../../shared/items/useDeleteItems';
import type { Selection } from './useSelection';

/** What a row can do. It keeps its identity, so that rows do not render again for it. */
export function useRowActions(toggle: Selection['toggle']) {
  const navigation = useNavigation();
  const { store } = useApp();
  const attempt = useAttempt({ overlap: true });
  const remove = useDeleteItems();
  return useMemo(
    () => ({
      open: ({ id }: Item) => navigation.navigate('ItemEdit', { id }),
      toggle: (criteria: ItemCriteria) =>
        attempt(async () => toggle(await store.read(({ items }) => items.refs(criteria)))),
      /** Resolves to whether they were deleted. */
      async remove(criteria: ItemCriteria) {
        let done = false;
        await remove(criteria, () => (done = true));
        return done;
      },
    }),
    [attempt, navigation, remove, store, toggle],
  );
}

export type RowActions = ReturnType<typeof useRowActions>;
