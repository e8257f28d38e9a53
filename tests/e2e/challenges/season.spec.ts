import { addDays } from '@/domain/days';
import events from '@/i18n/en/events.json';
import { expect, test } from '../fixtures';

const tasksOf = (id) => events[id].tasks;

test('Join on the card shows today’s task, ready to tick', async ({ app, page }) => {
  await app.open('/challenges');
  await page.getByTestId('season-about').click();
  await expect(page.getByText('A task can be ticked up to two days late.')).toBeVisible();
  await expect(page.getByTestId('season-tasks')).toContainText(tasksOf('january')[6]);
  await page.getByTestId('back').press('Enter');
  await page.getByTestId('season-join').dblclick();
  const task = page.getByTestId('season-task');
  await expect(task).toContainText(tasksOf('january')[5]);
  await expect(task).not.toBeChecked();
  await expect(page.getByRole('checkbox')).toHaveCount(3);
  await task.click();
  await expect(page.getByTestId('run-headline')).toHaveText('1 of 26 done');
  expect(
    await app.rows(
      'SELECT eventId, closedAt, completedDays, (SELECT count(*) FROM items) AS items FROM runs',
    ),
  ).toEqual([{ eventId: 'january-2027', closedAt: null, completedDays: '[6]', items: 0 }]);
});

test('the end of a spring event, ticked every third day', async ({ app, page }) => {
  await app.open('/challenges/season', { now: '2027-04-21T10:00' });
  await page.getByTestId('challenge-start').click();
  await page.getByTestId('season-task').waitFor();
  for (let day = 54; day <= 60; day += 3) {
    await app.setTime(`${addDays('2027-02-28', day)}T10:00:00.900`);
    await expect(page.getByTestId('season-task')).toContainText(tasksOf('spring')[day - 1]);
    await page.getByTestId(`season-late-${day - 2}`).click();
    await page.getByTestId(`season-late-${day - 1}`).click();
    await page.getByTestId('season-task').click();
    if (day < 60)
      await expect(page.getByTestId('run-headline')).toHaveText(`${day - 51} of 9 done`);
  }
  await expect(page.getByTestId('summary-count')).toHaveText('9');
  await expect(page.getByTestId('summary-verdict')).toContainText('Completed · joined on day 52');
  await expect(page.getByTestId('summary-again')).toHaveCount(0);
  await page.getByTestId('summary-done').click();
  await expect(page.getByText('You completed Spring Clear-Out.')).toBeVisible();
});

test.describe('in New Zealand', () => {
  test.use({ locale: 'en-NZ', timezoneId: 'Pacific/Auckland' });

  test('March has no spring, and one line says what comes next', async ({ app, page }) => {
    await app.open('/challenges', { now: '2027-03-10T10:00' });
    await expect(page.getByText('Autumn Reset begins on 1 April.')).toBeVisible();
    await expect(page.getByTestId('season-join')).toHaveCount(0);
  });
});
