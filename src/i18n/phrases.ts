import i18next, { t } from 'i18next';
import { type Day, daysBetween } from '@/domain/days';
import type { Problem } from '@/domain/forms';
import { formatDay } from './format';

/** "Today", "Yesterday", or the date, with its year when that is not this year. */
export function dayName(day: Day, today: Day): string {
  const ago = daysBetween(day, today);
  if (ago === 0) return t('common.today');
  if (ago === 1) return t('common.yesterday');
  return formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'weekdayShort' : 'weekdayFull');
}

export function problemText(problem: Problem | undefined): string | undefined {
  if (problem?.code === 'wholeNumber') return t('problems.wholeNumber', problem);
  if (problem?.code === 'tooLong') return t('problems.tooLong', problem);
  return problem && t(`problems.${problem.code}`);
}

/** What went wrong, in words a user can act on where the cause is known. */
export function causeText(error: unknown): string {
  const message = error instanceof Error ? error.message : String(error);
  if (/disk is full|quota|no space|ENOSPC/i.test(message)) return t('common.storageFull');
  // In a browser, SQLite reports a full quota in these words.
  if (/disk I\/O error|unable to open database/i.test(message)) return t('common.storageRefused');
  if (/needs https/.test(message)) return t('startup.needsHttps');
  return message.replace(/^(Error: )+/, '');
}

/** "Your 4th hundred". */
export const sheetName = (nth: number) => t('home.sheet', { nth });

type EventText = { title: string; blurb: string; tasks: string[] };

/** Takes an id such as `spring-2027`. Undefined for an event that only a later release knows. */
export const eventText = (eventId: string | null): EventText | undefined =>
  i18next.getResource(i18next.language, 'translation', `events.${eventId?.replace(/-\d+$/, '')}`);
