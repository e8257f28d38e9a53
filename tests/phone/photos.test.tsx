import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import { saveSettings } from '@/application/app';
import { createPhotoFiles } from '@/services/device/photoFiles';
import { photoSource } from '@/services/device/photoSource';
import { fakeDevice } from '../support/fakeDevice';
import { renderPhone } from '../support/renderPhone';
import { addItems, setPremium } from '../support/testApp';

const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

const inCache = (name) => new File(Paths.cache, name);

function mockCached(name, bytes = JPEG) {
  inCache(name).write(bytes);
  return inCache(name).uri;
}

/** The sizes of the pictures that were saved. Every source is 3000x4000 once upright. */
const mockSaved = [];

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate() {
      let size = { width: 3000, height: 4000 };
      const saveAsync = async ({ format }) => {
        mockSaved.push({ ...size, format });
        return { uri: mockCached('small.jpg') };
      };
      const context = {
        resize: (to) => ((size = to), context),
        renderAsync: async () => ({ ...size, saveAsync, release() {} }),
        release() {},
      };
      return context;
    },
  },
}));

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(async () => ({
    assets: [{ uri: mockCached('original.heic') }],
  })),
}));

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: class extends jest.requireActual('react').Component {
    componentDidMount = () => this.props.onCameraReady();
    takePictureAsync = async () => ({ uri: mockCached('original.heic') });
    render = () => null;
  },
}));

const files = createPhotoFiles();

beforeEach(async () => {
  mockSaved.length = 0;
  for (const name of await files.list()) await files.remove(name);
});

const openForm = (details = {}) =>
  renderPhone({
    path: 'items/edit?id=shelf',
    async seed(app) {
      await setPremium(app);
      await saveSettings(app, { detailLevel: 'full' });
      await addItems(app, [{ id: 'shelf', ...details }]);
    },
  });

async function takePhoto() {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  fireEvent.press(await screen.findByTestId('beforePhoto-camera'));
  fireEvent.press(await screen.findByTestId('photo-shutter'));
}

const pickPhoto = async () => fireEvent.press(await screen.findByTestId('beforePhoto-library'));

test.each([
  ['camera', takePhoto],
  ['library', pickPhoto],
])('a photo from the %s is shrunk and kept by name, leaving no copy', async (_, addPhoto) => {
  const { sql } = await openForm();
  await addPhoto();
  await screen.findByTestId('beforePhoto-view');
  await screen.findByTestId('photo');
  expect(mockSaved).toEqual([
    { width: 1200, height: 1600, format: 'jpeg' },
    { width: 480, height: 640, format: 'jpeg' },
  ]);
  expect([inCache('original.heic').exists, inCache('small.jpg').exists]).toEqual([false, false]);

  fireEvent.press(screen.getByTestId('item-save'));
  await screen.findByTestId('item-search');
  const [{ beforePhoto }] = await sql.query('SELECT beforePhoto FROM items');
  expect(await files.list()).toEqual([beforePhoto]);
  expect(await files.read(beforePhoto)).toEqual(JPEG);
  expect(await files.small.list()).toEqual([beforePhoto]);
  await files.remove(beforePhoto);
  expect(await files.small.list()).toEqual([]);
});

test('Save waits for a photo that is being prepared', async () => {
  await openForm();
  let finish;
  jest.spyOn(File.prototype, 'bytes').mockReturnValueOnce(new Promise((go) => (finish = go)));
  await pickPhoto();
  await screen.findByText('Preparing your photo');
  expect(screen.getByTestId('item-save')).toBeDisabled();
  finish(JPEG);
  await screen.findByTestId('beforePhoto-view');
  expect(screen.getByTestId('item-save')).toBeEnabled();
});

test('a refused camera is explained, with a link to Settings', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openForm();
  fireEvent.press(await screen.findByTestId('afterPhoto-camera'));
  await screen.findByText(/used only to take photos for your items/);
  fireEvent.press(screen.getByLabelText('Open Settings'));
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('a photo that could not be stored is not lost: Retry stores it', async () => {
  await openForm();
  const refuse = jest.spyOn(File.prototype, 'moveSync').mockImplementation(() => {
    throw new Error('No space left on device');
  });
  await takePhoto();
  await screen.findByText(/storage is full/);
  expect(await files.list()).toEqual([]);
  refuse.mockRestore();
  fireEvent.press(screen.getByTestId('toast-retry'));
  await screen.findByTestId('beforePhoto-view');
  expect(await files.list()).toHaveLength(1);
});

test('a missing photo appears when it arrives', async () => {
  await openForm({ afterPhoto: 'late.jpg' });
  await screen.findByText('Not on this device yet');
  await files.write('late.jpg', JPEG);
  await act(() => jest.advanceTimersByTimeAsync(3000));
  expect(await screen.findByTestId('photo')).toBeVisible();
});

test('photos are found after the documents folder has moved', async () => {
  await files.write('kept.jpg', JPEG);
  const moved = new Directory(Paths.cache, 'new-container');
  moved.create();
  new Directory(Paths.document, 'photos').moveSync(moved);
  const document = jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);
  expect(await files.address('kept.jpg')).toBe(new File(moved, 'photos', 'kept.jpg').uri);
  document.mockRestore();
});

test('a name that is a path is refused', async () => {
  await expect(files.write('../kept.jpg', JPEG)).rejects.toThrow();
  expect(new File(Paths.document, 'kept.jpg').exists).toBe(false);
});

test('a new entry gets its photo even when Android ends the app behind the picker', async () => {
  const pending = jest.replaceProperty(photoSource, 'pendingPick', async () => [
    mockCached('original.heic'),
  ]);
  const { stash } = fakeDevice();
  launchImageLibraryAsync.mockReturnValueOnce(new Promise(() => {}));
  await renderPhone({ path: 'journal/entry?day=2027-01-02', seed: setPremium, stash });
  fireEvent.press(await screen.findByTestId('journal-library'));
  expect(launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({ selectionLimit: 4 });
  screen.unmount();

  const { sql } = await renderPhone({ seed: setPremium, stash });
  await screen.findByTestId('journal-photo');
  expect(await sql.query("SELECT day, extra ->> 'photos' AS photos FROM journal")).toEqual([
    { day: '2027-01-02', photos: JSON.stringify(await files.list()) },
  ]);
  expect(stash.get('photo-picker')).toBeNull();
  pending.restore();
});

test('each chosen photo is stored at once, and a bad one is reported even after leaving', async () => {
  let refuse;
  const toJpeg = jest
    .spyOn(photoSource, 'toJpeg')
    .mockResolvedValueOnce(JPEG)
    .mockReturnValueOnce(new Promise((_, reject) => (refuse = reject)));
  launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri: 'good' }, { uri: 'bad' }] });
  const { sql } = await renderPhone({ path: 'journal/entry', seed: setPremium });
  fireEvent.press(await screen.findByTestId('journal-library'));
  await screen.findByTestId('journal-photo');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(await sql.query('SELECT id FROM journal')).toHaveLength(1);
  expect(screen.getByTestId('journal-status')).toHaveTextContent('Saving…');

  fireEvent.press(screen.getByTestId('back'));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.queryByTestId('journal-text')).toBeNull();
  refuse(new Error('Not a picture'));
  await screen.findByText(/could not be read as a photo/);
  toJpeg.mockRestore();
});
