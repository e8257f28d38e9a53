import fc from 'fast-check';
import { expect, test } from 'vitest';
import { saveSettings } from '@/application/app';
import { logItem, logOne } from '@/application/logging/commands';
import { saveGoal, saveStartingCount } from '@/application/progress/commands';
import { deleteRecords, editRecords } from '@/application/records';
import { readAchievements } from '@/application/progress/achievements';
import { readSelection } from '@/application/progress/selection';
import { withUndo } from '@/application/undo';
import { addDays } from '@/domain/days';
import { OUTCOMES } from '@/domain/outcomes';
import { milestonesReached } from '@/domain/progress/milestones';
import { streakLength } from '@/domain/progress/streak';
import { openTestApp } from '../../support/testApp';

/** The evening before the clocks change in New York. Each wait moves on by up to seven hours. */
const START = '2027-03-13T21:30-05:00';
const GOAL = { target: 500, startDay: '2027-03-08', endDay: '2027-12-31' };
const ZONES = ['America/New_York', 'Europe/London', 'America/Los_Angeles', 'Asia/Kolkata'];

const details = fc.record({
  quantity: fc.integer({ min: 1, max: 120 }),
  day: fc.integer({ min: -9, max: 0 }).map((offset) => addDays('2027-03-13', offset)),
  outcome: fc.constantFrom(...OUTCOMES),
  categoryId: fc.constantFrom(null, 'category-kitchen', 'category-books'),
});
const steps = fc.array(
  fc.record({
    act: fc.constantFrom(
      ...'tap tap add add edit delete undo start wait wait travel dayEnd'.split(' '),
    ),
    pick: fc.nat(),
    details,
  }),
  { maxLength: 40, size: 'max' },
);

/** The day by the clock on the wall, worked out apart from the app's calendar. */
function wallClockDay(moment, dayEndHour) {
  const text = new Date(moment).toLocaleString('sv-SE', { timeZone: process.env.TZ });
  return addDays(text.slice(0, 10), Number(text.slice(11, 13)) < dayEndHour ? -1 : 0);
}

/** Returns the starting count as it was last set. */
async function play(app, script) {
  const ids = [];
  const undos = [];
  let start = { count: 0, day: '' };
  let dayEndHour = 0;
  for (const { act, pick, details: changes } of script) {
    const target = ids.length ? [ids[pick % ids.length]] : [];
    if (act === 'tap') {
      const { id, day } = logOne(app);
      expect(day).toBe(wallClockDay(app.clock.now(), dayEndHour));
      ids.push(id);
    }
    if (act === 'add') ids.push((await logItem(app, changes)).id);
    if (act === 'edit') await editRecords(app, 'item', target, () => changes);
    if (act === 'delete')
      undos.push((await withUndo(app, (noting) => deleteRecords(noting, 'item', target))).undo);
    if (act === 'undo') await undos.pop()?.();
    if (act === 'start') {
      start = { count: changes.quantity * 3, day: changes.day };
      await saveStartingCount(app, start);
    }
    if (act === 'dayEnd') await saveSettings(app, { dayEndHour: (dayEndHour = pick % 6) });
    if (act === 'travel') process.env.TZ = ZONES[pick % ZONES.length];
    if (act === 'wait' || act === 'travel')
      await app.wakeAt(app.clock.now() + (pick % 420) * 60_000);
  }
  return start;
}

function sumBy(items, key) {
  const sums = {};
  for (const item of items) sums[item[key] ?? ''] = (sums[item[key] ?? ''] ?? 0) + item.quantity;
  return sums;
}

test('kept sums, streaks, milestones and sheets equal a recount after any mix of changes', async () => {
  await fc.assert(
    fc.asyncProperty(steps, async (script) => {
      process.env.TZ = ZONES[0];
      const app = await openTestApp({ now: START });
      await saveGoal(app, GOAL);
      const start = await play(app, script);
      const shown = app.liveState.getState().tally;
      const { tally } = await app.settled();
      expect(shown).toEqual(tally);

      const items = await app.sql.query(
        'SELECT * FROM items WHERE deleted = 0 ORDER BY day, removedAt, seq',
      );
      for (const [table, key] of Object.entries({
        day: 'day',
        outcome: 'outcome',
        category: 'categoryId',
      })) {
        const kept = await app.sql.query(`SELECT ${key}, total AS quantity FROM ${table}_totals`);
        expect(sumBy(kept, key)).toEqual(sumBy(items, key));
      }

      const byMonth = (rows) =>
        sumBy(
          rows.map((row) => ({ ...row, key: row.day.slice(0, 7) + (row.categoryId ?? '') })),
          'key',
        );
      const months = await app.sql.query(
        'SELECT month AS day, categoryId, total AS quantity FROM month_totals',
      );
      expect(byMonth(months)).toEqual(byMonth(items));

      const logged = items.flatMap((item) => Array(item.quantity).fill(item));
      const squares = [...Array(start.count).fill({ day: null, categoryId: null }), ...logged];
      expect(tally.total).toBe(squares.length);
      expect(tally.goal.count).toBe(
        logged.filter(({ day }) => day >= GOAL.startDay).length +
          (start.day >= GOAL.startDay ? start.count : 0),
      );
      expect(tally.goal.todayCount).toBe(logged.filter(({ day }) => day === app.today()).length);

      const days = sumBy(items, 'day');
      const runTo = (day) => (days[day] ? 1 + runTo(addDays(day, -1)) : 0);
      const found = await app.store.read((tables) => readAchievements(tables, tally));
      const length = (streak) => (streak ? streakLength(streak) : 0);
      expect(length(tally.streak)).toBe(runTo(items.at(-1)?.day));
      expect(length(found.streak)).toBe(Math.max(0, ...Object.keys(days).map(runTo)));
      expect(found.day?.total ?? 0).toBe(Math.max(0, ...Object.values(days)));
      expect(found.milestones.map(({ count, day }) => [count, day])).toEqual(
        milestonesReached(tally.total).map((nth) => [nth, squares[nth - 1].day]),
      );

      const colours = squares.map(({ categoryId }) => categoryId);
      const read = (selection) =>
        app.store.read((tables) => readSelection(tables, selection, app.today()));
      const sheet = await read({ period: 'all', number: 3 });
      expect(sheet.tiles).toEqual(colours.slice(200, 300));
      expect(sheet.dates?.to ?? null).toBe(squares.slice(200, 300).at(-1)?.day ?? null);
      expect((await read({ period: 'all' })).tiles).toEqual(colours);
      const goalWall = await read({ period: 'goal' });
      const inGoal = squares.filter(({ day }) => (day ?? start.day) >= GOAL.startDay);
      expect(goalWall.tiles).toEqual(inGoal.map(({ categoryId }) => categoryId));
    }),
  );
});
