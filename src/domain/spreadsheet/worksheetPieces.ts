const ROW_START = /<(?:\w+:)?row[\s>]/g;
const ROWS_END = /<\/(?:\w+:)?sheetData>/g;
/** The number of a row, or the one in a cell's address. */
const ROW_NUMBER = /(<(?:\w+:)?(?:row|c)\s[^>]*?\br=["'][A-Z]*)(\d+)/g;

function indexOf(pattern: RegExp, xml: string, from: number) {
  pattern.lastIndex = from;
  return pattern.exec(xml)?.index ?? xml.length;
}

/** A sheet's XML with no rows. */
export const EMPTY_WORKSHEET = '<worksheet><sheetData/></worksheet>';

/**
 * Cuts a sheet's XML between rows, into sheets of about `length` characters. The rows of each are
 * numbered from 1, and `rowsAbove` says where they belong.
 */
export function* piecesOf(xml: string, length: number) {
  const start = indexOf(ROW_START, xml, 0);
  const end = indexOf(ROWS_END, xml, start);
  for (let from = start; from < end;) {
    const to = Math.min(end, indexOf(ROW_START, xml, from + length));
    let rowsAbove: number | undefined;
    const rows = xml.slice(from, to).replace(ROW_NUMBER, (_, before: string, number: string) => {
      rowsAbove ??= Number(number) - 1;
      return before + (Number(number) - rowsAbove);
    });
    yield { xml: xml.slice(0, start) + rows + xml.slice(end), rowsAbove, size: to - from };
    from = to;
  }
}
