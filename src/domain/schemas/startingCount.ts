import * as z from 'zod';
import { LIMITS } from '../limits';
import { day, id, importable } from './fields';

/** Things cleared before the app, since `day`. Those that are not deleted add up. */
export const startingCountSchema = importable.extend({
  count: z.int().min(1).max(LIMITS.startingCount),
  day,
  /** Hashes of an imported list's first names, by which a later version of it is known. */
  firstRows: z.array(id).optional(),
});
