import type { Day } from './days';
import { type Checked, checkForm } from './forms';
import {
  goesWith,
  ITEM_FIELD_NAMES,
  ITEM_FIELDS,
  TEXT_FIELDS,
  type FieldOfType,
  type ItemDetails,
  type ItemField,
} from './itemFields';
import { rulesOf } from './itemRules';
import { DEFAULT_DETAILS } from './items';
import { writeMoney } from './money';
import { DETAIL_LEVELS, type DetailLevel } from './settings';

/** These stand in a form as typed. */
type TypedField = FieldOfType<'text' | 'count'>;
const TYPED_FIELDS: TypedField[] = [...TEXT_FIELDS, 'quantity'];

/** `currency` is the one that the text is in unless it names another. It is empty until there is text. */
type TypedMoney = { text: string; currency: string };

/** An item's details as they stand in a form. */
export type ItemDraft = Omit<ItemDetails, TypedField | 'soldFor'> &
  Record<TypedField, string> & { soldFor: TypedMoney };

export const draftOf = (item: ItemDetails) =>
  ({
    ...item,
    ...Object.fromEntries(TYPED_FIELDS.map((field) => [field, String(item[field] ?? '')])),
    waiting: !!item.waiting,
    soldFor: {
      text: item.soldFor ? writeMoney(item.soldFor, 'decimal') : '',
      currency: item.soldFor?.currency ?? '',
    },
  }) as unknown as ItemDraft;

function comparable(value: ItemDraft[ItemField]) {
  if (Array.isArray(value)) return [...value].sort().join();
  return value && typeof value === 'object' ? value.text : value;
}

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

/**
 * Checks only the fields that are given. So an item dated ahead of this device, by travel, can be
 * edited for as long as its date is left alone. Those that the item's `outcome` hides are left out.
 */
export function checkItem(
  fields: Partial<ItemDraft>,
  today: Day,
  outcome = fields.outcome,
): Checked<Partial<ItemDetails>> {
  const given = ITEM_FIELD_NAMES.filter(
    (field) => field in fields && (!outcome || goesWith(outcome, field)),
  );
  return given.length > 0 ? checkForm(rulesOf(today, ...given), fields) : { ok: true, value: {} };
}
