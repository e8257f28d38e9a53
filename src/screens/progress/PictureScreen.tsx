import type { StaticScreenProps } from '@react-navigation/native';
import { t } from 'i18next';
import { useState } from 'react';
import type { Things } from '@/application/progress/selection';
import { SwitchRow } from '@/components/common/SwitchRow';
import { type Selection, selectionOf } from '@/domain/progress/selection';
import { unpackPicture } from '@/domain/tiles/pictureLink';
import { formatDay } from '@/i18n/format';
import { useSalesText } from '../shared/items/useSalesText';
import { NoThings } from '../shared/progress/NoThings';
import { datesText, periodName, squareName } from '../shared/progress/thingsText';
import { useThings, useTiling } from '../shared/progress/useThings';
import { Screen } from '../shared/Screen';
import { layOutPicture } from './picture/layout';
import { PicturePreview } from './picture/PicturePreview';

function titleOf(things: Things) {
  const { categoryId, number, unit = 1, period } = things.selection;
  if (categoryId) return things.category?.name ?? t('common.uncategorised');
  if (!number) return periodName(things);
  const isOwnHundred = unit === 1 && period === 'all';
  return isOwnHundred ? t('progress.picture.sheet', { nth: number }) : squareName(things.selection);
}

function wordsOf(things: Things, money: string) {
  const { total: count, dates, activeDays, unit, category, selection } = things;
  const footer = [
    selection.categoryId && periodName(things),
    category?.doneDay && t('progress.categories.doneOn', { date: formatDay(category.doneDay) }),
    dates && datesText(dates),
    money
      ? t('items.sales', { money })
      : activeDays > 1 && !things.fromStart && t('progress.activeDays', { count: activeDays }),
    unit > 1 && t('progress.wall.unit', { count: unit }),
  ];
  return {
    title: titleOf(things),
    count,
    caption: t('progress.picture.caption', { count }),
    footer: footer.filter(Boolean).join(' · '),
  };
}

function ThingsPicture({ things }: { things: Things }) {
  const { period, categoryId, number } = things.selection;
  const tiling = useTiling(things);
  const category = categoryId ? (things.category?.ids ?? 'uncategorised') : undefined;
  const sales = useSalesText({ ...things.days, category });
  const [withSales, setWithSales] = useState(false);
  const isWall = !categoryId && (period === 'goal' || period === 'all');
  const words = wordsOf(things, withSales ? sales : '');
  return (
    <>
      {/* A sheet can hold part of a pile, whose price is for all of it. */}
      {!!sales && !number && (
        <SwitchRow
          testID="share-sales"
          label={t('items.salesInPicture')}
          value={withSales}
          onChange={setWithSales}
        />
      )}
      <PicturePreview layout={layOutPicture(words, tiling, isWall)} />
    </>
  );
}

function SelectionPicture({ selection }: { selection: Selection | undefined }) {
  const { data, error, refetch } = useThings(selection);
  if (!data?.total) return <NoThings data={data} error={error} refetch={refetch} />;
  return <ThingsPicture things={data} />;
}

/** The picture of a selection, or one that comes whole from `packPicture`. */
export function PictureScreen({
  route: { params },
}: StaticScreenProps<Selection | { picture: string } | undefined>) {
  const packed = params && 'picture' in params && unpackPicture(String(params.picture));
  return (
    <Screen title={t('progress.picture.title')}>
      {packed ? (
        <PicturePreview layout={layOutPicture(packed, packed)} />
      ) : (
        <SelectionPicture selection={selectionOf(params)} />
      )}
    </Screen>
  );
}
