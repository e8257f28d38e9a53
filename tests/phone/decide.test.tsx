import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { saveKept } from '@/application/decide/commands';
import { pass, renderPhone } from '../support/renderPhone';
import { setPremium } from '../support/testApp';

async function answerAllNo() {
  for (const no of await screen.findAllByRole('radio', { name: 'No' })) fireEvent.press(no);
}

test('the suggestion is announced, and a double tap on Keep lists it once, with its reasons', async () => {
  await renderPhone({ path: 'decide?name=Guitar', seed: setPremium });
  await answerAllNo();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Suggestion: Let go');
  fireEvent.press(screen.getByTestId('decide-keep'));
  fireEvent.press(screen.getByTestId('decide-keep'));
  expect(await screen.findByTestId('kept-row')).toHaveTextContent(/Guitar.*It is your only one/);
});

test('Keep asks before it drops what was typed for a new item', async () => {
  await renderPhone({ path: 'items/edit', seed: setPremium });
  fireEvent.changeText(await screen.findByTestId('item-quantity'), '3');
  fireEvent.press(screen.getByTestId('item-decide'));
  await answerAllNo();
  await pass(400);
  fireEvent.press(screen.getByTestId('decide-keep'));
  expect(await screen.findByText('Discard your changes?')).toBeTruthy();
});

test('Let go fills the item form without a question, and replaces a Keep', async () => {
  const { sql } = await renderPhone({
    path: 'decide?name=Guitar',
    seed: (app) => setPremium(app).then(() => saveKept(app, 'Old guitar', Array(4).fill(true))),
  });
  await answerAllNo();
  fireEvent.changeText(screen.getByTestId('decide-name'), 'Old guitar');
  fireEvent.press(screen.getByTestId('decide-letGo'));
  expect(await screen.findByTestId('item-name')).toHaveDisplayValue('Old guitar');
  expect(await sql.query('SELECT deleted FROM keeps')).toEqual([{ deleted: 1 }]);
});
