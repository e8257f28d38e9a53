import type { ItemCriteria } from '@/domain/itemFilter';
import type { DayTotals } from '@/domain/progress/tally';
import type { Item } from '@/domain/records';

/** A place in the list. `seq`, the order of storing, settles ties. */
export type ItemKey = Pick<Item, 'day' | 'removedAt'> & { seq: number };

export interface ItemPage {
  /** Newest first. */
  rows: { item: Item; key: ItemKey }[];
  /** For each day whose first match is on this page, the sum of all its matches. */
  daySums: DayTotals;
  more: boolean;
}

export type ItemRef = Pick<Item, 'id' | 'quantity'>;

/** Finding items. Deleted ones never match. */
export interface ItemQueries {
  /** The matches that follow `after`, or the first ones when it is null. */
  page(criteria: ItemCriteria, after: ItemKey | null, count: number): Promise<ItemPage>;
  /** Every match. Only for criteria that keep it small, such as a day or a sprint. */
  refs(criteria: ItemCriteria): Promise<ItemRef[]>;
  /** The sum of quantity over every match. */
  sum(criteria: ItemCriteria): Promise<number>;
}
