import { itemChanges } from '@/domain/itemForm';
import { isErased, type ItemDetails } from '@/domain/items';
import type { Changes, Item } from '@/domain/records';
import type { App } from '../app';
import { celebrating } from '../cheers';
import { editRecords } from '../records';

/**
 * Writes these checked details and no others, so an edit that synced in meanwhile survives. If the
 * item was deleted on another device meanwhile, this later edit brings it back.
 */
export async function editItem(app: App, id: string, details: Partial<ItemDetails>) {
  if (Object.keys(details).length === 0) return;
  await celebrating(app, () =>
    editRecords(app, 'item', [id], (item) => ({
      ...itemChanges(item, details, app.clock.now(), app.calendar),
      ...(isErased(item) && { createdAt: app.clock.now() }),
      deleted: false,
    })),
  );
}

export interface Sorting extends Partial<Pick<ItemDetails, 'categoryId' | 'outcome' | 'day'>> {
  addTags?: string[];
  removeTags?: string[];
}

function sorted(app: App, item: Item, { addTags = [], removeTags = [], ...details }: Sorting) {
  const changes = itemChanges(item, details, app.clock.now(), app.calendar);
  if (addTags.length + removeTags.length === 0) return changes;
  const kept = item.tagIds.filter((id) => !removeTags.includes(id));
  return { ...changes, tagIds: [...new Set([...kept, ...addTags])] };
}

/** Gives items what was chosen and leaves the rest. `undo` takes back only that. */
export async function sortItems(app: App, ids: readonly string[], sorting: Sorting) {
  const earlier = new Map<string, Changes<Item>>();
  let count = 0;
  function sort(item: Item) {
    if (item.deleted) return {};
    const changes = sorted(app, item, sorting);
    const replaced = Object.entries(item).filter(([field]) => field in changes);
    earlier.set(item.id, Object.fromEntries(replaced));
    count += item.quantity;
    return changes;
  }
  await celebrating(app, () => editRecords(app, 'item', ids, sort));
  const undo = () =>
    editRecords(app, 'item', ids, (item) => (!isErased(item) && earlier.get(item.id)) || {});
  return { count, undo };
}
