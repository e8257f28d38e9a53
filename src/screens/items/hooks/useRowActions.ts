import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useMemo } from 'react';
import type { Item } from '@/domain/records';
import { useDelete } from '../../shared/hooks/useDelete';
import type { Selection } from './useSelection';

/** What a row can do. It keeps its identity, so that rows do not render again for it. */
export function useRowActions(toggle: Selection['toggle']) {
  const navigation = useNavigation();
  const remove = useDelete('item');
  return useMemo(
    () => ({
      open: ({ id }: Item) => navigation.navigate('ItemEdit', { id }),
      toggle: (item: Item) => toggle([item]),
      /** Resolves to whether the item was deleted. */
      async remove({ id, quantity }: Item) {
        let done = false;
        await remove([id], t('notices.deleted', { count: quantity }), () => (done = true));
        return done;
      },
    }),
    [navigation, remove, toggle],
  );
}

export type RowActions = ReturnType<typeof useRowActions>;
