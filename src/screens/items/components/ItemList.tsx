import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import {
  type CellRendererProps,
  FlatList,
  type ListRenderItem,
  StyleSheet,
  View,
  type ViewToken,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { LoadingView } from '@/components/common/LoadingView';
import { useColumn } from '@/components/layout/useColumn';
import type { ItemCriteria } from '@/domain/itemFilter';
import { space } from '@/theme';
import { useApp } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';
import { useCatalog, useToday } from '../../shared/hooks/useLiveState';
import { TOAST_ROOM } from '../../shared/Screen';
import { type ListedItem, PAGE_ROWS, useItemPages } from '../hooks/useItemPages';
import { useRowActions } from '../hooks/useRowActions';
import type { Selection } from '../hooks/useSelection';
import { DayHeading } from './DayHeading';
import { ListRow } from './ListRow';

const USUAL_ROW_HEIGHT = 68;

/** By place, so that a row keeps its measured position while its page is out of memory. */
const keyOf = (_row: ListedItem, index: number) => String(index);

/** A browser measures a hidden screen as nothing, which would lose the list its place. */
const Cell = ({ onLayout, children }: CellRendererProps<ListedItem>) => (
  <View onLayout={(event) => event.nativeEvent.layout.width && onLayout?.(event)}>{children}</View>
);

interface Props {
  criteria: ItemCriteria;
  selection: Selection;
  /** Scrolls with the list, so that it takes no room from it on a small screen. */
  header?: ReactElement;
  empty: ReactNode;
}

/** Items by day, newest first. */
export function ItemList({ criteria, selection: { selected, toggle }, header, empty }: Props) {
  const { store } = useApp();
  const attempt = useAttempt({ overlap: true });
  const catalog = useCatalog();
  const today = useToday();
  const actions = useRowActions(toggle);
  const [heights] = useState(() => new Map<number, number>());
  const [pageInView, setPageInView] = useState(0);
  const { rows, loaded, error, retry } = useItemPages(criteria, pageInView);

  const list = useRef<FlatList<ListedItem>>(null);
  useScrollToTop(list);
  const criteriaKey = JSON.stringify(criteria);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [criteriaKey]);
  const followView = useCallback(({ viewableItems: [top] }: { viewableItems: ViewToken[] }) => {
    if (top) setPageInView(Math.floor((top.index ?? 0) / PAGE_ROWS));
  }, []);

  const selectDay = (day: string) =>
    attempt(async () =>
      toggle(await store.read(({ items }) => items.refs({ ...criteria, from: day, to: day }))),
    );

  const renderRow: ListRenderItem<ListedItem> = ({ item: row, index }) => {
    if (!row) return <View style={{ height: heights.get(index) || USUAL_ROW_HEIGHT }} />;
    const { item, daySum } = row;
    const onSelect = selected ? () => selectDay(item.day) : undefined;
    return (
      <View onLayout={({ nativeEvent }) => heights.set(index, nativeEvent.layout.height)}>
        {!!daySum && <DayHeading day={item.day} today={today} sum={daySum} onSelect={onSelect} />}
        <ListRow
          item={item}
          catalog={catalog}
          selected={selected?.has(item.id)}
          actions={actions}
        />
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
        keyExtractor={keyOf}
        CellRendererComponent={Cell}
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
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingTop: space.xs, paddingBottom: TOAST_ROOM },
});
