import { DELETED_KEPT_MS } from '@/domain/recentlyDeleted';
import type { PhotoFiles } from '@/services/types/photoFiles';
import type { DeletedItems } from '@/services/types/queries/items';
import type { DeletedEntry } from '@/services/types/queries/journalVersions';
import type { Tables } from '@/services/types/store';
import type { App } from './app';
import { eraseDeletedItems, restoreItems } from './items/deleted';
import { deletedEntries, eraseEntries, restoreEntries } from './journal/deleted';

export type Deleted = { deletedAt: number } & (DeletedItems | { entry: DeletedEntry });

/** Items and journal entries together, the last deletion first. */
export async function readDeleted(tables: Tables, now: number, count: number): Promise<Deleted[]> {
  const items = await tables.items.deleted(now - DELETED_KEPT_MS, count);
  const entries = await deletedEntries(tables, now, count);
  return [
    ...items.map((one) => ({ ...one, deletedAt: one.item.updatedAt })),
    ...entries.map((entry) => ({ entry, deletedAt: entry.deletedAt })),
  ]
    .sort((a, b) => b.deletedAt - a.deletedAt)
    .slice(0, count);
}

export const readAllDeleted = (app: App) =>
  app.store.read((tables) => readDeleted(tables, app.clock.now(), Number.MAX_SAFE_INTEGER));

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
