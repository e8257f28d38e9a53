import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderPhone } from '../support/renderPhone';
import { addItems } from '../support/testApp';

test('a tag is made once its name is allowed', async () => {
  const { sql } = await renderPhone({
    path: 'settings/categories',
    seed: (app) => addItems(app, [{ categoryId: 'category-books', quantity: 4 }]),
  });
  await screen.findByRole('button', { name: 'Edit Books, 4 items' });
  fireEvent.press(screen.getByTestId('new-tag'));
  fireEvent.changeText(screen.getByTestId('label-name'), 'a;b');
  fireEvent.press(screen.getByTestId('dialog-confirm'));
  await screen.findByText('A tag cannot contain a semicolon (;).');
  fireEvent.changeText(screen.getByTestId('label-name'), ' Gift ');
  fireEvent.press(screen.getByRole('radio', { name: 'Teal' }));
  fireEvent.press(screen.getByTestId('dialog-confirm'));
  await screen.findByText('1 of 5 free tags');
  expect(await sql.query('SELECT name, color FROM tags')).toEqual([
    { name: 'Gift', color: '#1B8490' },
  ]);
});
