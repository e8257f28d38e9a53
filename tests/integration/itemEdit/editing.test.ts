import { expect, test } from 'vitest';
import { editItem } from '@/application/items/commands';
import { deleteRecords, editRecords } from '@/application/records';
import { addItems, openTestApp } from '../../support/testApp';

async function withItem(details = {}, options = {}) {
  const app = await openTestApp(options);
  const [item] = await addItems(app, [details]);
  const read = async () =>
    (await app.store.read(({ records }) => records.get('item', [item.id])))[0];
  return { app, item, read };
}

test('saving no change, or the same values, writes nothing', async () => {
  const { app, item, read } = await withItem({ name: 'Mug' });
  await app.clock.advance(1000);
  await editItem(app, item.id, {});
  await editItem(app, item.id, { name: 'Mug', day: item.day });
  expect(await read()).toEqual(item);
});

test('an edit leaves alone a field that changed meanwhile', async () => {
  const { app, item, read } = await withItem();
  await editRecords(app, 'item', [item.id], () => ({ outcome: 'sold' }));
  await editItem(app, item.id, { name: 'Lamp' });
  expect(await read()).toMatchObject({ name: 'Lamp', outcome: 'sold' });
});

test('an edit of an item deleted meanwhile is kept, but no edit leaves it deleted', async () => {
  const { app, item, read } = await withItem();
  await deleteRecords(app, 'item', [item.id]);
  await editItem(app, item.id, {});
  expect((await read()).deleted).toBe(true);
  await editItem(app, item.id, { name: 'Lamp' });
  expect(await read()).toMatchObject({ name: 'Lamp', deleted: false });
});

test('a new date keeps the time of day and moves the day’s total', async () => {
  process.env.TZ = 'America/Denver';
  const { app, item, read } = await withItem({ quantity: 2 }, { now: '2027-01-06T22:15' });
  await editItem(app, item.id, { day: '2027-01-05' });
  expect((await read()).removedAt).toBe(Date.parse('2027-01-05T22:15-07:00'));
  expect(app.liveState.getState().tally.days).toEqual({ '2027-01-05': 2 });
});
