import { type Day, earlierDay, laterDay } from '@/domain/days';
import {
  compare,
  type History,
  neighbour,
  sameStretch,
  type Selection,
} from '@/domain/progress/selection';
import type { Tables } from '@/services/types/store';
import { readFigures, readGoalsInOrder, readSelection, type Things } from './selection';

async function readHistory(tables: Tables, today: Day): Promise<History> {
  const [span, starts, { goals }] = await Promise.all([
    tables.totals.span(),
    tables.records.live('startingCount'),
    readGoalsInOrder(tables, today),
  ]);
  return {
    from: starts.map(({ day }) => day).reduce(earlierDay, earlierDay(today, span?.first ?? today)),
    to: laterDay(today, span?.last ?? today),
    goalIds: goals.map(({ id }) => id),
  };
}

async function readComparison(tables: Tables, things: Things, earlier: Selection, today: Day) {
  const before = await readFigures(tables, earlier, today);
  if (things.goal || things.days.to < today) return compare(things.total, before.total);
  const { from, to } = sameStretch(before.days, things.days, today);
  const byNow = before.fromStart + (await tables.totals.between(from, to));
  return compare(things.total, before.total, byNow);
}

/** What Progress shows: a period's things, their categories, and its place in history. */
export async function readPeriod(tables: Tables, selection: Selection, today: Day) {
  const [things, history] = await Promise.all([
    readSelection(tables, selection, today, true),
    readHistory(tables, today),
  ]);
  const earlier = neighbour(selection, -1, history, today);
  const [byCategory, comparison] = await Promise.all([
    tables.totals.byCategoryBetween(things.days.from, things.days.to),
    earlier ? readComparison(tables, things, earlier, today) : null,
  ]);
  return { things, history, byCategory, comparison };
}

export type PeriodData = Awaited<ReturnType<typeof readPeriod>>;
