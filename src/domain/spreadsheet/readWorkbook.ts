import { readXlsx } from 'hucre/xlsx';
import { utcDayOf } from '../days';
import { MEGABYTE } from '../transfer/refusal';
import type { ZipEntry } from '../transfer/zipReader';
import { HEADING_SEARCH_ROWS } from './headings';
import { checkLimit, isFilled, letterOf, refuseSpreadsheet, type Worksheet } from './worksheet';

type Sheet = Awaited<ReturnType<typeof readXlsx>>['sheets'][number];

/** The most rows that are allowed, in twenty columns, unpack to less than this. */
const UNPACKED_BYTES = 60 * MEGABYTE;
const FIRST_100_COLUMNS = 'A1:CV1048576';

/** The library stops at a tab that is only a chart, and names it. It is then asked for the others. */
async function readSheets(
  bytes: Uint8Array,
  charts: number,
  skipped: string[] = [],
): Promise<Sheet[]> {
  try {
    const sheets = ({ name }: { name: string }) => !skipped.includes(name);
    return (await readXlsx(bytes, { sheets, range: FIRST_100_COLUMNS })).sheets;
  } catch (error) {
    const chart = /missing worksheet file for sheet "(.*)"/.exec(String(error))?.[1];
    if (chart && skipped.length < charts) return readSheets(bytes, charts, [...skipped, chart]);
    return refuseSpreadsheet({ code: / cells\)/.test(String(error)) ? 'tooManyCells' : 'damaged' });
  }
}

/** The library gives a date as that time in UTC, which can be a hair before the second meant. */
const cellText = (cell: unknown) =>
  cell instanceof Date ? utcDayOf(cell.getTime() + 500) : String(cell ?? '').trim();

function sumsColumn(formula: string, column: number) {
  const [, from, to] = /SUM\(\$?([A-Z]+)[$\d]*:\$?([A-Z]+)/.exec(formula) ?? [];
  return formula.startsWith('SUBTOTAL(') || (from === to && from === letterOf(column));
}

function worksheetOf({ name, rows: values, merges = [], cells, rowDefs }: Sheet): Worksheet {
  const rows = values.map((row) => row.map(cellText));
  // Merged words and dates hold for each of their rows. A merged figure counts once.
  for (const { startRow, endRow, startCol } of merges) {
    const value = values[startRow]?.[startCol];
    if (typeof value === 'number') continue;
    for (const row of rows.slice(startRow, endRow + 1).filter(isFilled))
      row[startCol] = cellText(value);
  }
  const sums = new Set<string>();
  // A formula that was filled across is written out only in its first cell.
  const sharedSums = new Set<number | undefined>();
  for (const [place, { formula, formulaSharedIndex, value }] of cells ?? []) {
    if (formula === undefined) continue;
    const column = Number(place.split(',')[1]);
    if (formula ? sumsColumn(formula, column) : sharedSums.has(formulaSharedIndex)) {
      sums.add(place);
      sharedSums.add(formulaSharedIndex);
    } else if (value === null) refuseSpreadsheet({ code: 'unsavedFormulas' });
  }
  const hidden = new Set([...(rowDefs ?? [])].flatMap(([row, { hidden }]) => (hidden ? row : [])));
  return { name, rows, sums, hidden };
}

export async function readWorkbook(bytes: Uint8Array, entries: readonly ZipEntry[]) {
  const unpacked = entries.reduce((sum, { size }) => sum + size, 0);
  if (unpacked > UNPACKED_BYTES) refuseSpreadsheet({ code: 'tooManyCells' });
  const charts = entries.filter(({ name }) => /^xl\/chartsheets\/[^/]+$/.test(name));
  const worksheets = (await readSheets(bytes, charts.length)).map(worksheetOf);
  const filled = worksheets.flatMap(({ rows }) => rows.filter(isFilled));
  checkLimit('workbookRows', filled.length - HEADING_SEARCH_ROWS);
  return worksheets;
}
