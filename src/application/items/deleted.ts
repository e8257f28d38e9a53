import { keepIdOf } from '@/domain/decide';
import type { ItemCriteria } from '@/domain/itemFilter';
import { ERASED, isErased, thingsIn } from '@/domain/items';
import { photosOf } from '@/domain/recordPhotos';
import type { Item } from '@/domain/records';
import type { PhotoFiles } from '@/services/types/photoFiles';
import type { App } from '../app';
import { erasableBefore } from '../expiry';
import { erasePhotos } from '../photos/sweep';
import { editRecords, markDeleted, reviseRecords } from '../records';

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

/** Erases the words of items whose days in Recently deleted are over. */
export async function expireDeletedItems(app: App) {
  const before = erasableBefore(app);
  if (before === null) return;
  for (let more = true; more;) {
    more = await app.store.write(async (tables) => {
      const ids = await tables.items.expired(before, EXPIRY_BATCH);
      // Stamped just after the deletion, so that a restore on another device still wins.
      await reviseRecords(tables, 'item', ids, () => ERASED, 0);
      return ids.length === EXPIRY_BATCH;
    });
  }
}
