import { DAY_MS } from '../days';

const THINGS_WORTH_A_BACKUP = 200;
const MONTH_MS = 30 * DAY_MS;

/**
 * `since` is the time of the last backup, or of the first item or entry where there has been none.
 * One that a wrong clock put far in the future is as good as unknown.
 */
export const isBackupDue = (newThings: number, since: number | null, now: number) =>
  newThings >= THINGS_WORTH_A_BACKUP || (since !== null && Math.abs(now - since) >= MONTH_MS);
