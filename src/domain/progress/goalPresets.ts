import { addDays, type Day, daysBetween } from '../days';
import { monthEnd, monthStart } from '../insights/periods';
import type { GoalPlan } from './goal';

export interface GoalPreset extends GoalPlan {
  name: 'year' | 'nextYear' | 'thousand' | 'daily' | 'month' | 'thirtyDays';
}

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

export const calendarMonth = (today: Day): GoalPreset => ({
  name: 'month',
  target: 100,
  startDay: monthStart(today),
  endDay: monthEnd(today),
});

/** Offered in December, and otherwise null. */
export const nextYear = (today: Day): GoalPreset | null =>
  today.slice(5, 7) === '12' ? { ...calendarYear(monthStart(today, 1)), name: 'nextYear' } : null;

/** Past this many a day, a goal is out of reach. */
const MOST_A_DAY = 12;

/**
 * The calendar's year and month count what they have seen `soFar`. Where that leaves one reached
 * already, or out of reach, a goal from today takes its place.
 */
export function goalPresets(today: Day, soFar: { year: number; month: number }): GoalPreset[] {
  const isOpen = ({ target, endDay }: GoalPlan, count: number) =>
    count < target && target - count <= MOST_A_DAY * (daysBetween(today, endDay) + 1);
  const [year, month, next] = [calendarYear(today), calendarMonth(today), nextYear(today)];
  return [
    ...(next ? [next] : []),
    isOpen(year, soFar.year) ? year : { ...oneADay(today), name: 'thousand', target: 1000 },
    oneADay(today),
    isOpen(month, soFar.month)
      ? month
      : { name: 'thirtyDays', target: 100, startDay: today, endDay: addDays(today, 29) },
  ];
}
