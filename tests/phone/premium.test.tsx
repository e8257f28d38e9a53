import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { fakeStore } from '../integration/premium/fakeStore';
import { renderPhone } from '../support/renderPhone';

jest.mock('expo-iap', () => ({ __esModule: true }));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

function appStore(settings) {
  const store = Object.assign(fakeStore('apple'), settings);
  Object.assign(jest.requireMock('expo-iap'), store.library());
  return store;
}

test('Ask to Buy waits, and its approval leads on to what was being tried', async () => {
  const store = appStore({ sheet: 'defer' });
  await renderPhone({ path: 'journal' });
  fireEvent.press(screen.getByTestId('journal-new'));
  await screen.findByText('£4.99, one time');
  expect(screen.queryByText(/nothing is charged/)).toBeNull();
  fireEvent.press(screen.getByTestId('upgrade-buy'));
  await screen.findByText(/Waiting for approval/);
  await act(async () => store.approve());
  expect(await screen.findByTestId('journal-text')).toBeTruthy();
});

test('an unreachable store is named, and Retry asks again', async () => {
  const store = appStore({ outage: 'network-error' });
  await renderPhone({ path: 'upgrade' });
  await screen.findByText(/could not be reached/);
  expect(screen.queryByTestId('upgrade-buy')).toBeNull();
  store.outage = null;
  fireEvent.press(screen.getByText('Retry'));
  expect(await screen.findByText('£4.99, one time')).toBeTruthy();
  expect(screen.queryByTestId('upgrade-message')).toBeNull();
});
