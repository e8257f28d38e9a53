import {
  arrangeGoals,
  isSamePlan,
  isWithin,
  repaced,
  type GoalPlan,
  type Repacing,
} from '@/domain/progress/goal';
import type { StartingCount } from '@/domain/records';
import type { App } from '../app';
import { deleteRecords, editRecords, reviseRecords, upsert } from '../records';

/** The starting count that the user types has the same id on every device. Imports add others. */
export const OWN_START_ID = 'own';

/**
 * Sets a goal, or changes the one named, with its pace from today. One that runs today replaces the
 * goal that was running. One that starts later leaves it alone.
 */
export const saveGoal = (app: App, goalPlan: GoalPlan, goalId?: string) =>
  app.write(async (tables) => {
    const { target, startDay, endDay } = goalPlan;
    const [now, today] = [app.clock.now(), app.today()];
    const goals = await tables.records.live('goal');
    const same = goals.find(
      (goal) => isSamePlan(goal, goalPlan) && goal.id === (goalId ?? goal.id),
    );
    const runsToday = isWithin(goalPlan, today);
    if (same && (!runsToday || same === arrangeGoals(goals, today).current)) return;

    // Two devices that set the same goal end up with one. A goal that was changed since keeps its id.
    const shared = `goal-${target}-${startDay}-${endDay}`;
    const isTaken = goals.some((goal) => goal.id === shared);
    const id = goalId ?? same?.id ?? (isTaken ? app.newId() : shared);
    const rivals = goals.filter((goal) => runsToday && goal.id !== id && isWithin(goal, today));
    const rivalIds = rivals.map((goal) => goal.id);
    await reviseRecords(tables, 'goal', rivalIds, () => ({ replaced: true }), now);
    const fields = { target, startDay, endDay, paceDay: today, replaced: false, deleted: false };
    await upsert(tables, 'goal', id, fields, now);
    await tables.settings.save({ goalOffered: true });
  });

/** Starts the running goal's pace again from today, so that nothing is behind. */
export async function repaceGoal(app: App, keeping: Repacing) {
  const { goal } = app.liveState.getState().tally;
  if (!goal) return;
  const { id, endDay, paceDay } = repaced(goal, keeping, app.today()).record;
  await editRecords(app, 'goal', [id], () => ({ endDay, paceDay }));
}

export const deleteGoal = (app: App, goalId: string) => deleteRecords(app, 'goal', [goalId]);

export const saveStartingCount = (app: App, start: Pick<StartingCount, 'count' | 'day'>) =>
  app.write((tables) =>
    upsert(tables, 'startingCount', OWN_START_ID, { ...start, deleted: false }, app.clock.now()),
  );

export const deleteStartingCount = (app: App) =>
  deleteRecords(app, 'startingCount', [OWN_START_ID]);
