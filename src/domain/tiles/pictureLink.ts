import * as z from 'zod';
import type { TileColor } from './drawTiles';
import type { Tones } from './patterns';

const MOST_TILES = 500;

/** A picture of one block of tiles, such as a challenge's. Its words must hold no item's name. */
export interface TilePicture {
  count: number;
  caption: string;
  footer: string;
  colors: readonly TileColor[];
  pattern: number;
  tones?: Tones;
}

const color = z.string().regex(/^#[0-9a-f]{6}$/i);

const packedSchema = z.object({
  count: z.int().min(0),
  caption: z.string().max(200),
  footer: z.string().max(200),
  pattern: z.int(),
  tones: z.tuple([color, color]).optional(),
  runs: z.array(z.tuple([color.nullable(), z.int().min(1).max(MOST_TILES)])).max(MOST_TILES),
});

/** Short enough for a link: tiles of one colour in a row are given once. Those to come are left out. */
export function packPicture({ colors, ...rest }: TilePicture): string {
  const runs: [string | null, number][] = [];
  for (const one of colors.slice(0, MOST_TILES)) {
    const last = runs.at(-1);
    if (last && last[0] === one) last[1]++;
    else if (one !== undefined) runs.push([one, 1]);
  }
  return JSON.stringify({ ...rest, runs });
}

/** Null for anything that `packPicture` did not write. */
export function unpackPicture(text: string): TilePicture | null {
  try {
    const { runs, ...rest } = packedSchema.parse(JSON.parse(text));
    const colors = runs.flatMap(([one, length]) => Array.from({ length }, () => one));
    return { ...rest, colors: colors.slice(0, MOST_TILES) };
  } catch {
    return null;
  }
}
