import { SHEET_SIZE } from './sheets';

/** As many as fit a small phone while each is still large enough for a thumb. */
const MOST_PANELS = 42;

/** Things by their place in all of history, from 0. `to` is the first one left out. */
export interface Span {
  from: number;
  to: number;
}

/** A square of a hundred tiles. While a tile is one thing, it is a sheet. */
export interface Panel {
  /** Its place among all panels of its size, from 0. */
  index: number;
  /** The tiles that lie within the wall's span. */
  firstTile: number;
  tileCount: number;
}

export interface WallPlan extends Span {
  /** How many things a tile stands for: 1, 10, 100 and so on. */
  unit: number;
  panels: Panel[];
}

/** The finest wall that shows a whole span at once. Its work does not grow with the span. */
export function planWall({ from, to }: Span): WallPlan {
  let unit = 1;
  const edges = () =>
    [Math.floor(from / unit / SHEET_SIZE), Math.ceil(to / unit / SHEET_SIZE)] as const;
  while (edges()[1] - edges()[0] > MOST_PANELS) unit *= 10;
  const [first, end] = edges();
  const panels = Array.from({ length: end - first }, (_, at) => {
    const index = first + at;
    return {
      index,
      firstTile: Math.max(0, Math.floor(from / unit) - index * SHEET_SIZE),
      tileCount: Math.min(SHEET_SIZE, Math.ceil(to / unit) - index * SHEET_SIZE),
    };
  });
  return { from, to, unit, panels };
}

export function spanOfPanel(index: number, unit: number): Span {
  return { from: index * SHEET_SIZE * unit, to: (index + 1) * SHEET_SIZE * unit };
}

/** Every sheet so far, with the rest of the one being filled. */
export const allSheets = (total: number): Span => ({
  from: 0,
  to: Math.max(1, Math.ceil(total / SHEET_SIZE)) * SHEET_SIZE,
});

/** Things in a row that share a category. */
export interface Stretch {
  quantity: number;
  categoryId: string | null;
}

/**
 * The stretch that each tile of a filled span shows, from the tile that holds `span.from`. The
 * stretches begin at place 0. A tile of many things shows the first of them.
 */
export function stretchOfEachTile<T extends Stretch>(
  stretches: readonly T[],
  { from, to }: Span,
  unit: number,
): T[] {
  const tiles: T[] = [];
  const firstTile = Math.floor(from / unit);
  const nextPlace = () => Math.max(from, (firstTile + tiles.length) * unit);
  let end = 0;
  for (const stretch of stretches) {
    end += stretch.quantity;
    while (nextPlace() < Math.min(end, to)) tiles.push(stretch);
  }
  return tiles;
}

/** The number of columns that makes so many squares largest in a box, and their side. */
export function fitSquares(count: number, width: number, height: number, gap: number) {
  let best = { columns: 1, side: 0 };
  for (let columns = 1; columns <= count; columns++) {
    const rows = Math.ceil(count / columns);
    const side = Math.min((width + gap) / columns, (height + gap) / rows) - gap;
    if (side > best.side) best = { columns, side };
  }
  return best;
}
