import { addDays } from '@/domain/days';
import { addEntries } from '../../support/journalEntries';
import { addItems, setPremium } from '../../support/testApp';
import { expectAccessible } from '../axe';
import { expect, test } from '../fixtures';

async function seed(app) {
  await setPremium(app);
  await addItems(app, [{ quantity: 9, categoryId: 'category-kitchen' }]);
  await addEntries(app, [
    { id: 'main', text: 'The CAFÉ jug went.', mood: 5 },
    { day: '2027-01-05', text: 'The jug stays.', otherVersionOf: 'main' },
    ...Array.from({ length: 70 }, (_, index) => ({
      day: addDays('2026-12-31', -index),
      text: `Shelf ${index + 1}.`,
      mood: index === 60 ? 1 : 3,
    })),
  ]);
}

test('entries by month, with search, a mood filter and the way to the oldest', async ({
  app,
  page,
}) => {
  const rows = page.getByTestId('journal-row');
  await app.open('/journal', { seed });
  await expect(rows.first()).toContainText('9 items · Kitchen');
  await expect(rows.nth(1)).toContainText('Other version');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'January 2027',
    'December 2026',
  ]);
  await expect(page.getByTestId('journal-trend')).toHaveAccessibleName(/Okay, Great$/);

  await page.getByTestId('journal-search').pressSequentially('cafe');
  await expect(rows).toHaveText([/The CAFÉ jug went/]);
  await page.getByRole('radio', { name: 'Rough' }).click();
  await expect(page.getByText('No entries match')).toBeVisible();
  await page.getByRole('button', { name: 'Clear search' }).click();
  await expect(rows).toHaveText([/Shelf 61\./]);
  await page.getByRole('radio', { name: 'Rough' }).click();

  await expect(async () => {
    await page.getByTestId('journal-list').evaluate((list) => (list.scrollTop += 3000));
    await expect(rows.last()).toContainText('Shelf 70.', { timeout: 300 });
  }).toPass({ intervals: [100] });
});

test('the list and the editor pass axe, and a link to nothing says so', async ({ app, page }) => {
  await app.open('/journal', { seed });
  await page.getByTestId('journal-trend').waitFor();
  await expectAccessible(page);
  await page.getByTestId('journal-row').first().click();
  await page.getByTestId('journal-items').waitFor();
  await expectAccessible(page);

  await page.goto('/journal/entry?id=nothing');
  await expect(page.getByText('This entry is no longer here')).toBeVisible();
  await page.getByRole('button', { name: 'Open the journal' }).click();
  await expect(page).toHaveURL('/journal');
});
