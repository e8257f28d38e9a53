import { expect, test } from 'vitest';
import { closeRun, joinEvent, startAttack, tickTask } from '@/application/challenges/commands';
import { saveGoal } from '@/application/progress/commands';
import { monthTheme } from '@/domain/challenges/themes';
import { ringFraction, ringOf } from '@/domain/progress/ring';
import {
  attackKitchen,
  KITCHEN,
  playGame,
  runStatus,
  startAllFour,
  upTo,
} from '../../support/challenges';
import { addItems, openTestApp } from '../../support/testApp';

async function ring(app) {
  const { tally, today } = await app.settled();
  const shown = ringOf(tally, { now: app.clock.now(), today });
  return [shown.kind, shown.done, shown.target, ringFraction(shown)];
}

test('the ring moves on from each met target, and then stays full', async () => {
  const app = await openTestApp();
  await startAllFour(app);
  await saveGoal(app, { target: 100, startDay: '2027-01-06', endDay: '2027-01-07' });
  expect(await ring(app)).toEqual(['sprint', 0, 20, 0]);
  await app.wakeAt('2027-01-06T11:00');
  expect(await ring(app)).toEqual(['minimalist30', 0, 1, 0]);
  await addItems(app, [{ quantity: 17, categoryId: KITCHEN }]);
  expect(await ring(app)).toEqual(['categoryAttack', 17, 40, 17 / 40]);
  await addItems(app, [{ quantity: 23, categoryId: KITCHEN }]);
  expect(await ring(app)).toEqual(['seasonal', 0, 26, 0]);
  await tickTask(app, runStatus(app, 'seasonal').run.id, 6);
  expect(await ring(app)).toEqual(['share', 40, 50, 0.8]);
  await addItems(app, [{ quantity: 11 }]);
  expect(await ring(app)).toEqual(['minimalist30', 51, 1, 1]);
});

const WINS = {
  minimalist30: (app) => playGame(app, '2027-01-02', upTo(30)),
  async categoryAttack(app) {
    const run = await attackKitchen(app);
    await addItems(app, [{ quantity: 5, categoryId: KITCHEN }]);
    return run;
  },
  async seasonal(app) {
    const run = await joinEvent(app);
    await tickTask(app, run.id, 31);
    return run;
  },
};

test.each(Object.keys(WINS))('a won %s fills the ring all day, Done or not', async (type) => {
  const app = await openTestApp({ now: '2027-01-31T10:00' });
  const shown = async () => (await ring(app)).filter((_, index) => index % 3 === 0);
  const { id } = await WINS[type](app);
  await app.wakeAt('2027-01-31T13:00');
  await addItems(app, Array(120).fill({}));
  expect(await shown()).toEqual([type, 1]);
  await closeRun(app, id);
  expect(await shown()).toEqual([type, 1]);
  await app.wakeAt('2027-02-01T00:00');
  expect((await shown())[0]).toBe('sheet');
});

test('a run that is given up, or accepted a day after its win, leaves the ring', async () => {
  const app = await openTestApp();
  const won = await WINS.categoryAttack(app);
  await app.wakeAt('2027-01-07T10:00');
  await closeRun(app, won.id);
  await closeRun(app, (await attackKitchen(app)).id);
  expect(await ring(app)).toEqual(['milestone', 5, 10, 0.5]);
});

test('a met share is not raised', async () => {
  const app = await openTestApp();
  await saveGoal(app, { target: 40, startDay: '2027-01-06', endDay: '2027-01-15' });
  await addItems(app, [{ quantity: 9 }]);
  expect(await ring(app)).toEqual(['share', 9, 4, 1]);
});

test('yesterday’s win and a waiting game leave the ring to the next milestone or sheet', async () => {
  const app = await openTestApp();
  await playGame(app, '2027-01-01', [1]);
  await attackKitchen(app);
  await addItems(app, [{ quantity: 12, categoryId: KITCHEN }]);
  expect(await ring(app)).toEqual(['categoryAttack', 12, 5, 1]);
  await app.wakeAt('2027-01-07T10:00');
  expect(await ring(app)).toEqual(['milestone', 13, 25, 0.2]);
  await addItems(app, [{ quantity: 187 }]);
  expect(await ring(app)).toEqual(['sheet', 200, 200, 1]);
  await addItems(app, [{}]);
  expect(await ring(app)).toEqual(['milestone', 201, 250, 0.02]);
});

test('every month has a theme that a fresh install can start, even on its last day', async () => {
  const app = await openTestApp();
  for (const month of upTo(12)) {
    const lastDay = new Date(Date.UTC(2028, month, 0)).toISOString().slice(0, 10);
    await app.wakeAt(`${lastDay}T10:00`);
    await startAttack(app, monthTheme(lastDay));
    expect(runStatus(app, 'categoryAttack')).toMatchObject({
      live: true,
      target: 5,
      pace: { daysLeft: 1 },
    });
  }
});
