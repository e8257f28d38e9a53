import { buildCatalog, categoryOf } from '@/domain/catalog';
import type { AttackPlan } from '@/domain/challenges/attack';
import type { RunType } from '@/domain/challenges/counts';
import { nearestEdition } from '@/domain/challenges/events';
import type { RunStatus } from '@/domain/challenges/rules';
import { setTick } from '@/domain/challenges/season';
import { SPRINT_SECONDS } from '@/domain/challenges/sprint';
import { closingFields, isFailureSeen, statusOf } from '@/domain/challenges/status';
import type { Changes, Run } from '@/domain/records';
import type { Tables } from '@/services/types/store';
import type { App } from '../app';
import { undoLog } from '../logging';
import { reviseRecords } from '../records';
import { readOpenRuns } from './openRuns';

type OpenRun = RunStatus & { duplicateIds: string[] };

/** The open runs as they stand. The categories in `keptIds` count even if just deleted. */
async function readStatuses(app: App, tables: Tables, keptIds: readonly string[] = []) {
  const live = await tables.records.live('category');
  const kept = (await tables.records.get('category', keptIds))
    .filter(({ deleted }) => deleted)
    .map((category) => ({ ...category, deleted: false }));
  const runs = await readOpenRuns(tables, buildCatalog([...live, ...kept], []));
  return runs.map((counts): OpenRun => ({
    ...statusOf(counts, { now: app.clock.now(), today: app.today() }),
    duplicateIds: counts.duplicateIds,
  }));
}

const change = (tables: Tables, ids: string[], changes: Changes<Run>, now: number) =>
  reviseRecords(tables, 'run', ids, () => changes, now);

/** Makes a run final. Its duplicates get no result, since its own stands for them. */
async function close(tables: Tables, open: OpenRun, now: number) {
  await change(tables, [open.run.id], { ...closingFields(open), closedAt: now }, now);
  await change(tables, open.duplicateIds, { state: 'abandoned', closedAt: now }, now);
}

/**
 * Starts a run and closes the older ones of its type. While one of those is live, and is not the
 * one that `replacing` names, nothing is written and that run is returned.
 */
function start(app: App, type: RunType, fields: Partial<Run>, replacing?: string): Promise<Run> {
  return app.write(async (tables) => {
    const now = app.clock.now();
    const older = (await readStatuses(app, tables)).filter((open) => open.type === type);
    const holder = older.find(({ live, run }) => live && run.id !== replacing);
    if (holder) return holder.run;
    for (const open of older) await close(tables, open, now);
    const run: Run = {
      id: app.newId(),
      updatedAt: now,
      deleted: false,
      type,
      eventId: null,
      categoryId: null,
      categoryName: null,
      target: null,
      startedAt: now,
      startDay: app.calendar.dayOf(now),
      endsAt: type === 'sprint' ? now + SPRINT_SECONDS * 1000 : null,
      endDay: null,
      state: 'active',
      completedDays: [],
      tickedAt: {},
      unofficial: false,
      failureSeen: null,
      closedAt: null,
      result: null,
      ...fields,
    };
    await tables.records.put('run', [run]);
    return run;
  });
}

export const startSprint = (app: App, replacing?: string) => start(app, 'sprint', {}, replacing);

export const startGame = (app: App, replacing?: string) =>
  start(app, 'minimalist30', {}, replacing);

/** The plan has been checked with `attackForm`. */
export function startAttack(app: App, plan: AttackPlan, replacing?: string) {
  const { categoryId, target, deadline } = plan;
  const categoryName = categoryOf(app.liveState.getState().catalog, categoryId)?.name ?? null;
  const fields = { categoryId, categoryName, target, endDay: deadline };
  return start(app, 'categoryAttack', fields, replacing);
}

/** Joins the event that is in season. Between events it resolves to null. */
export async function joinEvent(app: App, replacing?: string): Promise<Run | null> {
  const today = app.today();
  const { id, event, firstDate, lastDate } = nearestEdition(today, app.region.country());
  if (today < firstDate) return null;
  const fields = { eventId: id, target: event.lengthDays, endDay: lastDate };
  return start(app, 'seasonal', fields, replacing);
}

/** Acts on a run as it stands inside the transaction. A run that is closed is left alone. */
const decide = (
  app: App,
  id: string,
  act: (tables: Tables, open: OpenRun, now: number) => Promise<unknown>,
) =>
  app.write(async (tables) => {
    const now = app.clock.now();
    const open = (await readStatuses(app, tables)).find(({ run }) => run.id === id);
    if (open) await act(tables, open, now);
  });

/** A run that finished while the question was on screen keeps its finish. */
export const abandonRun = (app: App, id: string) =>
  decide(app, id, async (tables, open, now) => open.live && close(tables, open, now));

/** The user has seen how a run ended. That makes it final, unless late items could repair it. */
export const dismissSummary = (app: App, id: string) =>
  decide(app, id, async (tables, open, now) => {
    if (open.live) return;
    if (!open.failedOn) await close(tables, open, now);
    else if (!isFailureSeen(open)) await change(tables, [id], { failureSeen: open.failedOn }, now);
  });

export const continueUnofficially = (app: App, id: string) =>
  decide(app, id, async (tables, open, now) => {
    if (open.type !== 'minimalist30' || open.state !== 'failed') return;
    await change(tables, [id], { unofficial: true }, now);
  });

/** Ticks an event's task or takes the tick back, while its day is open. */
export const tickTask = (app: App, id: string, day: number, done = true) =>
  decide(app, id, async (tables, open, now) => {
    if (open.type !== 'seasonal' || !open.openDays.includes(day)) return;
    if (open.run.completedDays.includes(day) === done) return;
    await change(tables, [id], setTick(open.run, day, done, now), now);
  });

/** Takes back the newest item of a sprint. If it was more than a bare tap, returns the way back. */
export async function undoSprintTap(app: App, id: string) {
  const { latest, runs } = app.liveState.getState().tally;
  const ids = [id, ...(runs.find(({ run }) => run.id === id)?.duplicateIds ?? [])];
  const item = latest.find(({ challengeRunId }) => ids.includes(challengeRunId ?? ''));
  if (!item) return null;
  const restore = await undoLog(app, item.id);
  app.haptics.play('warning');
  const detailed = item.quantity > 1 || item.name !== null || item.updatedAt !== item.createdAt;
  return detailed && restore ? { item, restore } : null;
}

/**
 * For the transaction that deletes a category, before or after its tombstones are written. A live
 * attack on it is abandoned, and one that has ended is closed with its name and result.
 */
export async function abandonAttacksOn(app: App, tables: Tables, categoryIds: readonly string[]) {
  const now = app.clock.now();
  for (const open of await readStatuses(app, tables, categoryIds)) {
    if (categoryIds.includes(open.run.categoryId ?? '')) await close(tables, open, now);
  }
}
