import { buildCatalog, categoryOf } from '../catalog';
import { type Day, daysBetween } from '../days';
import type { Category, Item, Run } from '../records';
import {
  addToDay,
  type DatedQuantity,
  emptyCounts,
  type RunProgress,
  type ChallengeRules,
  type CurrentTime,
  type RunCounts,
} from './counts';

export const ATTACK_TARGET = { min: 5, max: 200 } as const;

export interface AttackPlan {
  categoryId: string;
  target: number;
  /** The last day that counts. */
  deadline: Day | null;
}

export interface AttackStatus extends RunProgress {
  type: 'categoryAttack';
  target: number;
  itemsLeft: number;
  /** Null without a deadline. Both count today. */
  pace: { daysLeft: number; perDay: number } | null;
}

export function attackPace(itemsLeft: number, today: Day, deadline: Day) {
  const daysLeft = Math.max(0, daysBetween(today, deadline) + 1);
  return { daysLeft, perDay: Math.ceil(itemsLeft / Math.max(1, daysLeft)) };
}

function attackStatus(
  { run, count, dayTotals, categoryIds }: RunCounts,
  { today }: CurrentTime,
): AttackStatus {
  const target = run.target ?? ATTACK_TARGET.min;
  const itemsLeft = Math.max(0, target - count);
  const pace = run.endDay ? attackPace(itemsLeft, today, run.endDay) : null;
  const wonToday = itemsLeft === 0 && count - (dayTotals[today] ?? 0) < target;

  let state: RunProgress['state'] = 'active';
  if (itemsLeft === 0) state = 'completed';
  else if (pace?.daysLeft === 0) state = 'failed';
  else if (categoryIds.length === 0) state = 'abandoned';

  return {
    type: 'categoryAttack',
    run,
    state,
    live: state === 'active',
    count,
    fraction: Math.min(1, count / target),
    dayTarget: state === 'active' || wonToday ? { done: count, target, met: wonToday } : null,
    failedOn: (state === 'failed' && run.endDay) || undefined,
    target,
    itemsLeft,
    pace,
  };
}

/** An item entered later for the attack's first day counts, whatever time of day it was given. */
const isWithinAttack = ({ startedAt, startDay, endDay }: Run, item: Item) =>
  (item.removedAt >= startedAt || (item.day >= startDay && item.createdAt >= startedAt)) &&
  (endDay === null || item.day <= endDay);

const add = (counts: RunCounts, things: DatedQuantity) =>
  addToDay({ ...counts, count: counts.count + things.quantity }, things);

export const attackRules: ChallengeRules<AttackStatus> = {
  status: attackStatus,
  async readCounts(run, reader) {
    const all = await reader.categories();
    const among = (records: Category[]) => categoryOf(buildCatalog(records, []), run.categoryId);
    const live = among(all);
    // A deleted category still names and counts the attacks that were made on it.
    const category = live ?? among(all.map((one) => ({ ...one, deleted: !one.deleted })));
    const named = emptyCounts({ ...run, categoryName: category?.name ?? run.categoryName });
    const totals = await reader.attackTotals(run, category?.ids ?? [run.categoryId ?? '']);
    return totals.reduce(add, { ...named, categoryIds: live?.ids ?? [] });
  },
  addItem: (counts, item) =>
    counts.categoryIds.includes(item.categoryId ?? '') && isWithinAttack(counts.run, item)
      ? add(counts, item)
      : counts,
};
