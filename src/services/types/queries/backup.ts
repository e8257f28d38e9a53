import type { Item, RecordKind, RecordOf } from '@/domain/records';
import type { StorageMark } from '@/domain/settings';

/**
 * A row's position is its place in the order of first storing. No edit changes it, so an export
 * that pages by position meets each record once, whatever is written between its pages.
 */
export interface BackupQueries {
  /** Roughly how many records and photos a backup would hold, for its progress. */
  sizeUp(): Promise<{ records: number; photos: number }>;
  /** When the first item or entry that is still here was made, or null when there is none. */
  firstLoggedAt(): Promise<number | null>;
  /** The next records after a position, tombstones included, and the position of the last. */
  page<K extends RecordKind>(
    kind: K,
    after: number,
    limit: number,
  ): Promise<{ records: RecordOf<K>[]; last: number }>;
  /** Lets the database keep the ids of this many more records in memory. 0 gives the room back. */
  makeRoomFor(records: number): Promise<void>;
  mark(): Promise<StorageMark>;
  /** The things that count now and did not at a mark: those stored or brought back since. */
  thingsSince(mark: StorageMark): Promise<number>;
  /** The position of every item that is not deleted, oldest first. */
  itemPositions(): Promise<number[]>;
  /** The items at these positions that are not deleted, in the order given. */
  itemsAt(positions: readonly number[]): Promise<Item[]>;
}
