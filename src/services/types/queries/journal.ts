import type { Day } from '@/domain/days';
import type { Excerpt, JournalFilter } from '@/domain/journal/search';
import type { JournalEntry } from '@/domain/records';

/** An entry's place in the list. */
export interface EntryKey {
  day: Day;
  createdAt: number;
  seq: number;
}

export interface ListedEntry
  extends EntryKey, Pick<JournalEntry, 'id' | 'mood' | 'otherVersionOf'> {
  excerpt: Excerpt;
}

/** What left the house on one day. */
export interface DaySummary {
  total: number;
  categoryIds: string[];
}

export interface JournalQueries {
  /** Newest first, starting after a key. */
  page(filter: JournalFilter, after: EntryKey | null, count: number): Promise<ListedEntry[]>;
  /** The latest moods, oldest first. */
  moods(count: number): Promise<number[]>;
  /** Days with no items are left out. */
  daySummaries(days: readonly Day[]): Promise<Partial<Record<Day, DaySummary>>>;
  /** The names of a day's latest named items. */
  itemNames(day: Day, count: number): Promise<string[]>;
}
