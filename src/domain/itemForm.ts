import * as z from 'zod';
import type { Calendar } from './calendar';
import type { Day } from './days';
import { type Checked, checkForm, dayUpTo, quantityField, textField } from './forms';
import { DEFAULT_DETAILS, type ItemDetails } from './items';
import { LIMITS } from './limits';
import type { Changes, Item } from './records';
import { itemSchema } from './schemas/item';
import type { DetailLevel } from './settings';

const optionalText = (limit: number) => textField(limit).transform((text) => text || null);
const { categoryId, outcome, tagIds, beforePhoto, afterPhoto } = itemSchema.shape;

const itemForm = (today: Day) =>
  z.object({
    name: optionalText(LIMITS.itemName),
    quantity: quantityField,
    note: optionalText(LIMITS.itemNote),
    day: dayUpTo(today),
    ...{ categoryId, outcome, tagIds, beforePhoto, afterPhoto },
  } satisfies { [Field in keyof ItemDetails]: z.ZodType<ItemDetails[Field]> });

/** An item's details as they stand in a form, where text and numbers are as typed. */
export type ItemDraft = z.input<ReturnType<typeof itemForm>>;

export const draftOf = (item: ItemDetails): ItemDraft => ({
  ...item,
  name: item.name ?? '',
  quantity: String(item.quantity),
  note: item.note ?? '',
});

const comparable = (value: unknown) => (Array.isArray(value) ? [...value].sort().join() : value);

/** The edits that differ from the draft that they are laid over. */
export const differing = (base: ItemDraft, edits: Partial<ItemDraft>): Partial<ItemDraft> =>
  Object.fromEntries(
    Object.entries(edits).filter(
      ([field, value]) => comparable(value) !== comparable(base[field as keyof ItemDraft]),
    ),
  );

type Field = keyof ItemDraft;

const SIMPLE: Field[] = ['quantity', 'day'];
const STANDARD: Field[] = [...SIMPLE, 'name', 'categoryId', 'outcome'];
export const FIELDS_BY_LEVEL: Record<DetailLevel, Field[]> = {
  simple: SIMPLE,
  standard: STANDARD,
  full: [...STANDARD, 'tagIds', 'beforePhoto', 'note'],
};

/** The fields that hold more than a bare tap does. `beforePhoto` stands for both photos. */
export function filledFields(draft: ItemDraft) {
  const bare = draftOf({ ...DEFAULT_DETAILS, day: draft.day });
  const filled = differing(bare, { ...draft, beforePhoto: draft.beforePhoto ?? draft.afterPhoto });
  return FIELDS_BY_LEVEL.full.filter((field) => field in filled);
}

const partialForm = (today: Day) => itemForm(today).partial();
/** Building it takes far longer than a check, and a form is checked at every key. */
let built: { today: Day; form: ReturnType<typeof partialForm> } | undefined;

/**
 * Checks only the fields that are given. So an item dated ahead of this device, by travel, can be
 * edited for as long as its date is left alone.
 */
export function checkItem(fields: Partial<ItemDraft>, today: Day): Checked<Partial<ItemDetails>> {
  if (built?.today !== today) built = { today, form: partialForm(today) };
  return checkForm(built.form, fields);
}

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
