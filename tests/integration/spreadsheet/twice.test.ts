import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createLabel } from '@/application/catalog/commands';
import { editItem } from '@/application/items/commands';
import { logOne } from '@/application/logging/commands';
import { deleteRecords } from '@/application/records';
import { addDays } from '@/domain/days';
import { isErased } from '@/domain/items';
import { OUTCOMES } from '@/domain/outcomes';
import { recordSchemas } from '@/domain/schemas/records';
import { selectRecords } from '@/services/sqlite/queries/records';
import { openImportApp, reasonsOf, withImporter } from '../../support/importApp';
import { openPair, syncAll } from '../../support/sync/syncedApp';
import { addItems, setPremium } from '../../support/testApp';
import { openTransferApp } from '../../support/transferApp';

const FILE = 'Date,Item,Room,Tags\n2026-03-01,Lamp,Loft,old\n2026-03-01,Lamp,Loft,old\n,Rug,,\n';
const long = (count) =>
  `Date,Item\n${Array.from({ length: count }, (_, index) => `2026-03-01,Box ${index}`).join('\n')}`;
const storedItems = (app) => selectRecords(app.sql, 'item', 'ORDER BY seq');
const labelNames = ({ liveState }) => {
  const { categories, tags } = liveState.getState().catalog;
  return [...categories.slice(6), ...tags].map(({ name }) => name);
};

async function exported(app) {
  await app.transfer.exportCsv();
  return app.files.handedOver.at(-1).bytes;
}

const AWKWARD = [
  "'",
  '"',
  ',',
  ';',
  '\n',
  '\r\n',
  '\t',
  '=',
  '-',
  '+',
  '@',
  ' ',
  'Total',
  'n/a',
  'Date',
  '1',
  'é',
  '🧸',
  'שלום',
];
const text = fc
  .array(fc.oneof(fc.constantFrom(...AWKWARD), fc.string({ unit: 'grapheme', maxLength: 2 })), {
    maxLength: 4,
  })
  .map((parts) => parts.join('').trim() || null);
const details = fc.record({
  name: text,
  note: text,
  quantity: fc.integer({ min: 1, max: 999 }),
  outcome: fc.constantFrom(...OUTCOMES),
  day: fc.nat(400).map((ago) => addDays('2027-01-06', -ago)),
  category: fc.nat(3),
  tags: fc.uniqueArray(fc.nat(7), { maxLength: 3 }),
});

test(
  'an export gives the same items on a fresh install, and a second import adds none',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(details, { minLength: 1, maxLength: 12 }),
        fc.array(text, { minLength: 10, maxLength: 10 }),
        async (list, names) => {
          const [from, to] = [withImporter(await openTransferApp()), await openImportApp()];
          await Promise.all([setPremium(from), setPremium(to)]);
          const ids = [];
          for (const [index, name] of names.entries()) {
            const draft = { name: name ?? '', color: '#827870' };
            ids.push((await createLabel(from, index < 2 ? 'category' : 'tag', draft)).id);
          }
          const categories = [ids[0], ids[1], 'category-kids', null];
          await addItems(
            from,
            list.map(({ category, tags, ...rest }) => ({
              ...rest,
              categoryId: categories[category] ?? null,
              tagIds: tags.flatMap((tag) => ids[2 + tag] ?? []),
            })),
          );
          const file = await exported(from);
          expect(reasonsOf(await to.import(file))).toEqual({});
          expect(await to.shown()).toEqual(await from.shown());
          for (const item of await storedItems(to)) recordSchemas.item.parse(item);
          for (const app of [to, from]) expect((await app.import(file)).things).toBe(0);
          expect(to.total()).toBe(from.total());
        },
      ),
    ),
  120_000,
);

test('equal rows are separate items, and a file that has grown adds only its new rows', async () => {
  const app = await openImportApp();
  await app.import(FILE);
  expect(app.total()).toBe(3);
  expect(reasonsOf(await app.import(FILE))).toEqual({
    2: 'alreadyHere',
    3: 'alreadyHere',
    4: 'alreadyHere',
  });
  expect((await app.preview(FILE, { undated: 'rowAbove' })).things).toBe(0);
  await app.import(`${FILE}2026-03-01,Lamp,Loft,old\n,Hat,,`);
  expect([app.total(), (await app.past()).map(({ things }) => things)]).toEqual([5, [2, 3]]);
});

test('two files that number their rows do not hide each other', async () => {
  const app = await openImportApp();
  await app.import('ID,Date,Item\n1,2026-03-01,Lamp');
  await app.import('ID,Date,Item\n1,2026-03-01,Rug');
  expect(app.total()).toBe(2);
});

test('an import overwrites neither an edit nor a deletion', async () => {
  const app = await openImportApp();
  await app.import(FILE);
  const [first, second] = await storedItems(app);
  await editItem(app, first.id, { name: 'Brass lamp' });
  await deleteRecords(app, 'item', [second.id]);
  expect(reasonsOf(await app.import(FILE))).toMatchObject({ 2: 'alreadyHere', 3: 'deletedHere' });
  expect(await app.shown()).toMatchObject([{ name: 'Brass lamp' }, { name: 'Rug' }]);
});

test('two devices that import one file before they sync have it once, with the edit made on one', async () => {
  const devices = await openPair();
  const [phone, pad] = [withImporter(devices.phone), withImporter(devices.pad)];
  await phone.import(FILE);
  await editItem(phone, (await storedItems(phone))[0].id, { note: 'Brass' });
  pad.clock.set('2027-01-06T12:00');
  await pad.import(FILE);
  await syncAll(phone, pad);
  for (const app of [phone, pad]) {
    expect([app.total(), labelNames(app)]).toEqual([3, ['Loft', 'old']]);
    expect((await app.shown()).map(({ note }) => note)).toContain('Brass');
  }
});

test('an import that has synced is not repeated, and one taken back can come in on the other device', async () => {
  const devices = await openPair();
  const [phone, pad] = [withImporter(devices.phone), withImporter(devices.pad)];
  await phone.import(FILE);
  await syncAll(phone, pad);
  expect((await pad.import(FILE)).things).toBe(0);
  await phone.takeBack();
  await syncAll(phone, pad);
  expect(pad.total()).toBe(0);
  await pad.import(FILE);
  await syncAll(phone, pad);
  expect([phone.total(), pad.total()]).toEqual([3, 3]);
});

test('after a restart an import is taken back whole, past Recently deleted, and can come again', async () => {
  const first = await openImportApp();
  await addItems(first, [{ name: 'Mine' }]);
  await first.import(FILE);
  const app = withImporter(await first.restart());
  await app.takeBack();
  expect([app.total(), labelNames(app), await app.past()]).toEqual([1, [], []]);
  expect((await storedItems(app)).filter((item) => !isErased(item))).toMatchObject([
    { name: 'Mine' },
  ]);
  await app.import(FILE);
  expect([app.total(), labelNames(app)]).toEqual([4, ['Loft', 'old']]);
});

test('taking back spares a label that is in use, and an item that was edited since', async () => {
  const app = await openImportApp();
  await app.import(FILE);
  const [{ id, categoryId }] = await storedItems(app);
  await editItem(app, id, { beforePhoto: 'lamp.jpg', tagIds: [] });
  await addItems(app, [{ categoryId }]);
  await app.takeBack();
  expect([app.total(), labelNames(app)]).toEqual([2, ['Loft']]);
  expect(app.importStatus()).toMatchObject({ staying: 1 });
});

test('taking back an export leaves the originals that a backup has brought since', async () => {
  const from = await openTransferApp();
  await addItems(from, [{ name: 'Lamp', day: '2026-03-01' }]);
  const app = withImporter(await openTransferApp());
  await app.import(await exported(from));
  await app.restore(await from.backUp());
  await app.takeBack();
  expect(app.total()).toBe(1);
});

/** Storage fills up after so many more commits. */
function fillAfter(app, commits) {
  app.sql.before = (statement) => {
    if (statement === 'COMMIT' && commits-- <= 0) throw new Error('database or disk is full');
  };
}

test('an import that is cut short can be finished, and is then taken back as one', async () => {
  const first = await openImportApp();
  fillAfter(first, 2);
  await first.import(long(2500));
  expect(first.importStatus()).toMatchObject({ phase: 'failed', kind: 'importing' });
  first.sql.before = undefined;

  const app = withImporter(await first.restart());
  expect(await app.past()).toMatchObject([{ things: 1000, state: 'importing' }]);
  expect((await app.import(long(2500))).things).toBe(1500);
  expect(await app.past()).toMatchObject([{ things: 2500, state: 'done' }]);

  fillAfter(app, 2);
  await app.takeBack();
  app.sql.before = undefined;
  expect(await app.past()).toMatchObject([{ things: app.total(), state: 'takingBack' }]);
  await app.takeBack();
  expect([app.total(), await app.past()]).toEqual([0, []]);
});

test('a tap is stored in the middle of an import, and Stop leaves a part that can be taken back', async () => {
  const app = await openImportApp();
  app.importer.task.status.subscribe(({ kind, percent }) => {
    if (kind !== 'importing') return;
    if (percent === 20) logOne(app);
    if (percent === 40) app.importer.task.stop();
  });
  await app.import(long(5000));
  expect([app.importStatus().phase, app.total()]).toEqual(['stopped', 3001]);
  const [{ seq }] = await app.sql.query('SELECT seq FROM items WHERE name IS NULL');
  expect(seq).toBeLessThan(2002);
  await app.takeBack();
  expect(app.total()).toBe(1);
});

test('the last of several quick answers is the one that is imported', async () => {
  const app = await openImportApp();
  await app.preview('Date\n03/04/2026');
  await Promise.all(['dayFirst', 'monthFirst'].map((order) => app.importer.answer({ order })));
  await app.importer.confirm();
  expect(await app.shown()).toMatchObject([{ day: '2026-03-04' }]);
});

test('matching a file finds earlier items through indexes', async () => {
  const app = await openImportApp();
  let query = '';
  app.sql.before = (statement) => void (query = statement);
  await app.store.read(({ imports }) => imports.importedOn(['2026-03-01']));
  const steps = await app.sql.query(`EXPLAIN QUERY PLAN ${query}`, ['[]', '[]', '[]']);
  const onItems = steps.map(({ detail }) => detail).filter((step) => / items /.test(`${step} `));
  expect(onItems).toEqual(Array(4).fill(expect.stringMatching(/^SEARCH/)));
});
