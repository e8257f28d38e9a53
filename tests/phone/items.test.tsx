import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderPhone } from '../support/renderPhone';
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
