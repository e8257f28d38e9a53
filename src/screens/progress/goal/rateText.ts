import { t } from 'i18next';
import { evenPace, type GoalProgress, type Pace } from '@/domain/progress/goal';
import { formatDay } from '@/i18n/format';

/** Rounded up. "1 a day" would overstate a slow pace, so that one goes by the week. */
const rateOf = ({ items, days }: Pace) =>
  2 * items < days
    ? ({ unit: 'week', count: Math.ceil((7 * items) / days) } as const)
    : ({ unit: 'day', count: Math.ceil(items / days) } as const);

/** "8 a day, from 1 July". */
export function rateFromText(goal: GoalProgress) {
  const pace = evenPace(goal);
  const { unit, count } = rateOf(pace);
  return t(`goals.pace.${unit}`, { count, date: formatDay(pace.from.day, 'dayMonth') });
}

/** "About 8 a day, until 31 Dec 2027". */
export function rateUntilText(goal: GoalProgress) {
  const { unit, count } = rateOf(evenPace(goal));
  return t(`goals.repace.${unit}`, { count, date: formatDay(goal.record.endDay) });
}
