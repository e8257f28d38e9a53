import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderPhone } from '../support/renderPhone';
import { addItems, setPremium } from '../support/testApp';

test('every figure has a spoken label, and a day opens its items', async () => {
  await renderPhone({
    path: 'insights',
    async seed(app) {
      await setPremium(app);
      await addItems(app, [
        { name: 'Mugs', quantity: 3, outcome: 'donated', categoryId: 'category-kitchen' },
        { name: 'Atlas', day: '2026-12-31' },
      ]);
    },
  });
  expect(await screen.findByTestId('outcome-total-donated')).toHaveTextContent('3');
  expect(await screen.findByLabelText(/^Week of (4 January|January 4): 3 items$/)).toBeVisible();
  expect(await screen.findByLabelText('Kitchen: 3 items, 75%')).toBeVisible();

  fireEvent.press(await screen.findByLabelText('Previous month'));
  const lastDay = await screen.findByTestId('heat-day-2026-12-31');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'December 2026: 1 item',
  );
  fireEvent.press(lastDay);
  expect(await screen.findByText('Atlas')).toBeVisible();
});
