import * as z from 'zod';
import type { Calendar } from './calendar';
import type { Day } from './days';
import { type Checked, checkForm, dayUpTo, quantityField, textField } from './forms';
import type { ItemDetails } from './items';
import { LIMITS } from './limits';
import type { Changes, Item } from './records';

/** An item's details as they stand in a form, where text and numbers are as typed. */
export type ItemDraft = Omit<ItemDetails, TypedField> & Record<TypedField, string>;
type TypedField = 'name' | 'quantity' | 'note';

export const draftOf = (item: ItemDetails): ItemDraft => ({
  name: item.name ?? '',
  quantity: String(item.quantity),
  categoryId: item.categoryId,
  outcome: item.outcome,
  tagIds: item.tagIds,
  note: item.note ?? '',
  day: item.day,
  beforePhoto: item.beforePhoto,
  afterPhoto: item.afterPhoto,
});

const comparable = (value: unknown) => (Array.isArray(value) ? [...value].sort().join() : value);

/** The edits that differ from the draft that they are laid over. */
export const differing = (base: ItemDraft, edits: Partial<ItemDraft>): Partial<ItemDraft> =>
  Object.fromEntries(
    Object.entries(edits).filter(
      ([field, value]) => comparable(value) !== comparable(base[field as keyof ItemDraft]),
    ),
  );

const optionalText = (limit: number) => textField(limit).transform((text) => text || null);

/**
 * Checks only the fields that are given. So an item dated ahead of this device, by travel, can be
 * edited for as long as its date is left alone.
 */
export const checkItem = (fields: Partial<ItemDraft>, today: Day): Checked<Partial<ItemDetails>> =>
  checkForm(
    z
      .looseObject({
        name: optionalText(LIMITS.itemName),
        quantity: quantityField,
        note: optionalText(LIMITS.itemNote),
        day: dayUpTo(today),
      })
      .partial(),
    fields,
  );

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
