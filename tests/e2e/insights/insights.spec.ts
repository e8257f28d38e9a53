import AxeBuilder from '@axe-core/playwright';
import { deleteRecords } from '@/application/records';
import { addItems, setPremium } from '../../support/testApp';
import { expect, test } from '../fixtures';

/** 3 January is a Sunday, and today is Wednesday the 6th. */
async function addSample(app) {
  const items = await addItems(app, [
    { name: 'Mugs', quantity: 3, outcome: 'donated', categoryId: 'category-kitchen' },
    {
      name: 'Atlas',
      quantity: 2,
      outcome: 'sold',
      categoryId: 'category-books',
      day: '2027-01-03',
    },
    { name: 'Cables', quantity: 5, outcome: 'recycled', day: '2026-11-30' },
    { name: 'Mistake', quantity: 50, outcome: 'sold' },
  ]);
  await deleteRecords(app, 'item', [items[3].id]);
}

async function seed(app) {
  await setPremium(app);
  await addSample(app);
}

const weekBar = (page, name) => page.getByRole('img', { name, exact: true });

test('the free totals agree with Home, and follow a tap', async ({ app, page }) => {
  await app.open('/insights', { seed: addSample });
  await expect(page.getByTestId(/^outcome-total-/)).toHaveText(['3', '2', '5', '0', '0']);

  await page.getByTestId('tab-home').click();
  await app.tap();
  await expect(page.getByTestId('total-all')).toHaveText('11');
  await page.getByTestId('tab-insights').click();
  await expect(page.getByTestId('insights-total')).toHaveText('11');
  await expect(page.getByTestId('outcome-total-undecided')).toHaveText('1');

  await page.getByTestId('insights-journal').click();
  await expect(page).toHaveURL(/\/journal$/);
});

test('buying premium unlocks the charts, and so does Restore after a reinstall', async ({
  app,
  page,
}) => {
  await app.open('/insights', { seed: addSample });
  const charts = page.getByTestId(/^(weekly-bars|category-pie|heat-calendar)$/);
  await expect(page.getByTestId('outcome-total-sold')).toHaveText('2');
  await expect(charts).toHaveCount(0);
  await page.getByTestId('offer-charts').click();
  await page.getByTestId('upgrade-buy').click();
  await expect(charts).toHaveCount(3);
  await expect(page.getByTestId('offer-charts')).toHaveCount(0);

  await app.open('/insights', { seed: addSample });
  await page.getByTestId('offer-charts').click();
  await page.getByTestId('upgrade-restore').click();
  await expect(charts).toHaveCount(3);
});

test('the charts agree with Home and Items, and can be read aloud', async ({ app, page }) => {
  await app.open('/', { seed });
  await expect(page.getByTestId('total-week')).toHaveText('3');
  await page.getByTestId('tab-insights').click();

  await expect(page.getByTestId(/^week-total-/)).toHaveText(['5', '0', '0', '0', '2', '3']);
  await expect(weekBar(page, 'Week of 4 January: 3 items')).toBeVisible();
  for (const name of [
    'Kitchen: 3 items, 30%',
    'Books: 2 items, 20%',
    'Uncategorised: 5 items, 50%',
  ]) {
    await expect(page.getByRole('listitem', { name })).toBeVisible();
  }

  await expect(page.getByTestId('heat-day-2027-01-06')).toHaveAccessibleName(
    /^Today, Wed,? 6 Jan 2027: 3 items$/,
  );
  await expect(page.getByTestId('heat-day-2027-01-07')).toBeDisabled();
  await page.getByTestId('heat-day-2027-01-03').click();
  await expect(page).toHaveURL(/items\/group\?day=2027-01-03$/);
  await expect(page.getByRole('main').getByText(/Atlas|Mugs|Cables/)).toHaveText([/Atlas/]);
});

test('each bar stands over its figure, as tall as its share', async ({ app, page }) => {
  await app.open('/insights', { seed });
  await page.getByTestId('week-total-2027-01-04').waitFor();
  const bars = await page.getByTestId('weekly-bars').evaluate((card) =>
    [...card.querySelectorAll('div')]
      .filter((part) => getComputedStyle(part).backgroundColor === 'rgb(122, 67, 32)')
      .map((bar) => bar.getBoundingClientRect().toJSON())
      .filter(({ height }) => height > 0),
  );
  expect(bars.map(({ height }) => Math.round((5 * height) / bars[0].height))).toEqual([5, 2, 3]);
  const figure = await page.getByTestId('week-total-2027-01-04').boundingBox();
  expect(bars[2].x + bars[2].width / 2).toBeCloseTo(figure.x + figure.width / 2, 0);
});

test('the calendar and the bars step back as far as history goes', async ({ app, page }) => {
  await app.open('/insights', {
    async seed(seeded) {
      await seed(seeded);
      await addItems(seeded, [{ day: '2026-11-02' }]);
    },
  });
  const button = (name) => page.getByRole('button', { name });
  await expect(button('Next month')).toBeDisabled();
  await button('Previous month').dblclick();
  await expect(page.getByTestId('month-period')).toHaveText('November 20266 items');
  await expect(page.getByTestId('heat-day-2026-11-30')).toHaveAccessibleName(/: 5 items$/);
  await expect(button('Previous month')).toBeDisabled();

  await button('Earlier weeks').click();
  await expect(page.getByTestId(/^week-total-/)).toHaveText(['0', '0', '1', '0', '0', '0']);
  await expect(button('Earlier weeks')).toBeDisabled();
  await button('Later weeks').click();
  await expect(page.getByTestId('week-total-2027-01-04')).toHaveText('3');
  await expect(button('Later weeks')).toBeDisabled();
});

test.describe('in Brazil', () => {
  test.use({ locale: 'pt-BR', timezoneId: 'America/Sao_Paulo' });

  test('names, the week and midnight follow the device', async ({ app, page }) => {
    await app.open('/insights', { now: '2027-01-31T23:50', seed });
    await expect(page.getByTestId('month-period')).toContainText('janeiro de 2027');
    await expect(page.getByTestId('weekday-names')).toHaveText(/^dom\.seg\./);
    await expect(page.getByTestId('week-total-2027-01-03')).toHaveText('2');
    const [sunday, names] = await Promise.all(
      ['heat-day-2027-01-03', 'weekday-names'].map((id) => page.getByTestId(id).boundingBox()),
    );
    expect(sunday.x).toBe(names.x);
    await expect(page.getByTestId(/^heat-day-2027-01-/)).toHaveCount(31);

    await app.setTime('2027-02-01T00:01');
    await expect(page.getByTestId('month-period')).toContainText('fevereiro de 2027');
    await expect(page.getByTestId(/^heat-day-/)).toHaveCount(28);
  });
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds no fault in ${colorScheme}`, async ({ app, page }) => {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width: 320, height: 2200 });
    await app.open('/insights', {
      seed: async (seeded) => {
        await seed(seeded);
        await addItems(seeded, [
          { day: '2027-01-01', quantity: 8 },
          { day: '2027-01-02', quantity: 6 },
        ]);
      },
    });
    await page.getByTestId('heat-calendar').waitFor();
    expect((await new AxeBuilder({ page }).include('[role=main]').analyze()).violations).toEqual(
      [],
    );
  });
}
