import { addDays } from '../days';
import type { Run } from '../records';
import type { CurrentTime, RunCounts } from './counts';
import { RULES, type RunStatus } from './rules';

/** After a flight west, a day that has begun can lie ahead again. */
const isUpcoming = ({ endsAt, startedAt, startDay }: Run, { now, today }: CurrentTime) =>
  endsAt === null ? startDay > addDays(today, 1) : startedAt > now;

/** A closed run stands as it did at its closing, so no clock changes it. */
export function closedStatus(counts: RunCounts): RunStatus {
  const { type, closedAt, closedDay, startDay } = counts.run;
  const status = RULES[type].status(counts, { now: closedAt ?? 0, today: closedDay ?? startDay });
  return {
    ...status,
    state: status.state === 'active' ? 'abandoned' : status.state,
    live: false,
    waiting: false,
  };
}

/** How a run stands. Every screen reads this, and nothing in it is stored. */
export function statusOf(counts: RunCounts, time: CurrentTime): RunStatus {
  const { run } = counts;
  if (run.closedAt !== null) return closedStatus(counts);
  const status = RULES[run.type].status(counts, time);
  return isUpcoming(run, time)
    ? { ...status, state: 'active', live: false, upcoming: true }
    : status;
}

export const REOPENED = { closedAt: null, closedDay: null };

/** It holds its type's slot, and is listed under Running. Any other run is under Past. */
export const isInPlay = ({ live, waiting, upcoming }: RunStatus) => live || !!waiting || !!upcoming;

/** It has ended, and the user has yet to close it. A run in which nothing was done has none. */
export const isSummaryDue = (status: RunStatus) =>
  status.run.closedAt === null &&
  status.count > 0 &&
  !isInPlay(status) &&
  status.state !== 'abandoned';

/** Whether a closed run could still be won. Its type's slot must be free too. */
export function canCarryOn(counts: RunCounts, time: CurrentTime) {
  const status = statusOf({ ...counts, run: { ...counts.run, ...REOPENED } }, time);
  return (status.live && status.state === 'active') || !!status.waiting;
}

/** The highest count among the runs that were finished; 0 for none. */
export const bestOf = (statuses: readonly RunStatus[]) =>
  Math.max(0, ...statuses.map(({ state, count }) => (state === 'completed' ? count : 0)));

function wasLiveAtStartOf(holder: RunCounts, { startedAt, startDay }: Run): boolean {
  // Items, ticks and choices that came after the later start say nothing about that moment.
  const resumes = holder.run.resumes.filter(({ date }) => date <= startDay);
  const before = {
    ...holder,
    run: { ...holder.run, completedDays: [], resumes },
    count: 0,
    dayTotals: Object.fromEntries(
      Object.entries(holder.dayTotals).filter(([date]) => date < startDay),
    ),
  };
  return statusOf(before, { now: startedAt, today: startDay }).live;
}

/**
 * Two devices can each start a run of one type. A run that began while an earlier one was live is
 * merged into it; one that began after the earlier had ended takes its place.
 */
export function mergeDuplicateRuns(earliestFirst: readonly RunCounts[]): RunCounts[] {
  const holders: RunCounts[] = [];
  for (const counts of earliestFirst) {
    const { run } = counts;
    const holder = holders.find((one) => one.run.type === run.type && wasLiveAtStartOf(one, run));
    const duplicateIds = [...(holder?.duplicateIds ?? []), run.id];
    if (holder) Object.assign(holder, RULES[run.type].absorb?.(holder, counts), { duplicateIds });
    else {
      for (const one of holders) one.superseded ||= one.run.type === run.type;
      holders.push({ ...counts });
    }
  }
  return holders;
}
