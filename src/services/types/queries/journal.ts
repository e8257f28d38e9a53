import type { Day } from '@/domain/days';
import type { PhotoSlot } from '@/domain/itemFields';
import type { Excerpt, JournalFilter } from '@/domain/journal/search';
import type { Item, JournalEntry } from '@/domain/records';
import type { VersionQueries } from './journalVersions';

/** An entry's place in the list. */
export interface EntryKey {
  day: Day;
  createdAt: number;
  seq: number;
}

export interface ListedEntry
  extends EntryKey, Pick<JournalEntry, 'id' | 'mood' | 'otherVersionOf'> {
  excerpt: Excerpt;
  photos: string[];
  tooLong: boolean;
}

/** What left the house on one day. */
export interface DaySummary {
  total: number;
  /** Items with no category are in the total only. */
  byCategory: Record<string, number>;
  /** The day's latest items that have a photo. */
  pictured: Pick<Item, 'name' | PhotoSlot>[];
}

export interface WrittenDay {
  day: Day;
  entries: number;
  /** The day's latest. */
  mood: number | null;
}

export interface OutlinedEntry {
  id: string;
  day: Day;
  createdAt: number;
  /** Its first few words. */
  opening: string;
  photos: number;
  /** The before and after photos of its day's items. */
  dayPhotos: number;
}

export interface JournalQueries extends VersionQueries {
  /** Newest first, starting after a key. */
  page(filter: JournalFilter, after: EntryKey | null, count: number): Promise<ListedEntry[]>;
  /** The latest moods, oldest first. */
  moods(count: number): Promise<number[]>;
  /** The days in a range that have entries. */
  writtenDays(from: Day, to: Day): Promise<WrittenDay[]>;
  /** The nearest days on either side of this one that have entries. */
  daysAround(day: Day): Promise<{ before: Day | null; after: Day | null }>;
  /** A day's entries that were created before a moment, newest first. */
  createdBefore(day: Day, moment: number): Promise<JournalEntry[]>;
  /** Days with no items are left out. */
  daySummaries(days: readonly Day[], pictured: number): Promise<Partial<Record<Day, DaySummary>>>;
  /** A day's items that have a name, a note or a photo, in the order in which they left. */
  namedThings(day: Day, count?: number): Promise<Item[]>;
  /** The entries from one day to another, oldest first. */
  outline(from: Day, to: Day): Promise<OutlinedEntry[]>;
}
