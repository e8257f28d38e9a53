import { addDays, type Day, daysBetween } from '../days';
import { monthEnd } from '../insights/periods';
import type { GoalPlan } from './goal';

export interface GoalPreset extends GoalPlan {
  name: 'year' | 'thousand' | 'daily' | 'month' | 'thirtyDays';
}

/** With less of the month left than this, a hundred gets thirty days instead. */
const SHORTEST_MONTH_DAYS = 10;

export const oneADay = (today: Day): GoalPreset => ({
  name: 'daily',
  target: 365,
  startDay: today,
  endDay: addDays(today, 364),
});

export function calendarYear(today: Day): GoalPreset {
  const year = today.slice(0, 4);
  return { name: 'year', target: Number(year), startDay: `${year}-01-01`, endDay: `${year}-12-31` };
}

/** Past this many a day, the year's number is out of reach, and a thousand is offered instead. */
const MOST_A_DAY = 12;

/** All but the calendar year count from today. `thisYear` is what it has seen cleared so far. */
export function goalPresets(today: Day, thisYear: number): GoalPreset[] {
  const year = calendarYear(today);
  const hundred = { target: 100, startDay: today };
  return [
    year.target - thisYear <= MOST_A_DAY * (daysBetween(today, year.endDay) + 1)
      ? year
      : { ...oneADay(today), name: 'thousand', target: 1000 },
    oneADay(today),
    daysBetween(today, monthEnd(today)) + 1 >= SHORTEST_MONTH_DAYS
      ? { name: 'month', ...hundred, endDay: monthEnd(today) }
      : { name: 'thirtyDays', ...hundred, endDay: addDays(today, 29) },
  ];
}
