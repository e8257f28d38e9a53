import * as z from 'zod';
import { addDays, type Day, daysBetween, earlierDay } from '../days';
import { monthEnd, monthStart } from '../insights/periods';
import { day, id } from '../schemas/fields';

export const PERIODS = ['month', 'year', 'goal', 'all'] as const;
export type Period = (typeof PERIODS)[number];

/** Stands for Uncategorised, since a link cannot hold a null. */
export const NO_CATEGORY = 'none';

const selectionSchema = z.object({
  period: z.enum(PERIODS).default('all'),
  /** Any day of the month or year. Today, if left out. */
  day: day.refine((one) => one > '1000' && one < '9999').optional(),
  /** The latest goal, if left out. */
  goalId: id.optional(),
  /** Only the period's things in this category. */
  categoryId: id.optional(),
  /** Only this square of the period's wall, from 1. It is a sheet unless `unit` says otherwise. */
  number: z.coerce.number().int().min(1).max(1e9).optional(),
  /** How many things each of that square's hundred tiles stood for. */
  unit: z.coerce.number().int().min(1).max(1e6).optional(),
});

/** Some of the user's things, as a link names them. Progress, a sheet and a picture each show one. */
export type Selection = z.infer<typeof selectionSchema>;

/** Undefined for a link that names no selection. */
export const selectionOf = (params: unknown) => selectionSchema.safeParse(params ?? {}).data;

/** Both ends are included. */
export interface Days {
  from: Day;
  to: Day;
}

/** The month or year that lies `shift` of them from the one that holds this day. */
export function daysOf(period: 'month' | 'year', within: Day, shift = 0): Days {
  const months = period === 'month' ? 1 : 12;
  const from = monthStart(months === 1 ? within : `${within.slice(0, 4)}-01-01`, shift * months);
  return { from, to: monthEnd(monthStart(from, months - 1)) };
}

/** As much of an earlier period as has gone by of this one. */
export const sameStretch = (earlier: Days, { from }: Days, today: Day): Days => ({
  from: earlier.from,
  to: earlierDay(earlier.to, addDays(earlier.from, daysBetween(from, today))),
});

/** How far the arrows reach. Goals are oldest first. */
export interface History extends Days {
  goalIds: string[];
}

/** The period before or after, if history reaches it. */
export function neighbour(
  { period, day: within, goalId }: Selection,
  by: -1 | 1,
  { goalIds, ...history }: History,
  today: Day,
): Selection | undefined {
  if (period === 'all') return undefined;
  if (period === 'goal') {
    const next = goalIds[(goalId ? goalIds.indexOf(goalId) : goalIds.length - 1) + by];
    return next ? { period, goalId: next } : undefined;
  }
  const { from, to } = daysOf(period, within ?? today, by);
  const reached = by < 0 ? history.from <= to : from <= history.to;
  return reached ? { period, day: earlierDay(to, history.to) } : undefined;
}

/**
 * A kind word on a total beside the one before it. A smaller total is added to it, never set against
 * it. `byNow` is what the earlier period had at this point, while this one still runs.
 */
export function compare(total: number, before: number, byNow = before) {
  if (total === 0 || before === 0) return null;
  if (total > before) return { kind: 'more', count: total - before } as const;
  if (total > byNow) return { kind: 'ahead', count: total - byNow } as const;
  return { kind: 'together', count: total + before } as const;
}
