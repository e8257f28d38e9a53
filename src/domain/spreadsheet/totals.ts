import { cellOf, columnsOf, type Line } from './table';
import { TOTAL_LABEL, TOTAL_PART, TOTAL_WORD, wordKey } from './words';

/** Tells one sheet's totals from its things. It is given each row in turn, with its figure if any. */
export function createTotalsCheck() {
  const above = { rows: 0, dated: true, named: false };
  // A spreadsheet sums only the figures, and a person also counts the rows without one.
  const [figures, things] = [
    { all: 0, atTotal: 0 },
    { all: 0, atTotal: 0 },
  ];
  const sums = [figures, things];

  function isTotal(line: Line, figure: number | null, date: string, name: string) {
    const { table, index, cells } = line;
    if (table.ownExport && date && cellOf(line, 'id')) return false;
    if (columnsOf(table, 'quantity').some((one) => table.sums?.has(`${index},${one.index}`)))
      return true;
    // Beside a name or a date, the word belongs to a note or to another table.
    const labels = table.columns
      .filter(({ role }) => !(name || date) || (role !== 'note' && role !== 'none'))
      .map((column) => cells[column.index] ?? '')
      .filter((text) => TOTAL_PART.test(text));
    if (labels.some((text) => TOTAL_LABEL.test(wordKey(text)))) return true;
    const isSum =
      above.rows > 1 && sums.some(({ all, atTotal }) => figure === all || figure === all - atTotal);
    const lacksDate = above.rows > 0 && above.dated && !date;
    if (labels.some((text) => TOTAL_WORD.test(text))) return isSum || lacksDate;
    return isSum && (lacksDate || (above.named && !name && !date));
  }

  return (line: Line, figure: number | null) => {
    const [date, name] = [cellOf(line, 'date'), cellOf(line, 'name')];
    if (isTotal(line, figure, date, name)) {
      for (const sum of sums) sum.atTotal = sum.all;
      return true;
    }
    if (!figure && !name) return false;
    figures.all += figure || 0;
    things.all += (figure ?? 1) || 0;
    above.rows++;
    above.named ||= !!name;
    // Where some rows leave the date to the row above, a missing one says nothing.
    above.dated &&= !!date;
    return false;
  };
}
