import * as z from 'zod';
import { LIMITS } from '../limits';
import { day, tracked } from './fields';

export const goalSchema = tracked
  .extend({
    target: z.int().min(1).max(LIMITS.goalTarget),
    startDay: day,
    endDay: day,
    /** Where an even pace starts afresh: a day, and the count as that day began. */
    pace: z.object({ day, count: z.int().min(0) }).optional(),
  })
  .refine(({ startDay, endDay }) => startDay <= endDay, 'ends before it starts');
