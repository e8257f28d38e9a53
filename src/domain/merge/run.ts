import { uniteTicks } from '../challenges/season';
import type { Run } from '../records';
import { higher, newerOf } from './order';

/** The run with the parts that merge on their own blanked, so that they cannot sway a tie. */
const outline = (run: Run): Run => ({
  ...run,
  updatedAt: run.closedAt === null ? run.updatedAt : 0,
  deleted: false,
  unofficial: false,
  failureSeen: null,
  ...(run.type === 'sprint' && { result: null }),
  ...(run.type === 'seasonal' && { completedDays: [], tickedAt: {}, result: run.result && 0 }),
});

/** Closing is final: a closed run beats an open one, and the first closing stands. */
const finality = ({ closedAt, updatedAt }: Run) =>
  closedAt === null ? [0, updatedAt] : [1, -closedAt];

/** Keeps the decisions made on both sides. */
export function mergeRuns(a: Run, b: Run): Run {
  const run = higher(outline(a), outline(b), finality);
  const { updatedAt, deleted } = newerOf(a, b);
  const merged = {
    ...run,
    updatedAt,
    deleted,
    unofficial: a.unofficial || b.unofficial,
    failureSeen: (a.failureSeen ?? '') > (b.failureSeen ?? '') ? a.failureSeen : b.failureSeen,
  };
  if (run.type === 'sprint') {
    // A device that closed it before all its taps had arrived counted too few.
    const results = [a.result, b.result].filter((result) => result !== null);
    return { ...merged, result: results.length ? Math.max(...results) : null };
  }
  if (run.type !== 'seasonal') return merged;
  // An event's result is its number of ticks, so it counts one that arrives after the closing.
  const ticks = uniteTicks(a, b);
  return { ...merged, ...ticks, result: run.result === null ? null : ticks.completedDays.length };
}
