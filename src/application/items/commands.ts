import { itemChanges } from '@/domain/itemForm';
import type { ItemDetails } from '@/domain/items';
import type { App } from '../app';
import { editRecords, reviseRecords } from '../records';

/**
 * Writes these checked details and no others, so an edit that synced in meanwhile survives. If the
 * item was deleted on another device meanwhile, this later edit brings it back.
 */
export async function editItem(app: App, id: string, details: Partial<ItemDetails>) {
  if (Object.keys(details).length === 0) return;
  await editRecords(app, 'item', [id], (item) => ({
    ...itemChanges(item, details, app.clock.now(), app.calendar),
    deleted: false,
  }));
}

export type Sorting = Partial<Pick<ItemDetails, 'categoryId' | 'outcome'>>;

/** Gives items a category, an outcome or both. Returns a function that takes that back. */
export async function sortItems(app: App, ids: readonly string[], sorting: Sorting) {
  const earlier = new Map<string, Sorting>();
  await app.write((tables) =>
    reviseRecords(
      tables,
      'item',
      ids,
      ({ id, deleted, categoryId, outcome }) => {
        if (deleted) return {};
        earlier.set(id, {
          ...('categoryId' in sorting && { categoryId }),
          ...('outcome' in sorting && { outcome }),
        });
        return sorting;
      },
      app.clock.now(),
    ),
  );
  return () => editRecords(app, 'item', ids, ({ id }) => earlier.get(id) ?? {});
}
