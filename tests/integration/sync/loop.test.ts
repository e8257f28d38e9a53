import { describe, expect, test } from 'vitest';
import { saveSettings } from '@/application/app';
import { logOne } from '@/application/logging/commands';
import { editRecords } from '@/application/records';
import { settle } from '../../support/fakeDevice';
import { fakeICloud, once } from '../../support/sync/fakeICloud';
import { openPair, openSyncedApp } from '../../support/sync/syncedApp';
import { addItems } from '../../support/testApp';

test('an item added on one device appears on the other when it comes to the foreground', async () => {
  const { phone, pad } = await openPair();
  const item = logOne(phone);
  await phone.clock.advance(5500);
  expect(pad.total()).toBe(0);
  await pad.foreground();
  expect(pad.liveState.getState().tally.latest).toMatchObject([{ id: item.id }]);
  expect(pad.total()).toBe(1);
  expect([phone.status(), pad.status()]).toEqual([{ kind: 'synced' }, { kind: 'synced' }]);
});

test('offline, an item saves and is pending; it syncs by itself when the connection returns', async () => {
  const { cloud, phone } = await openPair();
  phone.client.offline = true;
  const item = logOne(phone);
  await phone.clock.advance(600_000);
  expect(await phone.sql.query('SELECT id FROM items')).toEqual([{ id: item.id }]);
  expect(phone.status()).toEqual({ kind: 'pending', count: 1, offline: true });

  phone.client.offline = false;
  await phone.clock.advance(30_000);
  expect(phone.status()).toEqual({ kind: 'synced' });
  expect(cloud.names('item.')).toEqual([`item.${item.id}`]);
  expect(phone.liveState.getState().settings.lastSyncAt).toBeGreaterThan(item.createdAt + 600_000);
});

describe('triggers', () => {
  test('launch brings in what is there', async () => {
    const { cloud, phone } = await openPair();
    await addItems(phone, Array(30).fill({}));
    await phone.sync.syncNow();
    expect((await openSyncedApp(cloud.connect())).total()).toBe(30);
  });

  test('a change goes after 5 s, and further changes do not put it off', async () => {
    const { cloud, phone } = await openPair();
    await addItems(phone, [{}]);
    await phone.clock.advance(4999);
    await addItems(phone, [{}]);
    await settle();
    expect(phone.status()).toEqual({ kind: 'pending', count: 2, offline: false });
    expect(cloud.names('item.')).toEqual([]);
    await phone.clock.advance(1);
    expect(cloud.names('item.')).toHaveLength(2);
  });

  test('leaving the app sends a change without the wait, even a tap just made', async () => {
    const { cloud, phone } = await openPair();
    logOne(phone);
    phone.lifecycle.emit('left');
    await settle();
    expect(cloud.names('item.')).toHaveLength(1);
  });

  test('with nothing to send, neither time, a setting nor leaving makes a request', async () => {
    const { phone } = await openPair();
    phone.client.calls.length = 0;
    await saveSettings(phone, { detailLevel: 'full' });
    await phone.clock.advance(600_000);
    phone.lifecycle.emit('left');
    await settle();
    expect(phone.client.calls).toEqual([]);
  });

  test('off, nothing is requested; on again, all catches up', async () => {
    const { cloud, phone } = await openPair();
    await saveSettings(phone, { syncEnabled: false });
    phone.client.calls.length = 0;
    await addItems(phone, [{}]);
    const restarted = await phone.restart();
    await restarted.foreground();
    await restarted.clock.advance(60_000);
    expect([restarted.status(), phone.client.calls]).toEqual([{ kind: 'off' }, []]);

    await saveSettings(restarted, { syncEnabled: true });
    await settle();
    expect(restarted.status()).toEqual({ kind: 'synced' });
    expect(cloud.names('item.')).toHaveLength(1);
  });

  test('turning sync off stops an exchange before it uploads', async () => {
    const { cloud, phone } = await openPair();
    await addItems(phone, [{}]);
    phone.client.fault = once('fetchChanges', () => saveSettings(phone, { syncEnabled: false }));
    await phone.sync.syncNow();
    expect([phone.status(), cloud.names('item.')]).toEqual([{ kind: 'off' }, []]);
  });
});

describe('during an exchange', () => {
  test('taps are stored, and many triggers make one more exchange', async () => {
    const { phone } = await openPair();
    let reply;
    phone.client.calls.length = 0;
    phone.client.fault = once('fetchChanges', () => new Promise((resolve) => (reply = resolve)));
    for (let count = 0; count < 5; count++) await phone.foreground();
    expect(phone.status()).toEqual({ kind: 'syncing' });
    logOne(phone);
    await settle();
    expect(await phone.sql.query('SELECT quantity FROM items')).toEqual([{ quantity: 1 }]);
    expect(phone.client.calls).toEqual(['fetchRecords', 'fetchChanges']);

    reply();
    await settle();
    expect(phone.client.calls.filter((call) => call === 'fetchChanges')).toHaveLength(2);
    expect(phone.status()).toEqual({ kind: 'synced' });
  });

  test('an edit made during a push stays pending, and follows', async () => {
    const { phone, pad } = await openPair();
    const [{ id }] = await addItems(phone, [{}]);
    phone.client.fault = once('saveRecords', {
      afterwards: () => editRecords(phone, 'item', [id], () => ({ quantity: 7 })),
    });
    await phone.sync.syncNow();
    expect(phone.status()).toEqual({ kind: 'pending', count: 1, offline: false });
    await phone.clock.advance(5000);
    await pad.foreground();
    expect(pad.total()).toBe(7);
  });
});

describe('back-off', () => {
  /** The seconds at which exchanges start while every request fails. */
  async function triesWith(fault, seconds, meanwhile = undefined) {
    const phone = await openSyncedApp(fakeICloud().connect());
    await addItems(phone, [{}]);
    await settle();
    const start = phone.clock.now();
    const tries = [];
    phone.client.fault = () => {
      tries.push((phone.clock.now() - start) / 1000);
      return fault;
    };
    await phone.foreground();
    await meanwhile?.(phone);
    await phone.clock.advance(seconds * 1000);
    return tries;
  }

  test('doubles up to 30 s while offline', async () => {
    expect(await triesWith({ code: 'networkFailure' }, 100)).toEqual([0, 5, 15, 35, 65, 95]);
  });

  test('doubles up to 15 minutes after a refusal', async () => {
    expect(await triesWith({ code: 'badContainer' }, 3100)).toEqual([
      0, 5, 15, 35, 75, 155, 315, 635, 1275, 2175, 3075,
    ]);
  });

  test.each(['thrown', 'record', 'nested'])(
    'a wait asked for in a %s error holds back every trigger',
    async (how) => {
      const fault = { code: 'requestRateLimited', retryAfter: 90, how };
      const tries = await triesWith(fault, 100, async (phone) => {
        await phone.foreground();
        await addItems(phone, [{}]);
        await saveSettings(phone, { syncEnabled: false });
        await saveSettings(phone, { syncEnabled: true });
      });
      expect(tries).toEqual([0, 90]);
    },
  );

  test('a request that hangs is given up after 30 s', async () => {
    expect(await triesWith({ how: 'hang' }, 80)).toEqual([0, 35, 75]);
  });
});
