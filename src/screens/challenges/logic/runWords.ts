import { t } from 'i18next';
import type { Edition } from '@/domain/challenges/events';
import { daysMarked, type GameStatus } from '@/domain/challenges/game';
import type { Run } from '@/domain/records';
import { formatDay } from '@/i18n/format';
import { eventWords } from '@/i18n/phrases';

export const pair = (first: string, second: string) => t('challenges.pair', { first, second });

export function runName(run: Run): string {
  if (run.categoryName) return t('challenges.attackName', { category: run.categoryName });
  return eventWords(run.eventId)?.title ?? t(`challenges.names.${run.type}`);
}

export const taskText = (eventId: string | null, day: number) =>
  eventWords(eventId)?.tasks[day - 1] ?? t('challenges.season.unknownTask');

/** The line for an event that cannot be joined today. */
export function editionNote({ id, firstDate }: Edition, phase: 'ahead' | 'done') {
  const words = { title: eventWords(id)?.title ?? '', date: formatDay(firstDate, 'dayMonth') };
  return t(`challenges.season.${phase === 'done' ? 'completed' : 'next'}`, words);
}

export function slippedText({ marks }: GameStatus) {
  const missed = daysMarked(marks, 'missed');
  return t('challenges.game.slipped', { count: missed.length, day: missed[0] ?? 1 });
}

export function gameDayText({ day, state, run }: GameStatus) {
  const text = t('challenges.day', { day });
  if (state !== 'failed') return text;
  return pair(text, t(`challenges.game.${run.unofficial ? 'unofficial' : 'ended'}`));
}
