/** A tile's side and the step from one tile to the next, in drawing units. */
export const TILE_SIZE = 24;
export const TILE_PITCH = 26;

/** A corner of an outline. With a radius it is reached by an arc, clockwise when positive. */
type Point = readonly [x: number, y: number, radius?: number];

const quarterRing = (inner: number, outer: number): Point[] => [
  [inner, 0],
  [outer, 0],
  [0, outer, outer],
  [0, inner],
  [inner, 0, -inner],
];

const turned = (outline: readonly Point[], turns: number): readonly Point[] =>
  turns === 0
    ? outline
    : turned(
        outline.map(([x, y, radius]) => [TILE_SIZE - y, x, radius]),
        turns - 1,
      );

/** Each motif is a few outlines that lean on the tile's top left corner. */
// prettier-ignore
const MOTIFS = {
  leaf: [[[0, 0], [24, 24, 24], [0, 0, 24]]],
  ring: [quarterRing(11, 22)],
  fan: [[[0, 0], [19, 0], [0, 19, 19]]],
  ripple: [quarterRing(5, 11), quarterRing(17, 23)],
  arcs: [quarterRing(8, 16), turned(quarterRing(8, 16), 2)],
  triangle: [[[0, 0], [24, 0], [0, 24]]],
  dome: [[[0, 0], [24, 0], [0, 0, 12]]],
  band: [[[12, 0], [24, 0], [0, 24], [0, 12]], [[24, 12], [24, 24], [12, 24]]],
  elbow: [[[9, 0], [18, 0], [18, 18], [0, 18], [0, 9], [9, 9]]],
  hourglass: [[[0, 0], [24, 0], [12, 12]], [[0, 24], [12, 12], [24, 24]]],
  star: [[[12, 0], [24, 12, -12], [12, 24, -12], [0, 12, -12], [12, 0, -12]]],
  dot: [[[4, 12], [20, 12, 8], [4, 12, 8]]],
  petal: [[[1, 1], [10, 1], [10, 19, 9], [1, 10, 9]]],
  kite: [[[0, 0], [18, 6], [24, 24], [6, 18]]],
} satisfies Record<string, readonly (readonly Point[])[]>;

export type Motif = keyof typeof MOTIFS;

/** Relative commands that start at the tile’s corner, so one string serves every tile. */
function pathOf(outline: readonly Point[]) {
  let [fromX, fromY] = [0, 0];
  const segments = outline.map(([x, y, radius], index) => {
    const to = `${x - fromX} ${y - fromY}`;
    [fromX, fromY] = [x, y];
    if (index === 0) return `m${to}`;
    if (!radius) return `l${to}`;
    return `a${Math.abs(radius)} ${Math.abs(radius)} 0 0 ${radius > 0 ? 1 : 0} ${to}`;
  });
  return `${segments.join('')}z`;
}

const paths = new Map<string, string[]>();

/** A motif after some quarter turns clockwise. Each part is drawn from the tile's corner. */
export function motifParts(motif: Motif, turns: number): string[] {
  const key = motif + (turns % 4);
  const outlines: readonly (readonly Point[])[] = MOTIFS[motif];
  const parts = paths.get(key) ?? outlines.map((outline) => pathOf(turned(outline, turns % 4)));
  paths.set(key, parts);
  return parts;
}
