import { type Day, daysBetween } from '../days';
import type { Item, Run } from '../records';

export type RunType = Run['type'];

/** An open run with what the items say about it. */
export interface RunCounts {
  run: Run;
  /** Runs of its type that another device started while this one held the slot. */
  duplicateIds: string[];
  /** A sprint's or an attack's items, by quantity. */
  count: number;
  /** A game's items on each of its days. */
  dayCounts: number[];
  /** Every id of an attack's category; empty once the category is gone. */
  categoryIds: string[];
  /** The highest count of an earlier sprint. */
  best: number;
}

/** The clock as the rules see it. Only a sprint looks at `now`. */
export interface CurrentTime {
  now: number;
  today: Day;
}

/** What every kind of run says about itself. */
export interface BaseStatus {
  run: Run;
  state: Run['state'];
  /** It is still being played, and holds its type's slot. */
  live: boolean;
  /** The figure that is kept as its result. */
  count: number;
  /** How full its ring or bar is. */
  fraction: number;
}

export const emptyCounts = (run: Run): RunCounts => ({
  run,
  duplicateIds: [],
  count: 0,
  dayCounts: [],
  categoryIds: [],
  best: 0,
});

/** An item entered later for the attack's first day counts, whatever time of day it was given. */
const isWithinAttack = ({ startedAt, startDay, endDay }: Run, item: Item) =>
  (item.removedAt >= startedAt || (item.day >= startDay && item.createdAt >= startedAt)) &&
  (endDay === null || item.day <= endDay);

/** The facts as they will read once this item is stored. */
export function addRunItem(counts: RunCounts, item: Item): RunCounts {
  const { run } = counts;
  if (run.type === 'minimalist30') {
    const index = daysBetween(run.startDay, item.day);
    const dayCounts = counts.dayCounts.map((sum, at) => (at === index ? sum + item.quantity : sum));
    return { ...counts, dayCounts };
  }
  const isCounted =
    run.type === 'sprint'
      ? [run.id, ...counts.duplicateIds].includes(item.challengeRunId ?? '')
      : counts.categoryIds.includes(item.categoryId ?? '') && isWithinAttack(run, item);
  return isCounted ? { ...counts, count: counts.count + item.quantity } : counts;
}
