import { DAY_MS } from '@/domain/days';
import { keepIdOf } from '@/domain/decide';
import type { ItemCriteria } from '@/domain/itemFilter';
import { ERASED, isErased, thingsIn } from '@/domain/items';
import { DELETED_KEPT_MS } from '@/domain/recentlyDeleted';
import { photosOf } from '@/domain/recordPhotos';
import type { Item } from '@/domain/records';
import type { PhotoFiles } from '@/services/types/photoFiles';
import type { App } from '../app';
import { erasePhotos } from '../photos/sweep';
import { editRecords, markDeleted, reviseRecords } from '../records';

const STASH_KEY = 'deleted-items-seen';
const EXPIRY_BATCH = 500;

/** Returns how many things are counted again. A thing that has left after all is no longer kept. */
export const restoreItems = (app: App, ids: readonly string[]) =>
  app.write(async (tables) => {
    const now = app.clock.now();
    const bringBack = (item: Item) => (isErased(item) ? {} : { deleted: false });
    const restored = await reviseRecords(tables, 'item', ids, bringBack, now);
    const keepIds = restored.map(({ id }) => keepIdOf(id));
    await reviseRecords(tables, 'keep', keepIds, () => ({ deleted: true }), now);
    return thingsIn(restored);
  });

/** Moves items to Recently deleted. `count` is the things that went, as they stood at that moment. */
export async function deleteItems(app: App, criteria: ItemCriteria) {
  const refs = await app.store.read(({ items }) => items.refs(criteria));
  const removed = await markDeleted(
    app,
    'item',
    refs.map(({ id }) => id),
  );
  const removedIds = removed.map(({ id }) => id);
  return { count: thingsIn(removed), undo: () => restoreItems(app, removedIds) };
}

/** "Delete for good": the words and photos go at once. An item restored meanwhile is left alone. */
export async function eraseDeletedItems(app: App, files: PhotoFiles, ids: readonly string[]) {
  const photos: string[] = [];
  await editRecords(app, 'item', ids, (item) => {
    if (!item.deleted) return {};
    photos.push(...photosOf('item', item));
    return ERASED;
  });
  await erasePhotos(app, files, photos);
}

/**
 * Erases the words of items whose days in Recently deleted are over. It goes by the time of an
 * earlier day's start, so that opening the app with the clock ahead erases nothing.
 */
export async function expireDeletedItems(app: App) {
  const now = app.clock.now();
  const seen = Math.min(Number(app.stash.get(STASH_KEY) ?? now) || now, now);
  if (seen < now && now - seen < DAY_MS) return;
  app.stash.set(STASH_KEY, String(now));
  for (let more = seen < now; more;) {
    more = await app.store.write(async (tables) => {
      const ids = await tables.items.expired(seen - DELETED_KEPT_MS, EXPIRY_BATCH);
      // Stamped just after the deletion, so that a restore on another device still wins.
      await reviseRecords(tables, 'item', ids, () => ERASED, 0);
      return ids.length === EXPIRY_BATCH;
    });
  }
}
