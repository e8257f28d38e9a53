import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BoardState } from '@/application/board/board';
import { CountTile, TILE_ROW } from '@/components/common/CountTile';
import { startOfWeek } from '@/domain/days';
import { weekTotal } from '@/domain/progress/tally';
import { useBoard } from '../../shared/hooks/useBoard';

const today = ({ tally, today: day }: BoardState) => tally.days[day] ?? 0;
const week = ({ tally, today: day, weekStart }: BoardState) =>
  weekTotal(tally.days, startOfWeek(day, weekStart));
const allTime = ({ tally }: BoardState) => tally.total;

function LiveTile({ select, ...tile }: { select: typeof today; label: string; testID: string }) {
  return <CountTile value={useBoard(select)} {...tile} />;
}

export function Totals() {
  const { t } = useTranslation();
  return (
    <View style={TILE_ROW}>
      <LiveTile testID="total-today" label={t('home.today')} select={today} />
      <LiveTile testID="total-week" label={t('home.week')} select={week} />
      <LiveTile testID="total-all" label={t('home.allTime')} select={allTime} />
    </View>
  );
}
