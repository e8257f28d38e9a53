import type { Day } from '@/domain/days';
import { photosInUse } from '@/domain/recordPhotos';
import { RECORD_KINDS, type RecordKind, type RecordOf, type Run } from '@/domain/records';
import {
  countRecords,
  countUnknownRecords,
  zeroOfEachKind,
  type Amounts,
} from '@/domain/transfer/backupFormat';
import type { Backup } from '@/domain/transfer/backupReader';
import { winsByWrongClock } from '@/domain/transfer/restoreRules';
import type { App } from '../app';
import { type OnProgress, trackProgress } from './progress';
import { hasRivalRun } from './rivalRun';

const LOST_PHOTOS_NAMED = 5;

/** A photo that a record names and the backup cannot give. */
export interface LostPhoto {
  file: string;
  kind: RecordKind;
  /** The item's name, if it has one. */
  name: string | null;
  day: Day;
}

/** What a backup holds, and how it stands to this device. */
export interface BackupReport {
  createdAt: number;
  /** Without tombstones. Items count by quantity, as on Home. */
  holds: Amounts;
  /** Those that can be read. */
  photos: number;
  lostPhotos: { count: number; first: LostPhoto[] };
  /** Records of kinds that only a newer release knows. */
  unknown: number;
  /** Records stamped in the future, which leave the version here as it is. */
  fromFuture: number;
  /** Records in the backup that have been deleted here since. */
  deletedHere: Amounts;
  /** Records here that the backup has as deleted later, and that restoring deletes. */
  deletedThere: Amounts;
  /** It holds an unfinished run that would take the place of one being played here. */
  rivalRun: boolean;
}

/** Items count as things. */
export const amountOf = (kind: RecordKind, record: RecordOf<RecordKind>) =>
  kind === 'item' ? (record as RecordOf<'item'>).quantity : 1;

function compare(
  found: BackupReport,
  kind: RecordKind,
  record: RecordOf<RecordKind>,
  here: RecordOf<RecordKind>,
  now: number,
) {
  const keptOut = winsByWrongClock(record, here, now);
  if (keptOut) found.fromFuture++;
  if (here.deleted === record.deleted) return;
  const lead = keptOut ? -1 : record.updatedAt - here.updatedAt;
  if (here.deleted && lead <= 0) found.deletedHere[kind] += amountOf(kind, record);
  if (record.deleted && lead >= 0) found.deletedThere[kind] += amountOf(kind, here);
}

/** Reads and checks all of a backup, and writes nothing. */
export async function inspectBackup(
  app: App,
  backup: Backup,
  onProgress: OnProgress,
): Promise<BackupReport> {
  const { manifest } = backup;
  const advance = trackProgress(countRecords(manifest.records), manifest.photos.length, onProgress);
  const soundPhotos = new Set<string>();
  for (const name of manifest.photos) {
    if (await backup.readPhoto(name)) soundPhotos.add(name);
    advance({ photos: 1 });
  }
  const found: BackupReport = {
    createdAt: manifest.createdAt,
    holds: zeroOfEachKind(),
    photos: soundPhotos.size,
    lostPhotos: { count: 0, first: [] },
    unknown: countUnknownRecords(manifest),
    fromFuture: 0,
    deletedHere: zeroOfEachKind(),
    deletedThere: zeroOfEachKind(),
    rivalRun: false,
  };
  const lostPhotos = new Set<string>();
  const addedRuns: Run[] = [];
  const addedByDay = new Map<Day, number>();

  function notePhotos(kind: RecordKind, record: RecordOf<RecordKind>) {
    for (const file of photosInUse(kind, [record])) {
      if (soundPhotos.has(file) || lostPhotos.has(file)) continue;
      found.lostPhotos.count = lostPhotos.add(file).size;
      if (lostPhotos.size > LOST_PHOTOS_NAMED) continue;
      const { name, day } = record as RecordOf<'item'>;
      found.lostPhotos.first.push({ file, kind, name: kind === 'item' ? name : null, day });
    }
  }

  function noteAdded(kind: RecordKind, record: RecordOf<RecordKind>) {
    if (kind === 'run' && (record as Run).closedAt === null) addedRuns.push(record as Run);
    if (kind !== 'item') return;
    const { day, quantity } = record as RecordOf<'item'>;
    addedByDay.set(day, (addedByDay.get(day) ?? 0) + quantity);
  }

  for (const kind of RECORD_KINDS) {
    await backup.eachPart(kind, async (records) => {
      const ids = records.map(({ id }) => id);
      const stored = await app.store.read((tables) => tables.records.get(kind, ids));
      const storedById = new Map(stored.map((record) => [record.id, record]));
      const now = app.clock.now();
      for (const record of records) {
        const here = storedById.get(record.id);
        if (here) compare(found, kind, record, here, now);
        if (record.deleted) continue;
        found.holds[kind] += amountOf(kind, record);
        notePhotos(kind, record);
        if (!here) noteAdded(kind, record);
      }
      advance({ records: records.length });
    });
  }
  return { ...found, rivalRun: await hasRivalRun(app, addedRuns, addedByDay) };
}
