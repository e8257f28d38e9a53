import { keepIdOf } from '@/domain/decide';
import { erasure } from '@/domain/items';
import { keptSince, nextDeletionClock } from '@/domain/recentlyDeleted';
import { photosOf } from '@/domain/recordPhotos';
import type { Item } from '@/domain/records';
import type { PhotoFiles } from '@/services/types/photoFiles';
import type { DeletedItems } from '@/services/types/queries/items';
import type { DeletedEntry } from '@/services/types/queries/journalVersions';
import type { Tables } from '@/services/types/store';
import type { App } from '../app';
import { restoreItems } from '../items/commands';
import { restoreEntries } from '../journal/commands';
import { erasePhotos } from '../photos/sweep';
import { reviseRecords } from '../records';

/** `kept` marks an item that the Decision Helper took off the count. */
export type Deleted =
  (DeletedItems & { kept: boolean }) | { entry: DeletedEntry; deletedAt: number };

/** Items and journal entries together, the last deletion first. */
export async function readDeleted(tables: Tables, now: number, count: number): Promise<Deleted[]> {
  const items = await tables.items.deleted(keptSince(now), count);
  const entries = await tables.journal.deleted(keptSince(now), count);
  const keeps = await tables.records.get(
    'keep',
    items.map(({ item }) => keepIdOf(item.id)),
  );
  const keepsById = new Map(keeps.map((keep) => [keep.id, keep]));
  /** By the decision that stood when it was deleted, whatever became of its card afterwards. */
  function wasKept({ id, updatedAt }: Item) {
    const keep = keepsById.get(keepIdOf(id));
    return !!keep && !keep.stillCounted && (!keep.deleted || keep.updatedAt > updatedAt);
  }
  return [
    ...items.map((one) => ({ ...one, kept: wasKept(one.item) })),
    ...entries.map((entry) => ({ entry, deletedAt: entry.deletedAt })),
  ]
    .sort((a, b) => b.deletedAt - a.deletedAt)
    .slice(0, count);
}

export const readAllDeleted = (app: App) =>
  app.store.read((tables) => readDeleted(tables, app.clock.now(), Number.MAX_SAFE_INTEGER));

export const isKept = (deleted: Deleted) => 'kept' in deleted && deleted.kept;

const itemIdsOf = (all: readonly Deleted[]) => all.flatMap((one) => ('ids' in one ? one.ids : []));
const entryIdsOf = (all: readonly Deleted[]) =>
  all.flatMap((one) => ('entry' in one ? one.entry.id : []));

export async function restoreDeleted(app: App, deleted: readonly Deleted[]) {
  await restoreItems(app, itemIdsOf(deleted));
  await restoreEntries(app, entryIdsOf(deleted));
}

/** "Delete for good": text, versions and photos go at once. What was restored meanwhile stays. */
export async function eraseDeleted(app: App, files: PhotoFiles, deleted: readonly Deleted[]) {
  const photos = await app.write(async (tables) => {
    const names = await tables.journal.forget(entryIdsOf(deleted));
    function erase(item: Item) {
      if (!item.deleted) return {};
      names.push(...photosOf('item', item));
      return erasure(item);
    }
    await reviseRecords(tables, 'item', itemIdsOf(deleted), erase, app.clock.now());
    return names;
  });
  await erasePhotos(app, files, photos);
}

/** Call at each start and resume, ahead of sync. The clock is only ever changed in between. */
export async function noteTimeForDeletions({ store, clock, writeInBackground }: App) {
  const next = nextDeletionClock(
    await store.read(({ items }) => items.deletionClock()),
    clock.now(),
  );
  if (next) await writeInBackground(({ items }) => items.setDeletionClock(next));
}
