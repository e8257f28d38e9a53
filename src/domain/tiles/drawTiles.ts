import { motifParts, TILE_PITCH, TILE_SIZE } from './motifs';
import { patternOf, type Tones, warmTonesOf } from './patterns';

/** A `#RRGGBB` colour, null for a thing with no category, or undefined for a tile still to come. */
export type TileColor = string | null | undefined;

export interface TileSpec {
  colors: readonly TileColor[];
  columns: number;
  /** Any whole number. The first hundred has pattern 0. */
  pattern: number;
  /** Places in all, when some are still to come. */
  count?: number;
  /** The first place drawn. Those before it stay blank. */
  from?: number;
  /** In place of the pattern's own two warm tones. */
  tones?: Tones;
  /** The colour of tiles still to come, and of what they lie on. Without it they are not drawn. */
  faint?: readonly [tile: string, behind: string];
  /** One shade for each category, for tiles too small to show two. It halves their paths. */
  tiny?: boolean;
}

/** Tiles at a place, in drawing units. */
export type Panel = TileSpec & { x?: number; y?: number };

export interface TilePath {
  fill: string;
  d: string;
}

export interface TileDrawing {
  width: number;
  height: number;
  /** In drawing order, one for each colour of ground and of motif. */
  paths: TilePath[];
}

const GAP = TILE_PITCH - TILE_SIZE;
const GROUND = `h${TILE_SIZE}v${TILE_SIZE}h-${TILE_SIZE}z`;
const CREAM = '#FFF0D4';
const SHADE = '#2B180C';

const mixed = new Map<string, string>();

/** The colour that lies `share` of the way from one to another. */
function mix(from: string, to: string, share: number) {
  const key = from + to + share;
  const known = mixed.get(key);
  if (known) return known;
  const channel = (color: string, at: number) => parseInt(color.slice(at, at + 2), 16) || 0;
  const channels = [1, 3, 5].map((at) =>
    Math.round(channel(from, at) * (1 - share) + channel(to, at) * share)
      .toString(16)
      .padStart(2, '0'),
  );
  const color = `#${channels.join('')}`;
  mixed.set(key, color);
  return color;
}

/** The length of so many tiles side by side, in drawing units. */
export const tileSpan = (tiles: number) => Math.max(1, tiles) * TILE_PITCH - GAP;

export const tileCorner = (index: number, columns: number) => ({
  x: (index % columns) * TILE_PITCH,
  y: Math.floor(index / columns) * TILE_PITCH,
});

function fillsOf(color: TileColor, second: boolean, tones: Tones, faint: TileSpec['faint']) {
  if (color === undefined) return faint && [faint[0], mix(faint[0], faint[1], 0.55)];
  const ground = color === null ? tones[second ? 1 : 0] : color;
  const shaded = mix(ground, SHADE, second && color !== null ? 0.16 : 0);
  return [shaded, mix(shaded, CREAM, 0.48)];
}

/**
 * Panels of tiles, each at its place in drawing units. They share their paths, since each path is a
 * native view on a phone. Every fill is a `#RRGGBB` colour made here, so it is safe in markup.
 */
export function drawPanels(panels: readonly Panel[]): TilePath[] {
  const grounds = new Map<string, string>();
  const motifs = new Map<string, string>();
  for (const { x = 0, y = 0, colors, columns, faint, ...spec } of panels) {
    const { motif, turn, tone } = patternOf(spec.pattern);
    const tones = spec.tones ?? warmTonesOf(spec.pattern);
    for (let index = spec.from ?? 0; index < (spec.count ?? colors.length); index++) {
      const row = Math.floor(index / columns);
      const column = index % columns;
      const second = tone(row, column) % 2 === 1 && !(spec.tiny && colors[index]);
      const [ground, light] = fillsOf(colors[index], second, tones, faint) ?? [];
      if (!ground || !light) continue;
      const corner = `M${Math.round(x) + column * TILE_PITCH} ${Math.round(y) + row * TILE_PITCH}`;
      grounds.set(ground, (grounds.get(ground) ?? '') + corner + GROUND);
      const parts = motifParts(
        typeof motif === 'string' ? motif : motif(row, column),
        turn(row, column),
      );
      motifs.set(light, (motifs.get(light) ?? '') + corner + parts.join(corner));
    }
  }
  return [...grounds, ...motifs].map(([fill, d]) => ({ fill, d }));
}

/** Tiles as a few SVG paths. */
export const drawTiles = (spec: TileSpec): TileDrawing => ({
  width: tileSpan(spec.columns),
  height: tileSpan(Math.ceil((spec.count ?? spec.colors.length) / spec.columns)),
  paths: drawPanels([spec]),
});

/** The same tiles as an `<svg>` element, which takes the width that its style gives it. */
export function tilesMarkup(spec: TileSpec) {
  const { width, height, paths } = drawTiles(spec);
  const inner = paths.map(({ fill, d }) => `<path fill="${fill}" d="${d}"/>`).join('');
  return `<svg viewBox="0 0 ${width} ${height}" aria-hidden="true">${inner}</svg>`;
}
