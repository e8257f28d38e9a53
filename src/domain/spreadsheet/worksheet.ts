import { LIMITS } from '../limits';
import { MEGABYTE } from '../transfer/refusal';

/** One table of a file, as trimmed text. Row n of the user's spreadsheet is `rows[n - 1]`. */
export interface Worksheet {
  /** Empty for a CSV file. */
  name: string;
  rows: string[][];
  /** The indexes of the rows that a workbook hides. */
  hidden?: ReadonlySet<number>;
  /** The cells whose formula sums their own column, as "row,column" from 0. */
  sums?: ReadonlySet<string>;
}

/** Long work awaits this often, with how far it is from 0 to 1. It stops the work by throwing. */
export type Pause = (fraction: number) => Promise<void>;

export const SPREADSHEET_LIMITS = {
  bytes: 50 * MEGABYTE,
  rows: 100_000,
  workbookRows: 50_000,
  /** After large quantities are split. */
  items: 1_000_000,
  startingCount: LIMITS.startingCount,
} as const;

/** Why a file cannot be imported. Screens turn it into a sentence. */
export type SpreadsheetRefusal =
  | { code: 'empty' | 'photo' | 'backup' | 'oldWorkbook' | 'otherSpreadsheet' }
  | { code: 'notASheet' | 'damaged' | 'tooManyCells' | 'onlyHeadings' | 'unsavedFormulas' }
  | { code: 'otherFile'; extension: string }
  | { code: 'openQuote'; row: number }
  | { code: 'overLimit'; limit: keyof typeof SPREADSHEET_LIMITS };

export class RefusedSpreadsheet extends Error {
  readonly refusal: SpreadsheetRefusal;

  constructor(refusal: SpreadsheetRefusal) {
    super(JSON.stringify(refusal));
    this.refusal = refusal;
  }
}

export function refuseSpreadsheet(refusal: SpreadsheetRefusal): never {
  throw new RefusedSpreadsheet(refusal);
}

export function checkLimit(limit: keyof typeof SPREADSHEET_LIMITS, amount: number) {
  if (amount > SPREADSHEET_LIMITS[limit]) refuseSpreadsheet({ code: 'overLimit', limit });
}

export const isFilled = (cells: readonly string[]) => cells.some(Boolean);

const ROWS_AT_ONCE = 250;

/** Visits a long list with pauses. */
export async function eachInTurn<T>(list: readonly T[], pause: Pause, visit: (one: T) => void) {
  for (let at = 0; at < list.length; at += ROWS_AT_ONCE) {
    list.slice(at, at + ROWS_AT_ONCE).forEach((one) => visit(one));
    await pause(at / list.length);
  }
}

/** The pause for one stage of longer work, which runs between two fractions of the whole. */
export const stage =
  (pause: Pause, from: number, to: number): Pause =>
  (fraction) =>
    pause(from + (to - from) * fraction);

/** "A" for column 0. */
export const letterOf = (index: number): string =>
  (index >= 26 ? letterOf(Math.floor(index / 26) - 1) : '') +
  String.fromCharCode(65 + (index % 26));
