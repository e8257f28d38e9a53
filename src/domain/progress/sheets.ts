import type { Item } from '../records';

export const SHEET_SIZE = 100;

/** The sheet being filled. A full sheet stays on show until the next item starts a new one. */
export function currentSheet(total: number) {
  const number = Math.max(1, Math.ceil(total / SHEET_SIZE));
  return { number, filled: total - (number - 1) * SHEET_SIZE };
}

/** One square for each unit of quantity, and `count` at most. */
export function squaresOf<T extends Pick<Item, 'quantity'>>(
  items: readonly T[],
  count: number,
): T[] {
  const squares: T[] = [];
  let position = 0;
  for (const item of items) {
    position += item.quantity;
    while (squares.length < Math.min(count, position)) squares.push(item);
  }
  return squares;
}
