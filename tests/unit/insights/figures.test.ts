import { expect, test } from 'vitest';
import { heatLevel, monthEnd, monthStart } from '@/domain/insights/periods';
import { percentOf } from '@/domain/insights/shares';

test('months step across years and know their length', () => {
  expect(monthStart('2027-01-31')).toBe('2027-01-01');
  expect(monthStart('2027-01-31', -1)).toBe('2026-12-01');
  expect(monthStart('2027-01-31', 13)).toBe('2028-02-01');
  expect(['2027-02-10', '2028-02-01', '2027-12-31'].map(monthEnd)).toEqual([
    '2027-02-28',
    '2028-02-29',
    '2027-12-31',
  ]);
});

test('any item gives a day a shade, and the busiest day has the darkest', () => {
  expect([0, 1, 25, 26, 51, 76, 100].map((total) => heatLevel(total, 100))).toEqual([
    undefined,
    1,
    1,
    2,
    3,
    4,
    4,
  ]);
  expect(heatLevel(0, 0)).toBeUndefined();
});

test('only the whole is 100 per cent', () => {
  expect([1, 333, 999, 1000].map((part) => percentOf(part, 1000))).toEqual([0, 33, 99, 100]);
});
