import { unzipSync } from 'fflate';
import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { deleteRecords } from '@/application/records';
import { addItems } from '../../support/testApp';
import { openTransferApp } from '../../support/transferApp';
import { expectAccessible } from '../axe';
import { expect, test } from '../fixtures';

async function choose(page, buffer, button = page.getByTestId('backup-restore')) {
  const choosing = page.waitForEvent('filechooser');
  await button.click();
  await (await choosing).setFiles({ name: 'renamed', mimeType: 'text/plain', buffer });
}

async function save(page) {
  const downloading = page.waitForEvent('download');
  await page.getByTestId('backup-save').click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('declutter-backup-2027-01-06.zip');
  return readFileSync(await download.path());
}

async function expectTotal(page, total) {
  await page.getByTestId('tab-home').click();
  await expect(page.getByTestId('total-all')).toHaveText(total);
  await page.getByTestId('tab-settings').click();
}

async function backupOf(details, photos = {}) {
  const source = await openTransferApp();
  await addItems(source, details);
  for (const [name, bytes] of Object.entries(photos)) await source.photos.write(name, bytes);
  return source.backUp();
}

test('a free user restores a backup, and saves the same records and photos', async ({
  app,
  page,
}) => {
  // Large enough for the saved file to be put together from pieces on disk.
  const photo = () => Buffer.concat([Buffer.from([0xff, 0xd8]), randomBytes(5e6)]);
  const file = await backupOf(
    [{ quantity: 3, beforePhoto: 'a.jpg', afterPhoto: 'b.jpg' }, { beforePhoto: 'c.jpg' }],
    { 'a.jpg': photo(), 'b.jpg': photo(), 'c.jpg': photo() },
  );
  await app.open('/settings');
  await choose(page, file);
  await expect(page.getByTestId('backup-contents')).toContainText(/4 items\s*3 photos/);
  await expectAccessible(page);
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('backup-result')).toHaveText(
    'Restored 4 items. Restored 3 photos.',
  );
  await expectTotal(page, '4');

  await page.reload();
  const [before, after] = [unzipSync(file), unzipSync(await save(page))];
  expect(Object.keys(after)).toEqual(Object.keys(before));
  const differing = Object.keys(before).filter((name) => Buffer.compare(before[name], after[name]));
  expect(differing.filter((name) => name !== 'backup.json')).toEqual([]);

  await choose(page, file);
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('backup-result')).toContainText('Nothing changed');
});

test('items deleted since come back only when asked for', async ({ app, page }) => {
  const source = await openTransferApp();
  const items = await addItems(source, [{}, {}, {}]);
  const file = await source.backUp();
  async function seed(seeded) {
    await seeded.write(({ records }) => records.put('item', items));
    await deleteRecords(seeded, 'item', [items[0].id, items[1].id]);
  }
  await app.open('/settings', { seed });
  await choose(page, file);
  await expect(page.getByText('Deleted here since: 2 items.')).toBeVisible();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('backup-result')).toContainText('Nothing changed');

  await choose(page, file);
  await page.getByRole('checkbox', { name: 'Bring them back' }).click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('backup-result')).toHaveText('Brought back 2 items.');
  await expectTotal(page, '3');
});

test('a cut-off file, Cancel and full storage each change nothing', async ({ app, page }) => {
  const file = await backupOf([{}, {}]);
  await app.open('/settings');
  await choose(page, file.subarray(0, -30));
  await expect(page.getByText('The file is cut off')).toBeVisible();
  await page.getByTestId('dialog-cancel').click();

  await choose(page, file);
  await page.getByTestId('dialog-cancel').click();

  await choose(page, file);
  await app.setStorageFull(true);
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByText('storage is full')).toBeVisible();
  await page.getByTestId('dialog-cancel').click();
  await save(page);
  expect(await app.rows('SELECT id FROM items')).toEqual([]);
});

test('a restore killed half way is reported, and finished by the next, while +1 answers', async ({
  app,
  page,
}) => {
  const file = await backupOf(Array(12_000).fill({ day: '2026-05-01' }));
  await app.open('/settings');
  await choose(page, file);
  // Reloads from inside the page, so that the restore cannot finish first.
  await page.evaluate(() =>
    new MutationObserver(() => {
      const bar = document.querySelector('[role=progressbar][aria-label=Restoring]');
      if (!bar || Number(bar.getAttribute('aria-valuenow')) < 20) return;
      Worker.prototype.postMessage = () => {};
      // A browser that is killed loses its latest writes here.
      localStorage.clear();
      location.reload();
    }).observe(document.body, { subtree: true, attributeFilter: ['aria-valuenow'] }),
  );
  await Promise.all([page.waitForEvent('load'), page.getByTestId('dialog-confirm').click()]);
  await page.getByTestId('tab-home').click();
  await expect(page.getByTestId('total-all')).toHaveText(/^[3-9],000$/);

  const notice = page.getByTestId('restore-unfinished');
  await expect(notice).toContainText('The restore did not finish');
  await choose(page, file, notice.getByRole('button', { name: /Restore/ }));
  await page.getByTestId('dialog-confirm').click();
  await page.getByTestId('tab-home').click();
  await app.tap(2);
  await expect(page.getByTestId('total-today')).toHaveText('2');
  await expect(page.getByTestId('total-all')).toHaveText('12,002', { timeout: 60_000 });
  await expect(notice).toBeHidden();
  expect(await app.rows('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
});
