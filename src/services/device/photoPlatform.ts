import { File, Paths } from 'expo-file-system';
import type { ImageRef } from 'expo-image-manipulator';
import { Linking } from 'react-native';
import type { PhotoSource } from '../types/photoSource';

export const openSettings: PhotoSource['openSettings'] = () => void Linking.openSettings();

export const readPicture = (address: string): Promise<Uint8Array> => new File(address).bytes();

/** Only the app's own copies: the original in the user's library is never touched. */
export function discardPicture(address: string) {
  try {
    if (address.startsWith(Paths.cache.uri)) new File(address).delete();
  } catch {
    // The system empties the cache by itself.
  }
}

export const releaseImage = (image: ImageRef) => image.release();

type Shrink = (address: string, longestSide: number, quality: number) => Promise<Uint8Array>;

/** Only a browser needs its own way: on a phone the manipulator is off the main thread already. */
export const shrinkOffThread = null as Shrink | null;
