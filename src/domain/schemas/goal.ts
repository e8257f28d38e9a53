import * as z from 'zod';
import { LIMITS } from '../limits';
import { day, tracked } from './fields';

export const goalSchema = tracked
  .extend({
    target: z.int().min(1).max(LIMITS.goalTarget),
    startDay: day,
    endDay: day,
    /** The day on which it was set or last re-paced. */
    paceDay: day.optional(),
    /** The user set another before its end. */
    replaced: z.boolean().optional(),
  })
  .refine(({ startDay, endDay }) => startDay <= endDay, 'ends before it starts');
