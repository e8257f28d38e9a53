import * as z from 'zod';
import { LIMITS } from '../limits';
import { day, textUpTo, tracked } from './fields';

const color = z.string().regex(/^#[0-9a-f]{6}$/i);

export const categorySchema = tracked.extend({
  name: textUpTo(LIMITS.categoryName).regex(/\S/),
  color,
  sortOrder: z.int(),
  /** The day on which the user marked it done. */
  doneDay: day.optional(),
  /** The user chose its name, so it is never translated, even if it is a starter's stored one. */
  renamed: z.boolean().optional(),
});

export const tagSchema = tracked.extend({
  name: textUpTo(LIMITS.tagName)
    .regex(/\S/)
    .regex(/^[^;]*$/),
  color,
});
