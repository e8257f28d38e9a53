import { erasure } from '@/domain/items';
import { photosOf } from '@/domain/recordPhotos';
import type { Changes, Item } from '@/domain/records';
import type { Pause } from '@/domain/spreadsheet/worksheet';
import type { ImportBatch, PastImport } from '@/services/types/queries/imports';
import type { Tables } from '@/services/types/store';
import type { App } from '../app';
import { reviseRecords } from '../records';

function removalOf(
  item: Item,
  [, updatedAt, createdAt]: ImportBatch['stamps'][number],
): Changes<Item> {
  if (item.deleted) return {};
  if (item.updatedAt === updatedAt) return erasure(item);
  // The original of an exported item has arrived since, by sync or from a backup.
  if (item.createdAt !== createdAt && !item.id.startsWith('import-')) return {};
  // Edited since, so these may be in no file. Recently deleted keeps them for a while.
  return item.note || photosOf('item', item).length > 0 ? { deleted: true } : erasure(item);
}

async function removeBatch(tables: Tables, { kind, stamps }: ImportBatch, now: number) {
  const byId = new Map(stamps.map((stamp) => [stamp[0], stamp]));
  const ids = [...byId.keys()];
  if (kind === 'item') {
    return reviseRecords(tables, kind, ids, (item) => removalOf(item, byId.get(item.id)!), now);
  }
  const unwanted = kind === 'startingCount' ? ids : await tables.imports.unused(kind, ids);
  return reviseRecords(tables, kind, unwanted, () => ({ deleted: true }), now);
}

/** Removes what an import added, last first, so its labels are looked at once its items are gone. */
export async function takeBack(app: App, { id, things }: PastImport, pause: Pause) {
  await app.write(({ imports }) => imports.setState(id, 'takingBack'));
  for (let removed = 0; ;) {
    const batch = await app.writeInBackground(async (tables) => {
      const last = await tables.imports.takeBatch(id);
      if (last) await removeBatch(tables, last, app.clock.now());
      return last;
    });
    if (!batch) break;
    removed += batch.things;
    if (removed < things) await pause(removed / things);
  }
  await app.write(({ imports }) => imports.forget(id));
}
