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
import { amountOf, planRecord } from '@/domain/transfer/restoreRules';
import type { Tables } from '@/services/types/store';
import type { App } from '../app';
import { authorOf } from '../journal/storeDraft';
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

/** The question, the photos and the restore all follow this, so they cannot disagree. */
export async function planPart<K extends RecordKind>(
  app: App,
  { records }: Tables,
  kind: K,
  part: readonly RecordOf<K>[],
) {
  const ids = part.map(({ id }) => id);
  const stored = new Map((await records.get(kind, ids)).map((record) => [record.id, record]));
  const author = authorOf(app);
  return part.map((theirs) => planRecord(kind, theirs, stored.get(theirs.id), author));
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
    await backup.eachPart(kind, async (part) => {
      const plans = await app.store.read((tables) => planPart(app, tables, kind, part));
      for (const { theirs, ours, keptOut, record, revived } of plans) {
        if (keptOut) found.fromFuture++;
        if (revived) found.deletedHere[kind] += amountOf(kind, revived);
        if (ours && !ours.deleted && record.deleted)
          found.deletedThere[kind] += amountOf(kind, ours);
        if (theirs.deleted) continue;
        found.holds[kind] += amountOf(kind, theirs);
        notePhotos(kind, theirs);
        if (!ours) noteAdded(kind, theirs);
      }
      advance({ records: part.length });
    });
  }
  return { ...found, rivalRun: await hasRivalRun(app, addedRuns, addedByDay) };
}
