import { isFromFuture } from '../clockSlack';
import { addDays } from '../days';
import type { Run } from '../records';
import type { CurrentTime } from './counts';

/** It was closed because its time seemed to be up, rather than by its items or by giving up. */
const endedByClock = ({ state, endsAt }: Run, now: number) =>
  state === 'failed' || (state === 'completed' && (endsAt ?? 0) > now);

/**
 * A run without what was written to it at a time that has not come yet, or null if it is not open
 * now. Nothing is rewritten, since the wrong clock may be the present one. A later, true closing
 * has the earlier stamp, and so wins every merge.
 */
export function openAt(run: Run, { now, today }: CurrentTime): Run | null {
  // After a flight west, a day that has begun can lie ahead again.
  const tomorrow = addDays(today, 1);
  const timed = run.endsAt !== null;
  if (isFromFuture(run.startedAt, now) && (timed || run.startDay > tomorrow)) return null;
  if (run.closedAt !== null && !(isFromFuture(run.closedAt, now) && endedByClock(run, now))) {
    return null;
  }
  if (!isFromFuture(run.updatedAt, now)) return run;
  return {
    ...run,
    state: 'active',
    closedAt: null,
    result: null,
    failureSeen: null,
    pickUps: run.pickUps?.filter(({ date }) => date <= tomorrow),
  };
}
