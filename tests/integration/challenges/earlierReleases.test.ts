import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { currentRuns } from '@/application/challenges/currentRuns';
import { addDays } from '@/domain/days';
import { readRecord } from '@/domain/schemas/readRecord';
import { closedRun, pastCounts, runStatus, storedRun } from '../../support/challenges';
import { LIVED_IN_NOW } from '../../support/livedIn';
import { nodeSql } from '../../support/nodeSql';
import { addItems, openTestApp } from '../../support/testApp';

const read = (release, name) => readFileSync(`tests/fixtures/${release}/${name}`);
const databaseOf = (release) => nodeSql(read(release, 'declutter.db'));
/** A game begun on 1 January, exactly as 1.0.0 wrote it. */
const [GAME] = JSON.parse(read('1.0.0', 'contents.json').toString()).records.run;
const noonOn = (date) => Date.parse(`2027-${date}T12:00Z`);

test.each([
  ['1.0.0', [], 1],
  ['1.1.0', [{ day: 11, date: '2027-01-12' }], 0],
])('the runs in a database of %s stand as they did', async (release, resumes, ticks) => {
  const app = await openTestApp({ sql: databaseOf(release), now: LIVED_IN_NOW });
  expect(currentRuns(app)).toMatchObject([
    { type: 'minimalist30', state: 'active', day: 12, run: { resumes } },
    { type: 'seasonal', state: 'active', count: ticks, taskCount: 31 },
    { type: 'categoryAttack', state: 'active' },
  ]);
  expect(await pastCounts(app)).toEqual([23]);
});

/** Puts a run into a release's database, and returns what the migration makes of it. */
async function migrated(release, { pickUps, ...run }) {
  const sql = databaseOf(release);
  const row = { ...run, unsent: 0, ...(pickUps && { extra: { pickUps } }) };
  const values = Object.keys(row).map((column) => `@row ->> '${column}'`);
  sql.database
    .prepare(`REPLACE INTO runs (${Object.keys(row).join()}) VALUES (${values.join()})`)
    .run({ row: JSON.stringify(row) });
  return storedRun(await openTestApp({ sql }), run.id);
}

const closed = (state, date, result) => ({ state, result, closedAt: noonOn(date) });
const ATTACK = {
  type: 'categoryAttack',
  categoryId: 'category-books',
  target: 5,
  endDay: '2027-01-02',
};

// Days 1, 2 and 4 are met. Each run was last written on the day that it is looked at.
const OF_BOTH = [
  ['an undecided game', {}, '01-10', { waiting: true, count: 7, resumeDay: 5 }],
  [
    'a stopped game',
    { failureSeen: '2027-01-03' },
    '01-10',
    { state: 'failed', waiting: false, count: 7 },
  ],
  ['a game kept going', { unofficial: true }, '01-10', { live: true, count: 7, day: 10 }],
  [
    'a game kept going after a named miss',
    { unofficial: true, failureSeen: '2027-01-03' },
    '01-05',
    { live: true, unofficial: true, day: 5 },
  ],
  [
    'a game summed up',
    { unofficial: true, failureSeen: '2027-01-30' },
    '02-10',
    { live: false, waiting: false, count: 7 },
  ],
  [
    'a game given up',
    { ...closed('abandoned', '01-02', 3), completedDays: [1, 2] },
    '01-10',
    { state: 'abandoned', count: 3 },
  ],
  [
    'a lost attack that was seen',
    { ...ATTACK, failureSeen: '2027-01-02' },
    '01-10',
    { state: 'failed', count: 3, run: { closedDay: '2027-01-10' } },
  ],
  [
    'a won attack',
    { ...ATTACK, endDay: null, ...closed('completed', '01-04', 7) },
    '01-10',
    { state: 'completed', count: 7 },
  ],
];
const PICKED_UP = [
  'a game picked up',
  { pickUps: [{ day: 3, date: '2027-01-10' }] },
  '01-10',
  { live: true, unofficial: true, day: 3, count: 7 },
];

describe.each([
  ['1.0.0', OF_BOTH],
  ['1.1.0', [...OF_BOTH, PICKED_UP]],
])('from %s, as a record or in its database', (release, cases) => {
  test.each(cases)('%s keeps its standing', async (_, fields, today, right) => {
    const written = { ...GAME, ...fields, updatedAt: noonOn(today) };
    const { record } = readRecord('run', written);
    expect(await migrated(release, written)).toEqual(record);

    const app = await openTestApp({ now: `2027-${today}T13:00` });
    await addItems(
      app,
      [1, 2, 4].map((day) => ({
        quantity: day,
        day: addDays('2026-12-31', day),
        categoryId: ATTACK.categoryId,
      })),
    );
    await app.write(({ records }) => records.put('run', [record]));
    expect(runStatus(app, record.type) ?? (await closedRun(app, record.id))).toMatchObject(right);
  });

  test('a run closed without a result is a duplicate', async () => {
    const written = { ...GAME, ...closed('abandoned', '01-02', null) };
    expect(readRecord('run', written).record.duplicate).toBe(true);
    expect((await migrated(release, written)).duplicate).toBe(true);
  });
});

test('a damaged earlier run is refused, with the field named', () => {
  expect(readRecord('run', { ...GAME, failureSeen: 'soon' })).toEqual({
    record: null,
    field: 'failureSeen',
  });
});
