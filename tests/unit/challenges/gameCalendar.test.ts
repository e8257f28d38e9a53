import fc from 'fast-check';
import { expect, test } from 'vitest';
import { gameCalendar } from '@/domain/challenges/gameCalendar';
import { addDays } from '@/domain/days';

const startDay = '2027-01-01';
const daysInARow = (run, totals) =>
  [...gameCalendar(run, totals), -1].findIndex((place, at) => (totals[place] ?? 0) <= at);

/** Each day logs some items, after picking up first if there is a miss and the player wants to. */
function play(days) {
  const [run, totals] = [{ startDay, pickUps: [] }, []];
  days.forEach(({ count, pickUp }, today) => {
    const day = daysInARow(run, totals) + 1;
    if (pickUp && gameCalendar(run, totals)[day - 1] < today) {
      run.pickUps = unitePickUps(run.pickUps, [{ day, date: addDays(startDay, today) }]);
      expect(gameCalendar(run, totals)[day - 1]).toBe(today);
    }
    totals.push(count);
  });
  return { run, totals };
}

test('a late item, on any date, never sets a picked-up game back', () =>
  fc.assert(
    fc.property(
      fc.array(fc.record({ count: fc.nat(9), pickUp: fc.boolean() }), {
        minLength: 14,
        maxLength: 14,
      }),
      fc.array(fc.tuple(fc.nat(13), fc.nat(8))),
      (days, late) => {
        const { run, totals } = play(days);
        for (const [place, count] of late) {
          const before = daysInARow(run, totals);
          totals[place] += count;
          expect(daysInARow(run, totals)).toBeGreaterThanOrEqual(before);
          const places = gameCalendar(run, totals);
          expect(places.every((one, at) => one > (places[at - 1] ?? -1))).toBe(true);
        }
      },
    ),
    { numRuns: 1000 },
  ));
