import { type Calendar, HOUR_MS } from '../calendar';
import { daysMarked } from '../challenges/game';
import { RULES, type RunStatus } from '../challenges/rules';
import { statusOf } from '../challenges/status';
import { addDays, DAY_MS, utcDayOf } from '../days';
import type { Settings } from '../settings';
import { BOUT_PAUSE_MS } from './bout';
import type { Tally } from './tally';

const MORNING_HOUR = 6;

/** The date that clocks show. It is a day ahead of today until a late day end has passed. */
export const dateOnClocks = (calendar: Calendar, now: number) => utcDayOf(calendar.localTime(now));

const isSmallHours = (calendar: Calendar, now: number) =>
  calendar.localTime(now) % DAY_MS < MORNING_HOUR * HOUR_MS;

const gameDaysMet = (status: RunStatus) =>
  status.type === 'minimalist30' ? daysMarked(status.marks, 'met').length : 0;

/** Whether the things dated since midnight, counted for the day before, would save anything. */
function wouldHelpYesterday(
  { days, latest, runs, endedGoal }: Tally,
  calendar: Calendar,
  now: number,
) {
  const today = dateOnClocks(calendar, now);
  const count = days[today] ?? 0;
  if (count === 0) return false;
  // They were logged before the day's end was moved, and now lie in a day that has not begun.
  if (today > calendar.dayOf(now)) return true;
  const yesterday = addDays(today, -1);
  if (!days[yesterday] && days[addDays(today, -2)]) return true;

  const short = endedGoal ? endedGoal.record.target - endedGoal.count : 0;
  if (endedGoal?.record.endDay === yesterday && short > 0 && short <= count) return true;

  const moved = latest
    .filter(({ day }) => day === today)
    .map((one) => ({ ...one, day: yesterday }));
  return runs.some((counts) => {
    const rules = RULES[counts.run.type];
    const withMoved = moved.reduce((sum, item) => rules.addItem(sum, item), counts);
    const before = statusOf(counts, { now, today });
    const after = statusOf(withMoved, { now, today });
    return (
      (before.failedOn === yesterday && after.failedOn !== yesterday) ||
      gameDaysMet(after) > gameDaysMet(before)
    );
  });
}

/**
 * Whether "Count for yesterday" is on offer, or is counting the taps of this bout. Anything dated
 * today ends the counting, so an Undo of the move does. A later bout that night gets the offer again.
 */
export function lateNightAt(
  { tally, settings, calendar }: { tally: Tally; settings: Settings; calendar: Calendar },
  now: number,
): 'offered' | 'counting' | null {
  const today = dateOnClocks(calendar, now);
  const chosenAt = settings.countedForYesterday;
  const chosenTonight = chosenAt !== null && dateOnClocks(calendar, chosenAt) === today;
  if (chosenTonight && !tally.days[today]) {
    const lastUse = Math.max(chosenAt, tally.latest[0]?.removedAt ?? 0);
    const isOn = Math.abs(now - lastUse) <= BOUT_PAUSE_MS && calendar.dayOf(now) === today;
    return isOn ? 'counting' : null;
  }
  if (!isSmallHours(calendar, now)) return null;
  return chosenTonight || wouldHelpYesterday(tally, calendar, now) ? 'offered' : null;
}
