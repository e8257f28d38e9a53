import { texts as german } from '@/i18n/de/texts';
import { settings as english } from '@/i18n/en/settings';
import { addItems } from '../../support/testApp';
import { expect, test } from '../fixtures';

test.use({ locale: 'pl-PL', viewport: { width: 320, height: 568 } });

async function choose(page, language) {
  await page.getByTestId('settings-language').press('Enter');
  await page.getByTestId(`language-${language}`).press('Enter');
}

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
  await choose(page, 'de');
  await expect(page.getByTestId('settings-language')).toContainText('SpracheDeutsch');
  await expect(page.getByTestId('tab-settings')).toContainText(german.tabs.Settings);
  await page.getByTestId('tab-home').press('Enter');
  await expect(page.getByTestId('total-today')).toHaveText('22');
  await expect(page.getByRole('main').getByText(/Küche/).first()).toBeVisible();
  await page.reload();
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
});

test('while a language does not download, the app works in English and says so', async ({
  app,
  page,
}) => {
  await page.route('**/texts-*', (route) => route.abort());
  await app.open();
  await app.tap();
  await expect(page.getByTestId('total-all')).toHaveText('1');
  await page.getByTestId('tab-settings').press('Enter');
  await choose(page, 'de');
  await expect(page.getByText(english.languageFailed).first()).toBeVisible();

  await page.unroute('**/texts-*');
  await choose(page, 'de');
  await expect(page.getByTestId('settings-language')).toContainText('SpracheDeutsch');
});

test.describe('once installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('it starts in Polish with the server stopped, and changes to German', async ({
    page,
    host,
  }) => {
    await page.goto(`${host.url}/`);
    await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
    host.stop();
    await page.goto(`${host.url}/settings`);
    await expect(page.getByTestId('settings-language')).toContainText('Język');
    await choose(page, 'de');
    await expect(page.getByTestId('settings-language')).toContainText('SpracheDeutsch');
    await page.getByTestId('tab-home').press('Enter');
    const lastWord = page.getByText(german.home.totals.all, { exact: true }).last();
    await expect(lastWord).toBeInViewport({ ratio: 1 });
  });
});
