import {
  closeRun,
  joinEvent,
  startAttack,
  startGame,
  startSprint,
} from '@/application/challenges/commands';
import { mergeIncoming } from '@/application/sync/incoming';
import { logItem } from '@/application/logging/commands';
import { canCarryOn, closedStatus, statusOf } from '@/domain/challenges/status';
import { addDays } from '@/domain/days';
import { selectRecords } from '@/services/sqlite/queries/records';
import { readBest, readClosedRun, readClosedRuns } from '@/application/liveState/readRuns';
import { addItems } from './testApp';

export const KITCHEN = 'category-kitchen';

/** How the newest open run of a type stands on the live state. */
export function runStatus(app, type) {
  const counts = app.liveState.getState().tally.runs.findLast(({ run }) => run.type === type);
  const now = app.clock.now();
  return counts && statusOf(counts, { now, today: app.today() });
}

export const storedRun = async (app, id) =>
  (await app.store.read(({ records }) => records.get('run', [id])))[0];

const closedCounts = (app, id) => app.store.read((tables) => readClosedRun(tables, id));

export const closedRun = async (app, id) => closedStatus(await closedCounts(app, id));

export const offersCarryOn = async (app, id) =>
  canCarryOn(await closedCounts(app, id), { now: app.clock.now(), today: app.today() });

/** The counts of the closed runs, latest first. */
export const pastCounts = async (app) =>
  (await app.store.read((tables) => readClosedRuns(tables, null, -1))).map(({ count }) => count);

export const personalBest = (app, type, before?) =>
  app.store.read((tables) => readBest(tables, type, before));

/** Does something at an earlier time, then puts the clock back. */
export async function at(app, time, act) {
  const now = app.clock.now();
  app.clock.set(time);
  const result = await act();
  app.clock.set(now);
  return result;
}

/** Starts a game on a day, with these counts on its first days. */
export async function playGame(app, firstDay, counts) {
  const run = await at(app, `${firstDay}T09:00`, () => startGame(app));
  const piles = counts.map((quantity, index) => ({ quantity, day: addDays(firstDay, index) }));
  await addItems(
    app,
    piles.filter(({ quantity }) => quantity > 0),
  );
  return run;
}

export const upTo = (last) => Array.from({ length: last }, (_, index) => index + 1);

export const attackKitchen = (app, target = 5, deadline = null) =>
  startAttack(app, { categoryId: KITCHEN, target, deadline });

export async function startAllFour(app) {
  await startGame(app);
  await attackKitchen(app, 40);
  await joinEvent(app);
  await startSprint(app);
}

/** Plays a whole sprint at a time in the past, with these piles, and dismisses its summary. */
export const finishSprint = (app, time, ...piles) =>
  at(app, time, async () => {
    const run = await startSprint(app);
    for (const pile of piles) await logItem(app, pile.quantity ? pile : { quantity: pile });
    app.clock.set(run.endsAt);
    await closeRun(app, run.id);
    return run;
  });

/** Merges another device's runs and items into this one, as sync does. */
export async function receive(app, other) {
  for (const kind of ['run', 'item'] as const) {
    const records = await selectRecords(other.sql, kind, '');
    await app.write((tables) => mergeIncoming(tables, kind, records, 'sync'));
  }
}
