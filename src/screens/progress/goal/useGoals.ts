import { arrangeGoals } from '@/domain/progress/goal';
import { useLiveState, useToday } from '../../shared/hooks/useLiveState';
import { UNCACHED, useRead } from '../../shared/hooks/useRead';

/** In a link to the goal's form, this id asks for a new goal even while one is running. */
export const NEW_GOAL = 'new';

/** Every goal in its place. `screen` keeps one screen from opening on what another read earlier. */
export function useGoals(screen: string) {
  const today = useToday();
  return useRead(
    ['goals', screen, today],
    async ({ records }) => arrangeGoals(await records.live('goal'), today),
    UNCACHED,
  );
}

/** Today's goal, unless it is reached. */
export const useRunningGoal = () =>
  useLiveState(({ tally: { goal } }) =>
    goal && goal.count < goal.record.target ? goal.record : undefined,
  );
