import { launchOptions } from '../../../scripts/lib/browser.mjs';
import { addEntries } from '../../support/journalEntries';
import { addItems, setPremium } from '../../support/testApp';
import { expectAccessible } from '../axe';
import { expect, test } from '../fixtures';
import { choose, drawJpeg } from '../photos/pictures';

test.use({
  launchOptions: {
    ...launchOptions,
    args: [...launchOptions.args, '--use-fake-device-for-media-stream'],
  },
  permissions: ['camera'],
});

const widthsIn = (locator) =>
  locator.locator('img').evaluateAll((all) => all.map((one) => one.naturalWidth));

test('photos alone make an entry: four at most, small in the list, and whole in a viewer that a double tap closes alone', async ({
  app,
  page,
}) => {
  const [photos, row] = [page.getByTestId('journal-photo'), page.getByTestId('journal-row')];
  await app.open('/journal', { seed: setPremium });
  await page.getByTestId('journal-new').click();
  const file = { name: 'picture', mimeType: 'image/jpeg', buffer: await drawJpeg(page, 1200, 900) };
  const opening = page.waitForEvent('filechooser');
  await page.getByTestId('journal-library').click();
  await (await opening).setFiles(Array(5).fill(file));
  await expect(page.getByTestId('journal-photo-problem')).toContainText('not room for all');
  await expect(photos).toHaveCount(4);
  await page.getByTestId('journal-camera').click();
  await expect(page.getByTestId('toast')).toContainText('An entry holds 4 photos');

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect.poll(() => widthsIn(row)).toEqual([640, 640, 640, 640]);
  await row.click();
  await photos.first().click();
  await page.getByTestId('photo-close').dblclick({ delay: 20 });
  await expect(page.getByTestId('photo-large')).toHaveCount(0);
  await photos.nth(1).click();
  await expect.poll(() => widthsIn(page.getByTestId('photo-large'))).toEqual([1200]);
  await page.getByRole('button', { name: 'Next photo' }).click();
  await expect(page.getByRole('dialog')).toContainText('3 of 4');
  await expectAccessible(page);
  await page.getByTestId('journal-photo-remove').click();
  await expect(photos).toHaveCount(3);
  await page.getByTestId('toast-undo').click();
  await expect(photos).toHaveCount(4);
  await photos.first().click();
  await page.getByTestId('journal-photo-remove').click();

  await page.getByTestId('journal-camera').click();
  await page.getByTestId('photo-shutter').click();
  await expect(photos).toHaveCount(4);
  await page.getByTestId('journal-menu').click();
  await page.getByTestId('journal-delete').click();
  await page.getByTestId('journal-deleted').click();
  await page.getByTestId('deleted-restore').click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(row.locator('img')).toHaveCount(4);
});

test('a file that is no picture is named, and a photo on its way is shown as such', async ({
  app,
  page,
}) => {
  await app.open('/journal', {
    async seed(seeded) {
      await setPremium(seeded);
      await addItems(seeded, [{ name: 'Bench', beforePhoto: 'bench.jpg' }]);
      await addEntries(seeded, [{ text: 'The workbench.', photos: ['late.jpg'] }]);
    },
  });
  await expect(page.getByTestId('journal-row')).toContainText('Not on this device yet');
  await page.getByTestId('journal-row').click();
  await expect(page.getByTestId('journal-day-photo')).toHaveAccessibleName('Before photo · Bench');
  await choose(page, 'journal', Buffer.from('not a picture'));
  await expect(page.getByTestId('journal-photo-problem')).toContainText(
    'could not be read as a photo',
  );
  await expect(page.getByTestId('journal-text')).toHaveValue('The workbench.');
  await expectAccessible(page);
});
