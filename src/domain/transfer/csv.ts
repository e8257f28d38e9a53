import Papa from 'papaparse';
import { type Catalog, categoryOf, tagsOf } from '../catalog';
import type { Day } from '../days';
import type { ItemDetails } from '../items';
import type { Item } from '../records';

const BYTE_ORDER_MARK = '\ufeff';
const NEWLINE = '\r\n';
/**
 * papaparse's own pattern misses text that has a line break in it. Text that already looks escaped
 * is escaped too, so that an import can tell the two apart.
 */
const FORMULA_START = /^'*[=+\-@\t\r]/;

/** A cell without the apostrophe that kept it from being read as a formula. */
export const unescapeCell = (cell: string) =>
  cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;

export const csvFileName = (day: Day) => `declutter-${day}.csv`;

const nameOf = ({ name }: { name: string }) => name;

type Cell = (item: Item, catalog: Catalog, uncategorised: string) => unknown;

/** Each field's heading and cell, in order. Null leaves a field out. */
const FIELDS: Record<'id' | keyof ItemDetails, [heading: string, Cell] | null> = {
  id: ['id', (item) => item.id],
  day: ['date', (item) => item.day],
  name: ['name', (item) => item.name],
  quantity: ['quantity', (item) => item.quantity],
  categoryId: [
    'category',
    (item, catalog, none) => categoryOf(catalog, item.categoryId)?.name ?? none,
  ],
  outcome: ['outcome', (item) => item.outcome],
  tagIds: ['tags', (item, catalog) => tagsOf(catalog, item.tagIds).map(nameOf).join(';')],
  note: ['note', (item) => item.note],
  beforePhoto: null,
  afterPhoto: null,
};
const COLUMNS = Object.values(FIELDS).filter((column) => column !== null);

export const CSV_HEADINGS = COLUMNS.map(([heading]) => heading);
export const CSV_START = BYTE_ORDER_MARK + CSV_HEADINGS.join() + NEWLINE;

/** One record for each item, each ending in a line break, so that pages can be joined. */
export function csvRecords(items: readonly Item[], catalog: Catalog, uncategorised: string) {
  if (items.length === 0) return '';
  const rows = items.map((item) => COLUMNS.map(([, cell]) => cell(item, catalog, uncategorised)));
  return Papa.unparse(rows, { newline: NEWLINE, escapeFormulae: FORMULA_START }) + NEWLINE;
}
