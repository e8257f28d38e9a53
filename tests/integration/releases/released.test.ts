import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { logOne } from '@/application/logging/commands';
import { readSinceBackup } from '@/application/transfer/secondCopy';
import { openImportApp } from '../../support/importApp';
import { LIVED_IN_NOW } from '../../support/livedIn';
import { nodeSql } from '../../support/nodeSql';
import { fakeICloud } from '../../support/sync/fakeICloud';
import { openSyncedApp, syncAll } from '../../support/sync/syncedApp';
import { openTransferApp } from '../../support/transferApp';

const RELEASES = readdirSync('tests/fixtures').filter((name) => /^\d/.test(name));

const without = (fields, ...names) =>
  Object.fromEntries(Object.entries(fields).filter(([name]) => !names.includes(name)));

/** The user's decisions under today's names, without the figures that are now worked out. */
const asOfToday = ({ settings, records, ...rest }) => ({
  ...rest,
  settings: without(settings, 'missMentioned'),
  records: {
    ...records,
    goal: records.goal.map(({ pace, ...goal }) => ({
      ...goal,
      ...(pace && { paceDay: pace.day }),
    })),
    run: records.run.map(({ pickUps = [], ...run }) => ({
      resumes: pickUps,
      closedDay: run.closedAt && '2027-01-12',
      duplicate: false,
      ...without(run, 'state', 'result', 'unofficial', 'failureSeen'),
    })),
  },
});

// Each folder holds files as a release wrote them. They are never changed or made again.
describe.each(RELEASES)('what release %s wrote', (release) => {
  const read = (name) => readFileSync(`tests/fixtures/${release}/${name}`);
  const { total, settings, photos, records } = asOfToday(
    JSON.parse(read('contents.json').toString()),
  );

  test('the database opens whole, and takes a new tap', async () => {
    const app = await openTransferApp({ sql: nodeSql(read('declutter.db')), now: LIVED_IN_NOW });
    expect(await app.everything()).toMatchObject(records);
    expect(app.liveState.getState()).toMatchObject({ settings, tally: { total } });
    logOne(app);
    expect((await app.settled()).tally.total).toBe(total + 1);
  });

  test('once open, its database has the tables, indexes and triggers of a new one', async () => {
    const schemaOf = async (sql) => {
      await openTransferApp({ sql, now: LIVED_IN_NOW });
      return sql.query('SELECT name, sql FROM sqlite_schema ORDER BY name');
    };
    expect(await schemaOf(nodeSql(read('declutter.db')))).toEqual(await schemaOf(nodeSql()));
  });

  const inICloud = JSON.parse(read('icloud.json').toString());

  test('its records in iCloud arrive whole, and none is written again', async () => {
    const cloud = fakeICloud();
    const client = cloud.connect();
    await client.saveZone();
    for (const [name, { payload, file }] of Object.entries(inICloud)) {
      if (file) await client.saveFile(name, Buffer.from(file, 'base64'));
      else cloud.plant(name, payload);
    }
    const writes = cloud.account().zone.log.length;
    const app = await openSyncedApp(client, { now: LIVED_IN_NOW });
    await syncAll(app);
    const copy = await openTransferApp({ sql: app.sql, photos: app.photoFiles });
    expect(await copy.everything()).toMatchObject(records);
    expect(await app.photoFiles.list()).toEqual(Object.keys(photos));
    expect([app.total(), app.status().kind]).toEqual([total, 'synced']);
    expect(cloud.account().zone.log).toHaveLength(writes);
  });

  test('its database and its backup upgrade to the same records, so a restore changes none', async () => {
    const app = await openTransferApp({ sql: nodeSql(read('declutter.db')), now: LIVED_IN_NOW });
    const upgraded = without(await app.everything(), 'photos');
    for (const target of [app, await openTransferApp({ now: LIVED_IN_NOW })]) {
      await target.restore(read('backup.zip'));
      expect(without(await target.everything(), 'photos')).toEqual(upgraded);
    }
  });

  test('the backup restores whole', async () => {
    const app = await openTransferApp({ now: LIVED_IN_NOW });
    await app.restore(read('backup.zip'));
    expect(await app.everything()).toMatchObject(records);
    expect(app.liveState.getState().tally.total).toBe(total);
    for (const [name, bytes] of Object.entries(photos)) {
      expect(Buffer.from(await app.photos.read(name)).toString('base64')).toBe(bytes);
    }
  });
});

describe('the database of 1.2.0', () => {
  const open = () =>
    openImportApp({
      sql: nodeSql(readFileSync('tests/fixtures/1.2.0/declutter.db')),
      now: LIVED_IN_NOW,
    });

  test('keeps its sales and what is waiting to go', async () => {
    const { store } = await open();
    expect((await store.read(({ items }) => items.total({ from: '2027-01-01' }))).money).toEqual([
      { amount: 350, currency: 'EUR' },
      { amount: 120_050, currency: 'GBP' },
    ]);
    expect(await store.read(({ items }) => items.waiting())).toMatchObject({
      things: 2,
      since: '2027-01-12',
    });
  });

  test('knows the rows that it imported, and can take them back', async () => {
    const app = await open();
    const total = app.total();
    const plan = await app.preview(
      'Date,Name,Quantity,Shelf\n2026-12-20,Lamp,1,Top\n2026-12-21,Jars,5,Low',
    );
    expect(plan.things).toBe(0);
    expect(plan.rows.filter(({ remark }) => remark === 'alreadyHere')).toHaveLength(2);
    for (const past of await app.past()) await app.importer.takeBack(past);
    // Those six things, and an undated list of three.
    expect(app.total()).toBe(total - 9);
  });
});

describe('the settings of 1.1.0', () => {
  function storedWith(settings) {
    const sql = nodeSql(readFileSync('tests/fixtures/1.1.0/declutter.db'));
    const save = sql.database.prepare('REPLACE INTO settings (key, value) VALUES (?, ?)');
    for (const [key, value] of Object.entries(settings)) save.run(key, JSON.stringify(value));
    return sql;
  }

  test.each(['2026-12-31', '2027-01-05', '2027-01-13'])(
    'a backup of %s still holds what had been logged by then',
    async (date) => {
      const at = Date.parse(date);
      const sql = storedWith({ lastBackup: { at, things: 9999 } });
      const [{ things }] = await sql.query(
        'SELECT total(quantity) AS things FROM items WHERE createdAt > ? AND NOT deleted',
        [at],
      );
      const app = await openTransferApp({ sql, now: LIVED_IN_NOW });
      expect(await app.store.read(readSinceBackup)).toEqual({ since: at, things });
    },
  );

  test.each([
    [{}, { tagId: null, usedAt: 0 }],
    [
      { tagId: 'loft', usedAt: 5 },
      { tagId: 'loft', usedAt: 5 },
    ],
  ])('chips stored with %j keep their choices', async (stored, upgraded) => {
    const chips = { day: '2027-01-12', categoryId: 'category-kids', outcome: 'sold' };
    const sql = storedWith({ tapPresets: { ...chips, ...stored }, missMentioned: 'run 2' });
    const app = await openTransferApp({ sql, now: LIVED_IN_NOW });
    const { settings } = app.liveState.getState();
    expect(settings.tapPresets).toEqual({ ...chips, ...upgraded });
    expect(settings).not.toHaveProperty('missMentioned');
  });
});
