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
  await expect(rows.first()).toContainText('9 things · Kitchen');
  await expect(rows.nth(1)).toContainText('Other version');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'January 2027',
    'December 2026',
  ]);

  await page.getByTestId('journal-search').pressSequentially('cafe');
  await expect(rows).toHaveText([/The CAFÉ jug went/]);
  await page.getByTestId('journal-moods').click();
  await expect(page.getByTestId('journal-trend')).toHaveAccessibleName(/Okay, Great$/);
  await page.getByRole('radio', { name: 'Rough' }).click();
  await expect(page.getByText('No entries match')).toBeVisible();
  await page.getByRole('button', { name: 'Clear search' }).click();
  await expect(rows).toHaveText([/Shelf 61\./]);
  await page.getByTestId('journal-moods').click();
  await page.getByRole('radio', { name: 'Rough' }).click();

  await expect(async () => {
    await page.getByTestId('journal-list').evaluate((list) => (list.scrollTop += 3000));
    await expect(rows.last()).toContainText('Shelf 70.', { timeout: 300 });
  }).toPass({ intervals: [100] });
});

test('the list and a page pass axe, pages turn, a dead link says so, and a tablet shows both', async ({
  app,
  page,
}) => {
  await app.open('/journal', { seed });
  await page.getByTestId('journal-open-calendar').click();
  await page.getByTestId('journal-calendar').waitFor();
  await expectAccessible(page);
  await page.getByTestId('journal-row').first().click();
  await page.getByTestId('journal-items').waitFor();
  await expectAccessible(page);

  const text = page.getByTestId('journal-text');
  await expect(text).not.toBeFocused();
  await page.getByTestId('journal-earlier-entry').click();
  await expect(text).toHaveValue('The jug stays.');

  await page.goto('/journal/entry?id=nothing');
  await expect(page.getByText('This entry is no longer here')).toBeVisible();
  await page.getByRole('button', { name: 'Open the journal' }).click();
  await expect(page).toHaveURL('/journal');

  await page.setViewportSize({ width: 1024, height: 768 });
  await expect(text).toHaveValue('The CAFÉ jug went.');
  const row = page.getByTestId('journal-row').nth(2);
  await row.click();
  await expect(text).toHaveValue('Shelf 1.');
  await text.fill('Written beside the list.');
  await expect(row).toContainText('Written beside the list.');
  await page.getByTestId('journal-menu').click();
  await page.getByTestId('journal-delete').click();
  await expect(text).toHaveValue('The CAFÉ jug went.');
});

test('the calendar jumps to a day and starts an entry on another', async ({ app, page }) => {
  const rows = page.getByTestId('journal-row');
  const calendar = page.getByTestId('journal-open-calendar');
  await app.open('/journal', {
    async seed(seeded) {
      await seed(seeded);
      await addEntries(seeded, [{ day: '2026-01-06', text: 'Opened the hall cupboard.' }]);
    },
  });
  await expect(page.getByTestId('journal-year-ago')).toContainText('Opened the hall cupboard.');
  await calendar.click();
  await expect(page.getByTestId('journal-calendar-2027-01-06')).toHaveAccessibleName(/Great$/);
  await expect(page.getByTestId('journal-calendar-2027-01-07')).toBeDisabled();
  await page.getByRole('button', { name: 'Earlier month' }).click();
  await page.getByTestId('journal-calendar-2026-12-02').click();
  await expect(rows.first()).toContainText('Shelf 30.');
  await page.getByTestId('journal-later').click();
  await expect(rows.first()).toContainText('Shelf 29.');

  await calendar.click();
  await page.getByRole('button', { name: 'A year earlier' }).click();
  await page.getByTestId('journal-calendar-2025-12-24').click();
  await page.getByTestId('journal-text').fill('The loft, at last.');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(rows.first()).toContainText('The loft, at last.');
  await page.getByTestId('journal-new').click();
  await page.getByTestId('journal-text').fill('Written after a jump.');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(rows.first()).toContainText('Written after a jump.');

  await page.setViewportSize({ width: 320, height: 568 });
  await calendar.click();
  const dayWidth = async () =>
    (await page.getByTestId('journal-calendar-2027-01-05').boundingBox()).width;
  await expect.poll(dayWidth).toBeCloseTo(44, 0);
  expect(await app.rows("SELECT day FROM journal WHERE text LIKE 'The loft%'")).toEqual([
    { day: '2025-12-24' },
  ]);
});
