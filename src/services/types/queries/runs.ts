import type { CountReader } from '@/domain/challenges/counts';
import type { Day } from '@/domain/days';
import type { Item, Run } from '@/domain/records';

export type WonItem = Pick<Item, 'quantity' | 'categoryId'>;

/** Where a page of past runs ended. */
export type RunKey = Pick<Run, 'startedAt' | 'id'>;

export interface RunQueries extends CountReader {
  /** Earliest start first. */
  open(): Promise<Run[]>;
  /** Closed runs but for duplicates, latest start first. A count of -1 gives them all. */
  closed(after: RunKey | null, count: number, type?: Run['type']): Promise<Run[]>;
  /** The games, attacks and events that were closed on a day. */
  closedOn(day: Day): Promise<Run[]>;
  /** The quantity linked to a sprint and to each of its duplicates; those with none are left out. */
  sprintShares(sprint: Run): Promise<{ id: string; count: number }[]>;
  /** A sprint's first items, in the order of logging. */
  linkedItems(id: string, limit: number): Promise<WonItem[]>;
  /** The first items of each date: as many as a game's day can count. */
  firstItemsOn(dates: readonly Day[]): Promise<(WonItem & { day: Day })[]>;
  /** The latest item that is dated no later than a day. */
  lastItemBy(day: Day): Promise<Pick<Item, 'day' | 'removedAt'> | undefined>;
}
