import type { Day } from '@/domain/days';
import type { GoalProgress } from '@/domain/progress/goal';
import { milestonesReached } from '@/domain/progress/milestones';
import type { Tally } from '@/domain/progress/tally';
import { planWall, type Span, spanOfPanel, stretchOfEachTile } from '@/domain/progress/wall';
import type { Tables } from '@/services/types/store';

/** History runs from the starting count, which has no items, on through the items by date. */
export type Counts = Pick<Tally, 'total' | 'startingCount'>;

/** The items that hold a span's things, and the place at which the first of them begins. */
async function readItemsIn({ totals }: Tables, { from, to }: Span, { startingCount }: Counts) {
  const first = Math.max(from, startingCount) - startingCount;
  const count = to - startingCount - first;
  const [position] = count > 0 ? await totals.positions([first + 1]) : [];
  if (!position) return { squares: [], start: startingCount };
  const squares = await totals.squaresFrom(position.day, first - position.before, count);
  return { squares, start: startingCount + position.before + (squares[0]?.before ?? 0) };
}

/** A wall's plan, and the category of each filled tile, from the first panel's first tile. */
export async function readWall(tables: Tables, span: Span, counts: Counts) {
  const plan = planWall(span);
  const filled = { from: span.from, to: Math.min(span.to, counts.total) };
  const { squares, start } =
    plan.unit === 1
      ? await readItemsIn(tables, filled, counts)
      : { squares: await tables.totals.byMonthAndCategory(), start: counts.startingCount };
  const stretches = [{ quantity: start, categoryId: null }, ...squares];
  const tiles = stretchOfEachTile(stretches, 0, filled, plan.unit);
  return { ...plan, categoryIds: tiles.map(({ categoryId }) => categoryId) };
}

export type WallData = Awaited<ReturnType<typeof readWall>>;

/** Where a goal lies in history: it ends with the things of its last day so far. */
export async function readGoalWall(
  tables: Tables,
  { record, count }: GoalProgress,
  counts: Counts,
) {
  const end = counts.startingCount + (await tables.totals.between('', record.endDay));
  const from = Math.max(0, end - count);
  const span = { from, to: from + Math.max(count, record.target) };
  return readWall(tables, span, { ...counts, total: end });
}

/** One sheet: a category for each of its things, its items, and the days that they span. */
export async function readSheet(tables: Tables, number: number, counts: Counts) {
  const span = spanOfPanel(number - 1, 1);
  const filled = { from: span.from, to: Math.min(span.to, counts.total) };
  const { squares, start } = await readItemsIn(tables, filled, counts);
  const stretches = [{ quantity: start, categoryId: null }, ...squares];
  const [first, last] = [squares[0]?.day, squares.at(-1)?.day];
  return {
    categoryIds: stretchOfEachTile(stretches, 0, filled, 1).map(({ categoryId }) => categoryId),
    itemIds: squares.map(({ id }) => id),
    fromStart: Math.max(0, Math.min(filled.to, counts.startingCount) - filled.from),
    days: first && last ? { first, last } : null,
  };
}

export interface Milestone {
  count: number;
  /** Null when it lies within the starting count. */
  day: Day | null;
}

/** The best streak and day, and the day on which each milestone was reached. */
export async function readAchievements({ totals }: Tables, { total, startingCount }: Counts) {
  const reached = milestonesReached(total);
  const [bests, positions] = await Promise.all([
    totals.bests(),
    totals.positions(reached.map((count) => count - startingCount)),
  ]);
  const milestones = reached.map((count): Milestone => ({
    count,
    day: positions.find(({ nth }) => nth === count - startingCount)?.day ?? null,
  }));
  return { ...bests, milestones };
}

/** The day on which it all began, before the app if there is a starting count. */
export async function readFirstDay({ totals, records }: Tables): Promise<Day | null> {
  const [starts, positions] = await Promise.all([
    records.live('startingCount'),
    totals.positions([1]),
  ]);
  return [...starts, ...positions].map(({ day }) => day).sort()[0] ?? null;
}
