import { daysBetween } from '../days';
import type { Run } from '../records';
import type { CurrentTime, RunCounts } from './counts';
import { GAME_DAYS } from './game';
import { RULES, RUN_TYPES, type RunStatus } from './rules';

/** How an open run stands. Every screen reads this, and nothing in it is stored. */
export const statusOf = (counts: RunCounts, time: CurrentTime): RunStatus =>
  RULES[counts.run.type].status(counts, time);

/** The first live run in the order of `RUN_TYPES`. Those after it are not worked out. */
export function leadingRun(runs: readonly RunCounts[], time: CurrentTime): RunStatus | null {
  for (const type of RUN_TYPES) {
    for (const counts of runs) {
      const status = counts.run.type === type && statusOf(counts, time);
      if (status && status.live) return status;
    }
  }
  return null;
}

/** A run that is repaired and fails again does so on a later day, which has not been seen. */
export const isFailureSeen = ({ run, failedOn }: RunStatus) =>
  !!failedOn && (run.failureSeen ?? '') >= failedOn;

/** The user has yet to say whether to go on after a failure. */
export const awaitsChoice = (status: RunStatus) => !!status.canContinue && !isFailureSeen(status);

/** Shown among the running challenges rather than the past ones. */
export const isInPlay = (status: RunStatus) => status.live || awaitsChoice(status);

export const isSummaryDue = (status: RunStatus) =>
  !isInPlay(status) && status.state !== 'abandoned' && !isFailureSeen(status);

/** What a run keeps when it is closed. Closing one that is still live abandons it. */
export const closingFields = ({ run, live, state, count, closing }: RunStatus) =>
  ({
    state: live ? 'abandoned' : state,
    result: count,
    completedDays: run.completedDays,
    tickedAt: run.tickedAt,
    categoryName: run.categoryName,
    ...closing,
  }) satisfies Partial<Run>;

/** The run as it would be stored if it were closed now. */
export const asClosed = (status: RunStatus): Run => ({ ...status.run, ...closingFields(status) });

/** Only a run that was seen through can be a personal best. The database asks the same. */
export function canBeBest({ type, state, completedDays }: Run): boolean {
  const { best } = RULES[type];
  return best === 'lastDayMet' ? completedDays.includes(GAME_DAYS) : best === state;
}

function wasLiveAtStartOf(holder: RunCounts, { startedAt, startDay }: Run): boolean {
  // Items, ticks and choices that came after the later start say nothing about that moment.
  const daysGone = daysBetween(holder.run.startDay, startDay);
  const pickUps = holder.run.pickUps?.filter(({ date }) => date <= startDay);
  const before = {
    ...holder,
    run: { ...holder.run, completedDays: [], pickUps },
    count: 0,
    dayCounts: holder.dayCounts.map((sum, index) => (index < daysGone ? sum : 0)),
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
