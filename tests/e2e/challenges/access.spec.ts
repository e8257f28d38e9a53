import { saveGoal } from '@/application/progress/commands';
import { playGame, startAllFour, upTo } from '../../support/challenges';
import { expectAccessible } from '../axe';
import { test } from '../fixtures';
import { closeRun } from '@/application/challenges/commands';

test('axe finds nothing serious in the challenges', async ({ app, page }) => {
  await app.open('/challenges', {
    async seed(seeded) {
      const { id } = await playGame(seeded, '2027-01-03', [1, 2]);
      await closeRun(seeded, id);
      await startAllFour(seeded);
    },
  });
  await page.getByTestId('past').waitFor();
  await expectAccessible(page);
  for (const row of [
    'running-sprint',
    'running-minimalist30',
    'running-categoryAttack',
    'running-seasonal',
    'past',
  ]) {
    await page.getByTestId(row).press('Enter');
    await page.getByTestId('back').waitFor();
    await expectAccessible(page);
    await page.getByTestId('back').press('Enter');
  }
});

test('nor in a goal’s ending, the next goal’s form or a waiting game', async ({ app, page }) => {
  await app.open('/challenges/game', {
    now: '2027-01-10T10:00',
    async seed(seeded) {
      await playGame(seeded, '2027-01-01', upTo(7));
      await saveGoal(seeded, { target: 20, startDay: '2027-01-01', endDay: '2027-01-31' });
    },
  });
  for (const button of ['goal-next', 'goal-save', 'game-pick-up']) {
    await page.getByTestId(button).waitFor();
    await expectAccessible(page);
    await page.getByTestId(button).press('Enter');
    if (button === 'goal-save') await page.getByText('Goal set').first().waitFor();
  }
});
