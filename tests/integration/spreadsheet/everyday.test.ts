import { expect, test } from 'vitest';
import {
  askedBy,
  openImportApp,
  questionOf,
  reasonsOf,
  thingsOf,
  withImporter,
} from '../../support/importApp';
import { openTestApp } from '../../support/testApp';
import { workbookOf } from '../../support/workbook';

const lines = (text) => text.replaceAll(' / ', '\n');
const HEADINGS = ['Date', 'Item', 'Qty'];
const [FIRST, THIRD] = [new Date('2026-12-01'), new Date('2026-12-03')];
const LOG = [HEADINGS, [FIRST, 'Bowls', 8], [THIRD, 'Comics', 18]];
const GAME = Array.from(
  { length: 30 },
  (_, n) => `2026-9-${n + 1},${n + 1},${n < 3 ? 'TRUE' : 'FALSE'}`,
);
const sum = (range, value) => [null, null, { formula: `SUM(${range})`, value }];

test.each([
  {
    kind: 'a sum under a column with blanks',
    file: lines(
      'Date,Item,Qty / 2026-10-01,Bowls,8 / 2026-10-02,Iron, / 2026-10-03,Comics,18 / 2026-10-04,Fan, / ,,26',
    ),
    total: 28,
  },
  {
    kind: 'a tab for each month, each with its sum',
    file: workbookOf({
      May: [HEADINGS, [FIRST, 'Pots', 7], sum('C2:C2', 7)],
      June: [HEADINGS, [THIRD, 'Maps', 10], [THIRD, 'Ties', 3], sum('$C$2:$C$3', 13)],
    }),
    answers: { worksheet: 'all' },
    total: 20,
  },
  {
    kind: 'a formula that sums its column, whatever its row says',
    file: workbookOf({
      Log: [
        ...LOG,
        [THIRD, 'So far', { formula: 'SUM(C2:C3)', value: 26 }],
        [THIRD, 'Pens', { formula: 'SUM(D5:E5)', value: 2 }],
      ],
    }),
    total: 28,
  },
  {
    kind: 'a summary beside the list',
    file: lines(
      'Date,Item,Qty,,Overview, / 2026-10-01,Iron,1,,Total things,13 / 2026-10-02,Comics,12,,Goal,100',
    ),
    total: 13,
  },
  {
    kind: 'things marked Keep',
    file: lines(
      'Date,Item,Decision / 2026-10-01,Iron,Sell / 2026-10-01,Harp,Keep / 2026-10-02,Veil,kept / 2026-10-02,Fan,Donate',
    ),
    total: 2,
  },
  {
    kind: 'a game with three days ticked',
    file: ['Date,Items,Done', ...GAME].join('\n'),
    asks: ['only', 'Done'],
    total: 6,
  },
  {
    kind: 'ticks for what is kept',
    file: lines('Date,Item,Keep? / 2026-10-01,Harp,yes / 2026-10-01,Fan,no / 2026-10-01,Iron,'),
    asks: ['only', 'Keep?'],
    total: 2,
  },
  {
    kind: 'hidden rows',
    file: workbookOf(
      { Log: [HEADINGS, ...['Iron', 'Harp', 'Veil', 'Fan'].map((name) => [FIRST, name, 1])] },
      { hidden: [3, 4] },
    ),
    asks: ['remarks'],
    total: 2,
  },
  {
    kind: 'a counter’s export',
    file: lines('Date,Value / 2026-10-01,30 / 2026-10-02,7 / 2026-10-03,5'),
    total: 42,
  },
  {
    kind: 'two dates',
    file: lines(
      'Item,Date added,Date donated / Iron,2018-01-20,2026-12-02 / Fan,2014-06-15,2026-12-04',
    ),
    asks: ['Date added'],
    total: 2,
    items: [{ day: '2026-12-02' }, { day: '2026-12-04' }],
  },
  {
    kind: 'names that begin like dates',
    file: lines(
      'Date,Item / 2026-10-01,4 marbles / 2026-10-02,2 decanters / 2026-10-03,6 novelty mugs',
    ),
    total: 3,
    items: [{ name: '4 marbles' }, { name: '2 decanters' }, { name: '6 novelty mugs' }],
  },
  {
    kind: 'merged cells',
    file: workbookOf(
      {
        Log: [
          ['Date', 'Room', 'Item'],
          [FIRST, 'Kitchen', 'Iron'],
          [null, null, 'Pot'],
          [THIRD, null, 'Jar'],
        ],
      },
      { merges: ['A2:A3', 'B2:B4'] },
    ),
    total: 3,
    items: ['01', '01', '03'].map((date) => ({ day: `2026-12-${date}`, category: 'Kitchen' })),
  },
  {
    kind: 'dates from 1904',
    file: workbookOf({ Log: LOG }, { date1904: 'true' }),
    total: 26,
    items: [{ day: '2026-12-01' }, { day: '2026-12-03' }],
  },
  {
    kind: 'tabs that are charts',
    file: workbookOf({ Pie: null, Log: LOG, Bars: null }),
    total: 26,
  },
  {
    kind: 'dates and times stored as text',
    file: workbookOf({
      Log: [
        [...HEADINGS, 'Time'],
        [{ iso: '2026-12-01' }, 'Bowls', 26, { iso: '08:15:20' }],
      ],
    }),
    total: 26,
    items: [{ day: '2026-12-01' }],
  },
  {
    kind: 'a name that begins with a quotation',
    file: lines('Date,Item,Qty / 2026-10-01,"Emma" hardback,1 / 2026-10-02,"Cups,""best"" set",5'),
    total: 6,
    items: [{ name: '"Emma" hardback' }, { name: 'Cups,"best" set' }],
  },
])('$kind', async ({ file, answers, asks = [], total, items }) => {
  const app = await openImportApp();
  const plan = await app.import(file, answers);
  expect([askedBy(plan), app.total()]).toEqual([asks, total]);
  if (items) expect(await app.shown()).toMatchObject(items);
});

test('formulas with no saved values are named', async () => {
  const file = workbookOf({ Log: [HEADINGS, [FIRST, 'Bowls', { formula: '2*4' }]] });
  expect(await (await openImportApp()).refusal(file)).toMatch(
    /no saved values.*spreadsheet, save it/,
  );
});

test('Polish text is right on a Polish device, and one choice away on another', async () => {
  const file = Buffer.from(
    'Date;Item\n2026-10-01;Lod\xf3wka\n2026-10-01;\xaf\xf3\xb3ty szalik',
    'latin1',
  );
  const polish = withImporter(await openTestApp(), 'pl-PL');
  expect(thingsOf(await polish.preview(file))[1].name).toBe('Żółty szalik');
  const other = await openImportApp();
  const { choices } = questionOf(await other.preview(file), 'codePage');
  const codePage = choices.find(({ text }) => text === 'Żółty szalik').value;
  expect(thingsOf(await other.preview(file, { codePage }))[1].name).toBe('Żółty szalik');
});

test('a tap leaves a row out, or puts one back', async () => {
  const app = await openImportApp();
  const file = lines('Date,Item,Status / 2026-10-01,Iron,sold / 2026-10-02,Harp,keep / ,Fan,Attic');
  const plan = await app.import(file, {
    rows: { 2: false, 3: true },
    outcomes: { attic: 'leaveOut' },
  });
  expect(reasonsOf(plan)).toStrictEqual({ 2: undefined, 4: 'kept' });
  expect(await app.shown()).toMatchObject([{ name: 'Harp', outcome: 'undecided' }]);
});

test('a blank date follows the one above, also when that row is left out', async () => {
  const file = lines(
    'Date,Item,Status / 2026-10-01,Iron, / 2026-10-02,Harp,keep / ,Fan, / 2028-01-01,Cot, / ,Pram,',
  );
  const plan = await (await openImportApp()).preview(file);
  expect(thingsOf(plan)).toMatchObject([{ name: 'Iron' }, { name: 'Fan', day: '2026-10-02' }]);
});
