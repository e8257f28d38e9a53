import manifest from '../../../package.json';
import { addItems, setPremium } from '../../support/testApp';
import { expectAccessible } from '../axe';
import { expect, test } from '../fixtures';

const radio = (page, name) => page.getByRole('radio', { name, exact: true });

test('the detail level is kept, and a failed save says so', async ({ app, page }) => {
  await app.open('/settings');
  await expect(radio(page, 'Standard')).toBeChecked();
  await app.setStorageFull(true);
  await radio(page, 'Full').click();
  await expect(page.getByRole('main').getByText(/storage is full/)).toBeVisible();
  await expect(radio(page, 'Standard')).toBeChecked();

  await app.setStorageFull(false);
  await page.getByTestId('toast-retry').click();
  await expect(radio(page, 'Full')).toBeChecked();
  await page.goto('/items/edit');
  await expect(page.getByTestId('item-note')).toBeVisible();
});

test('the week starts on the device’s day until another is chosen', async ({ app, page }) => {
  await app.open('/settings', {
    async seed(seeded) {
      await setPremium(seeded);
      await addItems(seeded, [{ day: '2027-01-03', quantity: 2 }, { quantity: 3 }]);
    },
  });
  await expect(page.getByTestId('settings-week-start')).toContainText('Device default (Monday)');
  for (const [choice, total] of [
    ['Sunday', '5'],
    ['Device default (Monday)', '3'],
  ]) {
    await page.getByTestId('tab-settings').click();
    await page.getByTestId('settings-week-start').click();
    await radio(page, choice).click();
    await expect(page.getByTestId('settings-week-start')).toContainText(choice);
    await page.getByTestId('tab-home').click();
    await expect(page.getByTestId('total-week')).toHaveText(total);
    await page.getByTestId('tab-insights').click();
    await expect(page.getByTestId(/^week-total-/).last()).toHaveText(total);
    await expect(page.getByTestId('weekday-names')).toHaveText(total === '5' ? /^Sun/ : /^Mon/);
  }
});

test('each row leads to its screen, and About states the terms', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open('/settings');
  await expectAccessible(page);
  for (const [row, path] of [
    ['catalog', '/settings/categories'],
    ['kept', '/decide/kept'],
    ['upgrade', '/upgrade'],
  ]) {
    await page.getByTestId(`settings-${row}`).click();
    await expect(page).toHaveURL(path);
    await page.getByTestId('back').click();
  }
  await page.getByTestId('settings-about').click();
  for (const words of [`Version ${manifest.version}`, 'collects no data', 'any branded method']) {
    await expect(page.getByText(words)).toBeVisible();
  }
  await expectAccessible(page);
});
