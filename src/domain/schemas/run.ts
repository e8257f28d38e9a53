import * as z from 'zod';
import { day, id, moment, tracked } from './fields';

/** Each type of run, with the fields that it cannot do without. */
const NEEDS = {
  sprint: ['endsAt'],
  minimalist30: [],
  categoryAttack: ['categoryId', 'target'],
  seasonal: ['eventId', 'target', 'endDay'],
} as const;

/**
 * A run stores only what the user decided. Its status is computed from the items and the
 * clock and is never written, so one device's recount cannot overwrite another's decision.
 */
export const runSchema = tracked
  .extend({
    type: z.enum(Object.keys(NEEDS) as (keyof typeof NEEDS)[]),
    /** Includes the year, such as `spring-2027`. */
    eventId: id.nullable(),
    categoryId: id.nullable(),
    /** Kept so that a finished attack outlives its category. */
    categoryName: z.string().nullable(),
    target: z.int().positive().nullable(),
    startedAt: moment,
    startDay: day,
    /** When a sprint ends. */
    endsAt: moment.nullable(),
    /** An attack's deadline, or the day of an event's last task. */
    endDay: day.nullable(),
    /** `active` until the run is closed. */
    state: z.enum(['active', 'completed', 'failed', 'abandoned']),
    /** An event's ticked days, or the days a closed game had met. */
    completedDays: z.array(z.int().positive()),
    /** When each event day was last ticked or unticked; the later change wins a merge. */
    tickedAt: z.record(z.string(), moment),
    /** The user once chose to keep going after a missed day. Never goes back to false. */
    unofficial: z.boolean(),
    /** The day of the latest failure that the user has seen or kept going after. Never goes back. */
    failureSeen: day.nullable(),
    /** Each time that a game was picked up: `date` became its day number `day`. Only ever grows. */
    pickUps: z.array(z.object({ day: z.int().min(1).max(30), date: day })).optional(),
    /** Set with `state` and `result` when the run becomes final. */
    closedAt: moment.nullable(),
    result: z.int().min(0).nullable(),
  })
  .superRefine((run, context) => {
    for (const field of NEEDS[run.type]) {
      if (run[field] === null) context.addIssue({ code: 'custom', path: [field] });
    }
  });
