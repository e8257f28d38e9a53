import type { Day } from '@/domain/days';
import { milestonesReached } from '@/domain/progress/milestones';
import type { Tally } from '@/domain/progress/tally';
import type { Tables } from '@/services/types/store';

export interface Milestone {
  count: number;
  /** Null when it lies within the starting count. */
  day: Day | null;
}

/** The best streak and day, and the day on which each milestone was reached. */
export async function readAchievements(
  { totals }: Tables,
  { total, startingCount }: Pick<Tally, 'total' | 'startingCount'>,
) {
  const reached = milestonesReached(total);
  const [bests, positions] = await Promise.all([
    totals.bests(),
    totals.positions(reached.map((count) => count - startingCount)),
  ]);
  const milestones = reached.map((count): Milestone => ({
    count,
    day: positions.find(({ nth }) => nth === count - startingCount)?.day ?? null,
  }));
  return { ...bests, milestones };
}
