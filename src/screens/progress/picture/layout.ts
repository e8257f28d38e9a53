import { SHEET_SIZE } from '@/domain/progress/sheets';
import {
  drawPanels,
  drawTiles,
  type TileColor,
  type TilePath,
  tileSpan,
} from '@/domain/tiles/drawTiles';
import type { TilePicture } from '@/domain/tiles/pictureLink';
import { formatNumber } from '@/i18n/format';
import { light } from '@/theme/colors';
import type { FontName } from '@/theme/fontFiles';

/** In pixels. Three by four, as a phone's photos are. */
export const PICTURE = { width: 1440, height: 1920 } as const;

const MARGIN = 110;
const TILES = { x: MARGIN, y: 490, side: PICTURE.width - 2 * MARGIN };
const PANEL_GAP = 16;
const FEWEST_COLUMNS = 4;
/** A wide character's width as a share of its size. */
const CHARACTER_WIDTH = 0.6;

export interface PictureText {
  text: string;
  x: number;
  /** Of the baseline. */
  y: number;
  size: number;
  font: FontName;
  fill: string;
}

interface PictureTiles {
  x: number;
  y: number;
  scale: number;
  paths: TilePath[];
}

/** Everything in a picture, for the preview and the file alike. It is the same in light and dark. */
export interface PictureLayout {
  background: string;
  texts: PictureText[];
  tiles: PictureTiles;
}

type Words = Pick<TilePicture, 'count' | 'caption' | 'footer'>;

const FAINT = [light.heroTrack, light.hero] as const;

function line(text: string, y: number, largest: number, font: FontName, fill: string): PictureText {
  // Scripts from CJK on, and emoji, are about as wide as they are tall.
  const length = [...text].reduce((sum, one) => sum + (one > '\u2e7f' ? 1.1 : CHARACTER_WIDTH), 0);
  return {
    text,
    x: MARGIN,
    y,
    size: Math.min(largest, Math.floor(TILES.side / length)),
    font,
    fill,
  };
}

const framed = ({ count, caption, footer }: Words, tiles: PictureTiles): PictureLayout => ({
  background: light.hero,
  tiles,
  texts: [
    line(formatNumber(count), 280, 240, 'Inter_700Bold', light.accent),
    line(caption, 416, 76, 'Inter_600SemiBold', light.onHero),
    line(footer, 1820, 54, 'Inter_400Regular', light.onHeroMuted),
  ].filter(({ text }) => text !== ''),
});

/** Whole rows of squares that are as wide as the tiles' area, and centred in its height. */
function gridOf(count: number, gap: number, fewestColumns: number) {
  const columns = Math.max(fewestColumns, Math.ceil(Math.sqrt(count)));
  const rows = Math.max(1, Math.ceil(count / columns));
  const pitch = (TILES.side + gap) / columns;
  return { columns, places: rows * columns, pitch, y: TILES.y + ((columns - rows) * pitch) / 2 };
}

/** The last row is made up with faint panels. */
export function wallPicture(phrases: Words, panels: readonly (readonly TileColor[])[]) {
  const { columns, places, pitch, y } = gridOf(panels.length, PANEL_GAP, 1);
  const scale = (pitch - PANEL_GAP) / tileSpan(10);
  const paths = drawPanels(
    Array.from({ length: places }, (_, index) => ({
      x: ((index % columns) * pitch) / scale,
      y: (Math.floor(index / columns) * pitch) / scale,
      colors: panels[index] ?? [],
      count: SHEET_SIZE,
      columns: 10,
      pattern: index,
      faint: FAINT,
    })),
  );
  return framed(phrases, { x: TILES.x, y, scale, paths });
}

/** The square is made up with faint tiles. */
export function tilePicture({ colors, pattern, tones, ...phrases }: TilePicture) {
  const { columns } = gridOf(colors.length, 0, FEWEST_COLUMNS);
  const count = columns * columns;
  const { paths, width } = drawTiles({ colors, pattern, tones, columns, count, faint: FAINT });
  return framed(phrases, { x: TILES.x, y: TILES.y, scale: TILES.side / width, paths });
}
