import { expect, test } from '@jest/globals';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { LIVED_IN_NOW, livedIn } from '../support/livedIn';
import { pass, renderPhone } from '../support/renderPhone';
import { addItems } from '../support/testApp';

const press = (id) => fireEvent.press(screen.getByTestId(id));
const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(' '));

test('with everything running, Home has one card and at most seven numbers above Latest', async () => {
  await renderPhone({ now: LIVED_IN_NOW, seed: (app) => livedIn(app, { earlierItems: 20 }) });
  for (const answer of ['backup-hint-dismiss', 'count-for-attack']) {
    await screen.findByTestId(answer);
    expect(screen.getAllByTestId('home-card')).toHaveLength(1);
    press(answer);
  }
  await screen.findByTestId('small-step-tick');
  expect(screen.getAllByTestId('home-card')).toHaveLength(1);
  const [aboveLatest] = textOf(screen.root).split('Latest');
  expect(aboveLatest.replace('+1', '').match(/\d[\d,:]*/g)).toHaveLength(7);
});

test('the sheet has a tile for each thing, over the end of a row, an Undo and the end of a sheet', async () => {
  await renderPhone({ seed: (app) => addItems(app, [{ quantity: 89 }]) });
  const hidden = { includeHiddenElements: true };
  async function tilesAfter(id) {
    press(id);
    await pass(50);
    const sheet = within(screen.getByTestId('sheet-tiles', hidden));
    const shapes = sheet.UNSAFE_getAllByType('RNSVGPath').map(({ props }) => props.d);
    // All hundred are there in faint, and the newest has a view for its ground.
    return shapes.join().match(/h24v24/g).length - 100 + 1;
  }
  for (const count of [90, 91]) expect(await tilesAfter('log-one')).toBe(count);
  expect(await tilesAfter('toast-undo')).toBe(90);
  for (let total = 91; total <= 102; total++) {
    expect(await tilesAfter('log-one')).toBe(total % 100 || 100);
  }
});

test('a finished sheet is cheered with the days that it took, for three seconds', async () => {
  await renderPhone({ seed: (app) => addItems(app, [{ day: '2026-12-21', quantity: 199 }]) });
  press('log-one');
  await pass(100);
  expect(screen.getByTestId('sheet-done')).toHaveTextContent(/2nd hundred, done.*In 17 days/);
  press('log-one');
  await pass(100);
  expect(screen.getByTestId('sheet-done')).toBeTruthy();
  await pass(3000);
  expect(screen.queryByTestId('sheet-done')).toBeNull();
});

test('a choice in the sheet reaches a tap that follows at once', async () => {
  const { sql } = await renderPhone();
  press('tap-details');
  fireEvent.press(screen.getByRole('radio', { name: 'Kitchen' }));
  press('log-one');
  await screen.findByTestId('toast-details');
  expect(screen.queryByTestId('tap-details-done')).toBeNull();
  expect(await sql.query('SELECT categoryId FROM items')).toEqual([
    { categoryId: 'category-kitchen' },
  ]);
});

test('counting for yesterday takes in a pile, and can be stopped', async () => {
  const seed = (app) => addItems(app, [{ day: '2027-01-04' }, {}]);
  const { sql } = await renderPhone({ now: '2027-01-06T00:20', seed });
  press('count-for-yesterday');
  await screen.findByTestId('counting-for-yesterday');
  press('add-pile');
  fireEvent.press(await screen.findByTestId('pile-save'));
  fireEvent.press(await screen.findByTestId('counting-for-yesterday'));
  await pass(50);
  press('log-one');
  await pass(50);
  expect(await sql.query('SELECT day, sum(quantity) AS n FROM items GROUP BY day')).toEqual([
    { day: '2027-01-04', n: 1 },
    { day: '2027-01-05', n: 6 },
    { day: '2027-01-06', n: 1 },
  ]);
});

test('a +1 shows at once, with a haptic, and a screen reader hears the count', async () => {
  const { device, sql } = await renderPhone();
  fireEvent.press(screen.getByTestId('log-one'));
  expect(screen.getByTestId('total-today')).toHaveTextContent('1');
  expect(device.haptics.played).toEqual(['tap']);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('1 today');
  await screen.findByTestId('toast-details');
  expect(await sql.query('SELECT outcome FROM items')).toEqual([{ outcome: 'undecided' }]);
});

test('a screen reader has an action for the long press, which creates nothing', async () => {
  const { sql } = await renderPhone();
  fireEvent(screen.getByTestId('log-one'), 'accessibilityAction', {
    nativeEvent: { actionName: 'longpress' },
  });
  await screen.findByTestId('back');
  expect(await sql.query('SELECT id FROM items')).toEqual([]);
});

const finger = (identifier, pageY = 0) => ({
  nativeEvent: { changedTouches: [{ identifier, pageX: 0, pageY }] },
});

// A phone reports each finger's start and end, and one press when the last finger lifts.
test.each([
  ['one finger', 1, [['touchStart', finger(1)], ['touchEnd', finger(1)], ['press']]],
  [
    'two overlapping fingers',
    2,
    [
      ['touchStart', finger(1)],
      ['touchStart', finger(2)],
      ['touchEnd', finger(1)],
      ['touchEnd', finger(2)],
      ['press'],
    ],
  ],
  [
    'a tap beside a finger that slides away',
    1,
    [
      ['touchStart', finger(1)],
      ['touchStart', finger(2)],
      ['touchEnd', finger(1, 60)],
      ['touchEnd', finger(2)],
      ['press'],
    ],
  ],
  [
    'a tap after a cancelled touch',
    1,
    [
      ['touchStart', finger(1)],
      ['touchCancel', finger(1)],
      ['touchStart', finger(2)],
      ['touchEnd', finger(2)],
      ['press'],
    ],
  ],
  [
    'a scroll',
    0,
    [
      ['touchStart', finger(1)],
      ['touchEnd', finger(1, 60)],
    ],
  ],
])('%s on +1 counts %i', async (_, count, events) => {
  await renderPhone();
  for (const event of events) fireEvent(screen.getByTestId('log-one'), ...event);
  expect(screen.getByTestId('total-today')).toHaveTextContent(String(count));
});
