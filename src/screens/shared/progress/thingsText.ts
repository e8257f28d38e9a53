import { t } from 'i18next';
import type { Things } from '@/application/progress/selection';
import type { Days, Selection } from '@/domain/progress/selection';
import { spanOfSquare } from '@/domain/progress/wall';
import { formatDay } from '@/i18n/format';
import { sheetName } from '@/i18n/phrases';
import { goalName } from './goalText';

/** "1 Jan to 9 Jul 2027", or one date when they are the same. */
export function datesText({ from, to }: Days) {
  if (from >= to) return formatDay(to);
  const sameYear = from.slice(0, 4) === to.slice(0, 4);
  return t('progress.dates', {
    first: formatDay(from, sameYear ? 'short' : 'full'),
    last: formatDay(to),
  });
}

/** "May 2027", "2027", "2,027 in 2027" or "All time". */
export function periodName({ selection: { period }, days, goal }: Things) {
  if (period === 'month') return formatDay(days.from, 'month');
  if (period === 'year') return days.from.slice(0, 4);
  if (period === 'all') return t('progress.allTime');
  return goal ? goalName(goal) : t('progress.noGoal');
}

/** "Your 4th hundred", or "Things 1,001 to 2,000" for a square of a large wall. */
export function squareName({ period, number = 1, unit = 1 }: Selection) {
  const { from, to } = spanOfSquare(number, unit, Infinity);
  if (unit > 1) return t('progress.wall.part', { first: from + 1, last: to });
  return period === 'goal' ? t('progress.goalSheet', { nth: number }) : sheetName(number);
}
