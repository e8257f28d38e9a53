import * as z from 'zod';
import { LIMITS } from '../limits';
import { OUTCOMES } from '../outcomes';
import { day, id, moment, textUpTo, tracked } from './fields';
import { runSchema } from './run';

/** A bare file name, never a path: the folder that holds photos moves between app updates. */
export const photoName = z.string().regex(/^[\w-]{1,100}\.jpg$/);

const item = tracked.extend({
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
});

const color = z.string().regex(/^#[0-9a-f]{6}$/i);

const category = tracked.extend({
  name: textUpTo(LIMITS.categoryName).regex(/\S/),
  color,
  sortOrder: z.int(),
});

const tag = tracked.extend({
  name: textUpTo(LIMITS.tagName)
    .regex(/\S/)
    .regex(/^[^;]*$/),
  color,
});

const journal = tracked.extend({
  day,
  text: textUpTo(LIMITS.journalText),
  mood: z.int().min(1).max(5).nullable(),
  createdAt: moment,
  /** For each author (a launch of the app), the `updatedAt` of its last change to the text that this version has seen. */
  textSeen: z.record(id, moment),
  /** Set on text that lost a merge to an edit that never saw it. */
  otherVersionOf: id.nullable(),
});

const keep = tracked.extend({
  label: textUpTo(LIMITS.itemName),
  answers: z.array(z.boolean()).length(4),
  decidedAt: moment,
});

const goal = tracked
  .extend({ target: z.int().min(1).max(LIMITS.goalTarget), startDay: day, endDay: day })
  .refine(({ startDay, endDay }) => startDay <= endDay, 'ends before it starts');

export const recordSchemas = { category, tag, run: runSchema, goal, keep, journal, item };
