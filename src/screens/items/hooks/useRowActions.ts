import { useNavigation } from '@react-navigation/native';
import type { ItemCriteria } from '@/domain/itemFilter';
import type { Item } from '@/domain/records';
import { useApp } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';
import { useDeleteItems } from '../../shared/items/useDeleteItems';
import type { Selection } from './useSelection';

/** What a row can do. */
export function useRowActions(toggle: Selection['toggle']) {
  const navigation = useNavigation();
  const { store } = useApp();
  const attempt = useAttempt({ overlap: true });
  const remove = useDeleteItems();
  return {
    open: (item: Item) => navigation.navigate('ItemEdit', { id: item.id, shown: item }),
    toggle: (criteria: ItemCriteria) =>
      attempt(async () => toggle(await store.read(({ items }) => items.refs(criteria)))),
    remove,
  };
}

export type RowActions = ReturnType<typeof useRowActions>;
