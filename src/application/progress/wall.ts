import { addDays, type Day, LAST_DAY } from '@/domain/days';
import type { GoalProgress } from '@/domain/progress/goal';
import { milestonesReached } from '@/domain/progress/milestones';
import type { Tally } from '@/domain/progress/tally';
import {
  planWall,
  type Span,
  spanOfPanel,
  type Stretch,
  stretchOfEachTile,
} from '@/domain/progress/wall';
import type { Tables } from '@/services/types/store';

/** A wall runs from the starting count, which has no items, on through the items by date. */
export type Counts = Pick<Tally, 'total' | 'startingCount'>;

/** The things that a wall lays out from its first tile: all of them, or only a goal's. */
export type WallScope = Counts | { total: number; startDay: Day; endDay: Day };

export const scopeOfGoal = ({ record: { startDay, endDay }, count }: GoalProgress): WallScope => ({
  total: count,
  startDay,
  endDay,
});

/** A scope's part of the starting count, its days, and the things logged before those days. */
async function readBounds({ totals }: Tables, scope: WallScope) {
  if ('startingCount' in scope) return { ...scope, startDay: '', endDay: LAST_DAY, earlier: 0 };
  const [logged, earlier] = await Promise.all([
    totals.between(scope.startDay, scope.endDay),
    totals.between('', addDays(scope.startDay, -1)),
  ]);
  return { ...scope, startingCount: Math.max(0, scope.total - logged), earlier };
}

type Bounds = Awaited<ReturnType<typeof readBounds>>;

/** The items that hold a span's things, and the place at which the first of them begins. */
async function readItemsIn({ totals }: Tables, { from, to }: Span, bounds: Bounds) {
  const { startingCount, earlier } = bounds;
  const firstPlace = Math.max(from, startingCount);
  const first = firstPlace - startingCount + earlier;
  const [position] = to > firstPlace ? await totals.positions([first + 1]) : [];
  if (!position) return { squares: [], start: startingCount };
  const skip = first - position.before;
  const squares = await totals.squaresFrom(position.day, skip, to - firstPlace);
  return { squares, start: firstPlace - skip + (squares[0]?.before ?? 0) };
}

/** Whatever lies before `start`, where the stretches begin, has no category. */
const tileCategories = (stretches: readonly Stretch[], start: number, filled: Span, unit: number) =>
  stretchOfEachTile([{ quantity: start, categoryId: null }, ...stretches], filled, unit).map(
    ({ categoryId }) => categoryId,
  );

/** A wall's plan, and the category of each filled tile, from the first panel's first tile. */
export async function readWall(tables: Tables, span: Span, scope: WallScope) {
  const plan = planWall(span);
  const bounds = await readBounds(tables, scope);
  const filled = { from: span.from, to: Math.min(span.to, scope.total) };
  const { squares, start } =
    plan.unit === 1
      ? await readItemsIn(tables, filled, bounds)
      : {
          squares: await tables.totals.byMonthAndCategory(bounds.startDay, bounds.endDay),
          start: bounds.startingCount,
        };
  return { ...plan, categoryIds: tileCategories(squares, start, filled, plan.unit) };
}

export type WallData = Awaited<ReturnType<typeof readWall>>;

export const readGoalWall = (tables: Tables, goal: GoalProgress) =>
  readWall(tables, { from: 0, to: Math.max(goal.count, goal.record.target) }, scopeOfGoal(goal));

/** One sheet: a category for each of its things, its items, and the days that they span. */
export async function readSheet(tables: Tables, number: number, scope: WallScope) {
  const bounds = await readBounds(tables, scope);
  const span = spanOfPanel(number - 1, 1);
  const filled = { from: span.from, to: Math.min(span.to, scope.total) };
  const { squares, start } = await readItemsIn(tables, filled, bounds);
  const [first, last] = [squares[0]?.day, squares.at(-1)?.day];
  return {
    categoryIds: tileCategories(squares, start, filled, 1),
    // A pile can lie across two sheets, and each lists only its own part.
    parts: squares.map(({ id, before, quantity }) => {
      const from = start + before - (squares[0]?.before ?? 0);
      return { id, quantity: Math.min(filled.to, from + quantity) - Math.max(filled.from, from) };
    }),
    fromStart: Math.max(0, Math.min(filled.to, bounds.startingCount) - filled.from),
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
