import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { renderPhone } from '../support/renderPhone';
import { addItems, setPremium } from '../support/testApp';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const find = (id) => screen.findByTestId(id, {}, { timeout: 20_000 });
const lastShared = () => new File(shareAsync.mock.lastCall[0]);

async function seed(app) {
  await setPremium(app);
  await addItems(app, [{ name: 'Café', quantity: 2 }]);
}

test('the CSV goes to the share sheet', async () => {
  await renderPhone({ path: 'insights', seed });
  fireEvent.press(await find('export-csv'));
  await find('export-result');
  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/declutter-2027-01-06\.csv$/), {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
  expect(Buffer.from(await lastShared().bytes()).toString()).toMatch(
    /^\ufeffid,date,.*\r\n.*,2027-01-06,Café,2,Uncategorised,undecided,,\r\n$/,
  );
});

test('a shared backup restores on another phone, and the picked copy is removed', async () => {
  await renderPhone({ path: 'settings', seed });
  fireEvent.press(await find('backup-save'));
  await find('backup-was-saved');
  const picked = new File(Paths.cache, 'picked');
  picked.write(await lastShared().bytes());
  screen.unmount();

  const { sql } = await renderPhone({ path: 'settings' });
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: picked.uri }] });
  fireEvent.press(await find('backup-restore'));
  expect(await find('backup-contents')).toHaveTextContent(/2 items/);
  fireEvent.press(screen.getByTestId('dialog-confirm'));
  expect(await find('backup-result')).toHaveTextContent('Restored 2 items.');
  expect(await sql.query('SELECT name FROM items')).toEqual([{ name: 'Café' }]);
  expect(picked.exists).toBe(false);
});

test('a shared backup counts only once the user says that it was saved', async () => {
  await renderPhone({ path: 'settings', seed });
  fireEvent.press(await find('backup-save'));
  fireEvent.press(await find('backup-not-saved'));
  expect(screen.getByText('No backup yet')).toBeOnTheScreen();

  fireEvent.press(screen.getByTestId('backup-save'));
  fireEvent.press(await find('backup-was-saved'));
  expect(await screen.findByText('Last backup: today')).toBeOnTheScreen();
  expect(screen.getByTestId('backup-result')).toHaveTextContent(/Made declutter-backup/);
});

test('a cancelled picker does nothing, and a foreign file is named as such', async () => {
  await renderPhone({ path: 'settings' });
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  const button = await find('backup-restore');
  await act(async () => fireEvent.press(button));
  expect(screen.queryByTestId('dialog-cancel')).toBeNull();

  const picked = new File(Paths.cache, 'letter.txt');
  picked.write('Dear Sam');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: picked.uri }] });
  fireEvent.press(screen.getByTestId('backup-restore'));
  await find('dialog-cancel');
  expect(screen.getByText(/not a backup from this app/)).toBeOnTheScreen();
  expect(picked.exists).toBe(false);
});
