import { saveSettings } from '@/application/app';
import { createLabel } from '@/application/catalog/commands';
import { setPresets } from '@/application/logging/commands';
import { addItems, setPremium } from '../../support/testApp';
import { expectAccessible } from '../axe';
import { expect, test } from '../fixtures';
import { choice, shown } from '../items/helpers';

const EDIT = '/items/edit?id=mug';

const withMug =
  (details = {}, detailLevel = 'standard') =>
  async (app) => {
    await addItems(app, [{ id: 'mug', ...details }]);
    await saveSettings(app, { detailLevel });
  };

async function save(page) {
  await page.getByTestId('item-save').click();
  await expect(page.getByTestId('item-save')).toHaveCount(0);
}

const message = (page, text) => page.getByRole('main').getByText(text);

const labels = (page) =>
  message(page, /^(Name \(optional\)|Quantity|Date|Category|Outcome|Tags|Note)$/);

test('saved details change the totals', async ({ app, page }) => {
  await app.open();
  await app.tap();
  await page.getByTestId('toast-details').click();
  await page.getByTestId('item-quantity').fill('3');
  await choice(page, 'Donated').click();
  await choice(page, 'Kitchen').click();
  await save(page);
  await expect(page.getByTestId('total-all')).toHaveText('3');
  expect(await app.rows('SELECT * FROM outcome_totals, category_totals')).toEqual([
    { outcome: 'donated', categoryId: 'category-kitchen', total: 3 },
  ]);
});

for (const [level, fields] of Object.entries({
  simple: ['Quantity', 'Date'],
  standard: ['Name (optional)', 'Quantity', 'Date', 'Category', 'Outcome'],
  full: ['Name (optional)', 'Quantity', 'Date', 'Category', 'Outcome', 'Tags', 'Note'],
})) {
  test(`the ${level} level shows its fields`, async ({ app, page }) => {
    await app.open(EDIT, { seed: withMug({}, level) });
    await page.getByTestId('item-quantity').fill('2');
    await expect(labels(page)).toHaveText(fields);
    await expect(page.getByTestId('item-more-fields')).toHaveCount(level === 'full' ? 0 : 1);
    await save(page);
    expect(await app.rows('SELECT * FROM items')).toMatchObject([{ quantity: 2 }]);
  });
}

test('a filled field shows at any level, and stays while it is cleared', async ({ app, page }) => {
  await app.open(EDIT, { seed: withMug({ outcome: 'sold', note: 'Chipped' }, 'simple') });
  await expect(labels(page)).toHaveText(['Quantity', 'Date', 'Outcome', 'Note']);
  await page.getByTestId('item-note').fill('');
  await page.getByTestId('item-note').pressSequentially('Cracked');
  await save(page);
  expect(await app.rows('SELECT outcome, note FROM items')).toEqual([
    { outcome: 'sold', note: 'Cracked' },
  ]);
});

test('a pile takes a quantity from its link, a name, a tag and any past date', async ({
  app,
  page,
}) => {
  await app.open('/pile?quantity=12', {
    seed: (seeded) => createLabel(seeded, 'tag', { name: 'Garage', color: '#827870' }),
  });
  await expect(page.getByTestId('pile-quantity')).toHaveValue('12');
  await page.getByTestId('pile-name').fill(' Old paint ');
  await page.getByRole('checkbox', { name: 'Garage' }).click();
  await page.getByTestId('pile-date').fill('2027-01-07');
  await page.getByTestId('pile-save').click();
  await expect(message(page, 'That date is in the future.')).toBeInViewport();
  await page.getByTestId('pile-date').fill('2026-11-02');
  await page.getByTestId('pile-save').click();
  await page.getByTestId('tab-items').click();
  await expect(shown(page, 'item-row')).toHaveAccessibleName(/^Old paint ×12, .*, Garage$/);
  await expect(shown(page, 'day-heading')).toContainText('2 Nov 2026');
});

test('bad input gets a message at its field, and the form is kept', async ({ app, page }) => {
  await app.open('/items/edit');
  await page.getByTestId('item-more-fields').click();
  await page.getByTestId('item-name').fill('Lamp');
  for (const quantity of ['0', '1000', '1.5', 'abc', '']) {
    await page.getByTestId('item-quantity').fill(quantity);
    await page.getByTestId('item-save').click();
    await expect(message(page, 'Enter a whole number from 1 to 999.')).toBeInViewport();
  }
  await page.getByTestId('item-quantity').fill('4');
  await page.getByTestId('item-date').fill('2027-01-07');
  await page.getByTestId('item-save').click();
  await expect(message(page, 'That date is in the future.')).toBeInViewport();
  await expectAccessible(page);
  await page.getByTestId('item-date').fill('2027-01-02');

  await page.getByTestId('item-note').fill('x'.repeat(2001));
  await page.getByTestId('item-name').focus();
  await page.getByTestId('item-save').click();
  await expect(
    message(page, 'This is 2,001 characters long. The limit is 2,000.'),
  ).toBeInViewport();
  await expect(page.getByTestId('item-note')).toHaveValue('x'.repeat(2001));
  await page.getByTestId('item-note').fill('<b>Spare</b>');
  await save(page);
  expect(await app.rows('SELECT name, quantity, day, note FROM items')).toEqual([
    { name: 'Lamp', quantity: 4, day: '2027-01-02', note: '<b>Spare</b>' },
  ]);
});

test('leaving with changes asks first, and saving none writes nothing', async ({ app, page }) => {
  await app.open('/items', { seed: withMug({ name: 'Mug' }) });
  await shown(page, 'item-row').click();
  await page.getByTestId('item-name').fill('Cup');
  await page.getByTestId('back').click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByTestId('item-name')).toHaveValue('Cup');
  await page.evaluate(() => history.back());
  await page.getByTestId('dialog-confirm').click();

  await shown(page, 'item-row').click();
  await expect(page.getByTestId('item-name')).toHaveValue('Mug');
  await save(page);
  expect(await app.rows('SELECT name, updatedAt - createdAt AS edited FROM items')).toEqual([
    { name: 'Mug', edited: 0 },
  ]);
});

test('a link and the chips prefill a new item, which a double tap saves once', async ({
  app,
  page,
}) => {
  const link = '/items/edit?name=Vase&day=2027-01-03&categoryId=category-books';
  await app.open(link, {
    seed: (seeded) => setPresets(seeded, { outcome: 'sold', categoryId: 'category-kids' }),
  });
  await expect(page.getByTestId('item-name')).toHaveValue('Vase');
  expect(await app.rows('SELECT id FROM items')).toEqual([]);

  await page.goto(link);
  await page.getByTestId('item-save').evaluate((button) => [button.click(), button.click()]);
  await expect(page.getByTestId('total-all')).toHaveText('1');
  expect(await app.rows('SELECT name, day, categoryId, outcome FROM items')).toEqual([
    { name: 'Vase', day: '2027-01-03', categoryId: 'category-books', outcome: 'sold' },
  ]);
});

test('a failed save keeps the form, and Retry saves it as it is by then', async ({ app, page }) => {
  await app.open(EDIT, { seed: withMug() });
  await page.getByTestId('item-quantity').fill('5');
  await app.setStorageFull(true);
  await page.getByTestId('item-save').click();
  await expect(page.getByTestId('toast')).toContainText('storage is full');
  await page.getByTestId('item-name').fill('Plates');
  await app.setStorageFull(false);
  await page.getByTestId('toast-retry').click();
  await expect(shown(page, 'item-row')).toContainText('Plates ×5');
  expect(await app.rows('SELECT name FROM items')).toEqual([{ name: 'Plates' }]);
});

test('delete asks first, and a link to the item then says that it is gone', async ({
  app,
  page,
}) => {
  await app.open(EDIT, { seed: withMug() });
  await page.getByTestId('item-name').fill('Unsaved');
  await page.getByTestId('item-delete').click();
  await page.getByTestId('dialog-cancel').click();
  await page.getByTestId('item-delete').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(message(page, 'Nothing logged yet')).toBeVisible();
  for (const path of [EDIT, '/items/edit?id=unknown']) {
    await page.goto(path);
    await expect(message(page, 'This item is not here')).toBeVisible();
  }
});

test('a category and a tag are made and chosen without leaving', async ({ app, page }) => {
  await app.open(EDIT, { seed: withMug({}, 'full') });
  for (const [kind, name] of Object.entries({ category: 'W'.repeat(40), tag: 'Broken' })) {
    await page.getByTestId(`item-new-${kind}`).click();
    await page.getByTestId('label-name').fill(name);
    await page.getByTestId('label-name').press('Enter');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  const overflowOf = (part) => part.evaluate((box) => box.scrollWidth - box.clientWidth);
  expect(await overflowOf(page.getByRole('radio', { name: 'WWW' }))).toBe(0);
  await page.getByTestId('item-catalog').click();
  await shown(page, 'back').click();
  await save(page);
  await page.getByTestId('tab-items').click();
  await expect(shown(page, 'item-row')).toHaveAccessibleName(/^Item, W{40}, .*, Broken$/);
  expect(await overflowOf(shown(page, 'item-row'))).toBe(0);
});

test('"Let go" brings the name back, each time, and keeps the rest', async ({ app, page }) => {
  await app.open(EDIT, {
    async seed(seeded) {
      await withMug({}, 'simple')(seeded);
      await setPremium(seeded);
    },
  });
  await page.getByTestId('item-quantity').fill('7');
  for (const typed of ['Something else', 'Lamp']) {
    await page.getByTestId('item-decide').click();
    await page.getByTestId('decide-name').fill('Lamp');
    for (const no of await choice(page, 'No').all()) await no.click();
    await page.getByRole('button', { name: /^Let (it )?go/ }).click();
    await expect(page.getByTestId('item-name')).toHaveValue('Lamp');
    await page.getByTestId('item-name').fill(typed);
  }
  await save(page);
  expect(await app.rows('SELECT id, name, quantity FROM items')).toEqual([
    { id: 'mug', name: 'Lamp', quantity: 7 },
  ]);
});

test.describe('in Denver at 22:15', () => {
  test.use({ timezoneId: 'America/Denver' });
  const now = '2027-01-06T22:15';

  test('the date opens on the 6th and saves the 5th', async ({ app, page }) => {
    await app.open(EDIT, { now, seed: withMug() });
    await expect(page.getByTestId('item-date')).toHaveValue('2027-01-06');
    await page.getByTestId('item-date').fill('2027-01-05');
    await save(page);
    expect(await app.rows('SELECT day, removedAt FROM items')).toEqual([
      { day: '2027-01-05', removedAt: Date.parse('2027-01-05T22:15-07:00') },
    ]);
  });

  test('an item logged on the 7th, further east, can be edited', async ({ app, page }) => {
    await app.open(EDIT, { now, seed: withMug({ day: '2027-01-07' }) });
    await page.getByTestId('item-name').fill('Adapter');
    await save(page);
    expect(await app.rows('SELECT name, day FROM items')).toEqual([
      { name: 'Adapter', day: '2027-01-07' },
    ]);
  });
});
