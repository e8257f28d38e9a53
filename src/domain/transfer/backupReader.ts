import type { RecordKind, RecordOf } from '../records';
import { readRecord } from '../schemas/readRecord';
import {
  BACKUP_VERSION,
  countRecords,
  envelopeSchema,
  isJpeg,
  isManifest,
  type Manifest,
  MANIFEST_PATH,
  manifestSchema,
  PART_RECORDS,
  partPath,
  photoPath,
} from './backupFormat';
import type { ByteSource } from './bytes';
import { keepWithin, refuse, RefusedBackup } from './refusal';
import { listZip, unpack, type ZipEntry } from './zipReader';

/** An open backup. Whatever it hands out has been checked; anything else is a `RefusedBackup`. */
export interface Backup {
  manifest: Manifest;
  eachPart<K extends RecordKind>(
    kind: K,
    visit: (records: RecordOf<K>[]) => Promise<void>,
  ): Promise<void>;
  /** Null when the photo is missing or damaged, which spoils nothing else. */
  readPhoto(name: string): Promise<Uint8Array | null>;
}

/** Undefined when the bytes are not JSON in UTF-8. */
function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    return undefined;
  }
}

/** The files in the manifest's folder, by their path inside it. */
function filesOfBackup(entries: readonly ZipEntry[]): Map<string, ZipEntry> {
  const [manifest, another] = entries.filter(isManifest);
  if (!manifest) refuse({ code: 'foreign' });
  if (another) refuse({ code: 'several' });
  const folder = manifest.name.slice(0, -MANIFEST_PATH.length);
  return new Map(
    entries
      .filter(({ name }) => name.startsWith(folder))
      .map((entry) => [entry.name.slice(folder.length), entry]),
  );
}

function checkManifest(json: unknown): Manifest {
  const envelope = envelopeSchema.safeParse(json).data ?? refuse({ code: 'foreign' });
  if (envelope.version > BACKUP_VERSION) refuse({ code: 'newer', version: envelope.version });
  return manifestSchema.safeParse(json).data ?? refuse({ code: 'damaged', file: MANIFEST_PATH });
}

function checkPart<K extends RecordKind>(kind: K, file: string, json: unknown): RecordOf<K>[] {
  if (!Array.isArray(json) || json.length > PART_RECORDS) refuse({ code: 'damaged', file });
  const ids = new Set<string>();
  return json.map((value, index) => {
    const reading = readRecord(kind, value);
    const { record } = reading;
    if (!record || ids.has(record.id)) {
      const field = 'field' in reading ? reading.field : 'id';
      refuse({ code: 'invalid', file, kind, position: index + 1, field });
    }
    ids.add(record.id);
    return record;
  });
}

/** Reads the archive's directory and the manifest, and applies the limits. */
export async function openBackup(source: ByteSource): Promise<Backup> {
  const files = filesOfBackup(await listZip(source));
  const entryOf = (file: string) => files.get(file) ?? refuse({ code: 'missing', file });
  async function read(file: string) {
    const entry = entryOf(file);
    keepWithin('fileBytes', Math.max(entry.size, entry.packedSize));
    return (await unpack(source, entry)) ?? refuse({ code: 'damaged', file });
  }

  const manifest = checkManifest(parseJson(await read(MANIFEST_PATH)));
  const photoNames = new Set(manifest.photos);
  keepWithin('records', countRecords(manifest.records));
  const contents = [
    ...[...files.keys()].filter((file) => file.startsWith('records/')),
    ...[...photoNames].map(photoPath).filter((file) => files.has(file)),
  ];
  let unpackedBytes = 0;
  for (const { size } of contents.map(entryOf)) {
    keepWithin('fileBytes', size);
    keepWithin('bytes', (unpackedBytes += size));
  }

  return {
    manifest,
    async eachPart(kind, visit) {
      let left = manifest.records[kind] ?? 0;
      for (let number = 1; left > 0 || files.has(partPath(kind, number)); number++) {
        const file = partPath(kind, number);
        const records = checkPart(kind, file, parseJson(await read(file)));
        left -= records.length;
        if (left < 0) refuse({ code: 'damaged', file });
        await visit(records);
      }
    },
    async readPhoto(name) {
      if (!photoNames.has(name)) return null;
      try {
        const bytes = await read(photoPath(name));
        return isJpeg(bytes) ? bytes : null;
      } catch (error) {
        if (error instanceof RefusedBackup) return null;
        throw error;
      }
    },
  };
}
