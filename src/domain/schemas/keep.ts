import * as z from 'zod';
import { LIMITS } from '../limits';
import { moment, textUpTo, tracked } from './fields';

export const keepSchema = tracked.extend({
  label: textUpTo(LIMITS.itemName),
  answers: z.array(z.boolean()).length(4),
  decidedAt: moment,
  /** The user chose to leave the thing's item on the count. */
  stillCounted: z.boolean().optional(),
});
