import type { StaticScreenProps } from '@react-navigation/native';
import { t } from 'i18next';
import { LinkRow } from '@/components/common/LinkRow';
import { Columns } from '@/components/layout/Columns';
import { type Selection, selectionOf } from '@/domain/progress/selection';
import { SHEET_SIZE } from '@/domain/progress/sheets';
import { asSheets } from '@/domain/tiles/arrange';
import { useStackNavigation } from '../routes';
import { Mosaic } from '../shared/progress/Mosaic';
import { NoThings } from '../shared/progress/NoThings';
import { SharePictureButton } from '../shared/progress/SharePictureButton';
import { ThingsCard } from '../shared/progress/ThingsCard';
import { datesText, periodName, squareName } from '../shared/progress/thingsText';
import { useThings, useTiling } from '../shared/progress/useThings';
import { Screen } from '../shared/Screen';
import { SheetItems } from './components/SheetItems';
import { Wall } from './components/Wall';

function Square({ selection }: { selection: Selection | undefined }) {
  const navigation = useStackNavigation();
  const { data, error, refetch } = useThings(selection);
  const tiling = useTiling(data);
  if (!selection || !data?.total) return <NoThings data={data} error={error} refetch={refetch} />;
  const { number = 1, unit = 1 } = selection;
  const { dates, total, fromStart, periodTotal, parts } = data;
  const at = (nth: number) =>
    nth > 0 && (nth - 1) * SHEET_SIZE * unit < periodTotal
      ? { ...selection, number: nth }
      : undefined;
  const undated = fromStart === total ? t('progress.start.before') : periodName(data);
  const card = (
    <ThingsCard
      testID="sheet-large"
      title={dates ? datesText(dates) : undated}
      things={data}
      arrows={{ previous: at(number - 1), next: at(number + 1), onTurn: navigation.setParams }}
    >
      {unit > 1 ? <Wall things={data} /> : <Mosaic of={asSheets(tiling, SHEET_SIZE)} />}
    </ThingsCard>
  );
  if (unit > 1) return card;
  return (
    <Columns beside={parts.length > 0 && <SheetItems parts={parts} />}>
      {card}
      {fromStart > 0 && (
        <LinkRow
          icon="footsteps-outline"
          title={t('progress.start.counted', { count: fromStart })}
          onPress={() => navigation.navigate('StartingCount')}
        />
      )}
    </Columns>
  );
}

/** One square of a wall: a hundred with its dates and items, or part of a large wall from closer. */
export function SheetScreen({ route }: StaticScreenProps<Selection>) {
  const selection = selectionOf({ number: 1, ...route.params });
  return (
    <Screen
      wide={(selection?.unit ?? 1) === 1}
      title={selection ? squareName(selection) : t('progress.wall.title')}
      actions={selection && <SharePictureButton of={selection} />}
    >
      <Square selection={selection} />
    </Screen>
  );
}
