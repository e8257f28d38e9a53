import * as z from 'zod';
import { LIMITS } from '../limits';
import { day, tracked } from './fields';

export const goalSchema = tracked
  .extend({ target: z.int().min(1).max(LIMITS.goalTarget), startDay: day, endDay: day })
  .refine(({ startDay, endDay }) => startDay <= endDay, 'ends before it starts');
