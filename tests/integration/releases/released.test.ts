import { readdirSync, readFileSync } from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { logOne } from '@/application/logging/commands';
import { LIVED_IN_NOW } from '../../support/livedIn';
import { nodeSql } from '../../support/nodeSql';
import { fakeICloud } from '../../support/sync/fakeICloud';
import { openSyncedApp, syncAll } from '../../support/sync/syncedApp';
import { openTransferApp } from '../../support/transferApp';

const RELEASES = readdirSync('tests/fixtures').filter((name) => /^\d/.test(name));

// Each folder holds files as a release wrote them. They are never changed or made again.
describe.each(RELEASES)('what release %s wrote', (release) => {
  const read = (name) => readFileSync(`tests/fixtures/${release}/${name}`);
  const { total, settings, photos, records } = JSON.parse(read('contents.json').toString());

  test('the database opens whole, and takes a new tap', async () => {
    const app = await openTransferApp({ sql: nodeSql(read('declutter.db')), now: LIVED_IN_NOW });
    expect(await app.everything()).toMatchObject(records);
    expect(app.liveState.getState()).toMatchObject({ settings, tally: { total } });
    logOne(app);
    expect((await app.settled()).tally.total).toBe(total + 1);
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

  test('records that use nothing newer are sent and backed up exactly as it wrote them', async () => {
    const cloud = fakeICloud();
    const sql = nodeSql(read('declutter.db'));
    await syncAll(await openSyncedApp(cloud.connect(), { sql, now: LIVED_IN_NOW }));
    for (const [name, { payload }] of Object.entries(inICloud)) {
      if (payload && name !== 'copy') expect(cloud.payload(name)).toBe(payload);
    }

    const app = await openTransferApp({ now: LIVED_IN_NOW });
    await app.restore(read('backup.zip'));
    const textsOf = (zip) =>
      Object.entries(unzipSync(zip)).map(([name, bytes]) => [name, strFromU8(bytes, true)]);
    expect(textsOf(await app.backUp())).toEqual(textsOf(read('backup.zip')));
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
