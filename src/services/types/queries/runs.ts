import type { Day } from '@/domain/days';
import type { Item, Run } from '@/domain/records';

export type WonItem = Pick<Item, 'quantity' | 'categoryId'>;

/** Where a page of past runs ended. */
export type RunKey = Pick<Run, 'startedAt' | 'id'>;

export interface RunQueries {
  /** The runs that were not closed by `now`, earliest start first. */
  open(now: number): Promise<Run[]>;
  /** A closed run. Here and in `past`, a sprint's result is what its items add up to now. */
  closed(id: string): Promise<Run | null>;
  /** Closed runs, latest start first. A duplicate, closed without a result of its own, is left out. */
  past(after: RunKey | null, count: number, type?: Run['type']): Promise<Run[]>;
  /** The quantity linked to a sprint, and the best result among the other completed sprints. */
  sprintCounts(id: string): Promise<{ count: number; best: number }>;
  /** The quantity linked to a sprint and to each of its duplicates; those with none are left out. */
  sprintShares(sprint: Run): Promise<{ id: string; count: number }[]>;
  /** A sprint's first items, in the order of logging. */
  linkedItems(id: string, limit: number): Promise<WonItem[]>;
  /** The first items of each date: as many as a game's day can count. */
  firstItemsOn(dates: readonly Day[]): Promise<(WonItem & { day: Day })[]>;
  attackCount(attack: Run, categoryIds: readonly string[]): Promise<number>;
  /** Each type's personal best among the closed runs; 0 for none. */
  bests(exceptId?: string): Promise<Record<Run['type'], number>>;
  /** Every run of one year's event. */
  ofEvent(eventId: string): Promise<Run[]>;
}
