import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { Heading } from '@/components/common/Heading';
import { LoadingView } from '@/components/common/LoadingView';
import { Tappable } from '@/components/common/Tappable';
import { Typography } from '@/components/common/Typography';
import { categoryOf } from '@/domain/catalog';
import type { Item } from '@/domain/records';
import { dayName } from '@/i18n/phrases';
import { MIN_TOUCH_SIZE, space, useColors } from '@/theme';
import { useCatalog, useToday } from '../../shared/hooks/useLiveState';
import { useRead } from '../../shared/hooks/useRead';
import { ShortList } from './ShortList';

/** As much of an item as lies in the sheet. */
type Part = Pick<Item, 'id' | 'quantity'>;

interface Line {
  first: Item;
  quantity: number;
  items: number;
}

/** Items with no name that follow each other in one day and category make one line. */
function linesOf(parts: readonly Part[], items: readonly Item[]) {
  const lines: Line[] = [];
  for (const { id, quantity } of parts) {
    const item = items.find((one) => one.id === id);
    if (!item) continue;
    const last = lines.at(-1);
    const { name, day, categoryId } = last?.first ?? {};
    if (last && !name && !item.name && day === item.day && categoryId === item.categoryId) {
      last.quantity += quantity;
      last.items++;
    } else lines.push({ first: item, quantity, items: 1 });
  }
  return lines;
}

function LineRow({ first, quantity, items }: Line) {
  const { id, name, day, categoryId } = first;
  const navigation = useNavigation();
  const category = categoryOf(useCatalog(), categoryId);
  const { uncategorised } = useColors();
  const times = quantity > 1 ? ` ${t('logging.quantity', { count: quantity })}` : '';
  const title = name ? name + times : t('progress.things', { count: quantity });
  const detail = [category?.name, dayName(day, useToday())].filter(Boolean).join(' · ');
  return (
    <Tappable
      testID="sheet-item"
      label={`${title}, ${detail}`}
      style={[styles.row, { borderColor: category?.color ?? uncategorised }]}
      onPress={() =>
        items > 1
          ? navigation.navigate('ItemGroup', { day })
          : navigation.navigate('ItemEdit', { id, shown: first })
      }
    >
      <Typography kind="label">{title}</Typography>
      <Typography kind="caption" tone="muted">
        {detail}
      </Typography>
    </Tappable>
  );
}

export function SheetItems({ parts }: { parts: Part[] }) {
  const ids = parts.map(({ id }) => id);
  const { data, error, refetch } = useRead(['sheetItems', parts], async ({ records }) =>
    linesOf(parts, await records.get('item', ids)),
  );
  if (!data) return <LoadingView error={error} onRetry={refetch} />;
  return (
    <>
      <Heading title={t('progress.wall.inSheet')} />
      <ShortList>
        {data.map((line) => (
          <LineRow key={line.first.id} {...line} />
        ))}
      </ShortList>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginVertical: 6,
    marginHorizontal: space.lg,
    paddingLeft: space.md,
    borderLeftWidth: 4,
  },
});
