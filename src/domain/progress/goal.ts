import { addDays, type Day, daysBetween, LAST_DAY } from '../days';
import type { Goal } from '../records';

/** There is one goal, with the same id on every device. */
export const GOAL_ID = 'goal';

/** Re-pacing is offered to someone who is behind by this many days of an even pace. */
const FAR_BEHIND_DAYS = 5;

export type GoalPlan = Pick<Goal, 'target' | 'startDay' | 'endDay'>;

export interface GoalProgress {
  record: Goal;
  count: number;
  /** The part of `count` that is dated today. */
  todayCount: number;
  /** The part of `count` that is dated before the pace starts. */
  paceCount: number;
}

export type GoalStatus =
  | { phase: 'reached' | 'ended' }
  | {
      phase: 'running';
      /** Items ahead of (positive) or behind (negative) an even pace. */
      lead: number;
      share: number;
      /** Items a day, after today, that reach the target. Null on the last day. */
      perDay: number | null;
    };

export const isWithin = ({ startDay, endDay }: Omit<GoalPlan, 'target'>, day: Day) =>
  startDay <= day && day <= endDay;

/** The day on which the goal was set or last re-paced, unless that lies outside it. */
export const paceStart = (goal: Goal) =>
  goal.paceDay && isWithin(goal, goal.paceDay) ? goal.paceDay : goal.startDay;

/** The straight line to the target. */
function evenPace({ record, paceCount }: GoalProgress) {
  const from = { day: paceStart(record), count: paceCount };
  return { from, items: record.target - paceCount, days: daysBetween(from.day, record.endDay) + 1 };
}

/** Today is still open: behind is measured from last night, ahead from tonight. */
function leadOn(goal: GoalProgress, today: Day) {
  const { count } = goal;
  const { from, items, days } = evenPace(goal);
  const daysGone = Math.max(0, daysBetween(from.day, today));
  const dueLastNight = from.count + Math.floor((items * daysGone) / days);
  const dueTonight = from.count + Math.ceil((items * (daysGone + 1)) / days);
  return Math.min(0, count - dueLastNight) + Math.max(0, count - dueTonight);
}

/** What was left as today began, spread over the days left. It stays put all day. */
export const todaysShare = ({ record, count, todayCount }: GoalProgress, today: Day) =>
  Math.max(
    0,
    Math.ceil((record.target - count + todayCount) / (daysBetween(today, record.endDay) + 1)),
  );

export function goalStatus(goal: GoalProgress, today: Day): GoalStatus {
  const { record, count } = goal;
  if (count >= record.target) return { phase: 'reached' };
  if (today > record.endDay) return { phase: 'ended' };
  const left = record.target - count;
  const daysAfter = daysBetween(today, record.endDay);
  return {
    phase: 'running',
    lead: leadOn(goal, today),
    share: todaysShare(goal, today),
    perDay: daysAfter > 0 ? Math.ceil(left / daysAfter) : null,
  };
}

export function needsRepacing(goal: GoalProgress | null, today: Day) {
  const status = goal && goalStatus(goal, today);
  if (!goal || status?.phase !== 'running') return false;
  const { items, days } = evenPace(goal);
  return -status.lead >= Math.floor(Math.max(1, (FAR_BEHIND_DAYS * items) / days));
}

/** The same target at the same daily rate, from today, and so with a later end. */
export function repaced(goal: GoalProgress, today: Day): GoalPlan {
  const { target, startDay } = goal.record;
  const { items, days } = evenPace(goal);
  const left = target - goal.count + goal.todayCount;
  const daysNeeded = Math.max(1, Math.ceil((left * days) / Math.max(1, items)));
  const endDay = addDays(today, Math.min(daysNeeded - 1, daysBetween(today, LAST_DAY)));
  return { target, startDay, endDay };
}
