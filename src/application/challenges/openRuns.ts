import type { RunType } from '@/domain/challenges/counts';
import type { RunStatus } from '@/domain/challenges/rules';
import { isInPlay, statusOf } from '@/domain/challenges/status';
import { addDays, laterDay } from '@/domain/days';
import type { Changes, Run } from '@/domain/records';
import type { Tables } from '@/services/types/store';
import type { App } from '../app';
import { readOpenRuns } from '../liveState/readRuns';
import { reviseRecords } from '../records';

export type OpenRun = RunStatus & { duplicateIds: string[] };

export const timeOf = (app: App) => ({ now: app.clock.now(), today: app.today() });

/** The open runs as they stand inside a transaction. */
export const readStatuses = async (app: App, tables: Tables) =>
  (await readOpenRuns(tables)).map((counts): OpenRun => ({
    ...statusOf(counts, timeOf(app)),
    duplicateIds: counts.duplicateIds,
  }));

export const changeRuns = (app: App, tables: Tables, ids: string[], changes: Changes<Run>) =>
  reviseRecords(tables, 'run', ids, () => changes, app.clock.now());

/** The closing follows every item that is here, so a slow clock cannot cut off what the user saw. */
export async function closeOpenRun(app: App, tables: Tables, open: OpenRun) {
  const { now, today } = timeOf(app);
  const last = await tables.runs.lastItemBy(addDays(today, 1));
  const closing = {
    closedAt: Math.max(now, last?.removedAt ?? now),
    closedDay: laterDay(today, last?.day ?? today),
  };
  await changeRuns(app, tables, [open.run.id], closing);
  await changeRuns(app, tables, open.duplicateIds, { ...closing, duplicate: true });
}

/**
 * Closes the open runs of a type. While one of those is in play, and is not the one that `replacing`
 * names, it closes none and returns that run.
 */
export async function freeSlot(app: App, tables: Tables, type: RunType, replacing?: string) {
  const older = (await readStatuses(app, tables)).filter((open) => open.type === type);
  const holder = older.find((open) => isInPlay(open) && open.run.id !== replacing);
  for (const open of holder ? [] : older) await closeOpenRun(app, tables, open);
  return holder?.run;
}
