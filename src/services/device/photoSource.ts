import { Camera } from 'expo-camera';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { shrunkSize } from '@/domain/photos';
import type { PhotoSource } from '../types/photoSource';
import { discardPicture, openSettings, readPicture, releaseImage } from './photoPlatform';

const JPEG_QUALITY = 0.8;

async function pendingPick() {
  const result = await getPendingResultAsync();
  return (result && 'assets' in result && result.assets?.[0]?.uri) || null;
}

export const photoSource: PhotoSource = {
  openSettings,

  requestCamera: async () => (await Camera.requestCameraPermissionsAsync()).granted,

  // The system's picker hands over only the chosen photo, so it needs no permission.
  pick: async () =>
    (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0]?.uri ?? null,

  pendingPick: Platform.OS === 'android' ? pendingPick : null,

  // Small pictures are encoded again too: that is what drops the location.
  async toJpeg(address) {
    const context = ImageManipulator.manipulate(address);
    const images: ImageRef[] = [];
    const addresses = [address];
    try {
      // Measured once rendered, because loading turns the pixels upright.
      let image = await context.renderAsync();
      images.push(image);
      const size = shrunkSize(image);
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
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
      addresses.push(uri);
      return await readPicture(uri);
    } finally {
      addresses.forEach(discardPicture);
      images.forEach(releaseImage);
      context.release();
    }
  },
};
