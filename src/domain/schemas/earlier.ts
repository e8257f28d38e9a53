import { z } from 'zod';
import { day, moment } from './fields';
import { resumeSchema } from './run';

/** What upgrading needs of a run that 1.0.0 or 1.1.0 wrote. */
export const earlierRunSchema = z.looseObject({
  type: z.string(),
  updatedAt: moment,
  startDay: day,
  endDay: day.nullable(),
  state: z.enum(['active', 'completed', 'failed', 'abandoned']),
  /** The user kept going by the calendar after a miss. */
  unofficial: z.boolean(),
  /** The day of the last failure that the user had stopped at, or kept going after. */
  failureSeen: day.nullable(),
  pickUps: z.array(resumeSchema).optional(),
  closedAt: moment.nullable(),
  /** Null in a closed run marked it as a duplicate. */
  result: z.int().nullable(),
});

export type EarlierRun = z.infer<typeof earlierRunSchema>;
