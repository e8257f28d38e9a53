import { strToU8, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { askedBy, openImportApp, questionOf, reasonsOf, thingsOf } from '../../support/importApp';
import { openTransferApp } from '../../support/transferApp';
import { workbookOf } from '../../support/workbook';

const sample = (name) => readFileSync(`tests/fixtures/sheets/${name}`);
const preview = async (file, answers) => (await openImportApp()).preview(file, answers);
const refusal = async (file) => (await openImportApp()).refusal(file);
const brief = (plan) => thingsOf(plan).map(({ day, name, quantity }) => [day, name, quantity]);

const ROWS = [
  ['Date', 'Item', 'Qty'],
  ['2026-02-13', 'Café jug', '3'],
  ['2026-03-02', 'Gran’s €5 cups, blue', '12'],
];
const RIGHT = [
  ['2026-02-13', 'Café jug', 3],
  ['2026-03-02', 'Gran’s €5 cups, blue', 12],
];
const csv = (rows, delimiter = ',', newline = '\n') =>
  rows
    .map((row) =>
      row.map((cell) => (cell.includes(delimiter) ? `"${cell}"` : cell)).join(delimiter),
    )
    .join(newline);
const utf16 = (text) => Buffer.from(text, 'utf16le');
const windows1252 = (text) => Buffer.from(text.replace('’', '\x92').replace('€', '\x80'), 'latin1');
const TYPED = [ROWS[0], ...RIGHT.map(([day, ...rest]) => [new Date(`${day}T23:30Z`), ...rest])];

test.each([
  ['commas', csv(ROWS)],
  ['semicolons and CRLF', csv(ROWS, ';', '\r\n')],
  ['tabs and CR', csv(ROWS, '\t', '\r')],
  ['mixed line endings', csv(ROWS).replace('\n', '\r\n')],
  ['a byte-order mark', `\ufeff${csv(ROWS)}`],
  ['UTF-16', utf16(`\ufeff${csv(ROWS, '\t')}`)],
  ['big-endian UTF-16', utf16(`\ufeff${csv(ROWS)}`).swap16()],
  ['Windows-1252', windows1252(csv(ROWS, ';'))],
  [
    'Windows-1252 after a long run of ASCII',
    windows1252(csv(ROWS).replace('\n', ',,\n'.repeat(9000))),
  ],
  ['UTF-8 after a long run of ASCII', csv(ROWS).replace('\n', ',,\n'.repeat(9000))],
  ['a title with a comma', `Things gone, 2026\nsep=;\n\n${csv(ROWS, ';')}`],
  ['a row that groups the headings', `Details,,Values\n${csv(ROWS)}`],
  [
    'empty rows and columns',
    csv(
      ROWS.flatMap(([a, b, c]) => [
        ['', a, '', b, c, ''],
        ['', ''],
      ]),
    ),
  ],
  [
    'other headings',
    csv([['DATE REMOVED (dd/mm)', ' item_name ', 'No. of items'], ...ROWS.slice(1)]),
  ],
  ['numbered rows', csv(ROWS.map((row, index) => [index ? `${index}` : '#', ...row]))],
  ['a workbook', workbookOf({ Sheet1: TYPED })],
  ['a workbook from an old Mac', workbookOf({ Sheet1: TYPED }, { date1904: '1' })],
  ['a workbook with a cover', workbookOf({ Notes: [['Notes'], ['Hello']], Empty: [], Log: TYPED })],
])('%s', async (_, file) => {
  const plan = await preview(file);
  expect([brief(plan), askedBy(plan)]).toEqual([RIGHT, []]);
});

test('a workbook from another program gives the rows of its CSV, under the same ids', async () => {
  const app = await openImportApp();
  expect((await app.import(sample('list.xlsx'))).things).toBe(1207);
  expect(Object.values(reasonsOf(await app.preview(sample('list.csv'))))).toEqual(
    Array(5).fill('alreadyHere'),
  );
});

test('a large file lets the screen draw before it is read, and is parsed once', async () => {
  const app = await openImportApp();
  const file = Buffer.from(csv(ROWS).replace('\n', ',,\n'.repeat(40_000)));
  const events = [];
  app.importer.task.status.subscribe(() => setTimeout(() => events.push('drawn')));
  const read = async (at, length) => (events.push('read'), file.subarray(at, at + length));
  const first = await app.preview({ size: file.length, read });
  expect(events[0]).toBe('drawn');
  await app.importer.answer({ rows: { 2: false } });
  expect(app.importer.preview.getState().plan.rows[0].cells).toBe(first.rows[0].cells);
});

test('rows with line breaks are read whole', async () => {
  const rows = Array.from({ length: 3 }, (_, index) => `2026-01-02,"Box ""${index}""\r\nlid",2`);
  const entries = thingsOf(await preview(`Date,Item,Qty\r\n${rows.join('\r\n')}\r\n`));
  expect(entries.map(({ name }) => name)).toEqual(rows.map((_, index) => `Box "${index}"\r\nlid`));
});

test('a plain list needs no headings, and keeps its commas', async () => {
  const plan = await preview('BMX bike\nCups, blue\nLamp\nRug\nNotes\n', {
    undated: 'startingCount',
  });
  expect(thingsOf(plan).map(({ name }) => name)).toEqual([
    'BMX bike',
    'Cups, blue',
    'Lamp',
    'Rug',
    'Notes',
  ]);
  expect(askedBy(plan)).toEqual(['A']);
});

describe('dates', () => {
  const dated = (cells, answers) =>
    preview(`Date;Item\n${cells.map((cell) => `${cell};Lamp`).join('\n')}`, answers);

  test.each([
    ...[
      '13/02/2026',
      '2/13/26',
      '13.2.2026',
      '13-02-2026',
      '2026/2/13',
      '20260213',
      '46066',
      '46066.99',
    ],
    ...[
      '13 Feb 2026',
      '13-FEB-26',
      'February 13th, 2026',
      'Friday, 13 February 2026',
      '13. Februar 2026',
    ],
    ...[
      'Fri 2/13/2026 11:59 PM',
      '2026-02-13T23:30:00-08:00',
      '2026-02-13 00:00:00',
      '٢٠٢٦/٠٢/١٣',
      '2026年2月13日',
    ],
  ])('%s is 13 February', async (cell) => {
    expect((await dated([cell])).span).toEqual(['2026-02-13', '2026-02-13']);
  });

  test('one row settles the order for the whole file', async () => {
    expect((await dated(['03/04/2026', '03/13/2026'])).span).toEqual(['2026-03-04', '2026-03-13']);
    expect(questionOf(await dated(['03/03/2026']), 'order')).toBeUndefined();
  });

  test('a file that has both orders is asked about, and what does not fit is left out', async () => {
    const cells = ['13/02/2026', '02/14/2026'];
    expect((await dated(cells)).waiting).toBe(true);
    expect(reasonsOf(await dated(cells, { order: 'dayFirst' }))).toEqual({ 3: 'badDate' });
  });

  test('a missing year is asked for, and a month alone can be left out', async () => {
    expect(questionOf(await dated(['13-Feb']), 'year')).toMatchObject({ example: '13-Feb' });
    expect((await dated(['13-Feb'], { year: 2025 })).span[0]).toBe('2025-02-13');
    expect(
      reasonsOf(await dated(['Feb 2026', '2026-02', '2026', 'soon'], { months: 'skip' })),
    ).toEqual({
      2: 'badDate',
      3: 'badDate',
      4: 'badDate',
      5: 'badDate',
    });
  });
});

describe('quantities', () => {
  const counted = (cells, answers) =>
    preview(`Date;Qty\n${cells.map((cell) => `2026-01-02;${cell}`).join('\n')}`, answers);

  test.each([
    [['1,200', '3.0'], 1203],
    [['1.200', '3,0'], 1203],
    [['1,200.00', '3.000'], 1203],
    [['1\u202f200', '1’000', '١٢', 'x2', '4 items'], 2218],
  ])('%j add up to %i', async (cells, things) => {
    expect(await counted(cells)).toMatchObject({ things });
  });

  test('3.000 alone is asked about', async () => {
    expect(questionOf(await counted(['3.000']), 'decimal')).toMatchObject({ example: '3.000' });
    expect((await counted(['3.000'], { decimal: '.' })).things).toBe(3);
    expect((await counted(['3.000'], { decimal: ',' })).things).toBe(3000);
  });

  test('a workbook’s error cell is not taken for an empty one', async () => {
    const plan = await preview(
      workbookOf({ A: [ROWS[0], ['2026-01-02', 'Lamp', { error: '#DIV/0!' }]] }),
    );
    expect(reasonsOf(plan)).toEqual({ 2: 'badQuantity' });
  });
});

test('of several sheets with headings, the user picks one or all', async () => {
  const file = workbookOf({ February: ROWS.slice(0, 2), March: [['March'], ROWS[0], ROWS[2]] });
  expect(await preview(file)).toMatchObject({
    waiting: true,
    questions: [{ choices: [{ text: 'February' }, { text: 'March' }, { value: 'all' }] }],
  });
  expect(brief(await preview(file, { worksheet: 1 }))).toEqual(RIGHT.slice(1));
  expect(brief(await preview(file, { worksheet: 'all' }))).toEqual(RIGHT);
});

describe('a file that cannot be imported', () => {
  const padded = (hex) => Buffer.concat([Buffer.from(hex, 'hex'), Buffer.alloc(200)]);
  const cellAt = (column, row) => `<row r="${row}"><c r="${column}${row}"><v>${row}</v></c></row>`;

  test.each([
    ['empty', '', /is empty/],
    ['blank', '\ufeff,,\r\n \r\n', /is empty/],
    ['headings alone', 'Date,Item\n', /no rows under/],
    ['a JPEG', padded('ffd8ffe000104a46494600'), /a photo/],
    ['a PNG', readFileSync('public/icons/icon-192.png'), /a photo/],
    ['an iPhone photo', padded('000000186674797068656963'), /a photo/],
    ['a PDF', '%PDF-1.7\n1 0 obj', /\.pdf file/],
    ['UTF-16 with no mark', utf16(csv(ROWS)), /CSV \(UTF-8\)/],
    ['JSON', '{"items": []}', /not a spreadsheet/],
    ['an .xls file', padded('d0cf11e0a1b11ae1'), /older Office file/],
    ['an .ods file', zipSync({ 'content.xml': strToU8('<a/>') }), /OpenDocument/],
    ['a cut-off workbook', sample('list.xlsx').subarray(0, 3000), /damaged or cut off/],
    ['an open quote', 'Item,Qty\nLamp,1\n"Rug,1\nHat,1', /Row 3 has a quotation mark/],
  ])('%s is named', async (_, file, message) => {
    expect(await refusal(file)).toMatch(message);
  });

  test('a backup is named', async () => {
    expect(await refusal(await (await openTransferApp()).backUp())).toMatch(/is a backup/);
  });

  test('past 50 MB, only its opening is read', async () => {
    let bytesRead = 0;
    const read = async (_, length) => Buffer.alloc((bytesRead += length), 'Lamp,1\n');
    expect(await refusal({ size: 50_000_001, read })).toMatch(/larger than 50 MB/);
    expect(bytesRead).toBeLessThan(10_000);
  });

  test('past 100,000 rows, or 50,000 in a workbook', async () => {
    // Reading stops at the limit, before it comes to the open quotation mark.
    expect(await refusal(`Qty\n${'1\n'.repeat(100_100)}"`)).toMatch(/more than 100,000 rows/);
    const rows = Array.from({ length: 50_100 }, (_, index) => cellAt('A', index + 1));
    expect(await refusal(workbookOf({ A: rows.join('') }, { level: 1 }))).toMatch(/50,000 rows/);
  });

  test('a workbook that unpacks to far more than its size', async () => {
    expect(await refusal(workbookOf({ A: ' '.repeat(60_000_000) }, { level: 1 }))).toMatch(
      /too many cells/,
    );
  });

  test('a workbook with a cell in its far corner', async () => {
    expect(await refusal(workbookOf({ A: cellAt('CV', 1_048_576) }))).toMatch(/too many cells/);
  });
});
