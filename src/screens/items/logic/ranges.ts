import { t } from 'i18next';
import { type Day, startOfWeek, type Weekday } from '@/domain/days';
import type { DayRange } from '@/domain/itemFilter';
import { formatDay } from '@/i18n/format';
import { dayName } from '@/i18n/phrases';

export interface QuickRange extends DayRange {
  id: string;
  label: string;
}

export const quickRanges = (today: Day, weekStart: Weekday): QuickRange[] => [
  { id: 'any', label: t('items.filters.anyTime') },
  { id: 'today', label: t('common.today'), from: today, to: today },
  { id: 'week', label: t('items.filters.thisWeek'), from: startOfWeek(today, weekStart) },
  { id: 'month', label: t('items.filters.thisMonth'), from: `${today.slice(0, 7)}-01` },
  { id: 'year', label: t('items.filters.thisYear'), from: `${today.slice(0, 4)}-01-01` },
];

/** Undefined when the range is open at both ends. */
export function rangeText({ from, to }: DayRange, today: Day): string | undefined {
  const date = (day: Day) =>
    formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'short' : 'full');
  if (from && from === to) return dayName(from, today);
  if (from && to) return t('items.filters.between', { from: date(from), to: date(to) });
  if (from) return t('items.filters.since', { day: date(from) });
  return to && t('items.filters.until', { day: date(to) });
}
