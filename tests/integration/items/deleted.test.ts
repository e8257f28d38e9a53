import { expect, test } from 'vitest';
import { saveKept } from '@/application/decide/commands';
import { readKept } from '@/application/decide/kept';
import { deleteItems } from '@/application/items/commands';
import { expireDeletedItems } from '@/application/items/deleted';
import { logOne, undoLog } from '@/application/logging/commands';
import { mergeIncoming } from '@/application/sync/incoming';
import { deleteRecords } from '@/application/records';
import {
  eraseDeleted,
  noteTimeForDeletions,
  readAllDeleted,
  restoreDeleted,
} from '@/application/deleted/recentlyDeleted';
import { withUndo } from '@/application/undo';
import { addEntries } from '../../support/journalEntries';
import { createMemoryPhotoFiles } from '../../support/memoryPhotoFiles';
import { addItems, openTestApp } from '../../support/testApp';

const VASE = { id: 'vase', name: 'Heirloom vase', note: 'Secret', beforePhoto: 'vase.jpg' };
const ANSWERS = [true, true, false, true];

const listed = async (app) =>
  (await readAllDeleted(app)).map(({ item, ids, entry }) => entry?.text ?? item.name ?? ids.length);
const total = (app) => app.liveState.getState().tally.total;
const kept = async (app) => (await app.store.read(readKept)).map(({ label }) => label);
const storedText = async (app) =>
  JSON.stringify([
    await app.sql.query('SELECT * FROM items'),
    await app.sql.query('SELECT * FROM words'),
    await app.sql.query('SELECT * FROM word_parts'),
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
    { ...vase, updatedAt: app.clock.now(), changedAt: { '*': vase.updatedAt } },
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
  const { undo } = await withUndo(app, (noting) => deleteItems(noting, { ids: ['vase'] }));
  await eraseDeleted(app, files, await readAllDeleted(app));
  await undo();

  expect([total(app), await listed(app), await files.list()]).toEqual([1, [], []]);
  expect(await storedText(app)).not.toMatch(/heirloom|secret|jpg/i);
  expect(await app.sql.query('SELECT word FROM words ORDER BY word')).toEqual([
    { word: 'glass' },
    { word: 'vase' },
  ]);
});

test('Delete for good erases a field that this release does not know', async () => {
  const app = await openTestApp();
  await addItems(app, [{ engraving: 'For Margit' }]);
  await deleteItems(app, {});
  expect(await storedText(app)).toMatch(/margit/i);
  await eraseDeleted(app, createMemoryPhotoFiles(), await readAllDeleted(app));
  expect(await storedText(app)).not.toMatch(/margit/i);
});

test('Undo of deleting a thing that was kept and left counted leaves its decision', async () => {
  const app = await openTestApp();
  await addItems(app, [VASE]);
  await saveKept(app, 'Vase', ANSWERS, { id: 'vase', uncount: false });
  const decisions = await app.store.read(readKept);
  const { undo } = await withUndo(app, (noting) => deleteItems(noting, { ids: ['vase'] }));
  await undo();
  expect([total(app), await kept(app)]).toEqual([1, ['Vase']]);
  expect(await app.store.read(readKept)).toEqual(decisions);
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
  const { undo } = await withUndo(app, (noting) =>
    saveKept(noting, '', ANSWERS, { id: 'plates', uncount: true }),
  );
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

test('two logged things of one name keep a decision each, and are listed as kept', async () => {
  const app = await openTestApp();
  const items = await addItems(app, [{ name: 'Lamp' }, { name: 'lamp' }, { name: 'Gone' }]);
  await saveKept(app, 'LAMP', ANSWERS);
  for (const { id, name } of items.slice(0, 2))
    await saveKept(app, name, ANSWERS, { id, uncount: true });
  await saveKept(app, 'LaMp', ANSWERS);
  await deleteItems(app, {});
  expect((await kept(app)).sort()).toEqual(['LaMp', 'Lamp', 'lamp']);
  expect((await readAllDeleted(app)).map((one) => one.kept)).toEqual([false, true, true]);
});

test('taking back an item that holds more than a tap leaves it in Recently deleted', async () => {
  const app = await openTestApp();
  for (const { id } of await addItems(app, [VASE, { name: null, quantity: 30 }]))
    await undoLog(app, id);
  expect([total(app), await listed(app)]).toEqual([0, [1, 'Heirloom vase']]);
});

/** An item and an entry from 1 November, and a way to open the app at other times. */
async function withOldThings() {
  const app = await openTestApp({ now: '2026-11-01T10:00' });
  const [item] = await addItems(app, [VASE]);
  const [entry] = await addEntries(app, [{ text: 'Words' }]);
  async function openAt(...times) {
    for (const time of times) {
      await app.wakeAt(`${time}T10:00`);
      await noteTimeForDeletions(app);
      await expireDeletedItems(app);
    }
    return (await listed(app)).sort();
  }
  const deleteBoth = () =>
    deleteItems(app, {}).then(() => deleteRecords(app, 'journal', [entry.id]));
  await openAt('2026-11-01');
  return { app, item, entry, openAt, deleteBoth };
}

const BOTH = ['Heirloom vase', 'Words'];

test('what is deleted with the clock behind has its 30 days from when it is put right', async () => {
  const { openAt, deleteBoth } = await withOldThings();
  await openAt('2026-01-06');
  await deleteBoth();
  expect(await openAt('2027-01-06', '2027-01-08', '2027-02-04')).toEqual(BOTH);
  expect(await openAt('2027-02-06')).toEqual([]);
});

test('what is deleted with the clock ahead does not stay for years', async () => {
  const { openAt, deleteBoth } = await withOldThings();
  await openAt('2030-01-06');
  await deleteBoth();
  expect(await openAt('2027-01-06', '2027-02-06')).toEqual(BOTH);
  expect(await openAt('2027-03-09')).toEqual([]);
});

test('a deletion that arrives months late has its 30 days here', async () => {
  const { app, item, entry, openAt } = await withOldThings();
  await openAt('2027-03-01');
  const tombstone = (record) => [{ ...record, deleted: true, updatedAt: record.updatedAt + 1 }];
  await app.write(async (tables) => {
    await mergeIncoming(tables, 'item', tombstone(item), 'sync');
    await tables.records.put('journal', tombstone({ ...entry, text: '' }), 'sent');
  });
  expect(await openAt('2027-03-03', '2027-03-30')).toEqual(BOTH);
  expect(await openAt('2027-04-02')).toEqual([]);
});
