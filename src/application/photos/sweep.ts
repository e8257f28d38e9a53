import { DAY_MS } from '@/domain/days';
import { keptSince } from '@/domain/recentlyDeleted';
import type { PhotoFiles } from '@/services/types/photoFiles';
import type { App } from '../app';
import { readStashed, writeStashed } from '../stashed';
import type { WatchedFiles } from './watchedFiles';

const STASH_KEY = 'unused-photos';
const GRACE_MS = DAY_MS;
/** Keeps the stash small. Any more wait for a later sweep. */
const MOST_REMEMBERED = 2000;

/**
 * Removes each file that nothing can use now and that a sweep at least a day ago also found
 * unused. What is under Recently deleted still holds its photos.
 */
export async function sweepPhotos(app: App, files: WatchedFiles) {
  const now = app.clock.now();
  const names = await files.list();
  const unused = await app.store.read(({ photos }) => photos.unused(names, keptSince(now)));
  // When each file was first found unused. Forgetting is safe: it only delays a removal.
  const earlier = new Map(readStashed<[string, number]>(app.stash, STASH_KEY));
  const waiting: [string, number][] = [];
  for (const name of unused) {
    if (files.isWanted(name)) continue;
    // A clock that was ahead must not postpone a removal for ever.
    const since = Math.min(earlier.get(name) ?? now, now);
    if (now - since >= GRACE_MS) await files.remove(name);
    else waiting.push([name, since]);
  }
  writeStashed(app.stash, STASH_KEY, waiting.slice(0, MOST_REMEMBERED));
}

/** Removes those of these photos that nothing else names: here now, and from iCloud at the next sync. */
export async function erasePhotos(app: App, files: PhotoFiles, names: readonly string[]) {
  if (names.length === 0) return;
  const unused = await app.write(async ({ photos, sync }) => {
    const found = await photos.unused(names, keptSince(app.clock.now()));
    await sync.expirePhotos(found);
    return found;
  });
  for (const name of unused) await files.remove(name);
}
