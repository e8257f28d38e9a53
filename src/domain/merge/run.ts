import { unitePickUps } from '../challenges/gameCalendar';
import { RULES } from '../challenges/rules';
import type { Run } from '../records';
import { higher, newerOf } from './order';

/** The run with the parts that merge on their own blanked, so that they cannot sway a tie. */
const outline = ({ pickUps: _, ...run }: Run): Run => ({
  ...run,
  updatedAt: run.closedAt === null ? run.updatedAt : 0,
  deleted: false,
  unofficial: false,
  failureSeen: null,
  ...RULES[run.type].merge?.blank(run),
});

/** Closing is final: a closed run beats an open one, and the first closing stands. */
const finality = ({ closedAt, updatedAt }: Run) =>
  closedAt === null ? [0, updatedAt] : [1, -closedAt];

/** Keeps the decisions made on both sides. */
export function mergeRuns(a: Run, b: Run): Run {
  const run = higher(outline(a), outline(b), finality);
  const { updatedAt, deleted } = newerOf(a, b);
  const pickUps = unitePickUps(a.pickUps, b.pickUps);
  return {
    ...run,
    updatedAt,
    deleted,
    unofficial: a.unofficial || b.unofficial,
    failureSeen: (a.failureSeen ?? '') > (b.failureSeen ?? '') ? a.failureSeen : b.failureSeen,
    ...(pickUps.length > 0 && { pickUps }),
    ...RULES[run.type].merge?.combine(a, b, run),
  };
}
