import { describe, expect, test } from 'vitest';
import { createLabel, editLabel } from '@/application/catalog/commands';
import { closeRun, joinEvent, startGame, tickTask } from '@/application/challenges/commands';
import { saveKept } from '@/application/decide/commands';
import { editItem, sortItems } from '@/application/items/commands';
import { openJournal } from '@/application/journal/journal';
import { saveGoal } from '@/application/progress/commands';
import { deleteRecords, editRecords } from '@/application/records';
import { payloadOf } from '@/application/sync/entries';
import { withUndo } from '@/application/undo';
import { categoryOf } from '@/domain/catalog';
import { newItem } from '@/domain/items';
import { calendar } from '../../support/fakeDevice';
import { fakeICloud } from '../../support/sync/fakeICloud';
import { openPair, openSyncedApp, syncAll } from '../../support/sync/syncedApp';
import { addItems } from '../../support/testApp';

const catalog = (app) => app.liveState.getState().catalog;
const runs = (app) => app.liveState.getState().tally.runs.map(({ run }) => run);

async function write(writer, text) {
  writer.edit({ text });
  await writer.flush();
  return writer.id;
}

test('every kind of record arrives whole, with its text as it was typed', async () => {
  const { phone, pad } = await openPair();
  const text = 'Café "☕" \\ \n 𝒳 %_ \u2028 {"format":2}';
  await createLabel(phone, 'category', { name: 'Küche 2', color: '#C0583A' });
  await createLabel(phone, 'tag', { name: 'Loft', color: '#C0583A' });
  await startGame(phone);
  await saveGoal(phone, { target: 500, startDay: '2027-01-06', endDay: '2027-12-31' });
  await saveKept(phone, 'Teapot', [true, true, false, true]);
  await write(openJournal(phone).begin(), text);
  await addItems(phone, [{ note: text, tagIds: ['a', 'b'] }]);
  await syncAll(phone, pad);
  for (const table of ['categories', 'tags', 'runs', 'goals', 'keeps', 'journal', 'items']) {
    const rows = await phone.sql.query(`SELECT * FROM ${table}`);
    expect(rows.length).toBeGreaterThan(0);
    expect(await pad.sql.query(`SELECT * FROM ${table}`)).toEqual(rows);
  }
  expect(await pad.sql.query('SELECT note FROM items')).toEqual([{ note: text }]);
});

test('fresh devices share one Kitchen, upload none, and a rename reaches a later one', async () => {
  const { cloud, phone } = await openPair();
  expect(cloud.names('category.')).toEqual([]);
  const kitchen = categoryOf(catalog(phone), 'category-kitchen');
  await editLabel(phone, 'category', kitchen, { name: 'Pantry', color: kitchen.color });
  await phone.sync.syncNow();
  const names = catalog(await openSyncedApp(cloud.connect())).categories.map(({ name }) => name);
  expect(names).toEqual(['Clothes', 'Pantry', 'Books', 'Kids', 'Paperwork', 'Storage']);
});

test('one name given on two devices is one category; tags beyond the free five are kept', async () => {
  const { phone, pad } = await openPair();
  const ids = [];
  for (const [app, name] of [
    [phone, 'Toys'],
    [pad, 'TOYS'],
  ]) {
    ids.push((await createLabel(app, 'category', { name, color: '#C0583A' })).id);
    for (const n of [1, 2, 3])
      await createLabel(app, 'tag', { name: `${ids.length}.${n}`, color: '#C0583A' });
  }
  await syncAll(phone, pad);
  expect(catalog(pad)).toEqual(catalog(phone));
  expect(categoryOf(catalog(pad), ids[0])).toBe(categoryOf(catalog(pad), ids[1]));
  expect([catalog(pad).categories.length, catalog(pad).tags.length]).toEqual([7, 6]);
});

test('a device with a slow clock does not lose its edit, its delete or its undo', async () => {
  const { phone, pad } = await openPair();
  pad.clock.set('2027-01-06T02:00');
  const [{ id }] = await addItems(phone, [{}]);
  const totalAfter = async (act) => {
    await syncAll(phone, pad);
    await act();
    await syncAll(pad, phone);
    return phone.total();
  };
  const remove = (app) => deleteRecords(app, 'item', [id]);
  let undo;
  expect(await totalAfter(() => editRecords(pad, 'item', [id], () => ({ quantity: 4 })))).toBe(4);
  expect(await totalAfter(async () => ({ undo } = await withUndo(pad, remove)))).toBe(0);
  expect(await totalAfter(undo)).toBe(4);
});

test('naming an item on one device while the other sorts it keeps both', async () => {
  const { phone, pad } = await openPair();
  const [{ id }] = await addItems(phone, [{}]);
  await syncAll(phone, pad);
  await editItem(pad, id, { name: 'Teapot', note: 'Chipped' });
  phone.clock.set('2027-01-06T11:00');
  await sortItems(phone, [id], { outcome: 'donated' });
  await syncAll(phone, pad);
  for (const app of [phone, pad]) {
    expect(await app.sql.query('SELECT name, note, outcome FROM items')).toEqual([
      { name: 'Teapot', note: 'Chipped', outcome: 'donated' },
    ]);
  }
});

test('a journal entry edited on both devices keeps both texts, once each', async () => {
  const { phone, pad } = await openPair();
  const id = await write(openJournal(phone).begin(), 'First');
  await syncAll(phone, pad);
  phone.clock.set('2027-01-06T11:00');
  pad.clock.set('2027-01-06T12:00');
  await write(await openJournal(phone).open(id), 'Earlier');
  await write(await openJournal(pad).open(id), 'Later');
  await syncAll(phone, pad);
  for (const app of [phone, pad]) {
    expect(await app.sql.query('SELECT text, otherVersionOf FROM journal ORDER BY text')).toEqual([
      { text: 'Earlier', otherVersionOf: id },
      { text: 'Later', otherVersionOf: null },
    ]);
  }
});

describe('challenges', () => {
  test('of two games, the earlier start keeps the slot, and giving it up ends both', async () => {
    const { phone, pad } = await openPair();
    const first = await startGame(pad);
    phone.clock.set('2027-01-06T11:00');
    await startGame(phone);
    await syncAll(phone, pad);
    expect([runs(phone), runs(pad)]).toMatchObject([[{ id: first.id }], [{ id: first.id }]]);
    await closeRun(phone, first.id);
    await syncAll(phone, pad);
    expect(runs(pad)).toEqual([]);
  });

  test('a device whose clock is five minutes slow leaves a closed game as it is', async () => {
    const { phone, pad } = await openPair();
    pad.clock.set(phone.clock.now() - 300_000);
    await closeRun(phone, (await startGame(phone)).id);
    await syncAll(phone);
    const closed = await phone.sql.query('SELECT * FROM runs');
    await syncAll(pad);
    await pad.foreground();
    await syncAll(pad, phone);
    for (const app of [phone, pad])
      expect(await app.sql.query('SELECT * FROM runs')).toEqual(closed);
  });

  test('ticks made on both devices survive', async () => {
    const { phone, pad } = await openPair();
    const { id } = await joinEvent(phone);
    await syncAll(phone, pad);
    await tickTask(phone, id, 5);
    await tickTask(pad, id, 6);
    await syncAll(phone, pad);
    expect([runs(phone)[0].completedDays, runs(pad)[0].completedDays]).toEqual([
      [5, 6],
      [5, 6],
    ]);
  });
});

describe('records that cannot be read', () => {
  const item = newItem('odd', Date.UTC(2027, 0, 5), calendar, {});

  test.each([
    ['invalid', 'item.odd', 'not JSON'],
    ['invalid', 'item.odd', ''],
    ['invalid', 'item.odd', '{"format":1}'],
    ['invalid', 'item.odd', payloadOf({ ...item, updatedAt: 'now' })],
    ['invalid', 'item.other', payloadOf(item)],
    ['newer', 'item.odd', JSON.stringify({ format: 3, record: item })],
    ['newer', 'item.odd', payloadOf({ ...item, outcome: 'gifted' })],
    ['newer', 'room.odd', payloadOf(item)],
  ])('%s record %# is kept aside and blocks nothing', async (reason, key, payload) => {
    const { cloud, phone, pad } = await openPair();
    cloud.plant(key, payload);
    await addItems(phone, [{ quantity: 2 }]);
    await syncAll(phone, pad);
    expect(pad.total()).toBe(2);
    expect(pad.sync.state.getState()).toEqual({
      status: { kind: 'synced' },
      held: false,
      setAside: { newer: 0, invalid: 0, [reason]: 1 },
    });
    expect(await pad.sql.query('SELECT * FROM sync_aside')).toEqual([{ key, reason, payload }]);
  });

  test('what a newer release wrote is never overwritten, and the edit stays pending', async () => {
    const { cloud, phone } = await openPair();
    const [mine] = await addItems(phone, [{}, {}]);
    const newer = JSON.stringify({ format: 3, record: mine });
    cloud.plant(`item.${mine.id}`, newer);
    await phone.sync.syncNow();
    expect(cloud.payload(`item.${mine.id}`)).toBe(newer);
    expect(cloud.names('item.')).toHaveLength(2);
    expect(phone.status()).toMatchObject({ kind: 'pending', count: 1 });
  });

  test.each(['damaged', null])('a record that became %s is sent again', async (payload) => {
    const { cloud, phone, pad } = await openPair();
    const [{ id }] = await addItems(phone, [{ quantity: 3 }]);
    await phone.sync.syncNow();
    cloud.plant(`item.${id}`, payload);
    await syncAll(pad, phone);
    expect(pad.total()).toBe(3);
    for (const app of [phone, pad]) expect(app.sync.state.getState().setAside.invalid).toBe(0);
  });

  test('after an update, what was kept aside is read at launch', async () => {
    const phone = await openSyncedApp(fakeICloud().connect());
    const kept = Array.from({ length: 450 }, (_, n) => ({
      key: `item.odd-${n}`,
      reason: 'newer',
      payload: payloadOf({ ...item, id: `odd-${n}` }),
    }));
    await phone.write(({ sync }) => sync.putAside(kept));
    const updated = await phone.restart();
    expect([updated.total(), updated.sync.state.getState().setAside.newer]).toEqual([450, 0]);
  });
});
