import fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkItem, differing, draftOf } from '@/domain/itemForm';
import { DEFAULT_DETAILS } from '@/domain/items';
import { LIMITS } from '@/domain/limits';
import { currencyOf, parseMoney, plainAmount, writeMoney } from '@/domain/money';

test.each([
  ['3,50', 'de', 'EUR', 350, 'EUR'],
  ['3,50', 'en', 'GBP', 350, 'GBP'],
  ['3.5', 'de', 'EUR', 350, 'EUR'],
  ['.99', 'en', 'USD', 99, 'USD'],
  ['£.99', 'en', 'USD', 99, 'GBP'],
  ['£1,200', 'en-US', 'USD', 120_000, 'GBP'],
  ['1.200 €', 'de', 'EUR', 120_000, 'EUR'],
  ['1 200,05 zł', 'pl', 'PLN', 120_005, 'PLN'],
  ['$20', 'en-GB', 'CAD', 2000, 'CAD'],
  ['$20', 'en-GB', 'GBP', 2000, 'USD'],
  ['kr. 20', 'da', 'DKK', 2000, 'DKK'],
  ['chf 4', 'en', 'GBP', 400, 'CHF'],
  ['1200.00', 'ja', 'JPY', 1200, 'JPY'],
  ['١٢٫٣٤٥', 'ar-KW', 'KWD', 12_345, 'KWD'],
  ['١٢.٥٠٠', 'ar-KW', 'KWD', 12_500, 'KWD'],
  ['د.ك.5', 'ar-KW', 'KWD', 5000, 'KWD'],
  ['KD 1.250', 'en-KW', 'KWD', 1250, 'KWD'],
  ['1,250', 'en-KW', 'KWD', 1_250_000, 'KWD'],
  ['kr.20', 'da', 'DKK', 2000, 'DKK'],
  ['1.200,– Euro', 'de', 'EUR', 120_000, 'EUR'],
  ['3€50', 'fr', 'EUR', 350, 'EUR'],
  ['5zl', 'pl', 'PLN', 500, 'PLN'],
  ["Fr.1'200.-", 'de-CH', 'CHF', 120_000, 'CHF'],
  ['１，２００円', 'ja', 'JPY', 1200, 'JPY'],
  ['0', 'en', 'GBP', 0, 'GBP'],
])('"%s" in %s, where %s is expected, is %i of %s', (typed, locale, expected, amount, currency) => {
  expect(parseMoney(typed, expected, locale)).toEqual({ amount, currency });
});

test.each([
  '-5',
  '5-',
  '5,-50',
  '5k',
  '50p',
  '1.234',
  '1,2,3',
  '1e3',
  'a lot',
  '£',
  '£5 €',
  '1000000000',
])('"%s" is refused, and not rounded or guessed at', (typed) =>
  expect(parseMoney(typed, 'GBP', 'en-GB')).toBeNull(),
);

test('any amount reads back exactly, as a form, a screen or a file writes it', () => {
  const money = fc.record({
    amount: fc.integer({ min: 0, max: LIMITS.amount }),
    currency: fc.constantFrom('GBP', 'EUR', 'JPY', 'KWD', 'PLN', 'USD'),
  });
  const locales = fc.constantFrom('en-GB', 'en-IN', 'de', 'de-CH', 'es', 'fr', 'pl', 'ar-EG', 'fa');
  const readsBack = (one, locale) => {
    expect(parseMoney(writeMoney(one, 'decimal', locale), one.currency, locale)).toEqual(one);
    expect(parseMoney(writeMoney(one, 'currency', locale), one.currency, locale)).toEqual(one);
    expect(parseMoney(plainAmount(one), one.currency, 'en')).toEqual(one);
  };
  fc.assert(fc.property(money, locales, readsBack), { seed: 26, numRuns: 300 });
});

test('the currency is the country’s', () => {
  expect(['GB', 'DE', 'PL', '419'].map(currencyOf)).toEqual(['GBP', 'EUR', 'PLN', 'USD']);
});

test('a price keeps its currency when it is edited in another country', () => {
  const item = { ...DEFAULT_DETAILS, day: '2027-01-06', soldFor: { amount: 900, currency: 'JPY' } };
  const soldFor = { ...draftOf(item).soldFor, text: '1200' };
  expect(checkItem({ soldFor }, item.day, 'sold').value).toEqual({
    soldFor: { amount: 1200, currency: 'JPY' },
  });
});

test('a form clears the new fields, and does not check one that the outcome hides', () => {
  const check = (fields, outcome) => checkItem(fields, '2027-01-06', outcome);
  const soldFor = (text) => ({ text, currency: 'EUR' });
  const base = draftOf({
    ...DEFAULT_DETAILS,
    day: '2027-01-06',
    waiting: true,
    soldFor: { amount: 1500, currency: 'EUR' },
  });
  expect(differing(base, { soldFor: soldFor('15'), waiting: true })).toEqual({});
  expect(check({ soldFor: soldFor(' '), waiting: false }, 'sold').value).toStrictEqual({
    soldFor: undefined,
    waiting: undefined,
  });
  expect(check({ soldFor: soldFor('lots') }, 'sold').problems.soldFor.code).toBe('notMoney');
  expect(check({ soldFor: soldFor('lots'), givenTo: ' Ruth ' }, 'donated').value).toStrictEqual({
    givenTo: 'Ruth',
  });
});
