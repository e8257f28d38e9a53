import { addItems } from '../../support/testApp';
import { expect, test } from '../fixtures';

test.use({ hasTouch: true });

async function centreOf(locator) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** A double tap, with the clock stopped so that it is one on a slow machine too. */
async function doubleTap(page, locator) {
  const { x, y } = await centreOf(locator);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
  await page.mouse.click(x, y);
  await expect(locator).toHaveCount(0);
  await page.mouse.click(x, y);
  await page.clock.resume();
}

test('two thumbs that overlap log two, and a drag logs none', async ({ app, page, context }) => {
  await app.open();
  const { x, y } = await centreOf(page.getByTestId('log-one'));
  const [left, right] = [
    { x: x - 30, y, id: 1 },
    { x: x + 30, y, id: 2 },
  ];
  const cdp = await context.newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
  await Promise.all([
    touch('touchStart', left),
    touch('touchStart', left, right),
    touch('touchEnd', left),
    touch('touchEnd'),
  ]);
  await expect(page.getByTestId('total-all')).toHaveText('2');
  await Promise.all([
    touch('touchStart', left),
    touch('touchMove', { ...left, y: y - 60 }),
    touch('touchEnd'),
  ]);
  await page.getByTestId('log-one').tap();
  await expect(page.getByTestId('total-all')).toHaveText('3');
});

test('lifting the finger after a long press chooses nothing in the form', async ({
  app,
  page,
  context,
}) => {
  await app.open();
  const cdp = await context.newCDPSession(page);
  const touchPoints = [await centreOf(page.getByTestId('log-one'))];
  await cdp.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  await page.getByTestId('item-name').waitFor();
  await cdp.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await page.getByTestId('back').click();
  await expect(page.getByTestId('log-one')).toBeVisible();
  await expect(page.getByTestId('total-all')).toHaveText('0');
});

test('a double tap on Done does not reach the tab under the sheet', async ({ app, page }) => {
  await app.open();
  await page.getByTestId('tap-details').click();
  await doubleTap(page, page.getByTestId('tap-details-done'));
  await expect(page.getByTestId('tab-home')).toHaveAttribute('aria-selected', 'true');
});

test('a double tap on Undo touches no other item', async ({ app, page }) => {
  const names = ['A', 'B', 'C', 'D', 'E'];
  await app.open('/', {
    seed: (a) =>
      addItems(
        a,
        names.map((name) => ({ name })),
      ),
  });
  await app.tap(2);
  await doubleTap(page, page.getByTestId('toast-undo'));
  await expect(page.getByTestId('total-all')).toHaveText('6');
  await expect(page.getByTestId('item-save')).toHaveCount(0);
});

test('a double tap that opens a form does not press its Save', async ({ app, page }) => {
  await app.open('/items/group?day=2027-01-05');
  const { x, y } = await centreOf(page.getByTestId('group-add'));
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
  await page.mouse.click(x, y);
  await page.getByTestId('pile-save').waitFor();
  await page.mouse.click(x, y);
  await page.clock.resume();
  expect(await app.rows('SELECT id FROM items')).toEqual([]);
});
