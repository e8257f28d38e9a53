import { t } from 'i18next';
import { Typography } from '@/components/common/Typography';
import { isDay, type Day } from '@/domain/days';
import { isWithin } from '@/domain/progress/goal';
import { formatDay } from '@/i18n/format';
import { goalName } from '../../shared/progress/goalText';
import { useGoals } from './useGoals';

/** Names the goals that a starting count since this day joins, and today's goal if it does not. */
export function GoalsJoined({ day }: { day: Day }) {
  const { data } = useGoals('startingCount');
  if (!data || !isDay(day)) return null;
  return data.begun
    .filter((goal) => isWithin(goal, day) || goal.id === data.current?.id)
    .map((goal) => (
      <Typography key={goal.id} testID="start-goal" kind="label">
        {t(isWithin(goal, day) ? 'goals.start.joins' : 'goals.start.staysOut', {
          name: goalName(goal),
          date: formatDay(goal.startDay),
        })}
      </Typography>
    ));
}
