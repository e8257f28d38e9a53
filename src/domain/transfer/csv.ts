import Papa from 'papaparse';
import { type Catalog, categoryOf, tagsOf } from '../catalog';
import type { Day } from '../days';
import { ITEM_FIELD_NAMES, ITEM_FIELDS, type FieldType } from '../itemFields';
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

/** A field of any other type is written as it is. */
const CELLS: Partial<Record<FieldType, Cell>> = {
  category: (item, catalog, none) => categoryOf(catalog, item.categoryId)?.name ?? none,
  tags: (item, catalog) => tagsOf(catalog, item.tagIds).map(nameOf).join(';'),
};

const COLUMNS: [heading: string, Cell][] = [['id', (item) => item.id]];
for (const field of ITEM_FIELD_NAMES) {
  const { csv, type } = ITEM_FIELDS[field];
  if (csv) COLUMNS[csv[0]] = [csv[1], CELLS[type] ?? ((item) => item[field])];
}

export const CSV_HEADINGS = COLUMNS.map(([heading]) => heading);

export const CSV_START = BYTE_ORDER_MARK + CSV_HEADINGS.join() + NEWLINE;

/** One record for each item, each ending in a line break, so that pages can be joined. */
export function csvRecords(items: readonly Item[], catalog: Catalog, uncategorised: string) {
  if (items.length === 0) return '';
  const rows = items.map((item) => COLUMNS.map(([, cell]) => cell(item, catalog, uncategorised)));
  return Papa.unparse(rows, { newline: NEWLINE, escapeFormulae: FORMULA_START }) + NEWLINE;
}
