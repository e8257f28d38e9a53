import currencies from 'country-to-currency';
import { LIMITS } from './limits';
import { parseWholeNumber, withWesternDigits } from './numbers';
import type { Item } from './records';

/** `amount` is a whole number of the currency's smallest unit, so that sums are exact. */
export type Money = NonNullable<Item['soldFor']>;

// From ISO 4217 and not from `Intl`, whose answers differ between devices that share an amount.
const NO_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export const decimalsOf = (currency: string) =>
  NO_DECIMALS.includes(currency) ? 0 : THREE_DECIMALS.includes(currency) ? 3 : 2;

const CODES = new Set<string>(Object.values(currencies));

export const isCurrency = (code: string) => CODES.has(code);

/** A browser may name a language alone. A phone has no `Intl.Locale`, and names its country. */
const likelyCountry = () =>
  Intl.Locale &&
  new Intl.Locale(new Intl.NumberFormat().resolvedOptions().locale).maximize().region;

export const currencyOf = (country: string | null): string =>
  currencies[(country ?? likelyCountry()) as keyof typeof currencies] ?? 'USD';

const inWholeUnits = ({ amount, currency }: Money) => amount / 10 ** decimalsOf(currency);

/** "1200.50", for files. */
export const plainAmount = (money: Money) =>
  inWholeUnits(money).toFixed(decimalsOf(money.currency));

const formats = new Map<string, Intl.NumberFormat>();

/** "£1,200" or "£3.50", and without the sign as a `decimal`. */
export function writeMoney(money: Money, style: 'currency' | 'decimal', locale?: string) {
  const { currency } = money;
  const units = inWholeUnits(money);
  const decimals = Number.isInteger(units) ? 0 : decimalsOf(currency);
  const digits = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
  const key = [currency, decimals, style, locale].join();
  const format = formats.get(key) ?? new Intl.NumberFormat(locale, { style, currency, ...digits });
  formats.set(key, format);
  return format.format(units);
}

/** What a sign means where it is not the expected currency's own. */
const SIGNS = Object.entries({
  USD: ['$', 'US$', '$US'],
  GBP: ['£'],
  EUR: ['€', 'EURO', 'EUROS'],
  CHF: ['FR', 'SFR'],
  PLN: ['ZŁ', 'ZL'],
  JPY: ['¥', '円'],
  INR: ['₹', 'RS'],
  KRW: ['₩'],
  KWD: ['KD', 'دك'],
});

const signIn = (text: string) =>
  withWesternDigits(text)
    .replace(/[\d\s.]/g, '')
    .toUpperCase();

function currencyNamed(sign: string, expected: string, locale?: string) {
  if (!sign) return expected;
  const own = signIn(writeMoney({ amount: 0, currency: expected }, 'currency', locale));
  const [usual] = SIGNS.find(([, signs]) => signs.includes(sign)) ?? [];
  if (sign === own || (usual && own.includes(sign))) return expected;
  return isCurrency(sign) ? sign : usual;
}

/** A price tag's "20.–" as 20, and "3€50" as 3,50€. */
const plainly = (typed: string) =>
  withWesternDigits(typed)
    .trim()
    .replace(/(\d)[.,][-–—]+(\D*)$/, '$1$2')
    .replace(/(\d)\s?€\s?(\d\d)$/, '$1,$2€');

/** A number, with any sign before or after it. The point is the sign's in "Fr.20", but not in "£.20". */
const SIGNED = /^(\D*[a-zł\u0400-\u064a]\.|\D*[^\d\s.,٫]|)\s*([.,٫]?\d(?:.*\d)?)(\D*)$/i;
const WITH_FRACTION = /^(.*)([.,٫])(\d+)$/;

const groupsBy = (mark: string, locale?: string) =>
  writeMoney({ amount: 1e6, currency: 'JPY' }, 'decimal', locale).includes(mark);

function amountOf(number: string, decimals: number, locale?: string) {
  const [, before, mark = '', written] = WITH_FRACTION.exec(number) ?? [];
  // In dinars "12.500" can be either, and is thousands only where they are written so.
  const isFraction = written?.length === decimals && !groupsBy(mark, locale);
  const whole = isFraction ? null : parseWholeNumber(number, locale);
  if (whole !== null) return whole * 10 ** decimals;
  if (!written) return null;
  const fraction = written.replace(/^00?$/, '');
  const units = parseWholeNumber(before || '0', mark === ',' ? 'de' : 'en');
  if (units === null || fraction.length > decimals) return null;
  return units * 10 ** decimals + Number(fraction.padEnd(decimals, '0'));
}

/**
 * Money as it is written, or null. It is in the `expected` currency unless it names another. Either
 * mark can start the cents, and the locale settles "1,200". Nothing is ever rounded.
 */
export function parseMoney(typed: string, expected: string, locale?: string): Money | null {
  const [, before = '', number, after = ''] = SIGNED.exec(plainly(typed)) ?? [];
  const currency = number && currencyNamed(signIn(before + after), expected, locale);
  if (!currency) return null;
  const amount = amountOf(number, decimalsOf(currency), locale);
  return amount === null || amount > LIMITS.amount ? null : { amount, currency };
}
