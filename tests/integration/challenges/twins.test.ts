import { expect, test } from 'vitest';
import { closeRun, joinEvent, startSprint, tickTask } from '@/application/challenges/commands';
import { logItem, logOne } from '@/application/logging/commands';
import {
  closedRun,
  pastCounts,
  playGame,
  receive,
  runStatus,
  storedRun,
} from '../../support/challenges';
import { openTestApp } from '../../support/testApp';

const twoDevices = (secondAt) => Promise.all([openTestApp(), openTestApp({ now: secondAt })]);

test('two overlapping sprints read as the earlier one, with the items of both', async () => {
  const [phone, pad] = await twoDevices('2027-01-06T10:02');
  const [first, second] = [await startSprint(phone), await startSprint(pad)];
  await logItem(phone, { quantity: 2 });
  await logItem(pad, { quantity: 3 });
  await receive(pad, phone);
  logOne(pad);
  expect(runStatus(pad, 'sprint')).toMatchObject({ run: { id: first.id }, count: 6 });

  await pad.wakeAt('2027-01-06T10:10');
  await closeRun(pad, first.id);
  const closed = await storedRun(pad, first.id);
  expect(pad.liveState.getState().tally.runs).toEqual([]);
  expect(await pastCounts(pad)).toEqual([6]);
  expect(await pad.store.read(({ runs }) => runs.sprintShares(closed))).toEqual([
    { id: first.id, count: 3 },
    { id: second.id, count: 3 },
  ]);
});

test('a sprint begun just after one was given up is not its twin', async () => {
  const app = await openTestApp();
  const { id } = await startSprint(app);
  logOne(app);
  await closeRun(app, id);
  await startSprint(app);
  logOne(app);
  const first = await storedRun(app, id);
  expect(await app.store.read(({ runs }) => runs.sprintShares(first))).toEqual([{ id, count: 1 }]);
});

test('a run that had ended does not take the slot from a later one', async () => {
  const [phone, pad] = await twoDevices('2027-01-06T15:00');
  const ended = [await startSprint(phone), await playGame(phone, '2027-01-01', [1])];
  const running = [await startSprint(pad), await playGame(pad, '2027-01-06', [])];
  await receive(pad, phone);
  for (const { id } of ended) await closeRun(pad, id);
  for (const { id, type } of running) {
    expect(runStatus(pad, type)).toMatchObject({ run: { id }, live: true });
  }
});

test('an event joined twice has the ticks of both, and the later change wins', async () => {
  const [phone, pad] = await twoDevices('2027-01-06T11:00');
  const [first, second] = [await joinEvent(phone), await joinEvent(pad)];
  await tickTask(phone, first.id, 4);
  await tickTask(phone, first.id, 5);
  await tickTask(pad, second.id, 5);
  await tickTask(pad, second.id, 5, false);
  await tickTask(pad, second.id, 6);
  await receive(phone, pad);
  expect(runStatus(phone, 'seasonal').run).toMatchObject({ id: first.id, completedDays: [4, 6] });

  // This phone's clock is an hour behind the tick that it takes back.
  await tickTask(phone, first.id, 6, false);
  await closeRun(phone, first.id);
  expect(await closedRun(phone, first.id)).toMatchObject({ run: { completedDays: [4] }, count: 1 });
  expect((await storedRun(phone, second.id)).closedAt).not.toBeNull();
});
