import { expect, test } from 'vitest';
import { editItem } from '@/application/items/commands';
import { logItem, logOne, undoLog } from '@/application/logging/commands';
import { repaceGoal, saveGoal, saveStartingCount } from '@/application/progress/commands';
import { readAchievements } from '@/application/progress/achievements';
import { readSelection } from '@/application/progress/selection';
import { withUndo } from '@/application/undo';
import { goalStatus, needsRepacing } from '@/domain/progress/goal';
import { calendarYear, goalPresets } from '@/domain/progress/goalPresets';
import { currentStreak } from '@/domain/progress/streak';
import { KITCHEN } from '../../support/challenges';
import { addItems, openTestApp } from '../../support/testApp';

const YEAR = { target: 2027, startDay: '2027-01-01', endDay: '2027-12-31' };
const tallyOf = (app) => app.liveState.getState().tally;
const thingsOf = (app, selection) =>
  app.store.read((tables) => readSelection(tables, selection, app.today(), true));
const cheerOf = (app) => app.notices.state.getState().cheer;
const inARow = (app) => app.notices.state.getState().bout?.count;
const tap = (app, times) => Array.from({ length: times }, () => logOne(app)).at(-1);

test('a starting count of 600 is in the total and the goal, and in no day or best', async () => {
  const app = await openTestApp({ now: '2027-04-10T10:00' });
  await saveStartingCount(app, { count: 600, day: '2027-01-01' });
  await saveGoal(app, YEAR);
  expect(cheerOf(app)).toBeNull();
  tap(app, 5);
  const { tally, today } = await app.settled();
  const { day, milestones } = await app.store.read((tables) => readAchievements(tables, tally));
  expect(tally).toMatchObject({ total: 605, days: { '2027-04-10': 5 }, goal: { count: 605 } });
  expect([day.total, currentStreak(tally.streak, today)]).toEqual([5, 1]);
  expect(milestones.at(-1)).toEqual({ count: 500, day: null });
});

test('the toast counts a bout, past a sheet’s worth and through an Undo, until a pause', async () => {
  const app = await openTestApp();
  await addItems(app, [{ day: '2027-01-05' }]);
  tap(app, 9);
  expect(inARow(app)).toBe(9);
  await undoLog(app, tap(app, 111).id);
  tap(app, 1);
  expect(inARow(app)).toBe(120);
  await app.wakeAt('2027-01-06T10:11');
  tap(app, 1);
  expect(inARow(app)).toBe(1);
});

test('a finished sheet and a reached goal are celebrated, and the next tap counts', async () => {
  const app = await openTestApp();
  await saveGoal(app, { ...YEAR, target: 200 });
  await addItems(app, [{ quantity: 199 }]);
  expect(cheerOf(app)).toBeNull();
  tap(app, 2);
  expect([cheerOf(app), tallyOf(app).total]).toEqual([{ sheet: 2, goal: 200 }, 201]);
});

test('a milestone passed by an edit is celebrated, and Undo ends a celebration', async () => {
  const app = await openTestApp();
  const { id } = await logItem(app, {});
  await editItem(app, id, { quantity: 24 });
  expect(cheerOf(app)).toEqual({ milestone: 10 });
  const last = tap(app, 1);
  expect(cheerOf(app)).toEqual({ milestone: 25 });
  await undoLog(app, last.id);
  expect(cheerOf(app)).toBeNull();
});

test.each(['2027-01-02', '2027-01-06', '2027-10-20'])(
  'no preset opens behind on %s',
  async (today) => {
    for (const preset of [calendarYear(today), ...goalPresets(today, { year: 0, month: 0 })]) {
      const app = await openTestApp({ now: `${today}T10:00` });
      const { undo } = await withUndo(app, (noting) => saveGoal(noting, preset));
      expect(goalStatus(tallyOf(app).goal, today).lead).toBe(0);
      await undo();
      expect(tallyOf(app).goal).toBeNull();
    }
  },
);

test('a pile dated before a goal was set moves its pace, and not its lead', async () => {
  const app = await openTestApp({ now: '2027-03-02T10:00' });
  await saveGoal(app, YEAR);
  await addItems(app, [{ day: '2027-01-10', quantity: 300 }]);
  expect(tallyOf(app).goal.paceCount).toBe(300);
  expect(goalStatus(tallyOf(app).goal, app.today()).lead).toBe(0);
});

test('re-pacing clears the debt, outlasts a restart and can be undone', async () => {
  const app = await openTestApp({ now: '2027-01-01T10:00' });
  await saveGoal(app, { ...YEAR, target: 365 });
  await app.wakeAt('2027-03-02T10:00');
  await addItems(app, [{ day: '2027-01-10', quantity: 10 }]);
  expect(needsRepacing(tallyOf(app).goal, app.today())).toBe(true);
  const { undo } = await withUndo(app, (noting) => repaceGoal(noting, 'rate'));
  await undo();
  expect(goalStatus(tallyOf(app).goal, app.today()).lead).toBe(-50);
  await repaceGoal(app, 'rate');
  const { goal } = tallyOf(await app.restart());
  expect(goal).toMatchObject({ count: 10, record: { target: 365, endDay: '2028-02-19' } });
  expect(goalStatus(goal, '2027-03-02')).toMatchObject({ lead: 0, share: 1 });
});

test('a goal of a million is coloured from the sums of each month', async () => {
  const app = await openTestApp({ now: '2027-02-10T10:00' });
  await saveGoal(app, { ...YEAR, target: 1_000_000 });
  const piles = (details) => Array(4).fill({ quantity: 500, ...details });
  await addItems(app, [...piles({ day: '2027-01-20', categoryId: KITCHEN }), ...piles({}), {}]);
  expect(await thingsOf(app, { period: 'goal' })).toMatchObject({
    unit: 1000,
    tiles: [KITCHEN, KITCHEN, null, null, null],
  });
});

test.each([2027, 20_270])(
  'a goal of %i leaves out earlier items, and keeps its starting count',
  async (target) => {
    const app = await openTestApp({ now: '2027-02-10T10:00' });
    await saveGoal(app, { ...YEAR, target, startDay: '2026-12-21' });
    await saveStartingCount(app, { count: 600, day: '2027-01-01' });
    await addItems(app, [
      { day: '2026-12-20', quantity: 150, categoryId: KITCHEN },
      { quantity: 5, categoryId: 'category-books' },
    ]);
    const { unit, tiles } = await thingsOf(app, { period: 'goal' });
    expect(tiles).toEqual([
      ...Array(600 / unit).fill(null),
      ...Array(Math.ceil(5 / unit)).fill('category-books'),
    ]);
    const sheet = await thingsOf(app, { period: 'goal', number: 7 });
    expect(sheet).toMatchObject({ tiles: { length: 5 }, dates: { from: '2027-02-10' } });
  },
);

test('a pile of 50 after 89 things lists 11 in the first sheet and 39 in the second', async () => {
  const app = await openTestApp();
  await addItems(app, [{ day: '2027-01-05', quantity: 89 }, { quantity: 50 }]);
  const partsOf = async (number) => (await thingsOf(app, { period: 'all', number })).parts;
  expect(await partsOf(1)).toMatchObject([{ quantity: 89 }, { quantity: 11 }]);
  expect(await partsOf(2)).toMatchObject([{ quantity: 39 }]);
});
