import { commitsOf } from '../support/countRenders';
import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { pass, renderPhone } from '../support/renderPhone';
import { addItems } from '../support/testApp';

async function timesRendered(name, cause) {
  const commits = await commitsOf(async () => {
    cause();
    await pass(400);
  });
  return commits.flat().filter((one) => one === name).length;
}

test('a search, a form and Save render only what is new', async () => {
  const seed = (app) => addItems(app, [{ name: 'Atlas' }, { name: 'Vase' }, { name: 'Mug' }]);
  await renderPhone({ path: 'items', seed });
  await pass(400);
  const search = () => fireEvent.changeText(screen.getByTestId('item-search'), 'as');
  expect(await timesRendered('ItemRow', search)).toBe(0);
  expect(screen.getAllByTestId('item-row')).toHaveLength(2);

  expect(await timesRendered('ItemForm', () => fireEvent.press(screen.getByText('Vase')))).toBe(1);
  fireEvent.changeText(screen.getByTestId('item-name'), 'Vases');
  const save = () => fireEvent.press(screen.getByTestId('item-save'));
  expect(await timesRendered('ItemRow', save)).toBe(1);
});

test('the next page comes although a change cancels its read', async () => {
  const seed = (app) => addItems(app, Array(40).fill({ name: 'Mug', waiting: true }));
  await renderPhone({ path: 'items', seed });
  await pass(400);
  fireEvent.press(screen.getByTestId('waiting-gone'));
  fireEvent(screen.getByTestId('item-list'), 'endReached');
  await pass(400);
  expect(screen.getByTestId('item-list').props.data).toHaveLength(40);
});
