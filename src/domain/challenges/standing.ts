import { type Day, daysBetween } from '../days';
import type { Run } from '../records';
import { type AttackStanding, attackStanding } from './attack';
import type { Moment, RunFacts, RunType } from './facts';
import { dateOfGameDay, daysMarked, type GameStanding, gameStanding } from './game';
import { type SeasonStanding, seasonStanding, uniteTicks } from './season';
import { type SprintStanding, sprintStanding } from './sprint';

export type Standing = SprintStanding | GameStanding | AttackStanding | SeasonStanding;
export type StandingOf<T extends RunType> = Extract<Standing, { type: T }>;

/** The order in which runs are listed, and in which they claim Home's ring. */
export const RUN_TYPES = [
  'sprint',
  'minimalist30',
  'categoryAttack',
  'seasonal',
] as const satisfies RunType[];

/** How an open run stands. Every screen reads this, and nothing in it is stored. */
export function standingOf(facts: RunFacts, { now, today }: Moment): Standing {
  switch (facts.run.type) {
    case 'sprint':
      return sprintStanding(facts, now);
    case 'minimalist30':
      return gameStanding(facts, today);
    case 'categoryAttack':
      return attackStanding(facts, today);
    case 'seasonal':
      return seasonStanding(facts, today);
  }
}

/** The first live run in the order of `RUN_TYPES`. Those after it are not worked out. */
export function leadingStanding(runs: readonly RunFacts[], moment: Moment): Standing | null {
  for (const type of RUN_TYPES) {
    for (const facts of runs) {
      const standing = facts.run.type === type && standingOf(facts, moment);
      if (standing && standing.live) return standing;
    }
  }
  return null;
}

/** A failure that late items can still repair, so seeing it does not close the run. */
export const isRepairable = ({ type, state }: Standing) =>
  state === 'failed' && (type === 'categoryAttack' || type === 'minimalist30');

/** The day that a repairable run failed on. One that is repaired and fails again has a later one. */
export const failedOn = (standing: Standing): Day =>
  standing.type === 'minimalist30'
    ? dateOfGameDay(standing.run, standing.scoredDays)
    : (standing.run.endDay ?? standing.run.startDay);

export const isFailureSeen = (standing: Standing) =>
  (standing.run.failureSeen ?? '') >= failedOn(standing);

/** A game with a missed day and days to come, whose player has yet to say whether to go on. */
export const awaitsChoice = (standing: Standing) =>
  standing.type === 'minimalist30' &&
  isRepairable(standing) &&
  !standing.run.unofficial &&
  !isFailureSeen(standing) &&
  !standing.over;

/** Shown among the running challenges rather than the past ones. */
export const isInPlay = (standing: Standing) => standing.live || awaitsChoice(standing);

export function isSummaryDue(standing: Standing): boolean {
  if (isInPlay(standing) || standing.state === 'abandoned') return false;
  return !(isRepairable(standing) && isFailureSeen(standing));
}

/** What a run keeps when it is closed. Closing one that is still live abandons it. */
export function outcomeOf(standing: Standing) {
  const { run } = standing;
  return {
    state: standing.live ? 'abandoned' : standing.state,
    result: standing.count,
    completedDays:
      standing.type === 'minimalist30'
        ? daysMarked(standing.marks.slice(0, standing.scoredDays), 'met')
        : run.completedDays,
    tickedAt: run.tickedAt,
    categoryName: run.categoryName,
  } satisfies Partial<Run>;
}

function wasLiveAtStartOf(holder: RunFacts, { startedAt, startDay }: Run): boolean {
  // Items and ticks that came after the later start say nothing about that moment.
  const daysGone = daysBetween(holder.run.startDay, startDay);
  const before = {
    ...holder,
    run: { ...holder.run, completedDays: [] },
    count: 0,
    dayCounts: holder.dayCounts.map((sum, index) => (index < daysGone ? sum : 0)),
  };
  return standingOf(before, { now: startedAt, today: startDay }).live;
}

/**
 * Two devices can each start a run of one type. A run that began while an earlier one held the
 * slot is folded into it; one that began after the earlier had ended stands alone.
 */
export function foldTwins(earliestFirst: readonly RunFacts[]): RunFacts[] {
  const holders: RunFacts[] = [];
  for (const facts of earliestFirst) {
    const { run } = facts;
    const at = holders.findIndex((one) => one.run.type === run.type && wasLiveAtStartOf(one, run));
    const holder = holders[at];
    if (!holder) {
      holders.push(facts);
      continue;
    }
    const sameEvent = run.eventId !== null && run.eventId === holder.run.eventId;
    holders[at] = {
      ...holder,
      run: sameEvent ? { ...holder.run, ...uniteTicks(holder.run, run) } : holder.run,
      twinIds: [...holder.twinIds, run.id],
      count: holder.count + (run.type === 'sprint' ? facts.count : 0),
    };
  }
  return holders;
}
