import { isomorphicDecode, isomorphicEncode } from '@exodus/bytes/encoding-lite.js';
import { zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { utcDayOf } from '../days';
import type { ByteSource } from '../transfer/bytes';
import { MEGABYTE } from '../transfer/refusal';
import { unpack, type ZipEntry } from '../transfer/zipReader';
import { HEADING_SEARCH_ROWS } from './headings';
import { checkLimit, type Pause, refuseSpreadsheet, type Worksheet, stage } from './worksheet';
import { EMPTY_WORKSHEET, piecesOf } from './worksheetPieces';

/** The most rows that are allowed, in a dozen columns, unpack to less than this. */
const UNPACKED_BYTES = 300 * MEGABYTE;
/** Real workbooks unpack to between 5 and 30 times their size. A small one may do more. */
const SWELLING = 100;
const SMALL_BYTES = 10 * MEGABYTE;
/** The library cannot pause, so a sheet's XML that is longer than this is given to it in pieces. */
const PIECE_LENGTH = 500_000;
const CELLS_AT_ONCE = 5000;

const NEEDED_PART = /^xl\/(?!drawings|charts|pivot|theme|calcChain).*\.xml(\.rels)?$/;
const SHEET_DATA = /<(?:\w+:)?sheetData[\s/>]/;
/** The address of a cell that is not empty. */
const FILLED_CELL =
  /<(?:\w+:)?c [^>]*?\br="([A-Z]+)(\d+)"[^>]*?(?:[^/>]>|>)(?=\s*<(?!\/|(?:\w+:)?c ))/g;

/** The library reads "#DIV/0!" as an empty cell, which would count as 1. It is made text instead. */
const ERROR_CELL = /(<(?:\w+:)?c [^>]*?\bt=)"e"/g;

const columnNumber = (letters: string) =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** A sheet that is too large must be refused before it is held in memory as rows. */
async function measure(xml: string, rest: () => Promise<void>) {
  let [filled, rows, lastRow, lastColumn] = [0, 0, '0', ''];
  for (const [, column = '', row = ''] of xml.matchAll(FILLED_CELL)) {
    if (++filled % CELLS_AT_ONCE === 0) await rest();
    if (row !== lastRow) checkLimit('rows', ++rows - HEADING_SEARCH_ROWS);
    lastRow = row;
    const wider = column.length - lastColumn.length;
    if (wider > 0 || (wider === 0 && column > lastColumn)) lastColumn = column;
  }
  return { rows, cells: Number(lastRow) * columnNumber(lastColumn) };
}

/** The library gives a date as that time in UTC, which can be a hair before the second meant. */
const cellText = (cell: unknown) =>
  cell instanceof Date ? utcDayOf(cell.getTime() + 500) : String(cell ?? '');

/** The XML of a workbook's parts by path. It has a character for each byte, which is far quicker on a phone. */
type Parts = Record<string, string>;

async function unpackParts(source: ByteSource, entries: readonly ZipEntry[], pause: Pause) {
  const needed = entries.filter(({ name }) => NEEDED_PART.test(name));
  const size = needed.reduce((sum, entry) => sum + entry.size, 0);
  if (size > Math.max(SMALL_BYTES, source.size * SWELLING)) refuseSpreadsheet({ code: 'swollen' });
  if (size > UNPACKED_BYTES) refuseSpreadsheet({ code: 'overLimit', limit: 'cells' });

  const parts: Parts = {};
  const total = { bytes: 0, rows: 0, cells: 0 };
  const rest = () => pause(total.bytes / size);
  for (const entry of needed) {
    const bytes = (await unpack(source, entry, rest)) ?? refuseSpreadsheet({ code: 'damaged' });
    total.bytes += bytes.length;
    await rest();
    const xml = isomorphicDecode(bytes);
    parts[entry.name] = xml.includes(' t="e"') ? xml.replace(ERROR_CELL, '$1"str"') : xml;
    const { rows, cells } = await measure(xml, rest);
    checkLimit('rows', (total.rows += rows) - HEADING_SEARCH_ROWS);
    checkLimit('cells', (total.cells += cells));
  }
  return parts;
}

/**
 * The library unzips large parts in a Worker, which phones lack, and trusts their stated sizes.
 * So it is given the parts already unpacked, in an archive without compression.
 */
function readParts(parts: Parts): Promise<Worksheet[]> {
  const files = Object.entries(parts).map(([path, xml]) => [path, isomorphicEncode(xml)] as const);
  return readXlsxFile(zipSync(Object.fromEntries(files), { level: 0, mtime: '2000-01-01' }))
    .then((worksheets) =>
      worksheets.map(({ sheet: worksheet, data }) => ({
        name: worksheet,
        rows: data.map((row) => row.map(cellText)),
      })),
    )
    .catch(() => refuseSpreadsheet({ code: 'damaged' }));
}

const lengthOf = (parts: [string, string][]) => parts.reduce((sum, [, xml]) => sum + xml.length, 0);

function append({ rows }: Worksheet, more: readonly string[][], rowsAbove = rows.length) {
  if (more.length === 0) return;
  if (rowsAbove < rows.length) refuseSpreadsheet({ code: 'damaged' });
  while (rows.length < rowsAbove) rows.push([]);
  for (const row of more) rows.push(row);
}

/** As the library does for a sheet that it reads whole. */
function padRows({ rows }: Worksheet) {
  const width = rows.reduce((widest, row) => Math.max(widest, row.length), 0);
  for (const row of rows) while (row.length < width) row.push('');
}

export async function readWorkbook(source: ByteSource, entries: readonly ZipEntry[], pause: Pause) {
  const parts = Object.entries(await unpackParts(source, entries, stage(pause, 0, 0.3)));
  const allSheets = parts.filter(([, xml]) => SHEET_DATA.test(xml));
  const long = allSheets.filter(([, xml]) => xml.length > PIECE_LENGTH);
  const without = (worksheets: typeof parts): Parts =>
    Object.fromEntries([...parts, ...worksheets.map(([path]) => [path, EMPTY_WORKSHEET])]);
  await pause(0.3);
  const worksheets = await readParts(without(long));

  // The shared strings and styles are read again with each piece, so no piece is shorter than they are.
  const pieceLength = Math.max(PIECE_LENGTH, lengthOf(parts) - lengthOf(allSheets));
  let done = 0;
  for (const [path, whole] of long) {
    for (const { xml, rowsAbove, size } of piecesOf(whole, pieceLength)) {
      await pause(0.3 + (0.7 * done) / lengthOf(long));
      const found = await readParts({ ...without(allSheets), [path]: xml });
      found.forEach(({ rows }, nth) => append(worksheets[nth]!, rows, rowsAbove));
      done += size;
    }
  }
  worksheets.forEach(padRows);
  await pause(1);
  return worksheets;
}
