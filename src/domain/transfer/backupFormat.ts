import * as z from 'zod';
import type { Day } from '../days';
import { type Item, RECORD_KINDS, type RecordKind } from '../records';
import { moment, photoName } from '../schemas/fields';

export const BACKUP_FORMAT = 'decluttering-tracker-backup';
/** Raise it when a kind or a field is added, and keep reading every earlier version. */
export const BACKUP_VERSION = 1;
/** The most records in one file of the archive, and so in one database job. */
export const PART_RECORDS = 1000;

export const MANIFEST_PATH = 'backup.json';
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
  records: z.record(z.enum(RECORD_KINDS), z.int().min(0).default(0)),
  photos: z.array(photoName),
});

export type Manifest = z.infer<typeof manifestSchema>;

export const zeroOfEachKind = () =>
  Object.fromEntries(RECORD_KINDS.map((kind) => [kind, 0])) as Record<RecordKind, number>;

export const countRecords = (counts: Record<RecordKind, number>) =>
  RECORD_KINDS.reduce((sum, kind) => sum + counts[kind], 0);

export const photosOf = ({ beforePhoto, afterPhoto }: Item) =>
  [beforePhoto, afterPhoto].filter((name) => name !== null);

export const isJpeg = (bytes: Uint8Array) => bytes[0] === 0xff && bytes[1] === 0xd8;
