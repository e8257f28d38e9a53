import type { Calendar } from '@/domain/calendar';
import { type Day, utcDateOf } from '@/domain/days';

// Numbers are written as the device writes them, which is how they are typed. Dates are in the
// app's language and the device's region. Weeks, months and years are counted in the Gregorian
// calendar, so they are named in it.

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

let language: string | undefined;

/** With none, as when the app has none of the device's languages, dates are as the device has them. */
export function formatIn(chosen: string | undefined) {
  if (chosen !== language) formats.clear();
  language = chosen;
}

const deviceOptions = () =>
  cached('device', () => new Intl.DateTimeFormat(undefined, { hour: 'numeric' })).resolvedOptions();

function dateLocale() {
  const device = deviceOptions().locale;
  if (!language || language === device.split('-')[0]) return device;
  // A browser may name a language alone. A phone has no `Intl.Locale`, and names its region.
  const full = Intl.Locale ? new Intl.Locale(device).maximize().toString() : device;
  return language + (/-([A-Z]{2}|\d{3})\b/.exec(full)?.[0] ?? '');
}

/** Hermes on iOS takes no notice of the `calendar` option, so the calendar goes in the locale. */
function gregorianFormat(options: Intl.DateTimeFormatOptions) {
  const [locale, keywords] = dateLocale().split('-u-');
  const digits = keywords?.match(/\bnu-\w+/) ?? [];
  return new Intl.DateTimeFormat([locale, 'u-ca-gregory', ...digits].join('-'), options);
}

/** The device's choice of a 12 or 24-hour clock holds in any language. */
function timeFormat() {
  const { locale, hourCycle } = deviceOptions();
  const options = { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' } as const;
  return dateLocale() === locale
    ? new Intl.DateTimeFormat(undefined, options)
    : new Intl.DateTimeFormat(dateLocale(), { ...options, hourCycle });
}

function cached(key: string, make: () => Intl.DateTimeFormat) {
  const format = formats.get(key) ?? make();
  formats.set(key, format);
  return format;
}

export function formatDay(day: Day, style: DayStyle = 'full') {
  const format = cached(style, () => gregorianFormat({ ...DAY_STYLES[style], timeZone: 'UTC' }));
  const text = format.format(utcDateOf(day));
  // French writes the first of a month, and no other day, as an ordinal. `Intl` does not know that.
  return language === 'fr' ? text.replace(/\b1(?=\s)/, '1er') : text;
}

/** Shifted by hand, because a cached format would keep the time zone that it was made in. */
export const formatTime = (moment: number, calendar: Calendar) =>
  cached('time', timeFormat).format(calendar.localTime(moment));

/** The locale as iOS names one, for a picker that would otherwise follow the device's calendar. */
export const gregorianLocale = () => `${dateLocale().replace(/-u-.*/, '')}@calendar=gregorian`;
