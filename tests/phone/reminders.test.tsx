import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { saveSettings } from '@/application/app';
import { joinEvent, startSprint } from '@/application/challenges/commands';
import { setPresets } from '@/application/logging/commands';
import { createNotifier } from '@/services/device/notifier';
import { KITCHEN, playGame } from '../support/challenges';
import { nativeModules, phone } from '../support/fakeNotifications';
import { renderPhone } from '../support/renderPhone';
import { addItems } from '../support/testApp';

beforeEach(() => void phone.reset());
afterEach(() => void jest.restoreAllMocks());

const pass = (ms = 2500) => act(() => jest.advanceTimersByTimeAsync(ms));
const waiting = () => [...phone.waiting.keys()].sort();
const contentOf = (id) => phone.waiting.get(id).content;

async function lifecycle(device, event) {
  await act(async () => device.lifecycle.emit(event));
  await pass(10);
}

async function flip(testID, on) {
  fireEvent(await screen.findByTestId(testID), 'valueChange', on);
  await pass();
}

function withReminders(options, seed = async (_app) => {}) {
  phone.status = 'granted';
  return renderPhone({
    ...options,
    async seed(app) {
      await saveSettings(app, { dailyReminder: true, sprintReminder: true });
      await seed(app);
    },
  });
}

test('nothing is asked or scheduled until the user chooses, and then one a day at their time', async () => {
  const { device } = await renderPhone({ path: 'settings' });
  await pass();
  expect([phone.asked, waiting()]).toEqual([[], []]);

  await flip('reminder-daily', true);
  expect(phone.asked).toEqual([{ allowAlert: true, allowSound: true }]);
  expect(waiting()).toEqual(['06', '07', '08', '12', '19'].map((day) => `daily-2027-01-${day}`));
  expect(contentOf('daily-2027-01-19').body).toMatch(/last reminder/);

  const choose = async (time) => {
    fireEvent(
      screen.getByTestId('reminder-time'),
      'valueChange',
      {},
      new Date(`2027-01-06T${time}`),
    );
    await pass();
  };
  await choose('10:30');
  expect(phone.waiting.get('daily-2027-01-07').trigger.timestamp).toBe(
    +new Date('2027-01-07T10:30'),
  );

  // Today has had its reminder, so a later time starts tomorrow.
  jest.setSystemTime(new Date('2027-01-06T11:00'));
  phone.deliver();
  expect(phone.shown).toHaveLength(1);
  await lifecycle(device, 'resumed');
  await choose('20:00');
  expect([phone.shown, waiting()[0]]).toEqual([[], 'daily-2027-01-07']);

  await flip('reminder-daily', false);
  expect(waiting()).toEqual([]);
});

test('it names the step on Home and none of the user’s words, and a tap just before leaving stops it', async () => {
  const { device } = await withReminders({}, async (app) => {
    await addItems(app, [{ name: 'Love letters', day: '2027-01-05' }]);
    await setPresets(app, { categoryId: KITCHEN });
  });
  await pass();
  expect(screen.getByTestId('small-step-text')).toHaveTextContent(
    contentOf('daily-2027-01-06').body,
  );
  expect(JSON.stringify([...phone.waiting.values()])).not.toMatch(/Love letters|Kitchen/);

  fireEvent.press(screen.getByTestId('log-one'));
  await lifecycle(device, 'left');
  expect(waiting()[0]).toBe('daily-2027-01-07');
});

test('a game offers it; a refusal is explained, and allowing it in Settings completes the choice', async () => {
  phone.answer = 'denied';
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const { device } = await renderPhone({ path: 'challenges/game' });
  fireEvent.press(await screen.findByTestId('challenge-start'));
  await pass();
  fireEvent.press(await screen.findByTestId('reminder-accept'));
  await pass();
  expect(screen.getByTestId('reminder-problem')).toHaveTextContent(/turned off for this app/);
  expect(waiting()).toEqual([]);
  fireEvent.press(screen.getByTestId('reminder-open-settings'));
  expect(openSettings).toHaveBeenCalledTimes(1);

  phone.status = 'granted';
  await lifecycle(device, 'resumed');
  await pass();
  expect(screen.queryByTestId('reminder-offer')).toBeNull();
  expect(['06', '07'].map((day) => contentOf(`daily-2027-01-${day}`).title)).toEqual([
    'Day 1: 1 thing to go',
    'Your game is waiting at day 1',
  ]);
});

test('an event offers it too, and takes no for an answer', async () => {
  await renderPhone({ path: 'challenges/season', seed: joinEvent });
  fireEvent.press(await screen.findByTestId('reminder-decline'));
  await pass();
  expect([screen.queryByTestId('reminder-offer'), phone.asked]).toEqual([null, []]);
});

test('a tap that starts the app opens the game, once, and logs nothing', async () => {
  phone.tap({ identifier: 'daily-2027-01-06', content: { data: { to: 'game' } } });
  const { sql } = await withReminders({}, (app) => playGame(app, '2027-01-05', [1]));
  expect(await screen.findByTestId('game-day-2')).toBeOnTheScreen();
  expect(phone.lastResponse).toBeNull();

  await act(async () => phone.tap({ identifier: 'other', content: { data: { to: 'nowhere' } } }));
  await pass();
  expect(screen.queryByTestId('game-day-2')).toBeNull();
  expect(await sql.query('SELECT quantity FROM items')).toEqual([{ quantity: 1 }]);
});

test('a sprint that ends with the app closed notifies, and the tap opens one summary', async () => {
  const { device } = await withReminders({}, startSprint);
  await lifecycle(device, 'left');
  expect(phone.waiting.get('sprint').trigger.timestamp).toBe(+new Date('2027-01-06T10:10'));

  jest.setSystemTime(new Date('2027-01-06T10:20'));
  phone.deliver();
  const [notification] = phone.shown;
  await lifecycle(device, 'resumed');
  await act(async () => phone.tap(notification));
  await pass();
  expect(screen.getAllByTestId('summary-done', { includeHiddenElements: true })).toHaveLength(1);
  expect(waiting()).not.toContain('sprint');
});

test('a sprint’s start screen offers its notification alone', async () => {
  await renderPhone({ path: 'challenges/sprint' });
  await flip('reminder-sprint', true);
  fireEvent.press(screen.getByTestId('challenge-start'));
  await pass();
  await pass();
  expect(waiting()).toEqual(['sprint']);
});

test('a phone that refuses to schedule is reported, and asked again', async () => {
  const schedule = jest.spyOn(nativeModules.scheduler, 'scheduleNotificationAsync');
  schedule.mockRejectedValue(new Error('Failed to schedule notification'));
  const { device } = await withReminders({ path: 'settings' });
  expect(await screen.findByTestId('reminder-problem')).toHaveTextContent(/did not accept/);
  schedule.mockRestore();
  await lifecycle(device, 'resumed');
  expect([screen.queryByTestId('reminder-problem'), waiting().length]).toEqual([null, 5]);
});

test('on Android, where its alarm is inexact, the reminder is not promised to the minute', async () => {
  await renderPhone({ path: 'challenges/season', seed: joinEvent });
  const accept = await screen.findByTestId('reminder-accept');
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  fireEvent.press(accept);
  expect(await screen.findByText(/^Reminder set for .* or a while after/)).toBeOnTheScreen();
  platform.restore();
  screen.unmount();

  await renderPhone({ path: 'settings' });
  await screen.findByTestId('reminder-daily');
  jest.replaceProperty(Platform, 'OS', 'android');
  await flip('reminder-daily', true);
  expect(screen.getByText(/up to an hour after this time/)).toBeOnTheScreen();
});

test('on Android the status decides, and data comes back from text', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const notifier = createNotifier({ daily: 'Daily', sprint: 'Sprint' });
  expect(await notifier.permission()).toBe('askable');
  expect(await notifier.ask()).toBe('granted');
  phone.switchedOff = true;
  expect(await notifier.ask()).not.toBe('granted');

  const data = { to: 'event' };
  await notifier.schedule([
    { id: 'a', at: Date.now() + 5000, title: '', body: '', channel: 'daily', data },
  ]);
  expect(phone.channels.get(phone.waiting.get('a').trigger.channelId).name).toBe('Daily');
  const tapped = jest.fn();
  notifier.onTap(tapped);
  phone.tap(phone.waiting.get('a'));
  expect(tapped.mock.calls).toEqual([[data]]);
});

test('a reminder names the bags from the day that Home does, until they are gone', async () => {
  const bags = { quantity: 9, waiting: true, day: '2026-12-25' };
  await withReminders({ path: 'items' }, (app) => addItems(app, [bags]));
  await pass();
  expect(contentOf('daily-2027-01-07').body).not.toMatch(/waiting to go/);
  expect(contentOf('daily-2027-01-08').body).toBe('Take out the 9 things that are waiting to go');
  fireEvent.press(screen.getByTestId('waiting-gone'));
  await pass();
  expect(contentOf('daily-2027-01-08').body).not.toMatch(/waiting to go/);
});
