import { t } from 'i18next';
import { View } from 'react-native';
import { type LiveState, loggedToday } from '@/application/liveState/liveState';
import { CountTile, TILE_ROW, TileFigure } from '@/components/common/CountTile';
import { startOfWeek } from '@/domain/days';
import { weekTotal } from '@/domain/progress/tally';
import { useLiveState } from '../../shared/hooks/useLiveState';

const week = ({ tally, today, weekStart }: LiveState) =>
  weekTotal(tally.days, startOfWeek(today, weekStart));
const allTime = ({ tally }: LiveState) => tally.total;

function LiveFigure({ select, testID }: { select: typeof allTime; testID: string }) {
  return <TileFigure value={useLiveState(select)} testID={testID} />;
}

export function Totals() {
  return (
    <View style={TILE_ROW}>
      <CountTile label={t('home.today')}>
        <LiveFigure testID="total-today" select={loggedToday} />
      </CountTile>
      <CountTile label={t('home.week')}>
        <LiveFigure testID="total-week" select={week} />
      </CountTile>
      <CountTile label={t('home.allTime')}>
        <LiveFigure testID="total-all" select={allTime} />
      </CountTile>
    </View>
  );
}
