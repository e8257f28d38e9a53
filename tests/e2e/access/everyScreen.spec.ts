import { everyPath, LIVED_IN_NOW, livedIn } from '../../support/livedIn';
import { seriousFaults } from '../axe';
import { drawn, expect, test } from '../fixtures';

test.describe.configure({ timeout: 300_000 });

const SMALL = { width: 320, height: 568 };
const NO_IDS = { sprintId: 'none', itemId: 'none', entryId: 'none' };

/** Opens every screen in turn, and gathers what `inspect` finds wrong with each. */
async function faultsOn(app, page, { full }, inspect) {
  let ids = NO_IDS;
  const seed = full ? async (seeded) => (ids = await livedIn(seeded)) : undefined;
  await app.open('/', { now: LIVED_IN_NOW, seed });
  const faults = [];
  for (const path of everyPath(ids)) {
    await app.open(path, { now: LIVED_IN_NOW });
    await settled(page);
    faults.push(...(await inspect()).map((fault) => `${path}: ${fault}`));
  }
  return faults;
}

/** Waits for the fonts, and for the page to have stopped growing. */
const settled = (page) =>
  page.evaluate(async () => {
    await document.fonts.ready;
    for (let size = 0; size !== document.querySelectorAll('*').length;) {
      size = document.querySelectorAll('*').length;
      await new Promise((resolve) => setTimeout(resolve, 300));
    }
  });

/** Runs in the page: text that is cut off by its own box or runs past the side of the window. */
function clippedText() {
  const texts = [...document.querySelectorAll('#root [dir="auto"]')].filter(
    (node) =>
      node.checkVisibility() &&
      /\w/.test(node.textContent) &&
      !node.closest('[aria-hidden="true"]'),
  );
  const isClipped = (node) => {
    const { left, right } = node.getBoundingClientRect();
    return left < -1 || right > innerWidth + 1 || node.scrollWidth > node.clientWidth + 1;
  };
  return texts.filter(isClipped).map((node) => node.textContent);
}

/** Runs in the page: what the Tab key would stop at though it is hidden from a screen reader. */
const hiddenTabStops = () =>
  [...document.querySelectorAll('[aria-hidden="true"] [tabindex="0"]')]
    .filter((node) => node.checkVisibility() && !node.closest('[inert]'))
    .map((node) => `hidden tab stop: ${node.outerHTML.slice(0, 80)}`);

for (const full of [true, false]) {
  const data = full ? 'full' : 'empty';

  // Opening a screen costs as much as checking it, so each visit makes all the checks that it can.
  test(`axe finds nothing serious, and no text is clipped at 320x568: ${data}`, async ({
    app,
    page,
    viewport,
  }) => {
    async function inspect() {
      const faults = await page.evaluate(hiddenTabStops);
      for (const colorScheme of full ? ['dark', 'light'] : ['light']) {
        await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
        await drawn(page);
        faults.push(...(await seriousFaults(page)).map((fault) => `${colorScheme}: ${fault}`));
      }
      await page.setViewportSize(SMALL);
      await drawn(page);
      faults.push(...(await page.evaluate(clippedText)));
      await page.setViewportSize(viewport);
      return faults;
    }
    expect(await faultsOn(app, page, { full }, inspect)).toEqual([]);
  });

  test(`no doubled text is clipped at 320x568: ${data}`, async ({ app, page, context }) => {
    await page.setViewportSize(SMALL);
    const cdp = await context.newCDPSession(page);
    await cdp.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
    expect(await faultsOn(app, page, { full }, () => page.evaluate(clippedText))).toEqual([]);
  });
}

test('with large text, Home fits a game’s caption and keeps a failure clear of the +1', async ({
  app,
  page,
  context,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await (
    await context.newCDPSession(page)
  ).send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  const seed = (seeded) => livedIn(seeded, { earlierItems: 0, sprinting: false });
  await app.open('/', { now: LIVED_IN_NOW, seed });
  await settled(page);
  expect(await page.evaluate(clippedText)).toEqual([]);
  await app.setStorageFull(true);
  await app.tap();
  await page.getByTestId('toast-retry').waitFor();
  const button = await page.getByTestId('log-one').boundingBox();
  expect((await page.getByTestId('toast').boundingBox()).y).toBeGreaterThan(
    button.y + button.height,
  );
});

test('an item can be logged, sorted and reached by keyboard alone', async ({ app, page }) => {
  async function tabTo(locator, key) {
    await locator.waitFor();
    for (let step = 0; step < 40; step++) {
      if (await locator.evaluate((node) => node === document.activeElement))
        return page.keyboard.press(key);
      await page.keyboard.press('Tab');
    }
    throw new Error('The keyboard never reached it');
  }
  await app.open();
  await tabTo(page.getByTestId('tap-details'), 'Enter');
  await tabTo(page.getByRole('radio', { name: 'Sold' }), 'Space');
  await tabTo(page.getByTestId('tap-details-done'), 'Enter');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await tabTo(page.getByTestId('log-one'), 'Space');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('total-today')).toHaveText('2');
  await page.keyboard.press('Shift+Tab');
  await expect(page.getByTestId('tap-details')).toBeFocused();
  await tabTo(page.getByTestId('add-pile'), 'Enter');
  await tabTo(page.getByTestId('back'), 'Enter');
  await expect(page.getByTestId('add-pile')).toBeFocused();
  await tabTo(page.getByTestId('tab-insights'), 'Enter');
  await expect(page.getByTestId('outcome-total-sold')).toHaveText('2');
});
