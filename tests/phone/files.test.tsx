import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { addEntries } from '../support/journalEntries';
import { renderPhone } from '../support/renderPhone';
import { workbookOf } from '../support/workbook';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const find = (id) => screen.findByTestId(id, {}, { timeout: 20_000 });

test('a cancelled picker stays in Settings; a workbook is imported and its copy removed', async () => {
  const { sql } = await renderPhone({ path: 'settings' });
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  const row = await find('import-sheet');
  await act(async () => fireEvent.press(row));
  expect(screen.queryByTestId('import-choose')).toBeNull();

  const picked = new File(Paths.cache, 'copy');
  picked.write(
    workbookOf({
      Log: [
        ['Date', 'Item', 'Qty'],
        [new Date('2026-02-13'), 'Café jug', 2],
      ],
    }),
  );
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: picked.uri, name: 'Loft.xlsx' }],
  });
  fireEvent.press(row);
  expect(await find('import-summary')).toHaveTextContent(/Loft\.xlsx2 things/);
  expect(picked.exists).toBe(false);
  fireEvent.press(screen.getByTestId('import-confirm'));
  expect(await find('import-result')).toHaveTextContent('Imported 2 things.');
  expect(await sql.query('SELECT name, day FROM items')).toEqual([
    { name: 'Café jug', day: '2026-02-13' },
  ]);
});

test('the journal goes to the share sheet as HTML', async () => {
  await renderPhone({
    path: 'journal',
    seed: (app) => addEntries(app, [{ text: 'Dad’s <bench>' }]),
  });
  fireEvent.press(await find('journal-export'));
  await find('journal-export-row');
  fireEvent.press(await find('dialog-confirm'));
  await find('journal-export-result');
  const [address, options] = shareAsync.mock.lastCall;
  expect(options).toEqual({ mimeType: 'text/html', UTI: 'public.html' });
  expect(Buffer.from(await new File(address).bytes()).toString()).toContain(
    'Dad’s &#60;bench&#62;',
  );
});
