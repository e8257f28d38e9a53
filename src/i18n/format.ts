import type { Calendar } from '@/domain/calendar';
import { type Day, utcDateOf } from '@/domain/days';

// Dates and numbers follow the device's locale, whatever language the words are in. The calendar
// does not: weeks, months and years are counted in the Gregorian one, so they are named in it.

let numbers: Intl.NumberFormat | undefined;

export const formatNumber = (value: number) =>
  (numbers ??= new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 })).format(value);

const DAY_STYLES = {
  /** 6 Jan */
  short: { day: 'numeric', month: 'short' },
  /** 6 Jan 2027 */
  full: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Wed 6 Jan */
  weekdayShort: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Wed 6 Jan 2027 */
  weekdayFull: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  /** 6 January */
  dayMonth: { day: 'numeric', month: 'long' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
  /** January */
  monthName: { month: 'long' },
  /** Jan */
  monthOnly: { month: 'short' },
  /** Wednesday */
  weekday: { weekday: 'long' },
  /** Wed */
  weekdayOnly: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DayStyle = keyof typeof DAY_STYLES;

const formats = new Map<string, Intl.DateTimeFormat>();

const deviceLocale = () =>
  cached('locale', () => new Intl.DateTimeFormat()).resolvedOptions().locale;

/** Hermes on iOS takes no notice of the `calendar` option, so the calendar goes in the locale. */
function gregorianFormat(options: Intl.DateTimeFormatOptions) {
  const [language, keywords] = deviceLocale().split('-u-');
  const digits = keywords?.match(/\bnu-\w+/) ?? [];
  return new Intl.DateTimeFormat([language, 'u-ca-gregory', ...digits].join('-'), options);
}

function cached(key: string, make: () => Intl.DateTimeFormat) {
  const format = formats.get(key) ?? make();
  formats.set(key, format);
  return format;
}

export const formatDay = (day: Day, style: DayStyle = 'full') =>
  cached(style, () => gregorianFormat({ ...DAY_STYLES[style], timeZone: 'UTC' })).format(
    utcDateOf(day),
  );

/** Shifted by hand, because a cached format would keep the time zone that it was made in. */
export const formatTime = (moment: number, calendar: Calendar) =>
  cached(
    'time',
    () =>
      new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' }),
  ).format(calendar.localTime(moment));

/** The device's locale as iOS names one, for a picker that would otherwise follow its calendar. */
export const gregorianLocale = () => `${deviceLocale().replace(/-u-.*/, '')}@calendar=gregorian`;
