import * as z from 'zod';
import type { Day } from '../days';
import { RECORD_KINDS, type RecordKind } from '../records';
import { moment, photoName } from '../schemas/fields';

export const BACKUP_FORMAT = 'decluttering-tracker-backup';
/**
 * A backup may hold fields and kinds that its reader does not know. Raise it only for a backup
 * that earlier releases would get wrong by restoring what they know, and keep reading earlier ones.
 */
export const BACKUP_VERSION = 3;
/** The most records in one file of the archive. */
export const PART_RECORDS = 1000;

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

export type Amounts = Record<RecordKind, number>;

export const zeroOfEachKind = () =>
  Object.fromEntries(RECORD_KINDS.map((kind) => [kind, 0])) as Amounts;

/** Counts the kinds that this release knows. */
export const countRecords = (counts: Partial<Record<RecordKind, number>>) =>
  RECORD_KINDS.reduce((sum, kind) => sum + (counts[kind] ?? 0), 0);

export const countUnknownRecords = ({ records }: Manifest) =>
  Object.values(records).reduce((sum, count) => sum + count, 0) - countRecords(records);

export const isJpeg = (bytes: Uint8Array) => bytes[0] === 0xff && bytes[1] === 0xd8;
