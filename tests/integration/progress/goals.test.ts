import fc from 'fast-check';
import { expect, test } from 'vitest';
import { watchEndings } from '@/application/challenges/endings';
import { logOne } from '@/application/logging/commands';
import {
  deleteGoal,
  repaceGoal,
  saveGoal,
  saveStartingCount,
} from '@/application/progress/commands';
import { readGoalEnding, readPastGoals } from '@/application/progress/goals';
import { addDays } from '@/domain/days';
import { evenPace, goalStatus } from '@/domain/progress/goal';
import { calendarYear, goalPresets, nextYear } from '@/domain/progress/goalPresets';
import { KITCHEN } from '../../support/challenges';
import { openPair, syncAll } from '../../support/sync/syncedApp';
import { addItems, openTestApp } from '../../support/testApp';

const YEAR = { target: 2027, startDay: '2027-01-01', endDay: '2027-12-31' };
const goalOf = (app) => app.liveState.getState().tally.goal;
const past = async (app) =>
  (await app.store.read((tables) => readPastGoals(tables, app.today()))).map(
    ({ record, count, verdict }) => [record.target, count, verdict],
  );

const begin = (app, count = 600) => saveStartingCount(app, { count, day: '2027-01-01' });
const byHand = (app) => saveGoal(app, YEAR);
const byPreset = (app) => saveGoal(app, calendarYear(app.today()));
const asPile = (app) => addItems(app, [{ day: '2027-03-01', quantity: 600 }]);

function standing(app) {
  const goal = goalOf(app);
  const { from, items, days } = evenPace(goal);
  return [goal.count, goalStatus(goal, app.today()).lead, Math.ceil(items / days), from.day];
}

test.each([
  [begin, byHand],
  [byHand, begin],
  [begin, byPreset],
  [byPreset, begin],
  [byHand, asPile],
])(
  '600 things and the year’s goal on 1 July are on pace at 8 a day, however entered (%#)',
  async (first, second) => {
    const app = await openTestApp({ now: '2027-07-01T10:00' });
    await first(app);
    await second(app);
    expect(standing(app)).toEqual([600, 0, 8, '2027-07-01']);
  },
);

test('correcting the 600 to 550 makes it 9 a day, and choosing the goal again changes nothing', async () => {
  const app = await openTestApp({ now: '2027-07-01T10:00' });
  await begin(app);
  await byHand(app);
  await begin(app, 550);
  expect(standing(app)).toEqual([550, 0, 9, '2027-07-01']);
  await app.wakeAt('2027-07-02T10:00');
  await byPreset(app);
  expect([standing(app), await past(app)]).toEqual([[550, -8, 9, '2027-07-01'], []]);
});

test('"100 this month", chosen on the 15th, counts the 60 of the 10th', async () => {
  const app = await openTestApp({ now: '2027-01-15T10:00' });
  await addItems(app, [{ day: '2027-01-10', quantity: 60 }]);
  await saveGoal(app, goalPresets(app.today(), { year: 60, month: 60 }).at(-1));
  expect(goalOf(app)).toMatchObject({ count: 60, record: { target: 100, endDay: '2027-01-31' } });
});

test('next year’s goal waits for 1 January, and each ending is offered once', async () => {
  let app = await openTestApp({ now: '2027-12-09T10:00' });
  const shown = [];
  const watch = () => watchEndings(app, ({ won }) => shown.push(won) > 0);
  const { stop } = watch();
  await byHand(app);
  await begin(app, 2027);
  await saveGoal(app, nextYear(app.today()));
  await app.clock.advance(3000);
  expect([goalOf(app).record.target, shown]).toEqual([2027, [true]]);

  stop();
  app = await app.restart();
  watch();
  await app.wakeAt('2028-01-01T10:00');
  await addItems(app, [{ quantity: 3 }]);
  await app.clock.advance(3000);
  expect([goalOf(app).record.target, goalOf(app).count, shown]).toEqual([2028, 3, [true]]);

  await app.wakeAt('2029-01-01T10:00');
  await app.clock.advance(3000);
  expect([goalOf(app), shown]).toEqual([null, [true, false]]);
  expect(await past(app)).toEqual([
    [2028, 3, 'ended'],
    [2027, 2027, 'reached'],
  ]);
});

test('a goal stops running as its last day turns, before the database is read again', async () => {
  const app = await openTestApp({ now: '2027-12-31T23:00' });
  await byHand(app);
  const waking = app.wakeAt('2028-01-01T00:00');
  expect(app.liveState.getState().tally).toMatchObject({ goal: null, endedGoal: { record: YEAR } });
  await waking;
});

test('a replaced goal follows its items, and stays past when its successor is removed', async () => {
  const app = await openTestApp();
  await byHand(app);
  await saveGoal(app, { ...YEAR, target: 500 });
  await addItems(app, [{ day: '2027-01-02', quantity: 7 }]);
  await deleteGoal(app, goalOf(app).record.id);
  expect([goalOf(app), await past(app)]).toEqual([null, [[2027, 7, 'replaced']]]);
});

test('choosing a preset again keeps the goal that it was changed into', async () => {
  const app = await openTestApp();
  await byPreset(app);
  await saveGoal(app, { ...YEAR, target: 500 }, goalOf(app).record.id);
  await byPreset(app);
  expect([goalOf(app).record.target, await past(app)]).toEqual([2027, [[500, 0, 'replaced']]]);
});

test('a goal that a planned one took over from is still replaced after its own end', async () => {
  const app = await openTestApp();
  await byHand(app);
  await saveGoal(app, { target: 100, startDay: '2027-06-01', endDay: '2027-06-30' });
  for (const day of ['2027-07-01', '2028-01-01']) {
    await app.wakeAt(`${day}T10:00`);
    expect((await past(app)).join(' ')).toBe('100,0,ended 2027,0,replaced');
  }
});

test('two devices that each set goals agree on the one that runs, and keep the rest', async () => {
  const { phone, pad } = await openPair();
  for (const [app, target] of [
    [phone, 500],
    [pad, 900],
  ]) {
    await byHand(app);
    await saveGoal(app, { ...YEAR, target });
  }
  await syncAll(phone, pad);
  for (const app of [phone, pad]) {
    await app.settled();
    expect([goalOf(app).record.target, (await past(app)).sort()]).toEqual([
      900,
      [
        [2027, 0, 'replaced'],
        [500, 0, 'replaced'],
      ],
    ]);
  }
});

test('an ending says when, the best month, where most came from and what found a new home', async () => {
  const app = await openTestApp({ now: '2027-12-20T10:00' });
  await byHand(app);
  await begin(app);
  await addItems(app, [
    { day: '2026-12-31', quantity: 999, categoryId: 'category-books', outcome: 'donated' },
    { day: '2027-01-05', quantity: 400, categoryId: KITCHEN, outcome: 'donated' },
    { day: '2027-03-05', quantity: 700, outcome: 'recycled' },
    { day: '2027-12-09', quantity: 327, categoryId: 'category-books', outcome: 'sold' },
    { day: '2027-12-15', quantity: 10, categoryId: KITCHEN },
  ]);
  const { id } = goalOf(app).record;
  expect(await app.store.read((tables) => readGoalEnding(tables, id, app.today()))).toMatchObject({
    count: 2037,
    reachedOn: '2027-12-09',
    bestMonth: { key: '2027-03-01', count: 700 },
    mostFrom: { key: 'Kitchen', count: 410 },
    rehomed: 727,
    wall: { tiles: { length: 2037 } },
  });
});

const dateOf = (day) => addDays('2027-01-06', day);
const steps = fc.array(
  fc.oneof(
    {
      weight: 3,
      arbitrary: fc.record({
        quantity: fc.integer({ min: 1, max: 30 }),
        ago: fc.constantFrom(0, 0, 1, 9),
      }),
    },
    { weight: 2, arbitrary: fc.record({ wait: fc.integer({ min: 1, max: 9 }) }) },
    fc.record({ set: fc.integer({ min: 1, max: 9 }), back: fc.nat(9), length: fc.nat(40) }),
    fc.record({ start: fc.integer({ min: 1, max: 60 }), ago: fc.nat(20) }),
    fc.record({ keep: fc.constantFrom('date', 'rate') }),
  ),
  { minLength: 15, maxLength: 39 },
);

test('goals agree with a naive model, through late items, re-pacing and replacing', () =>
  fc.assert(
    fc.asyncProperty(steps, async (script) => {
      const app = await openTestApp();
      const start = { day: 0, quantity: 0 };
      const [things, goals] = [[start], []];
      const sum = (from, to) =>
        things.reduce(
          (all, { day, quantity }) => all + (from <= day && day <= to ? quantity : 0),
          0,
        );
      let today = 0;
      // A starting count is in no day, so even today's was there when the day began.
      const atDawn = (from) => sum(from, today - 1) + (start.day === today ? start.quantity : 0);

      for (const [index, step] of script.entries()) {
        const [last] = goals;
        if (step.wait) await app.wakeAt(`${dateOf((today += step.wait))}T10:00`);
        if (step.quantity) {
          things.push({ day: today - step.ago, quantity: step.quantity });
          logOne(app, { day: dateOf(today - step.ago), quantity: step.quantity });
        }
        if (step.start) {
          Object.assign(start, { day: today - step.ago, quantity: step.start });
          await saveStartingCount(app, { day: dateOf(start.day), count: step.start });
        }
        if (step.set) {
          const [target, from, to] = [
            40 * step.set + index,
            today - step.back,
            today + step.length,
          ];
          if (last && today <= last.to) last.replaced = true;
          goals.unshift({ target, from, to, paced: today });
          await saveGoal(app, { target, startDay: dateOf(from), endDay: dateOf(to) });
        }
        if (step.keep && last && today <= last.to && sum(last.from, last.to) < last.target) {
          const [span, owed] = [
            last.to - last.paced + 1,
            last.target - sum(last.from, last.paced - 1),
          ];
          let days = 1;
          while (days * owed < span * (last.target - atDawn(last.from))) days++;
          Object.assign(last, {
            paced: today,
            to: step.keep === 'rate' ? today + days - 1 : last.to,
          });
          await repaceGoal(app, step.keep);
        }
        await app.settled();

        const verdictOf = ({ target, from, to, replaced }) =>
          sum(from, to) >= target ? 'reached' : replaced ? 'replaced' : to < today && 'ended';
        expect((await past(app)).sort()).toEqual(
          goals
            .filter(verdictOf)
            .map((one) => [one.target, sum(one.from, one.to), verdictOf(one)])
            .sort(),
        );
        if (!goals[0] || verdictOf(goals[0])) continue;
        const { target, from, to, paced } = goals[0];
        const [count, base] = [sum(from, to), sum(from, paced - 1)];
        const line = (day) => base + ((target - base) * (day - paced + 1)) / (to - paced + 1);
        const [low, high] = [Math.floor(line(today - 1)), Math.ceil(line(today))];
        expect([goalOf(app).count, goalStatus(goalOf(app), app.today())]).toMatchObject([
          count,
          {
            lead: count < low ? count - low : count > high ? count - high : 0,
            share: Math.ceil((target - atDawn(from)) / (to - today + 1)),
          },
        ]);
      }
    }),
    { numRuns: 50 },
  ));
