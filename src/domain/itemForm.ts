import memoizeOne from 'memoize-one';
import * as z from 'zod';
import type { Day } from './days';
import { type Checked, checkForm, dayUpTo, quantityField, textField } from './forms';
import {
  ITEM_FIELD_NAMES,
  ITEM_FIELDS,
  TEXT_FIELDS,
  type FieldOfType,
  type ItemDetails,
  type ItemField,
} from './itemFields';
import { DEFAULT_DETAILS } from './items';
import { itemSchema } from './schemas/item';
import { DETAIL_LEVELS, type DetailLevel } from './settings';

/** These stand in a form as typed. */
type TypedField = FieldOfType<'text' | 'count'>;
const TYPED_FIELDS: TypedField[] = [...TEXT_FIELDS, 'quantity'];

/** An item's details as they stand in a form. */
export type ItemDraft = Omit<ItemDetails, TypedField> & Record<TypedField, string>;

function ruleOf(field: ItemField, today: Day): z.ZodType {
  const { type, blank, limit = Infinity } = ITEM_FIELDS[field];
  if (type === 'text') return textField(limit).transform((text) => text || blank);
  if (type === 'count') return quantityField;
  return type === 'day' ? dayUpTo(today) : itemSchema.shape[field];
}

export const draftOf = (item: ItemDetails) =>
  ({
    ...item,
    ...Object.fromEntries(TYPED_FIELDS.map((field) => [field, String(item[field] ?? '')])),
  }) as unknown as ItemDraft;

const comparable = (value: unknown) => (Array.isArray(value) ? [...value].sort().join() : value);

/** The edits that differ from the draft that they are laid over. */
export const differing = (base: ItemDraft, edits: Partial<ItemDraft>): Partial<ItemDraft> =>
  Object.fromEntries(
    Object.entries(edits).filter(
      ([field, value]) => comparable(value) !== comparable(base[field as keyof ItemDraft]),
    ),
  );

export const fieldsAtLevel = (level: DetailLevel) =>
  ITEM_FIELD_NAMES.filter(
    (field) => DETAIL_LEVELS.indexOf(ITEM_FIELDS[field].level) <= DETAIL_LEVELS.indexOf(level),
  );

/** The fields that hold more than a bare tap does. */
export function filledFields(draft: ItemDraft) {
  const filled = differing(draftOf({ ...DEFAULT_DETAILS, day: draft.day }), draft);
  return ITEM_FIELD_NAMES.filter((field) => field in filled);
}

/** Building one takes far longer than a check, and a form is checked at every key. */
const formOf = memoizeOne((today: Day, ...fields: ItemField[]) =>
  z.object(Object.fromEntries(fields.map((field) => [field, ruleOf(field, today)]))).partial(),
);

/**
 * Checks only the fields that are given. So an item dated ahead of this device, by travel, can be
 * edited for as long as its date is left alone.
 */
export function checkItem(fields: Partial<ItemDraft>, today: Day): Checked<Partial<ItemDetails>> {
  const given = ITEM_FIELD_NAMES.filter((field) => field in fields);
  return given.length > 0 ? checkForm(formOf(today, ...given), fields) : { ok: true, value: {} };
}
