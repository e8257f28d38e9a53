import { categoryOf } from '@/domain/catalog';
import { addDays, type Day, LAST_DAY } from '@/domain/days';
import { arrangeGoals } from '@/domain/progress/goal';
import { type Days, daysOf, NO_CATEGORY, type Selection } from '@/domain/progress/selection';
import { SHEET_SIZE } from '@/domain/progress/sheets';
import { type Span, spanOfSquare, tilesOf, unitFor, within } from '@/domain/progress/wall';
import type { Goal } from '@/domain/records';
import type { Tables } from '@/services/types/store';
import { readCatalog } from '../liveState/readCatalog';
import { sumOfStarts } from '../liveState/readGoals';

const ALL_DAYS: Days = { from: '', to: LAST_DAY };
const NO_DAYS: Days = { from: '', to: '' };

function daysIn({ period, day }: Selection, goal: Goal | undefined, today: Day): Days {
  if (period === 'goal') return goal ? { from: goal.startDay, to: goal.endDay } : NO_DAYS;
  return period === 'all' ? ALL_DAYS : daysOf(period, day ?? today);
}

/** The goals that have begun, oldest first. The one that runs is the last. */
export async function readGoalsInOrder({ records }: Tables, today: Day) {
  const { begun, current } = arrangeGoals(await records.live('goal'), today);
  const past = begun.filter((goal) => goal !== current).reverse();
  return { goals: current ? [...past, current] : past, current };
}

/** A period's days and figures, from the sums of each day. */
export async function readFigures(tables: Tables, selection: Selection, today: Day) {
  const { period, goalId } = selection;
  const { goals = [], current = undefined } =
    period === 'goal' ? await readGoalsInOrder(tables, today) : {};
  const goal = goalId ? goals.find(({ id }) => id === goalId) : goals.at(-1);
  const days = daysIn(selection, goal, today);
  const [activity, allStarts] = await Promise.all([
    tables.totals.activity(days.from, days.to),
    period === 'month' ? [] : tables.records.live('startingCount'),
  ]);
  const starts = allStarts.filter(({ day, count }) => count && days.from <= day && day <= days.to);
  const fromStart = sumOfStarts(starts);
  return {
    days,
    goal,
    /** Of the goal that runs. */
    target: goal && goal === current ? goal.target : 0,
    total: activity.total + fromStart,
    /** The part of the total from before the app. */
    fromStart,
    activeDays: activity.days,
    dates: datesOf([activity.first, activity.last, ...starts.map(({ day }) => day)]),
  };
}

type Figures = Awaited<ReturnType<typeof readFigures>>;

/** The first and last of some days. */
function datesOf(days: (Day | null)[]): Days | null {
  const sorted = days.filter((day) => day !== null).sort();
  const [from, to] = [sorted[0], sorted.at(-1)];
  return from && to ? { from, to } : null;
}

/** As much of each item as lies in a span. A pile can lie across two sheets. */
async function readParts({ totals }: Tables, { days, fromStart }: Figures, span: Span) {
  const skipped = Math.max(0, span.from - fromStart);
  const count = span.to - fromStart - skipped;
  if (count <= 0) return [];
  let [day, skip] = [days.from, 0];
  if (skipped > 0) {
    const place = skipped + (days.from ? await totals.between('', addDays(days.from, -1)) : 0);
    const [position] = await totals.positions([place + 1]);
    if (position) [day, skip] = [position.day, place - position.before];
  }
  const squares = await totals.squaresFrom(day, skip, count);
  const from = skip - (squares[0]?.before ?? 0);
  return within(squares, { from, to: from + count });
}

/** The starting count comes first, then the items by date. Only a tile of one thing needs its item. */
async function readSpan(tables: Tables, figures: Figures, span: Span, places: number) {
  const total = span.to - span.from;
  const unit = unitFor(Math.max(total, places));
  const start = { quantity: figures.fromStart, categoryId: null };
  const fromStart = within([start], span);
  const { from, to } = figures.days;
  const parts = unit === 1 ? await readParts(tables, figures, span) : [];
  const stretches =
    unit === 1
      ? [...fromStart, ...parts]
      : within([start, ...(await tables.totals.byMonthAndCategory(from, to))], span);
  const tiles = tilesOf(stretches, unit);
  return { total, fromStart: fromStart[0]?.quantity ?? 0, unit, tiles, parts };
}

async function readCategory(tables: Tables, { days }: Figures, id: string) {
  const [catalog, all] = await Promise.all([
    readCatalog(tables),
    tables.totals.byCategoryBetween(days.from, days.to),
  ]);
  const category = categoryOf(catalog, id);
  const own = all.filter(({ categoryId }) => categoryOf(catalog, categoryId) === category);
  const total = category || id === NO_CATEGORY ? own.reduce((sum, one) => sum + one.total, 0) : 0;
  const unit = unitFor(total);
  const tiles = tilesOf([{ quantity: total, categoryId: category?.id ?? null }], unit);
  return { category, total, fromStart: 0, unit, tiles };
}

/**
 * A selection's figures, and the category of each tile, which stands for `unit` things. With
 * `toTarget`, the unit leaves room for the rest of a running goal.
 */
export async function readSelection(
  tables: Tables,
  selection: Selection,
  today: Day,
  toTarget = false,
) {
  const { categoryId, number, unit = 1 } = selection;
  const figures = await readFigures(tables, selection, today);
  const whole = {
    ...figures,
    selection,
    periodTotal: figures.total,
    category: undefined,
    parts: [],
  };
  const part = { ...whole, target: 0, activeDays: 0, dates: null };
  if (categoryId) return { ...part, ...(await readCategory(tables, figures, categoryId)) };
  if (number) {
    const square = await readSpan(tables, figures, spanOfSquare(number, unit, figures.total), 0);
    const target = unit === 1 && square.total < SHEET_SIZE ? SHEET_SIZE : 0;
    return { ...part, ...square, target, dates: datesOf(square.parts.map(({ day }) => day)) };
  }
  const target = toTarget ? figures.target : 0;
  const wall = await readSpan(tables, figures, { from: 0, to: figures.total }, target);
  return { ...whole, target, unit: wall.unit, tiles: wall.tiles };
}

export type Things = Awaited<ReturnType<typeof readSelection>>;
