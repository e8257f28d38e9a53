import { t } from 'i18next';
import type { Edition } from '@/domain/challenges/events';
import type { GameStatus } from '@/domain/challenges/game';
import type { Day } from '@/domain/days';
import type { Run } from '@/domain/records';
import { formatDay } from '@/i18n/format';
import { eventText } from '@/i18n/phrases';

export const pair = (first: string, second: string) => t('challenges.pair', { first, second });

export function runName(run: Run): string {
  if (run.type === 'categoryAttack' && run.categoryName)
    return t('challenges.attackName', { category: run.categoryName });
  return eventText(run.eventId)?.title ?? t(`challenges.names.${run.type}`);
}

export const taskText = (eventId: string | null, day: number) =>
  eventText(eventId)?.tasks[day - 1] ?? t('challenges.season.unknownTask');

/** The line for an event that cannot be joined today. */
export function editionNote({ id, firstDate }: Edition, phase: 'ahead' | 'done') {
  const values = { title: eventText(id)?.title ?? '', date: formatDay(firstDate, 'dayMonth') };
  return t(`challenges.season.${phase === 'done' ? 'completed' : 'next'}`, values);
}

export const dateRange = (from: Day, to: Day) =>
  t('challenges.dateRange', { from: formatDay(from, 'short'), to: formatDay(to, 'short') });

export function gameDayText({ day, unofficial }: GameStatus) {
  const text = t('challenges.day', { day });
  return unofficial ? pair(text, t('challenges.game.unofficial')) : text;
}

/** Undefined unless the run beat a best that was there to beat. */
export const newBestText = (count: number, earlierBest: number) =>
  earlierBest > 0 && count > earlierBest
    ? t('challenges.summary.cheers.newBest', { count: count - earlierBest })
    : undefined;
