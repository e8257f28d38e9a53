import type { Day } from '../days';
import type { Category, Item, Run } from '../records';

export type RunType = Run['type'];

/** A run with what the items say about it. */
export interface RunCounts {
  run: Run;
  /** Runs of its type that another device started while this one was live. */
  duplicateIds: string[];
  /** A later run of its type stands on its own, so this one cannot go on. */
  superseded: boolean;
  /** A sprint's or an attack's items, by quantity. */
  count: number;
  /** A game's or an attack's items on each date since its start. */
  dayTotals: Partial<Record<Day, number>>;
  /** Every id of an attack's category; empty once the category is gone. */
  categoryIds: string[];
  /** For an open sprint, the highest count of those that were finished before it. */
  best: number;
}

/** The clock as the rules see it. Only a sprint looks at `now`. */
export interface CurrentTime {
  now: number;
  today: Day;
}

/** What a day asks for: `done` of `target`. */
export interface DayTarget {
  done: number;
  target: number;
  met: boolean;
  /** The day's number within a game or an event. */
  day?: number;
}

/** What a type's rules say of a run, as if it were open. */
export interface RunProgress {
  run: Run;
  state: 'active' | 'completed' | 'failed' | 'abandoned';
  /** It is being played. */
  live: boolean;
  /** It has failed, and holds its slot until the user carries on or stops. */
  waiting?: boolean;
  /** Its one figure, which is its result once it has ended. */
  count: number;
  /** How full its ring or bar is. */
  fraction: number;
  /** Null when it asks nothing of today. */
  dayTarget: DayTarget | null;
  /** The day of a failure that late items can still repair. */
  failedOn?: Day;
}

export type DatedQuantity = Pick<Item, 'day' | 'quantity'>;

/** What rules can ask the database for. A closed run's sums stop at its closing. */
export interface CountReader {
  /** Tombstones included. */
  categories(): Promise<Category[]>;
  gameTotals(game: Run, lastDate: Day): Promise<RunCounts['dayTotals']>;
  /** With the items of its closed duplicates. */
  sprintCount(id: string): Promise<number>;
  /** Among the finished and closed sprints that began before a moment; 0 for none. */
  bestSprint(before: number): Promise<number>;
  /** An attack's things in each category on each date. */
  attackTotals(attack: Run, categoryIds: readonly string[]): Promise<DatedQuantity[]>;
  /** Every run of one year's event, earliest first. */
  ofEvent(eventId: string): Promise<Run[]>;
}

/** Everything that sets one type of challenge apart, except how it looks. */
export interface ChallengeRules<Status extends RunProgress> {
  readCounts(run: Run, reader: CountReader): Promise<Partial<RunCounts>>;
  /** The counts as they will read once this item is stored. */
  addItem(counts: RunCounts, item: Item): RunCounts;
  status(counts: RunCounts, time: CurrentTime): Status;
  /** What a run gains from a duplicate that another device started. */
  absorb?(holder: RunCounts, duplicate: RunCounts): Partial<RunCounts>;
}

export const emptyCounts = (run: Run): RunCounts => ({
  run,
  duplicateIds: [],
  superseded: false,
  count: 0,
  dayTotals: {},
  categoryIds: [],
  best: 0,
});

export const addToDay = (counts: RunCounts, { day, quantity }: DatedQuantity): RunCounts => ({
  ...counts,
  dayTotals: { ...counts.dayTotals, [day]: (counts.dayTotals[day] ?? 0) + quantity },
});
