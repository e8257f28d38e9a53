import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';
import type { Catalog } from '@/domain/catalog';
import type { Item } from '@/domain/records';
import { formatTime } from '@/i18n/format';
import { useCalendar } from '../../shared/hooks/useLiveState';
import { ItemRow } from '../../shared/items/ItemRow';
import type { RowActions } from '../hooks/useRowActions';
import { SwipeToDelete } from './SwipeToDelete';

interface Props {
  item: Item;
  catalog: Catalog;
  /** Undefined while the list is not in its selecting mode. */
  selected: boolean | undefined;
  actions: RowActions;
}

/** Each search or filter reads its own copies of the items, so these are compared by value. */
const isSame = (before: Props, after: Props) => replaceEqualDeep(before, after) === before;

export const ListRow = memo(function ListRow({ item, catalog, selected, actions }: Props) {
  const when = formatTime(item.removedAt, useCalendar());
  const selecting = selected !== undefined;
  const itself = { ids: [item.id] };
  const toggle = () => actions.toggle(itself);
  return (
    <SwipeToDelete
      enabled={!selecting}
      onDelete={() => actions.remove(itself)}
      onPress={selecting ? toggle : () => actions.open(item)}
      onLongPress={toggle}
    >
      {(controls) => (
        <ItemRow testID="item-row" {...{ item, catalog, when, selected }} {...controls} />
      )}
    </SwipeToDelete>
  );
}, isSame);
