import { t } from 'i18next';
import { View } from 'react-native';
import type { LiveState } from '@/application/liveState/liveState';
import { CountTile, TILE_ROW } from '@/components/common/CountTile';
import { startOfWeek } from '@/domain/days';
import { weekTotal } from '@/domain/progress/tally';
import { useLiveState } from '../../shared/hooks/useLiveState';

const today = ({ tally, today: day }: LiveState) => tally.days[day] ?? 0;
const week = ({ tally, today: day, weekStart }: LiveState) =>
  weekTotal(tally.days, startOfWeek(day, weekStart));
const allTime = ({ tally }: LiveState) => tally.total;

function LiveTile({ select, ...tile }: { select: typeof today; label: string; testID: string }) {
  return <CountTile value={useLiveState(select)} {...tile} />;
}

export function Totals() {
  return (
    <View style={TILE_ROW}>
      <LiveTile testID="total-today" label={t('home.today')} select={today} />
      <LiveTile testID="total-week" label={t('home.week')} select={week} />
      <LiveTile testID="total-all" label={t('home.allTime')} select={allTime} />
    </View>
  );
}
