import { texts as german } from '@/i18n/de/texts';
import { addItems } from '../../support/testApp';
import { expect, test } from '../fixtures';

test.use({ locale: 'pl-PL' });

test('a Polish browser loads only Polish, counts in it, and changes to German at once', async ({
  app,
  page,
}) => {
  const downloads = new Set();
  page.on(
    'request',
    (request) => request.url().includes('/texts-') && downloads.add(request.url()),
  );
  await app.open('/', { seed: (seeded) => addItems(seeded, [{ categoryId: 'category-kitchen' }]) });
  await expect(page.locator('html')).toHaveAttribute('lang', 'pl');
  // 1, 2, 5, 12 and 22 things.
  for (const [taps, words] of [
    [0, 'rzecz opuściła'],
    [1, 'rzeczy opuściły'],
    [3, 'rzeczy opuściło'],
    [7, 'rzeczy opuściło'],
    [10, 'rzeczy opuściły'],
  ]) {
    await page.getByTestId('tab-home').press('Enter');
    await page.getByTestId('log-one').waitFor();
    for (let tap = 0; tap < taps; tap++) await page.getByTestId('log-one').press('Enter');
    await page.getByTestId('tab-insights').press('Enter');
    await expect(page.getByText(`${words} Twój dom`)).toBeVisible();
  }
  expect(downloads.size).toBe(1);

  await page.getByTestId('tab-settings').press('Enter');
  await page.getByTestId('settings-language').press('Enter');
  await page.getByTestId('language-de').press('Enter');
  await expect(page.getByTestId('settings-language')).toContainText('SpracheDeutsch');
  await expect(page.getByTestId('tab-settings')).toContainText(german.tabs.Settings);
  await page.getByTestId('tab-home').press('Enter');
  await expect(page.getByTestId('total-today')).toHaveText('22');
  await expect(page.getByRole('main').getByText(/Küche/).first()).toBeVisible();
  await page.reload();
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
});
