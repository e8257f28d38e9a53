/** A calendar day as `YYYY-MM-DD`. Days sort and compare as plain strings. */
export type Day = string;

/** 0 is Sunday, as in `Date.getDay`. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

const UTC_DAY_MS = 86_400_000;

const pad = (value: number, width: number) => String(value).padStart(width, '0');

/** The local calendar day of a moment. */
export function dayOf(moment: number | Date): Day {
  const date = new Date(moment);
  return `${pad(date.getFullYear(), 4)}-${pad(date.getMonth() + 1, 2)}-${pad(date.getDate(), 2)}`;
}

/** Midnight UTC of a day. UTC has no clock changes, so calendar arithmetic is exact there. */
export const utcDateOf = (day: Day) => new Date(`${day}T00:00:00Z`);

export function isDay(value: unknown): value is Day {
  if (typeof value !== 'string' || !/^\d{4}-\d{2}-\d{2}$/.test(value)) return false;
  return utcDateOf(value).getUTCDate() === Number(value.slice(8));
}

export const addDays = (day: Day, count: number): Day =>
  new Date(utcDateOf(day).getTime() + count * UTC_DAY_MS).toISOString().slice(0, 10);

/** Calendar days from one day to another; negative when `to` is earlier. */
export const daysBetween = (from: Day, to: Day) =>
  (utcDateOf(to).getTime() - utcDateOf(from).getTime()) / UTC_DAY_MS;

export const startOfWeek = (day: Day, firstDay: Weekday): Day =>
  addDays(day, -((utcDateOf(day).getUTCDay() - firstDay + 7) % 7));

/** Local noon of a day: what a date picker needs to open on that day in any time zone. */
export function noonOf(day: Day): Date {
  const utc = utcDateOf(day);
  return new Date(utc.getUTCFullYear(), utc.getUTCMonth(), utc.getUTCDate(), 12);
}

/** The same local clock time as `moment`, on another day, and never later than `now`. */
export function moveToDay(moment: number, day: Day, now: number): number {
  const utc = utcDateOf(day);
  const moved = new Date(moment);
  moved.setFullYear(utc.getUTCFullYear(), utc.getUTCMonth(), utc.getUTCDate());
  return Math.min(moved.getTime(), now);
}
