import type { CurrentTime, DayTarget, RunType } from '../challenges/counts';
import { RUN_TYPES } from '../challenges/rules';
import { statusOf } from '../challenges/status';
import type { Day } from '../days';
import type { Run } from '../records';
import { isWithin, todaysShare } from './goal';
import { milestonesReached, nextMilestone } from './milestones';
import { currentSheet, SHEET_SIZE } from './sheets';
import type { Tally } from './tally';

export interface Ring extends DayTarget {
  kind: RunType | 'share' | 'milestone' | 'sheet';
  run?: Run;
  /** The count at which the ring is empty, when that is not 0. */
  from?: number;
}

function runTargets({ runs, closedToday }: Tally, time: CurrentTime): Ring[] {
  // The day can turn before the next snapshot.
  const all = [...runs, ...closedToday.filter(({ run }) => run.closedDay === time.today)];
  const inOrder = RUN_TYPES.flatMap((type) => all.filter(({ run }) => run.type === type));
  return inOrder.flatMap((counts) => {
    const { type, run, dayTarget, live, upcoming } = statusOf(counts, time);
    if (!dayTarget || upcoming) return [];
    return live || dayTarget.met ? { kind: type, run, ...dayTarget } : [];
  });
}

function shareTarget({ goal }: Tally, today: Day): Ring[] {
  if (!goal || !isWithin(goal.record, today)) return [];
  const [done, target] = [goal.todayCount, todaysShare(goal, today)];
  return target > 0 ? [{ kind: 'share', done, target, met: done >= target }] : [];
}

/** The next milestone or finished sheet. One that is reached stays on show until the next thing. */
function nextMark(total: number): Ring {
  const sheetEnd = currentSheet(total).number * SHEET_SIZE;
  const milestone = nextMilestone(total - 1);
  const target = Math.min(milestone, sheetEnd);
  const from = Math.max(sheetEnd - SHEET_SIZE, ...milestonesReached(total - 1));
  const kind = milestone === target ? 'milestone' : 'sheet';
  return { kind, done: total, target, from, met: total === target };
}

/** What Home's ring shows: the day's first unmet target, or its first when all are met. */
export function ringOf(tally: Tally, time: CurrentTime): Ring {
  const targets = [...runTargets(tally, time), ...shareTarget(tally, time.today)];
  return targets.find(({ met }) => !met) ?? targets[0] ?? nextMark(tally.total);
}

export const ringFraction = ({ met, done, target, from = 0 }: Ring) =>
  met ? 1 : Math.min(1, (done - from) / (target - from));
