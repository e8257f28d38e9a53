import fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkDayRange } from '@/domain/itemFilter';
import { spanAt } from '@/screens/items/logic/blocks';

test('the blocks drawn cover the view and stay few at any depth', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 600, max: 1200 }), { minLength: 1, maxLength: 500, size: 'max' }),
      fc.double({ min: 0, max: 1, noNaN: true }),
      (heights, depth) => {
        const through = (count) => heights.slice(0, count).reduce((sum, one) => sum + one, 0);
        const offset = depth * through(heights.length);
        const { first, count } = spanAt(heights, false, offset, 800);
        expect(through(first)).toBeLessThanOrEqual(offset);
        expect(through(first + count)).toBeGreaterThanOrEqual(
          Math.min(offset + 800, through(heights.length)),
        );
        expect(count).toBeLessThanOrEqual(7);
      },
    ),
  );
});

test('one more block is asked for near the end, unless the list ends there', () => {
  expect(spanAt([700], true, 0, 800)).toEqual({ first: 0, count: 2 });
  expect(spanAt([700], false, 0, 800)).toEqual({ first: 0, count: 1 });
  expect(spanAt([], false, 0, 800)).toEqual({ first: 0, count: 1 });
});

test('a date range may be open at either end, but not reversed or half typed', () => {
  expect(checkDayRange({}).ok).toBe(true);
  expect(checkDayRange({ from: '2027-01-06', to: '2027-01-06' }).ok).toBe(true);
  expect(checkDayRange({ from: '2027-01-06', to: '2027-01-05' }).problems).toEqual({
    to: { code: 'endsBeforeStart' },
  });
  expect(checkDayRange({ from: '0002-01-06' }).problems).toEqual({ from: { code: 'notADay' } });
});
