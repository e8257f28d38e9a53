import type { Catalog } from '../catalog';
import type { Day } from '../days';
import type { Item, Run } from '../records';

export type RunType = Run['type'];

/** An open run with what the items say about it. */
export interface RunCounts {
  run: Run;
  /** Runs of its type that another device started while this one was live. */
  duplicateIds: string[];
  /** A later run of its type stands on its own, so this one cannot go on. */
  superseded: boolean;
  /** A sprint's or an attack's items, by quantity. */
  count: number;
  /** A game's items on each calendar day since its start. */
  dayCounts: number[];
  /** Every id of an attack's category; empty once the category is gone. */
  categoryIds: string[];
  /** The highest count of any other finished sprint. */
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
  /** It is still being played, so no other run of its type can start. */
  live: boolean;
  /** The figure that is kept as its result. */
  count: number;
  /** How full its ring or bar is. */
  fraction: number;
  /** What Home's ring says: `done` of `target`, on this day of the run. */
  ring: { done: number; target: number; day?: number };
  /** The day of a failure that late items can still repair. */
  failedOn?: Day;
  /** It has failed, and the user may choose to go on with it. */
  canContinue?: boolean;
  /** What to store on closing, where that differs from what the run and this status hold. */
  closing?: Partial<Run>;
}

/** The sums that rules can ask the database for. */
export interface CountReader {
  catalog: Catalog;
  byDay(from: Day, to: Day): Promise<Partial<Record<Day, number>>>;
  sprintCounts(id: string): Promise<{ count: number; best: number }>;
  attackCount(run: Run, categoryIds: readonly string[]): Promise<number>;
}

/** Everything that sets one type of challenge apart, except how it looks. */
export interface ChallengeRules<Status extends BaseStatus> {
  readCounts(run: Run, reader: CountReader): Promise<Partial<RunCounts>>;
  /** The counts as they will read once this item is stored. */
  addItem(counts: RunCounts, item: Item): RunCounts;
  status(counts: RunCounts, time: CurrentTime): Status;
  /** Which ended runs can be a personal best. */
  best: 'completed' | 'lastDayMet' | 'none';
  /** What a run gains from a duplicate that another device started. */
  absorb?(holder: RunCounts, duplicate: RunCounts): Partial<RunCounts>;
  /** Fields that two versions of a run combine, where otherwise one version would win. */
  merge?: {
    blank(run: Run): Partial<Run>;
    combine(a: Run, b: Run, winner: Run): Partial<Run>;
  };
}

export const emptyCounts = (run: Run): RunCounts => ({
  run,
  duplicateIds: [],
  superseded: false,
  count: 0,
  dayCounts: [],
  categoryIds: [],
  best: 0,
});

export const addQuantity = (counts: RunCounts, { quantity }: Item): RunCounts => ({
  ...counts,
  count: counts.count + quantity,
});
