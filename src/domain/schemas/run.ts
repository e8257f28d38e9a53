import * as z from 'zod';
import { day, id, moment, tracked } from './fields';

/** Each type of run, with the fields that it cannot do without. */
const NEEDS = {
  sprint: ['endsAt'],
  minimalist30: [],
  categoryAttack: ['categoryId', 'target'],
  seasonal: ['eventId', 'target', 'endDay'],
} as const;

export const resumeSchema = z.object({ day: z.int().min(1).max(30), date: day });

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
    /** The name that an attack's category had at the start, for a device that lacks the category. */
    categoryName: z.string().nullable(),
    target: z.int().positive().nullable(),
    startedAt: moment,
    startDay: day,
    /** When a sprint ends. */
    endsAt: moment.nullable(),
    /** An attack's deadline, or the day of an event's last task. */
    endDay: day.nullable(),
    /** An event's ticked days. */
    completedDays: z.array(z.int().positive()),
    /** When each event day was last ticked or unticked; the later change wins a merge. */
    tickedAt: z.record(z.string(), moment),
    /** Each time that a game was carried on: `date` became its day number `day`. Only ever grows. */
    resumes: z.array(resumeSchema),
    /** When the user closed it. Carrying on sets both back to null, and the later decision wins. */
    closedAt: moment.nullable(),
    closedDay: day.nullable(),
    /** It was closed as a part of an earlier run of its type, which another device had started. */
    duplicate: z.boolean(),
  })
  .superRefine((run, context) => {
    for (const field of NEEDS[run.type]) {
      if (run[field] === null) context.addIssue({ code: 'custom', path: [field] });
    }
  });
