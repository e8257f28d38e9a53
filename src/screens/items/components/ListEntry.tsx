import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ListedItem } from '../hooks/useItemPages';
import { DayHeading } from './DayHeading';
import { CLUSTER_INDENT, ListCluster } from './ListCluster';
import { ListRow } from './ListRow';

interface Props extends Omit<ComponentProps<typeof ListCluster>, 'cluster' | 'item' | 'open'> {
  row: ListedItem;
}

/** One place in the list: an item or a cluster, under its day's heading when it is the day's first. */
export function ListEntry({ row, criteria, catalog, selected, actions, onOpen, onSort }: Props) {
  const { item, cluster, daySum } = row;
  const open = !!row.opened;
  const selectDay = () => actions.toggle({ ...criteria, from: item.day, to: item.day });
  const own = (
    <ListRow item={item} catalog={catalog} actions={actions} selected={selected?.has(item.id)} />
  );
  return (
    <>
      {!!daySum && (
        <DayHeading day={item.day} sum={daySum} onSelect={selected ? selectDay : undefined} />
      )}
      {cluster && (
        <ListCluster
          {...{ cluster, item, open, criteria, catalog, selected, actions, onOpen, onSort }}
        />
      )}
      {open ? <View style={styles.inCluster}>{own}</View> : !cluster && own}
    </>
  );
}

const styles = StyleSheet.create({ inCluster: { marginLeft: CLUSTER_INDENT } });
