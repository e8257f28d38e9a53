import { deleteItems } from '@/application/items/deleted';
import { addItems, setPremium } from '../../support/testApp';
import { expectAccessible } from '../axe';
import { expect, test } from '../fixtures';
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
  await page.getByTestId('journal-delete').click();
  await page.getByTestId('dialog-confirm').or(page.getByTestId('toast-undo')).waitFor();
  if (await page.getByTestId('dialog-confirm').count())
    await page.getByTestId('dialog-confirm').click();
  await page.getByTestId('toast-undo').waitFor();

  await page.goto('/items');
  await page.getByRole('button', { name: 'Recently deleted' }).click();
  await expect(page).toHaveURL(/\/settings\/deleted$/);
  const rows = page.getByTestId('deleted-row');
  await expect(rows).toHaveText([
    /30 days leftThe loft is done/,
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
