import { addDays, type Day, daysBetween, LAST_DAY } from '../days';
import type { Goal } from '../records';

/** There is one goal, with the same id on every device. */
export const GOAL_ID = 'goal';

/** Re-pacing is offered to someone who is behind by this many days of an even pace. */
const FAR_BEHIND_DAYS = 5;

export type GoalPlan = Pick<Goal, 'target' | 'startDay' | 'endDay' | 'pace'>;

export interface GoalProgress {
  record: Goal;
  count: number;
  /** The part of `count` that is dated today. */
  todayCount: number;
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

export const isWithin = ({ startDay, endDay }: GoalPlan, day: Day) =>
  startDay <= day && day <= endDay;

/** The even pace. A fresh start that an edit has put outside the goal no longer applies. */
function evenPace(goal: GoalPlan) {
  const { target, startDay, endDay, pace } = goal;
  const applies = pace && isWithin(goal, pace.day) && pace.count < target;
  const from = applies ? pace : { day: startDay, count: 0 };
  return { from, items: target - from.count, days: daysBetween(from.day, endDay) + 1 };
}

/** Today is still open: behind is measured from last night, ahead from tonight. */
export function leadOn(goal: GoalPlan, count: number, today: Day) {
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
    lead: leadOn(record, count, today),
    share: todaysShare(goal, today),
    perDay: daysAfter > 0 ? Math.ceil(left / daysAfter) : null,
  };
}

export function needsRepacing(goal: GoalProgress | null, today: Day) {
  const status = goal && goalStatus(goal, today);
  if (!goal || status?.phase !== 'running') return false;
  const { items, days } = evenPace(goal.record);
  return -status.lead >= Math.floor(Math.max(1, (FAR_BEHIND_DAYS * items) / days));
}

/** The same target at the same daily rate, from today, and so with a later end. */
export function repaced({ record, count, todayCount }: GoalProgress, today: Day): GoalPlan {
  const { target, startDay } = record;
  const { items, days } = evenPace(record);
  const pace = { day: today, count: count - todayCount };
  const daysNeeded = Math.max(1, Math.ceil(((target - pace.count) * days) / items));
  const endDay = addDays(today, Math.min(daysNeeded - 1, daysBetween(today, LAST_DAY)));
  return { target, startDay, endDay, pace };
}
