import { RECORD_KINDS, type RecordKind } from '@/domain/records';
import { countRecords, zeroOfEachKind } from '@/domain/transfer/backupFormat';
import type { Backup } from '@/domain/transfer/backupReader';
import type { App } from '../app';
import { runInPlay } from '../challenges/currentRuns';
import { type OnProgress, trackProgress } from './progress';

/** What a backup holds, and how it stands to this device. */
export interface BackupReport {
  createdAt: number;
  /** Without tombstones. Items count by quantity, as on Home. */
  holds: Record<RecordKind, number>;
  photos: number;
  /** Records in the backup that have been deleted here since. */
  deletedHere: Record<RecordKind, number>;
  /** Records here that the backup has as deleted later, and that restoring deletes. */
  deletedThere: Record<RecordKind, number>;
  /** It holds an unfinished run that began before one being played here, and may take its slot. */
  rivalRun: boolean;
}

/** Reads and checks all of a backup, and writes nothing. */
export async function inspectBackup(
  app: App,
  backup: Backup,
  onProgress: OnProgress,
): Promise<BackupReport> {
  const { manifest, photoNames } = backup;
  const advance = trackProgress(countRecords(manifest.records), photoNames.size, onProgress);
  const found: BackupReport = {
    createdAt: manifest.createdAt,
    holds: zeroOfEachKind(),
    photos: photoNames.size,
    deletedHere: zeroOfEachKind(),
    deletedThere: zeroOfEachKind(),
    rivalRun: false,
  };

  for (const kind of RECORD_KINDS) {
    await backup.eachPart(kind, async (records) => {
      const ids = records.map(({ id }) => id);
      const stamps = await app.store.read((tables) => tables.backup.stamps(kind, ids));
      for (const record of records) {
        const count = 'quantity' in record ? record.quantity : 1;
        if (!record.deleted) found.holds[kind] += count;
        const here = stamps.get(record.id);
        if (!here && 'closedAt' in record && record.closedAt === null) {
          found.rivalRun ||= record.startedAt < (runInPlay(app, record.type)?.startedAt ?? 0);
        }
        if (!here || here.deleted === record.deleted) continue;
        if (here.deleted && here.updatedAt >= record.updatedAt) found.deletedHere[kind] += count;
        if (record.deleted && record.updatedAt >= here.updatedAt) found.deletedThere[kind] += count;
      }
      advance({ records: records.length });
    });
  }
  for (const name of photoNames) {
    await backup.readPhoto(name);
    advance({ photos: 1 });
  }
  return found;
}
