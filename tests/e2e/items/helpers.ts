/** The element on the screen in front; covered screens stay in the page. */
export const shown = (page, testId) => page.getByTestId(testId).filter({ visible: true });

export const choice = (page, name) => page.getByRole('radio', { name, exact: true });
