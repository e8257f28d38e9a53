import { expect, test } from 'vitest';
import { simulate } from './simulation/simulate';

const FIRST = Number(process.env.SYNC_FIRST_SEED ?? 1);
const COUNT = Number(process.env.SYNC_SEEDS ?? 300);
const GROUP = 50;

const groups = Array.from({ length: Math.ceil(COUNT / GROUP) }, (_, index) => [
  FIRST + index * GROUP,
  FIRST + Math.min(COUNT, (index + 1) * GROUP) - 1,
]);

test.each(groups)('three devices converge and lose nothing, seeds %i to %i', async (from, to) => {
  const results = [];
  for (let seed = from; seed <= to; seed++) results.push(await simulate(seed));
  // A whole group that never met one of these would have proved nothing about it.
  for (const met of results.length === GROUP ? Object.keys(results[0]) : ['records']) {
    expect(
      results.some((result) => result[met] > 0),
      met,
    ).toBe(true);
  }
});

test('a seed plays the same way twice', async () => {
  const play = async () => [await simulate(1), await simulate(2), await simulate(3)];
  const results = await play();
  expect(await play()).toEqual(results);
});
