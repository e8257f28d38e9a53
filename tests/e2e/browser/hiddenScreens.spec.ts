import { addItems } from '../../support/testApp';
import { expect, test } from '../fixtures';

const seed = (app) => addItems(app, [{ id: 'atlas', name: 'Atlas' }]);

test('the Tab key passes over hidden tabs and covered screens', async ({ app, page }) => {
  async function stops() {
    const seen = new Set();
    for (let press = 0; press < 60; press++) {
      await page.keyboard.press('Tab');
      seen.add(await page.evaluate(() => document.activeElement.dataset.testid));
    }
    return [...seen];
  }
  await app.open('/', { seed });
  await expect(page.getByTestId('settings-about')).toBeAttached();
  const onHome = await stops();
  expect(onHome).toEqual(expect.arrayContaining(['log-one', 'tab-items']));
  for (const id of ['item-search', 'export-csv', 'settings-about'])
    expect(onHome).not.toContain(id);

  await page.getByTestId('latest-row').click();
  const onForm = await stops();
  expect(onForm).toContain('item-save');
  for (const id of ['log-one', 'tab-items']) expect(onForm).not.toContain(id);
});

test('a row’s copy stays out of the address, and does not outlive its item', async ({
  app,
  page,
}) => {
  await app.open('/', { seed });
  await page.getByTestId('latest-row').click();
  await expect(page).toHaveURL(/\/items\/edit\?id=atlas$/);
  await page.getByTestId('item-delete').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('total-all')).toHaveText('0');
  await expect(page).toHaveURL(/\/$/);
  await page.goForward();
  await expect(page.getByRole('button', { name: 'See all items' })).toBeVisible();
  await expect(page.getByTestId('item-save')).toHaveCount(0);
});
