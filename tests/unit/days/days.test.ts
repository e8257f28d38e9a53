import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createCalendar } from '@/domain/calendar';
import { addDays, daysBetween, isDay, startOfWeek } from '@/domain/days';
import { offsetInZone } from '@/services/device/timeZone';
import { calendar } from '../../support/fakeDevice';

const { dayOf, moveToDay, noonOf } = calendar;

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
  const started = dayOf(Date.parse('2027-03-13T23:30'));
  expect(daysBetween(started, dayOf(Date.parse('2027-03-15T00:30'))) + 1).toBe(3);
});

test('a day survives a date picker and redating, in any zone', () => {
  fc.assert(
    fc.property(fc.constantFrom(...ZONES), anyDay, anyDay, (zone, day, other) => {
      process.env.TZ = zone;
      expect(dayOf(noonOf(day))).toBe(day);
      expect(dayOf(moveToDay(noonOf(other), day, Infinity))).toBe(day);
      expect(addDays(day, daysBetween(day, other))).toBe(other);
    }),
  );
});

test('the calendar of a named zone agrees with the engine’s own, across clock changes', () => {
  const anyMoment = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2034, 0) });
  fc.assert(
    fc.property(fc.constantFrom(...ZONES), anyMoment, anyDay, (zone, moment, day) => {
      process.env.TZ = zone;
      const named = createCalendar(offsetInZone(() => zone));
      const date = new Date(moment);
      expect(named.dayOf(moment)).toBe(date.toLocaleDateString('sv'));
      const [year, month, dayOfMonth] = day.split('-').map(Number);
      date.setFullYear(year, month - 1, dayOfMonth);
      expect(named.moveToDay(moment, day, Infinity)).toBe(date.getTime());
    }),
  );
});

test.each([
  ['skipped', '2027-03-28', '2027-03-28T01:30Z'],
  ['repeated', '2027-10-31', '2027-10-31T00:30Z'],
])('redating 01:30 to the day on which it is %s stays on that day', (_, day, moment) => {
  expect(moveToDay(Date.parse('2027-01-06T01:30'), day, Infinity)).toBe(Date.parse(moment));
});

test('a zone that the engine does not know leaves the offset to Date', () => {
  expect(offsetInZone(() => 'GMT+1 (custom)')(Date.UTC(2027, 6))).toBe(3_600_000);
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
