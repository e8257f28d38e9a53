import { afterEach, expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { getPendingResultAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { saveSettings } from '@/application/app';
import { fakeDevice } from '../support/fakeDevice';
import { renderPhone } from '../support/renderPhone';
import { addItems, setPremium } from '../support/testApp';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: () => new Promise(() => {}),
  getPendingResultAsync: jest.fn(),
}));

/** Loads one of the app's modules as Android would. Everything else stays as on iOS. */
function mockOnAndroid(path) {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const loaded = jest.requireActual(path);
  platform.restore();
  return loaded;
}
jest.mock('@/services/device/fileExchange', () => mockOnAndroid('@/services/device/fileExchange'));
jest.mock('@/services/device/photoSource', () => ({
  photoSource: {
    ...mockOnAndroid('@/services/device/photoSource').photoSource,
    toJpeg: async () => Uint8Array.of(0xff, 0xd8),
  },
}));

const find = (id) => screen.findByTestId(id, {}, { timeout: 20_000 });
const spies = [];
afterEach(() => spies.splice(0).forEach((spy) => spy.mockRestore()));

/** A folder of another app's, as FileSystemFileHandle.kt and CopyMoveStrategy.kt treat one. */
function providerFolder() {
  const folder = new Directory(Paths.document, 'provider');
  if (folder.exists) folder.delete();
  folder.create();
  const { open, copy } = File.prototype;
  spies.push(
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder),
    jest.spyOn(File.prototype, 'open').mockImplementation(function (mode) {
      const handle = open.call(this, mode);
      // The garbage collector can close it at any time.
      if (this.uri.startsWith(folder.uri)) handle.close();
      return handle;
    }),
    jest.spyOn(File.prototype, 'copy').mockImplementation(async function (target) {
      if (target === folder && new File(folder, this.name).exists) {
        throw { code: 'ERR_DESTINATION_ALREADY_EXISTS' };
      }
      return copy.call(this, target);
    }),
  );
  return folder;
}

test('a backup is copied to the chosen folder beside an earlier one, and restores from there', async () => {
  const folder = providerFolder();
  const earlier = new File(folder, 'declutter-backup-2027-01-06.zip');
  earlier.write('earlier');
  await renderPhone({ path: 'settings', seed: (app) => addItems(app, [{ name: 'Café' }]) });
  fireEvent.press(await find('backup-save'));
  expect(await find('backup-result')).toHaveTextContent(/2027-01-06-2\.zip/);
  expect(earlier.textSync()).toBe('earlier');
  screen.unmount();

  const saved = new File(folder, 'declutter-backup-2027-01-06-2.zip');
  const { sql } = await renderPhone({ path: 'settings' });
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: saved.uri }] });
  fireEvent.press(await find('backup-restore'));
  fireEvent.press(await find('dialog-confirm'));
  await find('backup-result');
  expect(await sql.query('SELECT name FROM items')).toEqual([{ name: 'Café' }]);
  expect(saved.exists).toBe(true);
});

test('a copy that fails half way leaves no broken backup in the folder', async () => {
  const folder = providerFolder();
  File.prototype.copy.mockImplementationOnce(async function () {
    new File(folder, this.name).write('half');
    throw new Error('No space left on device');
  });
  await renderPhone({ path: 'settings' });
  fireEvent.press(await find('backup-save'));
  await screen.findByText(/storage is full/);
  expect(folder.list()).toEqual([]);
});

test.each([
  [
    'a stored item and the chosen photo',
    'items/edit?id=shelf',
    { assets: [{ uri: 'file:///picked' }] },
  ],
  ['a new item whose picker was cancelled', 'items/edit', null],
])(
  'when the app is ended behind the picker, it comes back with the form of %s',
  async (_, path, pending) => {
    const { stash } = fakeDevice();
    async function seed(app) {
      await setPremium(app);
      await saveSettings(app, { detailLevel: 'full' });
      await addItems(app, [{ id: 'shelf' }]);
    }
    await renderPhone({ path, seed, stash });
    fireEvent.changeText(await find('item-name'), 'Top shelf');
    fireEvent.press(screen.getByTestId('afterPhoto-library'));
    screen.unmount();

    getPendingResultAsync.mockResolvedValueOnce(pending);
    const { sql } = await renderPhone({ seed, stash });
    expect(await find('item-name')).toHaveDisplayValue('Top shelf');
    fireEvent.press(screen.getByTestId('item-save'));
    await find('log-one');
    expect(
      await sql.query(
        `SELECT id = 'shelf' AS stored, afterPhoto FROM items WHERE name = 'Top shelf'`,
      ),
    ).toEqual([
      pending
        ? { stored: 1, afterPhoto: expect.stringMatching(/\.jpg$/) }
        : { stored: 0, afterPhoto: null },
    ]);
    expect(stash.get('photo-picker')).toBeNull();
  },
);
