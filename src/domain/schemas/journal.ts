import * as z from 'zod';
import { LIMITS } from '../limits';
import { day, id, moment, textUpTo, tracked } from './fields';

export const journalSchema = tracked.extend({
  day,
  text: textUpTo(LIMITS.journalText),
  mood: z.int().min(1).max(5).nullable(),
  createdAt: moment,
  /** For each author (a launch of the app), the `updatedAt` of its last change to the text that this version has seen. */
  textSeen: z.record(id, moment),
  /** Set on text that lost a merge to an edit that never saw it. */
  otherVersionOf: id.nullable(),
});
