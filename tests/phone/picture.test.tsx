import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio } from 'react-native';
import svgModule from 'react-native-svg/lib/commonjs/fabric/NativeSvgViewModule';
import { renderPhone } from '../support/renderPhone';
import { addItems } from '../support/testApp';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
// As RNSVGSvgViewModule.mm: it calls back with base64, or with nothing when it cannot draw.
jest.mock('react-native-svg/lib/commonjs/fabric/NativeSvgViewModule', () => ({
  __esModule: true,
  default: { toDataURL: jest.fn() },
}));

const PNG = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a, 0, 255]);

async function pressSave(...answer) {
  svgModule.toDataURL.mockImplementation((_tag, _size, done) => done(...answer));
  const seed = (app) => addItems(app, [{ name: 'Diary', quantity: 130 }]);
  await renderPhone({ path: 'progress/picture', seed });
  fireEvent.press(await screen.findByTestId('share-save', {}, { timeout: 20_000 }));
}

test('the picture is drawn at full size and goes to the share sheet', async () => {
  await pressSave(PNG.toString('base64'));
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, options] = shareAsync.mock.lastCall;
  expect(options).toEqual({ mimeType: 'image/png', UTI: 'public.png' });
  expect(Buffer.from(await new File(uri).bytes())).toEqual(PNG);
  // RNSVGSvgView.mm makes a file of the size asked for, and draws in it at the view's own size.
  const size = { width: 1440 / PixelRatio.get(), height: 1920 / PixelRatio.get() };
  expect(svgModule.toDataURL.mock.lastCall[1]).toEqual(size);
  expect(screen.getByTestId('picture-canvas')).toHaveStyle(size);
});

test('a picture that the phone cannot draw says so', async () => {
  await pressSave();
  expect(await screen.findByText(/could not draw it/)).toBeOnTheScreen();
});

test('a wall of 42 sheets in every category is a few dozen native paths', async () => {
  function seed(app) {
    const ids = [null, ...app.liveState.getState().catalog.categories.map(({ id }) => id)];
    const pile = (_, index) => ({ quantity: 10, categoryId: ids[index % ids.length] });
    return addItems(app, Array.from({ length: 420 }, pile));
  }
  await renderPhone({ path: 'progress?period=all', seed });
  const wall = await screen.findByTestId('wall', {}, { timeout: 20_000 });
  expect(await screen.findAllByTestId('sheet')).toHaveLength(42);
  const { length } = wall.findAll(({ type }) => type === 'RNSVGPath');
  // One for each fill: two to a category, and the warm tones of things that have none.
  expect(length).toBeGreaterThan(24);
  expect(length).toBeLessThanOrEqual(60);
});
