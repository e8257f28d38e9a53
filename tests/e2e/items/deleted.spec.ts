import { deleteItems } from '@/application/items/commands';
import { addItems, setPremium } from '../../support/testApp';
import { expectAccessible } from '../axe';
import { expect, test } from '../fixtures';
import { drawJpeg } from '../photos/pictures';
import { shown } from './helpers';

test('items and an entry are restored or erased from Recently deleted', async ({ app, page }) => {
  await app.open('/journal', {
    async seed(seeded) {
      await setPremium(seeded);
      seeded.clock.set('2027-01-02T10:00');
      await addItems(seeded, [
        { name: 'Coats', quantity: 30, note: 'In the loft' },
        { name: 'Diary' },
      ]);
      await deleteItems(seeded, {});
    },
  });
  await page.getByTestId('journal-new').first().click();
  await page.getByTestId('journal-text').fill('The loft is done.');
  await shown(page, 'back').click();
  await page.getByTestId('journal-row').click();
  await page.getByTestId('journal-menu').click();
  await page.getByTestId('journal-delete').click();
  await page.getByTestId('toast-undo').waitFor();

  await page.goto('/items');
  await page.getByRole('button', { name: 'Recently deleted' }).click();
  await expect(page).toHaveURL(/\/settings\/deleted$/);
  const rows = page.getByTestId('deleted-row');
  await expect(rows).toHaveText([
    /30 days left.*The loft is done/,
    /Diary/,
    /Coats ×30.*26 days left/,
  ]);
  await expectAccessible(page);

  await rows.nth(1).getByTestId('deleted-erase').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(rows).toHaveCount(2);
  await rows.nth(1).getByTestId('deleted-restore').click();
  await expect(rows).toHaveCount(1);
  await page.getByTestId('deleted-restore').click();
  await expect(page.getByText('Nothing deleted lately')).toBeVisible();

  await shown(page, 'back').click();
  await expect(shown(page, 'item-row')).toHaveAccessibleName(/^Coats ×30, .*, has a note$/);
  expect(await app.rows('SELECT name FROM items UNION ALL SELECT text FROM journal')).toEqual([
    { name: 'Coats' },
    { name: null },
    { name: 'The loft is done.' },
  ]);
});

test('a photo shows on its row, in its form at any level, and after a restore', async ({
  app,
  page,
}) => {
  await app.open('/items/edit', { seed: setPremium });
  await page.getByTestId('item-more-fields').click();
  const chooser = page.waitForEvent('filechooser');
  await page
    .getByRole('button', { name: /library|choose/i })
    .first()
    .click();
  const buffer = await drawJpeg(page, 400, 300);
  await (await chooser).setFiles({ name: 'shelf.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByTestId('photo').waitFor();
  await page.getByTestId('item-save').click();
  const row = page.getByTestId('latest-row');
  await row.click();
  await expect(shown(page, 'photo')).toHaveCount(1);
  await page.getByTestId('item-delete').click();
  await page.getByTestId('dialog-confirm').click();
  await page.getByTestId('toast-undo').waitFor();

  await page.goto('/settings/deleted');
  await expect(page.getByTestId('deleted-row').getByTestId('photo')).toBeVisible();
  await page.getByTestId('deleted-restore').click();
  await page.getByText('Nothing deleted lately').waitFor();
  await page.goto('/');
  await expect(row.getByTestId('photo')).toBeVisible();
  await expect(row).toHaveAccessibleName(/has a photo$/);
});
