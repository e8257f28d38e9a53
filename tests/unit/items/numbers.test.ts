import { expect, test } from 'vitest';
import { quantityField } from '@/domain/forms';
import { parseWholeNumber } from '@/domain/numbers';

test.each([
  ['۱۲', 12],
  ['١٢', 12],
  ['１２', 12],
  ['१२', 12],
  [' 007 ', 7],
  ['2,027', 2027],
  ['2 027', 2027],
  ['10,00,000', 1_000_000],
  ...['1.5', '2.027', '1,5', '20,27', '0,027', '1,000 000', '-3', '1e3', ',100', '', 'twelve'].map(
    (text) => [text, null],
  ),
])('in English, "%s" is %s', (typed, value) => {
  expect(parseWholeNumber(typed, 'en-GB')).toBe(value);
});

test.each([
  'de-DE',
  'de-CH',
  'fr-FR',
  'fa-IR',
  'ar-EG',
  'hi-IN',
  'bn-BD',
  'my-MM',
  'ff-Adlm',
  'sv',
])('%s reads back the whole numbers that it prints, and no fraction', (locale) => {
  const { format } = new Intl.NumberFormat(locale);
  for (const value of [0, 12, 2027, 1_000_000]) {
    expect(parseWholeNumber(format(value), locale)).toBe(value);
  }
  expect(parseWholeNumber(format(2.027), locale)).toBeNull();
});

test('a quantity takes those digits, within its bounds', () => {
  expect(quantityField.parse('١٢')).toBe(12);
  expect(quantityField.safeParse('1,000').success).toBe(false);
});
