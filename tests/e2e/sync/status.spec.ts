import { expect, test } from '../fixtures';

test('Settings says that there is no iCloud here, and offers no switch', async ({ app, page }) => {
  await app.open('/');
  await app.tap();
  await page.getByTestId('tab-settings').click();
  await expect(page.getByTestId('sync-status')).toHaveText('No iCloud on this device');
  await expect(page.getByTestId('sync-toggle')).toHaveCount(0);
});
