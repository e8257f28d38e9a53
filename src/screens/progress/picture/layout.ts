import { fitSquares } from '@/domain/progress/wall';
import { drawTiles, type TilePath, type TileSpec, tileSpan } from '@/domain/tiles/drawTiles';
import type { TilePicture } from '@/domain/tiles/pictureLink';
import { formatNumber } from '@/i18n/format';
import { light } from '@/theme/colors';
import type { FontName } from '@/theme/fontFiles';

/** In pixels. Four by five is what most apps show whole. */
export const PICTURE = { width: 1440, height: 1800 } as const;

const MARGIN = 110;
const TILES = { x: MARGIN, y: 490, width: PICTURE.width - 2 * MARGIN, height: 1110 };
const PANEL_GAP = 16;
const LARGEST_TILE = 300;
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

export interface PictureBlock {
  x: number;
  y: number;
  scale: number;
  paths: TilePath[];
}

/** Everything in a picture, for the preview and the file alike. It is the same in light and dark. */
export interface PictureLayout {
  background: string;
  texts: PictureText[];
  blocks: PictureBlock[];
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
    size: Math.min(largest, Math.floor(TILES.width / length)),
    font,
    fill,
  };
}

const framed = ({ count, caption, footer }: Words, blocks: PictureBlock[]): PictureLayout => ({
  background: light.hero,
  blocks,
  texts: [
    line(formatNumber(count), 300, 250, 'Inter_700Bold', light.accent),
    line(caption, 410, 76, 'Inter_600SemiBold', light.onHero),
    line(footer, 1700, 54, 'Inter_400Regular', light.onHeroMuted),
  ].filter(({ text }) => text !== ''),
});

/** Squares in a grid that is centred in the tiles' area. */
function gridOf(count: number, gap: number, largest = Infinity) {
  const fitted = fitSquares(Math.max(1, count), TILES.width, TILES.height, gap);
  // One column more fills the width, where the height would leave a strip bare.
  const columns = Math.ceil((TILES.width + gap) / (Math.min(fitted.side, largest) + gap) - 0.01);
  const step = (TILES.width + gap) / columns;
  const y = TILES.y + (TILES.height + gap - Math.ceil(count / columns) * step) / 2;
  return { columns, step, y };
}

export function wallPicture(words: Words, panels: readonly Omit<TileSpec, 'columns'>[]) {
  const alone = panels.length === 1;
  const { columns, step, y } = alone
    ? { columns: 1, step: TILES.height + PANEL_GAP, y: TILES.y }
    : gridOf(panels.length, PANEL_GAP);
  const blocks = panels.map((panel, index) => ({
    x: TILES.x + (index % columns) * step,
    y: y + Math.floor(index / columns) * step,
    scale: (step - PANEL_GAP) / tileSpan(10),
    paths: drawTiles({ ...panel, columns: 10, faint: FAINT }).paths,
  }));
  return framed(words, blocks);
}

/** The last row is made up with faint tiles. */
export function tilePicture({ colors, pattern, tones, ...words }: TilePicture) {
  const { columns, y } = gridOf(Math.max(1, colors.length), 0, LARGEST_TILE);
  const count = Math.max(1, Math.ceil(colors.length / columns)) * columns;
  const { paths, width } = drawTiles({ colors, pattern, tones, columns, count, faint: FAINT });
  return framed(words, [{ x: TILES.x, y, scale: TILES.width / width, paths }]);
}
