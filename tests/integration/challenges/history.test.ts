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
import { withUndo } from '@/application/undo';
import {
  attackKitchen,
  closedRun,
  finishSprint,
  KITCHEN,
  pastCounts,
  personalBest,
  playGame,
  receive,
  runStatus,
  upTo,
} from '../../support/challenges';
import { openTestApp } from '../../support/testApp';

const pileOf = (app, size) =>
  app.liveState.getState().tally.latest.find(({ quantity }) => quantity === size).id;

test('a finished sprint’s count, and the best, follow its items', async () => {
  const app = await openTestApp();
  await finishSprint(app, '2027-01-04T10:00', 9);
  const { id } = await finishSprint(app, '2027-01-05T10:00', 2, 55);
  expect(await personalBest(app, 'sprint')).toBe(57);
  await editRecords(app, 'item', [pileOf(app, 55)], () => ({ quantity: 5 }));
  expect([await pastCounts(app), await personalBest(app, 'sprint')]).toEqual([[7, 9], 9]);
  const { undo } = await withUndo(app, (noting) => deleteRecords(noting, 'item', [pileOf(app, 2)]));
  expect((await closedRun(app, id)).count).toBe(5);
  await undo();
  expect(await pastCounts(app)).toEqual([7, 9]);
});

test('a sprint is compared with those before it, and one shared by two devices counts whole', async () => {
  const [app, pad] = [await openTestApp(), await openTestApp({ now: '2027-01-06T10:02' })];
  const first = await finishSprint(app, '2027-01-04T10:00', 12);
  const second = await finishSprint(app, '2027-01-05T10:00', 15);
  expect(await personalBest(app, 'sprint', first)).toBe(0);
  expect(await personalBest(app, 'sprint', second)).toBe(12);

  const { id } = await startSprint(app);
  await startSprint(pad);
  await logItem(app, { quantity: 8 });
  await logItem(pad, { quantity: 9 });
  await app.wakeAt('2027-01-06T10:20');
  await receive(app, pad);
  await closeRun(app, id);
  expect(await personalBest(app, 'sprint')).toBe(17);
});

test('a game that was given up or lapsed sets no best', async () => {
  const app = await openTestApp();
  const lapsed = await playGame(app, '2027-01-01', [1, 2]);
  const { id } = await startGame(app, lapsed.id);
  await app.wakeAt('2027-01-06T10:01');
  logOne(app);
  await closeRun(app, id);
  expect([await pastCounts(app), await personalBest(app, 'minimalist30')]).toEqual([[1, 3], 0]);
});

test('a past run can be removed and brought back, a live one cannot, and items stay', async () => {
  const app = await openTestApp();
  await finishSprint(app, '2027-01-04T10:00', 12);
  const { id } = await finishSprint(app, '2027-01-05T10:00', 15);
  const { undo } = await withUndo(app, (noting) => removeRun(noting, id));
  expect([await pastCounts(app), await personalBest(app, 'sprint')]).toEqual([[12], 12]);
  expect(app.liveState.getState().tally.total).toBe(27);
  await undo();
  expect(await personalBest(app, 'sprint')).toBe(15);

  const attack = await attackKitchen(app, 5, '2027-01-06');
  await removeRun(app, attack.id);
  expect(runStatus(app, 'categoryAttack').live).toBe(true);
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

test('joining again after giving up carries the same run on, and next year is a new one', async () => {
  const app = await openTestApp({ now: '2027-08-08T10:00' });
  const { id } = await joinEvent(app);
  await tickTask(app, id, 6);
  await closeRun(app, id);
  await app.wakeAt('2027-08-16T10:00');
  await joinEvent(app);
  await tickTask(app, id, 14);
  expect(runStatus(app, 'seasonal')).toMatchObject({ count: 2, taskCount: 9 });
  expect(await app.sql.query('SELECT id FROM runs')).toEqual([{ id }]);

  await app.wakeAt('2028-08-08T10:00');
  expect((await joinEvent(app)).completedDays).toEqual([]);
});
