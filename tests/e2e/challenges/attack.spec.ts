import { logItem } from '@/application/logging/commands';
import { deleteRecords } from '@/application/records';
import { attackKitchen, KITCHEN } from '../../support/challenges';
import { expect, test } from '../fixtures';
import { waitForWrites } from './helpers';

test('a plan is checked at each field, then played to a win', async ({ app, page }) => {
  await app.open('/challenges/attack');
  await page.getByTestId('attack-target').fill('201');
  await page.getByRole('radio', { name: 'Pick a date' }).click();
  await page.getByTestId('attack-deadline').fill('2027-01-05');
  await page.getByTestId('challenge-start').click();
  const form = page.getByRole('main');
  await expect(form.getByText('Choose a category to attack.')).toBeVisible();
  await expect(form.getByText('Enter a whole number from 5 to 200.')).toBeVisible();
  await expect(form.getByText('That date has passed.')).toBeVisible();

  await page.getByRole('radio', { name: 'Kitchen' }).click();
  await page.getByTestId('attack-target').fill('5');
  await page.getByTestId('attack-deadline').fill('2027-01-07');
  await expect(page.getByText('About 3 a day gets you there.')).toBeVisible();
  await page.getByTestId('challenge-start').click();
  await app.tap(4);
  await expect(page.getByTestId('run-headline')).toHaveText('1 to go');
  await app.tap();
  await expect(page.getByTestId('summary-count')).toHaveText('5');

  await page.getByTestId('toast-undo').click();
  await expect(page.getByTestId('run-headline')).toHaveText('1 to go');
  await app.tap();
  await page.getByTestId('summary-done').click();
  await page.getByTestId('past').click();
  await expect(page.getByTestId('past-run')).toContainText('5 of 5 items · Completed');
  await waitForWrites(page);
  expect(await app.rows('SELECT closedDay, categoryName FROM runs')).toEqual([
    { closedDay: '2027-01-06', categoryName: 'Kitchen' },
  ]);
});

test('a lost attack is shown once, and an item dated in time still wins it', async ({
  app,
  page,
}) => {
  await app.open('/challenges', {
    async seed(seeded) {
      await attackKitchen(seeded, 5, '2027-01-06');
      await logItem(seeded, { quantity: 4, categoryId: KITCHEN });
    },
  });
  await expect(page.getByTestId('running-categoryAttack')).toContainText('4 of 5 · last day');
  await app.setTime('2027-01-07T08:00');
  await expect(page.getByTestId('summary-verdict')).toContainText('Time ran out');
  await page.getByTestId('summary-done').click();
  await page.getByTestId('past').click();
  await page.getByTestId('past-run').click();
  await page.getByTestId('attack-repair').click();
  await page.getByTestId('item-save').click();
  await expect(page.getByTestId('summary-verdict')).toContainText('Completed');
});

test('an attack whose category is gone reads as abandoned', async ({ app, page }) => {
  await app.open('/challenges', {
    async seed(seeded) {
      await attackKitchen(seeded);
      await logItem(seeded, { quantity: 2, categoryId: KITCHEN });
      await deleteRecords(seeded, 'category', [KITCHEN]);
    },
  });
  await page.getByTestId('past').click();
  await expect(page.getByTestId('past-run')).toContainText(
    'Kitchen attack2 of 5 items · Stopped early',
  );
  await page.goBack();
  await expect(page.getByTestId('start-categoryAttack')).toBeVisible();
});
