import { RECORD_KINDS, type RecordKind } from '@/domain/records';
import { countRecords, zeroOfEachKind } from '@/domain/transfer/backupFormat';
import type { Backup } from '@/domain/transfer/backupReader';
import type { App } from '../app';
import { type OnProgress, trackProgress } from './progress';

/** What a backup holds, and how it stands to this device. */
export interface Findings {
  createdAt: number;
  /** Without tombstones. Items count by quantity, as on Home. */
  holds: Record<RecordKind, number>;
  photos: number;
  /** Records in the backup that have been deleted here since. */
  deletedHere: number;
  /** Records here that the backup has as deleted later, and that restoring deletes. */
  deletedThere: number;
}

/** Reads and checks all of a backup, and writes nothing. */
export async function inspectBackup(
  { store }: App,
  backup: Backup,
  onProgress: OnProgress,
): Promise<Findings> {
  const { manifest, photoNames } = backup;
  const advance = trackProgress(countRecords(manifest.records), photoNames.size, onProgress);
  const found: Findings = {
    createdAt: manifest.createdAt,
    holds: zeroOfEachKind(),
    photos: photoNames.size,
    deletedHere: 0,
    deletedThere: 0,
  };

  for (const kind of RECORD_KINDS) {
    await backup.eachPart(kind, async (records) => {
      const ids = records.map(({ id }) => id);
      const stamps = await store.read((tables) => tables.backup.stamps(kind, ids));
      for (const record of records) {
        if (!record.deleted) found.holds[kind] += 'quantity' in record ? record.quantity : 1;
        const here = stamps.get(record.id);
        if (!here || here.deleted === record.deleted) continue;
        if (here.deleted && here.updatedAt >= record.updatedAt) found.deletedHere++;
        if (record.deleted && record.updatedAt >= here.updatedAt) found.deletedThere++;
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
