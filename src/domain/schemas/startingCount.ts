import * as z from 'zod';
import { LIMITS } from '../limits';
import { day, tracked } from './fields';

/** Things cleared before the app, since `day`. Those that are not deleted add up. */
export const startingCountSchema = tracked.extend({
  count: z.int().min(1).max(LIMITS.startingCount),
  day,
});
