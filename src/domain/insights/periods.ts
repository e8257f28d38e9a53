import { addDays, type Day } from '../days';
import { type DayTotals, weekTotal } from '../progress/tally';

export interface Week {
  start: Day;
  total: number;
}

/** `count` weeks in a row, oldest first, from the week that starts on `first`. */
export const weeksFrom = (first: Day, count: number, days: DayTotals): Week[] =>
  Array.from({ length: count }, (_, index) => {
    const start = addDays(first, 7 * index);
    return { start, total: weekTotal(days, start) };
  });

/** The first day of the month that is `shift` months from this day's. */
export function monthStart(day: Day, shift = 0): Day {
  const months = Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1 + shift;
  const year = String(Math.floor(months / 12)).padStart(4, '0');
  return `${year}-${String((months % 12) + 1).padStart(2, '0')}-01`;
}

export const monthEnd = (day: Day): Day => addDays(monthStart(day, 1), -1);

export const HEAT_LEVELS = [1, 2, 3, 4] as const;
export type HeatLevel = (typeof HEAT_LEVELS)[number];

/** A day's shade, in quarters of the busiest day's total. An empty day has none. */
export const heatLevel = (total: number, busiest: number): HeatLevel | undefined =>
  HEAT_LEVELS[Math.ceil((total * HEAT_LEVELS.length) / busiest) - 1];
