import { describe, expect, test } from 'vitest';
import { editRecords } from '@/application/records';
import { failCommits } from '../../support/nodeSql';
import { once } from '../../support/sync/fakeICloud';
import { openPair, openSyncedApp, syncAll } from '../../support/sync/syncedApp';
import { addItems } from '../../support/testApp';

const some = (count, details = {}) => Array(count).fill(details);
const callsOf = (app, method) => app.client.calls.filter((call) => call === method).length;
const always = (method, fault) => (called) => (called === method ? fault : undefined);

const STATUS_FOR = {
  pending:
    'networkUnavailable networkFailure serviceUnavailable requestRateLimited zoneBusy ' +
    'operationCancelled serverResponseLost',
  full: 'quotaExceeded',
  failed:
    'badContainer badDatabase missingEntitlement permissionFailure managedAccountRestricted ' +
    'incompatibleVersion invalidArguments constraintViolation serverRejectedRequest ' +
    'internalError somethingNew serverRecordChanged unknownItem limitExceeded notAuthenticated ' +
    'accountTemporarilyUnavailable zoneNotFound',
};

describe.each(['thrown', 'record', 'nested'])(
  'a save that keeps failing with a %s error',
  (how) => {
    const cases = Object.entries(STATUS_FOR).flatMap(([kind, codes]) =>
      codes.split(' ').map((code) => [code, kind]),
    );

    test.each(cases)('%s shows as %s, does not spin and keeps the queue', async (code, kind) => {
      const { phone, pad } = await openPair();
      await addItems(phone, some(2));
      phone.client.calls.length = 0;
      phone.client.fault = always('saveRecords', { code, how });
      await phone.sync.syncNow();
      expect(phone.status()).toMatchObject({ kind, count: 2 });
      if (kind === 'failed') expect(phone.status().error.code).toBe(code);
      expect(callsOf(phone, 'saveRecords')).toBeLessThanOrEqual(3);

      phone.client.fault = undefined;
      await syncAll(phone, pad);
      expect([phone.status(), pad.total()]).toEqual([{ kind: 'synced' }, 2]);
    });
  },
);

test('a save whose reply was lost is not repeated or doubled', async () => {
  const { phone, pad } = await openPair();
  await addItems(phone, some(3));
  phone.client.calls.length = 0;
  phone.client.fault = once('saveRecords', { how: 'lost' });
  await phone.sync.syncNow();
  expect(phone.status()).toMatchObject({ kind: 'pending', count: 3 });
  await syncAll(phone, pad);
  expect([phone.total(), pad.total(), callsOf(phone, 'saveRecords')]).toEqual([3, 3, 1]);
});

test.each(['record', 'nested'])('one refused record (%s) holds up none of 450', async (how) => {
  const { cloud, phone } = await openPair({ pageSize: 200 });
  const only = [`item.${(await addItems(phone, some(450)))[0].id}`];
  phone.client.fault = (method, names) =>
    method === 'saveRecords' && names.includes(only[0])
      ? { code: 'invalidArguments', how, only }
      : undefined;
  await phone.sync.syncNow();
  expect(cloud.names('item.')).toHaveLength(449);
  expect(phone.status()).toMatchObject({ kind: 'failed', count: 1 });
});

test('with iCloud full, one batch is tried, and changes still come in', async () => {
  const { cloud, phone, pad } = await openPair();
  await addItems(pad, some(1));
  await pad.sync.syncNow();
  await addItems(phone, some(450));
  cloud.account().full = true;
  phone.client.calls.length = 0;
  await phone.sync.syncNow();
  expect(phone.status()).toEqual({ kind: 'full', count: 450 });
  expect([callsOf(phone, 'saveRecords'), phone.total()]).toEqual([1, 451]);
});

test.each([{ maxRecords: 30 }, { maxBytes: 50_000 }])(
  'a batch over %o is halved',
  async (limits) => {
    const { phone, pad } = await openPair(limits);
    await addItems(phone, some(250, { note: 'é'.repeat(1000) }));
    await phone.sync.syncNow();
    expect(phone.status()).toEqual({ kind: 'synced' });
    await pad.sync.syncNow();
    expect(pad.total()).toBe(250);
  },
);

test.each([
  ['later', '2027-01-06T12:00', 9],
  ['earlier', '2027-01-06T10:30', 5],
])('a %s edit that lands between look-up and save is merged', async (_, time, quantity) => {
  const { phone, pad } = await openPair();
  const [{ id }] = await addItems(phone, some(1));
  await syncAll(phone, pad);
  phone.clock.set('2027-01-06T11:00');
  pad.clock.set(time);
  await editRecords(phone, 'item', [id], () => ({ quantity: 5 }));
  await editRecords(pad, 'item', [id], () => ({ quantity: 9 }));
  phone.client.fault = once('saveRecords', () => pad.sync.syncNow());
  await phone.sync.syncNow();
  expect([phone.status(), phone.total()]).toEqual([{ kind: 'synced' }, quantity]);
  await pad.sync.syncNow();
  expect(pad.total()).toBe(quantity);
});

describe('pulling', () => {
  async function withItemsWaiting() {
    const pair = await openPair({ pageSize: 4 });
    await addItems(pair.phone, some(10));
    await pair.phone.sync.syncNow();
    return pair;
  }

  test('an expired cursor starts again from nothing, and doubles nothing', async () => {
    const { cloud, phone, pad } = await withItemsWaiting();
    cloud.expireTokens();
    await Promise.all([phone.sync.syncNow(), pad.sync.syncNow()]);
    expect([phone.total(), pad.total(), pad.status()]).toEqual([10, 10, { kind: 'synced' }]);
  });

  test('the cursor never passes a record that failed', async () => {
    const { pad } = await withItemsWaiting();
    pad.client.fault = once('fetchChanges', { code: 'internalError', how: 'record' });
    await pad.sync.syncNow();
    expect(pad.status()).toMatchObject({ kind: 'failed', error: { code: 'internalError' } });
    await pad.clock.advance(5000);
    expect(pad.total()).toBe(10);
  });

  test('a page that is too large is asked for in halves', async () => {
    const { pad } = await withItemsWaiting();
    pad.client.fault = once('fetchChanges', { code: 'limitExceeded' });
    await pad.sync.syncNow();
    expect([pad.status(), pad.total()]).toEqual([{ kind: 'synced' }, 10]);
  });

  test('a failure at any one statement skips no record', async () => {
    const { cloud } = await withItemsWaiting();
    let reached = true;
    for (let nth = 1; reached; nth++) {
      const client = Object.assign(cloud.connect(), { offline: true });
      const app = await openSyncedApp(client);
      client.offline = false;
      let left = nth;
      app.sql.before = () => {
        if (--left === 0) throw new Error('disk I/O error');
      };
      await app.sync.syncNow();
      reached = left <= 0;
      app.sql.before = undefined;
      expect((await app.restart()).total(), `statement ${nth}`).toBe(10);
    }
  });

  test('full storage on the device is reported, and recovers', async () => {
    const { pad } = await withItemsWaiting();
    pad.sql.before = failCommits;
    await pad.sync.syncNow();
    expect(pad.status()).toMatchObject({ error: { message: 'database or disk is full' } });
    pad.sql.before = undefined;
    await pad.clock.advance(5000);
    expect([pad.status(), pad.total()]).toEqual([{ kind: 'synced' }, 10]);
  });
});
