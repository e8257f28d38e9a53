import { expect, test } from 'vitest';
import { deleteRecords, editRecords } from '@/application/records';
import { settle } from '../../support/fakeDevice';
import { once } from '../../support/sync/fakeICloud';
import { openPair, syncAll } from '../../support/sync/syncedApp';
import { addItems } from '../../support/testApp';

const DAY_MS = 86_400_000;
const bytesOf = (name) => new TextEncoder().encode(name);

async function addPhotos(app, ...names) {
  for (const name of names) await app.photoFiles.write(name, bytesOf(name));
  return addItems(
    app,
    names.map((beforePhoto) => ({ beforePhoto })),
  );
}

const photosOn = async (app) => (await app.photoFiles.list()).sort();

test('photos arrive byte for byte, and each is moved once', async () => {
  const { phone, pad } = await openPair();
  const names = Array.from({ length: 120 }, (_, n) => `${n}.jpg`);
  const [{ id }] = await addPhotos(phone, ...names);
  await phone.photoFiles.write('after.jpg', bytesOf('after.jpg'));
  await editRecords(phone, 'item', [id], () => ({ afterPhoto: 'after.jpg' }));
  await settle();
  expect(phone.status()).toMatchObject({ kind: 'pending', count: 241 });
  await syncAll(phone, pad);
  for (const name of [...names, 'after.jpg']) {
    expect(await pad.photoFiles.read(name)).toEqual(bytesOf(name));
  }
  const uploads = (app) => app.client.calls.filter((call) => call === 'saveFile').length;
  expect([uploads(phone), uploads(pad), pad.status()]).toEqual([121, 0, { kind: 'synced' }]);
});

test.each(['assetFileNotFound', 'assetFileModified', 'invalidArguments', 'serverRecordChanged'])(
  'a photo that fails with %s holds up no record or other photo, and follows',
  async (code) => {
    const { phone, pad } = await openPair();
    await addPhotos(phone, 'a.jpg', 'b.jpg');
    phone.client.fault = once('saveFile', { code, how: 'record' });
    await phone.sync.syncNow();
    await pad.sync.syncNow();
    expect(phone.status()).toMatchObject({ kind: 'failed', count: 1 });
    expect([pad.total(), await photosOn(pad)]).toEqual([2, ['b.jpg']]);
    await phone.clock.advance(5000);
    await pad.foreground();
    expect(await photosOn(pad)).toEqual(['a.jpg', 'b.jpg']);
  },
);

test('a photo whose reply was lost is not uploaded again', async () => {
  const { phone } = await openPair();
  await addPhotos(phone, 'a.jpg');
  phone.client.fault = once('saveFile', { how: 'lost' });
  await phone.sync.syncNow();
  await phone.clock.advance(5000);
  expect(phone.client.calls.filter((call) => call === 'saveFile')).toHaveLength(1);
  expect(phone.status()).toEqual({ kind: 'synced' });
});

test('a download that cannot be stored stays pending, and the next photo still comes', async () => {
  const { phone, pad } = await openPair();
  await addPhotos(phone, 'a.jpg', 'b.jpg');
  await phone.sync.syncNow();
  const { write } = pad.photoFiles;
  pad.photoFiles.write = (name, bytes) =>
    name === 'a.jpg' ? Promise.reject(new Error('ENOSPC')) : write(name, bytes);
  await pad.sync.syncNow();
  expect([pad.status().count, await photosOn(pad)]).toEqual([1, ['b.jpg']]);
  pad.photoFiles.write = write;
  await pad.clock.advance(5000);
  expect(await photosOn(pad)).toEqual(['a.jpg', 'b.jpg']);
});

test('a photo that is nowhere is not pending, and is sent if its file turns up', async () => {
  const { cloud, phone } = await openPair();
  await addItems(phone, [{ afterPhoto: 'late.jpg' }]);
  await phone.sync.syncNow();
  expect(phone.status()).toEqual({ kind: 'synced' });
  await phone.photoFiles.write('late.jpg', bytesOf('late.jpg'));
  await phone.foreground();
  expect(cloud.names('photo.')).toEqual(['photo.late.jpg']);
});

test('a new record does not wait for a long line of photos', async () => {
  const { phone } = await openPair();
  await addPhotos(phone, 'a.jpg', 'b.jpg', 'c.jpg');
  phone.client.calls.length = 0;
  phone.client.fault = once('saveFile', async () => {
    await addItems(phone, [{}]);
    await phone.clock.advance(5000);
  });
  await phone.sync.syncNow();
  expect(phone.client.calls.filter((call) => call.startsWith('save'))).toEqual([
    'saveRecords',
    'saveFile',
    'saveRecords',
    'saveFile',
    'saveFile',
  ]);
});

test('an unused photo leaves iCloud after 30 days, and returns if its item does', async () => {
  const { cloud, phone, pad } = await openPair();
  const [{ id }] = await addPhotos(phone, 'gone.jpg', 'kept.jpg');
  await addItems(phone, [{ afterPhoto: 'kept.jpg' }]);
  const [sharing] = await addItems(phone, [{ afterPhoto: 'kept.jpg' }]);
  await syncAll(phone, pad);
  await deleteRecords(phone, 'item', [id, sharing.id]);
  await phone.sync.syncNow();
  await phone.wakeAt(phone.clock.now() + 29 * DAY_MS);
  expect(cloud.names('photo.')).toHaveLength(2);
  await phone.wakeAt(phone.clock.now() + DAY_MS);
  expect(cloud.names('photo.')).toEqual(['photo.kept.jpg']);

  await phone.photoFiles.remove('gone.jpg');
  pad.clock.set(phone.clock.now());
  await editRecords(pad, 'item', [id], () => ({ name: 'Edited while offline' }));
  await syncAll(pad, phone);
  expect(await photosOn(phone)).toEqual(['gone.jpg', 'kept.jpg']);
});

test('no photo is removed while a record that could name it cannot be read', async () => {
  const { cloud, phone } = await openPair();
  const [{ id }] = await addPhotos(phone, 'a.jpg');
  await phone.sync.syncNow();
  await deleteRecords(phone, 'item', [id]);
  cloud.plant('room.hall', JSON.stringify({ format: 2, record: { photo: 'a.jpg' } }));
  await phone.sync.syncNow();
  await phone.wakeAt(phone.clock.now() + 60 * DAY_MS);
  expect(cloud.names('photo.')).toEqual(['photo.a.jpg']);
});

test('photos are sent again with the records after iCloud has been erased', async () => {
  const { cloud, phone } = await openPair();
  await addPhotos(phone, 'a.jpg');
  await phone.sync.syncNow();
  cloud.erase();
  await phone.foreground();
  await phone.sync.resume('erased');
  expect(cloud.names('photo.')).toEqual(['photo.a.jpg']);
});
