import type { Day } from '@/domain/days';
import type { Streak } from '@/domain/progress/streak';
import type { DayTotals } from '@/domain/progress/tally';
import type { Item } from '@/domain/records';

/** Where the nth item of all time falls. */
export interface Position {
  nth: number;
  day: Day;
  /** The total of all earlier days. */
  before: number;
}

export type Square = Pick<Item, 'quantity' | 'categoryId' | 'day'>;

/** Sums of quantity, read from totals that the database keeps current. */
export interface TotalQueries {
  /** The all-time total and the latest streak that has begun by `today`. */
  overall(today: Day): Promise<{ total: number; streak: Streak | null }>;
  /** Both ends included; days with nothing are left out. */
  byDay(from: Day, to: Day): Promise<DayTotals>;
  between(from: Day, to: Day): Promise<number>;
  latestItems(count: number): Promise<Item[]>;
  lastLogged(count: number): Promise<Item[]>;
  bests(): Promise<{ streak: Streak | null; day: { day: Day; total: number } | null }>;
  positions(nths: readonly number[]): Promise<Position[]>;
  /** Oldest first, from the start of a day. */
  squaresFrom(day: Day, count: number): Promise<Square[]>;
}
