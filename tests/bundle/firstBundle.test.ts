import { readdirSync, readFileSync, statSync } from 'node:fs';
import { expect, test } from 'vitest';
import { FIRST_BUNDLE_KB } from '../budgets';

const FOLDER = 'dist/_expo/static/js/web';

/** Text that minifying keeps, from zod, the charts, gestures, navigation, Paper and queries. */
const HEAVY = [
  '$ZodString',
  'focusedPieIndex',
  'onSwipeableWillOpen',
  'getRehydratedState',
  'rippleEffectEnabled',
  'invalidateQueries',
];

const found = (file) =>
  HEAVY.filter((mark) => readFileSync(`${FOLDER}/${file}`, 'utf8').includes(mark));

const page = readFileSync('dist/index.html', 'utf8');
const first = [...page.matchAll(/<script src="[^"]*\/([^"]+)"/g)].map(([, file]) => file);

test('the JavaScript that loads before Home paints keeps to its budget', () => {
  const bytes = first.reduce((sum, file) => sum + statSync(`${FOLDER}/${file}`).size, 0);
  expect(bytes).toBeGreaterThan(0);
  expect(bytes / 1000).toBeLessThanOrEqual(FIRST_BUNDLE_KB);
});

test('the heavy libraries are in the second web bundle, and not in the first', () => {
  expect(first.flatMap(found)).toEqual([]);
  expect(found(readdirSync(FOLDER).find((name) => name.startsWith('screens-')))).toEqual(HEAVY);
});
