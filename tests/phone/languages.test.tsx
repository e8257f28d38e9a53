import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { pass, renderPhone } from '../support/renderPhone';

// Hermes has no plural rules of its own.
jest.mock('@/i18n/pluralRules', () => {
  Reflect.deleteProperty(Intl, 'PluralRules');
  return jest.requireActual('@/i18n/pluralRules');
});

async function press(testID, times = 1) {
  for (let done = 0; done < times; done++) fireEvent.press(await screen.findByTestId(testID));
  await pass(600);
}

test('screens that are already built change language, and Polish counts right', async () => {
  await renderPhone();
  expect(Intl.PluralRules).toHaveProperty('polyfill', true);
  await press('tab-insights');
  await press('tab-settings');
  await press('settings-language');
  await press('language-pl');
  await screen.findByLabelText('Język. Polski');
  expect(screen.getByTestId('tab-items')).toHaveTextContent(/Rzeczy/);

  // 1, 2, 5, 12 and 22 things.
  for (const [taps, words] of [
    [1, 'rzecz opuściła'],
    [1, 'rzeczy opuściły'],
    [3, 'rzeczy opuściło'],
    [7, 'rzeczy opuściło'],
    [10, 'rzeczy opuściły'],
  ] as const) {
    await press('tab-home');
    expect(screen.getByText('łącznie')).toBeVisible();
    await press('log-one', taps);
    await press('tab-insights');
    expect(await screen.findByText(`${words} Twój dom`)).toBeVisible();
  }

  await press('tab-settings');
  await press('settings-language');
  await press('language-device');
  expect(screen.getByTestId('tab-items')).toHaveTextContent(/Items/);
});
