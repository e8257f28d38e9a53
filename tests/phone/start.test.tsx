import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { loadAsync } from 'expo-font';
import { getCalendars } from 'expo-localization';
import { device } from '@/services/device/device';
import { createRoot } from '@/startup/createRoot';
import { fakeDevice } from '../support/fakeDevice';
import { nodeSql } from '../support/nodeSql';
import { renderPhone } from '../support/renderPhone';

jest.mock('expo-font', () => ({ loadAsync: jest.fn(async () => {}) }));
jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => [{ timeZone: 'Europe/London', firstWeekday: 2 }]),
  getLocales: () => [{ regionCode: 'GB' }],
}));

test('no text is drawn until the fonts have loaded', async () => {
  let finish;
  loadAsync.mockReturnValueOnce(new Promise((done) => (finish = done)));
  const Root = createRoot({ device: fakeDevice(), connect: async () => nodeSql() });
  render(<Root />);
  await act(() => new Promise((done) => setImmediate(done)));
  expect(screen.toJSON()).toBeNull();
  finish();
  expect(await screen.findByTestId('log-one', {}, { timeout: 10_000 })).toBeOnTheScreen();
});

// Date's own zone does not change here, just as it does not on Hermes.
test('after a flight from London to Los Angeles, taps and times follow the phone’s zone', async () => {
  const phone = await renderPhone({ now: '2027-01-06T00:30Z', region: device.region });
  fireEvent.press(screen.getByTestId('log-one'));
  expect(await screen.findByTestId('latest-row')).toHaveTextContent(/12:30\sAM/);

  getCalendars.mockReturnValue([{ timeZone: 'America/Los_Angeles', firstWeekday: 2 }]);
  await act(async () => phone.device.lifecycle.emit('resumed'));
  expect(screen.getByTestId('total-today')).toHaveTextContent('0');
  fireEvent.press(screen.getByTestId('log-one'));
  await screen.findByText(/4:30\sPM/);
  expect(await phone.sql.query('SELECT day FROM items ORDER BY seq')).toEqual([
    { day: '2027-01-06' },
    { day: '2027-01-05' },
  ]);
});

/** Runs `work` as FileSystemPath.swift would, and ends the app after so many steps on disk. */
function killAfter(steps, work) {
  const { write, moveSync } = File.prototype;
  const step = () => {
    if (steps-- === 0) throw new Error('killed');
  };
  const spies = [
    jest.spyOn(File.prototype, 'write').mockImplementation(function (text) {
      write.call(this, text.slice(0, 1));
      step();
      write.call(this, text);
    }),
    jest.spyOn(File.prototype, 'moveSync').mockImplementation(function (target, options) {
      step();
      if (options?.overwrite && target.exists) target.delete();
      step();
      moveSync.call(this, target);
    }),
  ];
  try {
    work();
  } catch (error) {
    if (error.message !== 'killed') throw error;
  } finally {
    spies.forEach((spy) => spy.mockRestore());
  }
}

test('two kills in a row, at any step of a write, leave a whole value in the stash', () => {
  const { stash } = device;
  for (let first = 0; first < 8; first++) {
    for (let second = 0; second < 8; second++) {
      stash.set('taps', 'old');
      killAfter(first, () => stash.set('taps', 'new'));
      const survivor = stash.get('taps');
      expect(['old', 'new']).toContain(survivor);
      killAfter(second, () => stash.set('taps', 'newest'));
      expect([survivor, 'newest']).toContain(stash.get('taps'));
      stash.set('taps', null);
      expect(stash.get('taps')).toBeNull();
    }
  }
});
