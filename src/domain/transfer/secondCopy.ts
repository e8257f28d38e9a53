import { DAY_MS } from '../days';

const THINGS_WORTH_A_BACKUP = 200;
const MONTH_MS = 30 * DAY_MS;

/** `since` is the time of the last backup, or of the first item where there has been none. */
export const isBackupDue = (newThings: number, since: number | null, now: number) =>
  newThings >= THINGS_WORTH_A_BACKUP || (since !== null && now - since >= MONTH_MS);
