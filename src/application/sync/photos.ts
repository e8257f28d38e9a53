import { DAY_MS } from '@/domain/days';
import type { SyncPhoto } from '@/services/types/queries/sync';
import { failedWith } from '@/services/types/syncStore';
import type { Session } from './session';

const PAGE = 50;
/** An unused photo stays this long, for a device that is still offline with an edit of its item. */
const UNUSED_MS = 30 * DAY_MS;
/** After this many errors in a row the cause is not one photo, so the rest wait. */
const MAX_FAILURES = 10;

/** Copies a photo to the side that lacks it. Resolves to whether the sync store now holds it. */
async function syncPhoto(
  { request, requestWrite, photoFiles }: Session,
  { name, inCloud }: SyncPhoto,
) {
  if (!inCloud) {
    const bytes = await photoFiles.read(name);
    if (bytes) await requestWrite((store) => store.uploadPhoto(name, bytes));
    return bytes !== null;
  }
  if (await photoFiles.has(name)) return true;
  const bytes = await request((store) => store.downloadPhoto(name));
  if (!bytes) return false;
  await photoFiles.write(name, bytes);
  return true;
}

async function removeUnused({ app, requestWrite, skipOrThrow }: Session) {
  const names = await app.writeInBackground(async ({ sync }) =>
    // A record that this release cannot read may use any photo.
    (await sync.setAside('', 1)).length ? [] : sync.unusedPhotos(app.clock.now(), UNUSED_MS, PAGE),
  );
  for (const name of names) {
    await requestWrite((store) => store.removePhoto(name))
      .then(() => app.writeInBackground(({ sync }) => sync.notePhotos([name], false)))
      .catch(skipOrThrow);
  }
}

/** Syncs the photos whose names follow `start`. */
async function syncPhotosFrom(session: Session, start: string) {
  const { app, skippedErrors, stalled, skipOrThrow, isNextDue } = session;
  let failures = 0;
  let photos: SyncPhoto[] = [];
  do {
    const after = photos[PAGE - 1]?.name ?? start;
    photos = await app.store.read(({ sync }) => sync.photosToCheck(after, PAGE));
    for (const photo of photos) {
      if (!photo.inCloud && skippedErrors.some((error) => failedWith(error, 'full'))) continue;
      try {
        const inCloud = await syncPhoto(session, photo);
        await app.writeInBackground(({ sync }) => sync.photoChecked({ ...photo, inCloud }));
        failures = 0;
      } catch (error) {
        stalled.photo = photo.name;
        skipOrThrow(error);
        stalled.photo = '';
        failures++;
      }
      if (failures === MAX_FAILURES || isNextDue()) return;
    }
  } while (photos.length === PAGE);
}

/** Photos go one at a time and after the records, so that none can hold up a record. */
export async function exchangePhotos(session: Session) {
  await removeUnused(session);
  // One that keeps ending the exchange goes last, so that it cannot hold up the others.
  const { photo } = session.stalled;
  session.stalled.photo = '';
  if (photo) await syncPhotosFrom(session, photo);
  await syncPhotosFrom(session, '');
}
