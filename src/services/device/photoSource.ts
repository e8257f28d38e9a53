import { Camera } from 'expo-camera';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { PHOTO_SIDE, shrunkSize, SMALL_PHOTO_SIDE } from '@/domain/photos';
import type { PhotoSource } from '../types/photoSource';
import {
  discardPicture,
  openSettings,
  readPicture,
  releaseImage,
  shrinkOffThread,
} from './photoPlatform';

const JPEG_QUALITY = 0.8;

const addressesIn = (result: Awaited<ReturnType<typeof getPendingResultAsync>>) =>
  (result && 'assets' in result && result.assets?.map(({ uri }) => uri)) || [];

/** Small pictures are encoded again too: that is what drops the location. */
async function encode(address: string, longestSide: number, quality: number) {
  const context = ImageManipulator.manipulate(address);
  const images: ImageRef[] = [];
  try {
    // Measured once rendered, because loading turns the pixels upright.
    let image = await context.renderAsync();
    images.push(image);
    const size = shrunkSize(image, longestSide);
    if (size) {
      image = await context.resize(size).renderAsync();
      images.push(image);
    }
    if (Platform.OS === 'web') {
      // A canvas would turn what is transparent black.
      const { width, height } = image;
      image = await context.extent({ width, height, backgroundColor: '#FFFFFF' }).renderAsync();
      images.push(image);
    }
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return await readPicture(uri).finally(() => discardPicture(uri));
  } finally {
    images.forEach(releaseImage);
    context.release();
  }
}

export const photoSource: PhotoSource = {
  openSettings,

  requestCamera: async () => (await Camera.requestCameraPermissionsAsync()).granted,

  // The system's picker hands over only the chosen photos, so it needs no permission.
  pick: (most) =>
    launchImageLibraryAsync({
      mediaTypes: 'images',
      ...(most > 1 && {
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: most,
      }),
    }).then(addressesIn),

  pendingPick: Platform.OS === 'android' ? () => getPendingResultAsync().then(addressesIn) : null,

  toJpeg: (address) =>
    encode(address, PHOTO_SIDE, JPEG_QUALITY).finally(() => discardPicture(address)),

  toSmallJpeg: (address) => (shrinkOffThread ?? encode)(address, SMALL_PHOTO_SIDE, JPEG_QUALITY),
};
