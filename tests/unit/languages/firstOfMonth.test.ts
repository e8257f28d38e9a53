import { afterEach, expect, test } from 'vitest';
import { readDate } from '@/domain/spreadsheet/dates';
import { formatDay, formatIn } from '@/i18n/format';

afterEach(() => formatIn(undefined));

test.each([
  ['fr', '2027-01-01', 'dayMonth', '1er janvier'],
  ['fr', '2031-03-01', 'weekdayFull', 'sam. 1er mars 2031'],
  ['fr', '2027-01-11', 'short', '11 janv.'],
  ['fr', '2027-01-21', 'full', '21 janv. 2027'],
  ['fr', '2031-01-01', 'month', 'janvier 2031'],
  ['es', '2027-01-01', 'dayMonth', '1 de enero'],
])('in %s, %s as %s is %s', (language, day, style, text) => {
  formatIn(language);
  expect(formatDay(day, style)).toBe(text);
});

test('import reads a French first of the month', () => {
  expect(readDate('1er mars 2026').dayFirst).toBe('2026-03-01');
});
