import { buildCatalog, categoryOf } from '@/domain/catalog';
import { ATTACK_TARGET, type AttackPlan } from '@/domain/challenges/attack';
import type { RunType } from '@/domain/challenges/counts';
import { nearestEdition } from '@/domain/challenges/events';
import { daysMarked } from '@/domain/challenges/game';
import { unitePickUps } from '@/domain/challenges/gameCalendar';
import type { RunStatus } from '@/domain/challenges/rules';
import { setTick, uniteTicks } from '@/domain/challenges/season';
import { SPRINT_SECONDS } from '@/domain/challenges/sprint';
import {
  awaitsChoice,
  closingFields,
  isFailureSeen,
  isInPlay,
  statusOf,
} from '@/domain/challenges/status';
import { isFromFuture } from '@/domain/clockSlack';
import { addDays, daysBetween } from '@/domain/days';
import type { Changes, Run } from '@/domain/records';
import type { Tables } from '@/services/types/store';
import type { App } from '../app';
import { undoLog } from '../logging';
import { deleteRecords, reviseRecords } from '../records';
import { readOpenRuns } from './openRuns';
import { noteOwnSprint } from './watchWrongClock';

type OpenRun = RunStatus & { duplicateIds: string[] };

/** The open runs as they stand. The categories in `keptIds` count even if just deleted. */
async function readStatuses(app: App, tables: Tables, keptIds: readonly string[] = []) {
  const live = await tables.records.live('category');
  const kept = (await tables.records.get('category', keptIds))
    .filter(({ deleted }) => deleted)
    .map((category) => ({ ...category, deleted: false }));
  const time = { now: app.clock.now(), today: app.today() };
  const runs = await readOpenRuns(tables, buildCatalog([...live, ...kept], []), time);
  return runs.map((counts): OpenRun => ({
    ...statusOf(counts, time),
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
export function startRun(
  app: App,
  type: RunType,
  fields: (now: number) => Partial<Run>,
  replacing?: string,
): Promise<Run> {
  return app.write(async (tables) => {
    const now = app.clock.now();
    const older = (await readStatuses(app, tables)).filter((open) => open.type === type);
    const running = older.find(({ live, run }) => live && run.id !== replacing);
    if (running) return running.run;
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
      endsAt: null,
      endDay: null,
      state: 'active',
      completedDays: [],
      tickedAt: {},
      unofficial: false,
      failureSeen: null,
      closedAt: null,
      result: null,
      ...fields(now),
    };
    // Joining an event again keeps the ticks made before giving up.
    for (const earlier of run.eventId ? await tables.runs.ofEvent(run.eventId) : []) {
      Object.assign(run, uniteTicks(run, earlier));
    }
    await tables.records.put('run', [run]);
    if (run.endsAt !== null) noteOwnSprint(app, run);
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

/** Joins the event that is in season. Between events it resolves to null. */
export async function joinEvent(app: App, replacing?: string): Promise<Run | null> {
  const today = app.today();
  const { id, event, firstDate, lastDate } = nearestEdition(today, app.region.country());
  if (today < firstDate) return null;
  const fields = { eventId: id, target: event.lengthDays, endDay: lastDate };
  return startRun(app, 'seasonal', () => fields, replacing);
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

/** Makes an ended run final, unless late items could repair it. */
async function acceptEnding(tables: Tables, open: OpenRun, now: number) {
  const { run, failedOn, closing } = open;
  // A mark on a run that is stamped in the future would not be believed, but a closing is.
  const final = !failedOn || closing?.state === 'abandoned' || isFromFuture(run.updatedAt, now);
  if (final) await close(tables, open, now);
  else if (!isFailureSeen(open)) await change(tables, [run.id], { failureSeen: failedOn }, now);
}

/** The user has seen how a run ended. Looking at a game that waits for a choice makes none. */
export const dismissSummary = (app: App, id: string) =>
  decide(app, id, async (tables, open, now) => isInPlay(open) || acceptEnding(tables, open, now));

/** Ends a game that waits for a choice, after which it cannot be picked up. */
export const stopGame = (app: App, id: string) =>
  decide(
    app,
    id,
    async (tables, open, now) => awaitsChoice(open) && acceptEnding(tables, open, now),
  );

/** Goes on by the calendar. The choice holds for as long as a day missed by now stays missed. */
export const continueUnofficially = (app: App, id: string) =>
  decide(app, id, async (tables, open, now) => {
    if (open.type !== 'minimalist30' || !open.canKeepGoing) return;
    const lastMissed = open.dates[Math.max(...daysMarked(open.marks, 'missed')) - 1] ?? null;
    const edit = ({ failureSeen }: Run) => ({
      unofficial: true,
      failureSeen: (failureSeen ?? '') > (lastMissed ?? '') ? failureSeen : lastMissed,
    });
    await reviseRecords(tables, 'run', [id], edit, now);
  });

/** Makes today the game's first day that was not met. */
export const pickUpGame = (app: App, id: string) =>
  decide(app, id, async (tables, open, now) => {
    if (open.type !== 'minimalist30' || open.resumeDay === null) return;
    const day = open.resumeDay;
    const edit = ({ pickUps, unofficial, failureSeen }: Run) => ({
      pickUps: unitePickUps(pickUps, [{ day, date: app.today() }]),
      // Release 1.0.0 kept going without naming the miss, which would excuse every later one.
      failureSeen: failureSeen ?? (unofficial ? (open.dates[day - 1] ?? null) : null),
    });
    await reviseRecords(tables, 'run', [id], edit, now);
  });

/** Takes a run that has ended out of the history, and returns the way back. Its items stay. */
export async function removeRun(app: App, id: string) {
  const statuses = await app.store.read((tables) => readStatuses(app, tables));
  const open = statuses.find(({ run }) => run.id === id);
  if (open && isInPlay(open)) return null;
  return deleteRecords(app, 'run', [id, ...(open?.duplicateIds ?? [])]);
}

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
