import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

const FOLDER = 'dist/_expo/static/js/web';

/** Text that minifying keeps, from zod, the charts and the gesture library. */
const HEAVY = ['$ZodString', 'focusedPieIndex', 'onSwipeableWillOpen'];

const found = (file) =>
  HEAVY.filter((mark) => readFileSync(`${FOLDER}/${file}`, 'utf8').includes(mark));

test('the heavy libraries are in the second web bundle, and not in the first', () => {
  const [, first] = /<script src="[^"]*\/([^"]+)"/.exec(readFileSync('dist/index.html', 'utf8'));
  expect(found(first)).toEqual([]);
  expect(found(readdirSync(FOLDER).find((name) => name.startsWith('features-')))).toEqual(HEAVY);
});
