import { unescapeCell } from '../transfer/csv';
import { alignWorksheets } from './alignWorksheets';
import { type Column, type Field, isEnough, layoutOf } from './columns';
import { findHeadingRow } from './headings';
import type { Answers, LeftOut, Questions, Source } from './plan.types';
import { checkLimit, isFilled, type Worksheet } from './worksheet';

/** The sheets to read. With more than one that could be meant, none until the user says. */
export function chooseWorksheets(worksheets: readonly Worksheet[], answer: Answers['worksheet']) {
  const all = worksheets.map((worksheet, index) => ({ ...worksheet, index }));
  const headed = all.filter(({ rows }) => findHeadingRow(rows) >= 0);
  const usable = headed.filter(
    (worksheet) => all.length === 1 || isEnough(layoutOf([worksheet]).columns),
  );
  const likely = usable.length > 0 ? usable : all;
  const question: Questions['worksheet'] =
    all.length > 1
      ? { choices: all.map(({ index, name }) => ({ index, name })), all: usable.length > 1 }
      : undefined;
  const worksheet = answer ?? (likely.length === 1 ? likely[0]?.index : undefined);
  const chosen =
    worksheet === 'all' ? alignWorksheets(usable) : all.filter(({ index }) => index === worksheet);
  return { question, worksheet, chosen };
}

const PLACEHOLDER = /^([-–—?]+|#?n\/?a|none|null|nan)$/i;

/** The rows under the headings, and their cells by field. */
export function openTable(worksheets: readonly Worksheet[], fields: Answers['fields'] = {}) {
  const layout = layoutOf(worksheets);
  const columns = layout.columns.map((column): Column => {
    const field = fields[column.index];
    return field === undefined ? column : { ...column, field };
  });
  const rows: Source[] = [];
  const leftOut: LeftOut[] = [];
  for (const { name: worksheet, rows: all } of worksheets) {
    const headingRow = findHeadingRow(all);
    const headings = all[headingRow];
    all.forEach((cells, index) => {
      if (index === headingRow || !isFilled(cells)) return;
      const source = { worksheet, row: index + 1, cells };
      if (index < headingRow) leftOut.push({ ...source, reason: 'title' });
      else if (headings?.every((heading, at) => heading === (cells[at] ?? ''))) {
        leftOut.push({ ...source, reason: 'headings' });
      } else if (
        headings &&
        cells.length > headings.length &&
        isFilled(cells.slice(headings.length))
      ) {
        // A comma that was not quoted has moved the cells after it.
        leftOut.push({ ...source, reason: 'extraCells' });
      } else rows.push(source);
    });
  }
  checkLimit('rows', rows.length);

  const byField = new Map<Field | null, Column[]>();
  for (const column of columns)
    byField.set(column.field, [...(byField.get(column.field) ?? []), column]);
  const columnsOf = (field: Field) => byField.get(field) ?? [];

  function textOf({ cells }: Source, { index, field }: Column) {
    const text = unescapeCell(cells[index] ?? '');
    const isWords =
      layout.ownExport || field === 'name' || field === 'note' || field === 'quantity';
    return !isWords && PLACEHOLDER.test(text) ? '' : text;
  }

  function cell(source: Source, field: Field) {
    const column = byField.get(field)?.[0];
    return column ? textOf(source, column) : '';
  }

  return { ...layout, columns, rows, leftOut, columnsOf, textOf, cell };
}

export type Table = ReturnType<typeof openTable>;
