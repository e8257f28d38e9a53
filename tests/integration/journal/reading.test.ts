import { expect, test } from 'vitest';
import { openJournal } from '@/application/journal/journal';
import { readNeighbours } from '@/application/journal/neighbours';
import { addDays } from '@/domain/days';
import { searchTerms } from '@/domain/journal/search';
import { inReadingOrder } from '@/domain/journal/split';
import { loadTranslations } from '@/i18n';
import { daySummaryText, tileColors } from '@/screens/journal/logic/day';
import { listRows } from '@/screens/journal/logic/rows';
import { addEntries } from '../../support/journalEntries';
import { addItems, openTestApp } from '../../support/testApp';

loadTranslations();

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
  expect(
    listRows(listed, [], ALL).flatMap(({ heading, card }) => (heading ? card.day : [])),
  ).toEqual(['2027-01-04', '2026-12-31']);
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

test('a day names a category for its total only when all its items were in it', async () => {
  const app = await openTestApp();
  await addItems(app, [
    { quantity: 5, categoryId: 'category-kitchen' },
    { quantity: 3, name: 'Teapot', afterPhoto: 'shelf.jpg' },
    { day: '2027-01-05', quantity: 2, categoryId: 'category-books' },
  ]);
  const { catalog } = await app.settled();
  const days = ['2027-01-06', '2027-01-05', '2027-01-01'];
  const summaries = await app.store.read(({ journal }) => journal.daySummaries(days, 2));
  expect(Object.keys(summaries).sort()).toEqual(['2027-01-05', '2027-01-06']);
  const [today, yesterday] = days.map((day) => summaries[day]);
  expect(daySummaryText(today, catalog)).toMatch(/^8 \w+ · 5 in Kitchen$/);
  expect(daySummaryText(yesterday, catalog)).toMatch(/^2 \w+ · Books$/);
  expect(today.pictured).toEqual([{ name: 'Teapot', beforePhoto: null, afterPhoto: 'shelf.jpg' }]);
  const coloured = (most) =>
    tileColors(today, catalog, most)
      .map((color) => Number(!!color))
      .join('');
  expect([coloured(10), coloured(3)]).toEqual(['11111000', '110']);
  expect(await app.store.read(({ journal }) => journal.namedThings(days[0]))).toMatchObject([
    { name: 'Teapot' },
  ]);
});

test('the calendar has each day’s entries and its latest mood', async () => {
  const app = await openTestApp();
  await addEntries(app, [
    { day: '2027-01-04', mood: 1, createdAt: 10 },
    { day: '2027-01-04', mood: 4, createdAt: 20 },
    { day: '2027-01-04', text: 'No mood', createdAt: 30 },
    { day: '2027-01-05', text: 'Words' },
    { day: '2027-01-06', mood: 3, deleted: true },
    { day: '2026-12-31', mood: 3 },
  ]);
  expect(
    await app.store.read(({ journal }) => journal.writtenDays('2027-01-01', '2027-01-31')),
  ).toEqual([
    { day: '2027-01-04', entries: 3, mood: 4 },
    { day: '2027-01-05', entries: 1, mood: null },
  ]);
});

test('a text reads in order, however often its parts are split again', async () => {
  const app = await openTestApp();
  const journal = openJournal(app);
  const parts = (...names) => names.map((name) => `${name} ${'word '.repeat(900)}\n\n`).join('');
  await addEntries(app, [{ text: 'earlier', createdAt: app.clock.now() - 5000 }]);
  const editor = journal.begin();
  editor.edit({ text: parts('a', 'd', 'e') });
  await editor.split();
  editor.edit({ text: parts('a', 'b', 'c') });
  await editor.split();

  const listed = await app.store.read((tables) => tables.journal.page(ALL, null, 10));
  const names = (entries) => entries.map(({ excerpt }) => excerpt.after.split(' ')[0]).join(' ');
  expect(names(listed)).toBe('a b c d e earlier');
  expect(names(inReadingOrder([...listed].reverse()))).toBe('earlier a b c d e');
});

test('pages turn in reading order, past deleted entries and from one not yet written', async () => {
  const app = await openTestApp();
  await addEntries(app, [
    { id: 'old', day: '2025-03-01' },
    { id: 'deleted', day: '2026-01-01', deleted: true },
    { id: 'start', day: '2027-01-02', createdAt: 101 },
    { id: 'rest', day: '2027-01-02', createdAt: 100 },
  ]);
  async function around(id, day) {
    const { earlier, later } = await app.store.read((tables) => readNeighbours(tables, id, day));
    return [earlier?.id, later?.id];
  }
  expect(await around('old', '2025-03-01')).toEqual([undefined, 'start']);
  expect(await around('start', '2027-01-02')).toEqual(['old', 'rest']);
  expect(await around('rest', '2027-01-02')).toEqual(['start', undefined]);
  expect(await around('new', '2026-06-01')).toEqual(['old', 'start']);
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
    await journal.daySummaries(['2027-01-01'], 2);
    await journal.writtenDays('2027-01-01', '2027-01-31');
    await journal.page({ ...ALL, upTo: '2026-01-01' }, null, 10);
    await journal.versions('entry', 0, 1);
    await journal.deleted(0, 10);
    await journal.namedThings('2027-01-01', 3);
    await journal.daysAround('2027-01-01');
    await journal.outline('2027-01-01', '2027-01-03');
  });
  expect(
    steps.filter((step) => /TEMP B-TREE|SCAN items|SCAN journal(_versions)?$/.test(step)),
  ).toEqual([]);
  expect(steps.join()).toMatch(/journal_by_date.*journal_by_mood.*items_by_category/);
});
