import { addDays, type Day, daysBetween, LAST_DAY } from '../days';
import type { Goal } from '../records';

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

export const isSamePlan = (a: GoalPlan, b: GoalPlan) =>
  a.target === b.target && a.startDay === b.startDay && a.endDay === b.endDay;

/**
 * Gives each goal its place. The last to take effect is the one that runs, so a planned goal takes over
 * on its first day, and two devices that each set one agree. `begun` is latest first.
 */
export function arrangeGoals(goals: readonly Goal[], today: Day) {
  const inOrder = [...goals].sort(
    (a, b) =>
      daysBetween(paceStart(a), paceStart(b)) ||
      b.updatedAt - a.updatedAt ||
      (a.id < b.id ? 1 : -1),
  );
  const begun = inOrder.filter(({ startDay }) => startDay <= today);
  const standing = begun.filter(({ replaced }) => !replaced);
  const [latest] = standing;
  return {
    begun,
    current: latest && today <= latest.endDay ? latest : undefined,
    lastEnded: standing.find(({ endDay }) => endDay < today),
    planned: inOrder.filter(({ startDay, replaced }) => startDay > today && !replaced).reverse(),
  };
}

/** The straight line to the target: so many things in so many days, from a day and a count. */
export function evenPace({ record, paceCount }: Pick<GoalProgress, 'record' | 'paceCount'>) {
  const from = { day: paceStart(record), count: paceCount };
  return { from, items: record.target - paceCount, days: daysBetween(from.day, record.endDay) + 1 };
}

export type Pace = ReturnType<typeof evenPace>;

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

export const REPACINGS = ['date', 'rate'] as const;

/** What re-pacing keeps. */
export type Repacing = (typeof REPACINGS)[number];

/** The goal with its pace starting today. Keeping the daily rate moves its end. */
export function repaced(goal: GoalProgress, keeping: Repacing, today: Day): GoalProgress {
  const { items, days } = evenPace(goal);
  const paceCount = goal.count - goal.todayCount;
  const left = goal.record.target - paceCount;
  const daysNeeded = Math.max(1, Math.ceil((left * days) / Math.max(1, items)));
  const endDay =
    keeping === 'date'
      ? goal.record.endDay
      : addDays(today, Math.min(daysNeeded - 1, daysBetween(today, LAST_DAY)));
  return { ...goal, paceCount, record: { ...goal.record, endDay, paceDay: today } };
}
