import type { Backlog } from '@/services/types/queries/sync';
import { failedWith } from '@/services/types/syncStore';
import type { Outcome, PauseCause } from './exchange';

export type SyncStatus =
  | { kind: 'unavailable' | 'off' | 'signedOut' | 'syncing' | 'synced' }
  | { kind: 'pending'; count: number; offline: boolean }
  | { kind: 'full'; count: number }
  | { kind: 'failed'; count: number; error: unknown }
  | { kind: 'paused'; cause: PauseCause };

export interface SyncState {
  status: SyncStatus;
  /** Records in the sync store that this release cannot read. */
  setAside: Pick<Backlog, 'newer' | 'invalid'>;
}

/** What the loop knows. */
export interface Standing {
  enabled: boolean;
  exchanging: boolean;
  /** How the last exchange ended. Null before the first. */
  outcome: Outcome | null;
  backlog: Backlog;
}

function statusOf({ enabled, exchanging, outcome, backlog }: Standing): SyncStatus {
  const count = backlog.pending;
  if (!enabled) return { kind: 'off' };
  if (exchanging) return { kind: 'syncing' };
  if (outcome?.kind === 'signedOut') return outcome;
  if (outcome?.kind === 'paused') return { kind: 'paused', cause: outcome.cause };
  if (outcome?.kind === 'failed') {
    const { error } = outcome;
    if (failedWith(error, 'full')) return { kind: 'full', count };
    const justOffline = failedWith(error, 'unreachable') && count > 0;
    return justOffline
      ? { kind: 'pending', count, offline: true }
      : { kind: 'failed', count, error };
  }
  if (count > 0) return { kind: 'pending', count, offline: false };
  return { kind: outcome ? 'synced' : 'syncing' };
}

export const stateOf = (standing: Standing): SyncState => ({
  status: statusOf(standing),
  setAside: { newer: standing.backlog.newer, invalid: standing.backlog.invalid },
});
