import { useScrollToTop } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { LoadingView } from '@/components/common/LoadingView';
import { useColumn } from '@/components/layout/useColumn';
import type { ItemCriteria } from '@/domain/itemFilter';
import { space } from '@/theme';
import { useApp } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';
import { useCatalog, useToday } from '../../shared/hooks/useLiveState';
import { TOAST_ROOM } from '../../shared/Screen';
import { useItemWindow } from '../hooks/useItemWindow';
import { useRowActions } from '../hooks/useRowActions';
import type { Selection } from '../hooks/useSelection';
import { DayHeading } from './DayHeading';
import { ListRow } from './ListRow';

interface Props {
  criteria: ItemCriteria;
  selection: Selection;
  /** Scrolls with the list, so that it takes no room from it on a small screen. */
  header?: ReactNode;
  empty: ReactNode;
}

/** Items by day, newest first. */
export function ItemList({ criteria, selection, header, empty }: Props) {
  const { store } = useApp();
  const attempt = useAttempt({ overlap: true });
  const column = useColumn();
  const catalog = useCatalog();
  const today = useToday();
  const actions = useRowActions(selection.toggle);
  const { page, blocks, spaceAbove, error, retry, onScroll, onMeasure } = useItemWindow(criteria);
  const { selected } = selection;

  const scroll = useRef<ScrollView>(null);
  useScrollToTop(scroll);
  const criteriaKey = JSON.stringify(criteria);
  const scrolledFor = useRef(criteriaKey);
  useEffect(() => {
    if (scrolledFor.current !== criteriaKey) scroll.current?.scrollTo({ y: 0, animated: false });
    scrolledFor.current = criteriaKey;
  }, [criteriaKey]);

  const selectDay = (day: string) =>
    attempt(async () =>
      selection.toggle(
        await store.read(({ items }) => items.refs({ ...criteria, from: day, to: day })),
      ),
    );

  return (
    <GestureHandlerRootView style={styles.fill}>
      <ScrollView
        ref={scroll}
        testID="item-list"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y)}
        contentContainerStyle={[column.style, styles.content]}
      >
        {header}
        <View style={{ height: spaceAbove }} />
        {blocks.map(({ index, rows, after }) => (
          <View
            key={index}
            onLayout={({ nativeEvent }) => onMeasure(index, nativeEvent.layout.height)}
          >
            {rows.flatMap(({ item }, nth) => [
              item.day !== (rows[nth - 1]?.key ?? after)?.day && (
                <DayHeading
                  key={`day ${item.day}`}
                  day={item.day}
                  today={today}
                  sum={page?.daySums[item.day] ?? 0}
                  onSelect={selected ? () => selectDay(item.day) : undefined}
                />
              ),
              <ListRow
                key={item.id}
                item={item}
                catalog={catalog}
                selected={selected?.has(item.id)}
                actions={actions}
              />,
            ])}
          </View>
        ))}
        {!page && <LoadingView error={error} onRetry={retry} />}
        {page?.first === 0 && page.rows.length === 0 && empty}
      </ScrollView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingTop: space.xs, paddingBottom: TOAST_ROOM },
});
