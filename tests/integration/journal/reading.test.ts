import { expect, test } from 'vitest';
import { addDays } from '@/domain/days';
import { searchTerms } from '@/domain/journal/search';
import { listRows } from '@/screens/journal/logic/rows';
import { addEntries } from '../../support/journalEntries';
import { addItems, openTestApp } from '../../support/testApp';

const ALL = { terms: [], mood: null };

async function found(app, typed, mood = null) {
  const filter = { terms: searchTerms(typed), mood };
  const page = await app.store.read(({ journal }) => journal.page(filter, null, 50));
  return page.map(({ id }) => id);
}

test('search ignores case and accents, and reads signs as plain text', async () => {
  const app = await openTestApp();
  await addEntries(app, [
    { id: 'cafe', text: 'The CAFÉ jug went', mood: 4 },
    { id: 'sale', text: 'Sold at 50% off: it’s "gone"', mood: 2 },
    { id: 'deleted', text: 'café', deleted: true },
  ]);
  expect(await found(app, 'cafe')).toEqual(['cafe']);
  expect(await found(app, ' went  Café ')).toEqual(['cafe']);
  expect(await found(app, '%')).toEqual(['sale']);
  expect(await found(app, '"gone"')).toEqual(['sale']);
  expect(await found(app, '_')).toEqual([]);
  expect(await found(app, '', 2)).toEqual(['sale']);
  expect(await found(app, 'cafe', 2)).toEqual([]);
});

test('pages run newest first with no gap or repeat, also among entries of one moment', async () => {
  const app = await openTestApp();
  const days = Array.from({ length: 25 }, (_, index) => addDays('2026-12-29', index >> 2));
  const entries = await addEntries(
    app,
    days.map((day) => ({ day, text: day })),
  );
  const listed = [];
  for (let page; page?.length !== 0; listed.push(...page)) {
    page = await app.store.read(({ journal }) => journal.page(ALL, listed.at(-1) ?? null, 3));
  }
  expect(listed.map(({ id }) => id)).toEqual(entries.map(({ id }) => id).reverse());
  expect(listRows(listed, [], ALL).flatMap(({ heading }) => heading ?? [])).toEqual([
    '2027-01-04',
    '2026-12-31',
  ]);
});

test('the trend is the latest moods in order, counting each entry once', async () => {
  const app = await openTestApp();
  await addEntries(app, [
    { day: '2027-01-01', mood: 1 },
    { day: '2027-01-04', mood: 5, id: 'main' },
    { day: '2027-01-04', mood: 5, otherVersionOf: 'main' },
    { day: '2027-01-02', mood: 2 },
    { day: '2027-01-05', text: 'No mood' },
    { day: '2027-01-06', mood: 3, deleted: true },
  ]);
  expect(await app.store.read(({ journal }) => journal.moods(2))).toEqual([2, 5]);
});

test('a day shows its total and its categories', async () => {
  const app = await openTestApp();
  await addItems(app, [
    { quantity: 8, categoryId: 'category-kitchen' },
    { name: 'Teapot' },
    { day: '2027-01-05', categoryId: 'category-books' },
  ]);
  expect(
    await app.store.read(({ journal }) => journal.daySummaries(['2027-01-06', '2027-01-01'])),
  ).toEqual({ '2027-01-06': { total: 9, categoryIds: ['category-kitchen'] } });
  expect(await app.store.read(({ journal }) => journal.itemNames('2027-01-06', 3))).toEqual([
    'Teapot',
  ]);
});

test('no read sorts the journal or scans the items', async () => {
  const app = await openTestApp();
  const steps = [];
  const { query } = app.sql;
  app.sql.query = async (source, params) => {
    steps.push(...(await query(`EXPLAIN QUERY PLAN ${source}`, params)).map((row) => row.detail));
    return query(source, params);
  };
  const after = { day: '2027-01-01', createdAt: 1, seq: 1 };
  await app.store.read(async ({ journal }) => {
    await journal.page(ALL, after, 10);
    await journal.page({ terms: ['a'], mood: 3 }, after, 10);
    await journal.moods(14);
    await journal.daySummaries(['2027-01-01']);
    await journal.itemNames('2027-01-01', 3);
  });
  expect(steps.filter((step) => /TEMP B-TREE|SCAN items|SCAN journal$/.test(step))).toEqual([]);
  expect(steps.join()).toMatch(/journal_by_date.*journal_by_mood.*items_by_category/);
});
