import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderPhone } from '../support/renderPhone';

test('the choices are stored, and About opens', async () => {
  const { sql } = await renderPhone({ path: 'settings' });
  fireEvent.press(await screen.findByRole('radio', { name: 'Simple' }));
  fireEvent.press(screen.getByTestId('settings-week-start'));
  fireEvent.press(await screen.findByRole('radio', { name: 'Saturday' }));
  await screen.findByLabelText('Week starts on. Saturday');
  expect(
    await sql.query("SELECT value FROM settings WHERE key IN ('detailLevel', 'weekStart')"),
  ).toEqual([{ value: '"simple"' }, { value: '6' }]);

  fireEvent.press(screen.getByTestId('settings-about'));
  expect(await screen.findByText(/collects no data about you/)).toBeVisible();
});
