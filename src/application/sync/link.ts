import type { SyncLink } from '@/services/types/queries/sync';
import type { Tables } from '@/services/types/store';
import { SyncError } from '@/services/types/syncStore';
import type { Session } from './session';

/** The next pull lists everything, and with it the photos that the sync store holds. */
export async function dropCursor({ sync }: Tables) {
  await sync.saveLink({ cursor: null });
  await sync.notePhotos('all', false);
}

/** Records the user's consent to upload this device's records to an account. */
export const linkAfresh = ({ sync }: Tables, account: string) =>
  sync.saveLink({ account, copyId: null, erased: false });

/** Makes sure that the sync store holds the copy that this device last synced with. */
export async function joinCopy({ app, request, requestWrite, account }: Session, link: SyncLink) {
  const hasConsent = link.account !== null && link.copyId === null;
  const foundId = hasConsent ? null : await request((store) => store.copyId());
  if (link.copyId !== null) {
    // The copy that this device knew is gone, whether or not another device has made a new one.
    if (foundId !== link.copyId) throw new SyncError('erased', 'copyReplaced');
    return;
  }
  const copyId = foundId ?? (await requestWrite((store) => store.createCopy(app.newId())));
  await app.writeInBackground(async (tables) => {
    await tables.sync.saveLink({ account, copyId });
    await tables.sync.queueEverything();
    await tables.sync.dropAside('all');
    await dropCursor(tables);
  });
}
