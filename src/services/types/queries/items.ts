import type { Cluster, ItemKey, Span } from '@/domain/clusters';
import type { Day } from '@/domain/days';
import type { ItemCriteria } from '@/domain/itemFilter';
import type { Money } from '@/domain/money';
import type { Outcome } from '@/domain/outcomes';
import type { DayTotals } from '@/domain/progress/tally';
import type { DeletionClock } from '@/domain/recentlyDeleted';
import type { Item } from '@/domain/records';

/** One item, or with `cluster` the newest of several that are folded into one row. */
export interface FoldedItem {
  item: Item;
  cluster?: Cluster;
}

export interface PageRow extends FoldedItem {
  /** The place of its oldest item, which the next row follows. */
  key: ItemKey;
  /** Set on the items of a cluster that has been opened. The first of them has `cluster` too. */
  opened?: Span;
}

export interface ItemPage {
  /** Newest first. */
  rows: PageRow[];
  /** For each day whose first match is on this page, the sum of all its matches. */
  daySums: DayTotals;
  more: boolean;
}

export type ItemRef = Pick<Item, 'id' | 'quantity' | 'tagIds' | 'waiting'> & ItemKey;

/** A deleted item, or bare taps that say the same and were deleted together. */
export interface DeletedItems {
  item: Item;
  ids: string[];
  /** When their days in Recently deleted began on this device. */
  deletedAt: number;
}

export interface DeletedItemQueries {
  /** What was deleted from `since` on and not erased; the last deletion first. */
  deleted(since: number, count: number): Promise<DeletedItems[]>;
  anyDeleted(since: number): Promise<boolean>;
  /** The ids of items deleted before `before` that still hold words or photos. */
  expired(before: number, count: number): Promise<string[]>;
  deletionClock(): Promise<DeletionClock>;
  /** Once it is not behind, deleted items and entries that are undated or ahead of it take its time. */
  setDeletionClock(clock: DeletionClock): Promise<void>;
}

/** The things that are still in the house. */
export interface Waiting {
  things: number;
  /** The date of the oldest. */
  since: Day;
  outcomes: { outcome: Outcome; things: number }[];
}

/** How many things match, and what they sold for in each currency. */
type ItemTotal = { things: number; money: Money[]; isPartial?: boolean };

export interface ItemTotalQueries {
  /** A search has no kept sums and reads its matches. It stops once it has read `most`. */
  total(criteria: ItemCriteria, most?: number): Promise<ItemTotal>;
  waiting(): Promise<Waiting | null>;
}

/** Finding items. Deleted ones match no criteria. */
export interface ItemQueries extends DeletedItemQueries, ItemTotalQueries {
  /** Who was given something lately, the latest first. */
  recipients(): Promise<string[]>;
  /**
   * The matches that follow `after`, or the first ones when it is null. Given `opened`, each cluster
   * outside those spans is one row.
   */
  page(
    criteria: ItemCriteria,
    after: ItemKey | null,
    count: number,
    opened?: readonly Span[],
  ): Promise<ItemPage>;
  /** The last rows logged, whatever their dates and whatever the clock said; newest first. */
  latest(count: number): Promise<FoldedItem[]>;
  /** Every match. Only for criteria that keep it small, such as a day or a sprint. */
  refs(criteria: ItemCriteria): Promise<ItemRef[]>;
}
