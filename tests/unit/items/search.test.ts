import { expect, test } from 'vitest';
import { foldForSearch } from '@/domain/text';

test.each([
  ['Mum’s “best”', `mum's "best"`],
  ['Łódź CAFÉ', 'lodz cafe'],
  ['שָׁלוֹם', 'שלום'],
])('%s is found by %s', (written, typed) => {
  expect(foldForSearch(written)).toBe(foldForSearch(typed));
});
