import { CSV_HEADINGS, unescapeCell } from '../transfer/csv';
import { type Column, findColumns, isEnough, type Role, suggestRoles } from './columns';
import { findHeadingRow } from './headings';
import type { Choice } from './plan.types';
import { type Ask, choicesOf } from './questions';
import { PLACEHOLDER, wordKey } from './words';
import { isFilled, refuseSpreadsheet, type Worksheet } from './worksheet';

/** A sheet, with its headings and what each column holds. */
function tableOf(worksheet: Worksheet) {
  const headingRow = findHeadingRow(worksheet.rows);
  const headings = worksheet.rows[headingRow] ?? [];
  const columns = findColumns(headings, worksheet.rows.slice(headingRow + 1));
  const keys = headings.map(wordKey);
  // The text of the app's own export is read exactly.
  const ownExport = CSV_HEADINGS.every((heading) => keys.includes(heading));
  const doubtful = suggestRoles(columns);
  return { ...worksheet, headingRow, headings, columns, ownExport, doubtful };
}

export type Table = ReturnType<typeof tableOf>;

/** The sheets to read. With more than one that could be meant, none until the user says. */
export function chooseTables(worksheets: readonly Worksheet[], ask: Ask): Table[] {
  const all = worksheets.map(tableOf);
  if (all.every(({ columns }) => columns.length === 0)) refuseSpreadsheet({ code: 'onlyHeadings' });
  if (all.length === 1) return all;
  const usable = all.filter(({ headingRow, columns }) => headingRow >= 0 && isEnough(columns));
  const choices: Choice[] = all.map(({ name }, value) => ({ value, text: name }));
  const chosen = ask({
    topic: 'worksheet',
    choices: usable.length > 1 ? [...choices, ...choicesOf('all')] : choices,
    answer: usable.length === 1 ? all.indexOf(usable[0]!) : undefined,
  });
  return chosen === 'all' ? usable : all.filter((_, index) => index === chosen);
}

/** A filled row of a sheet. */
export interface Line {
  table: Table;
  index: number;
  cells: readonly string[];
  /** Why it is no part of the table. */
  apart?: 'title' | 'headings' | 'extraCells';
}

export function linesOf(table: Table): Line[] {
  const { rows, headingRow, headings } = table;
  function apart(cells: string[], index: number) {
    if (headingRow < 0) return undefined;
    if (index < headingRow) return 'title';
    if (headings.every((heading, at) => heading === (cells[at] ?? ''))) return 'headings';
    // A comma that was not quoted has moved the cells after it.
    return isFilled(cells.slice(headings.length)) ? 'extraCells' : undefined;
  }
  return rows.flatMap((cells, index) =>
    index !== headingRow && isFilled(cells)
      ? { table, index, cells, apart: apart(cells, index) }
      : [],
  );
}

export const columnsOf = ({ columns }: Table, role: Role) =>
  columns.filter((column) => column.role === role);

export function textOf({ table, cells }: Line, { index, role }: Column) {
  const text = unescapeCell(cells[index] ?? '');
  const isExact = table.ownExport || role === 'name' || role === 'note' || role === 'quantity';
  return !isExact && PLACEHOLDER.test(text) ? '' : text;
}

export function cellOf(line: Line, role: Role) {
  const column = line.table.columns.find((one) => one.role === role);
  return column ? textOf(line, column) : '';
}
