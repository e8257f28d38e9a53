import { t } from 'i18next';
import { useWindowDimensions } from 'react-native';
import type { PeriodData } from '@/application/progress/period';
import type { Things } from '@/application/progress/selection';
import { Typography } from '@/components/common/Typography';
import { useColumn, useTwoColumns } from '@/components/layout/useColumn';
import { goalStatus } from '@/domain/progress/goal';
import { neighbour, type Selection } from '@/domain/progress/selection';
import { asBlock, columnsFor } from '@/domain/tiles/arrange';
import { useLiveState, useToday } from '../../shared/hooks/useLiveState';
import { useSalesText } from '../../shared/items/useSalesText';
import { paceText } from '../../shared/progress/goalText';
import { Mosaic } from '../../shared/progress/Mosaic';
import { ThingsCard } from '../../shared/progress/ThingsCard';
import { periodName } from '../../shared/progress/thingsText';
import { useTiling } from '../../shared/progress/useThings';
import { rateFromText } from '../goal/rateText';
import { Wall } from './Wall';

const FEWEST_COLUMNS = 8;

/** The header, the tabs, the card's own words and the goal's row. */
const AROUND_HEIGHT = 420;

/** The tiles' width over their height. They fill a tablet's column, and leave a phone's categories in view. */
function useTilesRatio() {
  const { height } = useWindowDimensions();
  const width = useColumn(true).innerWidth / 2;
  return useTwoColumns() ? width / Math.max(width / 1.5, height - AROUND_HEIGHT) : 1.5;
}

function Block({ things, ratio }: { things: Things; ratio: number }) {
  const columns = Math.max(FEWEST_COLUMNS, columnsFor(things.tiles.length, ratio));
  return (
    <Mosaic of={asBlock(useTiling(things), columns, ratio < 1 ? Math.floor(columns / ratio) : 4)} />
  );
}

function comparisonText({ things, comparison }: PeriodData) {
  const { period } = things.selection;
  if (!comparison || period === 'all') return null;
  const { kind, count } = comparison;
  // Two goals can hold the same things, so their totals are never added up.
  if (period === 'goal') return kind === 'more' && t('progress.compared.goal', { count });
  return t(`progress.compared.${period}.${kind}`, { count });
}

function factsOf(data: PeriodData) {
  const { total, activeDays } = data.things;
  if (total === 0) return t('progress.wall.empty');
  const active = activeDays > 0 && t('progress.activeDays', { count: activeDays });
  return [active, comparisonText(data)].filter(Boolean).join(' · ');
}

interface Props {
  data: PeriodData;
  /** The one last asked for, which `data` may not show yet. */
  selection: Selection;
  onTurn(to: Selection): void;
}

export function PeriodCard({ data, selection, onTurn }: Props) {
  const { things, history } = data;
  const today = useToday();
  const ratio = useTilesRatio();
  const goal = useLiveState(({ tally }) => (things.target ? tally.goal : null));
  const status = goal && goalStatus(goal, today);
  const running = goal && status?.phase === 'running' && { ...goal, lead: status.lead };
  const money = useSalesText(things.days);
  const facts = [
    factsOf(data),
    money && t('items.sales', { money }),
    running && t('progress.wall.marked'),
  ]
    .filter(Boolean)
    .join('\n');
  const previous = neighbour(selection, -1, history, today);
  const next = neighbour(selection, 1, history, today);
  return (
    <ThingsCard
      testID="wall"
      totalTestID="period-total"
      title={periodName(things)}
      things={things}
      arrows={{ previous, next, onTurn }}
    >
      {things.goal || things.selection.period === 'all' ? (
        <Wall
          things={things}
          ratio={Math.min(1, ratio)}
          mark={running ? Math.max(0, running.count - running.lead - 1) : undefined}
        />
      ) : (
        <Block things={things} ratio={ratio} />
      )}
      {goal && status && (
        <Typography testID="goal-pace" kind="label" tone="onHero">
          {status.phase === 'running'
            ? `${paceText(status.lead)} · ${rateFromText(goal)}`
            : t(`goals.verdicts.${status.phase}`)}
        </Typography>
      )}
      {facts !== '' && (
        <Typography testID="period-facts" kind="caption" tone="onHeroMuted">
          {facts}
        </Typography>
      )}
    </ThingsCard>
  );
}
