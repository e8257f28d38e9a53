import { createLabel } from '@/application/catalog/commands';
import { addDays } from '@/domain/days';
import { addItems } from '../../support/testApp';
import { expectAccessible } from '../axe';
import { expect, test } from '../fixtures';
import { choice, shown } from './helpers';

async function seed(app) {
  const { id } = await createLabel(app, 'tag', { name: 'Gift', color: '#C8506E' });
  await addItems(app, [
    { name: 'Atlas', day: '2026-12-20', categoryId: 'category-books', outcome: 'sold' },
    {
      name: 'Café jug',
      day: '2027-01-05',
      quantity: 3,
      categoryId: 'category-kitchen',
      tagIds: [id],
    },
    { name: 'Kite', day: '2027-01-05', categoryId: 'deleted-elsewhere', outcome: 'sold' },
    { name: 'Scarf', quantity: 2 },
  ]);
}

const rows = (page) => shown(page, 'item-row');
const expectRows = (page, ...names) =>
  expect(rows(page)).toHaveText(names.map((name) => new RegExp(name)));
const expectDays = (page, ...texts) => expect(shown(page, 'day-heading')).toContainText(texts);

async function filterBy(page, filter, name) {
  await page.getByTestId(`filter-${filter}`).click();
  await choice(page, name).click();
}

async function dragByMouse(page, row, distance) {
  const { x, y } = await row.boundingBox();
  await page.mouse.move(x + 250, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 250 - distance, y + 20, { steps: 12 });
  await page.mouse.up();
}

/** Drags that must delete nothing, as the points that they pass, from where they began. */
const HARMLESS_DRAGS = {
  short: [
    [-15, 0],
    [-30, 0],
    [-60, 0],
  ],
  endingVertical: [
    [-20, 0],
    [-60, 0],
    [-140, 5],
    [-140, 100],
    [-140, 200],
  ],
  rightward: [
    [20, 0],
    [60, 0],
    [120, 0],
  ],
  thumbArc: [
    [-12, -6],
    [-35, -25],
    [-70, -75],
    [-100, -140],
    [-120, -220],
  ],
};

/** `drag` presses at its first point, moves through the others and lets go. */
async function expectHarmless(page, paths, drag) {
  const row = rows(page).nth(2);
  const place = await row.boundingBox();
  for (const [name, path] of Object.entries(paths)) {
    await drag([[0, 0], ...path].map(([x, y]) => ({ x: 230 + x, y: place.y + 30 + y })));
    await expect.poll(() => row.boundingBox(), name).toEqual(place);
  }
  // This delete is stored after any that the drags made.
  await drag([280, 260, 220, 140, 80].map((x) => ({ x, y: place.y - 30 })));
  await expectRows(page, 'Scarf', 'Café jug', 'Atlas');
}

test('only a drag that ends far to the left deletes, and none opens', async ({ app, page }) => {
  await app.open('/items', { seed });
  await expectHarmless(page, HARMLESS_DRAGS, async ([start, ...points]) => {
    await page.mouse.move(start.x, start.y);
    await page.mouse.down();
    for (const { x, y } of points) await page.mouse.move(x, y, { steps: 2 });
    await page.mouse.up();
  });
  // Nor does the end of a hold count as a press.
  await rows(page).last().hover();
  await page.mouse.down();
  await expect(rows(page).last()).toHaveAttribute('aria-checked', 'true');
  await page.mouse.up();
  await expect(rows(page).last()).toHaveAttribute('aria-checked', 'true');
  await expect(page).toHaveURL(/\/items$/);
});

test('an empty list says so, and then shows a tap', async ({ app, page }) => {
  await app.open('/items');
  await expect(page.getByText('Nothing logged yet')).toBeVisible();
  await page.getByRole('button', { name: 'Go to Home' }).click();
  await app.tap();
  await page.getByTestId('tab-items').click();
  await expectRows(page, 'Uncategorised · Undecided');
});

test('search and each filter narrow the list, and the sums follow', async ({ app, page }) => {
  await app.open('/items', { seed });
  await expectDays(page, 'Today2 items', 'Yesterday4 items', '20 Dec 20261 item');
  await expectAccessible(page);

  await page.getByTestId('item-search').fill('CAFE');
  await expectRows(page, 'Café jug');
  await expectDays(page, 'Yesterday3 items');
  await page.getByTestId('item-search').fill('%');
  await page.getByRole('button', { name: 'Clear search and filters' }).click();

  await filterBy(page, 'category', 'Uncategorised');
  await expectRows(page, 'Scarf', 'Kite');
  await filterBy(page, 'outcome', 'Sold');
  await expectRows(page, 'Kite');
  await filterBy(page, 'category', 'Any');
  await expectRows(page, 'Kite', 'Atlas');
  await page.getByTestId('filter-clear').click();
  await filterBy(page, 'tag', 'Gift');
  await expectRows(page, 'Café jug');
  await page.getByTestId('filter-clear').click();

  await page.getByTestId('filter-date').click();
  await page.getByTestId('filter-from').fill('2027-01-05');
  await page.getByTestId('filter-to').fill('2027-01-04');
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByRole('dialog')).toContainText('The end cannot be before the start.');
  await page.getByTestId('filter-to').fill('2027-01-05');
  await page.getByTestId('dialog-confirm').click();
  await expectRows(page, 'Kite', 'Café jug');
});

test('a mouse swipe deletes, and Undo from another tab restores the item', async ({
  app,
  page,
}) => {
  await app.open('/items', { seed: (seeded) => addItems(seeded, [{ id: 'mug', quantity: 2 }]) });
  await dragByMouse(page, rows(page), 200);
  await expect(page.getByText('Nothing logged yet')).toBeVisible();
  await expect(page).toHaveURL(/\/items$/);
  await page.getByTestId('tab-home').click();
  await expect(page.getByTestId('total-all')).toHaveText('0');
  await page.getByTestId('toast-undo').click();
  await expect(page.getByTestId('total-all')).toHaveText('2');
  expect(await app.rows('SELECT id, deleted FROM items')).toEqual([{ id: 'mug', deleted: 0 }]);
});

test('a swiped row is back in place after an Undo that the hidden list did not see', async ({
  app,
  page,
}) => {
  await app.open('/items', { seed });
  const place = await rows(page).first().boundingBox();
  await page.evaluate(() => {
    const post = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (...message) {
      Worker.prototype.postMessage = post;
      window.release = () => post.apply(this, message);
    };
  });
  await dragByMouse(page, rows(page).first(), 200);
  await page.getByTestId('tab-insights').click();
  await page.evaluate(() => window.release());
  await page.getByTestId('toast-undo').click();
  await expect(page.getByTestId('insights-total')).toHaveText('7');
  await page.getByTestId('tab-items').click();
  await expectRows(page, 'Scarf', 'Kite', 'Café jug', 'Atlas');
  await expect.poll(() => rows(page).first().boundingBox()).toEqual(place);
});

test('a row caught again on its way back still shows its bin', async ({ app, page }) => {
  await app.open('/items', { seed });
  const { x, y } = await rows(page).first().boundingBox();
  async function pull(distance) {
    await page.mouse.move(260, y + 20);
    await page.mouse.down();
    await page.mouse.move(260 - distance, y + 20, { steps: 3 });
  }
  await pull(75);
  await page.mouse.up();
  await pull(45);
  // The first pull's spring has ended once the second alone holds the row.
  await expect.poll(async () => (await rows(page).first().boundingBox()).x).toBe(x - 30);
  await expect(page.getByTestId('swipe-bin')).toBeVisible();
  await page.mouse.up();
  await expect(page.getByTestId('swipe-bin')).toHaveCount(0);
});

test('a drag that begins on a cluster’s Sort or arrow presses neither', async ({ app, page }) => {
  await app.open('/items', { seed: (seeded) => addItems(seeded, [{}, {}, {}]) });
  const sort = page.getByTestId('run-sort');
  const place = await sort.boundingBox();
  for (const x of [place.x + 20, place.x + place.width + 20]) {
    await page.mouse.move(x, place.y + 20);
    await page.mouse.down();
    await page.mouse.move(x - 60, place.y + 20, { steps: 4 });
    await page.mouse.up();
    await expect.poll(() => sort.boundingBox()).toEqual(place);
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(rows(page)).toHaveCount(0);
  }
  await page.mouse.click(place.x + place.width + 20, place.y + 20);
  await expect(rows(page)).toHaveCount(3);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a thumb’s arc, and any drag but one to the left, deletes nothing', async ({
    app,
    page,
  }) => {
    await app.open('/items', { seed });
    const session = await page.context().newCDPSession(page);
    const touch = (type, ...touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await expectHarmless(page, HARMLESS_DRAGS, async ([start, ...points]) => {
      await touch('touchStart', start);
      for (const point of points) await touch('touchMove', point);
      await touch('touchEnd');
    });
  });

  test('a swipe begun as the row above goes deletes its own item', async ({ app, page }) => {
    await app.open('/items', { seed });
    const session = await page.context().newCDPSession(page);
    const touch = (type, ...touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints });
    async function drag(y) {
      await touch('touchStart', { x: 280, y });
      for (let x = 260; x > 60; x -= 40) await touch('touchMove', { x, y });
    }
    const [first, second] = [
      await rows(page).nth(1).boundingBox(),
      await rows(page).nth(2).boundingBox(),
    ];
    // The database answers late, so the first delete moves the rows in the middle of the second swipe.
    await page.evaluate(() => {
      const post = Worker.prototype.postMessage;
      const held = [];
      Worker.prototype.postMessage = function (...message) {
        held.push(() => post.apply(this, message));
      };
      window.release = () => {
        Worker.prototype.postMessage = post;
        held.forEach((send) => send());
      };
    });
    await drag(first.y + 20);
    await touch('touchEnd');
    await drag(second.y + 20);
    await page.evaluate(() => window.release());
    await expectRows(page, 'Scarf', 'Café jug', 'Atlas');
    await touch('touchEnd');
    await expectRows(page, 'Scarf', 'Atlas');
  });

  test('a swipe deletes, and Undo restores the item and its sum', async ({ app, page }) => {
    await app.open('/items', { seed });
    const { y } = await rows(page).nth(1).boundingBox();
    const session = await page.context().newCDPSession(page);
    const touch = (type, ...xs) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: xs.map((x) => ({ x, y: y + 20 })),
      });
    await touch('touchStart', 280);
    for (let x = 260; x > 60; x -= 20) await touch('touchMove', x);
    await touch('touchEnd');
    await expectRows(page, 'Scarf', 'Café jug', 'Atlas');
    await page.getByTestId('toast-undo').click();
    await expectRows(page, 'Scarf', 'Kite', 'Café jug', 'Atlas');
    await expectDays(page, 'Yesterday4 items');
  });
});

test('a swipe that cannot be stored puts the row back', async ({ app, page }) => {
  await app.open('/items', { seed });
  const row = rows(page).first();
  const place = await row.boundingBox();
  await app.setStorageFull(true);
  await dragByMouse(page, row, 200);
  await expect(page.getByTestId('toast')).toContainText('Not saved');
  await app.setStorageFull(false);
  await expect.poll(() => row.boundingBox()).toEqual(place);
  await dragByMouse(page, row, 200);
  await expectRows(page, 'Kite', 'Café jug', 'Atlas');
});

test('selected items are sorted or deleted together', async ({ app, page }) => {
  await app.open('/items', { seed });
  await page.getByTestId('selection-start').click();
  await page.getByRole('button', { name: 'Select all of Yesterday' }).click();
  await page.getByRole('checkbox', { name: /Scarf/ }).click();
  await expect(page.getByTestId('selection-count')).toHaveText('6 items selected');
  await expectAccessible(page);
  await page.getByTestId('selection-sort').click();
  await choice(page, 'Donated').click();
  await page.getByTestId('dialog-confirm').click();
  await expectRows(page, 'Donated', 'Donated', 'Kitchen · Donated', 'Books · Sold');

  await rows(page).first().click({ delay: 900 });
  await expect(page.getByTestId('selection-count')).toHaveText('2 items selected');
  await filterBy(page, 'outcome', 'Sold');
  await expectRows(page, 'Atlas');
  await rows(page).click();
  await page.getByTestId('selection-delete').click();
  await page.getByTestId('filter-clear').click();
  await expectRows(page, 'Scarf', 'Kite', 'Café jug');
});

test('a selection follows a change made elsewhere', async ({ app, page }) => {
  await app.open('/items', { seed });
  await page.getByTestId('selection-start').click();
  await page.getByRole('button', { name: 'Select all of Yesterday' }).click();
  await expect(page.getByTestId('selection-count')).toHaveText('4 items selected');
  await page.getByTestId('tab-home').click();
  await page.getByTestId('latest-row').filter({ hasText: 'Kite' }).click();
  await page.getByTestId('item-quantity').fill('٢٠');
  await page.getByTestId('item-save').click();
  await page.getByTestId('tab-items').click();
  await expect(page.getByTestId('selection-count')).toHaveText('23 items selected');
  await page.getByTestId('selection-delete').click();
  await expect(page.getByTestId('toast').filter({ hasText: '23 items deleted' })).toBeVisible();
});

test('a long scroll meets every item, draws few, and keeps its place', async ({ app, page }) => {
  const all = Array.from({ length: 300 }, (_, n) => ({
    name: `Thing ${n}.`,
    day: addDays('2027-01-06', -Math.floor(n / 25)),
  }));
  await app.open('/items', { seed: (seeded) => addItems(seeded, [...all].reverse()) });
  const list = page.getByTestId('item-list');
  const met = new Set();
  const sums = new Set();
  await expect
    .poll(
      async () => {
        const texts = await rows(page).allTextContents();
        expect(texts.length).toBeLessThanOrEqual(80);
        texts.forEach((text) => met.add(text.split('.')[0]));
        for (const heading of await shown(page, 'day-heading').allTextContents()) {
          sums.add(heading.replace(/^.*(2026|Jan|day)/, ''));
        }
        await list.evaluate((element) => (element.scrollTop += 700));
        return met.size;
      },
      { intervals: [50], timeout: 90_000 },
    )
    .toBe(300);
  expect([...met]).toEqual(all.map(({ name }) => name.slice(0, -1)));
  expect([...sums]).toEqual(['25 items']);

  await page.getByText('Thing 290.').click();
  await page.getByTestId('item-name').fill('Renamed');
  await page.getByTestId('item-save').click();
  await expect(list.getByText('Renamed')).toBeInViewport();

  await page.getByTestId('tab-items').click();
  await expect(list.getByText('Thing 0.')).toBeInViewport();
});

test('a day lists its items and offers to add to them', async ({ app, page }) => {
  await app.open('/items/group?day=2027-01-05', { seed });
  await expectRows(page, 'Kite', 'Café jug');
  await page.getByTestId('group-add').click();
  await expect(page).toHaveURL(/\/pile\?day=2027-01-05$/);

  await page.goto('/items/group?day=2027-02-30');
  await page.getByRole('button', { name: 'See all items' }).click();
  await expect(rows(page)).toHaveCount(4);
});

test('a sprint opens with all its items selected, drawn or not', async ({ app, page }) => {
  await app.open('/items/group?runId=sprint', {
    async seed(seeded) {
      const items = await addItems(seeded, Array(91).fill({}));
      const linked = items.slice(1).map((item) => ({ ...item, challengeRunId: 'sprint' }));
      await seeded.write(({ records }) => records.put('item', linked));
    },
  });
  await expect(page.getByTestId('selection-count')).toHaveText('90 items selected');
  await page.getByTestId('selection-sort').click();
  await choice(page, 'Recycled').click();
  await choice(page, 'Kids').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(shown(page, 'item-run')).toContainText('90 thingsKids · Recycled');
  expect(await app.rows('SELECT outcome, total FROM outcome_totals')).toEqual([
    { outcome: 'recycled', total: 90 },
    { outcome: 'undecided', total: 1 },
  ]);
});

test('scrolling back up a long list meets every item, also those logged meanwhile', async ({
  app,
  page,
}) => {
  const names = Array.from({ length: 360 }, (_, n) => `Thing ${n}`);
  await app.open('/items', {
    seed: (seeded) =>
      addItems(
        seeded,
        names.map((name) => ({ name, note: name, day: '2027-01-05' })),
      ),
  });
  const list = page.getByTestId('item-list');
  const met = new Set();
  async function scrollUntil(step, name) {
    await expect(async () => {
      const texts = await rows(page).allTextContents();
      texts.forEach((text) => met.add(/Thing \d+|Newest/.exec(text)[0]));
      // Later pages are read again just after an earlier one, so a gap between them must close.
      const numbers = texts.flatMap((text) => /Thing (\d+)/.exec(text)?.[1] ?? []).map(Number);
      expect(numbers.slice(1).filter((number, nth) => numbers[nth] - number === 2)).toEqual([]);
      await list.evaluate((element, by) => (element.scrollTop += by), step);
      expect(met).toContain(name);
    }).toPass({ intervals: [80], timeout: 90_000 });
  }
  await scrollUntil(900, 'Thing 0');

  await page.getByTestId('tab-home').click();
  await page.getByTestId('log-one').click();
  await page.getByTestId('toast-details').click();
  await page.getByTestId('item-name').fill('Newest');
  await page.getByTestId('item-save').click();
  await page.getByTestId('tab-items').click();
  met.clear();
  await scrollUntil(-700, 'Thing 350');
  expect(met).toContain('Newest');
  expect(names.slice(20).filter((name) => !met.has(name))).toEqual([]);
});
