import { expect, test } from 'vitest';
import { editItem, sortItems } from '@/application/items/commands';
import { deleteRecords } from '@/application/records';
import { withUndo } from '@/application/undo';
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

  const { undo } = await withUndo(app, (noting) => sortItems(noting, ids, { outcome: 'donated' }));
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

test('sorting sets a date and keeps the time of day, and adds and removes tags', async () => {
  const app = await openTestApp({ now: '2027-01-06T10:15' });
  const items = await addItems(app, [{ tagIds: ['a', 'b'], quantity: 4 }, { tagIds: ['c'] }]);
  const ids = items.map(({ id }) => id);
  const read = async () => {
    const found = await app.store.read(({ records }) => records.get('item', ids));
    return ids.map((id) => found.find((item) => item.id === id));
  };

  const sorting = { day: '2026-12-30', addTags: ['c'], removeTags: ['a'] };
  const { result: count, undo } = await withUndo(app, (noting) => sortItems(noting, ids, sorting));
  expect(count).toBe(5);
  const moved = { day: '2026-12-30', removedAt: new Date('2026-12-30T10:15').getTime() };
  expect(await read()).toMatchObject([
    { ...moved, tagIds: ['b', 'c'] },
    { ...moved, tagIds: ['c'] },
  ]);

  await undo();
  expect(await read()).toMatchObject(
    items.map((item) => ({ ...item, updatedAt: expect.any(Number) })),
  );
});
