import { expect, test } from 'vitest';
import { advise } from '@/domain/decide';

/** Y and N answer: used, would buy again, has a duplicate, fits. */
const answersOf = (letters) => [...letters].map((letter) => letter === 'Y');

const CASES = [
  [0, 'keep', ['YYNY']],
  [1, 'keep', ['NYNY', 'YNNY', 'YYYY', 'YYNN']],
  [2, 'letGo', ['NNNY', 'NYYY', 'NYNN', 'YNYY', 'YNNN', 'YYYN']],
  [3, 'letGo', ['YNYN', 'NYYN', 'NNNN', 'NNYY']],
  [4, 'letGo', ['NNYN']],
] as const;

test.each(CASES)('%i signals suggest %s', (signals, suggestion, cases) => {
  for (const letters of cases) {
    expect(advise(answersOf(letters)), letters).toMatchObject({ signals, suggestion });
  }
});

test('the reasons that support the suggestion come first', () => {
  expect(advise(answersOf('YYYN')).reasons).toEqual([
    { question: 'duplicate', leaning: 'letGo' },
    { question: 'fits', leaning: 'letGo' },
    { question: 'used', leaning: 'keep' },
    { question: 'buyAgain', leaning: 'keep' },
  ]);
  expect(advise(answersOf('NYNY')).reasons.at(-1)).toEqual({ question: 'used', leaning: 'letGo' });
});
