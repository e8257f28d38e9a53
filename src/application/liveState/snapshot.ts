import type { Catalog } from '@/domain/catalog';
import { addDays, type Day } from '@/domain/days';
import { BREAK_DAYS } from '@/domain/nudges/welcome';
import { arrangeGoals } from '@/domain/progress/goal';
import { SHEET_SIZE } from '@/domain/progress/sheets';
import type { Tally } from '@/domain/progress/tally';
import type { Goal, StartingCount } from '@/domain/records';
import type { Settings } from '@/domain/settings';
import { overlap, type Tables, type Topic } from '@/services/types/store';
import { readCatalog } from './readCatalog';
import { readGoal, sumOfStarts } from './readGoals';
import { readOpenRuns, readRunsClosedOn } from './readRuns';

export interface Snapshot {
  settings: Settings;
  catalog: Catalog;
  tally: Tally;
}

async function readGoals(tables: Tables, today: Day, starts: Promise<StartingCount[]>) {
  const { current, lastEnded } = arrangeGoals(await tables.records.live('goal'), today);
  const read = async (goal?: Goal) => (goal ? readGoal(tables, goal, await starts) : null);
  const [goal, endedGoal] = await Promise.all([read(current), read(lastEnded)]);
  return { goal, endedGoal };
}

/** The reads do not depend on each other, so they are sent together. */
async function readTally(tables: Tables, today: Day): Promise<Tally> {
  const { records, totals } = tables;
  const readingStarts = records.live('startingCount');
  const [overall, starts, days, latest, goals, runs, closedToday] = await Promise.all([
    // Tomorrow too: an item logged further east can be dated a day ahead of this device.
    totals.overall(addDays(today, 1)),
    readingStarts,
    totals.byDay(addDays(today, -BREAK_DAYS), addDays(today, 7)),
    totals.latestItems(SHEET_SIZE),
    readGoals(tables, today, readingStarts),
    readOpenRuns(tables),
    readRunsClosedOn(tables, today),
  ]);
  const startingCount = sumOfStarts(starts);
  const total = overall.total + startingCount;
  const { streak } = overall;
  return { total, startingCount, streak, days, latest, ...goals, runs, closedToday };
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
