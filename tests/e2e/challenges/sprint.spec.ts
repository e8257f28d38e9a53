import { closeRun, startSprint } from '@/application/challenges/commands';
import { logItem } from '@/application/logging/commands';
import { editRecords } from '@/application/records';
import { at, finishSprint } from '../../support/challenges';
import { setPremium } from '../../support/testApp';
import { expect, test } from '../fixtures';
import { waitForWrites } from './helpers';

const sprintOf = async (app, quantity) => {
  const run = await startSprint(app);
  await logItem(app, { quantity });
  return run;
};

test('four items, then eleven minutes away: the summary shows 4, once', async ({ app, page }) => {
  await app.open('/challenges/sprint');
  await page.getByTestId('challenge-start').dblclick();
  await expect(page.getByTestId('sprint-time')).toHaveText(/^(10:00|9:\d\d)$/);
  await app.tap(5);
  await page.getByTestId('sprint-undo').click();
  await expect(page.getByTestId('sprint-count')).toHaveText('4');

  await app.setTime('2027-01-06T10:12');
  await expect(page.getByTestId('summary-count')).toHaveText('4');
  await expect(page.getByText('0.4')).toBeVisible();
  await expect(page.getByTestId('summary-sort')).toContainText('Sort these 4 items');
  await page.reload();
  await expect(page.getByTestId('summary-count')).toHaveText('4');

  await page.getByTestId('summary-done').dblclick();
  await page.getByTestId('tab-challenges').click();
  await expect(page.getByTestId('start-sprint')).toContainText('Your best is 4');
  await page.getByTestId('past').click();
  await expect(page.getByTestId('past-run')).toContainText('4 items · Completed');
  await waitForWrites(page);
  expect(await app.rows('SELECT closedDay, endsAt - startedAt AS ms FROM runs')).toEqual([
    { closedDay: '2027-01-06', ms: 600_000 },
  ]);
});

test('a sprint that ended while the app was closed is summed up on opening', async ({
  app,
  page,
}) => {
  await app.open('/challenges/sprint', {
    async seed(seeded) {
      await setPremium(seeded);
      const first = await at(seeded, '2027-01-04T10:00', () => sprintOf(seeded, 7));
      await closeRun(seeded, first.id);
      await at(seeded, '2027-01-05T10:00', () => sprintOf(seeded, 9));
    },
  });
  await expect(page.getByTestId('summary-count')).toHaveText('9');
  await expect(page.getByText('Your best yet, by 2')).toBeVisible();
  await page.getByTestId('summary-sort').click();
  await expect(page.getByTestId('item-row')).toHaveText(/×9/);
  await page.goBack();
  await page.getByTestId('challenge-write').click();
  await expect(page.getByTestId('journal-text')).toHaveValue(
    /^10-Minute Sprint: 9 items\. Completed\./,
  );
});

test('the summary waits for a form to be left, and Back leaves the run open', async ({
  app,
  page,
}) => {
  await app.open('/', { seed: (seeded) => sprintOf(seeded, 2) });
  await expect(page.getByText('2 things this sprint')).toBeVisible();
  await app.tap();
  await page.getByTestId('toast-details').click();
  await page.getByTestId('item-name').waitFor();
  await app.setTime('2027-01-06T10:11');
  await page.waitForTimeout(2500);
  await expect(page.getByTestId('summary-count')).toHaveCount(0);

  await page.getByTestId('back').click();
  await expect(page.getByTestId('summary-count')).toHaveText('3');
  await page.goBack();
  await page.getByTestId('tab-challenges').click();
  await expect(page.getByTestId('start-sprint')).toContainText('Your best is 3');
  expect(await app.rows('SELECT closedAt FROM runs')).toEqual([{ closedAt: null }]);
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('the toast leaves the +1 alone, and late taps leave the summary', async ({ app, page }) => {
    await app.open('/challenges/sprint', { seed: startSprint });
    const button = page.getByTestId('log-one');
    await expect.poll(async () => (await button.boundingBox()).width).toBeGreaterThan(170);
    const box = await button.boundingBox();
    await app.tap();
    const toast = await page.getByTestId('toast').boundingBox();
    expect(await button.boundingBox()).toEqual(box);
    expect(toast.y).toBeGreaterThan(box.y + box.height);

    await app.setTime('2027-01-06T10:09:58');
    const tapLow = async () => {
      await page.mouse.click(box.x + box.width / 2, box.y + box.height * 0.75, { delay: 40 });
      await page.waitForTimeout(260);
    };
    while (!page.url().includes('summary')) await tapLow();
    for (let tap = 0; tap < 8; tap++) await tapLow();
    await expect(page.getByTestId('summary-count')).toBeVisible();
  });

  test('late taps leave a summary that opened under the finger', async ({ app, page }) => {
    await app.open('/challenges/sprint', { seed: (seeded) => sprintOf(seeded, 1) });
    const button = page.getByTestId('log-one');
    await expect.poll(async () => (await button.boundingBox()).width).toBeGreaterThan(170);
    const box = await button.boundingBox();
    const low = [box.x + box.width / 2, box.y + box.height * 0.75];
    await page.mouse.move(...low);
    await page.mouse.down();
    await app.setTime('2027-01-06T10:10:01');
    await page.waitForURL(/summary/);
    await page.mouse.up();
    await page.mouse.click(...low);
    await page.waitForTimeout(500);
    await expect(page).toHaveURL(/summary/);
  });
});

test('giving up asks first and keeps the items', async ({ app, page }) => {
  await app.open('/challenges/sprint', { seed: (seeded) => sprintOf(seeded, 2) });
  await page.getByTestId('challenge-menu').click();
  await page.getByTestId('challenge-stop').click();
  await page.getByTestId('dialog-cancel').click();
  await expect(page.getByTestId('sprint-count')).toHaveText('2');
  await page.getByTestId('challenge-menu').click();
  await page.getByTestId('challenge-stop').click();
  await page.getByTestId('dialog-confirm').click();
  await page.getByTestId('challenge-start').waitFor();
  expect(
    await app.rows('SELECT closedDay, (SELECT sum(total) FROM day_totals) AS total FROM runs'),
  ).toEqual([{ closedDay: '2027-01-06', total: 2 }]);
});

test('a past sprint follows its items, goes again, and can be removed', async ({ app, page }) => {
  await app.open('/challenges', {
    async seed(seeded) {
      await finishSprint(seeded, '2027-01-04T10:00', 12);
      await finishSprint(seeded, '2027-01-05T10:00', 2, 55);
      const pile = seeded.liveState.getState().tally.latest.find(({ quantity }) => quantity === 55);
      await editRecords(seeded, 'item', [pile.id], () => ({ quantity: 5 }));
    },
  });
  await page.getByTestId('past').click();
  await page.getByTestId('past-run').first().click();
  await expect(page.getByTestId('summary-count')).toHaveText('7');
  await expect(page.getByTestId('summary-sort')).toContainText('Sort these 7 items');
  await expect(page.getByText('12Personal best')).toBeVisible();
  await expect(page.getByTestId('run-history').getByRole('img')).toHaveText([/^12/, /^7/]);

  await page.getByTestId('summary-menu').click();
  await page.getByTestId('summary-remove').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('past-run')).toHaveText([/12 items/]);
  await page.getByTestId('past-run').click();
  await page.getByTestId('summary-again').click();
  await expect(page.getByTestId('sprint-count')).toHaveText('0');
  expect(await app.rows('SELECT sum(total) AS total FROM day_totals')).toEqual([{ total: 19 }]);
});
