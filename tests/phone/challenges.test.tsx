import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo } from 'react-native';
import { startSprint } from '@/application/challenges/commands';
import * as arena from '@/screens/challenges/components/SprintArena';
import { attackKitchen, playGame, startAllFour } from '../support/challenges';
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
