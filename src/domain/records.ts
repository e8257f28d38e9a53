import type * as z from 'zod';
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
export type Changes<R> = Partial<Omit<R, 'id' | 'updatedAt'>>;

/** Never goes back, so that a slow clock cannot lose an edit to an older one. */
export const nextStamp = (previous: number, now: number) => Math.max(now, previous + 1);

/** The edited record, or null when the changes leave it as it was. */
export function revise<R extends { updatedAt: number }>(
  record: R,
  changes: Changes<R>,
  now: number,
): R | null {
  const edited = { ...record, ...changes };
  if (JSON.stringify(edited) === JSON.stringify(record)) return null;
  return { ...edited, updatedAt: nextStamp(record.updatedAt, now) };
}
