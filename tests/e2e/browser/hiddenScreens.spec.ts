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
  await app.open('/items', { seed });
  await page.getByTestId('item-row').click();
  await expect(page).toHaveURL(/\/items\/edit\?id=atlas$/);
  await page.getByTestId('item-name').waitFor();
  await page.waitForTimeout(500);
  await page.goBack();
  await page.getByTestId('selection-start').click();
  await page.getByTestId('item-row').click();
  await page.getByTestId('selection-delete').click();
  await page.getByTestId('toast-undo').waitFor();
  await page.goForward();
  await expect(page.getByRole('button', { name: 'See all items' })).toBeVisible();
  await expect(page.getByTestId('item-save')).toHaveCount(0);
});

test('a form that reads the database opens a second time', async ({ app, page }) => {
  await app.open('/settings');
  for (let visit = 0; visit < 2; visit++) {
    await page.getByTestId('starting-count').filter({ visible: true }).click();
    await expect(page.getByTestId('start-count')).toBeVisible();
    await page.getByTestId('back').click();
  }
});

test('by keyboard, the focus enters a screen or dialog and returns to what opened it', async ({
  app,
  page,
}) => {
  await app.open('/items', { seed });
  const row = page.getByTestId('item-row');
  await row.press('Enter');
  await page.getByTestId('item-name').waitFor();
  await page.keyboard.press('Tab');
  await expect(page.getByTestId('back')).toBeFocused();

  await page.getByTestId('item-new-category').press('Enter');
  await expect(page.getByTestId('label-name')).toBeFocused();
  await app.escapeDialog();
  await expect(page.getByTestId('item-new-category')).toBeFocused();
  await page.getByTestId('back').press('Enter');
  await expect(row).toBeFocused();

  await page.getByTestId('filter-outcome').press('Enter');
  await expect(page.getByTestId('filter-outcome-any')).toBeFocused();
  await page.getByTestId('filter-outcome-sold').press('Enter');
  await expect(page.getByTestId('filter-outcome')).toBeFocused();
});
