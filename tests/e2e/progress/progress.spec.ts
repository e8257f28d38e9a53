import { readFileSync } from 'node:fs';
import { saveGoal } from '@/application/progress/commands';
import { editRecords } from '@/application/records';
import { KITCHEN } from '../../support/challenges';
import { addItems } from '../../support/testApp';
import { expectAccessible } from '../axe';
import { expect, test } from '../fixtures';

const HISTORY = [
  { day: '2026-12-20', quantity: 30, name: 'Jam jars', categoryId: KITCHEN },
  { day: '2026-12-21', quantity: 80 },
  { day: '2026-12-22', quantity: 1 },
  { day: '2027-01-05', quantity: 88 },
];

test('a tap finishes a sheet, which joins the wall and opens with its items', async ({
  app,
  page,
}) => {
  const screens = new Promise((resolve) => void page.route(/screens-/, resolve, { times: 1 }));
  await app.open('/', { seed: (a) => addItems(a, HISTORY) });
  await expect(page.getByTestId('mosaic')).toContainText('Your 2nd hundred');
  const button = await page.getByTestId('log-one').boundingBox();
  await app.tap();
  await expect(page.getByTestId('sheet-name')).toHaveText('2nd hundred, done');
  // The celebration waits for its banner, however long that takes to load.
  await page.clock.fastForward(4000);
  await (await screens).continue();
  await expect(page.locator('body > [aria-live]')).toHaveText('2nd hundred, done');
  expect(await page.getByTestId('log-one').boundingBox()).toEqual(button);
  await app.tap();
  await expect(page.getByTestId('ring-target')).toHaveText('49 more to reach 250');
  await expect(page.getByTestId('mosaic')).toContainText('Your 3rd hundred');

  await page.getByTestId('mosaic').click();
  await expect(page.getByTestId('period-total')).toHaveText('90');
  await page.getByTestId('period-all').click();
  await expect(page.getByTestId('streak-best')).toHaveText('3');
  await expect(page.getByTestId('best-day')).toHaveText('88');
  await expect(page.getByTestId('milestone-row').first()).toContainText('100 things21 Dec');
  await expect(page.getByTestId('category-strip')).toHaveText(['Kitchen 30', 'Uncategorised 171']);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Your 1st hundred' }).press('Enter');
  await expect(page.getByTestId('sheet-large')).toContainText('20 Dec to 21 Dec 2026');
  await expect(page.getByTestId('sheet-item')).toContainText(['Jam jars ×30Kitchen', '70 things']);
  await expectAccessible(page);
});

test('a starting count and a one-tap goal fill the wall, and its picture downloads', async ({
  app,
  page,
}) => {
  await app.open('/progress/start', { now: '2027-04-10T10:00' });
  await page.getByTestId('start-count').fill('6.5');
  await page.getByTestId('start-save').click();
  await expect(page.getByRole('main').getByText(/Enter a whole number/)).toBeVisible();
  await page.getByTestId('start-count').fill('600');
  await page.getByTestId('start-save').click();
  await page.getByTestId('goal-offer-open').click();
  await page.getByTestId('goal-preset-year').click();
  await app.tap(5);
  await expect(page.getByTestId('ring-target')).toHaveText('1 more for today’s share');
  await expect(page.getByTestId('goal-offer')).toHaveCount(0);
  await app.tap(3);

  await page.getByTestId('mosaic').click();
  await expect(page.getByTestId('wall')).toContainText(/608\s*of 2,027/);
  await expect(page.getByTestId('goal-pace')).toHaveText('2 ahead · 6 a day, from 10 April');
  await expect(page.getByTestId('wall')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('pace-mark')).toBeVisible();
  await page.getByTestId('share-picture').click();
  await expect(page.getByTestId('picture')).toHaveAccessibleName(
    '2,027 in 2027 608 things I have let go 1 Jan to 10 Apr 2027',
  );
  const downloading = page.waitForEvent('download');
  await page.getByTestId('share-save').click();
  const png = readFileSync(await (await downloading).path());
  expect([png.toString('latin1', 1, 4), png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([
    'PNG',
    1440,
    1920,
  ]);

  await page.evaluate(() => (HTMLCanvasElement.prototype.toBlob = (done) => done(null)));
  await page.getByTestId('share-save').click();
  await expect(page.getByRole('main').getByText(/could not draw it/)).toBeVisible();
});

test('a goal of a million fits the screen, zooms in to a sheet, and can be re-paced', async ({
  app,
  page,
}) => {
  await app.open('/progress', {
    seed: async (a) => {
      await addItems(a, HISTORY);
      await saveGoal(a, { target: 1_000_000, startDay: '2026-12-01', endDay: '2027-12-31' });
      await editRecords(a, 'goal', ['goal-1000000-2026-12-01-2027-12-31'], () => ({
        paceDay: '2026-12-01',
      }));
    },
  });
  await expect(page.getByTestId('wall')).toBeInViewport({ ratio: 1 });
  await page.getByTestId('goal-keep-rate').click();
  await expect(page.getByTestId('goal-pace')).toContainText('Right on pace');
  await page.getByRole('button', { name: 'Things 1 to 100,000' }).click();
  await page.getByRole('button', { name: 'Your 2nd hundred' }).click();
  await expect(page.getByTestId('sheet-large').last()).toContainText(/99\s*of 100/);
});

test('changing only the end of an ended goal makes the same goal longer', async ({ app, page }) => {
  await app.open('/challenges/past', {
    now: '2027-01-20T10:00',
    seed: (a) => saveGoal(a, { target: 100, startDay: '2027-01-06', endDay: '2027-01-15' }),
  });
  for (const id of ['past-goal', 'goal-menu', 'goal-change']) await page.getByTestId(id).click();
  await page.getByLabel('Until').fill('2027-02-28');
  await page.getByTestId('goal-save').click();
  await expect(page.getByText('Nothing has ended yet')).toBeVisible();
  expect(await app.rows('SELECT target, startDay, endDay FROM goals')).toEqual([
    { target: 100, startDay: '2027-01-06', endDay: '2027-02-28' },
  ]);
});

test('a pile’s cheer shows on Home and stays there, and a goal opens its own hundred', async ({
  app,
  page,
}) => {
  await app.open('/', {
    seed: async (a) => {
      await addItems(a, HISTORY);
      await saveGoal(a, { target: 100, startDay: '2027-01-06', endDay: '2027-01-31' });
    },
  });
  await page.getByTestId('add-pile').click();
  await page.getByTestId('pile-quantity').fill('60');
  await page.getByTestId('pile-save').click();
  await page.getByTestId('pile-save').waitFor({ state: 'detached' });
  await expect(page.getByTestId('milestone')).toContainText('250 things');
  await page.getByTestId('mosaic').press('Enter');
  await page.getByTestId('share-picture').waitFor();
  expect(await page.getByTestId('milestone').count()).toBe(0);
  await expect(page.getByTestId('sheet')).toHaveCount(1);
  await page.getByRole('button', { name: 'Goal’s 1st hundred' }).click();
  await expect(page.getByTestId('sheet-item')).toContainText(['60 things']);
});
