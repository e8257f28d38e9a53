import { expect, test } from 'vitest';
import { readKept, saveKept } from '@/application/decide/kept';
import { deleteItems, expireDeletedItems } from '@/application/items/deleted';
import { logOne, undoLog } from '@/application/logging';
import { eraseDeleted, readAllDeleted, restoreDeleted } from '@/application/recentlyDeleted';
import { createMemoryPhotoFiles } from '../../support/memoryPhotoFiles';
import { addItems, openTestApp } from '../../support/testApp';

const VASE = { id: 'vase', name: 'Heirloom vase', note: 'Secret', beforePhoto: 'vase.jpg' };
const ANSWERS = [true, true, false, true];

const listed = async (app) =>
  (await readAllDeleted(app)).map(({ item, ids }) => item.name ?? ids.length);
const total = (app) => app.liveState.getState().tally.total;
const kept = async (app) => (await app.store.read(readKept)).map(({ label }) => label);
const storedText = async (app) =>
  JSON.stringify([
    await app.sql.query('SELECT * FROM items'),
    await app.sql.query('SELECT * FROM item_words'),
  ]);

test('a deleted item comes back whole for 30 days, and bare taps come back as one', async () => {
  const app = await openTestApp({ now: '2027-01-06T10:00' });
  const [vase] = await addItems(app, [VASE, {}, {}, {}]);
  await app.clock.advance(1000);
  await deleteItems(app, {});
  expect(await listed(app)).toEqual([3, 'Heirloom vase']);

  await app.wakeAt('2027-02-05T09:59');
  await restoreDeleted(app, (await readAllDeleted(app)).slice(1));
  expect(await app.store.read(({ records }) => records.get('item', ['vase']))).toEqual([
    { ...vase, updatedAt: app.clock.now() },
  ]);
  await app.wakeAt('2027-02-05T10:01');
  expect(await listed(app)).toEqual([]);
});

test('Undo of a tap is not a deletion', async () => {
  const app = await openTestApp();
  const { id } = logOne(app);
  await app.settled();
  await undoLog(app, id);
  expect([total(app), await listed(app)]).toEqual([0, []]);
});

test('Delete for good erases the words and photos, and a late Undo brings nothing back', async () => {
  const app = await openTestApp();
  const files = createMemoryPhotoFiles();
  await files.write('vase.jpg', Uint8Array.of(1));
  await addItems(app, [VASE, { name: 'Glass vase' }]);
  const { undo } = await deleteItems(app, { ids: ['vase'] });
  await eraseDeleted(app, files, await readAllDeleted(app));
  await undo();

  expect([total(app), await listed(app), await files.list()]).toEqual([1, [], []]);
  expect(await storedText(app)).not.toMatch(/heirloom|secret|jpg/i);
  expect(await app.sql.query('SELECT word FROM item_words')).toEqual([
    { word: 'glass' },
    { word: 'vase' },
  ]);
});

test('the words go after the 30 days, but not for a clock that is ahead', async () => {
  const app = await openTestApp({ now: '2027-01-06T10:00' });
  await addItems(app, [VASE]);
  await deleteItems(app, {});
  async function startAt(...times) {
    for (const time of times) await app.wakeAt(time).then(() => expireDeletedItems(app));
  }
  await startAt('2027-01-06T11:00', '2030-01-06T10:00', '2030-01-06T10:05', '2027-01-07T10:00');
  expect(await listed(app)).toEqual(['Heirloom vase']);
  await startAt('2027-02-06T10:00', '2027-02-07T10:00');
  expect(await storedText(app)).not.toMatch(/heirloom/i);
});

test('a thing has one keep decision, and Undo puts back the one before', async () => {
  const app = await openTestApp();
  await addItems(app, [{ id: 'plates', quantity: 12 }]);
  await saveKept(app, 'Tent', ANSWERS);
  await saveKept(app, 'TENT', ANSWERS);
  await saveKept(app, 'Plates', ANSWERS, { id: 'plates', uncount: false });
  const undo = await saveKept(app, '', ANSWERS, { id: 'plates', uncount: true });
  expect([total(app), (await kept(app)).sort()]).toEqual([0, ['', 'TENT']]);
  await undo();
  await undo();
  expect([total(app), (await kept(app)).sort()]).toEqual([12, ['Plates', 'TENT']]);
});

test('restoring a thing that was kept takes its decision away', async () => {
  const app = await openTestApp();
  await addItems(app, [{ id: 'plates', quantity: 12 }]);
  await saveKept(app, 'Plates', ANSWERS, { id: 'plates', uncount: true });
  await restoreDeleted(app, await readAllDeleted(app));
  expect([total(app), await kept(app)]).toEqual([12, []]);
});
