import { addDays, type Day } from '@/domain/days';
import { monthEnd, weeksFrom } from '@/domain/insights/periods';
import type { Tables } from '@/services/types/store';

/** The totals of a run of days, and whether there is history on either side of it. */
async function readPeriod({ totals }: Tables, from: Day, to: Day) {
  const [days, span] = await Promise.all([totals.byDay(from, to), totals.span()]);
  return {
    from,
    to,
    days,
    total: Object.values(days).reduce((sum: number, total = 0) => sum + total, 0),
    hasEarlier: !!span && span.first < from,
    hasLater: !!span && span.last > to,
  };
}

export type Period = Awaited<ReturnType<typeof readPeriod>>;

/** `count` weeks, of which the last starts on `lastStart`. */
export async function readWeeks(tables: Tables, lastStart: Day, count: number) {
  const first = addDays(lastStart, -7 * (count - 1));
  const period = await readPeriod(tables, first, addDays(lastStart, 6));
  return { ...period, weeks: weeksFrom(first, count, period.days) };
}

export const readMonth = (tables: Tables, first: Day) => readPeriod(tables, first, monthEnd(first));
