import { t } from 'i18next';
import { PixelRatio, Platform } from 'react-native';
import type Svg from 'react-native-svg';
import { PICTURE, type PictureLayout } from './layout';

/** The library never calls back for a view that has gone. */
const PATIENCE_MS = 15_000;

/** iOS takes the size in points, and Android in pixels. */
const inSystemUnits = (pixels: number) =>
  Math.round(pixels / (Platform.OS === 'ios' ? PixelRatio.get() : 1));

/** How wide to lay out a preview that shows at `shown`. iOS draws the file at the size of that layout. */
export const layoutWidth = (shown: number) =>
  Platform.OS === 'ios' ? inSystemUnits(PICTURE.width) : shown;

/** A phone draws the preview again at full size. */
export async function toPng(_layout: PictureLayout, preview: Svg | null): Promise<Uint8Array> {
  const size = { width: inSystemUnits(PICTURE.width), height: inSystemUnits(PICTURE.height) };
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
