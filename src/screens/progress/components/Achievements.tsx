import { t } from 'i18next';
import { readAchievements } from '@/application/progress/achievements';
import { FigureTiles } from '@/components/common/FigureTiles';
import { Heading } from '@/components/common/Heading';
import { LoadingView } from '@/components/common/LoadingView';
import { Typography } from '@/components/common/Typography';
import { currentStreak, streakLength } from '@/domain/progress/streak';
import { formatDay, formatNumber } from '@/i18n/format';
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
      <FigureTiles
        tiles={[
          {
            testID: 'streak-current',
            label: t('progress.currentStreak'),
            value: formatNumber(current),
          },
          {
            testID: 'streak-best',
            label: t('progress.bestStreak'),
            value: formatNumber(streak ? streakLength(streak) : 0),
          },
          !!day && {
            testID: 'best-day',
            label: `${t('progress.bestDay')}\n${formatDay(day.day)}`,
            value: formatNumber(day.total),
          },
        ]}
      />
      {current === 0 && (
        <Typography kind="caption" tone="muted" centered>
          {t('progress.noStreak')}
        </Typography>
      )}
      <Milestones total={total} reached={milestones} />
    </>
  );
}
