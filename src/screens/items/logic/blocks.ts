import type { ItemKey, ItemPage } from '@/services/types/queries/items';

/** The list is read, drawn and measured in blocks of this many rows. One fills a phone. */
export const BLOCK_ROWS = 10;

/** How much is kept drawn above the top of the view and below it, in screen heights. */
const SCREENS_ABOVE = 1.5;
const SCREENS_BELOW = 2.5;

/** A run of blocks: the number of its first, and how many. */
export interface Span {
  first: number;
  count: number;
}

export interface Block {
  index: number;
  rows: ItemPage['rows'];
  /** The row before it. */
  after: ItemKey | null;
}

export const blocksOf = (rows: ItemPage['rows'], first: number, after: ItemKey | null): Block[] =>
  Array.from({ length: Math.ceil(rows.length / BLOCK_ROWS) }, (_, nth) => ({
    index: first + nth,
    rows: rows.slice(nth * BLOCK_ROWS, (nth + 1) * BLOCK_ROWS),
    after: rows[nth * BLOCK_ROWS - 1]?.key ?? after,
  }));

/**
 * The blocks to draw at a scroll offset. `heights` are those of every block from the top of the
 * list through the last one drawn; `more` says that the list goes on after them.
 */
export function spanAt(
  heights: readonly number[],
  more: boolean,
  offset: number,
  screenHeight: number,
): Span {
  const top = offset - SCREENS_ABOVE * screenHeight;
  const bottom = offset + SCREENS_BELOW * screenHeight;
  let first = 0;
  let end = 0;
  let edge = 0;
  for (const height of heights) {
    if (edge >= bottom) break;
    if (edge <= top) first = end;
    edge += height;
    end++;
  }
  if (more && edge < bottom) end++;
  return { first, count: Math.max(1, end - first) };
}
