import type { Day } from '@/domain/days';
import type { CategoryTotal } from '@/domain/insights/shares';
import type { Outcome } from '@/domain/outcomes';
import type { Streak } from '@/domain/progress/streak';
import type { DayTotals } from '@/domain/progress/tally';
import type { Stretch } from '@/domain/progress/wall';
import type { Item } from '@/domain/records';

/** Where the nth item of all time falls. */
export interface Position {
  nth: number;
  day: Day;
  /** The total of all earlier days. */
  before: number;
}

export interface Square extends Pick<Item, 'id' | 'quantity' | 'categoryId' | 'day'> {
  /** The things before it, counted from the start of the day that was asked for. */
  before: number;
}

export interface Activity {
  total: number;
  days: number;
  first: Day | null;
  last: Day | null;
}

/** Sums of quantity, read from totals that the database keeps current. */
export interface TotalQueries {
  /** The total of all items and the latest streak that has begun by `today`. */
  overall(today: Day): Promise<{ total: number; streak: Streak | null }>;
  /** Both ends included; days with nothing are left out. */
  byDay(from: Day, to: Day): Promise<DayTotals>;
  between(from: Day, to: Day): Promise<number>;
  /** The total, how many days have something, and the first and last of them. */
  activity(from: Day, to: Day): Promise<Activity>;
  /** The things donated or sold, both ends included. */
  rehomed(from: Day, to: Day): Promise<number>;
  latestItems(count: number): Promise<Item[]>;
  bests(): Promise<{ streak: Streak | null; day: { day: Day; total: number } | null }>;
  positions(nths: readonly number[]): Promise<Position[]>;
  /** The items that hold `count` things, after the first `skip` from the start of a day. */
  squaresFrom(day: Day, skip: number, count: number): Promise<Square[]>;
  /** Oldest month first, and both ends included. */
  byMonthAndCategory(from: Day, to: Day): Promise<Stretch[]>;
  /** Outcomes with nothing are left out. */
  byOutcome(): Promise<Partial<Record<Outcome, number>>>;
  /** By the id that items hold, which may be a deleted or merged category's. */
  byCategory(): Promise<CategoryTotal[]>;
  byCategoryBetween(from: Day, to: Day): Promise<CategoryTotal[]>;
  /** The first and last days with an item, or null when there are none. */
  span(): Promise<{ first: Day; last: Day } | null>;
}
