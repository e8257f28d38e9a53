import { categoryOf } from '@/domain/catalog';
import { ATTACK_TARGET, type AttackPlan } from '@/domain/challenges/attack';
import type { RunType } from '@/domain/challenges/counts';
import { nearestEdition } from '@/domain/challenges/events';
import { uniteResumes } from '@/domain/challenges/gameCalendar';
import { setTick } from '@/domain/challenges/season';
import { SPRINT_SECONDS } from '@/domain/challenges/sprint';
import { canCarryOn, isInPlay, REOPENED } from '@/domain/challenges/status';
import { addDays, daysBetween } from '@/domain/days';
import type { Run } from '@/domain/records';
import type { Tables } from '@/services/types/store';
import type { App } from '../app';
import { undoLog } from '../logging/commands';
import { readClosedRun } from '../liveState/readRuns';
import { changeRuns, closeOpenRun, freeSlot, readStatuses, timeOf } from './openRuns';

/** Returns the new run, or the one that holds its slot. */
function startRun(
  app: App,
  type: RunType,
  fields: (now: number) => Partial<Run>,
  replacing?: string,
) {
  return app.write(async (tables) => {
    const holder = await freeSlot(app, tables, type, replacing);
    if (holder) return holder;
    const now = app.clock.now();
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
      endsAt: null,
      endDay: null,
      completedDays: [],
      tickedAt: {},
      resumes: [],
      closedAt: null,
      closedDay: null,
      duplicate: false,
      ...fields(now),
    };
    await tables.records.put('run', [run]);
    return run;
  });
}

export const startSprint = (app: App, replacing?: string) =>
  startRun(app, 'sprint', (now) => ({ endsAt: now + SPRINT_SECONDS * 1000 }), replacing);

export const startGame = (app: App, replacing?: string) =>
  startRun(app, 'minimalist30', () => ({}), replacing);

/** The plan has been checked with `attackForm`. */
export function startAttack(app: App, plan: AttackPlan, replacing?: string) {
  const { categoryId, target, deadline } = plan;
  const categoryName = categoryOf(app.liveState.getState().catalog, categoryId)?.name ?? null;
  const fields = { categoryId, categoryName, target, endDay: deadline };
  return startRun(app, 'categoryAttack', () => fields, replacing);
}

/** The same category and target, with as many days as the earlier attack had. */
export function repeatAttack(app: App, earlier: Run, replacing?: string) {
  const { categoryId, target, startDay, endDay } = earlier;
  const deadline = endDay && addDays(app.today(), daysBetween(startDay, endDay));
  const plan = { categoryId: categoryId ?? '', target: target ?? ATTACK_TARGET.min, deadline };
  return startAttack(app, plan, replacing);
}

/** Joins the event that is in season, if one is. Joining it again is carrying on. */
export async function joinEvent(app: App, replacing?: string): Promise<Run | null> {
  const today = app.today();
  const { id, event, firstDate, lastDate } = nearestEdition(today, app.region.country());
  if (today < firstDate) return null;
  const joined = (await app.store.read(({ runs }) => runs.ofEvent(id)))
    .filter((run) => !run.duplicate)
    .at(-1);
  if (joined) return carryOn(app, joined.id, replacing).then(() => joined);
  const fields = { eventId: id, target: event.lengthDays, endDay: lastDate };
  return startRun(app, 'seasonal', () => fields, replacing);
}

/** Undefined for a run that is closed. */
const readStatus = async (app: App, tables: Tables, runId: string) =>
  (await readStatuses(app, tables)).find(({ run }) => run.id === runId);

/** Gives a run up, or accepts its ending, and returns how it stood. One that has finished keeps its finish. */
export const closeRun = (app: App, runId: string) =>
  app.write(async (tables) => {
    const open = await readStatus(app, tables, runId);
    if (open) await closeOpenRun(app, tables, open);
    return open;
  });

/** Opens a closed run again. A game that has missed a day takes today as its next one. */
export const carryOn = (app: App, runId: string, replacing?: string) =>
  app.write(async (tables) => {
    const closed = await readClosedRun(tables, runId);
    if (closed) {
      if (!canCarryOn(closed, timeOf(app))) return;
      if (await freeSlot(app, tables, closed.run.type, replacing)) return;
      await changeRuns(app, tables, [runId], REOPENED);
    }
    const open = await readStatus(app, tables, runId);
    if (open?.type !== 'minimalist30' || !open.resumeDay) return;
    const resumes = uniteResumes(open.run.resumes, [{ day: open.resumeDay, date: app.today() }]);
    await changeRuns(app, tables, [runId], { resumes });
  });

/** Takes a run that has ended out of the history, with its duplicates. Its items stay. */
export const removeRun = (app: App, runId: string) =>
  app.write(async (tables) => {
    const open = await readStatus(app, tables, runId);
    if (open && isInPlay(open)) return;
    const [run] = await tables.records.get('run', [runId]);
    // Left behind, an event's duplicates would give their ticks to the next joining.
    const closedIds = (await tables.runs.ofEvent(run?.eventId ?? '')).flatMap(
      ({ id, duplicate }) => (duplicate ? id : []),
    );
    await changeRuns(app, tables, [runId, ...closedIds, ...(open?.duplicateIds ?? [])], {
      deleted: true,
    });
  });

/** Ticks an event's task or takes the tick back, while its day is open. */
export const tickTask = (app: App, runId: string, taskDay: number, done = true) =>
  app.write(async (tables) => {
    const open = await readStatus(app, tables, runId);
    if (open?.type !== 'seasonal' || !open.openDays.includes(taskDay)) return;
    if (open.run.completedDays.includes(taskDay) === done) return;
    await changeRuns(app, tables, [runId], setTick(open.run, taskDay, done, app.clock.now()));
  });

/** Takes back the newest item of a sprint, and returns it. */
export async function undoSprintTap(app: App, runId: string) {
  const { latest, runs } = app.liveState.getState().tally;
  const ids = [runId, ...(runs.find(({ run }) => run.id === runId)?.duplicateIds ?? [])];
  const item = latest.find(({ challengeRunId }) => ids.includes(challengeRunId ?? ''));
  if (item) await undoLog(app, item.id);
  return item;
}
