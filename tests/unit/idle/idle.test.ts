import { expect, test } from 'vitest';
import { createIdleQueue } from '@/application/idle';
import { fakeDevice } from '../../support/fakeDevice';

function queueOf(...names) {
  const { clock } = fakeDevice();
  const idle = createIdleQueue(clock);
  const ran = [];
  const withdraw = names.map((name) => idle.add(() => ran.push(name)));
  return { clock, idle, ran, withdraw };
}

test('jobs run in order, only while they are allowed and still wanted', async () => {
  const { clock, idle, ran, withdraw } = queueOf('a', 'b', 'c');
  await clock.advance(60_000);
  const forbid = idle.allow();
  await clock.advance(200);
  forbid();
  await clock.advance(60_000);
  expect(ran).toEqual([]);

  withdraw[1]();
  idle.allow();
  await clock.advance(1000);
  expect(ran).toEqual(['a', 'c']);
});

test('nothing runs between taps that are two seconds apart', async () => {
  const { clock, idle, ran } = queueOf('early');
  idle.allow();
  for (let tap = 0; tap < 10; tap++) {
    idle.postpone();
    await clock.advance(400);
    if (tap === 4) idle.add(() => ran.push('late'));
    await clock.advance(1600);
  }
  expect(ran).toEqual([]);
  await clock.advance(1000);
  expect(ran).toEqual(['early', 'late']);
});

test('a job waits for the one before it, also when that is slow and fails', async () => {
  const { clock, idle, ran } = queueOf();
  let fail;
  idle.add(() => new Promise((_, reject) => (fail = reject)));
  idle.add(() => ran.push('next'));
  idle.allow();
  await clock.advance(1000);
  idle.postpone();
  await clock.advance(5000);
  expect(ran).toEqual([]);
  fail(new Error('disk I/O error'));
  await clock.advance(100);
  expect(ran).toEqual(['next']);
});
