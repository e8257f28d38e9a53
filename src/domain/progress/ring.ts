import type { Day } from '../days';
import { isWithin, todaysShare } from './goal';
import type { Tally } from './tally';

const FIRST_MARKS = [5, 10, 25, 50];
/** The most that one turn of the ring stands for, so that every tap is seen to move it. */
const LONGEST_LAP = 100;

export interface DailyTarget {
  /** A `bonus` counts the things beyond today's share. */
  kind: 'share' | 'bonus' | 'mark';
  done: number;
  target: number;
  /** How full the ring is on this lap. */
  fraction: number;
  lap: number;
  laps: number;
}

/** A full ring stays on show until the next tap. */
function inLaps(kind: DailyTarget['kind'], done: number, target: number): DailyTarget {
  const laps = Math.ceil(target / LONGEST_LAP);
  const lap = Math.max(1, Math.ceil((done * laps) / target));
  const endOf = (nth: number) => Math.floor((target * nth) / laps);
  const fraction = (done - endOf(lap - 1)) / (endOf(lap) - endOf(lap - 1));
  return { kind, done, target, fraction, lap, laps };
}

/** What Home's ring shows without a challenge: today's share of the goal, then a near mark. */
export function dailyTarget({ goal, days }: Tally, today: Day): DailyTarget {
  const done = days[today] ?? 0;
  const share = goal && isWithin(goal.record, today) ? todaysShare(goal, today) : 0;
  if (share > 0 && done <= share) return inLaps('share', done, share);
  const beyond = done - share;
  const mark = FIRST_MARKS.find((one) => one >= beyond);
  return inLaps(
    share > 0 ? 'bonus' : 'mark',
    beyond,
    mark ?? Math.ceil(beyond / LONGEST_LAP) * LONGEST_LAP,
  );
}
