import { joinEvent } from '@/application/challenges/commands';
import { saveGoal } from '@/application/progress/commands';
import { at, playGame } from '../../support/challenges';
import { expectAccessible } from '../axe';
import { expect, test } from '../fixtures';

const LAST_VISIT = '2027-01-06T09:00';
const threeDaysOfGame = (app) => at(app, LAST_VISIT, () => playGame(app, '2027-01-04', [1, 2, 3]));

test('three weeks away: nothing is owed, +1 stays put, and the game and the goal start again', async ({
  app,
  page,
}) => {
  const goal = { target: 365, startDay: '2027-01-01', endDay: '2027-12-31' };
  await app.open('/', {
    now: '2027-01-28T10:00',
    async seed(seeded) {
      await threeDaysOfGame(seeded);
      await at(seeded, '2027-01-01T09:00', () => saveGoal(seeded, goal));
    },
  });
  const welcome = page.getByTestId('welcome-back');
  const ring = page.getByTestId('ring-target');
  await expect(welcome).toContainText('All that you let go is still gone.');
  await expect(page.getByTestId('home-card')).toHaveCount(1);
  await expect(page.getByRole('main')).not.toContainText(/behind|missed|slipped/);
  await expectAccessible(page);
  const place = await page.getByTestId('log-one').boundingBox();

  await app.tap();
  await page.getByTestId('welcome-pick-up').click();
  await expect(ring).toHaveText('3 more for day 4');
  // Playwright scrolls to a button whenever its first try at a click is intercepted.
  await page.getByTestId('mosaic').evaluate((node) => node.scrollIntoView({ block: 'end' }));
  await expect.poll(() => page.getByTestId('log-one').boundingBox()).toEqual(place);
  await page.getByTestId('welcome-repace').click();
  await expect(page).toHaveURL(/progress\/goal/);
});

test('after "Not now" the game waits on Home until it is picked up', async ({ app, page }) => {
  await app.open('/', { now: '2027-03-28T10:00', seed: threeDaysOfGame });
  await page.getByTestId('welcome-close').click();
  await page.getByTestId('backup-hint-dismiss').click();
  await expect(page.getByTestId('waiting-game')).toContainText('Carry on with day 4');
  await page.reload();
  await page.getByTestId('waiting-pick-up').click();
  await expect(page.getByTestId('ring-target')).toHaveText('4 more for day 4');
  await expect(page.getByTestId('waiting-game')).toBeHidden();
  await expect(page.getByTestId('welcome-back')).toBeHidden();
});

test('a step is shuffled, timed on the ring, and turned off', async ({ app, page }) => {
  await app.open();
  const step = page.getByTestId('small-step-text');
  const first = await step.innerText();
  await page.getByTestId('small-step-shuffle').press('Enter');
  await expect(step).not.toHaveText(first);

  await page.getByTestId('small-step-timer').click();
  const ring = page.getByTestId('ring-target');
  await expect(ring).toHaveText(/Two minutes · 1:5\d/);
  await expect(page.getByTestId('log-one')).toBeInViewport({ ratio: 1 });
  await app.tap(2);
  await expect(ring).toContainText('2 things');
  await app.setTime('2027-01-06T10:05');
  await expect(ring).not.toContainText('Two minutes');

  await page.getByTestId('tab-settings').click();
  await expect(page.getByText('A browser has no reminders')).toBeVisible();
  await page.getByRole('switch', { name: 'One small step on Home' }).click();
  await page.getByTestId('tab-home').click();
  await expect(page.getByTestId('small-step')).toBeHidden();
  expect(await app.rows('SELECT id FROM runs')).toEqual([]);
});

test('in an event the card is today’s task, and is ticked there', async ({ app, page }) => {
  await app.open('/', { seed: joinEvent });
  await expect(page.getByTestId('small-step')).toContainText('Pair every food box with its lid');
  const tick = page.getByTestId('small-step-tick');
  await tick.press('Space');
  await expect(tick).toBeChecked();
  await expect(page.getByTestId('total-all')).toHaveText('0');
  await expectAccessible(page);
  expect(await app.rows('SELECT completedDays FROM runs')).toEqual([{ completedDays: '[6]' }]);
});
