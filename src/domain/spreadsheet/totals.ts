import { cellOf, columnsOf, type Line } from './table';
import { TOTAL_LABEL, TOTAL_PART, TOTAL_WORD, wordKey } from './words';

/** Tells one sheet's totals from its things. It is given each row in turn, with its figure if any. */
export function createTotalsCheck() {
  // A spreadsheet sums only the figures, and a person also counts the rows without one.
  const above = { figures: 0, things: 0, rows: 0, described: 0 };
  let atLastTotal = { ...above };
  const isSum = (figure: number | null, of: 'figures' | 'things') =>
    above.rows > 1 && (figure === above[of] || figure === above[of] - atLastTotal[of]);

  function isTotal(line: Line, figure: number | null, described: boolean) {
    const { table, index, cells } = line;
    if (table.ownExport && described && cellOf(line, 'id')) return false;
    if (columnsOf(table, 'quantity').some((one) => table.sums?.has(`${index},${one.index}`)))
      return true;
    // Beside a name or a date, the word belongs to a note or to another table.
    const labels = table.columns
      .filter(({ role }) => !described || (role !== 'note' && role !== 'none'))
      .map((column) => cells[column.index] ?? '')
      .filter((text) => TOTAL_PART.test(text));
    if (labels.some((text) => TOTAL_LABEL.test(wordKey(text)))) return true;
    const standsOut = !described && above.described * 2 > above.rows;
    const mayBe = standsOut || labels.some((text) => TOTAL_WORD.test(text));
    return mayBe && (isSum(figure, 'figures') || isSum(figure, 'things'));
  }

  return (line: Line, figure: number | null) => {
    const described = !!(cellOf(line, 'date') || cellOf(line, 'name'));
    const total = isTotal(line, figure, described);
    if (total) atLastTotal = { ...above };
    else if (figure || cellOf(line, 'name')) {
      above.figures += figure || 0;
      above.things += (figure ?? 1) || 0;
      above.rows++;
      if (described) above.described++;
    }
    return total;
  };
}
