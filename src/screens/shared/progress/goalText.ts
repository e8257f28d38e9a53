import { t } from 'i18next';
import type { GoalPlan } from '@/domain/progress/goal';
import { formatDay } from '@/i18n/format';

/** "2,027 in 2027" for a calendar year, and otherwise "365 by 5 Jan 2028". */
export function goalName({ target, startDay, endDay }: GoalPlan) {
  const year = startDay.slice(0, 4);
  return startDay === `${year}-01-01` && endDay === `${year}-12-31`
    ? t('goals.presets.year', { target, year })
    : t('goals.name', { target, day: formatDay(endDay) });
}

export function paceText(lead: number) {
  if (lead === 0) return t('goals.onPace');
  return t(lead > 0 ? 'goals.ahead' : 'goals.behind', { count: Math.abs(lead) });
}
