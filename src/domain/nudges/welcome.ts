import type { Calendar } from '../calendar';
import { addDays, type Day } from '../days';
import type { Tally } from '../progress/tally';

/** Long enough that someone who clears once a week never meets it. */
export const BREAK_DAYS = 14;

/**
 * Whether the last thing done before today was two weeks or more ago: an item logged, a run started,
 * a task ticked or a welcome answered. What is done today does not end it, so it holds all day.
 */
export function followsBreak(
  { days, latest, runs }: Tally,
  welcomeClosedOn: Day | null,
  today: Day,
  calendar: Calendar,
): boolean {
  const breakStart = addDays(today, -BREAK_DAYS);
  const isRecent = (day: Day) => breakStart < day && day < today;
  if (Object.keys(days).some((day) => days[day] && isRecent(day))) return false;

  const dayOfLast = (moments: number[]) =>
    moments.length ? [calendar.dayOf(Math.max(...moments))] : [];
  // An item entered later for an old day shows that the user was here when it was entered.
  const logged = dayOfLast(latest.filter(({ day }) => day < today).map((item) => item.createdAt));
  const played = runs
    .flatMap(({ run }) => [run.startDay, ...Object.values(run.tickedAt).map(calendar.dayOf)])
    .filter((day) => day < today);
  const active = [...logged, ...played];
  return (
    active.length > 0 &&
    active.every((day) => day <= breakStart) &&
    !isRecent(welcomeClosedOn ?? '')
  );
}
