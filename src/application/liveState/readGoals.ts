import { addDays } from '@/domain/days';
import { isWithin, paceStart, type GoalPlan, type GoalProgress } from '@/domain/progress/goal';
import type { Goal, StartingCount } from '@/domain/records';
import type { Tables } from '@/services/types/store';

type Starts = readonly StartingCount[];

export const sumOfStarts = (starts: Starts) => starts.reduce((sum, { count }) => sum + count, 0);

/** A goal counts the items of its days, and each starting count that began on one of them. */
export async function readGoalCount(
  { totals }: Tables,
  goal: Pick<GoalPlan, 'startDay' | 'endDay'>,
  starts: Starts,
) {
  const logged = await totals.between(goal.startDay, goal.endDay);
  return logged + sumOfStarts(starts.filter(({ day }) => isWithin(goal, day)));
}

/** Its count for today is left to the live state, which knows when the day turns. */
export async function readGoal(
  tables: Tables,
  record: Goal,
  starts: Starts,
): Promise<GoalProgress> {
  const beforePace = { startDay: record.startDay, endDay: addDays(paceStart(record), -1) };
  const [count, paceCount] = await Promise.all([
    readGoalCount(tables, record, starts),
    readGoalCount(tables, beforePace, starts),
  ]);
  return { record, count, paceCount, todayCount: 0 };
}
