import { beforeAll, expect, test } from 'vitest';
import {
  milestoneCrossed,
  milestoneIndex,
  milestonesReached,
  nextMilestone,
} from '@/domain/progress/milestones';
import { currentSheet, squaresOf } from '@/domain/progress/sheets';
import { currentStreak } from '@/domain/progress/streak';
import { loadTranslations } from '@/i18n';
import { sheetName } from '@/i18n/phrases';

beforeAll(loadTranslations);

test('milestones go 10, 25, 50, 100, 250, then every 500 to 5,000', () => {
  expect(milestonesReached(25_000)).toEqual([
    10, 25, 50, 100, 250, 500, 1000, 1500, 2000, 2500, 3000, 3500, 4000, 4500, 5000, 10_000, 25_000,
  ]);
  expect([0, 9, 10, 100_000].map(nextMilestone)).toEqual([10, 10, 25, 250_000]);
  expect([10, 25, 50, 100, 1000].map(milestoneIndex)).toEqual([0, 1, 2, 3, 6]);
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
  expect(squaresOf([a, b, c], 6)).toEqual([a, a, a, b, c, c]);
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
