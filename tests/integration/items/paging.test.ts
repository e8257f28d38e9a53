import fc from 'fast-check';
import { expect, test } from 'vitest';
import { editRecords } from '@/application/records';
import { criteriaOf } from '@/domain/itemFilter';
import { newItem } from '@/domain/items';
import { OUTCOMES } from '@/domain/outcomes';
import { calendar } from '../../support/fakeDevice';
import { addItems, openTestApp } from '../../support/testApp';

const DAYS = ['2026-12-31', '2027-01-01', '2027-01-05', '2027-01-06'];
const label = (id, name, deleted = false) => ({
  id,
  name,
  color: '#000000',
  updatedAt: 1,
  deleted,
});
/** `a1` and `a2` are one label, made on two devices. `unknown` has not synced yet. */
const LABELS = [
  label('a1', 'Attic'),
  label('a2', 'ATTIC'),
  label('b', 'Bath'),
  label('gone', 'Gone', true),
];
const NAME_OF = { a1: 'attic', a2: 'attic', b: 'bath' };

const maybe = (...values) => fc.option(fc.constantFrom(...values), { nil: undefined, freq: 2 });
const anyDetails = fc.record({
  name: fc.constantFrom(null, 'red mug', 'blue mug', 'red hat'),
  note: fc.constantFrom(null, 'blue'),
  quantity: fc.integer({ min: 1, max: 9 }),
  day: fc.constantFrom(...DAYS),
  removedAt: fc.integer({ min: 0, max: 2 }),
  categoryId: fc.constantFrom(null, 'a1', 'a2', 'b', 'gone', 'unknown'),
  outcome: fc.constantFrom(...OUTCOMES.slice(0, 2)),
  tagIds: fc.subarray(['a1', 'a2', 'b', 'gone']),
  challengeRunId: fc.constantFrom(null, 'run', 'run'),
  deleted: fc.constantFrom(false, false, false, true),
});
const anyFilter = fc.record({
  search: maybe('mug', 'blue red', ' ', 'attic', 'bath mug', 'b', 'att bath', 'gone'),
  categoryId: maybe(null, 'a2', 'b'),
  outcome: maybe(...OUTCOMES.slice(0, 2)),
  tagId: maybe('a2', 'b'),
  from: maybe(...DAYS.slice(0, 2)),
  to: maybe(...DAYS.slice(1)),
  runId: maybe(undefined, 'run'),
});

const textOf = ({ name, note, categoryId, tagIds }) =>
  [name, note, ...[categoryId, ...tagIds].map((id) => NAME_OF[id])].join(' ');

const passes = (item, { search = '', categoryId, outcome, tagId, from, to, runId }) =>
  !item.deleted &&
  search.split(' ').every((word) => textOf(item).includes(word)) &&
  (categoryId === undefined || NAME_OF[item.categoryId] === NAME_OF[categoryId]) &&
  (!outcome || item.outcome === outcome) &&
  (!tagId || item.tagIds.some((id) => NAME_OF[id] === NAME_OF[tagId])) &&
  (!from || item.day >= from) &&
  (!to || item.day <= to) &&
  (!runId || item.challengeRunId === runId);

async function readAll(app, filter, pageSize = 50) {
  const criteria = criteriaOf(filter, app.liveState.getState().catalog);
  const items = [];
  const sums = [];
  for (let after = null, more = true; more;) {
    const page = await app.store.read((tables) => tables.items.page(criteria, after, pageSize));
    items.push(...page.rows.map(({ item }) => item));
    sums.push(...Object.entries(page.daySums));
    [after, more] = [page.rows.at(-1)?.key, page.more];
  }
  const { things } = await app.store.read((tables) => tables.items.total(criteria));
  return { items, sums, total: things };
}

test('paging gives what a naive filter gives, in order, with each day summed once', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(anyDetails, fc.option(anyDetails)), { maxLength: 60, size: 'max' }),
      fc.array(anyFilter, { minLength: 15, maxLength: 15 }),
      fc.integer({ min: 1, max: 7 }),
      async (histories, filters, pageSize) => {
        const app = await openTestApp();
        const first = histories.map(([details], n) => ({
          ...newItem(`i${n}`, 0, calendar, {}),
          ...details,
        }));
        const items = first.map((item, n) => ({ ...item, ...histories[n][1] }));
        await app.write(async ({ records }) => {
          await records.put('tag', LABELS);
          await records.put(
            'category',
            LABELS.map((one) => ({ ...one, sortOrder: 9 })),
          );
          await records.put('item', first);
          await records.put('item', items);
        });
        const sumOf = (list) => list.reduce((sum, { quantity }) => sum + quantity, 0);
        for (const filter of [
          {},
          { tagId: 'a2' },
          { tagId: 'b' },
          { categoryId: null },
          ...filters,
        ]) {
          const expected = items
            .filter((item) => passes(item, filter))
            .reverse()
            .sort((a, b) => b.day.localeCompare(a.day) || b.removedAt - a.removedAt);
          expect(await readAll(app, filter, pageSize)).toEqual({
            items: expected,
            sums: [...new Set(expected.map(({ day }) => day))].map((day) => [
              day,
              sumOf(expected.filter((item) => item.day === day)),
            ]),
            total: sumOf(expected),
          });
        }
      },
    ),
  );
});

const NAMES = [
  'Café crème',
  'STRASSE map',
  '100% wool',
  '100 wool',
  'a_b',
  'axb',
  `Jo's "best"`,
  'c:\\x',
  'Grandma’s T-shirt',
  '한글',
  'がま',
];

test.each([
  ['CAFE', ['Café crème']],
  ['cre\u0300me café', ['Café crème']],
  ['straße', ['STRASSE map']],
  ['%', ['100% wool']],
  ['0% w', ['100% wool']],
  ['_', ['a_b']],
  ['jos', [`Jo's "best"`]],
  ['grandmas', ['Grandma’s T-shirt']],
  ['tshirt', ['Grandma’s T-shirt']],
  ['t-shirt', ['Grandma’s T-shirt']],
  ['t shirt', ['Grandma’s T-shirt']],
  ['한', ['한글']],
  ['하', []],
  ['が', ['がま']],
  ['か', []],
  ['"best"', [`Jo's "best"`]],
  ['\\', ['c:\\x']],
  [`' OR 1=1 --`, []],
  ['wool '.repeat(2000), []],
])('search case %# ignores case and accents and takes signs as text', async (search, found) => {
  const app = await openTestApp();
  await addItems(
    app,
    NAMES.map((name) => ({ name })),
  );
  expect((await readAll(app, { search })).items.map(({ name }) => name)).toEqual(found);
});

test('search reads notes, and follows an edit', async () => {
  const app = await openTestApp();
  const [{ id }] = await addItems(app, [{ note: 'From Zoë' }]);
  expect((await readAll(app, { search: 'zoe' })).items).toHaveLength(1);
  await editRecords(app, 'item', [id], () => ({ note: null }));
  expect((await readAll(app, { search: 'zoe' })).items).toHaveLength(0);
});

test('any part of any text finds its item, also after a rename', async () => {
  const app = await openTestApp();
  const [{ id }] = await addItems(app, [{}]);
  const unit = fc.constantFrom(...'an É"\\,[]\n\t\0%🧦 ', 'u0000');
  await fc.assert(
    fc.asyncProperty(
      fc.array(unit, { minLength: 1, maxLength: 99, size: 'max' }),
      fc.nat(),
      async (units, start) => {
        await editRecords(app, 'item', [id], () => ({ name: units.join('') }));
        const search = units.slice(start % units.length).join('');
        expect((await readAll(app, { search })).items).toHaveLength(1);
      },
    ),
  );
});

const word = (text, labels) => ({ spellings: [text], categoryIds: [], tagIds: [], ...labels });

test('a search for a word that no item has reads no items', async () => {
  const app = await openTestApp();
  await addItems(app, [{ name: 'red mug' }]);
  const statements = [];
  app.sql.before = (statement) => statements.push(statement);
  const page = await app.store.read(({ items }) =>
    items.page({ words: [word('red'), word('hat')] }, null, 10),
  );
  expect(page.rows).toEqual([]);
  expect(statements.join()).not.toContain('FROM items');
});

test.each([
  [{}, 'items_by_date'],
  [{ from: DAYS[0], to: DAYS[3] }, 'items_by_date'],
  [{ category: ['a1', 'a2'] }, 'items_by_category (categoryId=? AND'],
  [{ category: 'uncategorised' }, 'items_by_category (categoryId=? AND'],
  [{ outcome: 'sold' }, 'items_by_outcome (outcome=? AND categoryId=? AND'],
  [{ outcome: 'sold', category: ['b'] }, 'items_by_outcome (outcome=? AND categoryId=? AND'],
  [{ tagIds: ['b'] }, 'PRIMARY KEY (tagId=? AND'],
  [{ words: [word('mug')] }, 'PRIMARY KEY (wordId=? AND'],
  [{ words: [word('shelf')] }, 'items_by_text'],
  [{ words: [word('kit', { categoryIds: ['b'] })] }, 'items_by_category (categoryId=? AND'],
  [{ words: [word('gift', { tagIds: ['b'] })] }, 'PRIMARY KEY (tagId=? AND'],
  [{ runId: 'run' }, 'items_by_run (challengeRunId=?'],
])('a later page of %j seeks in an index', async (criteria, index) => {
  const app = await openTestApp();
  await addItems(app, [
    { name: 'mug', note: Array.from({ length: 201 }, (_, n) => `shelf${n}`).join(' ') },
  ]);
  const { query } = app.sql;
  const plan = [];
  app.sql.query = async (statement, params) => {
    plan.push(
      ...(await query(`EXPLAIN QUERY PLAN ${statement}`, params)).map(({ detail }) => detail),
    );
    return query(statement, params);
  };
  await app.store.read(({ items }) =>
    items.page(criteria, { day: DAYS[2], removedAt: 1, seq: 1 }, 10),
  );
  expect(plan.join('\n')).toContain(index);
  expect(
    plan.filter((step) => /^SCAN (items|item_tags|item_words|words|word_parts)\b/.test(step)),
  ).toEqual([]);
});
