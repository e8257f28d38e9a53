import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { FlatList, type ListRenderItem, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { LoadingView } from '@/components/common/LoadingView';
import { useColumn } from '@/components/layout/useColumn';
import type { ItemCriteria } from '@/domain/itemFilter';
import { space } from '@/theme';
import { useCatalog } from '../../shared/hooks/useLiveState';
import { TOAST_ROOM } from '../../shared/Screen';
import { type ListedItem, useItemPages } from '../hooks/useItemPages';
import { useOpenedClusters } from '../hooks/useOpenedClusters';
import { useRowActions } from '../hooks/useRowActions';
import type { Selection } from '../hooks/useSelection';
import { useSorting } from '../hooks/useSorting';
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

/** Enough to fill a phone's screen. */
const FIRST_ROWS = 9;

/**
 * By its newest item, so that a cluster is the same row folded and opened, and a swipe, a press or
 * the focus never passes to the row that takes its place.
 */
const rowKey = ({ item }: ListedItem) => item.id;

/** Items by day, newest first. */
export function ItemList({ criteria, selection, header, empty, unfolded }: Props) {
  const { selected, toggle } = selection;
  const catalog = useCatalog();
  const actions = useRowActions(toggle);
  const sorting = useSorting();
  const criteriaKey = JSON.stringify(criteria);
  const { opened, setOpen } = useOpenedClusters(criteriaKey);
  const { rows, error, refetch, onEndReached } = useItemPages(
    criteria,
    unfolded ? undefined : opened,
  );
  const list = useRef<FlatList<ListedItem>>(null);
  useScrollToTop(list);
  const scrolledFor = useRef(criteriaKey);
  useEffect(() => {
    if (scrolledFor.current !== criteriaKey)
      list.current?.scrollToOffset({ offset: 0, animated: false });
    scrolledFor.current = criteriaKey;
  }, [criteriaKey]);
  const shared = { criteria, catalog, selected, actions, onOpen: setOpen, onSort: sorting.start };
  const renderRow: ListRenderItem<ListedItem> = ({ item }) => <ListEntry row={item} {...shared} />;

  return (
    <GestureHandlerRootView style={styles.fill}>
      <FlatList
        ref={list}
        testID="item-list"
        data={rows}
        initialNumToRender={FIRST_ROWS}
        maxToRenderPerBatch={5}
        renderItem={renderRow}
        keyExtractor={rowKey}
        windowSize={5}
        onEndReached={onEndReached}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header}
        ListEmptyComponent={rows?.length === 0 ? <View>{empty}</View> : null}
        ListFooterComponent={
          rows && !error ? null : <LoadingView error={error} onRetry={refetch} />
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
