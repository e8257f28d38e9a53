import type { Catalog } from '@/domain/catalog';
import type { CurrentTime } from '@/domain/challenges/counts';
import { addDays } from '@/domain/days';
import { type GoalPlan, isWithin } from '@/domain/progress/goal';
import { SHEET_SIZE } from '@/domain/progress/sheets';
import type { Tally } from '@/domain/progress/tally';
import type { StartingCount } from '@/domain/records';
import type { Settings } from '@/domain/settings';
import type { Tables } from '@/services/types/store';
import { readCatalog } from '../catalog/readCatalog';
import { readOpenRuns } from '../challenges/openRuns';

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
  goal: GoalPlan,
  starts: readonly StartingCount[],
) {
  const logged = await totals.between(goal.startDay, goal.endDay);
  return logged + sumOf(starts.filter(({ day }) => isWithin(goal, day)));
}

async function readGoal(tables: Tables, starts: Promise<StartingCount[]>): Promise<Tally['goal']> {
  const [record] = await tables.records.live('goal');
  if (!record) return null;
  return { record, count: await readGoalCount(tables, record, await starts), todayCount: 0 };
}

/** The reads do not depend on each other, so they are sent together. */
export async function readSnapshot(tables: Tables, time: CurrentTime): Promise<Snapshot> {
  const { today } = time;
  const { records, totals } = tables;
  const readingCatalog = readCatalog(tables);
  const readingStarts = records.live('startingCount');
  const [settings, catalog, overall, starts, days, latest, goal, runs] = await Promise.all([
    tables.settings.read(),
    readingCatalog,
    // Tomorrow too: an item logged further east can be dated a day ahead of this device.
    totals.overall(addDays(today, 1)),
    readingStarts,
    totals.byDay(addDays(today, -7), addDays(today, 7)),
    totals.latestItems(SHEET_SIZE),
    readGoal(tables, readingStarts),
    readOpenRuns(tables, readingCatalog, time),
  ]);
  const startingCount = sumOf(starts);
  const total = overall.total + startingCount;
  const tally = { total, startingCount, streak: overall.streak, days, latest, goal, runs };
  return { settings, catalog, tally };
}
