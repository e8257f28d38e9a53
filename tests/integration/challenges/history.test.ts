import { expect, test } from 'vitest';
import {
  closeRun,
  joinEvent,
  removeRun,
  repeatAttack,
  startGame,
  startSprint,
  tickTask,
} from '@/application/challenges/commands';
import { logItem, logOne } from '@/application/logging/commands';
import { deleteRecords, editRecords } from '@/application/records';
import {
  attackKitchen,
  finishSprint,
  KITCHEN,
  playGame,
  receive,
  runStatus,
  upTo,
} from '../../support/challenges';
import { openTestApp } from '../../support/testApp';

const bests = (app, exceptId?) => app.store.read(({ runs }) => runs.bests(exceptId));
const results = async (app) =>
  (await app.store.read(({ runs }) => runs.past(null, 9))).map(({ result }) => result);
const pileOf = (app, size) =>
  app.liveState.getState().tally.latest.find(({ quantity }) => quantity === size).id;

test('a finished sprint’s count, and the best, follow its items', async () => {
  const app = await openTestApp();
  await finishSprint(app, '2027-01-04T10:00', 9);
  const { id } = await finishSprint(app, '2027-01-05T10:00', 2, 55);
  expect((await bests(app)).sprint).toBe(57);
  await editRecords(app, 'item', [pileOf(app, 55)], () => ({ quantity: 5 }));
  expect([await results(app), (await bests(app)).sprint]).toEqual([[7, 9], 9]);
  const undo = await deleteRecords(app, 'item', [pileOf(app, 2)]);
  expect((await app.store.read(({ runs }) => runs.closed(id))).result).toBe(5);
  await undo();
  expect(await results(app)).toEqual([7, 9]);
});

test('the best counts later sprints too, and a sprint shared by two devices whole', async () => {
  const [app, pad] = [await openTestApp(), await openTestApp({ now: '2027-01-06T10:02' })];
  const first = await finishSprint(app, '2027-01-04T10:00', 12);
  await finishSprint(app, '2027-01-05T10:00', 15);
  expect((await bests(app, first.id)).sprint).toBe(15);

  const { id } = await startSprint(app);
  await startSprint(pad);
  await logItem(app, { quantity: 8 });
  await logItem(pad, { quantity: 9 });
  await app.wakeAt('2027-01-06T10:20');
  await receive(app, pad);
  await closeRun(app, id);
  expect([(await bests(app)).sprint, (await bests(app, id)).sprint]).toEqual([17, 15]);
});

test('a game that was given up or lapsed sets no best', async () => {
  const app = await openTestApp();
  await playGame(app, '2027-01-01', [1, 2]);
  const { id } = await startGame(app);
  logOne(app);
  await closeRun(app, id);
  expect([await results(app), (await bests(app)).minimalist30]).toEqual([[1, 3], 0]);
});

test('a past run can be removed and brought back, a live one cannot, and items stay', async () => {
  const app = await openTestApp();
  await finishSprint(app, '2027-01-04T10:00', 12);
  const { id } = await finishSprint(app, '2027-01-05T10:00', 15);
  const undo = await removeRun(app, id);
  expect([await results(app), (await bests(app)).sprint]).toEqual([[12], 12]);
  expect(app.liveState.getState().tally.total).toBe(27);
  await undo();
  expect((await bests(app)).sprint).toBe(15);

  const attack = await attackKitchen(app, 5, '2027-01-06');
  expect(await removeRun(app, attack.id)).toBeNull();
  await app.wakeAt('2027-01-07T10:00');
  await removeRun(app, attack.id);
  expect(runStatus(app, 'categoryAttack')).toBeUndefined();
});

test('an attack goes again with its category, its target and as many days', async () => {
  const app = await openTestApp();
  const earlier = await attackKitchen(app, 12, '2027-01-12');
  await app.wakeAt('2027-02-01T10:00');
  expect(await repeatAttack(app, earlier)).toMatchObject({
    categoryId: KITCHEN,
    target: 12,
    endDay: '2027-02-07',
  });
});

async function tickDays(app, id, days) {
  for (const day of days) {
    await app.wakeAt(`2027-01-${String(day).padStart(2, '0')}T12:00`);
    await tickTask(app, id, day);
  }
}

test.each([
  [[], 26],
  [[4], 27],
])(
  'an event joined on day 6 completes with every task from then on, and %j',
  async (early, all) => {
    const app = await openTestApp();
    const { id } = await joinEvent(app);
    for (const day of early) await tickTask(app, id, day);
    await tickDays(app, id, upTo(31).slice(5));
    const done = { state: 'completed', count: all, taskCount: all, joinDay: 6 };
    expect(runStatus(app, 'seasonal')).toMatchObject(done);
  },
);

test('joining again after giving up keeps the ticks, and the days between are no misses', async () => {
  const app = await openTestApp({ now: '2027-01-01T10:00' });
  const first = await joinEvent(app);
  await tickDays(app, first.id, upTo(5));
  await closeRun(app, first.id);
  await app.wakeAt('2027-01-20T10:00');
  const { id } = await joinEvent(app);
  expect(runStatus(app, 'seasonal')).toMatchObject({ count: 5, taskCount: 17 });
  await tickDays(app, id, upTo(31).slice(19));
  expect(runStatus(app, 'seasonal').state).toBe('completed');

  await app.wakeAt('2028-01-03T10:00');
  expect((await joinEvent(app)).completedDays).toEqual([]);
});
