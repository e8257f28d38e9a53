import { isomorphicDecode, isomorphicEncode } from '@exodus/bytes/encoding-lite.js';
import { zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { utcDayOf } from '../days';
import type { ByteSource } from '../transfer/bytes';
import { MEGABYTE } from '../transfer/refusal';
import { unpack, type ZipEntry } from '../transfer/zipReader';
import { HEADING_SEARCH_ROWS } from './headings';
import { checkLimit, type Pause, refuseSheet, type Sheet } from './sheet';

/** The most rows that are allowed, in a dozen columns, unpack to less than this. */
const UNPACKED_BYTES = 300 * MEGABYTE;
/** Real workbooks unpack to between 5 and 30 times their size. A small one may do more. */
const SWELLING = 100;
const SMALL_BYTES = 10 * MEGABYTE;

const NEEDED_PART = /^xl\/(?!drawings|charts|pivot|theme|calcChain).*\.xml(\.rels)?$/;
/** The address of a cell that is not empty. */
const FILLED_CELL =
  /<(?:\w+:)?c [^>]*?\br="([A-Z]+)(\d+)"[^>]*?(?:[^/>]>|>)(?=\s*<(?!\/|(?:\w+:)?c ))/g;

/** The library reads "#DIV/0!" as an empty cell, which would count as 1. It is made text instead. */
const ERROR_CELL = /(<(?:\w+:)?c [^>]*?\bt=)"e"/g;

const columnNumber = (letters: string) =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** The library cannot be interrupted, so a sheet that is too large must be refused ahead of it. */
function measure(xml: string) {
  let [rows, lastRow, lastColumn] = [0, '0', ''];
  for (const [, column = '', row = ''] of xml.matchAll(FILLED_CELL)) {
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

/**
 * The library unzips large parts in a Worker, which phones lack, and trusts their stated sizes.
 * So it is given the parts already unpacked, in an archive without compression.
 */
async function repack(source: ByteSource, entries: readonly ZipEntry[], pause: Pause) {
  const needed = entries.filter(({ name }) => NEEDED_PART.test(name));
  const size = needed.reduce((sum, entry) => sum + entry.size, 0);
  if (size > Math.max(SMALL_BYTES, source.size * SWELLING)) refuseSheet({ code: 'swollen' });
  if (size > UNPACKED_BYTES) refuseSheet({ code: 'overLimit', limit: 'cells' });

  const parts: Record<string, Uint8Array> = {};
  const total = { bytes: 0, rows: 0, cells: 0 };
  for (const entry of needed) {
    const bytes = (await unpack(source, entry)) ?? refuseSheet({ code: 'damaged' });
    await pause((total.bytes += bytes.length) / size / 2);
    // A character for each byte is enough to find markup, and far quicker on a phone.
    const xml = isomorphicDecode(bytes);
    parts[entry.name] = xml.includes(' t="e"')
      ? isomorphicEncode(xml.replace(ERROR_CELL, '$1"str"'))
      : bytes;
    const { rows, cells } = measure(xml);
    checkLimit('rows', (total.rows += rows) - HEADING_SEARCH_ROWS);
    checkLimit('cells', (total.cells += cells));
  }
  return zipSync(parts, { level: 0, mtime: '2000-01-01' });
}

export async function readWorkbook(source: ByteSource, entries: readonly ZipEntry[], pause: Pause) {
  const archive = await repack(source, entries, pause);
  await pause(0.5);
  const found = await readXlsxFile(archive)
    .then((sheets) =>
      sheets.map(({ sheet, data }) => ({
        name: sheet,
        rows: data.map((row) => row.map(cellText)),
      })),
    )
    .catch((): Sheet[] => refuseSheet({ code: 'damaged' }));
  await pause(1);
  return found;
}
