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
