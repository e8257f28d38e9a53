import type { PhotoFiles } from '@/services/types/photoFiles';
import { failedWith, SyncError, type SyncStore } from '@/services/types/syncStore';
import type { App } from '../app';

/** What the loop gives one exchange. */
export interface SyncContext {
  app: App;
  store: SyncStore;
  photoFiles: PhotoFiles;
  /** The photo at which an exchange last broke off. */
  stalled: { photo: string };
  /** False once sync has been turned off. */
  isEnabled(): boolean;
  /** True when another exchange is due, so that photos can wait for it. */
  isNextDue(): boolean;
}

/** Sync was turned off, or the account changed, part of the way through. */
export class Interrupted extends Error {}

/** One exchange with one account. */
export interface Session extends Omit<SyncContext, 'store'> {
  account: string;
  /** Calls the sync store. An answer that may have come from another account is never returned. */
  request<T>(call: (store: SyncStore) => Promise<T>): Promise<T>;
  /** As `request`, for a call that writes: the account is checked just before it too. */
  requestWrite: Session['request'];
  /** Notes an error that concerns one record or photo, and throws any other. */
  skipOrThrow(error: unknown): void;
  /** The errors noted so far. */
  skippedErrors: unknown[];
}

const endsExchange = (error: unknown) =>
  error instanceof SyncError
    ? error.retryAfterMs > 0 || !failedWith(error, 'conflict', 'full', 'photo', 'refused')
    : error instanceof Interrupted;

export function openSession({ store, ...context }: SyncContext, account: string): Session {
  const skippedErrors: unknown[] = [];

  async function confirmAccount() {
    const status = await store.status();
    if (status.kind !== 'signedIn' || status.account !== account) throw new Interrupted();
  }

  const request: Session['request'] = async (call) => {
    if (!context.isEnabled()) throw new Interrupted();
    const answer = await call(store).catch(async (error: unknown) => {
      if (failedWith(error, 'erased')) await confirmAccount();
      throw error;
    });
    await confirmAccount();
    return answer;
  };

  return {
    ...context,
    account,
    skippedErrors,
    request,
    requestWrite: (call) => confirmAccount().then(() => request(call)),
    skipOrThrow(error) {
      if (endsExchange(error)) throw error;
      skippedErrors.push(error);
    },
  };
}
