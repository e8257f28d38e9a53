import { addDays, type Day, isDay } from '../days';
import { withWesternDigits } from '../numbers';
import { foldForSearch } from '../text';
import { MONTHS } from './words';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const TIME = /(?:^|t|,?\s+(?:at\s+)?)\d{1,2}(?::\d\d|\s*[ap]m).*$/i;
/** Spreadsheets store a date as the number of days since this one. */
const SERIAL_START = '1899-12-30';
/** Stands in for a missing year, since every day of the calendar is in it. */
const LEAP_YEAR = '2000';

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

/** The day that a cell names under each order. */
export type Readings = Record<DateOrder, Day | null> & { lacksYear: boolean };

export function readDate(cell: string): Readings {
  const { numbers = [], month, dashes } = partsOf(cell) ?? {};
  const lacksYear = numbers.length === (month ? 1 : 2);
  const [first = '', second, third = LEAP_YEAR] = numbers;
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

export const isReadable = (readings: Readings) => DATE_ORDERS.some((order) => readings[order]);

export const looksLikeDate = (cell: string) => isReadable(readDate(cell));
