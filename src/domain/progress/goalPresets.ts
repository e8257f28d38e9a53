import { addDays, type Day, daysBetween } from '../days';
import { monthEnd } from '../insights/periods';
import type { GoalPlan } from './goal';

export interface GoalPreset extends GoalPlan {
  name: 'year' | 'daily' | 'month' | 'thirtyDays';
}

/** With less of the month left than this, a hundred gets thirty days instead. */
const SHORTEST_MONTH_DAYS = 10;

export const oneADay = (today: Day): GoalPreset => ({
  name: 'daily',
  target: 365,
  startDay: today,
  endDay: addDays(today, 364),
});

/** All but the calendar year count from today. */
export function goalPresets(today: Day): GoalPreset[] {
  const year = today.slice(0, 4);
  const hundred = { target: 100, startDay: today };
  return [
    { name: 'year', target: Number(year), startDay: `${year}-01-01`, endDay: `${year}-12-31` },
    oneADay(today),
    daysBetween(today, monthEnd(today)) + 1 >= SHORTEST_MONTH_DAYS
      ? { name: 'month', ...hundred, endDay: monthEnd(today) }
      : { name: 'thirtyDays', ...hundred, endDay: addDays(today, 29) },
  ];
}
