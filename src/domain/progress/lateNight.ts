import { type Calendar, HOUR_MS } from '../calendar';
import { daysMarked } from '../challenges/game';
import { RULES, type RunStatus } from '../challenges/rules';
import { statusOf } from '../challenges/status';
import { addDays, type Day, DAY_MS } from '../days';
import { isWithin } from './goal';
import type { Tally } from './tally';

const MORNING_HOUR = 6;

/** Today has only just begun, and it is still night. */
export const isSmallHours = (calendar: Calendar, now: number) =>
  calendar.localTime(now) % DAY_MS < MORNING_HOUR * HOUR_MS &&
  now - calendar.startOf(calendar.dayOf(now)) < MORNING_HOUR * HOUR_MS;

const gameDaysMet = (status: RunStatus) =>
  status.type === 'minimalist30' ? daysMarked(status.marks, 'met').length : 0;

/** Whether today's things, counted for yesterday, would save a streak, a challenge or a goal. */
export function wouldHelpYesterday({ days, latest, runs, goal }: Tally, today: Day, now: number) {
  const count = days[today] ?? 0;
  if (count === 0) return false;
  const yesterday = addDays(today, -1);
  if (!days[yesterday] && days[addDays(today, -2)]) return true;

  const short = goal && !isWithin(goal.record, today) ? goal.record.target - goal.count : 0;
  if (goal?.record.endDay === yesterday && short > 0 && short <= count) return true;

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
