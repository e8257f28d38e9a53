import { t } from 'i18next';
import { View } from 'react-native';
import { CountTile, TILE_ROW, TileFigure } from '@/components/common/CountTile';
import { Typography } from '@/components/common/Typography';
import type { Day } from '@/domain/days';
import { currentStreak, type Streak, streakLength } from '@/domain/progress/streak';
import { formatDay } from '@/i18n/format';
import { useLiveState } from '../../shared/hooks/useLiveState';

interface Props {
  streak: Streak | null;
  day: { day: Day; total: number } | null;
}

export function Bests({ streak, day }: Props) {
  const current = useLiveState(({ tally, today }) => currentStreak(tally.streak, today));
  const best = streak ? streakLength(streak) : 0;
  return (
    <>
      <View style={TILE_ROW}>
        <CountTile label={t('progress.currentStreak')}>
          <TileFigure testID="streak-current" value={current} />
        </CountTile>
        <CountTile label={t('progress.bestStreak')}>
          <TileFigure testID="streak-best" value={best} />
        </CountTile>
        <CountTile label={t('progress.bestDay')} note={day ? formatDay(day.day) : undefined}>
          <TileFigure testID="best-day" value={day?.total ?? 0} />
        </CountTile>
      </View>
      {current === 0 && (
        <Typography kind="caption" tone="muted" centered>
          {t('progress.noStreak')}
        </Typography>
      )}
    </>
  );
}
