import { expect, test } from 'vitest';
import { shrunkSize } from '@/domain/photos';

test.each([
  [4000, 3000, { width: 1600, height: 1200 }],
  [3000, 4000, { width: 1200, height: 1600 }],
  [1601, 1601, { width: 1600, height: 1600 }],
  [9000, 2, { width: 1600, height: 1 }],
  [1600, 900, null],
  [320, 240, null],
])('%i by %i shrinks to %o', (width, height, size) => {
  expect(shrunkSize({ width, height })).toEqual(size);
});
