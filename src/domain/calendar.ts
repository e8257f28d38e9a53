import { type Day, DAY_MS, utcDateOf, utcDayOf } from './days';

/** How many milliseconds local clocks are ahead of UTC at a moment. */
export type UtcOffset = (moment: number) => number;

/** Right in Node and in browsers. Hermes keeps the time zone that the app started in. */
export const offsetFromDate: UtcOffset = (moment) => -new Date(moment).getTimezoneOffset() * 60_000;

/** Turns moments into local days and back. Nothing else may use the local getters of `Date`. */
export interface Calendar {
  dayOf(moment: number): Day;
  /** The moment shifted so that, read as UTC, it gives the local time. */
  localTime(moment: number): number;
  /** What a date picker needs to open on that day. */
  noonOf(day: Day): number;
  /** The same local time as `moment`, on another day, and never later than `now`. */
  moveToDay(moment: number, day: Day, now: number): number;
}

export function createCalendar(offsetAt: UtcOffset): Calendar {
  const localTime = (moment: number) => moment + offsetAt(moment);

  /** A time that a clock change skips or repeats is read with the offset from before the change. */
  function momentOf(day: Day, timeOfDay: number) {
    const local = utcDateOf(day).getTime() + timeOfDay;
    const before = local - offsetAt(local - DAY_MS);
    const after = local - offsetAt(local + DAY_MS);
    return localTime(before) !== local && localTime(after) === local ? after : before;
  }

  return {
    localTime,
    dayOf: (moment) => utcDayOf(localTime(moment)),
    noonOf: (day) => momentOf(day, DAY_MS / 2),
    moveToDay: (moment, day, now) => Math.min(momentOf(day, localTime(moment) % DAY_MS), now),
  };
}
