import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

export async function seriousFaults(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id} ${nodes[0].html.slice(0, 200)}`);
}

/** Polls, because a dialog or toast fades in and its contrast is low until it has. */
export const expectAccessible = (page) => expect.poll(() => seriousFaults(page)).toEqual([]);
