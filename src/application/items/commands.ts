import { addDays } from '@/domain/days';
import { keepIdOf } from '@/domain/decide';
import type { ItemDetails } from '@/domain/itemFields';
import type { ItemCriteria } from '@/domain/itemFilter';
import { isErased, itemChanges, thingsIn } from '@/domain/items';
import { dateOnClocks } from '@/domain/progress/lateNight';
import type { Item } from '@/domain/records';
import type { App } from '../app';
import { celebrating } from '../cheers';
import { deleteRecords, editRecords, reviseRecords } from '../records';

/**
 * Writes these checked details and no others, so an edit that synced in meanwhile survives. If the
 * item was deleted on another device meanwhile, this later edit brings it back.
 */
export async function editItem(app: App, itemId: string, details: Partial<ItemDetails>) {
  if (Object.keys(details).length === 0) return;
  await celebrating(app, () =>
    editRecords(app, 'item', [itemId], (item) => ({
      ...itemChanges(item, details, app.clock.now(), app.calendar),
      ...(isErased(item) && { createdAt: app.clock.now() }),
      deleted: false,
    })),
  );
}

export interface Sorting extends Partial<
  Pick<ItemDetails, 'categoryId' | 'outcome' | 'day' | 'waiting' | 'givenTo'>
> {
  addTags?: string[];
  removeTags?: string[];
}

function sorted(app: App, item: Item, { addTags = [], removeTags = [], ...details }: Sorting) {
  const changes = itemChanges(item, details, app.clock.now(), app.calendar);
  if (addTags.length + removeTags.length === 0) return changes;
  const kept = item.tagIds.filter((id) => !removeTags.includes(id));
  return { ...changes, tagIds: [...new Set([...kept, ...addTags])] };
}

/** Gives items what was chosen and leaves the rest. Returns how many things they are. */
export async function sortItems(app: App, itemIds: readonly string[], sorting: Sorting) {
  let count = 0;
  function sort(item: Item) {
    if (item.deleted) return {};
    count += item.quantity;
    return sorted(app, item, sorting);
  }
  await celebrating(app, () => editRecords(app, 'item', itemIds, sort));
  return count;
}

/** Notes that waiting items have left the house, and returns how many things they are. */
export const markGone = (app: App, criteria: ItemCriteria) =>
  app.write(async (tables) => {
    const ids = (await tables.items.refs({ ...criteria, waiting: true })).map(({ id }) => id);
    const gone = () => ({ waiting: undefined });
    return thingsIn(await reviseRecords(tables, 'item', ids, gone, app.clock.now()));
  });

/** Moves items to Recently deleted, and returns how many things went. */
export async function deleteItems(app: App, criteria: ItemCriteria) {
  const ids = (await app.store.read(({ items }) => items.refs(criteria))).map(({ id }) => id);
  const removed = await deleteRecords(app, 'item', ids);
  app.notices.dismiss((notice) => notice.kind === 'logged' && ids.includes(notice.itemId));
  return thingsIn(removed);
}

/**
 * Brings items back from Recently deleted, and returns how many things are counted again. A thing
 * that Keep took off the count has then left after all, so it is no longer kept.
 */
export const restoreItems = (app: App, itemIds: readonly string[]) =>
  app.write(async (tables) => {
    const now = app.clock.now();
    const bringBack = (item: Item) => (isErased(item) ? {} : { deleted: false });
    const restored = await reviseRecords(tables, 'item', itemIds, bringBack, now);
    const keepIds = restored.map(({ id }) => keepIdOf(id));
    await reviseRecords(
      tables,
      'keep',
      keepIds,
      (keep) => (keep.stillCounted ? {} : { deleted: true }),
      now,
    );
    return thingsIn(restored);
  });

/**
 * Moves the items dated since midnight to the day before, and returns how many things they are.
 * They keep their times, so come last in it. The rest of the bout follows them.
 */
export const countForYesterday = (app: App) =>
  celebrating(app, () =>
    app.write(async (tables) => {
      const now = app.clock.now();
      const today = dateOnClocks(app.calendar, now);
      await tables.settings.save({ countedForYesterday: now });
      const ids = (await tables.items.refs({ from: today, to: today })).map(({ id }) => id);
      return thingsIn(
        await reviseRecords(tables, 'item', ids, () => ({ day: addDays(today, -1) }), now),
      );
    }),
  );
