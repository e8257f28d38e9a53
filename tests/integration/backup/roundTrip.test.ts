import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { openJournal } from '@/application/journal/journal';
import { logOne } from '@/application/logging/commands';
import { deleteRecords, editRecords } from '@/application/records';
import { erasure } from '@/domain/items';
import { photosInUse } from '@/domain/recordPhotos';
import { RECORD_KINDS } from '@/domain/records';
import { zeroOfEachKind } from '@/domain/transfer/backupFormat';
import { addEntries } from '../../support/journalEntries';
import { failCommits } from '../../support/nodeSql';
import { addItems, setPremium } from '../../support/testApp';
import { jpegOf, openTransferApp, restoredOnly } from '../../support/transferApp';
import { anyRecords } from './anyRecords';

const NOTHING = restoredOnly();
const total = (app) => app.liveState.getState().tally.total;

/** Every hundredth item has a photo. */
async function appWithHistory(count) {
  const app = await openTransferApp();
  const items = await addItems(
    app,
    Array.from({ length: count }, (_, index) => ({
      name: `Thing ${index}`,
      beforePhoto: index % 100 ? null : `p${index}.jpg`,
    })),
  );
  for (const name of photosInUse('item', items)) await app.photos.write(name, jpegOf(name));
  return { app, items };
}

test('restoring into an empty app gives the same records, and twice changes nothing', async () => {
  await fc.assert(
    fc.asyncProperty(anyRecords, async (records) => {
      const [from, to] = [await openTransferApp(), await openTransferApp()];
      for (const kind of RECORD_KINDS) {
        await from.write((tables) => tables.records.put(kind, records[kind]));
      }
      for (const name of RECORD_KINDS.flatMap((kind) => photosInUse(kind, records[kind]))) {
        await from.photos.write(name, jpegOf(name));
      }
      const file = await from.backUp();
      expect(await to.restore(file)).toMatchObject({ phase: 'restored' });
      const restored = await to.everything();
      expect(restored).toEqual(await from.everything());
      for (const kind of RECORD_KINDS) {
        expect(restored[kind]).toEqual(expect.arrayContaining(records[kind]));
      }
      expect(total(to)).toBe(total(from));
      expect((await to.restore(file, { bringBack: true })).restored).toEqual(NOTHING);
      expect(await to.everything()).toEqual(restored);
    }),
  );
});

test('the file is a plain ZIP without settings or the entitlement', async () => {
  const { app } = await appWithHistory(1001);
  await setPremium(app);
  const file = await app.backUp();
  expect(app.files.handedOver[0].name).toBe('declutter-backup-2027-01-06.zip');
  const files = unzipSync(file);
  expect(Object.keys(files).filter((name) => !name.startsWith('photos/'))).toEqual([
    'records/item-1.json',
    'records/item-2.json',
    'records/category-1.json',
    'backup.json',
  ]);
  expect(JSON.parse(strFromU8(files['backup.json']))).toEqual({
    format: 'decluttering-tracker-backup',
    version: 3,
    createdAt: app.clock.now(),
    records: { ...zeroOfEachKind(), category: 6, item: 1001 },
    photos: Array.from({ length: 11 }, (_, index) => `p${index * 100}.jpg`),
  });
  const to = await openTransferApp();
  await to.restore(file);
  expect(to.liveState.getState().settings.entitlement.premium).toBe(false);
});

test('a photo whose bytes look like ZIP headers comes back whole', async () => {
  const { app } = await appWithHistory(1);
  const photo = jpegOf('a PK\x03\x04 b PK\x07\x08 c PK\x01\x02 d PK\x05\x06'.repeat(9));
  await app.photos.write('p0.jpg', photo);
  const to = await openTransferApp();
  await to.restore(await app.backUp());
  expect([...(await to.photos.read('p0.jpg'))]).toEqual([...photo]);
});

test('a missing or broken photo is counted, and does not spoil the backup', async () => {
  const { app } = await appWithHistory(201);
  await app.photos.remove('p0.jpg');
  await app.photos.write('p100.jpg', new Uint8Array());
  const file = await app.backUp();
  expect(app.transfer.backup.status.getState()).toMatchObject({ photosLeftOut: 2 });
  const to = await openTransferApp();
  expect((await to.restore(file)).restored).toEqual(
    restoredOnly({ added: { item: 201 }, photos: 1 }),
  );
});

test('choosing a file says what it holds and changes nothing until confirmed', async () => {
  const { app, items } = await appWithHistory(3);
  await editRecords(app, 'item', [items[1].id], () => ({ quantity: 10 }));
  await deleteRecords(app, 'item', [items[2].id]);
  const to = await openTransferApp();
  const before = await to.everything();
  expect((await to.choose(await app.backUp())).findings).toMatchObject({
    holds: { item: 11, category: 6 },
    photos: 1,
    deletedHere: zeroOfEachKind(),
    deletedThere: zeroOfEachKind(),
    rivalRun: false,
  });
  to.transfer.decline();
  await to.transfer.restore({ bringBack: false });
  expect(await to.everything()).toEqual(before);
  expect(to.files.openPicks).toBe(0);
});

test('newer edits survive, and a replaced photo is not written back', async () => {
  const { app, items } = await appWithHistory(2);
  const file = await app.backUp();
  await editRecords(app, 'item', [items[0].id], () => ({ name: 'Edited', beforePhoto: null }));
  await app.photos.remove('p0.jpg');
  const before = await app.everything();
  expect((await app.restore(file)).restored).toEqual(NOTHING);
  expect(await app.everything()).toEqual(before);
});

test('records deleted here since stay deleted unless they are asked for', async () => {
  const { app, items } = await appWithHistory(3);
  await deleteRecords(app, 'item', [items[2].id]);
  const file = await app.backUp();
  await editRecords(app, 'item', [items[0].id], () => ({ name: 'Edited' }));
  await deleteRecords(app, 'item', [items[0].id]);
  await deleteRecords(app, 'category', ['category-kids']);
  await app.photos.remove('p0.jpg');
  const deletedAt = (await app.everything()).item[0].updatedAt;

  expect((await app.choose(file)).findings.deletedHere).toMatchObject({ item: 1, category: 1 });
  expect((await app.restore(file)).restored).toEqual(NOTHING);
  expect(total(app)).toBe(1);

  const { restored } = await app.restore(file, { bringBack: true });
  expect(restored).toEqual(restoredOnly({ broughtBack: { item: 1, category: 1 }, photos: 1 }));
  expect(total(app)).toBe(2);
  expect(app.liveState.getState().catalog.categories).toHaveLength(6);
  const [item] = (await app.everything()).item;
  expect(item).toMatchObject({ name: 'Edited', deleted: false, updatedAt: deletedAt + 1 });
  expect(app.files.openPicks).toBe(0);
});

test('a later deletion in the backup is announced, then applied', async () => {
  const { app, items } = await appWithHistory(2);
  const to = await openTransferApp();
  await to.restore(await app.backUp());
  await deleteRecords(app, 'item', [items[1].id]);
  const file = await app.backUp();
  expect((await to.choose(file)).findings).toMatchObject({
    deletedHere: { item: 0 },
    deletedThere: { item: 1 },
  });
  await to.restore(file);
  expect(total(to)).toBe(1);
});

test('a pile of 50 that was deleted for good is 50 in the question and in the result', async () => {
  const [app, to] = [await openTransferApp(), await openTransferApp()];
  const [{ id }] = await addItems(app, [{ quantity: 50 }]);
  await to.restore(await app.backUp());
  await deleteRecords(app, 'item', [id]);
  await editRecords(app, 'item', [id], erasure);
  const file = await app.backUp();
  expect((await to.choose(file)).findings.deletedThere.item).toBe(50);
  expect((await to.restore(file)).restored).toEqual(restoredOnly({ deleted: { item: 50 } }));
  expect(total(to)).toBe(0);
});

test('a pile that was corrected and then deleted is offered back as what will return', async () => {
  const app = await openTransferApp();
  const [{ id }] = await addItems(app, [{ quantity: 50 }]);
  const file = await app.backUp();
  await editRecords(app, 'item', [id], () => ({ quantity: 5, deleted: true }));
  expect((await app.choose(file)).findings.deletedHere.item).toBe(5);
  await app.restore(file, { bringBack: true });
  expect(total(app)).toBe(5);
});

test('a name from the backup and a later outcome from this device are both kept', async () => {
  const [app, to] = [await openTransferApp(), await openTransferApp({ now: '2027-01-06T12:00' })];
  const [{ id }] = await addItems(app, [{ quantity: 3 }]);
  await to.restore(await app.backUp());
  await editRecords(app, 'item', [id], () => ({ name: 'Mugs' }));
  await editRecords(to, 'item', [id], () => ({ outcome: 'sold' }));
  expect((await to.restore(await app.backUp())).restored).toEqual(
    restoredOnly({ updated: { item: 3 } }),
  );
  expect((await to.everything()).item).toMatchObject([{ name: 'Mugs', outcome: 'sold' }]);
});

test('logging and editing during a backup neither loses nor doubles a record', async () => {
  const { app, items } = await appWithHistory(2500);
  let logged;
  app.files.beforeAppend = async () => {
    app.files.beforeAppend = undefined;
    await editRecords(app, 'item', [items[0].id], () => ({ day: '2020-01-01' }));
    await editRecords(app, 'item', [items[2400].id], () => ({ day: '2020-01-01' }));
    logged = logOne(app);
  };
  const ids = Object.entries(unzipSync(await app.backUp()))
    .filter(([name]) => name.startsWith('records/item'))
    .flatMap(([, bytes]) => JSON.parse(strFromU8(bytes)).map(({ id }) => id));
  expect(ids).toEqual([...items, logged].map(({ id }) => id));
});

test.each([0, 2, 3, 4])(
  'a restore cut short after %i commits leaves whole data and can be run again',
  async (commits) => {
    const { app } = await appWithHistory(2500);
    const file = await app.backUp();
    const to = await openTransferApp();
    let left = commits;
    to.sql.before = (statement) => statement === 'COMMIT' && left-- <= 0 && failCommits(statement);
    expect(await to.restore(file)).toMatchObject({ phase: 'failed', kind: 'restoring' });

    to.sql.before = undefined;
    const again = await openTransferApp({ sql: to.sql, photos: to.photos });
    const partial = await again.everything();
    expect(partial.item).toHaveLength(Math.max(0, commits - 2) * 1000);
    expect(total(again)).toBe(partial.item.length);
    expect(photosInUse('item', partial.item).filter((name) => !partial.photos[name])).toEqual([]);
    await again.restore(file);
    expect(await again.everything()).toEqual(await app.everything());
  },
);

test('a restore reports progress, takes taps between its parts and can be stopped', async () => {
  const file = await (await appWithHistory(3500)).app.backUp();
  const to = await openTransferApp();
  const percents = [];
  const unsubscribe = to.transfer.backup.status.subscribe(({ kind, percent }) => {
    if (kind !== 'restoring' || percent === undefined) return;
    if (percents.push(percent) === 5) logOne(to);
    if (percent > 50) to.transfer.backup.stop();
  });
  expect(await to.restore(file)).toEqual({ phase: 'stopped', kind: 'restoring' });
  expect(percents).toEqual([...percents].sort((a, b) => a - b));
  expect(total(to)).toBe(2001);
  unsubscribe();
  await to.restore(file);
  expect(total(to)).toBe(3501);
});

test('a long history takes twenty transactions, and one ends early for a tap', async () => {
  const file = await (await appWithHistory(39_500)).app.backUp();
  const to = await openTransferApp();
  let commits = 0;
  let inserts = 0;
  let logged;
  to.sql.before = (statement) => {
    if (statement === 'COMMIT') commits++;
    if (statement.startsWith('INSERT INTO items') && ++inserts === 1) logged = logOne(to);
  };
  const cacheSize = () => to.sql.database.pragma('cache_size', { simple: true });
  const usualCache = cacheSize();
  const { restored } = await to.restore(file);
  expect(restored).toEqual(restoredOnly({ added: { item: 39_500 }, photos: 395 }));
  expect(total(to)).toBe(39_501);
  // Twenty for the items, one more for the one cut short, the tap, the categories and three settings.
  expect(commits).toBeLessThanOrEqual(26);
  expect(await to.sql.query('SELECT seq FROM items WHERE id = ?', [logged.id])).toEqual([
    { seq: 1001 },
  ]);
  expect(cacheSize()).toBe(usualCache);
});

test('a deleted entry’s words are in no later backup, and an earlier one brings them back', async () => {
  const app = await openTransferApp();
  const [{ id }] = await addEntries(app, [{ text: 'A secret', mood: 2 }]);
  const earlier = await app.backUp();
  await (await openJournal(app).open(id)).remove();
  expect(strFromU8(unzipSync(await app.backUp())['records/journal-1.json'])).not.toContain(
    'secret',
  );
  await app.restore(earlier);
  expect((await app.everything()).journal).toMatchObject([{ id, deleted: true, text: '' }]);
  await app.restore(earlier, { bringBack: true });
  expect((await app.everything()).journal).toMatchObject([
    { id, deleted: false, text: 'A secret', mood: 2 },
  ]);
});

test('a restore repairs a broken photo', async () => {
  const { app } = await appWithHistory(1);
  const file = await app.backUp();
  await app.photos.write('p0.jpg', new Uint8Array());
  await app.restore(file);
  expect([...(await app.photos.read('p0.jpg'))]).toEqual([...jpegOf('p0.jpg')]);
});

test('a restore that was cut short is reported at the next start', async () => {
  const file = await (await appWithHistory(1)).app.backUp();
  const app = await openTransferApp();
  const statusOnRestart = async () =>
    (await openTransferApp({ sql: app.sql })).transfer.backup.status.getState();
  let commits = 0;
  app.sql.before = (statement) => statement === 'COMMIT' && ++commits > 1 && failCommits(statement);
  await app.restore(file);
  app.sql.before = undefined;
  expect(await statusOnRestart()).toEqual({ phase: 'stopped', kind: 'restoring' });
  await app.restore(file);
  expect(await statusOnRestart()).toEqual({ phase: 'idle' });
});

test('a deleted entry’s photos and earlier words stay out of a backup, and come back from one', async () => {
  const app = await openTransferApp();
  await app.photos.write('bench.jpg', jpegOf('the workbench'));
  const writer = openJournal(app).begin();
  for (const words of [
    { text: 'A secret that is cut soon after' },
    { text: 'Bench', photos: ['bench.jpg'] },
  ]) {
    writer.edit(words);
    await writer.flush();
  }
  const earlier = await app.backUp();
  const textOf = (file) =>
    Object.values(unzipSync(file))
      .map((bytes) => strFromU8(bytes))
      .join();
  expect(textOf(earlier)).not.toContain('secret');
  await writer.remove();
  const later = await app.backUp();
  expect(textOf(later)).not.toMatch(/Bench|workbench/);

  const to = await openTransferApp();
  await to.restore(later);
  await to.restore(earlier);
  expect(await to.photos.list()).toEqual([]);
  await to.restore(earlier, { bringBack: true });
  expect(await to.everything()).toMatchObject({
    journal: [{ deleted: false, text: 'Bench', photos: ['bench.jpg'] }],
    photos: { 'bench.jpg': [...jpegOf('the workbench')] },
  });
});
