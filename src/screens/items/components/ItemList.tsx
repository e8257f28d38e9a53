import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { FlatList, type ListRenderItem, StyleSheet, View, type ViewToken } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { LoadingView } from '@/components/common/LoadingView';
import { useColumn } from '@/components/layout/useColumn';
import type { ItemCriteria } from '@/domain/itemFilter';
import { space } from '@/theme';
import { useCatalog } from '../../shared/hooks/useLiveState';
import { TOAST_ROOM } from '../../shared/Screen';
import { FIRST_ROWS, useDrawnRows } from '../hooks/useDrawnRows';
import { type ListedItem, PAGE_ROWS, useItemPages } from '../hooks/useItemPages';
import { useOpenedClusters } from '../hooks/useOpenedClusters';
import { useRowActions } from '../hooks/useRowActions';
import type { Selection } from '../hooks/useSelection';
import { useSorting } from '../hooks/useSorting';
import { createRowLayout, rowKey } from '../logic/rowLayout';
import { ListEntry } from './ListEntry';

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
  const actions = useRowActions(toggle);
  const sorting = useSorting();
  const criteriaKey = JSON.stringify(criteria);
  const { opened, setOpen } = useOpenedClusters(criteriaKey);
  const [layout] = useState(createRowLayout);
  const [pageInView, setPageInView] = useState(0);
  const { rows, answered, error, retry } = useItemPages(
    criteria,
    pageInView,
    unfolded ? undefined : opened,
  );

  const loaded = answered !== undefined;
  const drawn = useDrawnRows(rows, answered);
  const list = useRef<FlatList<ListedItem>>(null);
  useScrollToTop(list);
  const scrolledFor = useRef(criteriaKey);
  useEffect(() => {
    if (scrolledFor.current !== criteriaKey)
      list.current?.scrollToOffset({ offset: 0, animated: false });
    scrolledFor.current = criteriaKey;
  }, [criteriaKey]);
  const followView = ({ viewableItems: [top] }: { viewableItems: ViewToken[] }) => {
    if (top) setPageInView(Math.floor((top.index ?? 0) / PAGE_ROWS));
  };

  const shared = { criteria, catalog, selected, actions, onOpen: setOpen, onSort: sorting.start };
  const renderRow: ListRenderItem<ListedItem> = ({ item: row, index }) =>
    row ? (
      <ListEntry row={row} onMeasured={layout.measured} {...shared} />
    ) : (
      <View style={{ height: layout.heightAt(index) }} />
    );

  return (
    <GestureHandlerRootView style={styles.fill}>
      <FlatList
        ref={list}
        testID="item-list"
        data={drawn}
        initialNumToRender={FIRST_ROWS}
        maxToRenderPerBatch={5}
        renderItem={renderRow}
        keyExtractor={rowKey}
        getItemLayout={layout.layoutOf}
        windowSize={5}
        onViewableItemsChanged={followView}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header}
        ListEmptyComponent={loaded && rows.length === 0 ? <View>{empty}</View> : null}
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
  content: { paddingTop: space.xs, paddingBottom: TOAST_ROOM },
});
