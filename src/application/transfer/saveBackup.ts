import { photosInUse } from '@/domain/recordPhotos';
import { RECORD_KINDS } from '@/domain/records';
import { isJpeg, PART_RECORDS } from '@/domain/transfer/backupFormat';
import { createBackupWriter } from '@/domain/transfer/backupWriter';
import type { ByteSink } from '@/domain/transfer/bytes';
import type { Clock } from '@/services/types/device';
import type { PhotoFiles } from '@/services/types/photoFiles';
import type { Store } from '@/services/types/store';
import { type OnProgress, trackProgress } from './progress';

/** Items go first, so that a category or a run made for one of them meanwhile is still caught. */
const SAVE_ORDER = [...RECORD_KINDS].reverse();

/** Writes every record and photo. Returns how many photos that records name are not on this device. */
export async function writeBackup(
  { store, clock }: { store: Pick<Store, 'read'>; clock: Clock },
  photoFiles: PhotoFiles,
  sink: ByteSink,
  onProgress: OnProgress,
): Promise<number> {
  const size = await store.read(({ backup }) => backup.sizeUp());
  const advance = trackProgress(size.records, size.photos, onProgress);
  const writer = createBackupWriter(sink, clock.now());
  const named = new Set<string>();

  async function addPhotos(names: readonly string[]) {
    for (const name of names) {
      if (named.has(name)) continue;
      named.add(name);
      const bytes = await photoFiles.read(name);
      if (bytes && isJpeg(bytes)) await writer.addPhoto(name, bytes);
      advance({ photos: 1 });
    }
  }

  for (const kind of SAVE_ORDER) {
    for (let after = 0, more = true; more;) {
      const page = await store.read(({ backup }) => backup.page(kind, after, PART_RECORDS));
      await writer.addRecords(kind, page.records);
      await addPhotos(photosInUse(kind, page.records));
      advance({ records: page.records.length });
      after = page.last;
      more = page.records.length === PART_RECORDS;
    }
  }
  const { photos } = await writer.finish();
  return named.size - photos.length;
}
