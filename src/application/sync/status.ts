import type { Backlog } from '@/services/types/queries/sync';
import { failedWith } from '@/services/types/syncStore';
import type { Outcome, PauseCause } from './exchange';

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
export interface Standing {
  enabled: boolean;
  exchanging: boolean;
  held: boolean;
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
    if (!failedWith(error, 'unreachable')) return { kind: 'failed', count, error };
    return count > 0 ? { kind: 'pending', count, offline: true } : { kind: 'offline' };
  }
  if (count > 0) return { kind: 'pending', count, offline: false };
  return { kind: outcome ? 'synced' : 'syncing' };
}

export const stateOf = (standing: Standing): SyncState => ({
  status: statusOf(standing),
  held: standing.held,
  setAside: { newer: standing.backlog.newer, invalid: standing.backlog.invalid },
});
