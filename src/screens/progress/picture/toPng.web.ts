import { t } from 'i18next';
import { fontStack } from '@/theme/fonts';
import { PICTURE, type PictureLayout, type PictureText } from './layout';

const fontOf = ({ size, font }: PictureText) => `${size}px ${fontStack(font)}`;

export const layoutWidth = (shown: number) => shown;

/** Drawn on a canvas, because an SVG that a browser turns into an image loses the app's fonts. */
export async function toPng({ background, tiles, texts }: PictureLayout): Promise<Uint8Array> {
  // A font that cannot be had gives way to the system's.
  await Promise.allSettled(texts.map((text) => document.fonts.load(fontOf(text))));
  const canvas = Object.assign(document.createElement('canvas'), PICTURE);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(t('progress.picture.notDrawn'));

  context.fillStyle = background;
  context.fillRect(0, 0, PICTURE.width, PICTURE.height);
  for (const text of texts) {
    context.font = fontOf(text);
    context.fillStyle = text.fill;
    context.fillText(text.text, text.x, text.y);
  }
  context.setTransform(tiles.scale, 0, 0, tiles.scale, tiles.x, tiles.y);
  for (const { fill, d } of tiles.paths) {
    context.fillStyle = fill;
    context.fill(new Path2D(d));
  }

  const blob = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/png'));
  if (!blob) throw new Error(t('progress.picture.notDrawn'));
  return new Uint8Array(await blob.arrayBuffer());
}
