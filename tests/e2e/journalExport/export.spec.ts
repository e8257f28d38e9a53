import { pathToFileURL } from 'node:url';
import { addEntries } from '../../support/journalEntries';
import { addItems } from '../../support/testApp';
import { storePhotos } from '../../support/browserPhotos';
import { expectAccessible } from '../axe';
import { expect, test } from '../fixtures';

const TEXTS = [
  '</p><script>document.title = "ran"</script><img src="http://127.0.0.1:9/x"> &amp; "quotes" <!--',
  'The workbench 🪚👩‍👧\n\n\n  went to Sam.\nتخلصنا من الطاولة القديمة!\nשלום, בית.',
  '片付け '.repeat(900).trim(),
];

async function seed(app) {
  await addItems(app, [{ day: '2026-12-30', quantity: 8, categoryId: 'category-kitchen' }]);
  await addEntries(app, [
    { day: '2026-11-02', text: TEXTS[0], mood: 2 },
    { day: '2026-12-30', text: TEXTS[1], mood: 4, photos: ['bench.jpg', 'not-here.jpg'] },
    { text: TEXTS[2] },
  ]);
}

/** Opens the file that a control downloads, from disk. */
async function openDownload(page, testId, path) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByTestId(testId).click(),
  ]);
  await download.saveAs(path);
  const copy = await page.context().newPage();
  const requests = [];
  copy.on('request', (request) => request.url().startsWith('http') && requests.push(request.url()));
  await copy.goto(pathToFileURL(path).href);
  return { copy, requests };
}

test('without premium, the export holds every word and photo, and needs no network', async ({
  app,
  page,
}, { outputDir }) => {
  await app.open('/journal', { seed });
  await storePhotos(page, ['bench.jpg'], { width: 800, height: 600 });
  await page.getByTestId('journal-export').click();
  const { copy, requests } = await openDownload(page, 'dialog-confirm', `${outputDir}/all.html`);
  await copy.emulateMedia({ media: 'print' });
  expect(await copy.locator('.words').allInnerTexts()).toEqual(TEXTS);
  await expect(copy).toHaveTitle('A decluttering journal, 2 Nov 2026 to 6 Jan 2027');
  await expect(copy.locator('section').nth(1)).toContainText(
    /Wednesday 30 December.*Good.*had not arrived.*8 things that day/s,
  );
  expect(
    await copy.locator('img').evaluateAll((all) => all.map((one) => one.naturalWidth)),
  ).toEqual([800]);
  expect(requests).toEqual([]);
  await copy.emulateMedia({ media: 'screen' });
  await expectAccessible(copy);
  await copy.close();

  await expect(page.getByTestId('journal-export-result')).toContainText(
    'with 3 entries. 1 photo has not arrived',
  );
  await page.getByRole('radio', { name: 'Between two dates' }).click();
  await page.getByTestId('journal-export-to').fill('2026-10-01');
  await expect(page.getByTestId('dialog-confirm')).toBeDisabled();
  await page.getByTestId('journal-export-to').fill('2026-12-31');
  await page.getByTestId('journal-export-title').fill('For Ruth');
  await page.getByTestId('journal-export-row').first().click();
  await expect(page.getByTestId('journal-export-count')).toHaveText(
    '1 entry · 2 photos · 1 entry left out',
  );
  await page.getByRole('radio', { name: 'Small' }).click();
  await expectAccessible(page);
  const part = await openDownload(page, 'dialog-confirm', `${outputDir}/part.html`);
  await expect(part.copy.locator('h1')).toHaveText('For Ruth');
  await expect(part.copy.locator('article')).toHaveCount(1);
  await expect(part.copy.locator('img')).toHaveJSProperty('naturalWidth', 640);
});
