import AxeBuilder from '@axe-core/playwright';
import { playGame, startAllFour } from '../../support/challenges';
import { expect, test } from '../fixtures';

async function expectAccessible(page) {
  await page.getByTestId('tap-shield').waitFor({ state: 'detached' });
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}

test('axe finds nothing serious in the challenges', async ({ app, page }) => {
  await app.open('/challenges', {
    async seed(seeded) {
      await playGame(seeded, '2027-01-03', [1, 2]);
      await startAllFour(seeded);
    },
  });
  await page.getByTestId('past-run').waitFor();
  await expectAccessible(page);
  for (const row of [
    'running-sprint',
    'running-minimalist30',
    'running-categoryAttack',
    'running-seasonal',
    'past-run',
  ]) {
    await page.getByTestId(row).press('Enter');
    await page.getByTestId('back').waitFor();
    await expectAccessible(page);
    await page.getByTestId('back').press('Enter');
  }
});
