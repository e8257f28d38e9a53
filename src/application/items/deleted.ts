import { erasure } from '@/domain/items';
import { photosOf } from '@/domain/recordPhotos';
import type { PhotoFiles } from '@/services/types/photoFiles';
import type { App } from '../app';
import { erasableBefore } from '../expiry';
import { erasePhotos } from '../photos/sweep';
import { editRecords, reviseRecords } from '../records';

const EXPIRY_BATCH = 500;

/** "Delete for good": the words and photos go at once. An item restored meanwhile is left alone. */
export async function eraseDeletedItems(app: App, files: PhotoFiles, ids: readonly string[]) {
  const photos: string[] = [];
  await editRecords(app, 'item', ids, (item) => {
    if (!item.deleted) return {};
    photos.push(...photosOf('item', item));
    return erasure(item);
  });
  await erasePhotos(app, files, photos);
}

/** Erases the words of items whose days in Recently deleted are over. */
export async function expireDeletedItems(app: App) {
  const before = erasableBefore(app);
  if (before === null) return;
  for (let more = true; more;) {
    more = await app.writeInBackground(async (tables) => {
      const ids = await tables.items.expired(before, EXPIRY_BATCH);
      // Stamped just after the deletion, so that a restore on another device still wins.
      await reviseRecords(tables, 'item', ids, erasure, 0);
      return ids.length === EXPIRY_BATCH;
    });
  }
}
