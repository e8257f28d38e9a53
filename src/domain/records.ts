import type * as z from 'zod';
import { restamped, type Tracked } from './fieldStamps';
import type { recordSchemas } from './schemas/records';

export type RecordKind = keyof typeof recordSchemas;
export type RecordsByKind = { [K in RecordKind]: z.infer<(typeof recordSchemas)[K]> };
export type RecordOf<K extends RecordKind> = RecordsByKind[K];

export type Item = RecordOf<'item'>;
export type Category = RecordOf<'category'>;
export type Tag = RecordOf<'tag'>;
export type Run = RecordOf<'run'>;
export type JournalEntry = RecordOf<'journal'>;
export type KeepDecision = RecordOf<'keep'>;
export type Goal = RecordOf<'goal'>;
export type StartingCount = RecordOf<'startingCount'>;

/** Ordered so that what an item refers to comes before the item. */
export const RECORD_KINDS = [
  'category',
  'tag',
  'run',
  'goal',
  'startingCount',
  'keep',
  'journal',
  'item',
] as const satisfies RecordKind[];

/** The fields of a record that an edit may change. */
export type Changes<R> = Partial<Omit<R, 'id' | 'updatedAt' | 'changedAt'>>;

/** Never goes back, so that a slow clock cannot lose an edit to an older one. */
export const nextStamp = (previous: number, now: number) => Math.max(now, previous + 1);

/** The edited record, or null when the changes leave it as it was. */
export function revise<R extends Tracked>(record: R, changes: Changes<R>, now: number): R | null {
  const edited = { ...record, ...changes, updatedAt: nextStamp(record.updatedAt, now) };
  const changedAt = restamped(record, edited);
  return changedAt && { ...edited, changedAt };
}

/** The changes that leave a record with these fields and no others, not even unknown ones. */
export const replacement = <R extends Tracked>({ id: _, ...record }: R, fields: Changes<R>) =>
  ({
    ...Object.fromEntries(Object.keys(record).map((field) => [field, undefined])),
    ...fields,
  }) as Changes<R>;
