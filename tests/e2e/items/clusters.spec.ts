import { createLabel } from '@/application/catalog/commands';
import { addItems } from '../../support/testApp';
import { expectAccessible } from '../axe';
import { expect, test } from '../fixtures';
import { choice, shown } from './helpers';

/** Fourteen taps from 8:31 to 8:49. */
async function seed(app) {
  await createLabel(app, 'tag', { name: 'Garage', color: '#827870' });
  for (const [time, count] of [
    ['08:31', 9],
    ['08:49', 5],
  ]) {
    app.clock.set(`2027-01-06T${time}`);
    await addItems(app, Array(count).fill({}));
  }
}

test('taps are one row in Items, which opens, sorts and deletes as one', async ({ app, page }) => {
  await app.open('/items', { seed });
  const [cluster, rows] = [shown(page, 'item-run'), shown(page, 'item-row')];
  await expect(cluster).toHaveAccessibleName(/^14 things, 0?8:31 to 0?8:49$/);
  await expect(rows).toHaveCount(0);
  await expectAccessible(page);

  await page.getByTestId('run-sort').click();
  await choice(page, 'Kitchen').click();
  await page.getByRole('checkbox', { name: 'Garage' }).click();
  await choice(page, 'Yesterday').click();
  await expectAccessible(page);
  await page.getByTestId('dialog-confirm').click();
  await expect(cluster).toHaveAccessibleName(/^14 things, Kitchen, .*, Garage$/);
  await expect(shown(page, 'day-heading')).toContainText('Yesterday14 items');
  await page.getByTestId('toast-undo').click();
  await expect(shown(page, 'day-heading')).toContainText('Today14 items');

  await cluster.press('Enter');
  await expect(cluster).toHaveAttribute('aria-expanded', 'true');
  await expect(cluster).toBeFocused();
  await expect(rows).toHaveCount(14);
  await expectAccessible(page);
  await page.getByTestId('run-delete').click();
  await expect(page.getByText('Nothing logged yet')).toBeVisible();
  await page.getByTestId('toast-undo').click();
  await cluster.click();
  await expect(rows).toHaveCount(0);

  await cluster.click({ delay: 900 });
  await expect(page.getByTestId('selection-count')).toHaveText('14 items selected');
  await page.getByRole('button', { name: 'Show each of them' }).click();
  await rows.first().click();
  await expect(cluster).toHaveAttribute('aria-checked', 'mixed');
});

test('under Latest they open to a list that deletes them as one', async ({ app, page }) => {
  await app.open('/', { seed });
  await expect(page.getByRole('button', { name: /^Delete/ })).toHaveCount(0);
  await shown(page, 'latest-row').click();
  await expect(shown(page, 'item-row')).toHaveCount(14);
  await page.getByTestId('run-delete').click();
  await expect(page.getByTestId('total-all')).toHaveText('0');
  await page.getByTestId('toast-undo').click();
  await expect(shown(page, 'latest-row')).toContainText('14 things');
});

test('deep in an opened cluster few rows are drawn, and an edit keeps the place', async ({
  app,
  page,
}) => {
  await app.open('/items', { seed: (seeded) => addItems(seeded, Array(5000).fill({})) });
  const [list, rows] = [page.getByTestId('item-list'), shown(page, 'item-row')];
  await expect(shown(page, 'item-run')).toContainText('5,000 things');
  await shown(page, 'item-run').click();
  await expect
    .poll(() => list.evaluate((element) => (element.scrollTop += 900) && element.scrollTop), {
      intervals: [80],
      timeout: 90_000,
    })
    .toBeGreaterThan(20_000);
  await expect.poll(() => rows.count()).toBeLessThanOrEqual(80);

  const row = rows.nth(Math.floor((await rows.count()) / 2));
  const handle = await row.elementHandle();
  // The click would itself scroll a row that is only partly in view.
  await handle.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const { y } = await handle.boundingBox();
  await handle.click();
  await page.getByTestId('item-name').fill('Lamp');
  await page.getByTestId('item-save').click();
  // Rows that were scrolled past unseen have estimated heights, in fractions of a pixel.
  const lamp = rows.filter({ hasText: 'Lamp' });
  await expect.poll(async () => Math.abs((await lamp.boundingBox()).y - y)).toBeLessThan(1);
});
