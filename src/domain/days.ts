/** A calendar day as `YYYY-MM-DD`. Days sort and compare as plain strings. */
export type Day = string;

/** 0 is Sunday, as in `Date.getDay`. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** The first day that has no moment before 1970, which could not be stored, and the last of all. */
export const FIRST_DAY = '1970-01-02';
export const LAST_DAY = '9999-12-31';

export const DAY_MS = 86_400_000;

/** Midnight UTC of a day. UTC has no clock changes, so calendar arithmetic is exact there. */
export const utcDateOf = (day: Day) => new Date(`${day}T00:00:00Z`);

export const utcDayOf = (moment: number): Day => new Date(moment).toISOString().slice(0, 10);

/** Engines roll an impossible date over, and Hermes a month too, so the day must read back the same. */
export function isDay(value: unknown): value is Day {
  if (typeof value !== 'string' || !/^\d{4}-\d{2}-\d{2}$/.test(value)) return false;
  const moment = utcDateOf(value).getTime();
  return !Number.isNaN(moment) && utcDayOf(moment) === value;
}

export const addDays = (day: Day, count: number): Day =>
  utcDayOf(utcDateOf(day).getTime() + count * DAY_MS);

/** Calendar days from one day to another; negative when `to` is earlier. */
export const daysBetween = (from: Day, to: Day) =>
  (utcDateOf(to).getTime() - utcDateOf(from).getTime()) / DAY_MS;

export const startOfWeek = (day: Day, firstDay: Weekday): Day =>
  addDays(day, -((utcDateOf(day).getUTCDay() - firstDay + 7) % 7));

export const earlierDay = (a: Day, b: Day) => (a < b ? a : b);
export const laterDay = (a: Day, b: Day) => (a > b ? a : b);
