import AxeBuilder from '@axe-core/playwright';
import { saveKept } from '@/application/decide/commands';
import { addItems, setPremium } from '../../support/testApp';
import { expect, test } from '../fixtures';
import { drawJpeg } from '../photos/pictures';

async function answer(page, [used, buyAgain, duplicate, fits]) {
  for (const [question, word] of Object.entries({ used, buyAgain, duplicate, fits })) {
    await page.getByTestId(`decide-${question}-${word}`).click();
  }
}

const faults = async (page) =>
  (await new AxeBuilder({ page }).include('[role=main]').analyze()).violations;

test('Let go returns to the form it came from, with the name filled', async ({ app, page }) => {
  await app.open('/items/edit', { seed: setPremium });
  await page.getByTestId('item-name').fill('Wok');
  await page.getByTestId('item-quantity').fill('2');
  await page.getByTestId('item-decide').click();
  await expect(page.getByTestId('decide-name')).toHaveValue('Wok');
  await page.getByTestId('decide-name').fill(' Rusty wok ');

  await answer(page, ['no', 'yes', 'no', 'yes']);
  await expect(page.getByTestId('decide-suggestion')).toHaveText('Keep');
  await expect(page.getByTestId('decide-suggestion')).toBeInViewport();
  await page.getByTestId('decide-duplicate-yes').click();
  await expect(page.getByTestId('decide-suggestion')).toHaveText('Let go');
  await expect(page.getByText('2 of your 4 answers point to letting go.')).toBeVisible();
  await expect(page.getByText('You have another one.')).toBeVisible();
  expect(await faults(page)).toEqual([]);

  await page.getByTestId('decide-letGo').click();
  await expect(page.getByTestId('item-name')).toHaveValue('Rusty wok');
  await page.getByTestId('item-save').click();
  await expect(page.getByTestId('total-all')).toHaveText('2');
  expect(await app.rows('SELECT name FROM items UNION ALL SELECT label FROM keeps')).toEqual([
    { name: 'Rusty wok' },
  ]);
});

test('after a reload, Let go is about the same item, whose form leads back to Items', async ({
  app,
  page,
}) => {
  const seed = (one) => setPremium(one).then(() => addItems(one, [{ id: 'lamp', name: 'Lamp' }]));
  await app.open('/items/edit?id=lamp', { seed });
  await page.getByTestId('back').click();
  await page.getByTestId('item-row').click();
  await page.getByTestId('item-decide').click();
  await page.waitForURL(/decide/);
  await page.reload();
  await page.getByTestId('decide-name').fill('Old lamp');
  await answer(page, ['yes', 'yes', 'no', 'yes']);
  await page.getByTestId('decide-letGo').click();
  await page.getByTestId('item-save').click();
  await expect(page.getByTestId('item-search')).toBeVisible();
  await expect(page.getByTestId('item-row')).toHaveText([/Old lamp/]);
});

test('Keep is saved, after a long name and full storage', async ({ app, page }) => {
  await app.open('/decide', { seed: setPremium });
  const name = page.getByTestId('decide-name');
  await name.fill('x'.repeat(101));
  await answer(page, ['no', 'no', 'yes', 'no']);
  await page.getByTestId('decide-keep').click();
  await expect(page.getByRole('main').getByText(/The limit is 100/)).toBeInViewport();

  await name.fill('Vase');
  await page.getByTestId('back').click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await app.setStorageFull(true);
  await page.getByTestId('decide-keep').click();
  await expect(page.getByTestId('toast-retry')).toBeVisible();
  await app.setStorageFull(false);
  await name.fill('Gran’s vase');
  await page.getByTestId('toast-retry').click();

  await expect(page.getByTestId('kept-row')).toHaveText([/Gran’s vaseKept on 6 Jan 2027/]);
  expect(await app.rows('SELECT label, answers FROM keeps')).toEqual([
    { label: 'Gran’s vase', answers: '[false,false,true,false]' },
  ]);
});

test('without premium the helper is closed, but decisions can be read and deleted', async ({
  app,
  page,
}) => {
  await app.open('/decide?name=Lamp', {
    async seed(seeded) {
      await saveKept(seeded, 'Guitar', [true, true, false, true]);
      await seeded.clock.advance(1000);
      await saveKept(seeded, 'Tent', [false, true, false, true]);
    },
  });
  await expect(page.getByTestId('offer-decide')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);

  await page.goto('/decide/kept');
  const rows = page.getByTestId('kept-row');
  await expect(rows).toHaveText([/Tent.*not used it/, /Guitar/]);
  expect(await faults(page)).toEqual([]);
  await page.getByRole('button', { name: 'Delete Tent' }).click();
  await expect(rows).toHaveText([/Guitar/]);
  await page.getByTestId('toast-undo').click();
  await expect(rows).toHaveCount(2);
  await page.getByRole('button', { name: 'Decide on something' }).click();
  await expect(page.getByTestId('upgrade-buy')).toBeVisible();
});

const withShelves = (a) => setPremium(a).then(() => addItems(a, [{ name: 'Shelf', quantity: 12 }]));

async function keepFromForm(page) {
  await page.getByTestId('item-decide').click();
  await answer(page, ['yes', 'yes', 'no', 'yes']);
  await page.getByTestId('decide-keep').click();
}

test('Keep states the number, closes the form, and has one card, which Undo takes back', async ({
  app,
  page,
}) => {
  await app.open('/', { seed: withShelves });
  const cards = page.getByTestId('kept-row');
  await page.getByTestId('latest-row').click();
  await page.getByTestId('item-name').fill('Shelves');
  await page.getByTestId('item-more-fields').click();
  await page.getByTestId('item-note').fill('Oak');
  const chooser = page.waitForEvent('filechooser');
  await page
    .getByRole('button', { name: /library|choose/i })
    .first()
    .click();
  const buffer = await drawJpeg(page, 40, 30);
  await (await chooser).setFiles({ name: 'shelf.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByTestId('photo').waitFor();
  await keepFromForm(page);
  await expect(page.getByRole('dialog')).toContainText('Take 12 things off your count?');
  await page.getByTestId('dialog-confirm').click();
  await expect(cards).toHaveText([/Shelves/]);
  await expect(page.getByTestId('item-save')).toHaveCount(0);
  await page.getByTestId('toast-undo').click();
  await expect(cards).toHaveCount(0);
  await page.getByTestId('back').click();
  await expect(page.getByTestId('total-all')).toHaveText('12');
  await expect(page.getByTestId('latest-row')).toHaveAccessibleName(/has a note, has a photo$/);

  for (const [button, total] of [
    ['dialog-cancel', '12'],
    ['dialog-confirm', '0'],
  ]) {
    await page.getByTestId('latest-row').click();
    await keepFromForm(page);
    await page.getByTestId(button).click();
    await expect(cards).toHaveCount(1);
    await page.getByTestId('back').click();
    await expect(page.getByTestId('total-all')).toHaveText(total);
  }

  await app.tap();
  await page.getByTestId('toast-details').click();
  await page.getByTestId('item-delete').click();
  await page.getByTestId('dialog-confirm').click();
  await page.getByText('Item deleted').first().waitFor();
  await page.goto('/settings/deleted');
  await page.getByTestId('restore-all').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('deleted-row')).toHaveText([/Shelves ×12.*Kept/]);
});

test('edits to an item that stays counted are not dropped unasked', async ({ app, page }) => {
  await app.open('/', { seed: withShelves });
  await page.getByTestId('latest-row').click();
  await page.getByTestId('item-quantity').fill('3');
  await keepFromForm(page);
  await page.getByRole('button', { name: 'Leave it counted' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByTestId('item-save').click();
  await expect(page.getByTestId('total-all')).toHaveText('3');
});

test('Keep closes a new form unlogged, and a later Let go asks before its name is dropped', async ({
  app,
  page,
}) => {
  await app.open('/items/edit', { seed: setPremium });
  await page.getByTestId('item-name').fill('Vase');
  await keepFromForm(page);
  await page.getByRole('button', { name: 'Decide on something' }).click();
  await page.getByTestId('decide-name').fill('Toaster');
  await answer(page, ['no', 'no', 'no', 'yes']);
  await page.getByTestId('decide-letGo').click();
  await expect(page.getByTestId('item-name')).toHaveValue('Toaster');
  await page.getByTestId('back').filter({ visible: true }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByTestId('item-save').click();
  await page.getByTestId('toast-details').waitFor();
  expect(await app.rows('SELECT name FROM items')).toEqual([{ name: 'Toaster' }]);
});
