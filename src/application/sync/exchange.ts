import { failedWith, SyncError } from '@/services/types/syncStore';
import { dropCursor, joinCopy } from './link';
import { exchangePhotos } from './photos';
import { pullChanges } from './pull';
import { pushChanges } from './push';
import { Interrupted, openSession, type Session, type SyncContext } from './session';

/** How often one exchange starts over when what it knew has gone out of date. */
const MAX_STARTS = 3;

export type PauseCause = 'otherAccount' | 'erased';

export type ExchangeResult =
  | { kind: 'done' }
  | { kind: 'signedOut' }
  | { kind: 'paused'; cause: PauseCause; account: string }
  | { kind: 'failed'; error: unknown };

async function exchangeWith(session: Session, onConnected: () => void): Promise<ExchangeResult> {
  const { app, account, skippedErrors } = session;
  const link = await app.store.read(({ sync }) => sync.link());
  if ((link.account ?? account) !== account) {
    return { kind: 'paused', cause: 'otherAccount', account };
  }
  if (link.erased) return { kind: 'paused', cause: 'erased', account };

  try {
    await joinCopy(session, link);
    onConnected();
    await pullChanges(session);
    await pushChanges(session);
    await exchangePhotos(session);
  } catch (error) {
    if (failedWith(error, 'cursorExpired')) await app.writeInBackground(dropCursor);
    if (!failedWith(error, 'erased')) throw error;
    // Saved, because the store may report the deletion only once.
    await app.writeInBackground(({ sync }) => sync.saveLink({ account, erased: true }));
    return { kind: 'paused', cause: 'erased', account };
  }
  const error = skippedErrors.find((one) => failedWith(one, 'full')) ?? skippedErrors[0];
  return error ? { kind: 'failed', error } : { kind: 'done' };
}

const callsForRestart = (error: unknown) =>
  error instanceof Interrupted ||
  (failedWith(error, 'cursorExpired', 'noCopy', 'signedOut', 'conflict') &&
    !(error as SyncError).retryAfterMs);

/** One whole sync: the account, then pull, push and photos. It never rejects. */
export async function exchange(
  context: SyncContext,
  onConnected: () => void,
): Promise<ExchangeResult> {
  for (let starts = 1; ; starts++) {
    try {
      const status = await context.store.status();
      if (status.kind === 'signedOut') return status;
      return await exchangeWith(openSession(context, status.account), onConnected);
    } catch (error) {
      if (starts < MAX_STARTS && callsForRestart(error) && context.isEnabled()) continue;
      const interrupted = error instanceof Interrupted;
      return {
        kind: 'failed',
        error: interrupted ? new SyncError('unreachable', 'interrupted') : error,
      };
    }
  }
}
