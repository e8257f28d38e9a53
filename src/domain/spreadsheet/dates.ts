import { addDays, type Day, isDay } from '../days';
import { withWesternDigits } from '../numbers';
import { foldForSearch } from '../text';
import { MONTHS } from './words';

const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const TIME = /(?:^|t|,?\s+(?:at\s+)?)\d{1,2}(?::\d\d|\s*[ap]m).*$/i;
/** Spreadsheets store a date as the number of days since this one. */
const SERIAL_START = '1899-12-30';

/** A date's numbers as written, with the month apart when it is a name. */
interface Parts {
  numbers: string[];
  month?: number;
  /** Only with dashes do people put a year of two digits first. */
  dashes?: boolean;
}

function partsOf(cell: string): Parts | null {
  const text = withWesternDigits(cell).replace(/^'/, '').replace(TIME, '');
  if (/^\d{5}([.,]\d+)?$/.test(text)) {
    return { numbers: addDays(SERIAL_START, parseInt(text, 10)).split('-') };
  }
  const compact = /^(\d{4})(\d\d)(\d\d)$/.exec(text);
  if (compact) return { numbers: compact.slice(1) };

  const numbers = text.match(/\d+/g) ?? [];
  const words = text.split(/[\d\s.,/-]+/).map(foldForSearch);
  // From the end, since a weekday comes first and the French "mardi" begins like March.
  const month = words
    .reverse()
    .filter((word) => word.length >= 3)
    .map((word) => MONTHS.findIndex((names) => names.some((name) => name.startsWith(word))) + 1)
    .find(Boolean);
  if (month) return numbers.length === 1 || numbers.length === 2 ? { numbers, month } : null;
  const fits = numbers.length === 3 || (numbers.length === 2 && /\d[/-]\d|\d\.\d+\./.test(text));
  return fits ? { numbers, dashes: text.includes('-') } : null;
}

function dayFrom(year = '', month = '', date = ''): Day | null {
  const century = year.length === 2 ? (year < '70' ? '20' : '19') : '';
  const day = `${century}${year}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`;
  return isDay(day) ? day : null;
}

/** The day that a cell names under each order. `year` stands in where it has none. */
export interface Readings extends Record<DateOrder, Day | null> {
  lacksYear: boolean;
}

export function readDate(cell: string, year: number): Readings {
  const { numbers = [], month, dashes } = partsOf(cell) ?? {};
  const lacksYear = numbers.length === (month ? 1 : 2);
  const [first = '', second, third = `${year}`] = numbers;
  const always = (day: Day | null) => ({
    dayFirst: day,
    monthFirst: day,
    yearFirst: day,
    lacksYear: lacksYear && day !== null,
  });
  if (month && first.length === 4) return always(dayFrom(first, `${month}`, second));
  if (month) return always(dayFrom(second ?? third, `${month}`, first));
  if (first.length === 4) return always(dayFrom(first, second, third));
  return {
    dayFirst: dayFrom(third, second, first),
    monthFirst: dayFrom(third, first, second),
    yearFirst: dashes ? dayFrom(first, second, third) : null,
    lacksYear,
  };
}

/** Stands in for a missing year, since every day of the calendar is in it. */
export const LEAP_YEAR = 2000;
const isReadable = (readings: Readings) => DATE_ORDERS.some((order) => readings[order]);

export const looksLikeDate = (cell: string) => isReadable(readDate(cell, LEAP_YEAR));

/** Asked when the file does not settle the order of day and month. */
interface OrderQuestion {
  example: string;
  /** What the example is under each order. Null when it is no date that way. */
  choices: { value: DateOrder; day: Day | null; lacksYear: boolean }[];
}

/** The one order that reads every date of a file, or the question that settles it. */
export function settleOrder(dates: ReadonlyMap<string, Readings>): DateOrder | OrderQuestion {
  const readable = [...dates].filter(([, readings]) => isReadable(readings));
  const fitsAll = DATE_ORDERS.filter((order) => readable.every(([, days]) => days[order]));
  const orders = fitsAll.length
    ? fitsAll
    : DATE_ORDERS.filter((order) => order !== 'yearFirst' || readable.some(needsYearFirst));
  const [first = 'dayFirst'] = orders;
  const differing = readable.filter(([, days]) => orders.some((one) => days[one] !== days[first]));
  const shown = differing.find(([, days]) => orders.every((one) => days[one])) ?? differing[0];
  if (!shown) return first;
  const [example, days] = shown;
  return {
    example,
    choices: orders.map((order) => ({ value: order, day: days[order], lacksYear: days.lacksYear })),
  };
}

const needsYearFirst = ([, { dayFirst, monthFirst }]: [string, Readings]) =>
  !dayFirst && !monthFirst;
