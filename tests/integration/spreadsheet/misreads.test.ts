import { expect, test } from 'vitest';
import { rivalsFor } from '@/domain/spreadsheet/columns';
import { askedBy, openImportApp, reasonsOf, thingsOf } from '../../support/importApp';
import { workbookOf } from '../../support/workbook';

const COUNTED = { undated: 'startingCount' };
const lines = (text) => text.replaceAll(' / ', '\n');
const preview = async (text, answers = undefined) =>
  (await openImportApp()).preview(lines(text), answers);
const column = (plan, field) => thingsOf(plan).map((entry) => entry[field]);

test('a tally with a column for each outcome or category loses nothing', async () => {
  const outcomes = await preview(
    'Date,Donated,Sold,Binned,Total / 2026-02-13,4,2,1,7 / 2026-02-14,3,0,5,8 / ,7,2,6,15',
  );
  expect([outcomes.things, reasonsOf(outcomes)]).toEqual([15, { 4: 'total' }]);
  expect(column(outcomes, 'outcome')).toEqual(['donated', 'sold', 'trashed', 'donated', 'trashed']);
  const { columns } = outcomes;
  expect(rivalsFor('quantity', columns[4], columns)).toEqual(columns.slice(1, 4));

  const rooms = await preview('Date,kitchen,Loft / 2026-02-13,4, / 2026-02-14,3,5');
  expect(column(rooms, 'category')).toEqual(['Kitchen', 'Kitchen', 'Loft']);
  expect([rooms.things, askedBy(rooms)]).toEqual([12, ['kitchen', 'Loft']]);
  const both = await preview('Date,Items,Sold / 2026-02-13,4,1');
  expect([both.things, askedBy(both)]).toEqual([4, ['Sold']]);
});

test.each([
  'Item,Qty / Cups,2 / Plates,3 / Total decluttered,5',
  'Item,Qty / Cups,2 / Plates,3 / Total items removed,6',
  'Item,Qty / Cups,2 / Plates,3 / My spring total,5',
  'Date,Item,Qty / 2026-02-13,Cups,2 / 2026-02-13,Plates,3 / ,Altogether,5',
])('the last row is a total in %s', async (file) => {
  expect(reasonsOf(await preview(file, COUNTED))).toEqual({ 4: 'total' });
});

test.each([
  ['Item,Qty / Cups,2 / Plates,3 / Forks,5 / Total Gym,1', 11],
  ['Date,Item,Qty / 2026-02-13,Cup,1 / 2026-02-14,Jug,1 / ,Plates,2', 4],
  ['Date,Item,Qty / 2026-02-13,Cup,1 / 2026-02-14,Jug,1 / ,Total Recall DVD,1', 3],
  ['Date,Qty / 2026-02-13,1 / ,1 / ,2', 4],
])('no row is a total in %s', async (file, things) => {
  expect((await preview(file, COUNTED)).things).toBe(things);
});

test.each([
  ['30 Dec / 31 Dec / 1 Jan / 2 Jan', 2025, ['2025-12-30', '2026-01-02']],
  ['2 Jan / 1 Jan / 31 Dec / 30 Dec', 2026, ['2025-12-30', '2026-01-02']],
  ['30 Dec / 29 Feb', 2023, ['2023-12-30', '2024-02-29']],
  ['10 Jan / 15 Nov', 2026, ['2026-01-10', '2026-11-15']],
  ['3 Mar / 1 Feb / 9 Nov / 2 Jan / 5 May', 2026, ['2026-01-02', '2026-11-09']],
])('%s, from %i', async (dates, year, span) => {
  expect((await preview(`Date / ${dates}`, { year })).span).toEqual(span);
});

test('a month alone is asked about', async () => {
  const file = 'Month,Items / Jan 2026,4 / Feb-26,5';
  expect(await preview(file)).toMatchObject({
    waiting: true,
    questions: [{ topic: 'months', example: 'Jan 2026' }],
  });
  expect(column(await preview(file, { months: 'first' }), 'day')).toEqual([
    '2026-01-01',
    '2026-02-01',
  ]);
  expect(column(await preview('Date / Feb-26', { months: 'days', year: 2025 }), 'day')).toEqual([
    '2025-02-26',
  ]);
});

test('a word in the middle of a list is not its heading', async () => {
  expect((await preview('Lamp / Rug / Box / Stuff / Hat', COUNTED)).things).toBe(5);
});

test('sheets with different columns can be imported together', async () => {
  const file = workbookOf({
    Loft: [
      ['Date', 'Item', 'Qty'],
      ['2026-02-13', 'Cups', 6],
    ],
    Shed: [['Shed'], ['Name', 'When'], ['Saw', '2026-02-14']],
  });
  const plan = await (await openImportApp()).preview(file, { worksheet: 'all' });
  expect(thingsOf(plan)).toMatchObject([
    { day: '2026-02-13', name: 'Cups', quantity: 6 },
    { day: '2026-02-14', name: 'Saw', quantity: 1 },
  ]);
});
