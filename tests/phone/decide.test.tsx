import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderPhone } from '../support/renderPhone';
import { setPremium } from '../support/testApp';

async function answerAllNo() {
  await renderPhone({ path: 'decide?name=Guitar', seed: setPremium });
  for (const no of await screen.findAllByRole('radio', { name: 'No' })) fireEvent.press(no);
}

test('the suggestion is announced, and a double tap on Keep lists it once, with its reasons', async () => {
  await answerAllNo();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Suggestion: Let go');
  fireEvent.press(screen.getByTestId('decide-keep'));
  fireEvent.press(screen.getByTestId('decide-keep'));
  expect(await screen.findByTestId('kept-row')).toHaveTextContent(/Guitar.*It is your only one/);
});

test('Let go fills the item form without a question about the typed name', async () => {
  await answerAllNo();
  fireEvent.changeText(screen.getByTestId('decide-name'), 'Old guitar');
  fireEvent.press(screen.getByTestId('decide-letGo'));
  expect(await screen.findByTestId('item-name')).toHaveDisplayValue('Old guitar');
});
