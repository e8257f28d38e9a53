import { LABEL_COLORS } from '@/domain/catalog';
import { createLabel } from '@/application/catalog/commands';
import { startAttack } from '@/application/challenges/commands';
import { addItems } from '../../support/testApp';
import { expectAccessible } from '../axe';
import { expect, test } from '../fixtures';
import { choice, shown } from '../items/helpers';

const PATH = '/settings/categories';
const create = (app, kind, name) => createLabel(app, kind, { name, color: '#827870' });

async function fiveTags(app) {
  for (const name of 'abcde') await create(app, 'tag', name);
}

test('a sixth tag leads a free user to Upgrade, and none is made', async ({ app, page }) => {
  await app.open(PATH, { seed: fiveTags });
  await expect(page.getByText('5 of 5 free tags')).toBeVisible();
  await page.getByTestId('new-tag').click();
  await expect(page.getByTestId('upgrade-buy')).toBeVisible();
  await shown(page, 'back').click();
  await expect(page.getByTestId('tag-row')).toHaveCount(5);
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.goto('/items/edit');
  await page.getByTestId('item-more-fields').click();
  await page.getByTestId('item-new-tag').click();
  await expect(page.getByTestId('upgrade-buy')).toBeVisible();
  expect(await app.rows('SELECT id FROM tags')).toHaveLength(5);
});

test('buying premium at the limit goes on to the sixth tag', async ({ app, page }) => {
  await app.open(PATH, { seed: fiveTags });
  await page.getByTestId('new-tag').click();
  await page.getByTestId('upgrade-buy').click();
  await page.getByTestId('label-name').fill('f');
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('tag-row')).toHaveCount(6);
});

test('the items of a deleted category read as Uncategorised', async ({ app, page }) => {
  await app.open(PATH, {
    async seed(seeded) {
      const { id } = await create(seeded, 'category', 'Toys');
      await addItems(seeded, [{ categoryId: id }, { categoryId: id }]);
    },
  });
  await page.getByRole('button', { name: 'Delete Toys' }).click();
  await expect(page.getByRole('dialog')).toContainText('Its 2 items stay in your count');
  await expect(page.getByRole('dialog')).not.toContainText('Attack');
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('category-row')).toHaveCount(6);
  await page.getByTestId('back').click();
  await page.getByTestId('tab-items').click();
  await expect(shown(page, 'item-row')).toHaveText([/Uncategorised/, /Uncategorised/]);
});

test('deleting an attack’s category warns, then abandons the attack', async ({ app, page }) => {
  await app.open(PATH, {
    async seed(seeded) {
      await startAttack(seeded, { categoryId: 'category-kids', target: 10, deadline: null });
      await addItems(seeded, [{ categoryId: 'category-kids', quantity: 3 }]);
    },
  });
  await page.getByRole('button', { name: 'Delete Kids' }).click();
  await expect(page.getByRole('dialog')).toContainText('it will be abandoned');
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('category-row')).toHaveCount(5);
  await page.goto('/challenges/past');
  await expect(page.getByTestId('past-run')).toContainText(/Kids.*3 of 10.*Stopped early/);
});

test('a refused name or a failed save is explained, and the typing is kept', async ({
  app,
  page,
}) => {
  await app.open(PATH);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Edit Books' }).click();
  const dialog = page.getByRole('dialog');
  const name = page.getByTestId('label-name');
  await choice(page, 'Iris').click();
  for (const [typed, message] of [
    [' KITCHEN', 'That name is already in use.'],
    ['uncategorised', 'is kept for items with no category'],
    ['', 'Fill this in'],
    ['x'.repeat(41), 'The limit is 40.'],
    ['Library', 'storage is full'],
  ]) {
    await app.setStorageFull(typed === 'Library');
    await name.fill(typed);
    await page.getByTestId('dialog-confirm').click();
    await expect(dialog).toContainText(message);
    await expect(name).toHaveValue(typed);
  }
  await expectAccessible(page);
  await app.setStorageFull(false);
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('category-row').nth(2)).toContainText('Library');
  expect(await app.rows(`SELECT name, color FROM categories WHERE id = 'category-books'`)).toEqual([
    { name: 'Library', color: LABEL_COLORS.iris },
  ]);
});
