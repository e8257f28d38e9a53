import type { RecordKind, RecordOf } from '@/domain/records';

/** What this device has saved of its place in the sync store. */
export interface SyncLink {
  /** The account that the records here belong to. Null until the first sync. */
  account: string | null;
  /** Names the copy in the sync store that `cursor` and the `sent` marks refer to. */
  copyId: string | null;
  cursor: string | null;
  /** The user deleted that copy, and has not agreed to make another. */
  erased: boolean;
}

/** A stored entry that this release cannot read, kept exactly as it came. */
export interface SetAside {
  key: string;
  payload: string;
  reason: 'newer' | 'invalid';
}

export interface SyncPhoto {
  name: string;
  inCloud: boolean;
}

export interface Backlog {
  /** Records and photos that have yet to be exchanged. */
  pending: number;
  newer: number;
  invalid: number;
}

export interface SyncQueries {
  link(): Promise<SyncLink>;
  saveLink(changes: Partial<SyncLink>): Promise<void>;
  backlog(): Promise<Backlog>;

  /** Unsent records, in the order they were first stored, after the position `after`. */
  unsent(kind: RecordKind, after: number, limit: number): Promise<{ id: string; seq: number }[]>;
  unsentAmong<K extends RecordKind>(kind: K, ids: readonly string[]): Promise<RecordOf<K>[]>;
  mark(kind: RecordKind, ids: readonly string[], mark: 'sent' | 'unsent'): Promise<void>;
  /** Marks every record unsent, but for first categories that were never edited. */
  queueEverything(): Promise<void>;

  /** In key order, after the key `after`. */
  setAside(after: string, limit: number): Promise<SetAside[]>;
  putAside(entries: readonly SetAside[]): Promise<void>;
  dropAside(keys: readonly string[] | 'all'): Promise<void>;

  /** Photos in use that may be missing here or in the sync store, in name order after `after`. */
  photosToCheck(after: string, limit: number): Promise<SyncPhoto[]>;
  /** Records what the sync store holds. A photo whose state this changes is checked again. */
  notePhotos(names: readonly string[] | 'all', inCloud: boolean): Promise<void>;
  photoChecked(photo: SyncPhoto): Promise<void>;
  /** Photos in the sync store that no record has used for `ageMs`, counted from the first call. */
  unusedPhotos(now: number, ageMs: number, limit: number): Promise<string[]>;
  /** Ends the wait of those of these photos that are unused. */
  expirePhotos(names: readonly string[]): Promise<void>;
}
