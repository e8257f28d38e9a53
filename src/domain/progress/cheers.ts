import { milestoneCrossed } from './milestones';
import { SHEET_SIZE } from './sheets';
import type { Tally } from './tally';

/** What one change achieved. It can be several things at once. */
export interface Cheer {
  milestone?: number;
  /** The number of the sheet that it finished. */
  sheet?: number;
  /** The target of the goal that it reached. */
  goal?: number;
}

const sheetsIn = ({ total }: Tally) => Math.floor(total / SHEET_SIZE);
const goalIsReached = ({ goal }: Tally) => !!goal && goal.count >= goal.record.target;

export function cheerFor(before: Tally, after: Tally): Cheer | null {
  const milestone = milestoneCrossed(before.total, after.total);
  const sheet = sheetsIn(after) > sheetsIn(before) ? sheetsIn(after) : undefined;
  const goal =
    goalIsReached(after) && !goalIsReached(before) ? after.goal?.record.target : undefined;
  return (milestone ?? sheet ?? goal) ? { milestone, sheet, goal } : null;
}

/** False once an Undo or a delete has taken back something that was celebrated. */
export const isStillEarned = ({ milestone = 0, sheet = 0, goal }: Cheer, tally: Tally) =>
  tally.total >= milestone && sheetsIn(tally) >= sheet && (!goal || goalIsReached(tally));
