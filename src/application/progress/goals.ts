import type { Day } from '@/domain/days';
import { categoryOf } from '@/domain/catalog';
import { monthStart } from '@/domain/insights/periods';
import { arrangeGoals, type GoalProgress, paceStart } from '@/domain/progress/goal';
import type { Tables } from '@/services/types/store';
import { readCatalog } from '../liveState/readCatalog';
import { readGoal } from '../liveState/readGoals';
import { readSelection } from './selection';

export interface PastGoal extends GoalProgress {
  verdict: 'reached' | 'ended' | 'replaced';
}

/** Every goal that is reached, has run out or was replaced, latest first; or only the one named. */
export async function readPastGoals(tables: Tables, today: Day, id?: string) {
  const [records, starts] = await Promise.all([
    tables.records.live('goal'),
    tables.records.live('startingCount'),
  ]);
  const { begun, current } = arrangeGoals(records, today);
  const wanted = begun.filter((record) => !id || record.id === id);
  const goals = await Promise.all(wanted.map((record) => readGoal(tables, record, starts)));
  return goals.flatMap((goal): PastGoal[] => {
    const { record, count } = goal;
    if (count >= record.target) return [{ ...goal, verdict: 'reached' }];
    if (record === current) return [];
    const later = begun.slice(0, begun.indexOf(record)).filter((one) => !one.replaced);
    const replaced = record.replaced || later.some((one) => paceStart(one) <= record.endDay);
    return [{ ...goal, verdict: replaced ? 'replaced' : 'ended' }];
  });
}

/** The key whose amounts add up to most, and the first of them in a tie. */
function largest(amounts: (readonly [key: string | undefined, amount: number])[]) {
  const sums = new Map<string, number>();
  for (const [key, amount] of amounts) if (key) sums.set(key, (sums.get(key) ?? 0) + amount);
  const count = Math.max(...sums.values());
  const key = [...sums.keys()].find((one) => sums.get(one) === count);
  return key ? { key, count } : null;
}

/** What a goal's ending shows. Null for a goal that is not in the past. */
export async function readGoalEnding(tables: Tables, id: string, today: Day) {
  const [goal] = await readPastGoals(tables, today, id);
  if (!goal) return null;
  const { totals } = tables;
  const { target, startDay, endDay } = goal.record;
  const [wall, byDay, stretches, rehomed, catalog] = await Promise.all([
    readSelection(tables, { period: 'goal', goalId: id }, today),
    totals.byDay(startDay, endDay),
    totals.byMonthAndCategory(startDay, endDay),
    totals.rehomed(startDay, endDay),
    readCatalog(tables),
  ]);
  const days = Object.keys(byDay)
    .sort()
    .map((day) => [day, byDay[day] ?? 0] as const);

  // The starting count comes first, and a target that lies within it has no date.
  let soFar = days.reduce((rest, [, total]) => rest - total, goal.count);
  const reachedOn = soFar < target && days.find(([, total]) => (soFar += total) >= target);
  return {
    ...goal,
    wall,
    reachedOn: reachedOn ? reachedOn[0] : null,
    bestMonth: largest(days.map(([day, total]) => [monthStart(day), total])),
    bestDay: largest(days),
    mostFrom: largest(
      stretches.map(({ categoryId, quantity }) => [
        categoryOf(catalog, categoryId)?.name,
        quantity,
      ]),
    ),
    rehomed,
  };
}

export type GoalEnding = NonNullable<Awaited<ReturnType<typeof readGoalEnding>>>;
