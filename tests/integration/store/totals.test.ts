import fc from 'fast-check';
import { expect, test } from 'vitest';
import { logItem, logOne } from '@/application/logging';
import { readAchievements, readSheets, saveGoal } from '@/application/progress';
import { deleteRecords, editRecords } from '@/application/records';
import { addDays } from '@/domain/days';
import { OUTCOMES } from '@/domain/outcomes';
import { milestonesReached } from '@/domain/progress/milestones';
import { streakLength } from '@/domain/progress/streak';
import { openTestApp } from '../../support/testApp';

const details = fc.record({
  quantity: fc.integer({ min: 1, max: 120 }),
  day: fc.integer({ min: -9, max: 0 }).map((offset) => addDays('2027-01-06', offset)),
  outcome: fc.constantFrom(...OUTCOMES),
  categoryId: fc.constantFrom(null, 'category-kitchen', 'category-books'),
});
const steps = fc.array(
  fc.record({
    act: fc.constantFrom('tap', 'add', 'add', 'edit', 'delete', 'undo'),
    pick: fc.nat(),
    details,
  }),
  { maxLength: 40, size: 'max' },
);

async function play(app, script) {
  const ids = [];
  const undos = [];
  for (const { act, pick, details: changes } of script) {
    const target = ids.length ? [ids[pick % ids.length]] : [];
    if (act === 'tap') ids.push(logOne(app).id);
    if (act === 'add') ids.push((await logItem(app, changes)).id);
    if (act === 'edit') await editRecords(app, 'item', target, () => changes);
    if (act === 'delete') undos.push(await deleteRecords(app, 'item', target));
    if (act === 'undo') await undos.pop()?.();
  }
}

function sumBy(items, key) {
  const sums = {};
  for (const item of items) sums[item[key] ?? ''] = (sums[item[key] ?? ''] ?? 0) + item.quantity;
  return sums;
}

test('kept sums, streaks, milestones and sheets equal a recount after any mix of changes', async () => {
  await fc.assert(
    fc.asyncProperty(steps, async (script) => {
      const app = await openTestApp();
      await saveGoal(app, { target: 500, startDay: '2027-01-01', endDay: '2027-12-31' });
      await play(app, script);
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

      const squares = items.flatMap((item) => Array(item.quantity).fill(item));
      expect(tally.total).toBe(squares.length);
      expect(tally.goal.count).toBe(squares.filter(({ day }) => day >= '2027-01-01').length);

      const days = sumBy(items, 'day');
      const runTo = (day) => (days[day] ? 1 + runTo(addDays(day, -1)) : 0);
      const found = await app.store.read((tables) => readAchievements(tables, tally.total));
      const length = (streak) => (streak ? streakLength(streak) : 0);
      expect(length(tally.streak)).toBe(runTo(items.at(-1)?.day));
      expect(length(found.streak)).toBe(Math.max(0, ...Object.keys(days).map(runTo)));
      expect(found.day?.total ?? 0).toBe(Math.max(0, ...Object.values(days)));
      expect(found.milestones.map(({ nth, day }) => [nth, day])).toEqual(
        milestonesReached(tally.total).map((nth) => [nth, squares[nth - 1].day]),
      );

      const sheets = await app.store.read((tables) => readSheets(tables, 2, 3));
      const colours = (list) => list.map(({ categoryId }) => categoryId);
      expect(sheets.map((sheet) => [sheet.number, colours(sheet.squares)])).toEqual(
        [3, 2]
          .filter((number) => squares.length >= number * 100)
          .map((number) => [number, colours(squares.slice(number * 100 - 100, number * 100))]),
      );
    }),
  );
});
