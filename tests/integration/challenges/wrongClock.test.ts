import { describe, expect, test } from 'vitest';
import {
  carryOn,
  closeRun,
  joinEvent,
  startGame,
  startSprint,
  tickTask,
} from '@/application/challenges/commands';
import { currentRuns } from '@/application/challenges/currentRuns';
import { logOne } from '@/application/logging/commands';
import { addDays } from '@/domain/days';
import { selectRecords } from '@/services/sqlite/queries/records';
import {
  attackKitchen,
  closedRun,
  finishSprint,
  pastCounts,
  personalBest,
  playGame,
  receive,
  runStatus,
  startAllFour,
} from '../../support/challenges';
import { addItems, openTestApp } from '../../support/testApp';

const RIGHT = '2027-01-06T10:05';
const liveTypes = (app) => currentRuns(app).flatMap(({ live, type }) => (live ? type : []));

const allRuns = (app) => selectRecords(app.sql, 'run', 'ORDER BY id');

test.each(['2030-01-06T10:00', '2020-01-01T10:00'])(
  'a clock set to %s changes no run, and all are running once it is right',
  async (wrong) => {
    let app = await openTestApp();
    await startAllFour(app);
    const before = await allRuns(app);
    await app.wakeAt(wrong);
    app = await app.restart();
    await app.clock.advance(5000);
    expect(liveTypes(app)).not.toContain('minimalist30');
    await app.wakeAt(RIGHT);
    expect(liveTypes(app)).toHaveLength(4);
    expect(await allRuns(app)).toEqual(before);
  },
);

describe.each([
  ['stopped', closeRun],
  ['carried on', carryOn],
  ['replaced', startGame],
])('with the game %s under a clock three years ahead', (_, answerGame) => {
  test.each(['that device', 'another after sync'])(
    'the runs can be carried on, on %s',
    async (where) => {
      const wrong = await openTestApp();
      const game = await playGame(wrong, '2027-01-04', [1, 2, 3]);
      const attack = await attackKitchen(wrong, 20, '2027-01-10');
      const event = await joinEvent(wrong);
      await tickTask(wrong, event.id, 6);
      await wrong.wakeAt('2030-01-06T10:00');
      for (const { id } of [attack, event]) await closeRun(wrong, id);
      await answerGame(wrong, game.id);
      await startSprint(wrong);
      await wrong.wakeAt(RIGHT);

      const app = where === 'that device' ? wrong : await openTestApp({ now: RIGHT });
      const stale = await openTestApp({ now: RIGHT });
      for (const device of [app, stale]) await receive(device, wrong);
      expect(logOne(app).challengeRunId).toBeNull();
      for (const { run, upcoming } of currentRuns(app)) if (upcoming) await closeRun(app, run.id);
      for (const { id } of [game, attack, event]) await carryOn(app, id);
      await receive(app, stale);
      expect(liveTypes(app).sort()).toEqual(['categoryAttack', 'minimalist30', 'seasonal']);
      expect(runStatus(app, 'minimalist30')).toMatchObject({ unofficial: false, day: 3, count: 6 });

      await app.wakeAt('2027-01-08T10:00');
      await tickTask(app, event.id, 8);
      await carryOn(app, game.id);
      expect(runStatus(app, 'minimalist30')).toMatchObject({ live: true, day: 4 });

      // The true closings outlast a merge with the false ones.
      for (const { id } of [game, attack, event]) await closeRun(app, id);
      await receive(app, stale);
      expect(currentRuns(app)).toEqual([]);
      expect(await closedRun(app, event.id)).toMatchObject({ state: 'abandoned', count: 2 });
    },
  );
});

test('a sprint that a fast clock began collects nothing, and gives way to the one that it ended', async () => {
  const app = await openTestApp();
  const { id } = await startSprint(app);
  logOne(app);
  await app.wakeAt('2027-01-06T11:00');
  const early = await startSprint(app);
  await app.wakeAt(RIGHT);
  logOne(app);
  expect(runStatus(app, 'sprint')).toMatchObject({ upcoming: true, live: false, count: 0 });
  await closeRun(app, early.id);
  await carryOn(app, id);
  logOne(app);
  expect(runStatus(app, 'sprint')).toMatchObject({ run: { id }, live: true, count: 2 });
});

test('a game carried on under a clock five days fast keeps its days as that date passes', async () => {
  const app = await openTestApp();
  const { id } = await playGame(app, '2027-01-04', [1, 2, 3]);
  await app.wakeAt('2027-01-11T10:00');
  await carryOn(app, id);
  for (let day = 4; day <= 10; day++) {
    await app.wakeAt(`${addDays('2027-01-03', day)}T10:00`);
    expect(runStatus(app, 'minimalist30')).toMatchObject({ live: true, unofficial: false, day });
    await addItems(app, [{ quantity: day }]);
  }
});

describe('a device that is five minutes slow', () => {
  const twoDevices = () => Promise.all([openTestApp(), openTestApp({ now: '2027-01-06T09:55' })]);

  test('leaves a game just closed and a sprint just finished or begun as they are', async () => {
    const [app, slow] = await twoDevices();
    await closeRun(app, (await playGame(app, '2027-01-04', [1, 2, 3])).id);
    await finishSprint(app, '2027-01-06T09:49', 4);
    await startSprint(app);
    await receive(slow, app);
    await slow.clock.advance(5000);
    expect(await allRuns(slow)).toEqual(await allRuns(app));
    expect([await pastCounts(slow), await personalBest(slow, 'sprint')]).toEqual([[4, 6], 4]);
    await slow.wakeAt(RIGHT);
    expect(liveTypes(slow)).toEqual(['sprint']);
  });

  test('cuts off no item by closing a run, and wins by carrying it on afterwards', async () => {
    const [app, slow] = await twoDevices();
    const { id } = await playGame(app, '2027-01-04', [1, 2, 3]);
    await closeRun(app, id);
    await receive(slow, app);
    await carryOn(slow, id);
    await receive(app, slow);
    expect(liveTypes(app)).toEqual(['minimalist30']);
    await closeRun(slow, id);
    await receive(app, slow);
    expect(await pastCounts(app)).toEqual([6]);
  });
});
