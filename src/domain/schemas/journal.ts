import * as z from 'zod';
import { LIMITS } from '../limits';
import { day, id, moment, photoName, textUpTo, tracked } from './fields';

export const journalSchema = tracked.extend({
  day,
  text: textUpTo(LIMITS.journalText),
  mood: z.int().min(1).max(5).nullable(),
  createdAt: moment,
  /** For each author (a launch of the app), the `updatedAt` of its last change to the text that this version has seen. */
  textSeen: z.record(id, moment),
  /** Set on text that lost a merge to an edit that never saw it. */
  otherVersionOf: id.nullable(),
  /** What follows `text` in an entry that is over the limit and has not been split yet. */
  overflow: z.string().optional(),
  /** In the order of adding. There can be more than the limit when two devices added at once. */
  photos: z.array(photoName).optional(),
  /** When each photo that the entry has ever had was last added or removed. */
  photoStamps: z.record(photoName, moment).optional(),
});
