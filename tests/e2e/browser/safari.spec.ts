import { readFileSync } from 'node:fs';
import { expect, test } from '../fixtures';

// Chromium, with stand-ins for what Safari does differently.

test('a database file that the last page still holds is waited for', async ({ page, host }) => {
  const inUse = `FileSystemFileHandle.prototype.createSyncAccessHandle = () =>
    Promise.reject(new DOMException('The object is in an invalid state.', 'InvalidStateError'));\n`;
  let workers = 0;
  host.intercept = ({ url, headers }, response) =>
    headers['sec-fetch-dest'] === 'worker' &&
    ++workers === 1 &&
    response
      .writeHead(200, { 'Content-Type': 'text/javascript', 'Cache-Control': 'no-store' })
      .end(inUse + readFileSync(`dist${url}`, 'utf8'));
  await page.goto(`${host.url}/settings`);
  await expect(page.getByTestId('backup-restore')).toBeVisible();
  expect(workers).toBeGreaterThan(1);
});

test('a private window says that it cannot keep records, and what to do', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.storage.getDirectory = () =>
      Promise.reject(new DOMException('An unknown transient reason', 'UnknownError'));
  });
  await page.goto('/');
  await expect(page.getByText('This window cannot keep your records')).toBeVisible();
  await expect(page.getByText(/in an ordinary window/)).toBeVisible();
});

test('a backup that outlasts its tap asks for another to open the share sheet', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    let tapped = false;
    addEventListener('click', () => (tapped = !!setTimeout(() => (tapped = false))), true);
    async function share({ files: [file] }) {
      if (!tapped) throw new DOMException('No user gesture', 'NotAllowedError');
      window.shared = file.name;
    }
    Object.assign(navigator, { standalone: true, canShare: () => true, share });
  });
  await app.open('/settings');
  await page.getByTestId('backup-save').click();
  await page.getByRole('button', { name: 'Save or send' }).click();
  await expect(page.getByTestId('backup-age')).toContainText('No backup yet');
  await page.getByRole('button', { name: 'Yes, it is saved' }).click();
  await expect(page.getByTestId('backup-age')).toContainText('Last backup: today');
  expect(await page.evaluate(() => window.shared)).toBe('declutter-backup-2027-01-06.zip');
});

test('a note, its Save and the journal’s text stay above the keyboard', async ({ app, page }) => {
  /** Safari's keyboard shrinks only the visual viewport, and may slide it down the page. */
  const leaveVisible = (top, height) =>
    page.evaluate(
      (values) => {
        for (const [name, value] of Object.entries(values))
          Object.defineProperty(visualViewport, name, { value, configurable: true });
        visualViewport.dispatchEvent(new Event('resize'));
      },
      { pageTop: top, height },
    );
  const expectBetween = (id, top, bottom) =>
    expect(async () => {
      const { y, height } = await page.getByTestId(id).boundingBox();
      expect(y).toBeGreaterThanOrEqual(top);
      expect(y + height).toBeLessThanOrEqual(bottom);
    }).toPass({ timeout: 15_000 });

  await app.open('/upgrade');
  await page.getByTestId('upgrade-buy').click();
  await expect(page.getByTestId('upgrade-buy')).toBeHidden();
  await app.open('/items/edit');
  await page.getByTestId('item-more-fields').click();
  await page.getByTestId('item-note').click();
  await leaveVisible(60, 480);
  await expectBetween('item-save', 60, 540);
  await expectBetween('item-note', 60, (await page.getByTestId('item-save').boundingBox()).y);
  await leaveVisible(0, 844);
  await expectBetween('item-save', 700, 844);

  await app.open('/journal');
  await page.getByTestId('journal-new').click();
  await page.getByTestId('journal-text').click();
  await leaveVisible(0, 480);
  await expectBetween('journal-text', 0, 480);
});
