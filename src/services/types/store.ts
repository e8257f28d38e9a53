import type { RecordKind, RecordOf } from '@/domain/records';
import type { Settings } from '@/domain/settings';
import type { BackupQueries } from './queries/backup';
import type { ImportQueries } from './queries/imports';
import type { InsightQueries } from './queries/insights';
import type { ItemQueries } from './queries/items';
import type { JournalQueries } from './queries/journal';
import type { JournalExportQueries } from './queries/journalExport';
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
  insights: InsightQueries;
  photos: PhotoQueries;
  backup: BackupQueries;
  sync: SyncQueries;
  journalExport: JournalExportQueries;
  imports: ImportQueries;
}

export type Job<T> = (tables: Tables) => Promise<T>;

/**
 * The database. Jobs run one at a time, in the order given, so each sees one consistent state.
 * A job must not wait for another job, and should be short: taps queue behind it.
 */
export interface Store {
  read<T>(job: Job<T>): Promise<T>;
  /** Runs the job as one transaction. */
  write<T>(job: Job<T>): Promise<T>;
  /** For a long job: whether another is waiting behind it. */
  hasWaitingJob(): boolean;
}

/** The database was written by a later release, and has been left as it was. */
export class NewerDatabaseError extends Error {}
