import { afterEach, expect, test, vi } from 'vitest';
import { weekStartOf } from '@/services/device/weekStart';

afterEach(() => void vi.restoreAllMocks());

const asInFirefox = (tag) => Object.assign(new Intl.Locale(tag), { getWeekInfo: undefined });

test.each([
  ['en-US', 0],
  ['en', 0],
  ['pt-BR', 0],
  ['en-GB', 1],
  ['de', 1],
  ['ar-EG', 6],
])('without getWeekInfo, the week in %s starts on day %i', (tag, day) => {
  expect(weekStartOf(asInFirefox(tag))).toBe(day);
});

test('a browser that knows the first day is believed', () => {
  const locale = Object.assign(new Intl.Locale('de'), { getWeekInfo: () => ({ firstDay: 7 }) });
  expect(weekStartOf(locale)).toBe(0);
});

test.each([
  ['th-TH', '2027'],
  ['en-US-u-ca-buddhist', '2027'],
  ['ja-JP-u-ca-japanese', '2027'],
  ['th-TH-u-ca-buddhist-nu-thai', '๒๐๒๗'],
])('dates are Gregorian in %s, where the calendar option is ignored', async (device, year) => {
  const { DateTimeFormat } = Intl;
  vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
    return new DateTimeFormat(locale ?? device, { ...options, calendar: undefined });
  });
  expect(new Intl.DateTimeFormat().format(new Date('2027-01-06'))).not.toContain(year);
  vi.resetModules();
  const { formatDay } = await import('@/i18n/format');
  expect(formatDay('2027-01-06')).toContain(year);
});
