import memoizeOne from 'memoize-one';
import * as z from 'zod';
import type { Day } from './days';
import { dayUpTo, quantityField, rule, textField } from './forms';
import { ITEM_FIELDS, type ItemField } from './itemFields';
import { parseMoney } from './money';
import { itemSchema } from './schemas/item';

// Apart from the rest of the form, so that opening it does not load zod.

const moneyField = z
  .object({ text: z.string().trim(), currency: z.string() })
  .transform(({ text, currency }) => (text ? parseMoney(text, currency) : undefined))
  .superRefine(rule((money) => money === null && { code: 'notMoney' }));

function ruleOf(field: ItemField, today: Day): z.ZodType {
  const { type, blank, limit = Infinity } = ITEM_FIELDS[field];
  if (type === 'text') return textField(limit).transform((text) => text || blank);
  if (type === 'count') return quantityField;
  if (type === 'money') return moneyField;
  if (type === 'flag') return z.boolean().transform((on) => on || blank);
  return type === 'day' ? dayUpTo(today) : itemSchema.shape[field];
}

/** Building one takes far longer than a check, and a form is checked at every key. */
export const rulesOf = memoizeOne((today: Day, ...fields: ItemField[]) =>
  z.object(Object.fromEntries(fields.map((field) => [field, ruleOf(field, today)]))).partial(),
);
