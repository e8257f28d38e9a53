import * as z from 'zod';
import { LIMITS } from '../limits';
import { OUTCOMES } from '../outcomes';
import { day, id, importable, moment, photoName, textUpTo } from './fields';

export const itemSchema = importable.extend({
  name: textUpTo(LIMITS.itemName).nullable(),
  quantity: z.int().min(1).max(LIMITS.quantity),
  categoryId: id.nullable(),
  outcome: z.enum(OUTCOMES),
  tagIds: z.array(id),
  note: textUpTo(LIMITS.itemNote).nullable(),
  removedAt: moment,
  /** The local day when it was logged or dated. Stored, so that travel never moves history. */
  day,
  challengeRunId: id.nullable(),
  beforePhoto: photoName.nullable(),
  afterPhoto: photoName.nullable(),
  createdAt: moment,
  /** It is counted, but still in the house. */
  waiting: z.boolean().optional(),
  /** For the whole item, in the currency's smallest unit. */
  soldFor: z
    .object({ amount: z.int().min(0).max(LIMITS.amount), currency: z.string().regex(/^[A-Z]{3}$/) })
    .optional(),
  givenTo: textUpTo(LIMITS.givenTo).optional(),
});
