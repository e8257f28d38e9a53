import * as z from 'zod';
import type { Day } from '../days';
import { RECORD_KINDS, type RecordKind, type RecordOf } from '../records';
import { moment, photoName } from '../schemas/fields';

export const BACKUP_FORMAT = 'decluttering-tracker-backup';
/**
 * Version 2 may hold fields and kinds that its reader does not know. Raise it only for a backup
 * that earlier releases would get wrong by restoring what they know, and keep reading earlier ones.
 */
export const BACKUP_VERSION = 2;
/** The most records in one file of the archive. */
export const PART_RECORDS = 1000;

/** The kinds of version 1, each with its number of fields. A record always has all of those. */
export const VERSION_1_FIELDS: Partial<Record<RecordKind, number>> = {
  category: 6,
  tag: 5,
  run: 19,
  goal: 6,
  keep: 6,
  journal: 9,
  item: 15,
};

/** The reader of version 1 drops what it does not know without a word, so it is given none. */
export const fitsVersion1 = <K extends RecordKind>(kind: K, record: RecordOf<K>) =>
  Object.keys(record).length === VERSION_1_FIELDS[kind];

export const MANIFEST_PATH = 'backup.json';
/** In any folder, since zipping a backup again adds one. */
export const isManifest = ({ name }: { name: string }) => `/${name}`.endsWith(`/${MANIFEST_PATH}`);
export const partPath = (kind: RecordKind, number: number) => `records/${kind}-${number}.json`;
export const photoPath = (name: string) => `photos/${name}`;

export const backupFileName = (day: Day) => `declutter-backup-${day}.zip`;

/** What the manifest of every version, past or future, begins with. */
export const envelopeSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().min(1),
});

export const manifestSchema = envelopeSchema.extend({
  createdAt: moment,
  /** How many of each kind. An earlier release lists fewer kinds, and a later one more. */
  records: z.record(z.string(), z.int().min(0)),
  photos: z.array(photoName),
});

export type Manifest = z.infer<typeof manifestSchema>;

export const zeroOfEachKind = () =>
  Object.fromEntries(RECORD_KINDS.map((kind) => [kind, 0])) as Record<RecordKind, number>;

/** Counts the kinds that this release knows. */
export const countRecords = (counts: Partial<Record<RecordKind, number>>) =>
  RECORD_KINDS.reduce((sum, kind) => sum + (counts[kind] ?? 0), 0);

export const countUnknownRecords = ({ records }: Manifest) =>
  Object.values(records).reduce((sum, count) => sum + count, 0) - countRecords(records);

export const isJpeg = (bytes: Uint8Array) => bytes[0] === 0xff && bytes[1] === 0xd8;
