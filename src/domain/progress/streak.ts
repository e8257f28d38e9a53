import { type Day, daysBetween } from '../days';

/** Days in a row with at least one item. */
export interface Streak {
  start: Day;
  end: Day;
}

export const streakLength = ({ start, end }: Streak) => daysBetween(start, end) + 1;

/** A streak stays alive through today, even before today's first item. */
export const currentStreak = (latest: Streak | null, today: Day) =>
  latest && daysBetween(latest.end, today) <= 1 ? streakLength(latest) : 0;

export function extendStreak(latest: Streak | null, day: Day): Streak {
  if (!latest || daysBetween(latest.end, day) > 1) return { start: day, end: day };
  return day > latest.end ? { start: latest.start, end: day } : latest;
}
