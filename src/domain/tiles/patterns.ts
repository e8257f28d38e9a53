import type { Motif } from './motifs';

type ByPlace<T> = (row: number, column: number) => T;

export interface Pattern {
  motif: Motif | ByPlace<Motif>;
  /** Quarter turns clockwise. */
  turn: ByPlace<number>;
  /** Which of the two tones a tile takes: even for the first, odd for the second. */
  tone: ByPlace<number>;
}

const half = (index: number) => Math.floor(index / 2);

/** Each four tiles face their common corner. */
const inward: ByPlace<number> = (row, column) => (row % 2 ? 1 - (column % 2) : 2 + (column % 2));
const pinwheel: ByPlace<number> = (row, column) => inward(row, column) + 1;
const checks: ByPlace<number> = (row, column) => row + column;
const blocks: ByPlace<number> = (row, column) => half(row) + half(column);
const rows: ByPlace<number> = (row) => row;
const columnPairs: ByPlace<number> = (_, column) => half(column);
const diagonals: ByPlace<number> = (row, column) => half(row + column);
const scattered: ByPlace<number> = (row, column) => ((row * 7 + column * 13 + 5) ** 2 % 23) % 2;

/** Neighbours differ in kind: round after straight, still after busy. */
export const PATTERNS: readonly Pattern[] = [
  { motif: 'leaf', turn: inward, tone: blocks },
  { motif: 'ring', turn: inward, tone: checks },
  { motif: 'triangle', turn: pinwheel, tone: blocks },
  { motif: 'arcs', turn: scattered, tone: rows },
  { motif: 'petal', turn: inward, tone: blocks },
  { motif: 'band', turn: inward, tone: columnPairs },
  { motif: 'fan', turn: (row, column) => 2 + ((column + row) % 2), tone: rows },
  { motif: (row, column) => ((row + column) % 2 ? 'dot' : 'star'), turn: () => 0, tone: checks },
  { motif: 'elbow', turn: inward, tone: blocks },
  { motif: 'ripple', turn: inward, tone: blocks },
  { motif: 'hourglass', turn: checks, tone: diagonals },
  { motif: 'dome', turn: pinwheel, tone: checks },
  { motif: 'kite', turn: inward, tone: blocks },
  { motif: 'leaf', turn: (_, column) => column, tone: columnPairs },
  { motif: 'triangle', turn: (row, column) => (row % 2) * 2 + (column % 2), tone: rows },
  { motif: 'fan', turn: pinwheel, tone: blocks },
];

export type Tones = readonly [string, string];

/** For tiles with no category. Seven pairs over sixteen patterns give 112 different sheets. */
const WARM_TONES: readonly Tones[] = [
  ['#B97C32', '#86491F'],
  ['#8A5630', '#D19A45'],
  ['#C28A2C', '#7C5238'],
  ['#A5672F', '#C4975C'],
  ['#7F4B2A', '#B8863F'],
  ['#CC9238', '#9A6238'],
  ['#94683F', '#BF7A2E'],
];

const cycle = <T>(list: readonly T[], index: number) => list[Math.abs(index) % list.length] as T;

export const patternOf = (index: number) => cycle(PATTERNS, index);
export const warmTonesOf = (index: number) => cycle(WARM_TONES, index);
