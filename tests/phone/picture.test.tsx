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
  expect(svgModule.toDataURL.mock.lastCall[1].width * PixelRatio.get()).toBe(1440);
});

test('a picture that the phone cannot draw says so', async () => {
  await pressSave();
  expect(await screen.findByText(/could not draw it/)).toBeOnTheScreen();
});
