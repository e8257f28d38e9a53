import { t } from 'i18next';
import type { Day } from '@/domain/days';
import type { Mood } from '@/domain/journal/content';
import { formatDay } from '@/i18n/format';

export const moodName = (mood: number) => t(`journal.moods.level${mood as Mood}`);

/** "Saturday 6 March", with the year when that is not the year of `today`. */
export const dayTitle = (day: Day, today = day) =>
  t('journal.dayTitle', {
    weekday: formatDay(day, 'weekday'),
    date: formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'full'),
  });
