import type { Catalog } from '@/domain/catalog';
import { addDays, type Day } from '@/domain/days';
import { isWithin, paceStart, type GoalPlan } from '@/domain/progress/goal';
import { SHEET_SIZE } from '@/domain/progress/sheets';
import type { Tally } from '@/domain/progress/tally';
import type { StartingCount } from '@/domain/records';
import type { Settings } from '@/domain/settings';
import { overlap, type Tables, type Topic } from '@/services/types/store';
import { readCatalog } from './readCatalog';
import { readOpenRuns } from './readRuns';

export interface Snapshot {
  settings: Settings;
  catalog: Catalog;
  /** The goal's count for today is left to the live state, which knows when the day turns. */
  tally: Tally;
}

const sumOf = (starts: readonly StartingCount[]) =>
  starts.reduce((sum, { count }) => sum + count, 0);

/** A goal counts the items of its days, and each starting count that began on one of them. */
export async function readGoalCount(
  { totals }: Tables,
  goal: Pick<GoalPlan, 'startDay' | 'endDay'>,
  starts: readonly StartingCount[],
) {
  const logged = await totals.between(goal.startDay, goal.endDay);
  return logged + sumOf(starts.filter(({ day }) => isWithin(goal, day)));
}

async function readGoal(tables: Tables, starts: Promise<StartingCount[]>): Promise<Tally['goal']> {
  const [record] = await tables.records.live('goal');
  if (!record) return null;
  const beforePace = { startDay: record.startDay, endDay: addDays(paceStart(record), -1) };
  const [count, paceCount] = await Promise.all([
    readGoalCount(tables, record, await starts),
    readGoalCount(tables, beforePace, await starts),
  ]);
  return { record, count, paceCount, todayCount: 0 };
}

/** The reads do not depend on each other, so they are sent together. */
async function readTally(tables: Tables, today: Day): Promise<Tally> {
  const { records, totals } = tables;
  const readingStarts = records.live('startingCount');
  const [overall, starts, days, latest, goal, runs] = await Promise.all([
    // Tomorrow too: an item logged further east can be dated a day ahead of this device.
    totals.overall(addDays(today, 1)),
    readingStarts,
    totals.byDay(addDays(today, -7), addDays(today, 7)),
    totals.latestItems(SHEET_SIZE),
    readGoal(tables, readingStarts),
    readOpenRuns(tables),
  ]);
  const startingCount = sumOf(starts);
  const total = overall.total + startingCount;
  return { total, startingCount, streak: overall.streak, days, latest, goal, runs };
}

/** The parts that depend on the changed topics, or all of them when none are named. */
export async function readSnapshot(
  tables: Tables,
  today: Day,
  changed?: ReadonlySet<Topic>,
): Promise<Partial<Snapshot>> {
  const isStale = (...topics: Topic[]) => !changed || overlap(topics, changed);
  const [settings, catalog, tally] = await Promise.all([
    isStale('settings') && tables.settings.read(),
    isStale('category', 'tag') && readCatalog(tables),
    isStale('item', 'startingCount', 'goal', 'run', 'category') && readTally(tables, today),
  ]);
  return { ...(settings && { settings }), ...(catalog && { catalog }), ...(tally && { tally }) };
}
