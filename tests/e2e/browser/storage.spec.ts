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
