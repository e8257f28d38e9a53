import type { RunCounts } from '../challenges/counts';
import type { StatusOf } from '../challenges/rules';
import { statusOf } from '../challenges/status';
import type { Day } from '../days';
import type { Run } from '../records';

type ByTheDay = 'minimalist30' | 'categoryAttack' | 'seasonal';

/** How the newest run of a type will stand on a day, if nothing more is logged. */
export function statusOn<T extends ByTheDay>(runs: readonly RunCounts[], type: T, day: Day) {
  const counts = runs.filter(({ run }) => run.type === type && run.startDay <= day).at(-1);
  // These types go by the day alone, so any moment will do.
  return counts && (statusOf(counts, { today: day, now: counts.run.startedAt }) as StatusOf<T>);
}

export interface EventTask {
  run: Run;
  /** Its number within the event. */
  day: number;
  done: boolean;
}

/** A joined event's task for a day. The late days after the last task have none. */
export function taskOn(runs: readonly RunCounts[], day: Day): EventTask | null {
  const event = statusOn(runs, 'seasonal', day);
  if (!event || event.day > event.length) return null;
  return { run: event.run, day: event.day, done: event.run.completedDays.includes(event.day) };
}

/** What a day still asks for. */
export type Need =
  | { kind: 'gameDay'; day: number; left: number }
  | { kind: 'waitingGame'; day: number }
  | { kind: 'task' }
  | { kind: 'oneThing' };

/**
 * Null once the day is done: the game's target met and the event's task ticked or, with neither,
 * one thing logged. After a missed day the game is only said to be waiting, which names no debt.
 */
export function needOn(runs: readonly RunCounts[], logged: number, day: Day): Need | null {
  const game = statusOn(runs, 'minimalist30', day);
  const task = taskOn(runs, day);
  const waiting: Need | null = game?.resumeDay
    ? { kind: 'waitingGame', day: game.resumeDay }
    : null;

  if (game?.live && game.todayCount < game.day) {
    return { kind: 'gameDay', day: game.day, left: game.day - game.todayCount };
  }
  if (task) return task.done ? null : { kind: 'task' };
  return logged > 0 ? null : (waiting ?? { kind: 'oneThing' });
}
