import { beforeEach, expect, test } from 'vitest';
import { openJournal } from '@/application/journal/journal';
import { openPhotos } from '@/application/photos/photos';
import { erasePhotos } from '@/application/photos/sweep';
import { deleteRecords, editRecords } from '@/application/records';
import { settle } from '../../support/fakeDevice';
import { addEntries } from '../../support/journalEntries';
import { createMemoryPhotoFiles } from '../../support/memoryPhotoFiles';
import { addItems, openTestApp } from '../../support/testApp';

const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

let app, disk;

beforeEach(async () => {
  app = await openTestApp({ name: 'id' });
  disk = createMemoryPhotoFiles();
  await disk.write('a.jpg', JPEG);
});

/** Starts the app at a time, does something before the sweep, and gives the files left after it. */
async function startAt(time, meanwhile = async (_photos): Promise<unknown> => null) {
  app.clock.set(`2027-${time.includes('-') ? time : `01-${time}`}`);
  app = await app.restart();
  await meanwhile(openPhotos(app, disk, null));
  await app.clock.advance(10_000);
  return (await disk.list()).sort();
}

test('a new photo is stored under a new id', async () => {
  const name = await openPhotos(app, disk, null).add(JPEG);
  expect(name).toBe('id-2.jpg');
  expect(await disk.read(name)).toEqual(JPEG);
});

test('an unused file goes once two sweeps a day apart have found it so', async () => {
  await Promise.all(['before.jpg', 'after.jpg'].map((name) => disk.write(name, JPEG)));
  await addItems(app, [{ beforePhoto: 'before.jpg' }, { afterPhoto: 'after.jpg' }]);
  expect(await startAt('10T10:00')).toContain('a.jpg');
  expect(await startAt('11T09:59')).toContain('a.jpg');
  expect(await startAt('11T10:00')).toEqual(['after.jpg', 'before.jpg']);
  expect(app.stash.get('unused-photos')).toBeNull();
});

test('a file that was used in between starts its day again', async () => {
  await startAt('10T10:00');
  const [{ id }] = await addItems(app, [{ beforePhoto: 'a.jpg' }]);
  await startAt('10T11:00');
  await editRecords(app, 'item', [id], () => ({ beforePhoto: null }));
  expect(await startAt('12T10:00')).toEqual(['a.jpg']);
  expect(await startAt('13T10:00')).toEqual([]);
});

test('the photo of a deleted item stays for its 30 days under Recently deleted, then goes', async () => {
  await startAt('10T10:00');
  const [{ id }] = await addItems(app, [{ afterPhoto: 'a.jpg' }]);
  expect(await startAt('12T10:00', () => deleteRecords(app, 'item', [id]))).toEqual(['a.jpg']);
  for (const time of ['02-09T10:00', '02-11T09:00', '02-12T09:00']) {
    expect(await startAt(time)).toEqual(['a.jpg']);
  }
  expect(await startAt('02-13T09:00')).toEqual([]);
});

test('an entry holds its photo, also while it is under Recently deleted', async () => {
  const [{ id }] = await addEntries(app, [{ photos: ['a.jpg'] }]);
  await startAt('10T10:00');
  expect(await startAt('12T10:00')).toEqual(['a.jpg']);
  await (await openJournal(app).open(id)).remove();
  await startAt('14T10:00');
  expect(await startAt('02-10T10:00')).toEqual(['a.jpg']);
  await erasePhotos(app, disk, ['a.jpg']);
  expect(await disk.list()).toEqual(['a.jpg']);
});

test.each([
  ['a form shows it', ({ files }) => files.address('a.jpg')],
  ['a restore or sync has found it there', ({ files }) => files.has('a.jpg')],
  ['a restore or sync has written it again', ({ files }) => files.write('a.jpg', JPEG)],
])('a file that was due to go stays when %s', async (_, use) => {
  await startAt('10T10:00');
  expect(await startAt('12T10:00', use)).toEqual(['a.jpg']);
  expect(await startAt('12T11:00')).toEqual(['a.jpg']);
});

test('nobody is told of a file that is being removed, and one written again stays', async () => {
  await startAt('10T10:00');
  const { remove } = disk;
  let finishRemoving, files;
  disk.remove = (name) => new Promise((go) => (finishRemoving = go)).then(() => remove(name));
  await startAt('12T10:00', async (photos) => ({ files } = photos));

  const asked = [files.has('a.jpg'), files.write('a.jpg', JPEG)];
  await settle();
  finishRemoving();
  expect((await Promise.all(asked))[0]).toBe(false);
  expect(await disk.list()).toEqual(['a.jpg']);
});

test('a damaged memory or a database that cannot be read removes nothing', async () => {
  app.stash.set('unused-photos', '[["a.jpg", 0');
  expect(await startAt('10T10:00')).toEqual(['a.jpg']);
  const breakReads = async () =>
    (app.sql.before = () => {
      throw new Error('disk I/O error');
    });
  expect(await startAt('12T10:00', breakReads)).toEqual(['a.jpg']);
  app.sql.before = undefined;
  expect(await startAt('12T11:00')).toEqual([]);
});

test('the sweep reads only the items that have photos', async () => {
  let statement;
  app.sql.before = (source) => (statement = source);
  await app.store.read(({ photos }) => photos.unused(['a.jpg'], 0));
  const plan = app.sql.database.prepare(`EXPLAIN QUERY PLAN ${statement}`).all(0, '[]');
  expect(plan.map(({ detail }) => detail).filter((step) => /items/.test(step))).toEqual([
    expect.stringContaining('COVERING INDEX items_with_photos'),
    expect.stringContaining('deleted_items USING INTEGER PRIMARY KEY'),
  ]);
});
