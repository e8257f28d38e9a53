import type { Calendar } from './calendar';
import { ITEM_FIELDS, PERSONAL_FIELDS, type ItemDetails } from './itemFields';
import { replacement, type Changes, type Item, type Run } from './records';

/** What a bare +1 records. */
export const DEFAULT_DETAILS = Object.fromEntries(
  Object.entries(ITEM_FIELDS).flatMap(([field, { blank }]) =>
    blank === undefined ? [] : [[field, blank]],
  ),
) as Omit<ItemDetails, 'day'>;

/**
 * The changes that leave nothing of an item but its date. A `createdAt` of 0 tells it from one in
 * Recently deleted.
 */
export const erasure = (item: Item) =>
  replacement(item, {
    ...DEFAULT_DETAILS,
    day: item.day,
    removedAt: item.removedAt,
    challengeRunId: item.challengeRunId,
    createdAt: 0,
    deleted: true,
  });

export const isErased = (item: Item) => item.deleted && item.createdAt === 0;

export const isBareTap = (item: Item) =>
  item.quantity === 1 && PERSONAL_FIELDS.every((field) => !item[field]);

export const thingsIn = (items: readonly Pick<Item, 'quantity'>[]) =>
  items.reduce((sum, { quantity }) => sum + quantity, 0);

/** The sprint that an item logged at this moment belongs to. */
const sprintAt = (runs: readonly Run[], now: number) =>
  runs.find(({ startedAt, endsAt }) => startedAt <= now && now < (endsAt ?? 0));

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

/** What edited details change in a stored item. A new date keeps the time of day. */
export const itemChanges = (
  item: Item,
  details: Partial<ItemDetails>,
  now: number,
  calendar: Calendar,
): Changes<Item> =>
  details.day && details.day !== item.day
    ? { ...details, removedAt: calendar.moveToDay(item.removedAt, details.day, now) }
    : details;
