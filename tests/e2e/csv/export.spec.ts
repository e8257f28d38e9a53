import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import { addItems, setPremium } from '../../support/testApp';
import { expect, test } from '../fixtures';

async function twoItems(app) {
  const tag = (name) => ({ id: name, name, color: '#C0583A', updatedAt: 1, deleted: false });
  await app.write(({ records }) => records.put('tag', [tag('a'), tag('b')]));
  await addItems(app, [{ name: 'Café', tagIds: ['a', 'b'] }, { note: '=1+1,\n"two"' }]);
}

test('a premium user downloads a header and two rows, with the tags a;b', async ({ app, page }) => {
  await app.open('/insights', {
    seed: (seeded) => twoItems(seeded).then(() => setPremium(seeded)),
  });
  const downloading = page.waitForEvent('download');
  await page.getByTestId('export-csv').click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('declutter-2027-01-06.csv');
  expect(parse(readFileSync(await download.path()), { bom: true })).toEqual([
    ['id', 'date', 'name', 'quantity', 'category', 'outcome', 'tags', 'note'],
    [expect.any(String), '2027-01-06', 'Café', '1', 'Uncategorised', 'undecided', 'a;b', ''],
    [expect.any(String), '2027-01-06', '', '1', 'Uncategorised', 'undecided', '', `'=1+1,\n"two"`],
  ]);
  await expect(page.getByTestId('export-result')).toContainText('2 rows');
});

test('a free user is taken to Upgrade, and gets no file', async ({ app, page }) => {
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await app.open('/insights', { seed: twoItems });
  await page.getByTestId('export-csv').click();
  await expect(page.getByTestId('upgrade-buy')).toBeVisible();
  expect(downloads).toEqual([]);
});

test('with no items the button is disabled, with a hint', async ({ app, page }) => {
  await app.open('/insights', { seed: setPremium });
  await expect(page.getByTestId('export-csv')).toBeDisabled();
  await expect(page.getByText('Nothing to export')).toBeVisible();
});
