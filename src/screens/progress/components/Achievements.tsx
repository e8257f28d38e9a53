import { t } from 'i18next';
import { View } from 'react-native';
import { readAchievements } from '@/application/progress/achievements';
import { CountTile, TILE_ROW, TileFigure } from '@/components/common/CountTile';
import { Heading } from '@/components/common/Heading';
import { LoadingView } from '@/components/common/LoadingView';
import { Typography } from '@/components/common/Typography';
import { currentStreak, streakLength } from '@/domain/progress/streak';
import { formatDay } from '@/i18n/format';
import { useLiveState } from '../../shared/hooks/useLiveState';
import { useRead } from '../../shared/hooks/useRead';
import { Milestones } from './Milestones';

/** The streaks, the best day and the milestones of all time. */
export function Achievements() {
  const current = useLiveState(({ tally, today }) => currentStreak(tally.streak, today));
  const total = useLiveState(({ tally }) => tally.total);
  const startingCount = useLiveState(({ tally }) => tally.startingCount);
  const { data, error, refetch } = useRead(['achievements', total, startingCount], (tables) =>
    readAchievements(tables, { total, startingCount }),
  );
  if (!data) return <LoadingView error={error} onRetry={refetch} />;
  const { streak, day, milestones } = data;
  return (
    <>
      <Heading title={t('progress.bests')} />
      <View style={TILE_ROW}>
        <CountTile label={t('progress.currentStreak')}>
          <TileFigure testID="streak-current" value={current} />
        </CountTile>
        <CountTile label={t('progress.bestStreak')}>
          <TileFigure testID="streak-best" value={streak ? streakLength(streak) : 0} />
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
      <Milestones total={total} reached={milestones} />
    </>
  );
}
