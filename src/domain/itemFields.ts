import { LIMITS } from './limits';
import type { Importable } from './merge/imports';
import type { Outcome } from './outcomes';
import type { Item } from './records';
import type { DetailLevel } from './settings';

/** What the user can say about an item. A new field of the schema is one unless it is named here. */
export type ItemDetails = Omit<
  Item,
  keyof Importable | 'createdAt' | 'removedAt' | 'challengeRunId'
>;

export type ItemField = keyof ItemDetails;

export type FieldType =
  'text' | 'count' | 'day' | 'category' | 'outcome' | 'money' | 'flag' | 'tags' | 'photo';

export interface FieldSpec<Value = unknown> {
  /** Chooses its control, its check and its CSV cell. Text is also searched. */
  type: FieldType;
  /** What a bare tap has, and what "Delete for good" leaves. A field without one is then absent. */
  blank?: Value;
  /** The lowest detail level whose form shows it. */
  level: DetailLevel;
  /** With any other outcome it keeps its value, but is not shown, summed, searched or exported. */
  onlyIf?: Outcome;
  /** Of text, in characters. */
  limit?: number;
  multiline?: boolean;
  /** Its place after the id, and the headings of its columns. */
  csv?: [place: number, ...headings: string[]];
}

const TABLE = {
  name: { type: 'text', blank: null, level: 'standard', limit: LIMITS.itemName, csv: [2, 'name'] },
  quantity: { type: 'count', blank: 1, level: 'simple', csv: [3, 'quantity'] },
  day: { type: 'day', level: 'simple', csv: [1, 'date'] },
  categoryId: { type: 'category', blank: null, level: 'standard', csv: [4, 'category'] },
  outcome: { type: 'outcome', blank: 'undecided', level: 'standard', csv: [5, 'outcome'] },
  soldFor: { type: 'money', level: 'simple', onlyIf: 'sold', csv: [9, 'soldFor', 'currency'] },
  givenTo: {
    type: 'text',
    level: 'simple',
    onlyIf: 'donated',
    limit: LIMITS.givenTo,
    csv: [10, 'givenTo'],
  },
  waiting: { type: 'flag', level: 'full', csv: [8, 'waiting'] },
  tagIds: { type: 'tags', blank: [], level: 'full', csv: [6, 'tags'] },
  beforePhoto: { type: 'photo', blank: null, level: 'full' },
  afterPhoto: { type: 'photo', blank: null, level: 'full' },
  note: {
    type: 'text',
    blank: null,
    level: 'full',
    limit: LIMITS.itemNote,
    multiline: true,
    csv: [7, 'note'],
  },
} satisfies { [Field in ItemField]-?: FieldSpec<ItemDetails[Field]> };

/** In the order of the form. The form, search, folding, the CSV and "Delete for good" follow this. */
export const ITEM_FIELDS: Record<ItemField, FieldSpec> = TABLE;

export const ITEM_FIELD_NAMES = Object.keys(TABLE) as ItemField[];

export type FieldOfType<Type extends FieldType> = {
  [Field in ItemField]-?: (typeof TABLE)[Field]['type'] extends Type ? Field : never;
}[ItemField];

const fieldsOfType = <Type extends FieldType>(type: Type) =>
  ITEM_FIELD_NAMES.filter((field): field is FieldOfType<Type> => ITEM_FIELDS[field].type === type);

export const TEXT_FIELDS = fieldsOfType('text');
export const PHOTO_SLOTS = fieldsOfType('photo');
export type PhotoSlot = FieldOfType<'photo'>;

/** What sets one thing apart. An item with any of these is more than a tap, and is never folded. */
export const PERSONAL_FIELDS: ItemField[] = [
  ...TEXT_FIELDS,
  ...PHOTO_SLOTS,
  ...fieldsOfType('money'),
];

export const goesWith = (outcome: Outcome, field: ItemField) =>
  (ITEM_FIELDS[field].onlyIf ?? outcome) === outcome;

/** A field's value, unless it belongs to another outcome than the item's. */
export const shownValue = <Field extends ItemField>(
  item: Pick<ItemDetails, 'outcome' | Field>,
  field: Field,
) => (goesWith(item.outcome, field) ? item[field] : undefined);
