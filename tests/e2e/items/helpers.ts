import AxeBuilder from '@axe-core/playwright';
import { expect } from '../fixtures';

/** The element on the screen in front; covered screens stay in the page. */
export const shown = (page, testId) => page.getByTestId(testId).filter({ visible: true });

export const choice = (page, name) => page.getByRole('radio', { name, exact: true });

export async function expectAccessible(page) {
  // A dialog fades in, and its contrast is low until it has.
  await expect(async () => {
    const { violations } = await new AxeBuilder({ page }).analyze();
    const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
    expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
  }).toPass({ timeout: 15_000 });
}
