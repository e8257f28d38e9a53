import { strToU8 } from 'fflate';
import type { RecordKind, RecordOf } from '../records';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  fitsVersion1,
  type Manifest,
  MANIFEST_PATH,
  PART_RECORDS,
  partPath,
  photoPath,
  VERSION_1_FIELDS,
  zeroOfEachKind,
} from './backupFormat';
import type { ByteSink } from './bytes';
import { createZipWriter, DEFLATED, STORED } from './zipWriter';

/** Writes the earliest version that holds all it is given, so that the most releases can read it. */
export function createBackupWriter(sink: ByteSink, createdAt: number) {
  const zip = createZipWriter(sink, createdAt);
  const parts = zeroOfEachKind();
  const manifest: Manifest = {
    format: BACKUP_FORMAT,
    version: 1,
    createdAt,
    records: Object.fromEntries(Object.keys(VERSION_1_FIELDS).map((kind) => [kind, 0])),
    photos: [],
  };
  const addJson = (path: string, value: unknown) =>
    zip.add(path, strToU8(JSON.stringify(value)), DEFLATED);

  return {
    async addRecords<K extends RecordKind>(kind: K, records: readonly RecordOf<K>[]) {
      for (let at = 0; at < records.length; at += PART_RECORDS) {
        await addJson(partPath(kind, ++parts[kind]), records.slice(at, at + PART_RECORDS));
      }
      if (records.length === 0) return;
      manifest.records[kind] = (manifest.records[kind] ?? 0) + records.length;
      if (!records.every((record) => fitsVersion1(kind, record))) manifest.version = BACKUP_VERSION;
    },
    addPhoto(name: string, bytes: Uint8Array) {
      manifest.photos.push(name);
      return zip.add(photoPath(name), bytes, STORED);
    },
    async finish(): Promise<Manifest> {
      await addJson(MANIFEST_PATH, manifest);
      await zip.finish();
      return manifest;
    },
  };
}
