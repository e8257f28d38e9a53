import { expect, test } from '../fixtures';

test('the first tab asks to keep the data; a second waits, and takes over when it closes', async ({
  app,
  page,
  context,
}) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => (window.asked = true)));
  await app.open();
  expect(await page.evaluate(() => window.asked)).toBe(true);
  await app.tap(2);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Open in another tab', { exact: true })).toBeVisible();
  await page.close();
  await expect(second.getByTestId('total-all')).toHaveText('2');
});

test('a database from a newer version is refused and left as it was', async ({ app, page }) => {
  await app.open('/', { seed: ({ sql }) => sql.script('PRAGMA user_version = 99') });
  await expect(page.getByText('Update the app to open your data')).toBeVisible();
  expect(await app.rows('PRAGMA user_version')).toEqual([{ user_version: 99 }]);
});

const PATHS = [
  '/',
  '/items',
  '/challenges',
  '/challenges/sprint',
  '/challenges/game',
  '/challenges/attack',
  '/challenges/season',
  '/journal',
  '/insights',
  '/settings',
  '/upgrade',
];

test('every link opens, writes nothing and requests only the app’s own files', async ({
  app,
  page,
  context,
  site,
}) => {
  const elsewhere = [];
  context.on('request', (request) => {
    if (!request.url().replace('blob:', '').startsWith(site) && !request.url().startsWith('data:'))
      elsewhere.push(request.url());
  });
  for (const path of PATHS) {
    await app.open(path);
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    expect(new URL(page.url()).pathname).toBe(path);
  }
  expect(elsewhere).toEqual([]);
  const written = ['items', 'runs', 'journal', 'tags', 'goals', 'keeps'].map(
    (table) => `SELECT id FROM ${table}`,
  );
  expect(await app.rows(written.join(' UNION ALL '))).toEqual([]);
});

test('Back works between tabs and screens, and an unknown link opens Home', async ({
  app,
  page,
}) => {
  await app.open('/nowhere');
  await page.getByTestId('tab-settings').click();
  await page.goBack();
  await page.getByTestId('mosaic').click();
  await expect(page).toHaveURL('/progress');
  await page.goBack();
  await expect(page.getByTestId('log-one')).toBeVisible();
});

test('once started, the app works offline', async ({ app, page, context }) => {
  const rest = page.waitForResponse(/screens-/);
  await app.open();
  await (await rest).finished();
  await context.setOffline(true);
  await app.tap();
  await page.getByTestId('tab-insights').click();
  await expect(page.getByTestId('outcome-total-undecided')).toHaveText('1');
});
