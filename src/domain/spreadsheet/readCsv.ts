import Papa from 'papaparse';
import { findHeadingRow, HEADING_SEARCH_ROWS } from './headings';
import { checkLimit, isFilled, type Pause, refuseSpreadsheet, type Worksheet } from './worksheet';

const OPENING_LENGTH = 32_768;
const PIECE_LENGTH = 131_072;
/** Shared, since a sheet that was formatted to its end is saved with a million of them. */
const EMPTY_ROW: string[] = [];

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

/** Parses a piece at a time. A row that a piece cuts short is left for the next one. */
export async function readCsv(text: string, pause: Pause): Promise<Worksheet> {
  const dialect = dialectOf(text);
  const rows: string[][] = [];
  let filled = 0;
  for (let at = 0, length = PIECE_LENGTH; at < text.length;) {
    const more = at + length < text.length;
    const piece = more ? text.slice(at, at + length) : text.slice(at).trimEnd();
    const { data, errors, meta }: Papa.ParseResult<string[]> = new Papa.Parser(dialect).parse(
      piece,
      0,
      more,
    );
    const broken = errors.find(({ row = 0 }) => row < data.length);
    if (broken) refuseSpreadsheet({ code: 'openQuote', row: rows.length + (broken.row ?? 0) + 1 });
    for (const row of data) {
      const cells = row.map((cell) => cell.trim());
      rows.push(isFilled(cells) ? cells : EMPTY_ROW);
      if (rows.at(-1) !== EMPTY_ROW) filled++;
    }
    checkLimit('rows', filled - HEADING_SEARCH_ROWS);
    checkLimit('cells', rows.length);
    if (!more) break;
    at += meta.cursor;
    length = data.length > 0 ? PIECE_LENGTH : length * 2;
    await pause(at / text.length);
  }
  return { name: '', rows };
}
