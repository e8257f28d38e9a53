import { expect, test } from 'vitest';
import { checkDayRange } from '@/domain/dayRangeForm';

test('a date range may be open at either end, but not reversed or half typed', () => {
  expect(checkDayRange({}).ok).toBe(true);
  expect(checkDayRange({ from: '2027-01-06', to: '2027-01-06' }).ok).toBe(true);
  expect(checkDayRange({ from: '2027-01-06', to: '2027-01-05' }).problems).toEqual({
    to: { code: 'endsBeforeStart' },
  });
  expect(checkDayRange({ from: '0002-01-06' }).problems).toEqual({ from: { code: 'notADay' } });
});
