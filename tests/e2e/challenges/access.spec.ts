import { playGame, startAllFour } from '../../support/challenges';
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
