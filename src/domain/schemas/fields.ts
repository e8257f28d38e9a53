import * as z from 'zod';
import { isDay } from '../days';
import { lengthOf } from '../text';

export const id = z.string().regex(/^[\w-]{1,100}$/);
export const moment = z.int().min(0).max(8.64e15);
export const day = z.string().refine(isDay, 'not a calendar day');
export const textUpTo = (limit: number) =>
  z.string().refine((text) => lengthOf(text) <= limit, `longer than ${limit} characters`);

/** What every stored, synced and backed-up record has. `deleted` marks a tombstone. */
export const tracked = z.object({
  id,
  updatedAt: moment,
  deleted: z.boolean(),
  /** When each field last changed, so that two versions merge by field. Absent until the first edit. */
  changedAt: z.record(z.string(), moment).optional(),
});

/** A record that a spreadsheet can bring. */
export const importable = tracked.extend({
  /** Each import that added it, and whether that import still stands. */
  imports: z.record(z.string(), z.boolean()).optional(),
  /** A hash of what the file said, which tells a change in the file from an edit in the app. */
  importedAs: id.optional(),
});

/** A bare file name, never a path: the folder that holds photos moves between app updates. */
export const photoName = z.string().regex(/^[\w-]{1,100}\.jpg$/);
