import { SHEET_SIZE } from './sheets';

/** As many squares of a hundred as fit a small phone while each is still large enough for a thumb. */
export const MOST_TILES = 42 * SHEET_SIZE;

/** Things by their place in a period, from 0. `to` is the first one left out. */
export interface Span {
  from: number;
  to: number;
}

/** How many things a tile must stand for to show so many at once: 1, 10, 100 and so on. */
export const unitFor = (things: number, unit = 1): number =>
  things > MOST_TILES * unit ? unitFor(things, unit * 10) : unit;

/** The filled part of a wall's square, of which the first is number 1. */
export function spanOfSquare(number: number, unit: number, total: number): Span {
  const edge = (squares: number) => Math.min(total, squares * SHEET_SIZE * unit);
  return { from: edge(number - 1), to: edge(number) };
}

/** Things in a row that share a category. */
export interface Stretch {
  quantity: number;
  categoryId: string | null;
}

/** As much of each stretch as lies in a span. The stretches begin at place 0. */
export function within<T extends Stretch>(stretches: readonly T[], { from, to }: Span): T[] {
  let end = 0;
  return stretches.flatMap((stretch) => {
    const start = Math.max(from, end);
    end += stretch.quantity;
    const quantity = Math.min(to, end) - start;
    return quantity > 0 ? [{ ...stretch, quantity }] : [];
  });
}

/** The category of each tile. A tile of many things shows the first of them. */
export function tilesOf(stretches: readonly Stretch[], unit: number) {
  const tiles: Stretch['categoryId'][] = [];
  let end = 0;
  for (const { quantity, categoryId } of stretches) {
    end += quantity;
    while (tiles.length * unit < end) tiles.push(categoryId);
  }
  return tiles;
}
