import { PHOTO_SLOTS } from './itemFields';
import type { RecordKind, RecordOf } from './records';

/** Where each kind of record names its photos. The triggers on `sync_photos` count the same. */
const PHOTO_FIELDS: { [K in RecordKind]?: readonly string[] } = {
  item: PHOTO_SLOTS,
  journal: ['photos'],
};

/** The photos that a record names, whether or not it is deleted. */
export const photosOf = <K extends RecordKind>(kind: K, record: RecordOf<K>): string[] =>
  (PHOTO_FIELDS[kind] ?? []).flatMap(
    (field) => (record[field as keyof RecordOf<K>] as string | string[] | null | undefined) ?? [],
  );

/** The photos that sync and a backup carry for these records. */
export const photosInUse = <K extends RecordKind>(kind: K, records: readonly RecordOf<K>[]) =>
  records.flatMap((record) => (record.deleted ? [] : photosOf(kind, record)));
