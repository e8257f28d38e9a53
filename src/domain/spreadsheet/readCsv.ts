import Papa from 'papaparse';
import { findHeadingRow, HEADING_SEARCH_ROWS } from './headings';
import { checkLimit, isFilled, refuseSpreadsheet, type Worksheet } from './worksheet';

const OPENING_LENGTH = 32_768;
/** A sheet that was formatted to its end is saved with a million empty rows. */
const MOST_LINES = 1_100_000;

/** A title above the headings misleads papaparse, so it is asked about the heading line alone. */
function dialectOf(text: string) {
  const opening = text.slice(0, OPENING_LENGTH);
  const guess = (part: string) => Papa.parse<string[]>(part, { skipEmptyLines: 'greedy' });
  const whole = guess(opening);
  const lines = opening.split(/[\r\n]+/, HEADING_SEARCH_ROWS).map(guess);
  const { data, meta, errors } =
    lines[findHeadingRow(lines.map((line) => line.data[0] ?? []))] ?? whole;
  const oneColumn = data.length > 0 && errors.some(({ code }) => code === 'UndetectableDelimiter');
  return {
    // In a file of one column, a comma is part of the text.
    delimiter: oneColumn ? Papa.UNIT_SEP : meta.delimiter,
    // Cells are trimmed, so this also reads CRLF, and a file that mixes the two.
    newline: whole.meta.linebreak === '\r' ? ('\r' as const) : ('\n' as const),
  };
}

/** Quotes a cell that only begins with a quotation, such as `"Dune" paperback`, which papaparse refuses. */
function quoteWhole(text: string, delimiter: string) {
  const cell = new RegExp(`(^|[${delimiter}\\r\\n])((?:"[^"]*")+)([^${delimiter}\\r\\n]*)`, 'g');
  return text.replace(cell, (whole, before: string, quoted: string, rest: string) =>
    rest.trim() && !/[\r\n]/.test(quoted)
      ? `${before}"${(quoted + rest).replace(/"/g, '""')}"`
      : whole,
  );
}

export function readCsv(text: string): Worksheet {
  const dialect = dialectOf(text);
  const rows: string[][] = [];
  let filled = 0;
  Papa.parse<string[]>(quoteWhole(text.trimEnd(), dialect.delimiter), {
    ...dialect,
    step({ data, errors }) {
      if (errors[0]) refuseSpreadsheet({ code: 'openQuote', row: rows.length + 1 });
      rows.push(data.map((cell) => cell.trim()));
      if (isFilled(rows.at(-1)!)) filled++;
      checkLimit('rows', rows.length > MOST_LINES ? Infinity : filled - HEADING_SEARCH_ROWS);
    },
  });
  return { name: '', rows };
}
