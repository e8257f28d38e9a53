import { failedWith } from '@/services/types/syncStore';
import type { ExchangeResult } from './exchange';

export const AFTER_CHANGE_MS = 5000;
const FIRST_RETRY_MS = 5000;
/** Nothing tells the app that the network is back, so it keeps asking. */
const LONGEST_OFFLINE_MS = 30_000;
const LONGEST_MS = 15 * 60_000;

/** How long until the next try, or null when only the user or the account can move things on. */
export function retryDelay(
  result: ExchangeResult,
  pending: number,
  retries: number,
): number | null {
  const error = result.kind === 'failed' ? result.error : null;
  const unfinished = result.kind === 'done' ? pending > 0 : result.kind === 'failed';
  if (!unfinished || failedWith(error, 'accountOnHold')) return null;
  const longest = failedWith(error, 'unreachable') ? LONGEST_OFFLINE_MS : LONGEST_MS;
  return Math.min(FIRST_RETRY_MS * 2 ** retries, longest);
}
