import { type Day, daysBetween } from '../days';
import type { Goal } from '../records';

/** There is one goal, with the same id on every device. */
export const GOAL_ID = 'goal';

export type GoalStatus =
  | { phase: 'reached' | 'ended' }
  | {
      phase: 'running';
      /** Items ahead of (positive) or behind (negative) an even pace. */
      lead: number;
      /** Items a day that reach the target, counting today. */
      perDay: number;
    };

export function goalStatus(goal: Goal, count: number, today: Day): GoalStatus {
  if (count >= goal.target) return { phase: 'reached' };
  if (today > goal.endDay) return { phase: 'ended' };
  const length = daysBetween(goal.startDay, goal.endDay) + 1;
  const daysGone = Math.max(0, daysBetween(goal.startDay, today));
  // Today is still open: behind is measured from last night, ahead from tonight.
  const dueLastNight = Math.floor((goal.target * daysGone) / length);
  const dueTonight = Math.ceil((goal.target * (daysGone + 1)) / length);
  return {
    phase: 'running',
    lead: Math.min(0, count - dueLastNight) + Math.max(0, count - dueTonight),
    perDay: Math.ceil((goal.target - count) / (length - daysGone)),
  };
}
