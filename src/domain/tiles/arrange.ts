import { SHEET_SIZE } from '../progress/sheets';
import { type Panel, type TileSpec, tileSpan } from './drawTiles';
import { TILE_PITCH } from './motifs';

/** Panels in their places, in drawing units. Screens and pictures draw the same arrangements. */
export interface Arrangement {
  width: number;
  height: number;
  panels: (Panel & { x: number; y: number; count: number })[];
}

export type Tiling = Pick<TileSpec, 'colors' | 'pattern' | 'tones'>;

export const SHEET_SIDE = tileSpan(10);
const SHEET_PITCH = SHEET_SIDE + 14;
const MOST_ACROSS = 6;
/** A block wider than this changes its pattern every few rows, like a quilt. */
const WIDEST_IN_ONE_PATTERN = 18;

/** For a wall about `ratio` times as wide as tall. */
export const sheetsAcross = (places: number, ratio = 1) =>
  Math.min(MOST_ACROSS, Math.ceil(Math.sqrt((places * ratio) / SHEET_SIZE)));

/** Sheets of 10 by 10, each in the next pattern. The last ends with the last place. */
export function asSheets(
  { colors, pattern }: Tiling,
  places = colors.length,
  across = sheetsAcross(places),
): Arrangement {
  const panels = Array.from({ length: Math.ceil(places / SHEET_SIZE) }, (_, index) => ({
    x: (index % across) * SHEET_PITCH,
    y: Math.floor(index / across) * SHEET_PITCH,
    colors: colors.slice(index * SHEET_SIZE, (index + 1) * SHEET_SIZE),
    count: Math.min(SHEET_SIZE, places - index * SHEET_SIZE),
    columns: 10,
    pattern: pattern + index,
    tiny: across > 2,
  }));
  const height = Math.max(...panels.map(({ y, count }) => y + tileSpan(Math.ceil(count / 10))));
  return { width: (across - 1) * SHEET_PITCH + SHEET_SIDE, height, panels };
}

/** One block of whole rows. The places that are left over are still to come. */
export function asBlock(tiling: Tiling, columns: number, fewestRows = 1): Arrangement {
  const rows = Math.max(fewestRows, Math.ceil(tiling.colors.length / columns));
  const band = columns > WIDEST_IN_ONE_PATTERN ? 4 : rows;
  const panels = Array.from({ length: Math.ceil(rows / band) }, (_, index) => ({
    x: 0,
    y: index * band * TILE_PITCH,
    colors: tiling.colors.slice(index * band * columns, (index + 1) * band * columns),
    count: Math.min(band, rows - index * band) * columns,
    columns,
    pattern: tiling.pattern + index,
    tones: tiling.tones,
  }));
  return { width: tileSpan(columns), height: tileSpan(rows), panels };
}

/** For a block about `ratio` times as wide as tall. Patterns repeat in twos, so the number is even. */
export const columnsFor = (tiles: number, ratio: number) =>
  2 * Math.ceil(Math.sqrt(tiles * ratio) / 2);

/** Sheets that would fill less of a square than this are joined into one block. */
const LEAST_FILLED = 0.7;

/** Tiles that fill a square, however many they are. A wall keeps its sheets where they do. */
export function asSquare(tiling: Tiling, isWall: boolean) {
  const { length } = tiling.colors;
  const across = Math.ceil(Math.sqrt(length / SHEET_SIZE));
  const places = across * across * SHEET_SIZE;
  if (isWall && length >= LEAST_FILLED * places) return asSheets(tiling, places, across);
  const columns = Math.max(2, Math.ceil(Math.sqrt(length)));
  return asBlock(tiling, columns, columns);
}
