import { expect, test } from 'vitest';
import { saveSettings } from '@/application/app';
import { joinEvent, startGame, tickTask } from '@/application/challenges/commands';
import { logOne } from '@/application/logging/commands';
import { closeWelcome, isBackAfterBreak } from '@/application/nudges/welcome';
import { addItems, openTestApp } from '../../support/testApp';

async function isBackAt(app, time) {
  await app.wakeAt(time);
  return isBackAfterBreak(await app.settled());
}

async function loggedOnThe6th() {
  const app = await openTestApp();
  await addItems(app, [{}]);
  return app;
}

test('a break is two weeks or more, by the user’s own days', async () => {
  const app = await loggedOnThe6th();
  expect(await isBackAt(app, '2027-01-19T23:59')).toBe(false);
  expect(await isBackAt(app, '2027-01-20T00:40')).toBe(true);
  await saveSettings(app, { dayEndHour: 3 });
  expect(await isBackAt(app, '2027-01-20T00:40')).toBe(false);
});

test('the first day back lasts all day, and the next is an ordinary one', async () => {
  const app = await loggedOnThe6th();
  await app.wakeAt('2027-01-27T10:00');
  for (let taps = 0; taps < 8; taps++) logOne(app);
  expect(await isBackAt(app, '2027-01-27T22:00')).toBe(true);
  expect(await isBackAt(app, '2027-01-28T10:00')).toBe(false);
});

test('a new user is not welcomed back, even after entering old things', async () => {
  const app = await openTestApp();
  expect(await isBackAt(app, '2027-02-06T10:00')).toBe(false);
  await addItems(app, [{ day: '2026-11-01', quantity: 40 }]);
  expect(await isBackAt(app, '2027-02-06T10:01')).toBe(false);
});

test('an answered welcome rests for two weeks', async () => {
  const app = await loggedOnThe6th();
  await app.wakeAt('2027-01-27T10:00');
  await closeWelcome(app);
  expect(await isBackAt(app, '2027-02-09T10:00')).toBe(false);
  expect(await isBackAt(app, '2027-02-10T10:00')).toBe(true);
});

test('ticking a task, or starting a game, is being here', async () => {
  const app = await loggedOnThe6th();
  const event = await joinEvent(app);
  await app.wakeAt('2027-01-11T10:00');
  await tickTask(app, event.id, 11);
  expect(await isBackAt(app, '2027-01-24T10:00')).toBe(false);
  await startGame(app);
  expect(await isBackAt(app, '2027-02-06T10:00')).toBe(false);
  expect(await isBackAt(app, '2027-02-07T10:00')).toBe(true);
});
