import fc from 'fast-check';
import { expect, test } from 'vitest';
import { deleteKept, letGo, saveKept } from '@/application/decide/commands';
import { readKept } from '@/application/decide/kept';
import { eraseDeleted, isKept, readAllDeleted } from '@/application/deleted/recentlyDeleted';
import {
  deleteItems,
  editItem,
  markGone,
  restoreItems,
  sortItems,
} from '@/application/items/commands';
import { logOne, setPresets } from '@/application/logging/commands';
import { withUndo } from '@/application/undo';
import { addDays } from '@/domain/days';
import { criteriaOf } from '@/domain/itemFilter';
import { searchTerms } from '@/domain/journal/search';
import { describeThing } from '@/screens/journal/logic/day';
import { openImportApp } from '../../support/importApp';
import { addEntries } from '../../support/journalEntries';
import { createMemoryPhotoFiles } from '../../support/memoryPhotoFiles';
import { openPair, syncAll } from '../../support/sync/syncedApp';
import { addItems, openTestApp } from '../../support/testApp';
import { openTransferApp } from '../../support/transferApp';

const pounds = (amount) => ({ amount, currency: 'GBP' });
const LATHE = { id: 'lathe', outcome: 'sold', soldFor: pounds(22_000) };
const CLOCK = { id: 'clock', name: 'Mantel clock', outcome: 'donated', givenTo: 'Ruth' };
const ANSWERS = [true, true, false, true];

const waiting = (app) => app.store.read(({ items }) => items.waiting());
const total = (app, criteria = {}) => app.store.read(({ items }) => items.total(criteria));
const live = (app) => app.store.read(({ records }) => records.live('item'));
async function found(app, search) {
  const criteria = criteriaOf({ search }, app.liveState.getState().catalog, 'Uncategorised');
  const { rows } = await app.store.read(({ items }) => items.page(criteria, null, 30));
  return rows.map(({ item }) => item.name).sort();
}
async function csvOf(app) {
  await app.transfer.exportCsv();
  return app.files.handedOver.at(-1).bytes;
}

test('taps wait in the house, and go by outcome with no count or date changed', async () => {
  const app = await openTestApp();
  await addItems(app, [
    { quantity: 11, day: '2026-12-02', outcome: 'recycled', waiting: true },
    {},
  ]);
  await setPresets(app, { outcome: 'donated', waiting: true });
  for (let tap = 0; tap < 3; tap++) logOne(app);
  const { tally } = await app.settled();
  expect(await waiting(app)).toMatchObject({ things: 14, since: '2026-12-02' });

  const { result, undo } = await withUndo(app, (one) => markGone(one, { outcome: 'recycled' }));
  expect(result).toBe(11);
  expect(await waiting(app)).toEqual({
    things: 3,
    since: app.today(),
    outcomes: [{ outcome: 'donated', things: 3 }],
  });
  await undo();
  expect(await markGone(app, {})).toBe(14);
  expect(await waiting(app)).toBeNull();
  expect((await app.settled()).tally.total).toBe(tally.total);
  expect((await total(app, { to: '2026-12-02' })).things).toBe(11);
});

test('a price or a name counts only with its outcome, and Undo brings it back', async () => {
  const app = await openTestApp();
  await addItems(app, [{ ...LATHE, tagIds: ['shed'] }, CLOCK]);
  const shown = async () => [
    (await total(app, { tagIds: ['shed'] })).money,
    await found(app, 'ruth'),
  ];
  const trash = (one) => sortItems(one, ['lathe', 'clock'], { outcome: 'trashed' });
  const { undo } = await withUndo(app, trash);
  expect(await shown()).toEqual([[], []]);
  await undo();
  expect(await shown()).toEqual([[pounds(22_000)], ['Mantel clock']]);
});

test('the CSV has eight columns until an item uses another', async () => {
  const eight = 'id,date,name,quantity,category,outcome,tags,note';
  for (const [details, end] of [
    [{ ...LATHE, outcome: 'trashed', givenTo: 'Ruth' }, null],
    [{ waiting: true }, ',yes,,,'],
    [LATHE, ',,220.00,GBP,'],
    [{ ...CLOCK, givenTo: '=Ruth' }, `,,,,"'=Ruth"`],
  ]) {
    const app = await openTransferApp();
    await addItems(app, [details]);
    const [header, row] = String(await csvOf(app))
      .slice(1)
      .split('\r\n');
    expect(header).toBe(end ? `${eight},waiting,soldFor,currency,givenTo` : eight);
    expect(row).toMatch(new RegExp(`[a-z],,${end ?? ''}$`));
  }
});

test('"Delete for good" leaves no name or price', async () => {
  const app = await openTestApp();
  await addItems(app, [LATHE, CLOCK]);
  await deleteItems(app, {});
  await eraseDeleted(app, createMemoryPhotoFiles(), await readAllDeleted(app));
  for (const table of ['items', 'words', 'item_totals'])
    expect(JSON.stringify(await app.sql.query(`SELECT * FROM ${table}`))).not.toMatch(/ruth|GBP/i);
});

test('search finds a recipient, "T shirt" and Uncategorised, and earlier names are offered', async () => {
  const app = await openTestApp();
  const clothes = ['T shirt', 'Tshirt', 'T-shirt', 'Shirt', 'Cat bed'];
  await addItems(app, [
    CLOCK,
    ...clothes.map((name) => ({ name, categoryId: 'category-clothes' })),
  ]);
  expect(await found(app, 't-shirt')).toEqual(['T shirt', 'T-shirt', 'Tshirt']);
  expect(await found(app, 'cat')).toEqual(['Cat bed']);
  for (const search of ['ruth', 'uncategorised', 'Uncat clock'])
    expect(await found(app, search)).toEqual(['Mantel clock']);

  await app.clock.advance(1000);
  await addItems(app, [{ outcome: 'donated', givenTo: 'Sam' }]);
  expect(await app.store.read(({ items }) => items.recipients())).toEqual(['Sam', 'Ruth']);
  await editItem(app, 'clock', { outcome: 'trashed' });
  expect(await found(app, 'ruth')).toEqual([]);
});

test('the journal says who has a thing and what it sold for, and finds "T shirt" too', async () => {
  const app = await openTestApp();
  await addItems(app, [LATHE, CLOCK]);
  const named = await app.store.read(({ journal }) => journal.namedThings(app.today()));
  expect(named.map((item) => describeThing(item).line)).toEqual([
    '1 thing, sold for £220',
    'Mantel clock, given to Ruth',
  ]);
  await addEntries(app, [{ text: 'His T shirt' }, { text: 'His shirt' }]);
  const filter = { terms: searchTerms('t-shirt'), mood: null };
  const page = JSON.stringify(await app.store.read(({ journal }) => journal.page(filter, null, 9)));
  expect(page.match(/"match":".*?"/g)).toEqual(['"match":"T shirt"']);
});

test('a later Let go replaces the decision to keep', async () => {
  const app = await openTestApp();
  await addItems(app, [CLOCK]);
  for (const name of ['Vase', 'Tent']) await saveKept(app, name, ANSWERS);
  await saveKept(app, 'Clock', ANSWERS, { id: 'clock', uncount: false });
  await letGo(app, 'VASE');
  await letGo(app, 'Tent', 'clock');
  expect(await app.store.read(readKept)).toMatchObject([{ label: 'Tent' }]);
});

test('a kept thing stays out of "Restore all" once its card is deleted, until it is restored', async () => {
  const app = await openTestApp();
  await addItems(app, [{ id: 'drum', name: 'Drum' }]);
  const keptAfter = async (action) => {
    await app.clock.advance(1000);
    await action();
    return (await readAllDeleted(app)).map(isKept);
  };
  await keptAfter(() => saveKept(app, 'Drum', ANSWERS, { id: 'drum', uncount: true }));
  expect(await keptAfter(() => deleteKept(app, 'keep-drum'))).toEqual([true]);
  await keptAfter(() => restoreItems(app, ['drum']));
  expect(await keptAfter(() => deleteItems(app, {}))).toEqual([false]);
});

const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 3 });
const anyDay = fc.oneof(
  fc.nat(130).map((back) => addDays('2027-01-06', -back)),
  fc.constantFrom('2026-10-01', '2026-10-31', '2026-11-30', '2026-12-01'),
);
const anyOutcome = fc.constantFrom('sold', 'sold', 'donated', 'trashed');
const anyDetails = fc.record({
  day: anyDay,
  quantity: fc.integer({ min: 1, max: 999 }),
  categoryId: fc.constantFrom(null, 'category-books'),
  outcome: anyOutcome,
  waiting: maybe(fc.constant(true)),
  soldFor: maybe(
    fc.record({
      amount: fc.integer({ min: 0, max: 99_999_999_999 }),
      currency: fc.constantFrom('GBP', 'JPY', 'KWD'),
    }),
  ),
  givenTo: maybe(fc.constantFrom('Ruth', '=Zoë, "Z"', 'None', 'Total', '1,200')),
});
const anyCriteria = fc.record(
  {
    from: anyDay,
    to: anyDay,
    outcome: anyOutcome,
    waiting: fc.constant(true),
    category: fc.constantFrom('uncategorised', ['category-books']),
  },
  { requiredKeys: [] },
);

/** What a user sees of where each item went. */
const whereabouts = (items) =>
  Object.fromEntries(
    items.map(({ id, outcome, waiting, soldFor, givenTo }) => [
      id,
      [!!waiting, outcome === 'sold' && soldFor, outcome === 'donated' && givenTo],
    ]),
  );

function addedUp(items, { from = '', to = '9999', outcome, waiting, category }) {
  const sums = {};
  let things = 0;
  for (const item of items) {
    if (item.day < from || item.day > to || (outcome && item.outcome !== outcome)) continue;
    if (waiting && !item.waiting) continue;
    if (category && Array.isArray(category) !== !!item.categoryId) continue;
    things += item.quantity;
    const { amount, currency } = (item.outcome === 'sold' && item.soldFor) || {};
    if (currency) sums[currency] = (sums[currency] ?? 0) + amount;
  }
  const currencies = Object.keys(sums).sort();
  return { things, money: currencies.map((currency) => ({ currency, amount: sums[currency] })) };
}

test('any fields pass through sync, a backup and a CSV, and every sum is exact', async () => {
  async function carry(first, edits, filters) {
    const { phone, pad } = await openPair();
    const model = first.map((details, nth) => ({ ...details, id: `thing-${nth}` }));
    await addItems(phone, model);
    await syncAll(phone, pad);
    for (const [nth, details] of edits.entries()) {
      await editItem(nth % 2 ? phone : pad, model[nth].id, details);
      Object.assign(model[nth], details);
    }
    await deleteItems(phone, { ids: [model.pop().id] });
    await syncAll(phone, pad);

    const restored = await openTransferApp();
    await restored.restore(await (await openTransferApp({ sql: pad.sql })).backUp());
    const imported = await openImportApp();
    await imported.import(await csvOf(restored));

    for (const app of [phone, pad, restored, imported]) {
      expect(whereabouts(await live(app))).toEqual(whereabouts(model));
      expect((await waiting(app))?.things ?? 0).toBe(addedUp(model, { waiting: true }).things);
      for (const filter of [{}, ...filters])
        expect(await total(app, filter)).toEqual(addedUp(model, filter));
    }
  }
  await fc.assert(
    fc.asyncProperty(
      fc.array(anyDetails, { minLength: 15, maxLength: 25 }),
      fc.array(anyDetails, { minLength: 4, maxLength: 8 }),
      fc.array(anyCriteria, { minLength: 12, maxLength: 12 }),
      carry,
    ),
    { seed: 26, numRuns: 8, endOnFailure: true },
  );
}, 60_000);

test('the waiting count and the sums read as many rows among 10,000 items as among 100', async () => {
  const costs = [];
  for (const count of [100, 10_000]) {
    const app = await openTestApp();
    const sale = { outcome: 'sold', soldFor: pounds(10), waiting: true };
    const history = Array.from({ length: count }, (_, n) => ({
      ...sale,
      day: `202${n % 5}-06-15`,
    }));
    await addItems(app, [...history, { ...sale, day: '2019-03-20' }]);
    const { query, database } = app.sql;
    let rows = 0;
    database.function('counted', () => ++rows);
    app.sql.query = (statement, params) =>
      query(statement.replaceAll('WHERE ', 'WHERE counted() AND '), params);

    expect(await waiting(app)).toMatchObject({ things: count + 1, since: '2019-03-20' });
    for (const range of [{}, { from: '2019-03-10', to: '2026-02-10' }]) {
      const { money } = await total(app, { outcome: 'sold', ...range });
      expect(money).toEqual([pounds(10 * count + 10)]);
    }
    costs.push(rows);
  }
  expect(costs[0]).toBeGreaterThan(0);
  expect(costs[1]).toBe(costs[0]);
}, 60_000);

test('a spreadsheet’s prices and names come in once, and what does not fit stays in the note', async () => {
  const app = await openImportApp();
  const file = `Date,Item,Qty,Outcome,Sold for,Given to
2026-05-01,Stamps,1500,,"£1,200",
2026-05-02,Clock,1,,,Ruth
2026-05-03,Bike,1,Sold,a tenner,Sam`;
  await app.import(file);
  expect(await total(app)).toEqual({ things: 1502, money: [pounds(120_000)] });
  expect(await found(app, 'ruth')).toEqual(['Clock']);
  expect((await app.shown()).at(-1).note).toBe('Sold for: a tenner\nGiven to: Sam');
  expect((await app.preview(file)).things).toBe(0);
  await app.import(file.replace('a tenner', '10'));
  expect(await total(app)).toEqual({ things: 1502, money: [pounds(121_000)] });
});
