import fc from 'fast-check';
import { expect, test } from 'vitest';
import { deleteLabel, markCategoryDone } from '@/application/catalog/commands';
import { saveGoal, saveStartingCount } from '@/application/progress/commands';
import { readPeriod } from '@/application/progress/period';
import { readSelection } from '@/application/progress/selection';
import { deleteRecords, editRecords } from '@/application/records';
import { categoryOf } from '@/domain/catalog';
import { addDays } from '@/domain/days';
import { categoryShares } from '@/domain/insights/shares';
import { neighbour, NO_CATEGORY, selectionOf } from '@/domain/progress/selection';
import { MOST_TILES } from '@/domain/progress/wall';
import { madeUpItems } from '../../../scripts/lib/madeUpHistory';
import { KITCHEN } from '../../support/challenges';
import { addItems, openTestApp } from '../../support/testApp';

const TODAY = '2027-02-10';
const [BOOKS, KIDS] = ['category-books', 'category-kids'];
const open = () => openTestApp({ now: `${TODAY}T10:00` });
const periodOf = (app, selection) =>
  app.store.read((tables) => readPeriod(tables, selection, TODAY));
const thingsOf = (app, selection) =>
  app.store.read((tables) => readSelection(tables, selection, TODAY));

const anyDay = fc.nat(100).map((ago) => addDays(TODAY, -ago));
const details = fc.record({
  day: anyDay,
  quantity: fc.oneof(fc.integer({ min: 1, max: 60 }), fc.integer({ min: 1, max: 999 })),
  categoryId: fc.constantFrom(null, KITCHEN, BOOKS, KIDS),
});
const histories = fc.record({
  added: fc.array(details, { minLength: 2, maxLength: 40, size: 'max' }),
  edit: details,
  start: fc.record({ count: fc.integer({ min: 1, max: 250 }), day: anyDay }),
  startDay: anyDay,
  goalDays: fc.nat(120),
  number: fc.integer({ min: 1, max: 5 }),
});

test('each period’s, sheet’s and category’s tiles equal a recount of the items', async () => {
  await fc.assert(
    fc.asyncProperty(histories, async ({ added, edit, start, startDay, goalDays, number }) => {
      const app = await open();
      const endDay = addDays(startDay, goalDays);
      const [edited, deleted] = await addItems(app, added);
      await editRecords(app, 'item', [edited.id], () => edit);
      await deleteRecords(app, 'item', [deleted.id]);
      await deleteLabel(app, 'category', { id: KIDS, ids: [KIDS] });
      await saveStartingCount(app, start);
      await saveGoal(app, { target: 100, startDay, endDay });
      const { catalog } = await app.settled();
      const items = await app.sql.query(
        'SELECT * FROM items WHERE deleted = 0 ORDER BY day, removedAt, seq',
      );

      const calendar = (period, length) => (day) => ({
        selection: { period, day },
        holds: (one) => one.startsWith(day.slice(0, length)),
      });
      for (const { selection, holds } of [
        ...['2026-11-30', '2026-12-01', '2027-01-15', TODAY].map(calendar('month', 7)),
        ...['2026-06-01', TODAY].map(calendar('year', 4)),
        { selection: { period: 'goal' }, holds: (day) => startDay <= day && day <= endDay },
        { selection: { period: 'all' }, holds: () => true },
      ]) {
        const own = items.filter(({ day }) => holds(day));
        const logged = own.flatMap(({ quantity, categoryId }) => Array(quantity).fill(categoryId));
        const before = selection.period !== 'month' && holds(start.day) ? start.count : 0;
        const all = [...Array(before).fill(null), ...logged];
        const { things, byCategory } = await periodOf(app, selection);
        expect(things.total).toBe(all.length);
        expect(things.activeDays).toBe(new Set(own.map(({ day }) => day)).size);
        // Tiles of ten are dealt from each month's things, a category at a time.
        const dealt = own
          .flatMap((one) => Array(one.quantity).fill(one.day.slice(0, 7) + (one.categoryId ?? '')))
          .sort()
          .map((key) => key.slice(7));
        const tens = [...Array(before).fill(null), ...dealt].filter((_, at) => at % 10 === 0);
        expect(things.tiles.join()).toBe((all.length > MOST_TILES ? tens : all).join());

        const sheet = await thingsOf(app, { ...selection, number });
        expect(sheet.tiles).toEqual(all.slice(100 * (number - 1), 100 * number));

        const shares = categoryShares(catalog, byCategory);
        for (const [categoryId, ids] of Object.entries({
          [KITCHEN]: [KITCHEN],
          [BOOKS]: [BOOKS],
          [NO_CATEGORY]: [null, KIDS],
        })) {
          const { length } = logged.filter((id) => ids.includes(id));
          const { total, tiles, unit } = await thingsOf(app, { ...selection, categoryId });
          const share = shares.find(({ category }) => (category?.id ?? NO_CATEGORY) === categoryId);
          expect([total, share?.total ?? 0, tiles.length]).toEqual([
            length,
            length,
            Math.ceil(length / unit),
          ]);
        }
      }
    }),
    { numRuns: 30 },
  );
});

test('a period is compared kindly with the one before, and the arrows end with history', async () => {
  const app = await open();
  const totals = {
    '2026-11-05': 112,
    '2026-12-05': 143,
    '2027-01-05': 4,
    '2027-01-25': 50,
    [TODAY]: 9,
  };
  await addItems(
    app,
    Object.entries(totals).map(([day, quantity]) => ({ day, quantity })),
  );
  const said = [];
  for (let selection = selectionOf({ period: 'month' }); selection;) {
    const { comparison, history } = await periodOf(app, selection);
    expect(!!neighbour(selection, 1, history, TODAY)).toBe(said.length > 0);
    said.push(comparison);
    selection = neighbour(selection, -1, history, TODAY);
  }
  expect(said).toEqual([
    { kind: 'ahead', count: 5 },
    { kind: 'together', count: 197 },
    { kind: 'more', count: 31 },
    null,
  ]);
});

test('a done category keeps its date through a restart and more logging, until the mark is taken off', async () => {
  let app = await open();
  const doneDay = async () => categoryOf((await app.settled()).catalog, KITCHEN).doneDay;
  await markCategoryDone(app, KITCHEN, true);
  app = await app.restart();
  await addItems(app, [{ categoryId: KITCHEN }]);
  expect(await doneDay()).toBe(TODAY);
  await markCategoryDone(app, KITCHEN, false);
  expect(await doneDay()).toBeUndefined();
});

test('a link that names no selection is refused, and an unknown goal holds nothing', async () => {
  const links = [{ period: 'week' }, { day: '2027-02-30' }, { number: '0' }, { unit: 'x' }];
  expect(links.map(selectionOf)).toEqual(links.map(() => undefined));
  const app = await open();
  await addItems(app, [{}]);
  expect(await periodOf(app, { period: 'goal', goalId: 'gone' })).toMatchObject({
    things: { total: 0, tiles: [] },
    byCategory: [],
  });
});

test('no period scans the items, and a large one reads sums alone', async () => {
  const app = await open();
  const items = [...madeUpItems(2000, 1, app.clock.now())].map((item) => ({
    ...item,
    quantity: 50,
  }));
  await app.write(({ records }) => records.put('item', items));
  const { query, database } = app.sql;
  async function costOf(selection) {
    const cost = { statements: 0, itemRows: 0, scans: [] };
    app.sql.query = async (statement, params = []) => {
      const plan = database.prepare(`EXPLAIN QUERY PLAN ${statement}`).all(...params);
      cost.scans.push(...plan.filter(({ detail }) => detail.startsWith('SCAN items')));
      const rows = await query.call(app.sql, statement, params);
      cost.statements++;
      cost.itemRows += rows.filter((row) => row.id && row.quantity).length;
      return rows;
    };
    await periodOf(app, selection);
    expect(cost.scans).toEqual([]);
    expect(cost.statements).toBeLessThanOrEqual(10);
    return cost.itemRows;
  }
  const day = '2026-05-01';
  expect(await costOf({ period: 'month', day })).toBe(
    items.filter((item) => item.day.startsWith('2026-05')).length,
  );
  expect(await costOf({ period: 'year', day })).toBe(0);
  expect(await costOf({ period: 'all' })).toBe(0);
});
