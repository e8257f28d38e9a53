import { expect, test } from 'vitest';
import { checkItem, differing, draftOf } from '@/domain/itemForm';
import { newItem } from '@/domain/items';
import { calendar } from '../../support/fakeDevice';

const check = (fields) => checkItem(fields, '2027-01-06');

test.each(['0', '1000', '1.5', 'abc', '', '-1', '1e2'])(
  'a quantity of "%s" is refused',
  (quantity) => {
    expect(check({ quantity }).problems).toEqual({
      quantity: { code: 'wholeNumber', min: 1, max: 999 },
    });
  },
);

test('text is trimmed, empty text is none, and fields not given stay out', () => {
  expect(
    check({ name: ' Mug ', note: ' \n', quantity: '999', outcome: 'sold' }).value,
  ).toStrictEqual({ name: 'Mug', note: null, quantity: 999, outcome: 'sold' });
});

test('a name holds 100 characters and a note 2,000', () => {
  expect(check({ name: '🧦'.repeat(100), note: 'x'.repeat(2000) }).ok).toBe(true);
  expect(check({ name: 'x'.repeat(101), note: 'x'.repeat(2001) }).problems).toEqual({
    name: { code: 'tooLong', limit: 100, length: 101 },
    note: { code: 'tooLong', limit: 2000, length: 2001 },
  });
});

test.each([
  ['2027-01-07', 'futureDay'],
  ['2026-02-30', 'notADay'],
  ['', 'notADay'],
])('the date "%s" is refused as %s', (day, code) => {
  expect(check({ day }).problems).toEqual({ day: { code } });
});

test('an edit that is put back is no edit, whatever the order of tags', () => {
  const base = draftOf(newItem('i', 0, calendar, { name: 'Mug', tagIds: ['a', 'b'] }));
  expect(differing(base, { name: 'Mug', tagIds: ['b', 'a'], quantity: '2' })).toEqual({
    quantity: '2',
  });
});
