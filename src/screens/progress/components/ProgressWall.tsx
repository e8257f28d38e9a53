import { t } from 'i18next';
import { readGoalWall, readWall } from '@/application/progress/wall';
import { LoadingView } from '@/components/common/LoadingView';
import { Typography } from '@/components/common/Typography';
import { type GoalProgress, goalStatus } from '@/domain/progress/goal';
import { allSheets } from '@/domain/progress/wall';
import { useToday } from '../../shared/hooks/useLiveState';
import { useRead } from '../../shared/hooks/useRead';
import { goalName, paceText } from '../../shared/progress/goalText';
import { rateFromText } from '../goal/rateText';
import { useCounts } from '../hooks/useCounts';
import { WallCard } from './WallCard';

export function AllSheetsWall() {
  const counts = useCounts();
  const { data, error, refetch } = useRead(['wall', counts], (tables) =>
    readWall(tables, allSheets(counts.total), counts),
  );
  if (!data) return <LoadingView error={error} onRetry={refetch} />;
  const aside = t('progress.soFar', { count: counts.total });
  return <WallCard title={t('progress.wall.title')} aside={aside} wall={data} />;
}

export function GoalWall({ goal }: { goal: GoalProgress }) {
  const counts = useCounts();
  const status = goalStatus(goal, useToday());
  const { data, error, refetch } = useRead(['goalWall', goal], (tables) =>
    readGoalWall(tables, goal),
  );
  if (!data) return <LoadingView error={error} onRetry={refetch} />;
  const running = status.phase === 'running';
  return (
    <WallCard
      title={goalName(goal.record)}
      aside={t('common.xOfY', { x: goal.count, y: goal.record.target })}
      wall={data}
      // A goal that holds everything has the same sheets as Home.
      of={goal.count < counts.total ? 'goal' : undefined}
      mark={running ? Math.max(0, goal.count - status.lead - 1) : undefined}
    >
      <Typography testID="goal-pace" kind="label">
        {running
          ? `${paceText(status.lead)} · ${rateFromText(goal)}`
          : t(`goals.verdicts.${status.phase}`)}
      </Typography>
      {running && (
        <Typography kind="caption" tone="muted">
          {t('progress.wall.marked')}
        </Typography>
      )}
    </WallCard>
  );
}
