import { HOUR_MS } from './calendar';
import { DAY_MS } from './days';

/** How long a deleted item or entry can be brought back. */
export const DELETED_KEPT_DAYS = 30;
const DELETED_KEPT_MS = DELETED_KEPT_DAYS * DAY_MS;

/** The earliest deletion that can still be brought back. */
export const keptSince = (now: number) => now - DELETED_KEPT_MS;

/** Whole days until it goes for good, counting a part of one. A clock that was ahead adds none. */
export const daysLeft = (deletedAt: number, now: number) =>
  Math.min(DELETED_KEPT_DAYS, Math.ceil((deletedAt + DELETED_KEPT_MS - now) / DAY_MS));

/**
 * What a deletion's days are counted from. They never begin before `latest`, the latest time that
 * this device has shown. While its clock is behind that, they do not begin at all.
 */
export interface DeletionClock {
  latest: number;
  behindSince: number | null;
}

/** The clock after the app is opened at `now`, or null when there is nothing to store. */
export function nextDeletionClock(clock: DeletionClock, now: number): DeletionClock | null {
  const { latest } = clock;
  if (clock.behindSince === null && now >= latest && now - latest < HOUR_MS) return null;
  const behindSince = Math.min(clock.behindSince ?? now, now);
  // A clock that stays behind for this long is right, and it was `latest` that was ahead.
  if (now >= latest || now - behindSince >= DELETED_KEPT_MS)
    return { latest: now, behindSince: null };
  return behindSince === clock.behindSince ? null : { latest, behindSince };
}
