import { erasure } from '@/domain/items';
import type { App } from '../app';
import { erasableBefore } from '../expiry';
import { reviseRecords } from '../records';

const EXPIRY_BATCH = 500;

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
