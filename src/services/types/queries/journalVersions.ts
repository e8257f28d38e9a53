import type { EntryContent } from '@/domain/journal/content';
import type { Version } from '@/domain/journal/versions';
import type { JournalEntry } from '@/domain/records';

export interface DeletedEntry extends EntryContent {
  id: string;
  deletedAt: number;
  /** Null when the text is not the last that the entry had. */
  textSeen: JournalEntry['textSeen'] | null;
}

/** What the journal keeps on this device only. */
export interface VersionQueries {
  /** An entry's versions kept since a moment, newest first. */
  versions(id: string, since: number, count?: number): Promise<Version[]>;
  keepVersion(id: string, version: Omit<Version, 'seq'>): Promise<void>;
  dropVersion(seq: number): Promise<void>;
  /** Entries deleted since a moment, the latest first. */
  deleted(since: number, count: number): Promise<DeletedEntry[]>;
  deletedAmong(ids: readonly string[]): Promise<DeletedEntry[]>;
  /** Drops every version of those entries that are deleted, and returns the photos that they named. */
  forget(ids: readonly string[]): Promise<string[]>;
  /** Drops the versions kept before a moment. */
  expire(before: number): Promise<void>;
  /** The last `Draft.editCount` that was stored for each entry. */
  editCounts(ids: readonly string[]): Promise<Partial<Record<string, number>>>;
  saveEditCount(id: string, editCount: number): Promise<void>;
}
