import { describe, expect, test } from 'vitest';
import { settle } from '../../support/fakeDevice';
import { fakeICloud, once } from '../../support/sync/fakeICloud';
import { openPair, openSyncedApp, syncAll } from '../../support/sync/syncedApp';
import { addItems } from '../../support/testApp';

const paused = (cause) => ({ kind: 'paused', cause });

async function pairWithItem() {
  const pair = await openPair();
  await addItems(pair.phone, [{}]);
  await syncAll(pair.phone, pair.pad);
  return pair;
}

test.each([
  [null, 'available', 'signedOut'],
  ['home', 'restricted', 'signedOut'],
  ['home', 'temporarilyUnavailable', 'failed'],
  ['home', 'couldNotDetermine', 'pending'],
])(
  'with account %s and status %s, the app works locally until it changes',
  async (name, status, kind) => {
    const cloud = fakeICloud();
    const phone = await openSyncedApp(Object.assign(cloud.connect(name), { status }));
    await addItems(phone, [{}]);
    await phone.clock.advance(60_000);
    expect([phone.status().kind, phone.total(), phone.client.calls]).toEqual([kind, 1, []]);

    phone.client.signIn('home');
    await settle();
    expect(phone.status()).toEqual({ kind: 'synced' });
    expect(cloud.names('item.')).toHaveLength(1);
  },
);

describe('another account', () => {
  test('is neither read nor written until the user agrees; then both sets are kept', async () => {
    const { cloud, phone } = await pairWithItem();
    const stranger = await openSyncedApp(cloud.connect('work'));
    await addItems(stranger, [{ quantity: 10 }]);
    await stranger.sync.syncNow();

    phone.client.calls.length = 0;
    phone.client.signIn('work');
    const restarted = await phone.restart();
    await restarted.sync.resume('erased');
    await restarted.clock.advance(60_000);
    expect([restarted.status(), phone.client.calls]).toEqual([paused('otherAccount'), []]);

    await restarted.sync.resume('otherAccount');
    await stranger.sync.syncNow();
    expect([restarted.total(), stranger.total()]).toEqual([11, 11]);
  });

  test('signing back in to the first account carries on without a question', async () => {
    const { phone, pad } = await pairWithItem();
    phone.client.signIn('work');
    await addItems(phone, [{}]);
    await settle();
    phone.client.signIn('home');
    await syncAll(phone, pad);
    expect(pad.total()).toBe(2);
  });

  test('consent for one account is not consent for the next', async () => {
    const { cloud, phone } = await pairWithItem();
    phone.client.signIn('work');
    await settle();
    phone.client.account = 'third';
    await phone.sync.resume('otherAccount');
    expect([phone.status(), cloud.account('third').zone]).toEqual([paused('otherAccount'), null]);
  });

  test('a switch in the middle of an exchange mixes nothing, even unannounced', async () => {
    const { cloud, phone } = await pairWithItem();
    const stranger = await openSyncedApp(cloud.connect('work'));
    await addItems(stranger, [{ quantity: 10 }]);
    await stranger.sync.syncNow();
    await addItems(phone, [{}]);
    await phone.write(({ sync }) => sync.saveLink({ cursor: null }));
    phone.client.fault = once('fetchChanges', () => void (phone.client.account = 'work'));
    await phone.sync.syncNow();
    expect([phone.status(), phone.total()]).toEqual([paused('otherAccount'), 2]);
    expect(cloud.names('item.', 'work')).toHaveLength(1);
  });
});

describe('data deleted from iCloud', () => {
  test('pauses sync and keeps everything, also when iCloud says so only once', async () => {
    const { cloud, phone } = await pairWithItem();
    cloud.erase();
    await phone.foreground();
    cloud.account().erased = false;
    const restarted = await phone.restart();
    expect([restarted.status(), restarted.total()]).toEqual([paused('erased'), 1]);
    expect(cloud.account().zone).toBeNull();

    await restarted.sync.resume('erased');
    expect(restarted.status()).toEqual({ kind: 'synced' });
    expect(cloud.names('item.')).toHaveLength(1);
  });

  test('a device that slept through it asks too, then sends what only it had', async () => {
    const { cloud, phone, pad } = await pairWithItem();
    await addItems(pad, [{ quantity: 5 }]);
    await pad.sync.syncNow();
    cloud.erase();
    await phone.foreground();
    await phone.sync.resume('erased');
    await pad.foreground();
    expect([pad.status(), cloud.names('item.').length]).toEqual([paused('erased'), 1]);
    await pad.sync.resume('erased');
    await phone.foreground();
    expect(phone.total()).toBe(6);
  });

  test('a device that has never synced asks too', async () => {
    const cloud = fakeICloud();
    cloud.erase();
    const phone = await openSyncedApp(cloud.connect());
    expect([phone.status(), cloud.account().zone]).toEqual([paused('erased'), null]);
  });

  test('a copy that is simply missing is not filled again without asking', async () => {
    const { cloud, phone } = await pairWithItem();
    cloud.account().zone = null;
    await phone.foreground();
    expect([phone.status(), cloud.names('item.').length]).toEqual([paused('erased'), 0]);
  });
});

test('two devices that start at the same moment share one copy', async () => {
  const cloud = fakeICloud();
  const phone = await openSyncedApp(
    Object.assign(cloud.connect(), {
      fault: once('saveRecords', async () => void (await openSyncedApp(cloud.connect()))),
    }),
  );
  await phone.sync.syncNow();
  expect(phone.status()).toEqual({ kind: 'synced' });
  expect(await phone.sql.query('SELECT copyId FROM sync_link')).toEqual([
    { copyId: cloud.payload('copy') },
  ]);
});
