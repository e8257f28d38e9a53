import type { Weekday } from '@/domain/days';

/** From Unicode's CLDR: the countries whose week does not start on Monday. */
const COUNTRIES: [Weekday, string][] = [
  [0, 'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM'],
  [0, 'MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW'],
  [5, 'MV'],
  [6, 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'],
];

/** Not every browser has `getWeekInfo`. It counts from Monday as 1 to Sunday as 7. */
export function weekStartOf(
  locale: Intl.Locale & { getWeekInfo?(): { firstDay: number } },
): Weekday {
  const firstDay = locale.getWeekInfo?.().firstDay;
  if (firstDay) return (firstDay % 7) as Weekday;
  const { region } = locale.maximize();
  return COUNTRIES.find(([, countries]) => region && countries.includes(region))?.[0] ?? 1;
}
