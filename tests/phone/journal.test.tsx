import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Keyboard, ScrollView } from 'react-native';
import { addEntries } from '../support/journalEntries';
import { renderPhone } from '../support/renderPhone';
import { addItems, setPremium } from '../support/testApp';

// Jest's own window is as wide as a tablet.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

const seed = (premium) => async (app) => {
  await setPremium(app, premium);
  await addItems(app, [
    { name: 'Mugs', outcome: 'donated', quantity: 9, categoryId: 'category-kitchen' },
  ]);
  await addEntries(app, [
    { id: 'today', text: 'The cupboard closes.', mood: 5 },
    { day: '2026-12-30', mood: 2 },
  ]);
};

test('an entry opens from the list, and is set aside the moment the app is left', async () => {
  const { sql, device } = await renderPhone({ path: 'journal', seed: seed(true) });
  await screen.findByText('9 things · Kitchen');
  fireEvent.press(screen.getByText('The cupboard closes.'));
  fireEvent.changeText(await screen.findByTestId('journal-text'), 'It closes at last.');
  act(() => device.lifecycle.emit('left'));
  expect(device.stash.get('journal-drafts')).toContain('It closes at last.');
  await screen.findByText('Saved');
  expect(await sql.query("SELECT text FROM journal WHERE id = 'today'")).toEqual([
    { text: 'It closes at last.' },
  ]);
});

test('a page opens without the keyboard, shows its day, and Done puts the keyboard away', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await renderPhone({ path: 'journal/entry?id=today', seed: seed(true) });
  await screen.findByText('9 things that day');
  expect(screen.getByText('Mugs ×9 · Donated')).toBeTruthy();
  expect(screen.getByLabelText('Mood: Great')).toBeTruthy();
  expect(screen.getByTestId('journal-text').props.autoFocus).toBe(false);
  const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };
  await act(async () => DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates }));
  dismiss.mockClear();
  fireEvent.press(screen.getByTestId('journal-done'));
  expect(dismiss).toHaveBeenCalled();
});

test('a touched line is lifted only when the keyboard covers it', async () => {
  await renderPhone({ path: 'journal/entry?id=today', seed: seed(true) });
  const text = await screen.findByTestId('journal-text');
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
  fireEvent(text, 'layout', { nativeEvent: { layout: { y: 100 } } });
  for (const pageY of [200, 700]) {
    fireEvent(text, 'pressIn', { nativeEvent: { pageY, locationY: 2000 } });
    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500 } }));
    act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  }
  expect(scrollTo.mock.calls).toEqual([[{ y: 2016 }]]);
});

test('without premium an entry can be read and deleted, and not changed', async () => {
  const { sql } = await renderPhone({ path: 'journal/entry?id=today', seed: seed(false) });
  const text = await screen.findByDisplayValue('The cupboard closes.');
  expect(text.props.readOnly).toBe(true);
  fireEvent.press(screen.getByTestId('journal-menu'));
  fireEvent.press(screen.getByTestId('journal-delete'));
  await screen.findByText('Entry deleted');
  expect(await sql.query("SELECT deleted FROM journal WHERE id = 'today'")).toEqual([
    { deleted: 1 },
  ]);
});

test('an earlier version is restored from the editor', async () => {
  const { sql } = await renderPhone({ path: 'journal/entry?id=today', seed: seed(true) });
  fireEvent.changeText(await screen.findByTestId('journal-text'), 'Oops');
  fireEvent.press(screen.getByTestId('journal-menu'));
  fireEvent.press(screen.getByTestId('journal-versions'));
  fireEvent.press(await screen.findByTestId('journal-version-restore'));
  await screen.findByText(/^Restored/);
  expect(await sql.query("SELECT text FROM journal WHERE id = 'today'")).toEqual([
    { text: 'The cupboard closes.' },
  ]);
});

test('the calendar shows moods, and a past day’s entry left blank leaves the list as it was', async () => {
  await renderPhone({ path: 'journal', seed: seed(true) });
  fireEvent.press(await screen.findByTestId('journal-open-calendar'));
  await screen.findByLabelText(/2027\. 1 entry\. Great$/);
  fireEvent.press(screen.getByTestId('journal-calendar-2027-01-02'));
  expect(await screen.findByLabelText(/^Date: Sat/)).toBeTruthy();
  expect(screen.getByTestId('journal-text').props.autoFocus).toBe(true);
  fireEvent.press(screen.getByTestId('back'));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.getAllByTestId('journal-row')).toHaveLength(2);
  expect(screen.queryByTestId('journal-up-to')).toBeNull();
});
