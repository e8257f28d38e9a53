import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readMonth, readWeeks } from '@/application/insights/reads';
import { deleteRecords, editRecords } from '@/application/records';
import { addDays } from '@/domain/days';
import { categoryShares } from '@/domain/insights/shares';
import { OUTCOMES } from '@/domain/outcomes';
import { addItems, openTestApp } from '../../support/testApp';

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

async function sharesOf(app) {
  const totals = await app.store.read(({ totals }) => totals.byCategory());
  return categoryShares(app.liveState.getState().catalog, totals).map(({ category, total }) => [
    category?.name,
    total,
  ]);
}

test('the weeks follow the day that they start on', async () => {
  const app = await openTestApp();
  await addItems(app, [
    { day: '2027-01-03', quantity: 2 },
    { day: '2027-01-06', quantity: 3 },
  ]);
  const totalsFrom = async (lastStart) =>
    (await app.store.read((tables) => readWeeks(tables, lastStart, 3))).weeks;
  expect(await totalsFrom('2027-01-04')).toEqual([
    { start: '2026-12-21', total: 0 },
    { start: '2026-12-28', total: 2 },
    { start: '2027-01-04', total: 3 },
  ]);
  expect((await totalsFrom('2027-01-03')).map(({ total }) => total)).toEqual([0, 0, 5]);
});

test('a month holds its first and last days, and knows of history around it', async () => {
  const app = await openTestApp();
  const month = (first) => app.store.read((tables) => readMonth(tables, first));
  expect(await month('2027-01-01')).toMatchObject({ total: 0, hasEarlier: false, hasLater: false });

  await addItems(
    app,
    ['2026-12-01', '2026-12-31', '2026-12-31', '2027-01-01'].map((day) => ({ day })),
  );
  const december = await month('2026-12-01');
  expect(december.days).toEqual({ '2026-12-01': 1, '2026-12-31': 2 });
  expect(december).toMatchObject({ total: 3, hasEarlier: false, hasLater: true });
  expect(await month('2027-01-01')).toMatchObject({ total: 1, hasEarlier: true, hasLater: false });
});

test('merged categories are one share, and deleted or unknown ones are Uncategorised', async () => {
  const app = await openTestApp();
  const twin = { id: 'twin', name: 'KITCHEN', color: '#000000', sortOrder: 9 };
  await app.write(({ records }) =>
    records.put('category', [{ ...twin, updatedAt: 1, deleted: false }]),
  );
  await addItems(app, [
    { categoryId: 'category-clothes', quantity: 4 },
    { categoryId: 'category-kitchen', quantity: 2 },
    { categoryId: 'twin', quantity: 3 },
    { categoryId: 'category-books', quantity: 10 },
    { categoryId: 'not-synced-yet', quantity: 20 },
    { quantity: 1 },
  ]);
  await deleteRecords(app, 'category', ['category-books']);
  expect(await sharesOf(app)).toEqual([
    ['KITCHEN', 5],
    ['Clothes', 4],
    [undefined, 31],
  ]);
});

test('after any edits and deletes, every figure agrees with the items', async () => {
  const details = fc.record({
    day: fc.integer({ min: 0, max: 69 }).map((ago) => addDays('2027-01-10', -ago)),
    quantity: fc.integer({ min: 1, max: 999 }),
    outcome: fc.constantFrom(...OUTCOMES),
    categoryId: fc.constantFrom(null, 'category-kids', 'category-books'),
  });
  const life = fc.record({ first: details, then: details, deleted: fc.boolean() });
  await fc.assert(
    fc.asyncProperty(fc.array(life, { maxLength: 12 }), async (lives) => {
      const app = await openTestApp({ now: '2027-01-10T10:00' });
      for (const { first, then, deleted } of lives) {
        const [{ id }] = await addItems(app, [first]);
        await editRecords(app, 'item', [id], () => ({ ...then, deleted }));
      }
      const live = lives.filter(({ deleted }) => !deleted).map(({ then }) => then);
      const totalOf = (keep) => sum(live.filter(keep).map(({ quantity }) => quantity));

      const outcomes = await app.store.read(({ totals }) => totals.byOutcome());
      for (const outcome of OUTCOMES) {
        expect(outcomes[outcome] ?? 0).toBe(totalOf((item) => item.outcome === outcome));
      }
      const { weeks, total } = await app.store.read((all) => readWeeks(all, '2027-01-04', 10));
      for (const { start, total: inWeek } of weeks) {
        expect(inWeek).toBe(totalOf(({ day }) => start <= day && day <= addDays(start, 6)));
      }
      expect(total).toBe(app.liveState.getState().tally.total);
      expect(sum((await sharesOf(app)).map(([, share]) => share))).toBe(total);
    }),
    { numRuns: 40 },
  );
});

test('no read touches the items or scans the days', async () => {
  const app = await openTestApp();
  const statements = new Set<string>();
  app.sql.before = (statement) => statements.add(statement);
  await app.store.read((tables) =>
    Promise.all([
      tables.totals.byOutcome(),
      tables.totals.byCategory(),
      readWeeks(tables, '2027-01-04', 6),
      readMonth(tables, '2027-01-01'),
    ]),
  );
  const plans = [...statements].flatMap((statement) =>
    app.sql.database
      .prepare(`EXPLAIN QUERY PLAN ${statement.replaceAll('?', "'x'")}`)
      .all()
      .map(({ detail }) => detail),
  );
  expect(plans.filter((step) => /SEARCH day_totals/.test(step))).toHaveLength(3);
  expect(plans.filter((step) => /items|SCAN day_totals/.test(step))).toEqual([]);
});
