import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { editItem } from '@/application/items/commands';
import { editRecords } from '@/application/records';
import { erasure } from '@/domain/items';
import { askedBy, openImportApp, reasonsOf, withImporter } from '../../support/importApp';
import { openPair, syncAll } from '../../support/sync/syncedApp';
import { addItems } from '../../support/testApp';
import { openTransferApp } from '../../support/transferApp';

const lines = (text) => text.replaceAll(' / ', '\n');
const idsOf = async (app) =>
  (await app.sql.query('SELECT id FROM items ORDER BY seq')).map(({ id }) => id);
const COUNTED = { undated: 'startingCount' };

test('the next month’s rows with blank dates are other things', async () => {
  const app = await openImportApp();
  await app.import(lines('Date,Item / 2026-10-03,Iron / ,Comic / ,Sock / 2026-10-09,Fan / ,Comic'));
  await app.import(lines('Date,Item / 2026-11-01,Pot / ,Comic / ,Sock / 2026-11-05,Mat / ,Comic'));
  expect(app.total()).toBe(10);
});

test('a column’s role is remembered for the same headings', async () => {
  const form = lines(
    'Timestamp,Tell us more,Item,How many? / 10/13/2026 8:00:01,Bowls,a,6 / 10/14/2026 9:00:02,Maps,b,3',
  );
  const first = await openImportApp();
  await first.import(form, { roles: { 'Tell us more': 'name', Item: 'none' } });
  const app = withImporter(await first.restart());
  await app.import(`${form}\n10/15/2026 7:30:00,Fan,c,1`);
  expect([app.total(), (await app.shown()).map(({ name }) => name)]).toEqual([
    10,
    ['Bowls', 'Maps', 'Fan'],
  ]);
});

describe('a second undated list', () => {
  const first = lines('Item,Qty,Outcome / Iron,1,Sold / Comics,18, / Sled,1, / Bowls,8,Sold');
  const second = lines(
    'Item,Qty,Outcome / Iron,1,Sold / Comics,18,Sold / Sled,1,Donated / Bowls,8,Sold / Fan,1,',
  );

  test.each([COUNTED, { undated: 'day', undatedDay: '2026-10-01' }])(
    'replaces the first, as %j',
    async (answers) => {
      const app = await openImportApp();
      await app.import(first, answers);
      expect(askedBy(await app.import(second))).toContain('replaces');
      expect(app.total()).toBe(29);
      expect(await app.preview(second, answers)).toMatchObject({ waiting: false, things: 0 });
      await app.takeBack();
      expect(app.total()).toBe(28);
      await app.takeBack();
      expect(app.total()).toBe(0);
    },
  );

  test('waits for an answer when its names are others', async () => {
    const app = await openImportApp();
    await app.import(first, COUNTED);
    const shed = lines('Item,Qty / Iron,1 / Rakes,2');
    expect((await app.preview(shed, COUNTED)).waiting).toBe(true);
    await app.import(shed, { ...COUNTED, replaces: 'none' });
    expect(app.total()).toBe(31);
  });
});

test.each([
  [undefined, 5, [5]],
  ['add', 5, [3, 5]],
  ['skip', 5, [3]],
  [undefined, 1500, [999, 501]],
])('a day that has changed, answered %s, to %i', async (changed, figure, quantities) => {
  const app = await openImportApp();
  const tally = (count) =>
    lines(`Date,Items,Running total / 2027-01-04,${count},${count} / 2027-01-05,,${count}`);
  await app.import(tally(3));
  expect(askedBy(await app.preview(tally(figure)))).toEqual(['changed']);
  await app.import(tally(figure), { changed });
  expect((await app.shown()).map(({ quantity }) => quantity)).toEqual(quantities);
});

test('an update keeps what was added in the app, and taking it back restores the rest', async () => {
  const app = await openImportApp();
  await app.import(lines('Date,Item,Qty / 2026-10-01,Bills,1200'));
  await editItem(app, (await idsOf(app))[0], { note: 'Shredded' });
  await app.import(lines('Date,Item,Qty / 2026-10-01,Bills,120'));
  expect(await app.shown()).toMatchObject([{ quantity: 120, note: 'Shredded' }]);
  await app.takeBack();
  expect(await app.shown()).toMatchObject([{ quantity: 999, note: 'Shredded' }, { quantity: 201 }]);
});

test.each([
  ['Date,Items / 2026-10-04,3', 'Date,Items / 2026-10-04,5'],
  ['Item,Qty / Comics,3', 'Item,Qty / Comics,3 / Fans,2'],
])('taking back %s spares the other device’s update of it', async (first, second) => {
  const pair = await openPair();
  const [phone, pad] = [withImporter(pair.phone), withImporter(pair.pad)];
  const totals = [];
  for (const step of [
    () => phone.import(lines(first), COUNTED),
    () => pad.import(lines(second)),
    () => phone.takeBack(),
    () => pad.takeBack(),
  ]) {
    await step();
    await syncAll(phone, pad);
    totals.push(`${phone.total()} ${pad.total()}`);
  }
  expect(totals).toEqual(['3 3', '5 5', '5 5', '0 0']);
});

test('an equal row can be added anyway, and the file is then known', async () => {
  const app = await openImportApp();
  const file = lines('Date,Item / 2026-10-01,Comic');
  for (const answers of [{}, { remarks: { alreadyHere: 'include' } }, {}])
    await app.import(file, answers);
  expect(app.total()).toBe(2);
});

test('a row that was deleted for good is not new, and can be put back', async () => {
  const app = await openImportApp();
  const file = lines('Date,Item / 2026-10-01,Iron');
  await app.import(file);
  await editRecords(app, 'item', await idsOf(app), erasure);
  expect(reasonsOf(await app.import(file))).toEqual({ 2: 'deletedHere' });
  await app.import(file, { rows: { 2: true } });
  expect(await app.shown()).toMatchObject([{ name: 'Iron' }]);
  await app.takeBack();
  expect(app.total()).toBe(0);
});

async function exported(app) {
  await app.transfer.exportCsv();
  return app.files.handedOver.at(-1).bytes.toString();
}

test('an export that was edited changes its item only when asked to', async () => {
  const app = withImporter(await openTransferApp());
  await addItems(app, [{ name: 'Iron' }, { name: 'Fan' }]);
  const file = (await exported(app)).replace('Iron,1', 'Irons,2');
  expect(reasonsOf(await app.import(file))).toEqual({ 2: 'differs', 3: 'alreadyHere' });
  await app.import(file, { remarks: { differs: 'include' } });
  expect(await app.shown()).toMatchObject([{ name: 'Irons', quantity: 2 }, { name: 'Fan' }]);
  await app.takeBack();
  expect(await app.shown()).toMatchObject([{ name: 'Iron', quantity: 1 }, { name: 'Fan' }]);
});

test('taking back an export on a new device costs neither device its items', async () => {
  const [old, fresh] = [
    withImporter(await openTransferApp()),
    withImporter(await openTransferApp()),
  ];
  await addItems(old, [{ name: 'Iron', quantity: 3 }, {}]);
  await old.import(lines('Date,Item / 2026-10-01,Fan'));
  fresh.clock.set('2027-01-07T12:00');
  await fresh.import(await exported(old));
  await fresh.takeBack();
  expect(fresh.total()).toBe(0);
  const [full, emptied] = [await old.backUp(), await fresh.backUp()];
  await fresh.restore(full);
  await old.restore(emptied);
  expect([fresh.total(), old.total()]).toEqual([5, 5]);
  expect(await fresh.shown()).toEqual(await old.shown());
});

describe('on two devices', () => {
  const row = fc.tuple(
    fc.constantFrom('2026-10-01', '2026-10-02', ''),
    fc.constantFrom('Comic', 'comic', 'Fan'),
    fc.constantFrom(1, 10, 1200),
  );
  const step = fc.record({ length: fc.nat(8), device: fc.nat(1), syncs: fc.boolean() });
  const story = fc.tuple(
    fc.array(row, { minLength: 8, maxLength: 8 }),
    fc.array(step, { minLength: 1, maxLength: 4 }),
  );
  const fileOf = (rows, length) =>
    ['Date,Item,Qty', '2026-09-30,Iron,7', ...rows.slice(0, length)].join('\n');
  const contents = async (app) => (await app.shown()).map((item) => JSON.stringify(item)).sort();

  /** Imports ever longer starts of one file, then hands the devices to `check`. */
  const forEachStory = (check) =>
    fc.assert(
      fc.asyncProperty(story, async ([rows, unordered]) => {
        const { phone, pad } = await openPair();
        const devices = [withImporter(phone), withImporter(pad)];
        const steps = [...unordered].sort((a, b) => a.length - b.length);
        const added = [[], []];
        for (const { length, device, syncs } of steps) {
          const before = await idsOf(devices[device]);
          await devices[device].import(fileOf(rows, length));
          added[device].push(...(await idsOf(devices[device])).slice(before.length));
          if (syncs) await syncAll(...devices);
        }
        await check(devices, fileOf(rows, steps.at(-1).length), added);
      }),
      { numRuns: 20 },
    );

  test('a file imported in growing steps gives what importing it once gives', () =>
    forEachStory(async (devices, file) => {
      const once = await openImportApp();
      await once.import(file);
      await syncAll(...devices);
      for (const app of devices) expect(await contents(app)).toEqual(await contents(once));
    }));

  test('taking back one device’s imports costs no tap, and nothing that the other imported', () =>
    forEachStory(async ([phone, pad], _, added) => {
      const live = async (app) =>
        (await app.sql.query('SELECT id FROM items WHERE deleted = 0')).map(({ id }) => id).sort();
      await addItems(pad, [{ name: 'Comic', day: '2026-10-01' }]);
      const tap = (await idsOf(pad)).at(-1);
      for (const [app, left] of [
        [phone, [...added[1], tap].sort()],
        [pad, [tap]],
      ]) {
        for (const past of await app.past()) await app.importer.takeBack(past);
        await syncAll(phone, pad);
        expect([await live(phone), await live(pad)]).toEqual([left, left]);
      }
    }));

  test('when both take their imports back before they sync, nothing is left', () =>
    forEachStory(async (devices) => {
      await syncAll(...devices);
      for (const app of devices)
        for (const past of await app.past()) await app.importer.takeBack(past);
      await syncAll(...devices);
      expect(devices.map((app) => [app.total(), app.status().kind])).toEqual(
        Array(2).fill([0, 'synced']),
      );
    }));
});
