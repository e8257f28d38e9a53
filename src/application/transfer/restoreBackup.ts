import { contentOf } from '@/domain/journal/content';
import { rewrite } from '@/domain/journal/draft';
import {
  type Changes,
  type Item,
  type JournalEntry,
  RECORD_KINDS,
  type RecordKind,
  type RecordOf,
} from '@/domain/records';
import { countRecords, isJpeg, photosOf } from '@/domain/transfer/backupFormat';
import type { Backup } from '@/domain/transfer/backupReader';
import type { PhotoFiles } from '@/services/types/photoFiles';
import type { Tables } from '@/services/types/store';
import type { App } from '../app';
import { mergeIncoming } from '../incoming';
import { authorOf } from '../journal/storeDraft';
import { reviseRecords } from '../records';
import { type OnProgress, trackProgress } from './progress';

/** Runs come last: one that arrived before its items would show as failed in the meantime. */
const RESTORE_ORDER: RecordKind[] = [...RECORD_KINDS.filter((kind) => kind !== 'run'), 'run'];
/** Screens catch up this often while a restore runs. */
const REFRESH_MS = 2000;

/**
 * Random ids make every transaction rewrite most of the index of ids, so a larger history takes
 * larger transactions. The cap keeps the wait short for taps and screens.
 */
const partsPerTransaction = (records: number) => Math.min(5, Math.ceil(records / 20_000));

export interface Restored {
  /** Records added or replaced by a newer version. */
  merged: number;
  broughtBack: number;
  photos: number;
}

interface Options {
  /** Also undo the deletion of records that the backup still holds. */
  bringBack: boolean;
  onProgress: OnProgress;
}

/**
 * Keeps the fields as they are here, so that an edit made before the deletion survives. A deleted
 * journal entry has no words here, and takes them from the backup.
 */
async function undelete<K extends RecordKind>(
  app: App,
  tables: Tables,
  kind: K,
  records: readonly RecordOf<K>[],
) {
  const live = new Map(records.filter(({ deleted }) => !deleted).map((one) => [one.id, one]));
  const stamps = await tables.backup.stamps(kind, [...live.keys()]);
  const ids = [...live.keys()].filter((id) => stamps.get(id)?.deleted);
  if (kind === 'journal') {
    const entries = (await tables.records.get('journal', ids)).flatMap(
      (stored) =>
        rewrite(stored, contentOf(live.get(stored.id) as JournalEntry), authorOf(app)) ?? [],
    );
    await tables.records.put('journal', entries);
  } else {
    const edit = () => ({ deleted: false }) as Changes<RecordOf<K>>;
    await reviseRecords(tables, kind, ids, edit, app.clock.now());
  }
  return ids.length;
}

/** The photos that these items will name once they are merged. */
async function photosInUse({ store }: App, items: readonly Item[], bringBack: boolean) {
  const pictured = items.filter((item) => !item.deleted && photosOf(item).length > 0);
  const ids = pictured.map(({ id }) => id);
  const stored = await store.read(({ records }) => records.get('item', ids));
  const storedById = new Map(stored.map((item) => [item.id, item]));
  return pictured.flatMap((item) => {
    const here = storedById.get(item.id);
    const kept = here && here.updatedAt > item.updatedAt ? here : item;
    return kept.deleted && !bringBack ? [] : photosOf(kept);
  });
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
  const { manifest, photoNames } = backup;
  const advance = trackProgress(countRecords(manifest.records), photoNames.size, onProgress);
  const restored: Restored = { merged: 0, broughtBack: 0, photos: 0 };
  let refreshedAt = app.clock.now();

  async function writePhotos(items: Item[]) {
    for (const name of await photosInUse(app, items, bringBack)) {
      const here = await photoFiles.read(name);
      if (photoNames.has(name) && !(here && isJpeg(here))) {
        await photoFiles.write(name, await backup.readPhoto(name));
        restored.photos++;
      }
      advance({ photos: 1 });
    }
  }

  async function commit<K extends RecordKind>(kind: K, parts: RecordOf<K>[][]) {
    await app.store.write(async (tables) => {
      for (const part of parts) {
        restored.merged += await mergeIncoming(tables, kind, part, 'backup');
        if (bringBack) restored.broughtBack += await undelete(app, tables, kind, part);
      }
    });
    advance({ records: parts.flat().length });
    if (app.clock.now() - refreshedAt < REFRESH_MS) return;
    await app.changed();
    refreshedAt = app.clock.now();
  }

  async function restoreKind<K extends RecordKind>(kind: K) {
    const batchSize = partsPerTransaction(manifest.records[kind]);
    const batch: RecordOf<K>[][] = [];
    await backup.eachPart(kind, async (part) => {
      if (kind === 'item') await writePhotos(part as Item[]);
      if (batch.push(part) === batchSize) await commit(kind, batch.splice(0));
    });
    if (batch.length > 0) await commit(kind, batch);
  }

  try {
    for (const kind of RESTORE_ORDER) await restoreKind(kind);
  } finally {
    await app.changed();
  }
  return restored;
}
