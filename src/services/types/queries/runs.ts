import type { Run } from '@/domain/records';

/** Where a page of past runs ended. */
export type RunKey = Pick<Run, 'startedAt' | 'id'>;

export interface RunQueries {
  /** The runs that were not closed by `now`, earliest start first. */
  open(now?: number): Promise<Run[]>;
  /** A closed run. Here and in `past`, a sprint's result is what its items add up to now. */
  closed(id: string): Promise<Run | null>;
  /** Closed runs, latest start first. A duplicate, closed without a result of its own, is left out. */
  past(after: RunKey | null, count: number, type?: Run['type']): Promise<Run[]>;
  /** The quantity linked to a sprint, and the best result among the other completed sprints. */
  sprintCounts(id: string): Promise<{ count: number; best: number }>;
  /** The quantity linked to a sprint and to each of its duplicates; those with none are left out. */
  sprintShares(sprint: Run): Promise<{ id: string; count: number }[]>;
  attackCount(attack: Run, categoryIds: readonly string[]): Promise<number>;
  /** Each type's personal best among the closed runs; 0 for none. */
  bests(exceptId?: string): Promise<Record<Run['type'], number>>;
  /** Every run of one year's event. */
  ofEvent(eventId: string): Promise<Run[]>;
}
