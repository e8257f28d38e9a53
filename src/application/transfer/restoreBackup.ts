import { isSame } from '@/domain/merge/order';
import { photosInUse } from '@/domain/recordPhotos';
import { RECORD_KINDS, type JournalEntry, type RecordKind, type RecordOf } from '@/domain/records';
import {
  countRecords,
  isJpeg,
  PART_RECORDS,
  zeroOfEachKind,
  type Amounts,
} from '@/domain/transfer/backupFormat';
import type { Backup } from '@/domain/transfer/backupReader';
import { amountOf } from '@/domain/transfer/restoreRules';
import type { PhotoFiles } from '@/services/types/photoFiles';
import type { Tables } from '@/services/types/store';
import type { App } from '../app';
import { mergeIncoming } from '../sync/incoming';
import { keepBackupText } from '../journal/versions';
import { planPart } from './inspectBackup';
import { type OnProgress, trackProgress } from './progress';

/** Runs come last: one that arrived before its items would show as failed in the meantime. */
const RESTORE_ORDER: RecordKind[] = [...RECORD_KINDS.filter((kind) => kind !== 'run'), 'run'];

/**
 * Random ids make every transaction rewrite most of the index of ids. The work therefore stays in
 * step with the records only if the number of transactions does not grow with them.
 */
const TRANSACTIONS = 20;
const partsPerTransaction = (records: number) => Math.ceil(records / PART_RECORDS / TRANSACTIONS);

export interface Restored {
  added: Amounts;
  /** With entries that were given an earlier version. */
  updated: Amounts;
  deleted: Amounts;
  broughtBack: Amounts;
  photos: number;
}

interface Options {
  /** Also undo the deletion of records that the backup still holds. */
  bringBack: boolean;
  onProgress: OnProgress;
}

/**
 * Merges a backup that has been inspected. Photos are written before the transaction that names
 * them, so a restore that is cut short leaves whole records and can be run again.
 */
export async function restoreBackup(
  app: App,
  photoFiles: PhotoFiles,
  backup: Backup,
  { bringBack, onProgress }: Options,
): Promise<Restored> {
  const { manifest } = backup;
  const advance = trackProgress(countRecords(manifest.records), manifest.photos.length, onProgress);
  const restored: Restored = {
    added: zeroOfEachKind(),
    updated: zeroOfEachKind(),
    deleted: zeroOfEachKind(),
    broughtBack: zeroOfEachKind(),
    photos: 0,
  };

  async function mergePart<K extends RecordKind>(tables: Tables, kind: K, part: RecordOf<K>[]) {
    const plans = await planPart(app, tables, kind, part);
    const records = plans.flatMap(({ theirs, keptOut, rescued }) => (keptOut ? rescued : [theirs]));
    const merged = await mergeIncoming(tables, kind, records, 'backup');
    for (const { before, after } of merged) {
      const wasLive = before && !before.deleted;
      if (!after.deleted) restored[wasLive ? 'updated' : 'added'][kind] += amountOf(kind, after);
      else if (wasLive) restored.deleted[kind] += amountOf(kind, before);
    }
    const returning = bringBack ? plans.flatMap(({ revived }) => revived ?? []) : [];
    await tables.records.put(kind, returning);
    for (const record of returning) restored.broughtBack[kind] += amountOf(kind, record);
    if (kind !== 'journal') return;
    for (const { theirs } of plans.filter(({ theirs, record }) => !isSame(theirs, record))) {
      const kept = await keepBackupText(tables, [theirs as JournalEntry], app.clock.now());
      if (!merged.some(({ after }) => after.id === theirs.id)) restored.updated.journal += kept;
    }
  }

  /** Writes those that these records will name, which also mends one that is missing here. */
  async function writePhotos<K extends RecordKind>(kind: K, part: RecordOf<K>[]) {
    const pictured = part.filter((record) => photosInUse(kind, [record]).length > 0);
    const plans = await app.store.read((tables) => planPart(app, tables, kind, pictured));
    const after = plans.flatMap(({ record, rescued, revived }) => [
      (bringBack && revived) || record,
      ...rescued,
    ]);
    for (const name of new Set(photosInUse(kind, after))) {
      const here = await photoFiles.read(name);
      const bytes = here && isJpeg(here) ? null : await backup.readPhoto(name);
      if (bytes) {
        await photoFiles.write(name, bytes);
        restored.photos++;
      }
      advance({ photos: 1 });
    }
  }

  /** Takes parts off the list into one transaction, which ends early for a tap or a screen. */
  async function commit<K extends RecordKind>(kind: K, parts: RecordOf<K>[][]) {
    let done = 0;
    await app.writeInBackground(async (tables) => {
      do {
        const part = parts.shift() ?? [];
        await mergePart(tables, kind, part);
        done += part.length;
      } while (parts.length > 0 && !app.store.hasWaitingJob());
    });
    advance({ records: done });
  }

  async function restoreKind<K extends RecordKind>(kind: K) {
    const batchSize = partsPerTransaction(manifest.records[kind] ?? 0);
    const batch: RecordOf<K>[][] = [];
    await backup.eachPart(kind, async (part) => {
      await writePhotos(kind, part);
      if (batch.push(part) >= batchSize) await commit(kind, batch);
    });
    while (batch.length > 0) await commit(kind, batch);
  }

  const makeRoomFor = (records: number) =>
    app.store.read(({ backup }) => backup.makeRoomFor(records));
  try {
    await makeRoomFor(countRecords(manifest.records));
    for (const kind of RESTORE_ORDER) await restoreKind(kind);
  } finally {
    await app.showWrites();
    await makeRoomFor(0);
  }
  return restored;
}
