import { t } from 'i18next';
import { evenPace, type GoalProgress, type Pace } from '@/domain/progress/goal';
import { formatDay } from '@/i18n/format';

/** "1 a day" would overstate a slow pace, so that one goes by the week. */
const rateOf = ({ items, days }: Pace) =>
  2 * items < days
    ? ({ unit: 'week', rate: (7 * items) / days } as const)
    : ({ unit: 'day', rate: items / days } as const);

/** "8 a day, from 1 July". */
export function rateFromText(goal: GoalProgress) {
  const pace = evenPace(goal);
  const { unit, rate } = rateOf(pace);
  const count = Math.ceil(rate);
  return t(`goals.pace.${unit}`, { count, date: formatDay(pace.from.day, 'dayMonth') });
}

/** "About 8 a day, until 31 Dec 2027". It has a decimal where it would otherwise read like `other`. */
export function rateUntilText(goal: GoalProgress, other: GoalProgress) {
  const { unit, rate } = rateOf(evenPace(goal));
  const alike = Math.ceil(rate) === Math.ceil(rateOf(evenPace(other)).rate);
  const count = alike ? rate : Math.ceil(rate);
  return t(`goals.repace.${unit}`, { count, date: formatDay(goal.record.endDay) });
}
