import { readFileSync } from 'node:fs';
import { replaceDatabase } from '../../support/browserDatabase';
import { firstReleaseWith } from '../../support/firstRelease';
import { openTransferApp } from '../../support/transferApp';
import { expect, test } from '../fixtures';

/** Leaves the app so many spare bytes, and returns the way to lift the limit. */
async function limitSpace(page, origin, spare) {
  const cdp = await page.context().newCDPSession(page);
  const { usage } = await cdp.send('Storage.getUsageAndQuota', { origin });
  await cdp.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage + spare });
  return () => cdp.send('Storage.overrideQuotaForOrigin', { origin });
}

test('an import that runs out of space works once there is some, without a reload', async ({
  app,
  page,
  site,
}) => {
  const rows = Array.from({ length: 3000 }, (_, row) => `2026-05-01,Thing ${row}`);
  const buffer = Buffer.from(['date,name', ...rows].join('\n'));
  async function importFrom(button) {
    const choosing = page.waitForEvent('filechooser');
    await page.getByTestId(button).click();
    await (await choosing).setFiles({ name: 'list.csv', mimeType: 'text/csv', buffer });
    await page.getByTestId('import-confirm').click();
  }
  const freeSpace = await limitSpace(page, site, 1_500_000);
  await app.open('/settings');
  await importFrom('import-sheet');
  await expect(page.getByText(/free some space/i)).toBeVisible();
  await page.getByTestId('dialog-cancel').click();

  await freeSpace();
  await importFrom('import-choose');
  await expect(page.getByTestId('import-result')).toContainText('Imported');
  expect(
    await app.rows('SELECT count(*) AS items, integrity_check FROM items, pragma_integrity_check'),
  ).toEqual([{ items: 3000, integrity_check: 'ok' }]);
});

test('with no room to upgrade 1.0.0’s data, a backup can be saved; with room, it shows progress', async ({
  page,
  site,
}) => {
  await replaceDatabase(page, site, firstReleaseWith(2000).database.serialize());
  const freeSpace = await limitSpace(page, site, 20_000);
  await page.goto('/');
  await expect(page.getByText(/free some space/i)).toBeVisible();
  const download = page.waitForEvent('download');
  await page.getByTestId('backup-save').click();
  const elsewhere = await openTransferApp();
  await elsewhere.restore(readFileSync(await (await download).path()));
  expect(elsewhere.liveState.getState().tally.total).toBe(2109);

  await freeSpace();
  await page.addInitScript(() =>
    new MutationObserver(() => {
      window.shown ??= document.querySelector('[role=progressbar][aria-label]')?.ariaLabel;
    }).observe(document, { childList: true, subtree: true }),
  );
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByTestId('total-all')).toHaveText('2,109');
  expect(await page.evaluate(() => window.shown)).toBe('Updating your records');
});
