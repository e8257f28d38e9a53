import { joinEvent } from '@/application/challenges/commands';
import { addDays } from '@/domain/days';
import { at, attackKitchen, playGame, upTo } from '../../support/challenges';
import { expect, test } from '../fixtures';
import { waitForWrites } from './helpers';

const expectDay = (page, day, mark) =>
  expect(page.getByTestId(`game-day-${day}`)).toHaveAccessibleName(
    new RegExp(`^Day ${day}, ${mark}`),
  );

test('day 3 is met, day 4 is missed, and a late entry repairs it', async ({ app, page }) => {
  await app.open('/challenges/game', { seed: (seeded) => playGame(seeded, '2027-01-04', [1, 2]) });
  await expectDay(page, 3, 'today');
  await app.tap(3);
  await expectDay(page, 3, 'met');

  await app.setTime('2027-01-07T23:59:57');
  await expectDay(page, 4, 'missed');
  await expect(page.getByTestId('game-missed')).toContainText('Day 4 is waiting');

  await page.getByTestId('game-day-4').click();
  await page.getByTestId('game-add-items').click();
  await page.getByTestId('pile-quantity').fill('4');
  await page.getByTestId('pile-save').click();
  await expectDay(page, 4, 'met');
  await expect(page.getByTestId('game-missed')).toHaveCount(0);
  await expect(page.getByTestId('run-headline')).toHaveText('5 more');
});

test('a whole game is 465 items', async ({ app, page }) => {
  await app.open('/challenges/game');
  await page.getByTestId('challenge-start').click();
  for (const day of upTo(30)) {
    await app.setTime(`${addDays('2027-01-05', day)}T12:00`);
    await page.getByTestId('log-one').evaluate((button: HTMLElement, taps) => {
      for (let tap = 0; tap < taps; tap++) button.click();
    }, day);
    if (day < 30) await expectDay(page, day, 'met');
  }
  await expect(page.getByTestId('summary-count')).toHaveText('465');
  await expect(page.getByText('Thirty days, every one met')).toBeVisible();
  await page.getByTestId('summary-done').click();
  await page.getByTestId('past').click();
  await expect(page.getByTestId('past-run')).toContainText('465 of 465 items · Completed');
  await waitForWrites(page);
  expect(
    await app.rows('SELECT closedDay, (SELECT count(*) FROM items) AS items FROM runs'),
  ).toEqual([{ closedDay: '2027-02-04', items: 465 }]);
});

test('after a miss, one tap carries on, also from the summary of a stopped game', async ({
  app,
  page,
}) => {
  await app.open('/', { seed: (seeded) => playGame(seeded, '2027-01-04', [1, 1]) });
  await expect(page.getByTestId('toast')).toContainText('slipped by');
  await page.getByTestId('tab-challenges').click();
  await page.getByRole('button', { name: '30-Day Game. Day 2 is waiting' }).click();
  await page.getByTestId('challenge-menu').click();
  await page.getByTestId('challenge-stop').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('summary-count')).toHaveText('2');
  await expect(page.getByTestId('summary-verdict')).toContainText('Ended after a missed day');
  await page.getByRole('button', { name: 'Carry on with day 2' }).click();
  await expect(page.getByText('Day 2 · Unofficial', { exact: true })).toBeVisible();
  await expect(page.getByTestId('run-headline')).toHaveText('1 more');
});

test('starting again asks before it abandons the running game', async ({ app, page }) => {
  await app.open('/challenges/game', { seed: (seeded) => playGame(seeded, '2027-01-04', [1, 2]) });
  await page.getByTestId('challenge-menu').click();
  await page.getByTestId('game-again').click();
  await page.getByTestId('dialog-confirm').click();
  await expectDay(page, 1, 'today');
  expect(await app.rows('SELECT closedDay FROM runs ORDER BY startedAt')).toEqual([
    { closedDay: '2027-01-06' },
    { closedDay: null },
  ]);
});

test('after three weeks away, carrying on is the main action', async ({ app, page }) => {
  const seed = (seeded) => playGame(seeded, '2027-01-01', [1, 2, 3]);
  await app.open('/challenges/game', { now: '2027-01-25T10:00', seed });
  await expect(page.getByTestId('game-missed')).toContainText('Day 4 is waiting');
  await expect(page.getByText('25 more')).toHaveCount(0);

  await page.getByTestId('challenge-menu').click();
  await page.getByTestId('challenge-stop').click();
  await page.getByTestId('dialog-cancel').click();
  await page.getByTestId('game-pick-up').dblclick();
  await expectDay(page, 4, 'today, 0 of 4');
  await expectDay(page, 5, 'to come');
  await expect(page.getByText('Day 4 · Unofficial')).toBeVisible();

  await page.getByTestId('log-one').click({ delay: 700 });
  await expect(page.getByTestId('run-figures')).toHaveText('1 of 4 today');

  await page.getByTestId('challenge-menu').click();
  await page.getByTestId('challenge-stop').click();
  // The day is missed while the question is open.
  await app.setTime('2027-01-26T08:00');
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('summary-count')).toHaveText('7');
  await expect(page.getByTestId('game-pick-up')).toContainText('Carry on with day 4');
});

test('a repair fills in what the day lacks, and the card follows', async ({ app, page }) => {
  const seed = (seeded) => playGame(seeded, '2027-01-01', [...upTo(7), 2]);
  await app.open('/challenges/game', { now: '2027-01-09T10:00', seed });
  await page.getByTestId('game-repair').click();
  await expect(page.getByTestId('pile-quantity')).toHaveValue('6');
  await page.getByTestId('pile-quantity').fill('5');
  await page.getByTestId('pile-save').click();
  await expect(page.getByTestId('game-missed')).toContainText('Day 8 has 7 of 8');
  await page.getByTestId('game-repair').click();
  await page.getByTestId('pile-save').click();
  await expectDay(page, 8, 'met, 8 of 8');
});

test('carrying on from Home keeps the days that were met after the miss', async ({ app, page }) => {
  const seed = (seeded) =>
    at(seeded, '2027-01-15T20:00', () =>
      playGame(seeded, '2027-01-01', [1, 2, 2, ...upTo(15).slice(3)]),
    );
  await app.open('/', { now: '2027-01-30T10:00', seed });
  await expect(page.getByTestId('welcome-pick-up')).toHaveText('Carry on with day 16');
  await page.getByTestId('welcome-pick-up').click();
  await page.getByTestId('tab-challenges').click();
  await page.getByTestId('running-minimalist30').click();
  await expectDay(page, 3, 'missed');
  await expectDay(page, 15, 'met');
  await expectDay(page, 16, 'today');
  await page.goBack();
  await page.getByTestId('past').click();
  await expect(page.getByText('Nothing has ended yet')).toBeVisible();
});

test('what ran out during a month away does not open over the welcome', async ({ app, page }) => {
  const seed = (seeded) =>
    at(seeded, '2027-01-06T10:00', async () => {
      await attackKitchen(seeded, 5, '2027-01-12');
      await joinEvent(seeded);
    });
  await app.open('/', { now: '2027-03-02T10:00', seed });
  await page.waitForTimeout(2500);
  await expect(page.getByTestId('welcome-back')).toBeVisible();

  await app.open('/challenges', { now: '2027-03-03T10:00' });
  await page.getByTestId('past').click();
  await expect(page.getByTestId('past-run')).toHaveCount(2);
  await page.goBack();
  await page.getByTestId('season-about').click();
  await page.waitForTimeout(1500);
  await expect(page.getByTestId('challenge-start')).toHaveText('Join');
});
