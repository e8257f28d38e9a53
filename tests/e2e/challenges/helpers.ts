/** From the past challenges. Reads wait behind writes, so once the Items tab has read its list, a dismissal is stored. */
export async function waitForWrites(page) {
  await page.goBack();
  await page.getByTestId('tab-items').click();
  await page.getByTestId('day-heading').first().waitFor();
}
