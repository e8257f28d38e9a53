import type { RecordKind, RecordOf } from '@/domain/records';
import type { Settings } from '@/domain/settings';
import type { BackupQueries } from './queries/backup';
import type { ImportQueries } from './queries/imports';
import type { ItemQueries } from './queries/items';
import type { JournalQueries } from './queries/journal';
import type { PhotoQueries } from './queries/photos';
import type { RunQueries } from './queries/runs';
import type { SyncQueries } from './queries/sync';
import type { TotalQueries } from './queries/totals';

/** `elsewhere` is another device, a backup or an imported file. */
export type Origin = 'here' | 'elsewhere';

/** Reading and writing whole records of any kind. */
export interface RecordQueries {
  /** Includes tombstones; ids that are not stored are left out. */
  get<K extends RecordKind>(kind: K, ids: readonly string[]): Promise<RecordOf<K>[]>;
  /** Every record that is not deleted. Only for kinds that stay small. */
  live<K extends Exclude<RecordKind, 'item' | 'journal' | 'run'>>(kind: K): Promise<RecordOf<K>[]>;
  /** Inserts or overwrites, exactly as given. `unsent` (the default) marks them for sync. */
  put<K extends RecordKind>(
    kind: K,
    records: readonly RecordOf<K>[],
    mark?: 'unsent' | 'sent',
    origin?: Origin,
  ): Promise<void>;
}

export interface SettingQueries {
  read(): Promise<Settings>;
  save(changes: Partial<Settings>): Promise<void>;
}

export interface Tables {
  records: RecordQueries;
  settings: SettingQueries;
  totals: TotalQueries;
  items: ItemQueries;
  runs: RunQueries;
  journal: JournalQueries;
  photos: PhotoQueries;
  backup: BackupQueries;
  sync: SyncQueries;
  imports: ImportQueries;
}

export type Job<T> = (tables: Tables) => Promise<T>;

/** What a read can depend on and a write can change. `unsent` is the records that wait for sync. */
export type Topic = RecordKind | 'settings' | 'imports' | 'unsent';

export const overlap = (a: Iterable<Topic>, b: ReadonlySet<Topic>) =>
  [...a].some((topic) => b.has(topic));

/**
 * The database. Jobs run one at a time, in the order given, so each sees one consistent state.
 * A job must not wait for another job, and should be short: taps queue behind it.
 */
export interface Store {
  /** Adds the topics that the job read to `used`. */
  read<T>(job: Job<T>, used?: Set<Topic>): Promise<T>;
  /** Runs the job as one transaction, and adds the topics that it wrote to `changed`. */
  write<T>(job: Job<T>, changed?: Set<Topic>): Promise<T>;
  /** For taps: one statement, which goes ahead of the jobs that wait and commits by itself. */
  writeOnce<T>(job: Job<T>, changed?: Set<Topic>): Promise<T>;
  /** For a long job: whether another is waiting behind it. */
  hasWaitingJob(): boolean;
}

/** The database was written by a later release, and has been left as it was. */
export class NewerDatabaseError extends Error {}
