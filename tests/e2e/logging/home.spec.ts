import { attackKitchen, playGame } from '../../support/challenges';
import { addItems } from '../../support/testApp';
import { expectAccessible } from '../axe';
import { expect, test } from '../fixtures';

const THUMB_SLIP = 24;

async function expectTotals(page, today, week, all) {
  for (const [name, total] of Object.entries({ today, week, all })) {
    await expect(page.getByTestId(`total-${name}`)).toHaveText(String(total));
  }
}

test('the first +1 counts, offers details and is listed as undecided', async ({ app, page }) => {
  await app.open();
  await expect(page.getByText('Your first item starts here')).toBeVisible();
  await app.tap();
  await expectTotals(page, 1, 1, 1);
  await expect(page.getByTestId('toast-details')).toBeVisible();
  await expect(page.locator('body > [aria-live]')).toHaveText('1 today');
  await page.getByTestId('tab-items').click();
  await expect(page.getByTestId('item-row')).toHaveCount(1);
  await expect(page.getByTestId('item-row')).toContainText('Undecided');
});

test('200 taps at 20 a second never step back, and leave 200 after a reload', async ({
  app,
  page,
}) => {
  await app.open();
  const counts = await page.evaluate(async () => {
    const find = (id) => document.querySelector(`[data-testid="${id}"]`);
    const seen = [];
    const note = () => seen.push(Number(find('total-all').textContent));
    new MutationObserver(note).observe(find('total-all'), {
      characterData: true,
      childList: true,
      subtree: true,
    });
    for (let tap = 0; tap < 200; tap++) {
      await new Promise((resolve) => setTimeout(resolve, 50));
      find('log-one').click();
    }
    await new Promise(requestAnimationFrame);
    return seen;
  });
  await page.reload();
  expect(counts).toEqual(Array.from({ length: 200 }, (_, index) => index + 1));
  await expectTotals(page, 200, 200, 200);
  expect(await app.rows('SELECT count(*) AS n FROM items')).toEqual([{ n: 200 }]);
});

for (const [width, height] of [
  [320, 568],
  [375, 667],
  [390, 844],
]) {
  test(`at ${width}x${height} the +1 is in view, never moves, and nothing that it changes is covered`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await app.open();
    const button = page.getByTestId('log-one');
    const box = await button.boundingBox();
    await app.chooseDetails('Paperwork', 'Thrown away');
    for (const id of ['tap-details', 'add-pile', 'ring-target', 'mosaic']) {
      const other = await page.getByTestId(id).boundingBox();
      const gaps = [
        box.x - other.x - other.width,
        other.x - box.x - box.width,
        box.y - other.y - other.height,
      ];
      expect(Math.max(...gaps), id).toBeGreaterThanOrEqual(THUMB_SLIP);
    }
    await app.tap(10);
    const cheer = await page.getByTestId('milestone').getByText('10 things').boundingBox();
    // Clear of the hero's first line, where "Count for yesterday" stands.
    expect(cheer.y).toBeGreaterThan((await page.getByTestId('mosaic').boundingBox()).y + 44);
    await app.tap();
    await expectTotals(page, 11, 11, 11);
    expect(await button.boundingBox()).toEqual(box);
    await expect(page.getByTestId('toast')).toContainText('11 in a row');
    const toast = await page.getByTestId('toast').boundingBox();
    for (const id of ['log-one', 'total-all', 'ring-target', 'sheet-tiles']) {
      const { y, height: tall } = await page.getByTestId(id).boundingBox();
      expect(y + tall, id).toBeLessThan(toast.y);
    }
  });
}

test('a long press opens an empty form and creates nothing', async ({ app, page }) => {
  await app.open();
  await page.getByTestId('log-one').hover();
  await page.mouse.down();
  await expect(page.getByTestId('item-name')).toHaveValue('');
  await page.mouse.up();
  expect(await app.rows('SELECT id FROM items')).toEqual([]);
});

test('the toast undoes the newest tap', async ({ app, page }) => {
  await app.open();
  await app.tap(2);
  await page.getByTestId('toast-undo').click();
  await expectTotals(page, 1, 1, 1);
});

test('midnight clears today without a reload, and the chips last until the bout is over', async ({
  app,
  page,
}) => {
  await app.open('/', { now: '2027-01-06T23:50' });
  const details = page.getByTestId('tap-details');
  await app.chooseDetails('Donated');
  await app.tap(3);
  await app.setTime('2027-01-07T00:00:01');
  await expectTotals(page, 0, 3, 3);
  await expect(details).toContainText('Donated');
  await app.setTime('2027-01-07T02:00');
  await expect(details).toContainText('Details');
});

test('one tap sets the attack’s category, and the sheet makes a tag in place and logs', async ({
  app,
  page,
}) => {
  await app.open('/', { seed: (a) => attackKitchen(a) });
  await page.getByTestId('count-for-attack').click();
  await page.getByTestId('tap-details').click();
  await page.getByTestId('item-new-tag').click();
  await page.getByTestId('label-name').fill('Garage');
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByRole('radio', { name: 'Garage' })).toBeChecked();
  await expectAccessible(page);
  await app.tap();
  await expect(page.getByTestId('tap-details')).toContainText('KitchenGarage');
  await expect(page.getByTestId('ring-target')).toHaveText('Kitchen: 4 to go');
  await expect(page.getByTestId('log-rim')).toHaveCSS('border-top-color', 'rgb(192, 88, 58)');
  await page.getByTestId('ring-target').click();
  await page.getByTestId('log-one').click({ delay: 700 });
  await page.getByTestId('back').click();
  await expect(page.getByTestId('latest-row')).toHaveCount(2);
  expect(await app.rows('SELECT count(*) AS n FROM item_tags')).toEqual([{ n: 2 }]);
});

test('“Count for yesterday” stays clear of the toast and covers the bout; Settings can move the day’s end', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open('/', { now: '2027-01-06T00:20', seed: (a) => playGame(a, '2027-01-04', [1]) });
  await app.tap(3);
  const offer = page.getByTestId('count-for-yesterday');
  const { y, height } = await offer.boundingBox();
  expect(y + height).toBeLessThan((await page.getByTestId('toast').boundingBox()).y);
  await offer.click();
  await expect(page.getByTestId('counting-for-yesterday')).toBeVisible();
  await app.tap(4);
  await expectTotals(page, 0, 8, 8);
  await app.setTime('2027-01-06T00:40');
  await expect(page.getByTestId('counting-for-yesterday')).toBeHidden();
  await page.getByTestId('tab-settings').click();
  await page.getByTestId('settings-day-end').click();
  await page.getByTestId('day-end-3').click();
  await page.getByTestId('tab-home').click();
  await expectTotals(page, 7, 8, 8);
  await expect(page.getByTestId('ring-target')).toContainText('Day 2 is done');
});

test('a tablet has Latest beside the hero, and the finished sheets under both', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await app.open('/', { seed: (a) => addItems(a, [{ quantity: 230 }]) });
  const sheet = await page.getByTestId('sheet-tiles').boundingBox();
  const row = await page.getByTestId('latest-row').boundingBox();
  expect(row.x).toBeGreaterThan(sheet.x + sheet.width);
  await expect(page.getByTestId('shelf-sheet')).toHaveText([
    'Your 1st hundred',
    'Your 2nd hundred',
  ]);
});

for (const [locale, week] of [
  ['en-GB', 3],
  ['en-US', 5],
]) {
  test.describe(locale, () => {
    test.use({ locale });
    test('the week starts on the locale’s first day', async ({ app, page }) => {
      await app.open('/', {
        seed: (a) => addItems(a, [{ day: '2027-01-03', quantity: 2 }, { quantity: 3 }]),
      });
      await expectTotals(page, 3, week, 5);
    });
  });
}

test('a pile refuses a bad number, keeps the rest, and is logged for yesterday', async ({
  app,
  page,
}) => {
  await app.open();
  await page.getByTestId('add-pile').click();
  await page.getByRole('radio', { name: 'Yesterday' }).click();
  for (const bad of ['0', '1000', '1.5', 'abc', '']) {
    await page.getByTestId('pile-quantity').fill(bad);
    await page.getByTestId('pile-save').click();
    await expect(
      page.getByRole('main').getByText('Enter a whole number from 1 to 999.'),
    ).toBeVisible();
  }
  await page.getByTestId('pile-quantity').fill('12');
  await page.getByTestId('pile-save').dblclick();
  await expectTotals(page, 0, 12, 12);
});

test('a tap that comes just too late for the toast presses nothing beneath it', async ({
  app,
  page,
}) => {
  await app.open();
  await app.tap();
  const { x, y, width, height } = await page.getByTestId('toast-details').boundingBox();
  const beneath = await page.waitForFunction(
    ([left, top]) =>
      !document.querySelector('[data-testid="toast"]') &&
      document.elementFromPoint(left, top).outerHTML,
    [x + width / 2, y + height / 2],
  );
  expect(await beneath.jsonValue()).toContain('toast-shield');
  await expect(page.getByTestId('toast-shield')).toHaveCount(0);
});

test('a delete can be undone on Home after another tap', async ({ app, page }) => {
  await app.open('/', { seed: (a) => addItems(a, [{ name: 'Lamp', quantity: 4 }]) });
  await page.getByTestId('latest-row').click();
  await page.getByTestId('item-delete').click();
  await page.getByTestId('dialog-confirm').click();
  await expectTotals(page, 0, 0, 0);
  await app.tap();
  const counts = await page.getByTestId('total-today').boundingBox();
  const undo = page.getByTestId('toast-undo-earlier');
  expect((await undo.boundingBox()).y).toBeGreaterThan(counts.y + counts.height);
  await undo.click();
  await expectTotals(page, 5, 5, 5);
});

test('taps on full storage are reported, not counted, and kept through a reload', async ({
  app,
  page,
}) => {
  await app.open();
  await app.setStorageFull(true);
  await app.tap();
  await expect(page.getByTestId('toast')).toContainText('1 tap is not saved');
  await app.tap();
  await expect(page.getByTestId('toast')).toContainText(
    '2 taps are not saved or counted yet. This device’s storage is full.',
  );
  await expectTotals(page, 0, 0, 0);
  await app.setStorageFull(false);
  await page.getByTestId('toast-retry').click();
  await expectTotals(page, 2, 2, 2);

  await app.setStorageFull(true);
  await app.tap();
  await page.reload();
  await expectTotals(page, 3, 3, 3);
});

test('Retry saves a pile as it stands by then, and the taps that were waiting', async ({
  app,
  page,
}) => {
  await app.open();
  await app.setStorageFull(true);
  await app.tap();
  await expect(page.getByTestId('toast')).toContainText('1 tap is not saved');
  await page.getByTestId('add-pile').click();
  await page.getByTestId('pile-save').click();
  await expect(page.getByTestId('toast')).toContainText('Not saved.');
  await page.getByTestId('pile-quantity').fill('40');
  await app.setStorageFull(false);
  await page.getByTestId('toast-retry').click();
  await expectTotals(page, 41, 41, 41);
});

test('a question goes away with the screen that asked it', async ({ app, page }) => {
  await app.open('/', { seed: (a) => addItems(a, [{}]) });
  await page.getByTestId('latest-row').click();
  await page.getByTestId('item-delete').click();
  await page.getByTestId('dialog-confirm').waitFor();
  await page.goBack();
  await expect(page.getByTestId('dialog-confirm')).toHaveCount(0);
  await expectTotals(page, 1, 1, 1);
});
