import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { logOne } from '@/application/logging';
import { LIVED_IN_NOW } from '../../support/livedIn';
import { nodeSql } from '../../support/nodeSql';
import { openTransferApp } from '../../support/transferApp';

// Each folder holds files as a release wrote them. They are never changed or made again.
describe.each(readdirSync('tests/fixtures'))('what release %s wrote', (release) => {
  const read = (name) => readFileSync(`tests/fixtures/${release}/${name}`);
  const { total, settings, photos, records } = JSON.parse(read('contents.json').toString());

  test('the database opens whole, and takes a new tap', async () => {
    const app = await openTransferApp({ sql: nodeSql(read('declutter.db')), now: LIVED_IN_NOW });
    expect(await app.everything()).toMatchObject(records);
    expect(app.liveState.getState()).toMatchObject({ settings, tally: { total } });
    logOne(app);
    expect((await app.settled()).tally.total).toBe(total + 1);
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
