import { type Day, daysBetween } from '../days';
import { looksLikeDate } from './dates';

/** For a cell that may name only a month, such as "Jan 2026" or "Feb-26": that month's first day. */
export function firstOfMonth(cell: string): string | null {
  const [, name, year, shortYear] =
    /^([^\d\s'’-]+)(?:[\s,-]+(\d{4})|(?:-|\s?['’])(\d\d))$/.exec(cell) ?? [];
  if (name) return looksLikeDate(`1 ${name}`) ? `1 ${name} ${year ?? shortYear}` : null;
  const iso = cell.replace(/^(\d\d?)\/(\d{4})$/, '$2-$1');
  return /^\d{4}-\d\d?$/.test(iso) ? `${iso}-01` : null;
}

const HALF_YEAR = 183;
/** The share of steps that may go the wrong way in a list that is otherwise in order. */
const MOST_OUT_OF_ORDER = 1 / 4;

/**
 * For dates with no year, all read in one year: how many years each is from the first. A list in
 * order of date, up or down, changes year where it jumps half a year the other way.
 */
export function yearsFromFirst(days: readonly Day[]): number[] {
  const gaps = days.map((day, index) => daysBetween(days[index - 1] ?? day, day));
  const count = (way: number) =>
    gaps.filter((gap) => gap * way > 0 && Math.abs(gap) < HALF_YEAR).length;
  const way = count(1) >= count(-1) ? 1 : -1;
  const inOrder = count(-way) <= (count(1) + count(-1)) * MOST_OUT_OF_ORDER;
  let years = 0;
  return gaps.map((gap) => (inOrder && gap * way <= -HALF_YEAR ? (years += way) : years));
}
