import { t } from 'i18next';
import type { Day } from '@/domain/days';
import { formatDay } from '@/i18n/format';

/** "1 Jan to 9 Jul 2027", or one date when they are the same. */
export function datesText(first: Day, last: Day) {
  if (first >= last) return formatDay(last);
  const sameYear = first.slice(0, 4) === last.slice(0, 4);
  return t('progress.dates', {
    first: formatDay(first, sameYear ? 'short' : 'full'),
    last: formatDay(last),
  });
}
