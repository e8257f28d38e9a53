import { jest } from '@jest/globals';
import { act, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { systemClock } from '@/services/device/clock';
import { createRoot } from '@/startup/createRoot';
import { fakeDevice } from './fakeDevice';
import { nodeSql } from './nodeSql';
import { openTestApp } from './testApp';

/** Lets time pass a frame at a time, so that React commits as it goes. */
export async function pass(ms) {
  for (let passed = 0; passed < ms; passed += 16)
    await act(() => jest.advanceTimersByTimeAsync(16));
}

/**
 * Renders the whole app as on an iPhone, opened by a link to `path`, under Jest's fake timers.
 * `seed` is given an app on the same database first. Other options replace parts of the device.
 */
export async function renderPhone({
  path = '',
  now = '2027-01-06T10:00',
  seed = undefined,
  ...overrides
} = {}) {
  jest.useFakeTimers({ now: new Date(now), doNotFake: ['setImmediate'] });
  const sql = nodeSql();
  if (seed) {
    const app = await openTestApp({ sql, now });
    await seed(app);
    await app.settled();
    app.stop();
  }
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`declutter://${path}`);
  const device = { ...fakeDevice(), clock: systemClock, ...overrides };
  const Root = createRoot({ device, connect: async () => sql });
  render(<Root />);
  await screen.findAllByRole('heading', {}, { timeout: 10_000 });
  // The features start a moment after the first screen.
  await act(() => jest.advanceTimersByTimeAsync(100));
  return { sql, device };
}
