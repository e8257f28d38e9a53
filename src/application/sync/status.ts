import type { Backlog } from '@/services/types/queries/sync';
import { failedWith } from '@/services/types/syncStore';
import type { ExchangeResult, PauseCause } from './exchange';

export type SyncStatus =
  | { kind: 'unavailable' | 'off' | 'signedOut' | 'syncing' | 'synced' | 'offline' }
  | { kind: 'pending'; count: number; offline: boolean }
  | { kind: 'full'; count: number }
  | { kind: 'failed'; count: number; error: unknown }
  | { kind: 'paused'; cause: PauseCause };

export interface SyncState {
  status: SyncStatus;
  /** iCloud has asked for a wait, so asking again now would do nothing. */
  held: boolean;
  /** Records in the sync store that this release cannot read. */
  setAside: Pick<Backlog, 'newer' | 'invalid'>;
}

/** What the loop knows. */
export interface LoopState {
  enabled: boolean;
  exchanging: boolean;
  held: boolean;
  /** How the last exchange ended. Null before the first. */
  result: ExchangeResult | null;
  backlog: Backlog;
}

function statusOf({ enabled, exchanging, result, backlog }: LoopState): SyncStatus {
  const count = backlog.pending;
  if (!enabled) return { kind: 'off' };
  if (exchanging) return { kind: 'syncing' };
  if (result?.kind === 'signedOut') return result;
  if (result?.kind === 'paused') return { kind: 'paused', cause: result.cause };
  if (result?.kind === 'failed') {
    const { error } = result;
    if (failedWith(error, 'full')) return { kind: 'full', count };
    if (!failedWith(error, 'unreachable')) return { kind: 'failed', count, error };
    return count > 0 ? { kind: 'pending', count, offline: true } : { kind: 'offline' };
  }
  if (count > 0) return { kind: 'pending', count, offline: false };
  return { kind: result ? 'synced' : 'syncing' };
}

export const stateOf = (loop: LoopState): SyncState => ({
  status: statusOf(loop),
  held: loop.held,
  setAside: { newer: loop.backlog.newer, invalid: loop.backlog.invalid },
});
