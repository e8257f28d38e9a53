/** The longest side of a stored photo, and of the small version that lists show. */
export const PHOTO_SIDE = 1600;
export const SMALL_PHOTO_SIDE = 640;

export interface Size {
  width: number;
  height: number;
}

/** The size to shrink a picture to, or null when it is small enough: it is never enlarged. */
export function shrunkSize({ width, height }: Size, longestSide = PHOTO_SIDE): Size | null {
  const scale = longestSide / Math.max(width, height);
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return scale < 1 ? { width: scaled(width), height: scaled(height) } : null;
}
