import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderPhone } from '../support/renderPhone';

test('Upgrade shows the price, and Buy unlocks premium', async () => {
  await renderPhone({ path: 'upgrade' });
  await screen.findByText('£0.00, one time');
  fireEvent.press(screen.getByTestId('upgrade-buy'));
  expect(await screen.findByText('Premium unlocked')).toBeTruthy();
});
