import fc from 'fast-check';
import { expect, test } from 'vitest';
import { uniteResumes } from '@/domain/challenges/gameCalendar';
import { addDays } from '@/domain/days';
import { daysMarked, gameRules } from '@/domain/challenges/game';

const startDay = '2027-01-01';
const dateOf = (place) => addDays(startDay, place);
const statusOn = (counts, place) => gameRules.status(counts, { today: dateOf(place) });
const daysMet = (counts) => daysMarked(statusOn(counts, 13).marks, 'met').length;

/** Each day logs some items, after carrying on first if there is a miss and the player wants to. */
function play(days) {
  const counts = { run: { startDay, resumes: [], closedAt: null }, dayTotals: {} };
  days.forEach(({ count, carryOn }, today) => {
    const { resumeDay: day, marks } = statusOn(counts, today);
    if (carryOn && day) {
      counts.run.resumes = uniteResumes(counts.run.resumes, [{ day, date: dateOf(today) }]);
      const after = statusOn(counts, today);
      expect([after.live, after.day]).toEqual([true, day]);
      expect(daysMarked(after.marks, 'met')).toEqual(daysMarked(marks, 'met'));
    }
    counts.dayTotals[dateOf(today)] = count;
  });
  return counts;
}

/** The last item makes an early resume look useful, but only if all the later ones are kept. */
const SKIPS_A_LATER_RESUME = [
  [1, 0, 0, 0, 4, 0, 0, 0, 0, 0, 0, 3, 0, 0].map((count, place) => ({
    count,
    carryOn: [2, 6, 7, 9, 10].includes(place),
  })),
  [
    [11, 4],
    [10, 6],
    [7, 5],
    [8, 6],
  ],
];

test('a game carried on 25 times is official again once an import fills every date', () => {
  const resumes = Array.from({ length: 25 }, (_, at) => ({
    day: at + 2,
    date: dateOf(2 * at + 2),
  }));
  const dayTotals = Object.fromEntries(Array.from({ length: 60 }, (_, at) => [dateOf(at), 30]));
  expect(statusOn({ run: { startDay, resumes, closedAt: null }, dayTotals }, 59)).toMatchObject({
    count: 465,
    unofficial: false,
  });
});

test('no late item ever lowers the met count, and no date serves two days', () =>
  fc.assert(
    fc.property(
      fc.array(fc.record({ count: fc.nat(9), carryOn: fc.boolean() }), {
        minLength: 14,
        maxLength: 14,
      }),
      fc.array(fc.tuple(fc.nat(13), fc.nat(8))),
      (days, late) => {
        const counts = play(days);
        for (const [place, count] of late) {
          const before = daysMet(counts);
          counts.dayTotals[dateOf(place)] += count;
          expect(daysMet(counts)).toBeGreaterThanOrEqual(before);
          const dates = statusOn(counts, 13).days.flatMap((day) => day.dates);
          expect(new Set(dates).size).toBe(dates.length);
        }
      },
    ),
    { numRuns: 150, examples: [SKIPS_A_LATER_RESUME] },
  ));
