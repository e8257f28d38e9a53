import type { SyncPhoto } from '@/services/types/queries/sync';
import { failedWith } from '@/services/types/syncStore';
import type { Session } from './session';

const PAGE = 50;
/** An unused photo stays this long, for a device that is still offline with an edit of its item. */
const UNUSED_MS = 30 * 24 * 3_600_000;
/** After this many errors in one exchange, the remaining uploads wait for the next. */
const MAX_SETBACKS = 5;

/** Copies a photo to the side that lacks it. Resolves to whether the sync store now holds it. */
async function level({ ask, photoFiles, announce }: Session, { name, inCloud }: SyncPhoto) {
  if (!inCloud) {
    const bytes = await photoFiles.read(name);
    if (bytes) await ask((store) => store.uploadPhoto(name, bytes));
    return bytes !== null;
  }
  if (await photoFiles.has(name)) return true;
  const bytes = await ask((store) => store.downloadPhoto(name));
  if (!bytes) return false;
  await photoFiles.write(name, bytes);
  await announce();
  return true;
}

async function removeUnused({ app, ask, tolerate }: Session) {
  const names = await app.store.write(async ({ sync }) =>
    // A record that this release cannot read may use any photo.
    (await sync.setAside('', 1)).length ? [] : sync.unusedPhotos(app.clock.now(), UNUSED_MS, PAGE),
  );
  for (const name of names) {
    await ask((store) => store.removePhoto(name))
      .then(() => app.store.write(({ sync }) => sync.notePhotos([name], false)))
      .catch(tolerate);
  }
}

/** Photos go one at a time and after the records, so that none can hold up a record. */
export async function exchangePhotos(session: Session) {
  const { app, setbacks } = session;
  const uploadsWait = () =>
    setbacks.length >= MAX_SETBACKS || setbacks.some((error) => failedWith(error, 'full'));

  await removeUnused(session);
  for (let after: string | undefined = ''; after !== undefined;) {
    const from: string = after;
    const photos = await app.store.read(({ sync }) => sync.photosToCheck(from, PAGE));
    for (const photo of photos) {
      if (!photo.inCloud && uploadsWait()) continue;
      await level(session, photo)
        .then((inCloud) => app.store.write(({ sync }) => sync.photoChecked({ ...photo, inCloud })))
        .catch(session.tolerate);
      if (session.isAwaited()) return;
    }
    after = photos[PAGE - 1]?.name;
  }
}
