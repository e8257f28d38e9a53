import { type Day, daysBetween } from '../days';
import type { Run } from '../records';
import { type AttackStatus, attackStatus } from './attack';
import type { CurrentTime, RunCounts, RunType } from './counts';
import { dateOfGameDay, daysMarked, type GameStatus, gameStatus } from './game';
import { type SeasonStatus, seasonStatus, uniteTicks } from './season';
import { type SprintStatus, sprintStatus } from './sprint';

export type RunStatus = SprintStatus | GameStatus | AttackStatus | SeasonStatus;
export type StatusOf<T extends RunType> = Extract<RunStatus, { type: T }>;

/** The order in which runs are listed, and in which they claim Home's ring. */
export const RUN_TYPES = [
  'sprint',
  'minimalist30',
  'categoryAttack',
  'seasonal',
] as const satisfies RunType[];

/** How an open run stands. Every screen reads this, and nothing in it is stored. */
export function statusOf(counts: RunCounts, { now, today }: CurrentTime): RunStatus {
  switch (counts.run.type) {
    case 'sprint':
      return sprintStatus(counts, now);
    case 'minimalist30':
      return gameStatus(counts, today);
    case 'categoryAttack':
      return attackStatus(counts, today);
    case 'seasonal':
      return seasonStatus(counts, today);
  }
}

/** The first live run in the order of `RUN_TYPES`. Those after it are not worked out. */
export function leadingRun(runs: readonly RunCounts[], moment: CurrentTime): RunStatus | null {
  for (const type of RUN_TYPES) {
    for (const counts of runs) {
      const status = counts.run.type === type && statusOf(counts, moment);
      if (status && status.live) return status;
    }
  }
  return null;
}

/** A failure that late items can still repair, so seeing it does not close the run. */
export const isRepairable = ({ type, state }: RunStatus) =>
  state === 'failed' && (type === 'categoryAttack' || type === 'minimalist30');

/** The day that a repairable run failed on. One that is repaired and fails again has a later one. */
export const failedOn = (status: RunStatus): Day =>
  status.type === 'minimalist30'
    ? dateOfGameDay(status.run, status.scoredDays)
    : (status.run.endDay ?? status.run.startDay);

export const isFailureSeen = (status: RunStatus) =>
  (status.run.failureSeen ?? '') >= failedOn(status);

/** A game with a missed day and days to come, whose player has yet to say whether to go on. */
export const awaitsChoice = (status: RunStatus) =>
  status.type === 'minimalist30' &&
  isRepairable(status) &&
  !status.run.unofficial &&
  !isFailureSeen(status) &&
  !status.over;

/** Shown among the running challenges rather than the past ones. */
export const isInPlay = (status: RunStatus) => status.live || awaitsChoice(status);

export function isSummaryDue(status: RunStatus): boolean {
  if (isInPlay(status) || status.state === 'abandoned') return false;
  return !(isRepairable(status) && isFailureSeen(status));
}

/** What a run keeps when it is closed. Closing one that is still live abandons it. */
export function closingFields(status: RunStatus) {
  const { run } = status;
  return {
    state: status.live ? 'abandoned' : status.state,
    result: status.count,
    completedDays:
      status.type === 'minimalist30'
        ? daysMarked(status.marks.slice(0, status.scoredDays), 'met')
        : run.completedDays,
    tickedAt: run.tickedAt,
    categoryName: run.categoryName,
  } satisfies Partial<Run>;
}

function wasLiveAtStartOf(holder: RunCounts, { startedAt, startDay }: Run): boolean {
  // Items and ticks that came after the later start say nothing about that moment.
  const daysGone = daysBetween(holder.run.startDay, startDay);
  const before = {
    ...holder,
    run: { ...holder.run, completedDays: [] },
    count: 0,
    dayCounts: holder.dayCounts.map((sum, index) => (index < daysGone ? sum : 0)),
  };
  return statusOf(before, { now: startedAt, today: startDay }).live;
}

/**
 * Two devices can each start a run of one type. A run that began while an earlier one held the
 * slot is folded into it; one that began after the earlier had ended stands alone.
 */
export function mergeDuplicateRuns(earliestFirst: readonly RunCounts[]): RunCounts[] {
  const holders: RunCounts[] = [];
  for (const counts of earliestFirst) {
    const { run } = counts;
    const at = holders.findIndex((one) => one.run.type === run.type && wasLiveAtStartOf(one, run));
    const holder = holders[at];
    if (!holder) {
      holders.push(counts);
      continue;
    }
    const sameEvent = run.eventId !== null && run.eventId === holder.run.eventId;
    holders[at] = {
      ...holder,
      run: sameEvent ? { ...holder.run, ...uniteTicks(holder.run, run) } : holder.run,
      duplicateIds: [...holder.duplicateIds, run.id],
      count: holder.count + (run.type === 'sprint' ? counts.count : 0),
    };
  }
  return holders;
}
