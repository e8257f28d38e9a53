import type { StaticScreenProps } from '@react-navigation/native';
import { t } from 'i18next';
import type { Things } from '@/application/progress/selection';
import type { ItemCriteria } from '@/domain/itemFilter';
import { type Selection, selectionOf } from '@/domain/progress/selection';
import { asBlock, columnsFor } from '@/domain/tiles/arrange';
import { formatDay } from '@/i18n/format';
import { Mosaic } from '../shared/progress/Mosaic';
import { NoThings } from '../shared/progress/NoThings';
import { SharePictureButton } from '../shared/progress/SharePictureButton';
import { ThingsCard } from '../shared/progress/ThingsCard';
import { periodName } from '../shared/progress/thingsText';
import { useThings, useTiling } from '../shared/progress/useThings';
import { Screen } from '../shared/Screen';
import { ListScreen } from './components/ListScreen';

const FEWEST_COLUMNS = 12;

function CategoryItems({ things }: { things: Things }) {
  const { category, days, tiles, total } = things;
  const criteria: ItemCriteria = {
    category: category?.ids ?? 'uncategorised',
    ...(things.selection.period !== 'all' && days),
  };
  const block = asBlock(useTiling(things), Math.max(FEWEST_COLUMNS, columnsFor(tiles.length, 3)));
  const done =
    category?.doneDay && t('progress.categories.doneOn', { date: formatDay(category.doneDay) });
  return (
    <ListScreen
      title={category?.name ?? t('common.uncategorised')}
      hasItems={total > 0}
      criteria={criteria}
      header={
        <ThingsCard
          testID="category-tiles"
          title={[periodName(things), done].filter(Boolean).join(' · ')}
          things={things}
          action={<SharePictureButton of={things.selection} />}
        >
          <Mosaic of={block} />
        </ThingsCard>
      }
      empty={<NoThings data={things} />}
    />
  );
}

/** A category's tiles and items in one period. */
export function CategoryItemsScreen({ route }: StaticScreenProps<Selection>) {
  const selection = selectionOf(route.params);
  const { data, error, refetch } = useThings(selection?.categoryId ? selection : undefined);
  if (data && (data.total > 0 || data.category)) return <CategoryItems things={data} />;
  return (
    <Screen title={t('tabs.Items')}>
      <NoThings data={data} error={error} refetch={refetch} />
    </Screen>
  );
}
