import { addItems, setPremium } from '../../support/testApp';
import { expect, test } from '../fixtures';

test.describe('in Persian', () => {
  test.use({ locale: 'fa-IR' });

  test('the calendar is headed with the Gregorian month that it shows', async ({ app, page }) => {
    await app.open('/insights', {
      seed: (seeded) => setPremium(seeded).then(() => addItems(seeded, [{}])),
    });
    await expect(page.getByTestId('month-period')).toContainText(/ژانویه.* ۲۰۲۷/);
  });
});
