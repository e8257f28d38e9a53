import Papa from 'papaparse';
import { type Catalog, categoryOf, tagsOf } from '../catalog';
import type { Day } from '../days';
import type { Item } from '../records';

const BYTE_ORDER_MARK = '\ufeff';
const NEWLINE = '\r\n';
/** papaparse's own pattern misses text that has a line break in it. */
const FORMULA_START = /^[=+\-@\t\r]/;

export const csvFileName = (day: Day) => `declutter-${day}.csv`;

export const CSV_START = `${BYTE_ORDER_MARK}id,date,name,quantity,category,outcome,tags,note${NEWLINE}`;

/** One record for each item, each ending in a line break, so that pages can be joined. */
export function csvRecords(items: readonly Item[], catalog: Catalog): string {
  if (items.length === 0) return '';
  const rows = items.map((item) => [
    item.id,
    item.day,
    item.name,
    item.quantity,
    categoryOf(catalog, item.categoryId)?.name ?? 'Uncategorised',
    item.outcome,
    tagsOf(catalog, item.tagIds)
      .map(({ name }) => name)
      .join(';'),
    item.note,
  ]);
  return Papa.unparse(rows, { newline: NEWLINE, escapeFormulae: FORMULA_START }) + NEWLINE;
}
