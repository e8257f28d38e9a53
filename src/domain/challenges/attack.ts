import { type Day, daysBetween } from '../days';
import type { BaseStatus, RunCounts } from './counts';

export const ATTACK_TARGET = { min: 5, max: 200 } as const;

export interface AttackPlan {
  categoryId: string;
  target: number;
  /** The last day that counts. */
  deadline: Day | null;
}

export interface AttackStatus extends BaseStatus {
  type: 'categoryAttack';
  target: number;
  itemsLeft: number;
  /** Null without a deadline. Both count today. */
  pace: { daysLeft: number; perDay: number } | null;
}

export function attackPace(itemsLeft: number, today: Day, deadline: Day) {
  const daysLeft = Math.max(0, daysBetween(today, deadline) + 1);
  return { daysLeft, perDay: Math.ceil(itemsLeft / Math.max(1, daysLeft)) };
}

export function attackStatus({ run, count, categoryIds }: RunCounts, today: Day): AttackStatus {
  const target = run.target ?? ATTACK_TARGET.min;
  const itemsLeft = Math.max(0, target - count);
  const pace = run.endDay ? attackPace(itemsLeft, today, run.endDay) : null;

  let state: BaseStatus['state'] = 'active';
  if (itemsLeft === 0) state = 'completed';
  else if (categoryIds.length === 0) state = 'abandoned';
  else if (pace?.daysLeft === 0) state = 'failed';

  return {
    type: 'categoryAttack',
    run,
    state,
    live: state === 'active',
    count,
    fraction: Math.min(1, count / target),
    target,
    itemsLeft,
    pace,
  };
}
