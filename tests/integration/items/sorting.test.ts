import { expect, test } from 'vitest';
import { editItem, sortItems } from '@/application/items/commands';
import { deleteRecords } from '@/application/records';
import { addItems, openTestApp } from '../../support/testApp';

const stored = (app) =>
  app.sql.database
    .prepare('SELECT categoryId, outcome, deleted FROM items ORDER BY seq')
    .raw()
    .all();

test('sorting sets what was chosen, on live items only, and undo takes back only that', async () => {
  const app = await openTestApp();
  const items = await addItems(app, [{ categoryId: 'category-books' }, { outcome: 'sold' }, {}]);
  const ids = items.map(({ id }) => id);
  await deleteRecords(app, 'item', [ids[2]]);

  const undo = await sortItems(app, ids, { outcome: 'donated' });
  expect(stored(app)).toEqual([
    ['category-books', 'donated', 0],
    [null, 'donated', 0],
    [null, 'undecided', 1],
  ]);

  await editItem(app, ids[1], { categoryId: 'category-kids' });
  await undo();
  expect(stored(app)).toEqual([
    ['category-books', 'undecided', 0],
    ['category-kids', 'sold', 0],
    [null, 'undecided', 1],
  ]);
});
