import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { FlatList, type ListRenderItem, StyleSheet, View, type ViewToken } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { LoadingView } from '@/components/common/LoadingView';
import { useColumn } from '@/components/layout/useColumn';
import type { ItemCriteria } from '@/domain/itemFilter';
import { space } from '@/theme';
import { useCatalog, useToday } from '../../shared/hooks/useLiveState';
import { TOAST_ROOM } from '../../shared/Screen';
import { type ListedItem, PAGE_ROWS, useItemPages } from '../hooks/useItemPages';
import { useOpenedClusters } from '../hooks/useOpenedClusters';
import { useRowActions } from '../hooks/useRowActions';
import type { Selection } from '../hooks/useSelection';
import { useSorting } from '../hooks/useSorting';
import { createRowLayout, rowKey } from '../logic/rowLayout';
import { DayHeading } from './DayHeading';
import { CLUSTER_INDENT, ListCluster } from './ListCluster';
import { ListRow } from './ListRow';

interface Props {
  criteria: ItemCriteria;
  selection: Selection;
  /** Scrolls with the list, so that it takes no room from it on a small screen. */
  header?: ReactElement;
  empty: ReactNode;
  /** Shows every tap on a row of its own. */
  unfolded?: boolean;
}

/** Items by day, newest first. */
export function ItemList({ criteria, selection, header, empty, unfolded }: Props) {
  const { selected, toggle } = selection;
  const catalog = useCatalog();
  const today = useToday();
  const actions = useRowActions(toggle);
  const sorting = useSorting();
  const criteriaKey = JSON.stringify(criteria);
  const { opened, setOpen } = useOpenedClusters(criteriaKey);
  const [layout] = useState(createRowLayout);
  const [pageInView, setPageInView] = useState(0);
  const { rows, loaded, error, retry } = useItemPages(
    criteria,
    pageInView,
    unfolded ? undefined : opened,
  );

  const list = useRef<FlatList<ListedItem>>(null);
  useScrollToTop(list);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [criteriaKey]);
  const followView = useCallback(({ viewableItems: [top] }: { viewableItems: ViewToken[] }) => {
    if (top) setPageInView(Math.floor((top.index ?? 0) / PAGE_ROWS));
  }, []);

  const renderRow: ListRenderItem<ListedItem> = ({ item: row, index }) => {
    if (!row) return <View style={{ height: layout.heightAt(index) }} />;
    const { item, cluster, daySum } = row;
    const open = !!row.opened;
    const selectDay = () => actions.toggle({ ...criteria, from: item.day, to: item.day });
    return (
      <View onLayout={({ nativeEvent }) => layout.measured(row, nativeEvent.layout.height)}>
        {!!daySum && (
          <DayHeading
            day={item.day}
            today={today}
            sum={daySum}
            onSelect={selected ? selectDay : undefined}
          />
        )}
        {cluster && (
          <ListCluster
            {...{ cluster, item, open, criteria, catalog, selected, actions }}
            onOpen={setOpen}
            onSort={sorting.start}
          />
        )}
        {(open || !cluster) && (
          <View style={open && styles.inCluster}>
            <ListRow {...{ item, catalog, actions }} selected={selected?.has(item.id)} />
          </View>
        )}
      </View>
    );
  };

  return (
    <GestureHandlerRootView style={styles.fill}>
      <FlatList
        ref={list}
        testID="item-list"
        data={rows}
        renderItem={renderRow}
        keyExtractor={rowKey}
        getItemLayout={layout.layoutOf}
        windowSize={5}
        onViewableItemsChanged={followView}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header}
        ListEmptyComponent={loaded ? <View>{empty}</View> : null}
        ListFooterComponent={
          loaded && !error ? null : <LoadingView error={error} onRetry={retry} />
        }
        contentContainerStyle={[useColumn().style, styles.content]}
      />
      {sorting.dialog}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inCluster: { marginLeft: CLUSTER_INDENT },
  content: { paddingTop: space.xs, paddingBottom: TOAST_ROOM },
});
