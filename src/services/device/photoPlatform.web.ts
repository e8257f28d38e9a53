import type { ImageRef } from 'expo-image-manipulator';
import { shrunkSize } from '@/domain/photos';

export const openSettings = null;

export const readPicture = async (address: string) =>
  new Uint8Array(await (await fetch(address)).arrayBuffer());

export const discardPicture = (address: string) => URL.revokeObjectURL(address);

/** In a browser each rendered image holds a full-size PNG, which `release` leaves behind. */
export const releaseImage = (image: ImageRef & { uri?: string }) => discardPicture(image.uri ?? '');

/** The manipulator resamples in JavaScript, which would stall a list while it scrolls. */
export async function shrinkOffThread(address: string, longestSide: number, quality: number) {
  const full = await createImageBitmap(await (await fetch(address)).blob());
  const { width, height } = shrunkSize(full, longestSide) ?? full;
  const resize = { resizeWidth: width, resizeHeight: height, resizeQuality: 'high' } as const;
  const small = await createImageBitmap(full, resize).finally(() => full.close());
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('bitmaprenderer')?.transferFromImageBitmap(small);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return new Uint8Array(await jpeg.arrayBuffer());
}
