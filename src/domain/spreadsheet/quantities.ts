import { withWesternDigits } from '../numbers';

/** The mark between a number and its fraction. The other one groups thousands. */
export type DecimalMark = '.' | ',';

const AROUND = /^['+x×\s]+|\s*(x|×|items?|things?|pcs?\.?|pieces?)$/gi;
const PATTERNS = {
  '.': /^(\d+|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.0*)?$/,
  ',': /^(\d+|[1-9]\d{0,2}(?:\.\d{3})+)(?:,0*)?$/,
};

export const figureOf = (cell: string) =>
  withWesternDigits(cell)
    .replace(AROUND, '')
    .replace(/(\d)[\s'’٬](?=\d{3}(\D|$))/g, '$1');

/** Null unless the cell is a whole number of zero or more. */
export function readQuantity(cell: string, decimal: DecimalMark): number | null {
  const figure = figureOf(cell);
  const other = decimal === '.' ? ',' : '.';
  // The file's mark matters only where the cell can be read both ways, as "1.200" can.
  const mark = /^[1-9]\d{0,2}[.,]\d{3}$/.test(figure) || PATTERNS[decimal].test(figure);
  const whole = PATTERNS[mark ? decimal : other].exec(figure)?.[1];
  return whole === undefined ? null : Number(whole.replace(/\D/g, ''));
}

export const isQuantity = (cell: string) =>
  readQuantity(cell, '.') !== null || readQuantity(cell, ',') !== null;
