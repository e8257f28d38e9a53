import { type Day, DAY_MS, utcDateOf, utcDayOf } from './days';

/** How many milliseconds local clocks are ahead of UTC at a moment. */
export type UtcOffset = (moment: number) => number;

/** Right in Node and in browsers. Hermes keeps the time zone that the app started in. */
export const offsetFromDate: UtcOffset = (moment) => -new Date(moment).getTimezoneOffset() * 60_000;

/** Turns moments into local days and back. Nothing else may use the local getters of `Date`. */
export interface Calendar {
  /** The day that a moment counts for. Before the hour at which the user's day ends, the day before. */
  dayOf(moment: number): Day;
  /** When clocks read `minutes` past midnight during that day: a small hour is in its last night. */
  momentAt(day: Day, minutes: number): number;
  /** The moment shifted so that, read as UTC, it gives the local time. */
  localTime(moment: number): number;
  /** What a date picker needs to open on that day. */
  noonOf(day: Day): number;
  /** The same local time as `moment`, on another day, and never later than `now`. */
  moveToDay(moment: number, day: Day, now: number): number;
}

const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** The hours at which a day can end. 0 is midnight. */
export const DAY_END_HOURS = [0, 1, 2, 3, 4, 5] as const;

export function createCalendar(offsetAt: UtcOffset, dayEndHour = () => 0): Calendar {
  const dayEnd = () => dayEndHour() * HOUR_MS;
  const localTime = (moment: number) => moment + offsetAt(moment);

  /** A time that a clock change skips or repeats is read with the offset from before the change. */
  function momentOf(day: Day, timeOfDay: number) {
    const local = utcDateOf(day).getTime() + timeOfDay;
    const before = local - offsetAt(local - DAY_MS);
    const after = local - offsetAt(local + DAY_MS);
    return localTime(before) !== local && localTime(after) === local ? after : before;
  }

  const during = (day: Day, timeOfDay: number) =>
    momentOf(day, timeOfDay < dayEnd() ? timeOfDay + DAY_MS : timeOfDay);

  return {
    localTime,
    dayOf: (moment) => utcDayOf(localTime(moment) - dayEnd()),
    momentAt: (day, minutes) => during(day, minutes * MINUTE_MS),
    noonOf: (day) => momentOf(day, DAY_MS / 2),
    moveToDay: (moment, day, now) => Math.min(during(day, localTime(moment) % DAY_MS), now),
  };
}
