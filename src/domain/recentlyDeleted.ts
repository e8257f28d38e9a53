import { DAY_MS } from './days';

/** How long a deleted item or entry can be brought back. */
export const DELETED_KEPT_DAYS = 30;
export const DELETED_KEPT_MS = DELETED_KEPT_DAYS * DAY_MS;

/** Whole days until it goes for good, counting a part of one. A clock that was ahead adds none. */
export const daysLeft = (deletedAt: number, now: number) =>
  Math.min(DELETED_KEPT_DAYS, Math.ceil((deletedAt + DELETED_KEPT_MS - now) / DAY_MS));
