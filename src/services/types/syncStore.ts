export type SyncErrorReason =
  /** The network or the service is down or busy. */
  | 'unreachable'
  | 'signedOut'
  /** The account needs its owner's attention, and will report when it has had it. */
  | 'accountOnHold'
  | 'full'
  /** This entry was not saved because of another write, so it should be looked up again. */
  | 'conflict'
  | 'cursorExpired'
  | 'noCopy'
  /** The user deleted the app's data from the store. */
  | 'erased'
  /** One photo's file could not be moved this time. */
  | 'photo'
  | 'refused';

export class SyncError extends Error {
  constructor(
    readonly reason: SyncErrorReason,
    /** The store's own name for the error. */
    readonly code: string,
    /** The store must be left alone for this long. */
    readonly retryAfterMs = 0,
  ) {
    super(`Sync: ${code}`);
  }
}

export const failedWith = (error: unknown, ...reasons: SyncErrorReason[]) =>
  error instanceof SyncError && reasons.includes(error.reason);

/** A record as the store holds it: text that the store does not read. */
export interface SyncEntry {
  key: string;
  payload: string;
}

export interface VersionedEntry extends SyncEntry {
  /** The stored version that was read, or that a change replaces. Null for a new entry. */
  version: string | null;
}

export interface ChangePage {
  entries: SyncEntry[];
  /** Keys that are no longer in the store. The app never removes one; it writes tombstones. */
  lostKeys: string[];
  addedPhotos: string[];
  removedPhotos: string[];
  cursor: string;
  more: boolean;
}

export type AccountState = { kind: 'signedOut' } | { kind: 'signedIn'; account: string };

/** Where a person's devices meet. A call that fails as a whole rejects with a `SyncError`. */
export interface SyncStore {
  status(): Promise<AccountState>;
  onAccountChange(listener: () => void): () => void;

  /** Names the account's copy of the records. A copy made after a deletion has another name. */
  copyId(): Promise<string | null>;
  /** Makes the copy unless there is one, and returns its name. */
  createCopy(copyId: string): Promise<string>;

  /** `since` is the cursor of an earlier page, or null for everything. Pages are in no order. */
  pull(since: string | null): Promise<ChangePage>;
  /** Null for a key that the store does not hold. */
  lookUp(keys: readonly string[]): Promise<Map<string, VersionedEntry | null | SyncError>>;
  /** Saves each change whose version is still current, and returns the errors of the rest. */
  push(changes: readonly VersionedEntry[]): Promise<Map<string, SyncError>>;

  uploadPhoto(name: string, bytes: Uint8Array): Promise<void>;
  /** Null when the store does not hold it. */
  downloadPhoto(name: string): Promise<Uint8Array | null>;
  removePhoto(name: string): Promise<void>;
}
