import { expect, test } from 'vitest';
import { erasePhotos } from '@/application/photos/sweep';
import { deleteRecords, editRecords } from '@/application/records';
import { payloadOf } from '@/application/sync/entries';
import { withUndo } from '@/application/undo';
import { DAY_MS } from '@/domain/days';
import { newItem } from '@/domain/items';
import { calendar } from '../../support/fakeDevice';
import { openPair, syncAll } from '../../support/sync/syncedApp';
import { addItems } from '../../support/testApp';
import { jpegOf, openTransferApp } from '../../support/transferApp';

const item = newItem('odd', Date.UTC(2027, 0, 5), calendar, { quantity: 3 });
const unknown = { price: 3, buyer: null, place: { room: 'Attic' } };
const inCloud = (cloud, key) => JSON.parse(cloud.payload(key));

test('an item with unknown fields counts, and keeps them through edits and a backup', async () => {
  const { cloud, phone, pad } = await openPair();
  cloud.plant('item.odd', payloadOf({ ...item, ...unknown }));
  await syncAll(pad);
  expect(pad.total()).toBe(3);
  expect(pad.sync.state.getState().setAside).toEqual({ newer: 0, invalid: 0 });

  await editRecords(pad, 'item', ['odd'], () => ({ quantity: 4 }));
  const { undo } = await withUndo(pad, (app) => deleteRecords(app, 'item', ['odd']));
  await undo();
  await syncAll(pad, phone);
  const edited = {
    ...item,
    ...unknown,
    quantity: 4,
    updatedAt: expect.any(Number),
    changedAt: expect.any(Object),
  };
  expect(inCloud(cloud, 'item.odd')).toEqual({ format: 2, record: edited });

  const file = await (await openTransferApp({ sql: phone.sql })).backUp();
  const restored = await openTransferApp();
  await restored.restore(file);
  expect((await restored.everything()).item).toEqual([edited]);
});

test('a stale copy never overwrites a record with an unknown value and a later stamp', async () => {
  const { cloud, phone } = await openPair();
  const [mine] = await addItems(phone, [{}]);
  await syncAll(phone);
  const gifted = payloadOf({ ...mine, outcome: 'gifted', updatedAt: mine.updatedAt + 5000 });
  cloud.plant(`item.${mine.id}`, gifted);
  await syncAll(phone);
  expect(phone.sync.state.getState()).toMatchObject({
    status: { kind: 'synced' },
    setAside: { newer: 1, invalid: 0 },
  });

  await editRecords(phone, 'item', [mine.id], () => ({ name: 'An earlier edit' }));
  const restarted = await phone.restart();
  await syncAll(restarted);
  expect(cloud.payload(`item.${mine.id}`)).toBe(gifted);
  expect(restarted.status()).toMatchObject({ kind: 'pending', count: 1 });
});

test('a record with a damaged value and no later stamp is replaced', async () => {
  const { cloud, phone } = await openPair();
  const [mine] = await addItems(phone, [{}]);
  await syncAll(phone);
  cloud.plant(`item.${mine.id}`, payloadOf({ ...mine, quantity: 0 }));
  await syncAll(phone);
  expect(inCloud(cloud, `item.${mine.id}`).record).toEqual(mine);
});

test('a photo that only an unknown field names stays in iCloud; an erased one goes at once', async () => {
  const { cloud, phone } = await openPair();
  const names = ['moved.jpg', 'dropped.jpg', 'erased.jpg'];
  for (const name of names) await phone.photoFiles.write(name, jpegOf(name));
  const items = await addItems(
    phone,
    names.map((beforePhoto) => ({ beforePhoto })),
  );
  await syncAll(phone);
  const ids = items.map(({ id }) => id);
  await editRecords(phone, 'item', ids, ({ id }) => ({
    beforePhoto: null,
    ...(id === ids[0] && { receipts: ['moved.jpg'] }),
  }));
  await erasePhotos(phone, phone.photoFiles, ['erased.jpg']);
  await syncAll(phone);
  expect(await phone.photoFiles.has('erased.jpg')).toBe(false);
  expect(cloud.names('photo.').sort()).toEqual(['photo.dropped.jpg', 'photo.moved.jpg']);
  phone.clock.set(phone.clock.now() + 31 * DAY_MS);
  await syncAll(phone);
  expect(cloud.names('photo.')).toEqual(['photo.moved.jpg']);
});
