import { useShallow } from 'zustand/react/shallow';
import { type Counts, scopeOfGoal, type WallScope } from '@/application/progress/wall';
import { useLiveState } from '../../shared/hooks/useLiveState';

export const useCounts = (): Counts =>
  useLiveState(useShallow(({ tally: { total, startingCount } }) => ({ total, startingCount })));

/** In a link, `of: 'goal'` says that a part of the wall is counted within the goal. */
export type WallOf = 'goal' | undefined;

export function useWallScope(of: WallOf): WallScope {
  const counts = useCounts();
  const goal = useLiveState(({ tally }) => tally.goal);
  return of === 'goal' && goal ? scopeOfGoal(goal) : counts;
}
