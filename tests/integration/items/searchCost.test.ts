import { beforeAll, expect, test } from 'vitest';
import { criteriaOf } from '@/domain/itemFilter';
import { addItems, openTestApp } from '../../support/testApp';

const OLDEST = { day: '2020-01-01', tagIds: ['common'] };
const RARE = { ...OLDEST, name: 'Spare zither', outcome: 'sold', categoryId: 'category-books' };

/** Five rare items and a hundred that share a word, behind `count` that each have a word of their own. */
async function historyOf(count) {
  const app = await openTestApp();
  const tag = (id) => ({
    id,
    name: id.toUpperCase(),
    color: '#000000',
    updatedAt: 1,
    deleted: false,
  });
  await app.write(({ records }) => records.put('tag', [tag('common'), tag('few')]));
  await addItems(app, [
    ...Array(5).fill({ ...RARE, tagIds: ['common', 'few'] }),
    ...Array(100).fill({ ...OLDEST, note: 'Baby clothing' }),
    ...Array.from({ length: count }, (_, n) => ({
      name: `Spare part${n}`,
      day: `${2021 + (n % 5)}-01-01`,
      tagIds: ['common'],
    })),
  ]);
  return app;
}

/** How many items and stored words a job tests. Counting walks, which has a limit, is left out. */
async function rowsTested(app, job) {
  const { query, database } = app.sql;
  let rows = 0;
  database.function('counted', () => ++rows);
  app.sql.query = (statement, params) =>
    query(
      statement.replace(/(?<!AND )deleted = 0|deleted = 0 AND|instr\(word/g, 'counted() AND $&'),
      params,
    );
  const result = await app.store.read(job);
  app.sql.query = query;
  return { rows, result };
}

let apps;
beforeAll(async () => {
  apps = [await historyOf(300), await historyOf(6000)];
});

test.each([
  [{ search: 'zither' }, 5],
  [{ search: 'ithe' }, 5],
  [{ search: 'spare zither' }, 5],
  [{ search: 'baby' }, 30],
  [{ search: 'zebra' }, 0],
  [{ search: 'books' }, 5],
  [{ search: 'spare', outcome: 'sold' }, 5],
  [{ search: 'spare', tagId: 'few' }, 5],
  [{ search: 'spare', categoryId: 'category-books' }, 5],
  [{ tagId: 'common', outcome: 'sold' }, 5],
  [{ tagId: 'common', categoryId: 'category-books' }, 5],
])('%j tests as many rows in a long history as in a short one', async (filter, found) => {
  const costs = [];
  for (const app of apps) {
    const criteria = criteriaOf(filter, app.liveState.getState().catalog);
    const { rows, result } = await rowsTested(app, ({ items }) => items.page(criteria, null, 30));
    expect(result.rows).toHaveLength(found);
    expect(rows).toBeGreaterThanOrEqual(found);
    costs.push(rows);
  }
  expect(costs[1]).toBe(costs[0]);
});

test('the count for a tag or a category reads no items', async () => {
  const countOf = (criteria) =>
    rowsTested(apps[1], async ({ items }) => (await items.total(criteria)).things);
  const in2021 = { from: '2021-01-01', to: '2021-12-31' };
  expect(await countOf({ tagIds: ['common'], ...in2021 })).toEqual({ rows: 0, result: 1200 });
  expect(await countOf({ tagIds: ['common'] })).toEqual({ rows: 0, result: 6105 });
  expect(await countOf({ category: ['category-books'] })).toEqual({ rows: 0, result: 5 });
});

test('a search’s total stops at its limit, and says so', async () => {
  const totalOf = (app, search) =>
    rowsTested(app, ({ items }) =>
      items.total(criteriaOf({ search }, app.liveState.getState().catalog), 200),
    );
  const long = await totalOf(apps[1], 'spare');
  expect(long.result).toEqual({ things: 200, money: [], isPartial: true });
  expect(long.rows).toBe((await totalOf(apps[0], 'spare')).rows);
  expect((await totalOf(apps[1], 'baby')).result).toEqual({ things: 100, money: [] });
});
