import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import {
  carryOn,
  closeRun,
  joinEvent,
  removeRun,
  startGame,
} from '@/application/challenges/commands';
import { currentRuns } from '@/application/challenges/currentRuns';
import { isSummaryDue } from '@/domain/challenges/status';
import { addDays } from '@/domain/days';
import { selectRecords } from '@/services/sqlite/queries/records';
import { finishSprint, playGame, runStatus, startAllFour } from '../../support/challenges';
import { LIVED_IN_NOW } from '../../support/livedIn';
import { nodeSql } from '../../support/nodeSql';
import { addItems, openTestApp } from '../../support/testApp';

const read = (name) => readFileSync(`tests/fixtures/1.0.0/${name}`);
/** A game begun on 1 January, exactly as 1.0.0 wrote it. */
const [GAME] = JSON.parse(read('contents.json').toString()).records.run;

test('the runs in a database of 1.0.0 stand as they did', async () => {
  const app = await openTestApp({ sql: nodeSql(read('declutter.db')), now: LIVED_IN_NOW });
  expect(currentRuns(app)).toMatchObject([
    { type: 'minimalist30', state: 'active', day: 12 },
    { type: 'seasonal', state: 'active', count: 1, taskCount: 31 },
    { type: 'categoryAttack', state: 'active' },
  ]);
  expect(await app.store.read(({ runs }) => runs.past(null, 9))).toMatchObject([
    { type: 'sprint', state: 'completed', result: 23 },
  ]);
});

// Days 1, 2 and 4 are met. The right values are those that 1.0.0 gives.
test.each([
  ['undecided', {}, '01-10', { live: false, count: 3, asks: true, due: false }],
  ['stopped', { failureSeen: '2027-01-03' }, '01-10', { live: false, asks: false, due: false }],
  ['kept going', { unofficial: true }, '01-10', { live: true, count: 7, day: 10, asks: false }],
  [
    'stopped, then kept going',
    { unofficial: true, failureSeen: '2027-01-03' },
    '01-10',
    { live: true },
  ],
  ['kept going to its end', { unofficial: true }, '02-10', { live: false, count: 7, due: true }],
  ['summed up', { unofficial: true, failureSeen: '2027-01-30' }, '02-10', { count: 7, due: false }],
])('a game that 1.0.0 stored as %s keeps its state', async (_, fields, today, right) => {
  const app = await openTestApp({ now: `2027-${today}T10:00` });
  await addItems(
    app,
    [1, 2, 4].map((day) => ({ quantity: day, day: addDays('2026-12-31', day) })),
  );
  await app.write(({ records }) => records.put('run', [{ ...GAME, ...fields }]));
  const status = runStatus(app, 'minimalist30');
  expect({ ...status, asks: awaitsChoice(status), due: isSummaryDue(status) }).toMatchObject({
    state: 'failed',
    ...right,
  });
});

test('picking up a game that 1.0.0 kept going does not excuse its later misses', async () => {
  const app = await openTestApp();
  await app.write(({ records }) => records.put('run', [{ ...GAME, unofficial: true }]));
  await carryOn(app, GAME.id);
  await app.wakeAt('2027-01-07T10:00');
  expect(awaitsChoice(runStatus(app, 'minimalist30'))).toBe(true);
});

test('only a picked-up game has a field that 1.0.0 does not know', async () => {
  const app = await openTestApp();
  await removeRun(app, (await finishSprint(app, '2026-12-01T10:00', 3)).id);
  await closeRun(app, (await playGame(app, '2026-12-02', [1])).id);
  const kept = await playGame(app, '2027-01-01', [1]);
  await carryOn(app, kept.id);
  // 1.0.0 reads a seen failure before day 30 as "not summed up yet", so it too plays on.
  expect(runStatus(app, 'minimalist30').run.failureSeen).toBe('2027-01-05');
  const pickedUp = await startGame(app, kept.id);
  await startAllFour(app);
  await app.wakeAt('2027-01-09T10:00');
  await joinEvent(app, runStatus(app, 'seasonal').run.id);
  await closeRun(app, runStatus(app, 'sprint').run.id);
  await carryOn(app, pickedUp.id);

  const runs = await selectRecords(app.sql, 'run', '');
  const newFields = (run) => Object.keys(run).filter((field) => !(field in GAME));
  expect(runs).toHaveLength(8);
  expect(runs.flatMap((run) => newFields(run).map((field) => [run.id, field]))).toEqual([
    [pickedUp.id, 'pickUps'],
  ]);
});
