import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { openImportApp, withImporter } from '../../support/importApp';
import { nodeSql } from '../../support/nodeSql';
import { openTransferApp } from '../../support/transferApp';

// 1.1.0 imported these files into this database. Its first item was then renamed and moved.
const read = (name) => readFileSync(`tests/fixtures/1.1.0/${name}`);
const { total, files } = JSON.parse(read('imported.json').toString());
const open = () => openImportApp({ sql: nodeSql(read('imported.db')) });

test.each(Object.keys(files))('%s, which 1.1.0 imported, adds nothing', async (name) => {
  const app = await open();
  const named = name === 'names-dropped.csv' ? 2 : 0;
  expect(await app.import(files[name])).toMatchObject({
    waiting: false,
    things: named,
    replaced: named,
  });
  expect(app.total()).toBe(total);
});

test('what 1.1.0 imported can be taken back, but for the edited item', async () => {
  const app = await open();
  for (const past of await app.past()) await app.importer.takeBack(past);
  expect([app.total(), await app.shown()]).toMatchObject([2, [{ name: 'Milk jug' }]]);
});

test('taking back a file that a backup from 1.1.0 has brought since leaves one of each', async () => {
  const old = await openTransferApp({ sql: nodeSql(read('imported.db')) });
  const app = withImporter(await openTransferApp());
  await app.import(files['list.csv']);
  await app.restore(await old.backUp());
  await app.takeBack();
  expect(app.total()).toBe(total);
});
