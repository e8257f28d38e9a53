import { SHEET_SIZE } from './sheets';
import type { Tally } from './tally';

/** A longer pause than this ends a bout of tapping. */
export const BOUT_PAUSE_MS = 10 * 60_000;

export interface Bout {
  count: number;
  /** The all-time total when it was counted. */
  total: number;
}

/**
 * The single things logged as they left, one after another, up to `now`. The tally holds only a sheet's worth,
 * so a longer bout is counted on from the `previous` one.
 */
export function boutAt({ latest, total }: Tally, now: number, previous: Bout | null): Bout {
  let later = now;
  const end = latest.findIndex(({ quantity, createdAt, removedAt }) => {
    const pause = Math.abs(later - createdAt);
    later = createdAt;
    return quantity > 1 || removedAt !== createdAt || pause > BOUT_PAUSE_MS;
  });
  const seen = end < 0 ? latest.length : end;
  const carried = seen === SHEET_SIZE && previous ? previous.count + total - previous.total : 0;
  return { count: Math.max(1, seen, carried), total };
}
