import { t } from 'i18next';
import { readGoal } from '@/application/liveState/readGoals';
import { Card } from '@/components/common/Card';
import { Typography } from '@/components/common/Typography';
import { isSamePlan, type GoalPlan } from '@/domain/progress/goal';
import type { Goal } from '@/domain/records';
import { useToday } from '../../shared/hooks/useLiveState';
import { useRead } from '../../shared/hooks/useRead';
import { goalName } from '../../shared/progress/goalText';
import { rateFromText } from './rateText';
import { useRunningGoal } from './useGoals';

/** What saving the form would mean: its pace, what counts already, and what becomes of the running goal. */
export function PlanPreview({ plan, stored }: { plan: GoalPlan; stored?: Goal }) {
  const today = useToday();
  const running = useRunningGoal();
  const same = [stored, running].find((goal) => goal && isSamePlan(goal, plan));
  const record = same ?? { ...plan, paceDay: today, id: '', updatedAt: 0, deleted: false };
  const { data: goal } = useRead(['goalPlan', record], async (tables) =>
    readGoal(tables, record, await tables.records.live('startingCount')),
  );
  if (!goal || plan.endDay < today) return null;
  const { id } = stored ?? record;
  const other = running && running.id !== id && running;
  return (
    <Card testID="goal-preview">
      {goal.count < goal.record.target && (
        <Typography kind="label">{rateFromText(goal)}</Typography>
      )}
      {goal.count > 0 && (
        <Typography kind="caption" tone="muted">
          {t('goals.counted', { count: goal.count })}
        </Typography>
      )}
      {other && (
        <Typography kind="caption" tone="muted">
          {t(plan.startDay > today ? 'goals.follows' : 'goals.replaces', { name: goalName(other) })}
        </Typography>
      )}
    </Card>
  );
}
