import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { saveGoal } from '@/application/progress/commands';
import { formatDay } from '@/i18n/format';
import { KITCHEN } from '../support/challenges';
import { pass, renderPhone } from '../support/renderPhone';
import { addItems } from '../support/testApp';

const seed = (app) =>
  addItems(app, [
    { day: '2026-11-20', quantity: 2 },
    { day: '2026-12-20', quantity: 5, name: 'Jam jars', categoryId: KITCHEN },
    { day: '2027-01-02', name: 'Whisk', categoryId: KITCHEN },
  ]);

async function press(...ids) {
  for (const id of ids) {
    fireEvent.press(await screen.findByTestId(id));
    await pass(600);
  }
}
const pictureWords = () => screen.getByTestId('picture').props['aria-label'];

test('Home offers the month that has ended once, and it leads to that month’s picture', async () => {
  await renderPhone({ seed });
  expect(await screen.findByTestId('month-ended-text')).toHaveTextContent(
    'December: 5 things let go',
  );
  await press('month-ended-open');
  expect(screen.getByTestId('period-total')).toHaveTextContent('5');
  expect(screen.getByTestId('period-facts')).toHaveTextContent(
    'On 1 day · 3 more than the month before',
  );
  await press('share-picture');
  expect(pictureWords()).toMatch(/^December 2026 5 things/);
  await press('back', 'period-previous');
  expect(screen.getByTestId('period-total')).toHaveTextContent('2');
  expect(screen.getByTestId('period-previous')).toBeDisabled();
  await press('back');
  expect(screen.getByTestId('log-one')).toBeOnTheScreen();
  expect(screen.queryByTestId('month-ended')).toBeNull();
});

test('a category is marked done, and its strip opens the period’s items and their picture', async () => {
  await renderPhone({ path: 'progress', seed });
  await press('category-done');
  expect(screen.getByTestId('category-done')).toBeChecked();
  expect(screen.getByText(`1 · Done ${formatDay('2027-01-06', 'short')}`)).toBeOnTheScreen();
  await press('category-strip');
  expect(screen.getByTestId('item-row')).toHaveTextContent(/Whisk/);
  await press('share-picture');
  expect(pictureWords()).toMatch(/^Kitchen 1 thing .* January 2027 · Done/);
});

test('a goal’s ending leads to a picture of that goal alone', async () => {
  const goal = { target: 4, startDay: '2026-12-01', endDay: '2026-12-31' };
  await renderPhone({
    path: 'progress/ending?id=goal-4-2026-12-01-2026-12-31',
    seed: (app) => seed(app).then(() => saveGoal(app, goal)),
  });
  await press('share-picture');
  expect(pictureWords()).toMatch(`4 by ${formatDay(goal.endDay)} 5 things`);
});
