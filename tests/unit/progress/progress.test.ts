import { beforeAll, expect, test } from 'vitest';
import { checkForm } from '@/domain/forms';
import { goalStatus } from '@/domain/progress/goal';
import { goalForm, suggestedGoal } from '@/domain/progress/goalForm';
import { milestoneCrossed, milestonesReached, nextMilestone } from '@/domain/progress/milestones';
import { currentSheet, squaresOf } from '@/domain/progress/sheets';
import { currentStreak } from '@/domain/progress/streak';
import { loadTranslations } from '@/i18n';
import { sheetName } from '@/i18n/phrases';

beforeAll(loadTranslations);

test('milestones go 10, 25, 50, 100, 250, 500, 1,000 and on', () => {
  expect(milestonesReached(5000)).toEqual([10, 25, 50, 100, 250, 500, 1000, 2500, 5000]);
  expect([0, 9, 10, 100_000].map(nextMilestone)).toEqual([10, 10, 25, 250_000]);
  expect(milestoneCrossed(9, 10)).toBe(10);
  expect(milestoneCrossed(10, 11)).toBeUndefined();
  expect(milestoneCrossed(8, 60)).toBe(50);
});

test('a full sheet stays on show until the next item', () => {
  expect([0, 100, 101, 363].map(currentSheet)).toEqual([
    { number: 1, filled: 0 },
    { number: 1, filled: 100 },
    { number: 2, filled: 1 },
    { number: 4, filled: 63 },
  ]);
});

test('an item fills as many squares as its quantity', () => {
  const [a, b, c] = [{ quantity: 3 }, { quantity: 1 }, { quantity: 999 }];
  expect(squaresOf([a, b, c], 2, 4)).toEqual([a, b, c, c]);
});

test('sheets have the right ordinal', () => {
  expect([1, 2, 3, 4, 11, 12, 21, 113].map((nth) => sheetName(nth).split(' ')[1])).toEqual([
    '1st',
    '2nd',
    '3rd',
    '4th',
    '11th',
    '12th',
    '21st',
    '113th',
  ]);
});

test('a streak lives through the day after its last item', () => {
  const streak = { start: '2027-01-01', end: '2027-01-05' };
  expect(
    ['2027-01-05', '2027-01-06', '2027-01-07'].map((day) => currentStreak(streak, day)),
  ).toEqual([5, 5, 0]);
});

const goal = { target: 100, startDay: '2027-01-01', endDay: '2027-01-10' };

test.each([
  [0, '2027-01-01', { phase: 'running', lead: 0, perDay: 10 }],
  [55, '2027-01-06', { phase: 'running', lead: 0, perDay: 9 }],
  [40, '2027-01-06', { phase: 'running', lead: -10, perDay: 12 }],
  [75, '2027-01-06', { phase: 'running', lead: 15, perDay: 5 }],
  [93, '2027-01-10', { phase: 'running', lead: 0, perDay: 7 }],
  [100, '2027-01-06', { phase: 'reached' }],
  [99, '2027-01-11', { phase: 'ended' }],
])('a goal of 100 in ten days with %i done on %s', (count, today, runStatus) => {
  expect(goalStatus(goal, count, today)).toEqual(runStatus);
});

test('the goal form names each problem', () => {
  const input = { target: '1.5', startDay: '2027-01-07', endDay: '2027-01-05' };
  expect(checkForm(goalForm('2027-01-06'), input).problems).toEqual({
    target: { code: 'wholeNumber', min: 1, max: 1_000_000 },
    startDay: { code: 'futureDay' },
    endDay: { code: 'pastDay' },
  });
});

test('a goal suggested late in the year starts on pace', () => {
  expect(goalStatus(suggestedGoal('2027-10-20'), 0, '2027-10-20')).toEqual({
    phase: 'running',
    lead: 0,
    perDay: 1,
  });
});
