import type { Calendar } from './calendar';
import type { Item, Run } from './records';

/** What the user can say about an item. A new field of the schema is one unless it is named here. */
export type ItemDetails = Omit<
  Item,
  'id' | 'updatedAt' | 'deleted' | 'createdAt' | 'removedAt' | 'challengeRunId'
>;

/** What a bare +1 records. */
export const DEFAULT_DETAILS: Omit<ItemDetails, 'day'> = {
  name: null,
  quantity: 1,
  categoryId: null,
  outcome: 'undecided',
  tagIds: [],
  note: null,
  beforePhoto: null,
  afterPhoto: null,
};

/**
 * What is left of an item that is gone for good. A `createdAt` of 0 tells it from one in Recently
 * deleted, on every device, in a record that each release can read.
 */
export const ERASED = { ...DEFAULT_DETAILS, createdAt: 0, deleted: true };

export const isBareTap = ({ quantity, name, note, beforePhoto, afterPhoto }: Item) =>
  quantity === 1 && !(name ?? note ?? beforePhoto ?? afterPhoto);

export const isErased = (item: Item) => item.deleted && item.createdAt === ERASED.createdAt;

export const thingsIn = (items: readonly Pick<Item, 'quantity'>[]) =>
  items.reduce((sum, { quantity }) => sum + quantity, 0);

/** The sprint that an item logged at this moment belongs to. A clock set back does not end it. */
const sprintAt = (runs: readonly Run[], now: number) =>
  runs.find((run) => run.type === 'sprint' && run.closedAt === null && now < (run.endsAt ?? 0));

/** `runs` are the open runs, earliest start first. */
export function newItem(
  id: string,
  now: number,
  calendar: Calendar,
  details: Partial<ItemDetails>,
  runs: readonly Run[] = [],
): Item {
  const today = calendar.dayOf(now);
  const day = details.day ?? today;
  const isToday = day === today;
  return {
    id,
    ...DEFAULT_DETAILS,
    ...details,
    day,
    removedAt: isToday ? now : calendar.moveToDay(now, day, now),
    challengeRunId: (isToday && sprintAt(runs, now)?.id) || null,
    createdAt: now,
    updatedAt: now,
    deleted: false,
  };
}

/** For sorting history; among equals, a stable sort keeps the order of logging. */
export const newestFirst = (a: Item, b: Item) =>
  a.day === b.day ? b.removedAt - a.removedAt : a.day < b.day ? 1 : -1;
