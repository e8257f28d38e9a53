import type { Run } from '@/domain/records';

/** Where a page of past runs ended. */
export type RunKey = Pick<Run, 'startedAt' | 'id'>;

export interface RunQueries {
  /** The runs that are not closed, earliest start first. */
  open(): Promise<Run[]>;
  /** Closed runs, latest start first. A duplicate, closed without a result of its own, is left out. */
  past(after: RunKey | null, count: number): Promise<Run[]>;
  /** The quantity linked to a sprint, and the best result among the other completed sprints. */
  sprintCounts(id: string): Promise<{ count: number; best: number }>;
  /** The quantity linked to a sprint and to each of its duplicates; those with none are left out. */
  sprintShares(sprint: Run): Promise<{ id: string; count: number }[]>;
  attackCount(attack: Run, categoryIds: readonly string[]): Promise<number>;
  /** Each type's personal best; 0 for none. */
  bests(): Promise<Record<Run['type'], number>>;
  hasCompleted(eventId: string): Promise<boolean>;
}
