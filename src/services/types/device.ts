import type { UtcOffset } from '@/domain/calendar';
import type { Weekday } from '@/domain/days';

export interface Clock {
  now(): number;
  /** Calls back once after a delay. Returns a function that cancels the call. */
  after(delayMs: number, callback: () => void): () => void;
}

export interface Lifecycle {
  /** `left` may be the last thing the app hears, so its listeners must not wait for anything. */
  on(event: 'resumed' | 'left', listener: () => void): () => void;
}

/** A few small values written at once, for work that the database has not taken yet. */
export interface Stash {
  get(key: string): string | null;
  /** Null removes the value. Throws when storage is full. */
  set(key: string, value: string | null): void;
}

export interface Haptics {
  play(kind: 'tap' | 'success' | 'warning'): void;
}

export interface Region {
  /** In the time zone that the device is in now. */
  utcOffset: UtcOffset;
  weekStart(): Weekday;
  /** ISO 3166 code, such as `NZ`. */
  country(): string | null;
  /** The user's languages, best first, as tags such as `de-AT`. */
  languages(): readonly string[];
}

/** What the app needs from the device before it can show Home. */
export interface Device {
  clock: Clock;
  newId(): string;
  lifecycle: Lifecycle;
  stash: Stash;
  haptics: Haptics;
  region: Region;
}

/** A browser could not get one of the app's own files. */
export class DownloadError extends Error {}

/** A browser window gives the app nowhere to keep a database, as a private one may not. */
export class NoStorageError extends Error {}
