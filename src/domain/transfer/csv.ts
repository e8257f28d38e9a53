import Papa from 'papaparse';
import { type Catalog, categoryOf, tagsOf } from '../catalog';
import type { Day } from '../days';
import { ITEM_FIELD_NAMES, ITEM_FIELDS, type FieldType, shownValue } from '../itemFields';
import { plainAmount } from '../money';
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

type Cells = (item: Item, catalog: Catalog, uncategorised: string) => unknown[];

/** A field of any other type is written as it is. */
const CELLS: Partial<Record<FieldType, Cells>> = {
  category: (item, catalog, none) => [categoryOf(catalog, item.categoryId)?.name ?? none],
  tags: (item, catalog) => [tagsOf(catalog, item.tagIds).map(nameOf).join(';')],
  flag: (item) => [item.waiting ? 'yes' : null],
  money(item) {
    const money = shownValue(item, 'soldFor');
    return [money && plainAmount(money), money?.currency];
  },
};

const COLUMNS: { headings: string[]; cells: Cells }[] = [
  { headings: ['id'], cells: (item) => [item.id] },
];
for (const field of ITEM_FIELD_NAMES) {
  const { csv, type } = ITEM_FIELDS[field];
  if (!csv) continue;
  const [place, ...headings] = csv;
  COLUMNS[place] = { headings, cells: CELLS[type] ?? ((item) => [shownValue(item, field)]) };
}

/** Every file has the first eight. A `wide` one also says where things went. */
const columnsOf = (wide: boolean) => (wide ? COLUMNS : COLUMNS.slice(0, 8));
const headingsOf = (wide: boolean) => columnsOf(wide).flatMap(({ headings }) => headings);

export const CSV_HEADINGS = headingsOf(false);

export const csvStart = (wide: boolean) => BYTE_ORDER_MARK + headingsOf(wide).join() + NEWLINE;

/** One record for each item, each ending in a line break, so that pages can be joined. */
export function csvRecords(
  items: readonly Item[],
  catalog: Catalog,
  uncategorised: string,
  wide: boolean,
) {
  if (items.length === 0) return '';
  const columns = columnsOf(wide);
  const rows = items.map((item) =>
    columns.flatMap(({ cells }) => cells(item, catalog, uncategorised)),
  );
  return Papa.unparse(rows, { newline: NEWLINE, escapeFormulae: FORMULA_START }) + NEWLINE;
}
