import { t } from 'i18next';
import { addDays, type Day } from '@/domain/days';
import { GOAL_ID, type GoalPlan, leadOn, repaced } from '@/domain/progress/goal';
import { dateOnClocks } from '@/domain/progress/lateNight';
import { type Changes, type RecordOf, revise, type StartingCount } from '@/domain/records';
import { formatDay } from '@/i18n/format';
import type { Tables } from '@/services/types/store';
import type { App } from './app';
import { celebrating } from './cheers';
import { readGoalCount } from './liveState/snapshot';
import { editRecords, reviseRecords } from './records';

/** The starting count that the user types has the same id on every device. Imports add others. */
export const OWN_START_ID = 'own';

/** Writes a record that has a fixed id, and returns it as it was. */
async function upsert<K extends 'goal' | 'startingCount'>(
  tables: Tables,
  kind: K,
  id: string,
  fields: Omit<RecordOf<K>, 'id' | 'updatedAt'>,
  now: number,
) {
  const [stored] = await tables.records.get(kind, [id]);
  const record = stored
    ? revise(stored, fields as Changes<RecordOf<K>>, now)
    : ({ id, updatedAt: now, ...fields } as RecordOf<K>);
  if (record) await tables.records.put(kind, [record]);
  return stored;
}

/** Returns a function that brings back the goal as it was, or no goal if there was none. */
export async function saveGoal(app: App, { target, startDay, endDay, pace }: GoalPlan) {
  const earlier = await app.write(async (tables) => {
    await tables.settings.save({ goalOffered: true });
    const fields = { target, startDay, endDay, pace, deleted: false };
    return upsert(tables, 'goal', GOAL_ID, fields, app.clock.now());
  });
  return () =>
    editRecords(app, 'goal', [GOAL_ID], () =>
      earlier ? { pace: undefined, ...earlier } : { deleted: true },
    );
}

/** A preset that would open behind, as the calendar year can, takes its even pace from today. */
export async function startGoal(app: App, plan: GoalPlan) {
  const today = app.today();
  const count = await app.store.read(async (tables) => {
    const starts = await tables.records.live('startingCount');
    const [whole, todayCount] = await Promise.all([
      readGoalCount(tables, plan, starts),
      tables.totals.between(today, today),
    ]);
    return whole - todayCount;
  });
  const pace = leadOn(plan, count, today) < 0 ? { day: today, count } : undefined;
  const undo = await saveGoal(app, { ...plan, pace });
  app.notices.show({ kind: 'undo', text: t('progress.goal.set'), undo });
}

/** Keeps the target and the daily rate, and moves the end so that nothing is behind. */
export async function repaceGoal(app: App) {
  const { goal } = app.liveState.getState().tally;
  if (!goal) return;
  const plan = repaced(goal, app.today());
  const undo = await saveGoal(app, plan);
  const text = t('progress.goal.repaced', { day: formatDay(plan.endDay) });
  app.notices.show({ kind: 'undo', text, undo });
}

export const saveStartingCount = (app: App, start: Pick<StartingCount, 'count' | 'day'>) =>
  app.write((tables) =>
    upsert(tables, 'startingCount', OWN_START_ID, { ...start, deleted: false }, app.clock.now()),
  );

/** Moves the items dated since midnight to the day before. They keep their times, so come last in it. */
export async function countForYesterday(app: App) {
  const today = dateOnClocks(app.calendar, app.clock.now());
  const redate = (day: Day) => () => ({ day });
  const moved = await celebrating(app, () =>
    app.write(async (tables) => {
      const count = await tables.totals.between(today, today);
      const ids = (await tables.totals.squaresFrom(today, 0, count)).map(({ id }) => id);
      await reviseRecords(tables, 'item', ids, redate(addDays(today, -1)), app.clock.now());
      return { ids, count };
    }),
  );
  app.notices.show({
    kind: 'undo',
    text: t('home.movedToYesterday', { count: moved.count }),
    undo: () => editRecords(app, 'item', moved.ids, redate(today)),
  });
}
