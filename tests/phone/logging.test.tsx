import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderPhone } from '../support/renderPhone';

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
