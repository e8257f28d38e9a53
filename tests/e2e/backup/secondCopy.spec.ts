import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { addItems } from '../../support/testApp';
import { expectAccessible } from '../axe';
import { expect, test } from '../fixtures';

test('Home mentions a backup at 200 things, on that day only, and again a month after one', async ({
  app,
  page,
}) => {
  const hint = page.getByTestId('backup-hint');
  async function reopenAt(time) {
    await app.setTime(time);
    await page.goto('/settings');
    await expect(page.getByTestId('backup-age')).toBeVisible();
  }
  const goHome = () => page.getByTestId('tab-home').click();

  await app.open('/', { seed: (seeded) => addItems(seeded, [{ quantity: 199 }]) });
  await page.getByTestId('tab-settings').click();
  await expect(page.getByTestId('backup-age')).toContainText('No backup yet');
  await goHome();
  await expect(hint).toBeHidden();
  const place = await page.getByTestId('log-one').boundingBox();
  await app.tap();
  await expect(hint).toContainText('No backup yet');
  await expect.poll(() => page.getByTestId('log-one').boundingBox()).toEqual(place);
  await expectAccessible(page);

  await reopenAt('2027-01-07T10:00');
  await goHome();
  await app.tap();
  await expect(page.getByTestId('total-all')).toHaveText('201');
  await expect(hint).toBeHidden();
  await page.getByTestId('tab-settings').click();
  await page.getByTestId('backup-save').click();
  await expect(page.getByTestId('backup-age')).toContainText('Last backup: today');

  await reopenAt('2027-02-06T11:00');
  await goHome();
  // It waits only for the welcome, or someone who comes once a month would never see it.
  await expect(page.getByText('Welcome back')).toBeVisible();
  await expect(hint).toBeHidden();
  await app.tap();
  await expect(hint).toContainText('Last backup: 30 days ago');
  const download = page.waitForEvent('download');
  await page.getByTestId('backup-hint-save').click();
  expect((await download).suggestedFilename()).toBe('declutter-backup-2027-02-06.zip');
  await expect(page.getByRole('main').getByText(/^Made declutter-backup/)).toBeVisible();
  await expect(hint).toBeHidden();

  await reopenAt('2027-03-09T11:00');
  await goHome();
  await app.tap();
  await page.getByTestId('backup-hint-dismiss').click();
  await expect(hint).toBeHidden();
});

test('a refusal to keep the data is shown until installing the app changes it', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => !!window.installed));
  await app.open('/settings');
  await expect(page.getByTestId('storage-refused')).toContainText('Installing the app helps');
  await expect(page.getByTestId('offline-status')).toContainText('Not saved for offline use yet');
  await expectAccessible(page);
  await page.evaluate(() => (window.installed = true) && dispatchEvent(new Event('appinstalled')));
  await expect(page.getByTestId('storage-refused')).toBeHidden();
});

test.describe('with service workers', () => {
  test.use({ serviceWorkers: 'allow' });

  test('Settings says when the app is saved, and when an update waits', async ({ page, host }, {
    outputDir,
  }) => {
    await page.goto(`${host.url}/settings`);
    await expect(page.getByTestId('offline-status')).toContainText('Saved for offline use', {
      timeout: 60_000,
    });
    await expect(page.getByTestId('update-waiting')).toBeHidden();

    cpSync('dist', outputDir, { recursive: true });
    writeFileSync(join(outputDir, 'sw.js'), `${readFileSync('dist/sw.js', 'utf8')}\n// next`);
    host.folder = outputDir;
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await expect(page.getByTestId('update-waiting')).toContainText('Close the app and open it');
  });
});
