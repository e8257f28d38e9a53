import type { RunCounts } from '../challenges/counts';
import { RULES } from '../challenges/rules';
import { addDays, type Day } from '../days';
import { newestFirst } from '../items';
import type { Item } from '../records';
import { isWithin, paceStart, type GoalProgress } from './goal';
import { SHEET_SIZE } from './sheets';
import { extendStreak, type Streak } from './streak';

export type DayTotals = Partial<Record<Day, number>>;

/** Every figure that a +1 moves. Its size does not depend on the length of history. */
export interface Tally {
  total: number;
  /** The part of `total` that was cleared before the app. It has no items and is in no day. */
  startingCount: number;
  /** The last two weeks, and any days just ahead. */
  days: DayTotals;
  /** Newest first, and enough of them to fill a sheet. */
  latest: Item[];
  streak: Streak | null;
  /** The goal whose period holds today, reached or not. */
  goal: GoalProgress | null;
  /** The last one whose period is over. */
  endedGoal: GoalProgress | null;
  /** The runs that are not yet closed, earliest start first. */
  runs: RunCounts[];
  /** What these met today stays met on the ring. */
  closedToday: RunCounts[];
}

/** The tally as it will read once this item is stored. */
export function addToTally(tally: Tally, item: Item, today: Day): Tally {
  const { day, quantity } = item;
  const addToGoal = (goal: GoalProgress | null) =>
    goal && isWithin(goal.record, day)
      ? {
          record: goal.record,
          count: goal.count + quantity,
          paceCount: goal.paceCount + (day < paceStart(goal.record) ? quantity : 0),
          todayCount: goal.todayCount + (day === today ? quantity : 0),
        }
      : goal;
  return {
    ...tally,
    total: tally.total + quantity,
    days: { ...tally.days, [day]: (tally.days[day] ?? 0) + quantity },
    latest: [item, ...tally.latest].sort(newestFirst).slice(0, SHEET_SIZE),
    streak: extendStreak(tally.streak, day),
    goal: addToGoal(tally.goal),
    endedGoal: addToGoal(tally.endedGoal),
    runs: tally.runs.map((counts) => RULES[counts.run.type].addItem(counts, item)),
  };
}

export function weekTotal(days: DayTotals, firstDay: Day): number {
  const nextWeek = addDays(firstDay, 7);
  return Object.entries(days).reduce(
    (sum, [day, total = 0]) => (firstDay <= day && day < nextWeek ? sum + total : sum),
    0,
  );
}
