import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, dayOf, daysBetween, isDay, moveToDay, noonOf, startOfWeek } from '@/domain/days';

const ZONES = [
  'America/Denver',
  'America/Santiago',
  'Europe/London',
  'Pacific/Kiritimati',
  'Asia/Kolkata',
];
const anyDay = fc.integer({ min: 0, max: 5000 }).map((offset) => addDays('2020-01-01', offset));

test('days are counted by the calendar across a clock change', () => {
  process.env.TZ = 'America/New_York';
  const started = dayOf(new Date('2027-03-13T23:30'));
  expect(daysBetween(started, dayOf(new Date('2027-03-15T00:30'))) + 1).toBe(3);
});

test('a day survives a date picker and redating, in any zone', () => {
  fc.assert(
    fc.property(fc.constantFrom(...ZONES), anyDay, anyDay, (zone, day, other) => {
      process.env.TZ = zone;
      expect(dayOf(noonOf(day))).toBe(day);
      expect(dayOf(moveToDay(noonOf(other).getTime(), day, Infinity))).toBe(day);
      expect(addDays(day, daysBetween(day, other))).toBe(other);
    }),
  );
});

test('redating to today never lands later than now', () => {
  const now = new Date('2027-01-06T09:00').getTime();
  expect(moveToDay(new Date('2027-01-02T21:00').getTime(), '2027-01-06', now)).toBe(now);
});

test.each([
  [1, '2027-01-04'],
  [0, '2027-01-03'],
  [6, '2027-01-02'],
  [3, '2027-01-06'],
])('a week that starts on weekday %i holds 6 January from %s', (firstDay, start) => {
  expect(startOfWeek('2027-01-06', firstDay)).toBe(start);
});

test('only real calendar days are days', () => {
  expect(['2028-02-29', '2027-12-31'].filter(isDay)).toHaveLength(2);
  expect(['2027-02-29', '2027-13-01', '2027-1-6', '', '12027-01-06', null].filter(isDay)).toEqual(
    [],
  );
});
