import { keepIdOf } from '@/domain/decide';
import { keptSince, nextDeletionClock } from '@/domain/recentlyDeleted';
import type { PhotoFiles } from '@/services/types/photoFiles';
import type { DeletedItems } from '@/services/types/queries/items';
import type { DeletedEntry } from '@/services/types/queries/journalVersions';
import type { Tables } from '@/services/types/store';
import type { App } from '../app';
import { restoreItems } from '../items/commands';
import { eraseDeletedItems } from '../items/deleted';
import { deletedEntries, eraseEntries, restoreEntries } from '../journal/deleted';

/** `kept` marks an item that the Decision Helper took off the count. */
export type Deleted =
  (DeletedItems & { kept: boolean }) | { entry: DeletedEntry; deletedAt: number };

/** Items and journal entries together, the last deletion first. */
export async function readDeleted(tables: Tables, now: number, count: number): Promise<Deleted[]> {
  const items = await tables.items.deleted(keptSince(now), count);
  const entries = await deletedEntries(tables, now, count);
  const keeps = await tables.records.get(
    'keep',
    items.map(({ item }) => keepIdOf(item.id)),
  );
  const keepIds = new Set(
    keeps.flatMap((keep) => (keep.deleted || keep.stillCounted ? [] : keep.id)),
  );
  return [
    ...items.map((one) => ({ ...one, kept: keepIds.has(keepIdOf(one.item.id)) })),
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

export async function eraseDeleted(app: App, files: PhotoFiles, deleted: readonly Deleted[]) {
  await eraseDeletedItems(app, files, itemIdsOf(deleted));
  await eraseEntries(app, files, entryIdsOf(deleted));
}

/** Call at each start and resume, ahead of sync. The clock is only ever changed in between. */
export async function noteTimeForDeletions({ store, clock, writeInBackground }: App) {
  const next = nextDeletionClock(
    await store.read(({ items }) => items.deletionClock()),
    clock.now(),
  );
  if (next) await writeInBackground(({ items }) => items.setDeletionClock(next));
}
