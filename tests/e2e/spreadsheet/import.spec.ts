import { readFileSync } from 'node:fs';
import { expectAccessible } from '../axe';
import { expect, test } from '../fixtures';

async function choose(page, testId, name, buffer) {
  const opening = page.waitForEvent('filechooser');
  await page.getByTestId(testId).click();
  await (await opening).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

const LIST = Buffer.from(
  [
    'My clear-out',
    '',
    'Date;Item;Kpl;Room;Where to',
    '03/04/2026;Café jug;2;kitchen;Charity shop',
    '05/04/2026;Rug;1;Loft;sold',
    ';Total;3;;',
  ].join('\r\n'),
  'latin1',
);

test('a list is asked about, corrected, imported, and taken back after a reload', async ({
  app,
  page,
}) => {
  await app.open('/settings');
  await choose(page, 'import-sheet', 'clear-out.csv', LIST);
  const [summary, confirm] = [
    page.getByTestId('import-summary'),
    page.getByTestId('import-confirm'),
  ];
  await expect(summary).toContainText('Answer below');
  await expect(confirm).toBeDisabled();
  await page.getByRole('radio', { name: '3 Apr 2026' }).click();
  await expect(page.getByRole('radio', { name: 'Donated' })).toBeChecked();
  await page.getByTestId('import-column').filter({ hasText: 'Kpl' }).click();
  await page.getByRole('radio', { name: 'Quantity' }).click();
  await expect(summary).toContainText('3 thingsFrom 3 Apr 2026 to 5 Apr 2026New categories: Loft.');
  const rows = page.getByTestId('import-row');
  await expect(rows.nth(1)).toContainText('Row 6 · Left out · A row of totals');
  await rows.last().click();
  await expect(confirm).toHaveText('Import 2 things');
  await rows.last().click();
  await expect(confirm).toHaveText('Import 3 things');
  await expectAccessible(page);

  await confirm.click();
  await expect(page.getByTestId('import-result')).toHaveText('Imported 3 things.');
  await page.getByTestId('import-see-items').click();
  await expect(page.getByTestId('item-row').last()).toContainText(/Café jug.*Kitchen.*Donated/);

  await app.open('/settings');
  await page.getByTestId('import-past').click();
  await page.getByTestId('import-take-back').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('import-result')).toHaveText('Took back clear-out.csv.');
  await app.open('/');
  await expect(page.getByTestId('total-all')).toHaveText('0');
});

test('a photo is named, a workbook comes in once, and leaving a preview writes nothing', async ({
  app,
  page,
}) => {
  const workbook = readFileSync('tests/fixtures/sheets/list.xlsx');
  await app.open('/settings');
  await choose(page, 'import-sheet', 'list.csv', readFileSync('public/icons/icon-192.png'));
  await expect(page.getByText('This is a photo, not a spreadsheet.')).toBeVisible();
  await page.getByTestId('dialog-cancel').click();

  await choose(page, 'import-choose', 'list.xlsx', workbook);
  await page.getByTestId('import-confirm').click();
  await expect(page.getByTestId('import-result')).toHaveText('Imported 1,207 things.');
  await choose(page, 'import-choose', 'list.xlsx', workbook);
  await expect(page.getByTestId('import-summary')).toContainText('Nothing to add');
  await expect(page.getByTestId('import-row').first()).toContainText('Already in the app');

  await page.getByTestId('back').click();
  await choose(page, 'import-sheet', 'tally.csv', readFileSync('tests/fixtures/sheets/tally.csv'));
  await expect(page.getByTestId('import-confirm')).toHaveText('Import 1,221 things');
  await page.getByTestId('back').click();
  expect(await app.rows('SELECT sum(quantity) AS total FROM items')).toEqual([{ total: 1207 }]);
});
