import { expect, test } from '../fixtures';

const back = (page) => page.getByRole('button', { name: 'Back', exact: true }).click();

test('buying returns to what was being tried, and Restore works after a reinstall', async ({
  app,
  page,
}) => {
  await app.open('/journal');
  await expect(page.getByTestId('offer-journal')).toContainText('Write about letting go');
  await page.getByTestId('journal-new').click();
  await expect(page.getByText('nothing is charged')).toBeVisible();
  await page.getByTestId('upgrade-buy').click();
  await page.getByTestId('journal-text').fill('Unlocked');
  await page.goBack();
  await expect(page.getByTestId('journal-row')).toContainText('Unlocked');

  // An empty database, and the same store account.
  await app.open('/journal', { seed: () => {} });
  await page.getByTestId('journal-new').click();
  await page.getByTestId('upgrade-restore').click();
  await expect(page.getByTestId('journal-text')).toBeEditable();
});

test('backing out drops what was being tried, and Restore grants nothing unbought', async ({
  app,
  page,
}) => {
  await app.open('/journal');
  await page.getByTestId('journal-new').click();
  await page.getByTestId('upgrade-restore').click();
  await expect(page.getByTestId('upgrade-message')).toContainText('No earlier purchase');
  await back(page);
  await page.getByTestId('offer-journal').click();
  await page.getByTestId('upgrade-buy').click();
  await expect(page.getByRole('button', { name: 'Write your first entry' })).toBeVisible();
  await expect(page).toHaveURL('/journal');
});

test('filled-in text waits behind the offer, and entries are read-only once premium is lost', async ({
  app,
  page,
}) => {
  const text = page.getByTestId('journal-text');
  await app.open('/journal/entry?text=14%20items');
  await page.getByTestId('offer-journal').click();
  await page.getByTestId('upgrade-buy').click();
  await page.getByTestId('journal-keep').click();
  await expect(page.getByTestId('journal-status')).toHaveText('Saved');

  await page.goto('/upgrade');
  await page.getByTestId('upgrade-give-back').click();
  await page.getByTestId('upgrade-buy').waitFor();
  await page.goto('/journal');
  await page.getByTestId('journal-row').click();
  await expect(text).toHaveValue('14 items');
  await expect(text).not.toBeEditable();

  await page.getByRole('button', { name: 'See premium' }).click();
  await page.getByTestId('upgrade-buy').click();
  await expect(text).toBeEditable();
});
