import { addDays, earlierDay, type Day } from '../days';
import type { Run } from '../records';
import type { RunCounts } from './counts';

export const GAME_DAYS = 30;

export type Resume = Run['resumes'][number];

const keyOf = ({ date, day }: Resume) => `${date} ${String(day).padStart(2, '0')}`;

/** Every resume of both lists once, the earliest first. */
export function uniteResumes(a: readonly Resume[], b: readonly Resume[]): Resume[] {
  const byKey = new Map([...a, ...b].map((resume) => [keyOf(resume), resume]));
  return [...byKey.values()].sort((one, other) => (keyOf(one) < keyOf(other) ? -1 : 1));
}

export interface GameDay {
  /** From 1 to 30. It is also the day's target. */
  day: number;
  date: Day;
  /** The dates whose items count for it: its own, after any that it had before a resume. */
  dates: Day[];
  count: number;
}

export const isMet = ({ day, count }: GameDay) => count >= day;

/** One way to read a game's resumes. */
interface Reading {
  days: GameDay[];
  resumedWith: number;
}

const daysMet = ({ days }: Reading) => days.filter(isMet).length;

/**
 * The game's 30 days, and the day with which it was last carried on. A resume moves its day, and all
 * after it, to its date. One that is not needed, because late items or another device have met the
 * days before it, is left out and the game is official again, unless that would cost a day met since.
 * What it would cost depends on which later ones are left out, so every reading is followed to its end.
 */
export function gameCalendar({ run, dayTotals }: RunCounts, today: Day): Reading {
  function gameDay(day: number, date: Day, earlier: Day[] = []): GameDay {
    const dates = [...earlier, date];
    return { day, date, dates, count: dates.reduce((sum, one) => sum + (dayTotals[one] ?? 0), 0) };
  }

  function moved({ day, dates }: GameDay, resume: Resume) {
    const earlier = dates.filter((date) => date < resume.date);
    const keepsItems = day === resume.day || isMet(gameDay(day, '', earlier));
    return gameDay(day, addDays(resume.date, day - resume.day), keepsItems ? earlier : []);
  }

  /** Without the resume where it is not needed, then with it where it fits. */
  function readingsAfter(reading: Reading, resume: Resume): Reading[] {
    const { days, resumedWith } = reading;
    // No date may serve two days.
    if (days.some(({ day, date }) => day < resume.day && date >= resume.date)) return [reading];
    const followsMiss = days.some(
      (one) => one.day >= resumedWith && one.date < earlierDay(resume.date, today) && !isMet(one),
    );
    const resumed = {
      days: days.map((one) => (one.day < resume.day ? one : moved(one, resume))),
      resumedWith: resume.day,
    };
    return followsMiss ? [resumed] : [reading, resumed];
  }

  /** Readings that stand alike on a date also end alike. Keeping the first of each keeps them few. */
  function distinctOn(date: Day, readings: Reading[]) {
    if (readings.length === 1) return readings;
    const standing = ({ day, dates, date: own }: GameDay) => {
      const earlier = dates.filter((one) => one < date);
      return [Math.min(day, gameDay(day, '', earlier).count), own >= date && own];
    };
    const keys = readings.map(({ days, resumedWith }) => [resumedWith, days.map(standing)].join());
    return readings.filter((_, index) => keys.indexOf(keys[index] ?? '') === index);
  }

  const days = Array.from({ length: GAME_DAYS }, (_, index) =>
    gameDay(index + 1, addDays(run.startDay, index)),
  );
  let readings = [{ days, resumedWith: 1 }];
  // After a flight west, a day that has begun can lie ahead again. Any later is a wrong clock's.
  for (const resume of run.resumes.filter(({ date }) => date <= addDays(today, 1))) {
    const next = readings.flatMap((reading) => readingsAfter(reading, resume));
    readings = distinctOn(resume.date, next);
  }
  return readings.reduce((best, reading) => (daysMet(reading) > daysMet(best) ? reading : best));
}
