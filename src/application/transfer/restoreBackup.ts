import { mergeRecords } from '@/domain/merge/merge';
import { photosInUse } from '@/domain/recordPhotos';
import { RECORD_KINDS, type RecordKind, type RecordOf } from '@/domain/records';
import {
  countRecords,
  isJpeg,
  PART_RECORDS,
  zeroOfEachKind,
  type Amounts,
} from '@/domain/transfer/backupFormat';
import type { Backup } from '@/domain/transfer/backupReader';
import { isFromFuture } from '@/domain/clockSlack';
import { broughtBack, recordsToMerge } from '@/domain/transfer/restoreRules';
import type { PhotoFiles } from '@/services/types/photoFiles';
import type { Tables } from '@/services/types/store';
import type { App } from '../app';
import { mergeIncoming } from '../sync/incoming';
import { authorOf } from '../journal/storeDraft';
import { keepBackupText } from '../journal/versions';
import { amountOf } from './inspectBackup';
import { type OnProgress, trackProgress } from './progress';

/** Runs come last: one that arrived before its items would show as failed in the meantime. */
const RESTORE_ORDER: RecordKind[] = [...RECORD_KINDS.filter((kind) => kind !== 'run'), 'run'];

/**
 * Random ids make every transaction rewrite most of the index of ids. The work therefore stays in
 * step with the records only if the number of transactions does not grow with them.
 */
const TRANSACTIONS = 20;
const partsPerTransaction = (records: number) => Math.ceil(records / PART_RECORDS / TRANSACTIONS);

/** For kinds with earlier versions: keeps what lost the merge, and resolves to how many it kept. */
const KEEP_LOSERS: {
  [K in RecordKind]?: (tables: Tables, part: RecordOf<K>[], now: number) => Promise<number>;
} = { journal: keepBackupText };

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

async function undelete<K extends RecordKind>(
  app: App,
  tables: Tables,
  kind: K,
  records: readonly RecordOf<K>[],
) {
  const live = new Map(records.filter(({ deleted }) => !deleted).map((one) => [one.id, one]));
  const revived = (await tables.records.get(kind, [...live.keys()]))
    .filter(({ deleted }) => deleted)
    .flatMap((here) => broughtBack(kind, here, live.get(here.id)!, authorOf(app)) ?? []);
  await tables.records.put(kind, revived);
  return revived;
}

/** Leaves out what would replace an edit here only because its clock was wrong. */
async function toMerge<K extends RecordKind>(
  { records }: Tables,
  kind: K,
  part: readonly RecordOf<K>[],
  now: number,
) {
  const ids = part.filter((record) => isFromFuture(record.updatedAt, now)).map(({ id }) => id);
  return ids.length ? recordsToMerge(kind, part, await records.get(kind, ids), now) : part;
}

/** The photos that these records will name once they are merged. */
async function photosAfterMerge<K extends RecordKind>(
  { store, clock }: App,
  kind: K,
  part: readonly RecordOf<K>[],
  bringBack: boolean,
) {
  const pictured = part.filter((record) => photosInUse(kind, [record]).length > 0);
  if (pictured.length === 0) return [];
  const ids = pictured.map(({ id }) => id);
  const stored = await store.read(({ records }) => records.get(kind, ids));
  const storedById = new Map(stored.map((record) => [record.id, record]));
  const merged = recordsToMerge(kind, pictured, stored, clock.now()).flatMap((theirs) => {
    const { record, rescued } = mergeRecords(kind, storedById.get(theirs.id) ?? theirs, theirs);
    return [record, ...rescued];
  });
  const mergedIds = new Set(merged.map(({ id }) => id));
  const returning = bringBack ? pictured.filter(({ id }) => storedById.get(id)?.deleted) : [];
  return [
    ...photosInUse(kind, [...merged, ...returning]),
    // A file that is missing here is mended also where the version here stays.
    ...photosInUse(
      kind,
      stored.filter(({ id }) => !mergedIds.has(id)),
    ),
  ];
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
    const records = await toMerge(tables, kind, part, app.clock.now());
    for (const { before, after } of await mergeIncoming(tables, kind, records, 'backup')) {
      const wasLive = before && !before.deleted;
      if (!after.deleted) restored[wasLive ? 'updated' : 'added'][kind] += amountOf(kind, after);
      else if (wasLive) restored.deleted[kind] += amountOf(kind, before);
    }
    for (const record of bringBack ? await undelete(app, tables, kind, part) : []) {
      restored.broughtBack[kind] += amountOf(kind, record);
    }
    restored.updated[kind] += (await KEEP_LOSERS[kind]?.(tables, part, app.clock.now())) ?? 0;
  }

  async function writePhotos(names: readonly string[]) {
    for (const name of new Set(names)) {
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
      await writePhotos(await photosAfterMerge(app, kind, part, bringBack));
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
