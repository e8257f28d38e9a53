import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { Dot } from '@/components/common/Dot';
import { LinkRow } from '@/components/common/LinkRow';
import { LoadingView } from '@/components/common/LoadingView';
import { categoryOf } from '@/domain/catalog';
import type { Item } from '@/domain/records';
import { dayName } from '@/i18n/phrases';
import { useColors } from '@/theme';
import { useCatalog, useToday } from '../../shared/hooks/useLiveState';
import { useRead } from '../../shared/hooks/useRead';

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
  return (
    <LinkRow
      testID="sheet-item"
      leading={<Dot color={category?.color ?? uncategorised} />}
      title={name ? name + times : t('progress.things', { count: quantity })}
      detail={[category?.name, dayName(day, useToday())].filter(Boolean).join(' · ')}
      onPress={() =>
        items > 1
          ? navigation.navigate('ItemGroup', { day })
          : navigation.navigate('ItemEdit', { id, shown: first })
      }
    />
  );
}

export function SheetItems({ parts }: { parts: Part[] }) {
  const ids = parts.map(({ id }) => id);
  const { data, error, refetch } = useRead(['sheetItems', parts], async ({ records }) =>
    linesOf(parts, await records.get('item', ids)),
  );
  if (!data) return <LoadingView error={error} onRetry={refetch} />;
  return data.map((line) => <LineRow key={line.first.id} {...line} />);
}
