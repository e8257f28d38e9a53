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

/**
 * The game's 30 days, and the day with which it was last carried on. A resume moves its day, and all
 * after it, to its date. One that is not needed, because late items or another device have met the
 * days before it, is left out and the game is official again, unless that would cost a day met since.
 */
export function gameCalendar({ run, dayTotals }: RunCounts, today: Day) {
  function gameDay(day: number, date: Day, earlier: Day[] = []): GameDay {
    const dates = [...earlier, date];
    return { day, date, dates, count: dates.reduce((sum, one) => sum + (dayTotals[one] ?? 0), 0) };
  }

  function moved({ day, dates }: GameDay, resume: Resume) {
    const earlier = dates.filter((date) => date < resume.date);
    const keepsItems = day === resume.day || isMet(gameDay(day, '', earlier));
    return gameDay(day, addDays(resume.date, day - resume.day), keepsItems ? earlier : []);
  }

  // No date may serve two days.
  const fits = (days: GameDay[], resume: Resume) =>
    days.every(({ day, date }) => day >= resume.day || date < resume.date);

  const resumed = (days: GameDay[], resume: Resume) =>
    fits(days, resume)
      ? days.map((one) => (one.day < resume.day ? one : moved(one, resume)))
      : days;

  let days = Array.from({ length: GAME_DAYS }, (_, index) =>
    gameDay(index + 1, addDays(run.startDay, index)),
  );
  let resumedWith = 1;
  // After a flight west, a day that has begun can lie ahead again. Any later is a wrong clock's.
  const resumes = run.resumes.filter(({ date }) => date <= addDays(today, 1));
  const metFrom = (index: number) =>
    resumes.slice(index).reduce(resumed, days).filter(isMet).length;
  for (const [index, resume] of resumes.entries()) {
    if (!fits(days, resume)) continue;
    const followsMiss = days.some(
      (one) => one.day >= resumedWith && one.date < earlierDay(resume.date, today) && !isMet(one),
    );
    if (followsMiss || metFrom(index) > metFrom(index + 1)) {
      [days, resumedWith] = [resumed(days, resume), resume.day];
    }
  }
  return { days, resumedWith };
}
