import type * as z from 'zod';
import type { RecordKind, RecordOf } from '../records';
import { isEarlierRun, upgradeRecord } from '../upgrade';
import { earlierRunSchema } from './earlier';
import { recordSchemas } from './records';

const SCHEMAS: { [K in RecordKind]: z.ZodType<RecordOf<K>> } = recordSchemas;

export type RecordReading<K extends RecordKind> =
  | { record: RecordOf<K> }
  /** `field` is the first that is not valid, or empty when the fault is in no one field. */
  | { record: null; field: string };

/**
 * The one way in for a record that any release wrote, from sync or from a backup. An earlier
 * release's is upgraded, and what a later one added is kept as it is.
 */
export function readRecord<K extends RecordKind>(kind: K, written: unknown): RecordReading<K> {
  const damage = isEarlierRun(kind, written) && earlierRunSchema.safeParse(written).error;
  const record = damage ? null : upgradeRecord(kind, written);
  const error = damage || SCHEMAS[kind].safeParse(record).error;
  return error
    ? { record: null, field: String(error.issues[0]?.path[0] ?? '') }
    : { record: record as RecordOf<K> };
}
