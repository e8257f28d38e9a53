import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { saveKept } from '@/application/decide/commands';
import { addLabels } from '../support/manyLabels';
import { pass, renderPhone } from '../support/renderPhone';
import { addItems } from '../support/testApp';

async function press(target) {
  fireEvent.press(typeof target === 'string' ? await screen.findByTestId(target) : target);
  await pass(400);
}
const choice = (name) => screen.getByRole('radio', { name });
const bags = (day) => (app) =>
  addItems(app, [
    { name: 'Coats', quantity: 9, outcome: 'donated', waiting: true, day },
    { name: 'Papers', quantity: 4, outcome: 'recycled', waiting: true },
    { name: 'Lamp', outcome: 'recycled', waiting: true },
  ]);

test('what waits is marked gone by outcome, by selection and all at once', async () => {
  await renderPhone({ path: 'items', seed: bags('2027-01-02') });
  expect(await screen.findByTestId('waiting-count')).toHaveTextContent('14');
  await press('waiting-open');
  await press(choice('Donated · 9'));
  await press('group-gone');
  fireEvent(screen.getByRole('button', { name: /^Lamp/ }), 'longPress');
  await press('selection-gone');
  await press('back');
  expect(screen.getByTestId('waiting-count')).toHaveTextContent('4');
  await press('waiting-gone');
  expect(screen.queryByTestId('waiting-count')).toBeNull();
});

test.each([
  ['2027-01-07', false],
  ['2027-01-06', true],
])('taking out what has waited since %s is the small step: %s', async (day, isStep) => {
  await renderPhone({ now: '2027-01-20T10:00', seed: bags(day) });
  await pass(300);
  for (const notNow of screen.queryAllByText('Not now')) await press(notNow);
  expect(screen.getByTestId('small-step')).toBeTruthy();
  expect(!!screen.queryByText(/Take out the 14 things/)).toBe(isStep);
});

test('a pile takes a price once it is sold, and a search adds it up', async () => {
  await renderPhone({ path: 'pile' });
  fireEvent.changeText(await screen.findByTestId('pile-name'), 'Tools');
  expect(screen.queryByTestId('pile-soldFor')).toBeNull();
  await press(choice('Sold'));
  fireEvent.changeText(screen.getByTestId('pile-soldFor'), 'plenty');
  await press('pile-save');
  expect(screen.getByText(/Enter an amount of money/)).toBeTruthy();
  fireEvent.changeText(screen.getByTestId('pile-soldFor'), '3,50');
  await press('pile-save');
  await press('tab-items');
  fireEvent.changeText(screen.getByTestId('item-search'), 'tools');
  await pass(500);
  expect(screen.getByTestId('list-total')).toHaveTextContent('5 things · Sold for £3.50');
});

test('Sort makes a category, and keeps its choices through a detour to Upgrade', async () => {
  const seed = (app) => addLabels(app, 0, 5).then(() => addItems(app, [{ name: 'Clock' }]));
  await renderPhone({ path: 'items', seed });
  fireEvent(await screen.findByTestId('item-row'), 'longPress');
  await press('selection-sort');
  await press(choice('Donated'));
  fireEvent.changeText(screen.getByTestId('sort-givenTo'), 'Ruth ');
  fireEvent.changeText(screen.getByTestId('sort-givenTo'), ' Ruth ');
  fireEvent(screen.getByTestId('sort-waiting'), 'valueChange', true);
  await press('item-new-category');
  fireEvent.changeText(screen.getByTestId('label-name'), 'Lounge');
  fireEvent(screen.getByTestId('label-name'), 'submitEditing');
  await pass(400);
  await press('item-new-tag');
  expect(screen.getByTestId('upgrade-buy')).toBeTruthy();
  await press('back');
  await press('dialog-confirm');
  expect(screen.getByText(/^Lounge · Given to Ruth · Still in the house/)).toBeTruthy();
});

async function withSales(app) {
  const sale = (day, amount) => ({ day, outcome: 'sold', soldFor: { amount, currency: 'GBP' } });
  await addItems(app, [sale('2026-12-31', 1000), sale('2027-01-02', 22_000)]);
}

test('Progress has the period’s sales, and its picture has them only if chosen', async () => {
  await renderPhone({ path: 'progress', seed: withSales });
  await pass(400);
  expect(screen.getByTestId('period-facts')).toHaveTextContent(/Sold for £220/);
  await press('share-picture');
  expect(screen.getByTestId('picture')).not.toHaveAccessibleName(/£/);
  fireEvent(screen.getByTestId('share-sales'), 'valueChange', true);
  expect(screen.getByTestId('picture')).toHaveAccessibleName(/Sold for £220/);
});

test('a goal’s ending has the sales of its dates', async () => {
  const goal = { id: 'old', target: 5, startDay: '2026-12-01', endDay: '2026-12-31' };
  async function seed(app) {
    await withSales(app);
    await app.write(({ records }) =>
      records.put('goal', [{ ...goal, updatedAt: 1, deleted: false }]),
    );
  }
  await renderPhone({ path: 'progress/ending?id=old', seed });
  await pass(400);
  expect(screen.getAllByTestId('goal-fact').at(-1)).toHaveTextContent(/selling£10$/);
});

test('with only kept things there is no "Restore all"', async () => {
  async function seed(app) {
    for (const { id, name } of await addItems(app, [{ name: 'Drum' }, { name: 'Tent' }]))
      await saveKept(app, name, [true, true, false, true], { id, uncount: true });
  }
  await renderPhone({ path: 'settings/deleted', seed });
  expect(await screen.findAllByTestId('deleted-row')).toHaveLength(2);
  expect(screen.queryByTestId('restore-all')).toBeNull();
});

test('a search with thousands of matches is added up when asked', async () => {
  const stamp = { name: 'Stamp', outcome: 'sold', soldFor: { amount: 10, currency: 'GBP' } };
  await renderPhone({ path: 'items', seed: (app) => addItems(app, Array(2050).fill(stamp)) });
  fireEvent.changeText(await screen.findByTestId('item-search'), 'stamp');
  await pass(500);
  expect(screen.getByTestId('list-total')).toHaveTextContent('At least 2,000 things');
  await press(screen.getByText('Add them all up'));
  expect(screen.getByTestId('list-total')).toHaveTextContent('2,050 things · Sold for £205');
});

test('Insights says how much of its total is still in the house', async () => {
  await renderPhone({ path: 'insights', seed: bags('2027-01-02') });
  expect(await screen.findByText('14 of them are still on their way out')).toBeOnTheScreen();
});
