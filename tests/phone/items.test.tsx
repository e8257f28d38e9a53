import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pass, renderPhone } from '../support/renderPhone';
import { addItems } from '../support/testApp';

const seed = (app) =>
  addItems(app, [
    { name: 'Atlas', day: '2027-01-05', quantity: 4 },
    { name: 'Café jug', categoryId: 'category-kitchen' },
  ]);

test('the list searches, deletes and undoes', async () => {
  await renderPhone({ path: 'items', seed });
  await screen.findByText('4 items');
  fireEvent.changeText(screen.getByTestId('item-search'), 'cafe');
  await waitFor(() => expect(screen.getAllByTestId('item-row')).toHaveLength(1));
  fireEvent(screen.getByTestId('item-row'), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await screen.findByText('No items match');
  fireEvent.press(await screen.findByTestId('toast-undo'));
  await screen.findByText('Café jug');
});

test('a long press selects an item of a day, which is then sorted', async () => {
  await renderPhone({ path: 'items/group?day=2027-01-05', seed });
  fireEvent(await screen.findByTestId('item-row'), 'longPress');
  expect(await screen.findByRole('checkbox', { name: /Atlas/ })).toBeChecked();
  fireEvent.press(screen.getByTestId('selection-sort'));
  fireEvent.press(await screen.findByRole('radio', { name: 'Books' }));
  fireEvent.press(screen.getByTestId('dialog-confirm'));
  await screen.findByText(/^Books · Undecided/);
});

test('an Undo between two pages of the hidden list’s read is not missed', async () => {
  const books = Array.from({ length: 200 }, (_, nth) => ({ name: `Book ${nth}` }));
  const { sql } = await renderPhone({ seed: (app) => addItems(app, books) });
  await pass(2000);
  fireEvent.press(screen.getByTestId('log-one'));
  await pass(2000);
  let release;
  sql.before = (statement) =>
    statement.includes('AS foldKey') && !release && new Promise((resolve) => (release = resolve));
  await pass(1000);
  fireEvent.press(screen.getByTestId('toast-undo'));
  release();
  await pass(300);
  fireEvent.press(screen.getByTestId('tab-items'));
  await pass(1000);
  expect(screen.getAllByTestId('day-heading')[0]).toHaveTextContent(/200 items/);
});
