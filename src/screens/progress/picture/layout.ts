import { asSquare, type Tiling } from '@/domain/tiles/arrange';
import { drawPanels, type TilePath } from '@/domain/tiles/drawTiles';
import type { TilePicture } from '@/domain/tiles/pictureLink';
import { formatNumber } from '@/i18n/format';
import { light } from '@/theme/colors';
import type { FontName } from '@/theme/fontFiles';

/** In pixels. Three by four, as a phone's photos are. */
export const PICTURE = { width: 1440, height: 1920 } as const;

const MARGIN = 110;
const LONGEST_FOOTER = 48;
const TILES = { x: MARGIN, y: 530, side: PICTURE.width - 2 * MARGIN };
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

type Words = Pick<TilePicture, 'count' | 'caption' | 'footer'> & { title?: string };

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

/** A footer too long for one line breaks after its first phrase. */
function footerLines(footer: string): [text: string, y: number][] {
  const [first = '', ...rest] = footer.split(' · ');
  if (footer.length <= LONGEST_FOOTER || rest.length === 0) return [[footer, 1845]];
  return [
    [first, 1818],
    [rest.join(' · '), 1874],
  ];
}

export function layOutPicture(words: Words, tiling: Tiling, isWall = false): PictureLayout {
  const { title = '', count, caption, footer } = words;
  const { width, panels } = asSquare(tiling, isWall);
  const paths = drawPanels(panels.map((panel) => ({ ...panel, faint: FAINT })));
  const lift = title ? 0 : 40;
  return {
    background: light.hero,
    tiles: { x: TILES.x, y: TILES.y, scale: TILES.side / width, paths },
    texts: [
      line(title, 150, 64, 'Inter_600SemiBold', light.onHeroMuted),
      line(formatNumber(count), 355 - lift, 210, 'Inter_700Bold', light.accent),
      line(caption, 462 - lift, 68, 'Inter_600SemiBold', light.onHero),
      ...footerLines(footer).map(([text, y]) =>
        line(text, y, 44, 'Inter_400Regular', light.onHeroMuted),
      ),
    ].filter(({ text }) => text !== ''),
  };
}
