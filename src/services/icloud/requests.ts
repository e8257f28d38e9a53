import type { ByName, CloudError, Reply } from '../../../modules/icloud-records/types';
import { withTimeLimit } from '../timeLimit';
import type { Clock } from '../types/device';
import { SyncError } from '../types/syncStore';
import { toSyncError } from './errors';

/** Offline, CloudKit can wait for ever. A save that lands after the limit is still conditional. */
export const within = <T>(clock: Clock, limitMs: number, call: Promise<T>) =>
  withTimeLimit(clock, limitMs, call, () => new SyncError('unreachable', 'timedOut'));

export function valueOf<T>(reply: Reply<T>): T {
  if ('error' in reply) throw toSyncError(reply.error);
  return reply.value;
}

const NO_RESULT: CloudError = { code: 'batchRequestFailed' };

/** Puts a thrown error that is about single records back with those records. */
function spread<T>(error: CloudError, names: readonly string[]): ByName<T> {
  if (error.code === 'limitExceeded') {
    return Object.fromEntries(names.map((name) => [name, { error }]));
  }
  const parts = Object.entries(error.parts ?? {});
  const aboutRecords = parts.length > 0 && parts.every(([name]) => names.includes(name));
  if (!aboutRecords || error.retryAfter) throw toSyncError(error);
  return Object.fromEntries(parts.map(([name, part]) => [name, { error: part }]));
}

const isTooLarge = (result: unknown) =>
  result instanceof SyncError && result.code === 'limitExceeded' && !result.retryAfterMs;

/** Makes a request about several records, halving it while too large. Each name gets a result. */
export async function forEachRecord<T>(
  names: readonly string[],
  request: (names: readonly string[]) => Promise<Reply<ByName<T>>>,
): Promise<Map<string, T | SyncError>> {
  const results = new Map<string, T | SyncError>();
  if (names.length === 0) return results;
  const reply = await request(names);
  const replies = 'error' in reply ? spread<T>(reply.error, names) : reply.value;
  for (const name of names) {
    const one = replies[name] ?? { error: NO_RESULT };
    results.set(name, 'error' in one ? toSyncError(one.error) : one.value);
  }

  const tooLarge = names.length > 1 ? names.filter((name) => isTooLarge(results.get(name))) : [];
  const middle = Math.ceil(tooLarge.length / 2);
  for (const half of [tooLarge.slice(0, middle), tooLarge.slice(middle)]) {
    for (const [name, result] of await forEachRecord(half, request)) results.set(name, result);
  }
  return results;
}
