import type * as z from 'zod';
import type { RecordKind, RecordOf } from '../records';
import { recordSchemas } from './records';

const SCHEMAS: { [K in RecordKind]: z.ZodType<RecordOf<K>> } = recordSchemas;

export type RecordReading<K extends RecordKind> =
  | { record: RecordOf<K> }
  /** `field` is the first that is not valid, or empty when the fault is in no one field. */
  | { record: null; field: string };

/**
 * The one way in for a record that any release wrote, from sync or from a backup. What an earlier
 * release left out comes from the schema's defaults, and what a later one added is kept as it is.
 */
export function readRecord<K extends RecordKind>(kind: K, value: unknown): RecordReading<K> {
  const { data, error } = SCHEMAS[kind].safeParse(value);
  return error
    ? { record: null, field: String(error.issues[0]?.path[0] ?? '') }
    : { record: { ...data, ...(value as object) } };
}
