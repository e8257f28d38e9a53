import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo } from 'react-native';
import { joinEvent, startSprint } from '@/application/challenges/commands';
import { deleteRecords } from '@/application/records';
import * as arena from '@/screens/challenges/components/SprintArena';
import { at, attackKitchen, finishSprint, playGame, startAllFour } from '../support/challenges';
import { renderPhone } from '../support/renderPhone';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(() => Promise.reject(new Error('refused'))),
  useKeepAwake: () => {},
}));

const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

async function press(testID: string) {
  fireEvent.press(await screen.findByTestId(testID));
  await pass(0);
}

test('a sprint counts down without rendering its screen, and ends in a summary', async () => {
  const renders = jest.spyOn(arena, 'SprintArena');
  const { device } = await renderPhone({ path: 'challenges/sprint', seed: startSprint });
  await press('log-one');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('1 this sprint');
  await pass(1000);
  await screen.findByTestId('toast-undo');
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);

  jest.setSystemTime(new Date('2027-01-06T10:08:50'));
  await pass(2000);
  expect(renders).toHaveBeenCalled();
  renders.mockClear();
  await pass(10_000);
  expect(screen.getByTestId('sprint-time')).toHaveTextContent(/^0:5[89]$/);
  expect(renders).not.toHaveBeenCalled();

  await pass(60_000);
  expect(await screen.findByTestId('summary-count')).toHaveTextContent('1');
  expect(device.haptics.played).toEqual(['tap', 'warning', 'success']);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('the game shows a missed day and goes on unofficially', async () => {
  await renderPhone({
    path: 'challenges/game',
    seed: (app) => playGame(app, '2027-01-04', [1, 1]),
  });
  expect(await screen.findByTestId('game-day-2')).toHaveAccessibleName('Day 2, missed, 1 of 2');
  await press('game-pick-up');
  await screen.findByText('Day 2 · Unofficial');
  expect(screen.getByTestId('run-headline')).toHaveTextContent('1 more');
});

test('a lapsed game is carried on, and today counts for its first unmet day', async () => {
  await renderPhone({
    path: 'challenges/game',
    seed: (app) => playGame(app, '2026-11-01', [1, 2]),
  });
  await press('game-pick-up');
  await screen.findByText('Day 3 · Unofficial');
  await press('log-one');
  expect(screen.getByTestId('run-figures')).toHaveTextContent('1 of 3 today');
});

test('a different attack replaces the running one only after a question', async () => {
  const { sql } = await renderPhone({ path: 'challenges/attack', seed: attackKitchen });
  await press('challenge-menu');
  await press('attack-another');
  fireEvent.press(screen.getByRole('radio', { name: 'Books' }));
  await press('challenge-start');
  await press('dialog-confirm');
  await screen.findByText('Books attack');
  await press('log-one');
  expect(screen.getByTestId('run-headline')).toHaveTextContent('19 to go');
  expect(await sql.query('SELECT closedDay FROM runs ORDER BY seq')).toEqual([
    { closedDay: '2027-01-06' },
    { closedDay: null },
  ]);
});

test('the tab lists all four, and leads to the event’s task', async () => {
  await renderPhone({ path: 'challenges', seed: startAllFour });
  expect(await screen.findAllByTestId(/^running-/)).toHaveLength(4);
  await press('running-seasonal');
  await press('season-task');
  await screen.findByText('1 of 26 done');
  expect(screen.getByTestId('season-task')).toBeChecked();
});

const attacks = (sql) => sql.query('SELECT type, categoryId, target, endDay FROM runs');

test('the month’s theme starts with one tap', async () => {
  const { sql } = await renderPhone({ path: 'challenges', now: '2027-05-01T10:00' });
  expect(await screen.findByTestId('month-theme')).toHaveTextContent(
    /May is for paper30 things from Paperwork/,
  );
  await press('month-theme');
  expect(await screen.findByTestId('run-headline')).toHaveTextContent('30 to go');
  expect(await attacks(sql)).toEqual([
    { type: 'categoryAttack', categoryId: 'category-paperwork', target: 30, endDay: '2027-05-31' },
  ]);
});

test('a theme scales to the days left, and asks for a category when its own is gone', async () => {
  const seed = (app) => deleteRecords(app, 'category', ['category-paperwork']);
  const { sql } = await renderPhone({ path: 'challenges', now: '2027-05-22T10:00', seed });
  await press('month-theme');
  fireEvent.press(await screen.findByRole('radio', { name: 'Books' }));
  await press('challenge-start');
  expect(await screen.findByTestId('run-headline')).toHaveTextContent('10 to go');
  expect(await attacks(sql)).toMatchObject([
    { categoryId: 'category-books', endDay: '2027-05-31' },
  ]);
});

test('an event joined on its last day keeps its other two tasks open', async () => {
  await renderPhone({ path: 'challenges/season', now: '2027-01-31T10:00', seed: joinEvent });
  await press('season-task');
  await pass(3000);
  await press('season-late-30');
  await pass(3000);
  await press('season-finish');
  expect(await screen.findByTestId('summary-count')).toHaveTextContent('2');
  expect(screen.getByTestId('summary-verdict')).toHaveTextContent(/^Completed · joined on day 31/);
  expect(screen.queryByTestId('game-pick-up')).toBeNull();
});

test('an event given up in its late days can be carried on, as the question says', async () => {
  const seed = (app) => at(app, '2027-01-30T10:00', () => joinEvent(app));
  await renderPhone({ path: 'challenges', now: '2027-02-01T10:00', seed });
  for (const id of ['running-seasonal', 'challenge-menu', 'challenge-stop']) await press(id);
  await screen.findByText(/carry on until (2 February|February 2)/);
  for (const id of ['dialog-confirm', 'back', 'past', 'past-run', 'game-pick-up']) await press(id);
  expect(await screen.findByTestId('season-late-31')).not.toBeChecked();
});

test('the toast about a missed day goes when the game is carried on', async () => {
  await renderPhone({ path: 'items', seed: (app) => playGame(app, '2027-01-04', [1, 1]) });
  await screen.findByText(/slipped by/, {}, { timeout: 2000 });
  for (const id of ['tab-challenges', 'running-minimalist30']) await press(id);
  expect(screen.getByText(/slipped by/)).toBeOnTheScreen();
  await press('game-pick-up');
  await pass(100);
  expect(screen.queryByText(/slipped by/)).toBeNull();
});

test('the toast about a missed day waits for a tap’s Undo to run out', async () => {
  await renderPhone({
    now: '2027-01-05T23:59:58',
    seed: (app) => playGame(app, '2027-01-04', [1]),
  });
  await press('log-one');
  await pass(4000);
  expect(screen.getByTestId('waiting-game')).toBeOnTheScreen();
  expect(screen.getByTestId('toast-undo')).toBeOnTheScreen();
  await pass(2500);
  expect(screen.getByText(/slipped by/)).toBeOnTheScreen();
});

test('the first of two sprints is compared with nothing', async () => {
  async function seed(app) {
    await finishSprint(app, '2027-01-04T10:00', 25);
    await finishSprint(app, '2027-01-05T10:00', 18);
  }
  await renderPhone({ path: 'challenges/past', seed });
  fireEvent.press((await screen.findAllByTestId('past-run'))[1]);
  await screen.findByText('Your first best is set');
  expect(screen.queryByTestId('run-history')).toBeNull();
});
