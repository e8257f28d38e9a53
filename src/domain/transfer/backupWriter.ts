import { strToU8 } from 'fflate';
import type { RecordKind, RecordOf } from '../records';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type Manifest,
  MANIFEST_PATH,
  PART_RECORDS,
  partPath,
  photoPath,
  zeroOfEachKind,
} from './backupFormat';
import type { ByteSink } from './bytes';
import { createZipWriter, DEFLATED, STORED } from './zipWriter';

export function createBackupWriter(sink: ByteSink, createdAt: number) {
  const zip = createZipWriter(sink, createdAt);
  const parts = zeroOfEachKind();
  const manifest: Manifest = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt,
    records: zeroOfEachKind(),
    photos: [],
  };
  const addJson = (path: string, value: unknown) =>
    zip.add(path, strToU8(JSON.stringify(value)), DEFLATED);

  return {
    async addRecords<K extends RecordKind>(kind: K, records: readonly RecordOf<K>[]) {
      for (let at = 0; at < records.length; at += PART_RECORDS) {
        await addJson(partPath(kind, ++parts[kind]), records.slice(at, at + PART_RECORDS));
      }
      manifest.records[kind] = (manifest.records[kind] ?? 0) + records.length;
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
