import { describe, expect, test } from 'vitest';
import {
  closeRun,
  joinEvent,
  carryOn,
  startGame,
  startSprint,
  tickTask,
} from '@/application/challenges/commands';
import { currentRuns } from '@/application/challenges/currentRuns';
import { logOne } from '@/application/logging/commands';
import { isSummaryDue } from '@/domain/challenges/status';
import { addDays } from '@/domain/days';
import {
  attackKitchen,
  finishSprint,
  playGame,
  receive,
  runStatus,
  storedRun,
} from '../../support/challenges';
import { addItems, openTestApp } from '../../support/testApp';

const RIGHT = '2027-01-06T10:05';
const liveTypes = (app) => currentRuns(app).flatMap(({ live, type }) => (live ? type : []));

/** Plays a game, an attack and an event, then opens once three years ahead. */
async function afterWrongClock(answerGame) {
  const app = await openTestApp();
  const game = await playGame(app, '2027-01-04', [1, 2, 3]);
  const attack = await attackKitchen(app, 20, '2027-01-10');
  const event = await joinEvent(app);
  await tickTask(app, event.id, 6);

  await app.wakeAt('2030-01-06T10:00');
  for (const { id } of [attack, event]) await closeRun(app, id);
  await answerGame(app, game.id);
  await startSprint(app);
  await app.wakeAt(RIGHT);
  return { app, game, attack, event };
}

describe.each([
  ['stopped', closeRun],
  ['picked up', carryOn],
  ['replaced', (app) => startGame(app)],
])('with the game %s under a clock three years ahead', (_, answerGame) => {
  test.each(['that device', 'another after sync'])('the runs resume on %s', async (where) => {
    const { app: wrong, game, attack, event } = await afterWrongClock(answerGame);
    const app = where === 'that device' ? wrong : await openTestApp({ now: RIGHT });
    await receive(app, wrong);
    expect(liveTypes(app).sort()).toEqual(['categoryAttack', 'minimalist30', 'seasonal']);
    expect(runStatus(app, 'minimalist30')).toMatchObject({ state: 'active', day: 3, count: 6 });
    expect(logOne(app).challengeRunId).toBeNull();

    await app.wakeAt('2027-01-08T10:00');
    await tickTask(app, event.id, 8);
    await receive(app, wrong);
    expect(runStatus(app, 'seasonal')).toMatchObject({ live: true, count: 2 });
    expect(awaitsChoice(runStatus(app, 'minimalist30'))).toBe(true);
    await carryOn(app, game.id);
    expect(runStatus(app, 'minimalist30')).toMatchObject({ live: true, day: 4 });

    // The true endings are each shown once, and outlast a merge with the false ones.
    const stale = await openTestApp({ now: RIGHT });
    await receive(stale, wrong);
    await app.wakeAt('2027-01-11T10:00');
    expect(isSummaryDue(runStatus(app, 'categoryAttack'))).toBe(true);
    await closeRun(app, attack.id);
    await closeRun(app, game.id);
    await closeRun(app, event.id);
    await receive(app, stale);
    expect(currentRuns(app)).toEqual([]);
    expect(await storedRun(app, event.id)).toMatchObject({ state: 'abandoned', result: 2 });
  });
});

test('a sprint that a fast clock ended runs again, and one that it began collects nothing', async () => {
  const app = await openTestApp();
  const { id } = await startSprint(app);
  logOne(app);
  await app.wakeAt('2027-01-06T11:00');
  await startSprint(app);
  await app.wakeAt(RIGHT);
  logOne(app);
  expect(runStatus(app, 'sprint')).toMatchObject({ run: { id }, live: true, count: 2 });
});

test('a game replaced under a clock five days fast plays on past that date, on both devices', async () => {
  const [app, pad] = [await openTestApp(), await openTestApp()];
  await playGame(app, '2027-01-04', [1, 2, 3]);
  await app.wakeAt('2027-01-11T10:00');
  await startGame(app);
  await receive(pad, app);
  for (const device of [app, pad]) {
    watchWrongClock(device);
    await device.wakeAt(RIGHT);
    await device.clock.advance(2000);
    await device.wakeAt('2027-01-11T12:00');
  }
  await addItems(
    app,
    [4, 5, 6, 7].map((day) => ({ quantity: day, day: addDays('2027-01-03', day) })),
  );
  await receive(pad, app);
  await receive(app, pad);
  for (const device of [app, pad]) {
    expect(currentRuns(device)).toMatchObject([{ state: 'active', day: 8, count: 28 }]);
    expect(await device.store.read(({ runs }) => runs.past(null, 9))).toEqual([]);
  }
});

test('a sprint begun under a fast clock does not come back, and a slow device stops none', async () => {
  const app = await openTestApp({ now: '2027-01-07T10:00' });
  const slow = await openTestApp();
  const { id } = await startSprint(app);
  await addItems(app, [{}]);
  await receive(slow, app);
  for (const device of [app, slow]) watchWrongClock(device);
  await slow.clock.advance(2000);
  expect(await storedRun(slow, id)).toMatchObject({ closedAt: null, deleted: false });

  await app.wakeAt(RIGHT);
  await receive(slow, app);
  for (const device of [app, slow]) {
    await device.wakeAt('2027-01-07T10:01');
    expect(currentRuns(device)).toEqual([]);
  }
  expect(app.liveState.getState().tally.total).toBe(1);
});

test('a clock that is set back changes nothing for good', async () => {
  const app = await openTestApp();
  await finishSprint(app, '2027-01-05T10:00', 4);
  const { id } = await playGame(app, '2027-01-04', [1, 2]);
  const before = await storedRun(app, id);
  await app.wakeAt('2020-01-01T10:00');
  expect(currentRuns(app)).toEqual([]);
  await startGame(app);
  await app.wakeAt(RIGHT);
  expect(await storedRun(app, id)).toEqual(before);
  expect(runStatus(app, 'minimalist30')).toMatchObject({ run: { id }, state: 'active', day: 3 });
  expect(currentRuns(app).filter(awaitsChoice)).toEqual([]);
});
