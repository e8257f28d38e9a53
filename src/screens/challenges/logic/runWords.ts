import { t } from 'i18next';
import { type Edition, eventOf } from '@/domain/challenges/events';
import { daysMarked, GAME_DAYS, GAME_ITEMS, type GameStatus } from '@/domain/challenges/game';
import { seasonSpan } from '@/domain/challenges/season';
import { awaitsChoice, type RunStatus } from '@/domain/challenges/status';
import type { Run } from '@/domain/records';
import { formatDay, formatNumber } from '@/i18n/format';

export const RUN_ICONS = {
  sprint: 'timer-outline',
  minimalist30: 'grid-outline',
  categoryAttack: 'locate-outline',
  seasonal: 'leaf-outline',
} as const;

export const pair = (first: string, second: string) => t('challenges.pair', { first, second });

export function runName(run: Run): string {
  if (run.categoryName) return t('challenges.attackName', { category: run.categoryName });
  return eventOf(run.eventId)?.title ?? t(`challenges.names.${run.type}`);
}

export const taskText = (eventId: string | null, day: number) =>
  eventOf(eventId)?.tasks[day - 1] ?? t('challenges.season.unknownTask');

/** The line for an event that cannot be joined today. */
export const editionNote = ({ event: { title }, firstDate }: Edition, phase: 'ahead' | 'done') =>
  phase === 'done'
    ? t('challenges.season.completed', { title })
    : t('challenges.season.next', { title, date: formatDay(firstDate, 'dayMonth') });

export function slippedText({ marks }: GameStatus) {
  const missed = daysMarked(marks, 'missed');
  return t('challenges.game.slipped', { count: missed.length, day: missed[0] ?? 1 });
}

export function gameDayText({ day, state, run }: GameStatus) {
  const text = t('challenges.day', { day });
  if (state !== 'failed') return text;
  return pair(text, t(`challenges.game.${run.unofficial ? 'unofficial' : 'ended'}`));
}

/** One line on a run in play. A sprint's countdown is added by its row. */
export function progressText(status: RunStatus): string {
  const { count } = status;
  switch (status.type) {
    case 'sprint':
      return t('common.items', { count });
    case 'minimalist30': {
      if (awaitsChoice(status)) return slippedText(status);
      const more = status.day - status.todayCount;
      return pair(
        gameDayText(status),
        more > 0 ? t('challenges.game.moreToday', { count: more }) : t('challenges.game.doneToday'),
      );
    }
    case 'categoryAttack': {
      const figures = t('common.xOfY', { x: count, y: status.target });
      if (!status.pace) return figures;
      return pair(figures, t('challenges.attack.daysLeft', { count: status.pace.daysLeft }));
    }
    case 'seasonal': {
      const { day, length, taskCount, run } = status;
      const figures = t('challenges.season.doneOf', { x: count, y: taskCount });
      if (day > length) return pair(t('challenges.season.lateDays'), figures);
      const today = run.completedDays.includes(day) ? 'ticked' : 'waiting';
      return pair(pair(t('challenges.day', { day }), t(`challenges.season.${today}`)), figures);
    }
  }
}

/** What a run was played towards; a sprint has no such figure. */
function targetOf(run: Run): number | null {
  if (run.type === 'minimalist30') return GAME_ITEMS;
  return run.type === 'seasonal' ? seasonSpan(run).taskCount : run.target;
}

/** The words that follow an ended run's result, such as "of 465 items". */
export function unitText(run: Run): string {
  const count = targetOf(run);
  if (count === null) return t('challenges.summary.items', { count: run.result ?? 0 });
  if ((run.result ?? 0) > count) return t('challenges.summary.itemsPast', { count });
  return t(`challenges.summary.${run.type === 'seasonal' ? 'tasksOf' : 'itemsOf'}`, { count });
}

export function verdictText({ type, state, unofficial }: Run): string {
  if (state === 'completed') return t('challenges.verdicts.completed');
  if (state !== 'failed') return t('challenges.verdicts.abandoned');
  if (type === 'categoryAttack') return t('challenges.verdicts.attackFailed');
  if (type === 'seasonal') return t('challenges.verdicts.seasonEnded');
  return t(`challenges.verdicts.${unofficial ? 'unofficial' : 'gameFailed'}`);
}

/** Seen through to the end, with something to show for it. */
export function isFinish(run: Run): boolean {
  if (!run.result || run.state !== 'failed') return !!run.result && run.state === 'completed';
  if (run.type === 'seasonal') return run.result * 2 >= seasonSpan(run).taskCount;
  return run.unofficial && run.completedDays.includes(GAME_DAYS);
}

/** `otherBest` is the best of the other sprints. */
export function cheerText(run: Run, otherBest: number): string {
  const cheer = (() => {
    if (!run.result) return run.type === 'sprint' ? 'emptySprint' : 'none';
    if (run.state !== 'completed') return isFinish(run) && run.unofficial ? 'unofficial' : 'some';
    if (run.type === 'sprint') {
      return otherBest === 0 ? 'firstSprint' : run.result > otherBest ? 'newBest' : 'sprint';
    }
    return ({ minimalist30: 'game', categoryAttack: 'attack', seasonal: 'season' } as const)[
      run.type
    ];
  })();
  return t(`challenges.summary.cheers.${cheer}`);
}

export const resultText = (run: Run) => `${formatNumber(run.result ?? 0)} ${unitText(run)}`;
