/** @jest-environment ./tests/phone/itemEditDenver.js */
import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderPhone } from '../support/renderPhone';
import { addItems } from '../support/testApp';

const openMug = () =>
  renderPhone({
    path: 'items/edit?id=mug',
    now: '2027-01-06T22:15-07:00',
    seed: (app) => addItems(app, [{ id: 'mug', name: 'Mug', note: 'Chipped' }]),
  });

async function save() {
  fireEvent.press(screen.getByTestId('item-save'));
  await waitFor(() => expect(screen.queryByTestId('item-save')).toBeNull());
}

test('in Denver at 22:15 the picker opens on the 6th, and saves the 5th', async () => {
  const { sql } = await openMug();
  await screen.findByTestId('item-date');
  const picker = screen.UNSAFE_getByType('RNDateTimePicker');
  expect(picker.props.displayIOS).toBe('compact');
  expect(new Date(picker.props.date).toISOString()).toBe('2027-01-06T19:00:00.000Z');
  fireEvent(picker, 'change', {
    nativeEvent: { timestamp: Date.parse('2027-01-05T12:00-07:00'), utcOffset: -420 },
  });
  await save();
  expect(await sql.query('SELECT day, removedAt FROM items')).toEqual([
    { day: '2027-01-05', removedAt: Date.parse('2027-01-05T22:15-07:00') },
  ]);
});

test('Save writes only what was edited, so a change made meanwhile survives', async () => {
  const { sql } = await openMug();
  fireEvent.press(await screen.findByTestId('item-more-fields'));
  expect(screen.getByTestId('item-note')).toHaveDisplayValue('Chipped');
  fireEvent.changeText(screen.getByTestId('item-quantity'), '2');
  await sql.query(`UPDATE items SET name = 'Cup', outcome = 'sold'`);
  await save();
  expect(await sql.query('SELECT name, outcome, quantity, note FROM items')).toEqual([
    { name: 'Cup', outcome: 'sold', quantity: 2, note: 'Chipped' },
  ]);
});

test.each(['items/edit?name=Lamp', 'items/edit?id=missing'])(
  'a link to %s opens over a form, and leaves its typing alone',
  async (path) => {
    await renderPhone({ path: 'items/edit' });
    fireEvent.changeText(await screen.findByTestId('item-name'), 'Half typed');
    const [, onLink] = jest.mocked(Linking.addEventListener).mock.calls.at(-1);
    await act(async () => onLink({ url: `declutter://${path}` }));
    expect(screen.queryByDisplayValue('Half typed')).toBeNull();
    fireEvent.press(await screen.findByTestId('back'));
    if (path.includes('name')) fireEvent.press(await screen.findByTestId('dialog-confirm'));
    expect(await screen.findByDisplayValue('Half typed')).toBeOnTheScreen();
  },
);

test('a form whose item is slow to read has Back', async () => {
  const { sql } = await renderPhone({ path: 'items' });
  await screen.findByTestId('item-search');
  sql.before = () => new Promise(() => {});
  const [, onLink] = jest.mocked(Linking.addEventListener).mock.calls.at(-1);
  await act(async () => onLink({ url: 'declutter://items/edit?id=lamp' }));
  expect(await screen.findByTestId('back')).toBeOnTheScreen();
});
