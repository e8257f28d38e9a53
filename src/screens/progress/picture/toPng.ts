import { t } from 'i18next';
import { PixelRatio, Platform } from 'react-native';
import type Svg from 'react-native-svg';
import { PICTURE, type PictureLayout } from './layout';

/** The library never calls back for a view that has gone. */
const PATIENCE_MS = 15_000;

/** A phone draws the preview again at full size. */
export async function toPng(_layout: PictureLayout, preview: Svg | null): Promise<Uint8Array> {
  // iOS takes the size in points, and Android in pixels.
  const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const size = {
    width: Math.round(PICTURE.width / scale),
    height: Math.round(PICTURE.height / scale),
  };
  const base64 = await new Promise<string | undefined>((resolve) => {
    const timer = setTimeout(() => resolve(undefined), preview ? PATIENCE_MS : 0);
    preview?.toDataURL((data) => {
      clearTimeout(timer);
      resolve(data);
    }, size);
  });
  if (!base64) throw new Error(t('progress.picture.notDrawn'));
  const binary = atob(base64.replace(/\s/g, ''));
  return new Uint8Array(binary.length).map((_, index) => binary.charCodeAt(index));
}
