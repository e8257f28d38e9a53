import { GOAL_ID, repaced, type GoalPlan } from '@/domain/progress/goal';
import type { StartingCount } from '@/domain/records';
import type { App } from '../app';
import { deleteRecords, upsert } from '../records';

/** The starting count that the user types has the same id on every device. Imports add others. */
export const OWN_START_ID = 'own';

/** A new or changed goal takes its pace from today. */
export const saveGoal = (app: App, goalPlan: GoalPlan) =>
  app.write(async (tables) => {
    const { target, startDay, endDay } = goalPlan;
    const [goal] = await tables.records.live('goal');
    if (goal?.target === target && goal.startDay === startDay && goal.endDay === endDay) return;
    await tables.settings.save({ goalOffered: true });
    const fields = { target, startDay, endDay, paceDay: app.today(), deleted: false };
    await upsert(tables, 'goal', GOAL_ID, fields, app.clock.now());
  });

/** Keeps the target and the daily rate, and moves the end so that nothing is behind. */
export async function repaceGoal(app: App) {
  const { goal } = app.liveState.getState().tally;
  const plan = goal && repaced(goal, app.today());
  if (plan) await saveGoal(app, plan);
  return plan;
}

export const deleteGoal = (app: App) => deleteRecords(app, 'goal', [GOAL_ID]);

export const saveStartingCount = (app: App, start: Pick<StartingCount, 'count' | 'day'>) =>
  app.write((tables) =>
    upsert(tables, 'startingCount', OWN_START_ID, { ...start, deleted: false }, app.clock.now()),
  );

export const deleteStartingCount = (app: App) =>
  deleteRecords(app, 'startingCount', [OWN_START_ID]);
