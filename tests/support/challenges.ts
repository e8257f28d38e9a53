import { joinEvent, startAttack, startGame, startSprint } from '@/application/challenges/commands';
import { statusOf } from '@/domain/challenges/status';
import { addDays } from '@/domain/days';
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
