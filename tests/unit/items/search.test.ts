import { expect, test } from 'vitest';
import { foldForSearch } from '@/domain/text';

test.each([
  ['Mum’s “best”', `mum's "best"`],
  ['Łódź CAFÉ', 'lodz cafe'],
  ['שָׁלוֹם', 'שלום'],
])('%s is found by %s', (written, typed) => {
  expect(foldForSearch(written)).toBe(foldForSearch(typed));
});

test('text that 1.0.0 folded refolds to what its source folds to', () => {
  expect(foldForSearch("grandma's t-shirt 한글 がま".normalize('NFKD'))).toBe(
    foldForSearch('Grandma’s T‑shirt 한글 がま'),
  );
});
