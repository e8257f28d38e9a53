import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { saveSettings } from '@/application/app';
import { saveGoal, saveStartingCount } from '@/application/progress/commands';
import { formatDay } from '@/i18n/format';
import { at } from '../support/challenges';
import { renderPhone } from '../support/renderPhone';

const YEAR = { target: 2027, startDay: '2027-01-01', endDay: '2027-12-31' };
const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

async function press(testID: string) {
  fireEvent.press(await screen.findByTestId(testID));
  await pass(0);
}

const yearWith = (count) => async (app) => {
  await at(app, '2027-01-01T10:00', () => saveGoal(app, YEAR));
  await saveStartingCount(app, { count, day: '2027-01-01' });
};

test('the last tap of a goal opens its ending, which leads to next year’s', async () => {
  const { sql } = await renderPhone({ now: '2027-12-09T10:00', seed: yearWith(2026) });
  await press('log-one');
  await pass(2000);
  expect(await screen.findByTestId('goal-ending')).toHaveTextContent(/You did it.*22 days early/);
  await press('goal-next');
  await press('goal-save');
  await pass(3000);
  expect(screen.queryByTestId('goal-ending')).toBeNull();
  expect(await sql.query('SELECT target, startDay FROM goals WHERE deleted = 0')).toEqual([
    { target: 2027, startDay: '2027-01-01' },
    { target: 2028, startDay: '2028-01-01' },
  ]);
});

test('re-pacing shows both ways with their figures, and the screen then says the pace', async () => {
  await renderPhone({ path: 'progress', now: '2027-07-01T10:00', seed: yearWith(600) });
  // 1,427 things at 2,027 a year take 257 days.
  expect(await screen.findByTestId('goal-keep-rate')).toHaveAccessibleName(
    `Keep the daily rate. About 6 a day, until ${formatDay('2028-03-13')}`,
  );
  expect(screen.getByTestId('goal-keep-date')).toHaveAccessibleName(/About 8 a day/);
  await press('goal-keep-date');
  expect(await screen.findByTestId('goal-pace')).toHaveTextContent(
    `Right on pace · 8 a day, from ${formatDay('2027-07-01', 'dayMonth')}`,
  );
});

test.each([
  ['2026-11-01', /^It will not join your goal “2,027 in 2027”/],
  ['2027-01-02', /^It joins your goal “2,027 in 2027”/],
])('the form says whether a starting count since %s joins the goal', async (day, words) => {
  const seed = (app) => saveGoal(app, YEAR).then(() => saveStartingCount(app, { count: 9, day }));
  await renderPhone({ path: 'progress/start', seed });
  expect(await screen.findByTestId('start-goal')).toHaveTextContent(words);
});

test('before a late day ends, a pile given the date on the clock is today’s', async () => {
  const seed = (app) => saveSettings(app, { dayEndHour: 3 });
  const { sql } = await renderPhone({ path: 'pile', now: '2027-01-06T01:00', seed });
  await screen.findByTestId('pile-save');
  const [{ props }] = screen.UNSAFE_getAllByProps({ mode: 'date' });
  expect(props.maximumDate).toEqual(new Date('2027-01-06T12:00'));
  await act(async () => props.onValueChange({}, props.maximumDate));
  await press('pile-save');
  await pass(500);
  expect(await sql.query('SELECT day FROM items')).toEqual([{ day: '2027-01-05' }]);
});
