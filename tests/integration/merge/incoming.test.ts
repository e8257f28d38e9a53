import { expect, test } from 'vitest';
import { mergeIncoming } from '@/application/sync/incoming';
import { deleteRecords } from '@/application/records';
import { addItems, openTestApp } from '../../support/testApp';
import { entry, rewritten, run } from '../../unit/merge/versions';

/** Resolves to how many records were added or changed. */
const bring = (app, kind, records, source) =>
  app.write(async (tables) => (await mergeIncoming(tables, kind, records, source)).length);

test('a row is unsent exactly when it differs from what the sync store holds', async () => {
  const app = await openTestApp();
  const [same, older, newer] = await addItems(app, [{}, {}, {}]);
  const incoming = [
    same,
    { ...older, quantity: 9, updatedAt: older.updatedAt - 1 },
    { ...newer, quantity: 3, updatedAt: newer.updatedAt + 1 },
    { ...same, id: 'fresh', quantity: 4 },
  ];
  expect(await bring(app, 'item', incoming, 'sync')).toBe(2);
  expect(await app.sql.query('SELECT quantity, unsent FROM items ORDER BY seq')).toEqual([
    { quantity: 1, unsent: 0 },
    { quantity: 1, unsent: 1 },
    { quantity: 3, unsent: 0 },
    { quantity: 4, unsent: 0 },
  ]);
  expect(app.liveState.getState().tally.total).toBe(9);
  expect(await bring(app, 'item', incoming, 'sync')).toBe(0);
});

test('a run merged from both sides is sent back', async () => {
  const app = await openTestApp();
  const resumes = [{ day: 2, date: '2027-01-09' }];
  await bring(app, 'run', [run({ resumes })], 'sync');
  await bring(app, 'run', [run({ updatedAt: 2, closedAt: 2, closedDay: '2027-01-10' })], 'sync');
  expect(await app.sql.query('SELECT resumes, closedAt, unsent FROM runs')).toEqual([
    { resumes: JSON.stringify(resumes), closedAt: 2, unsent: 1 },
  ]);
});

test('a backup queues what it changes, and only that', async () => {
  const app = await openTestApp();
  await bring(app, 'journal', [entry()], 'sync');
  expect(await bring(app, 'journal', [entry(), entry({ id: 'new' })], 'backup')).toBe(1);
  expect(await app.sql.query('SELECT id FROM journal WHERE unsent')).toEqual([{ id: 'new' }]);
});

test('two versions in one batch merge, and a rescued entry stays deleted', async () => {
  const app = await openTestApp();
  const rivals = [rewritten(entry(), 'pad', 7, 'Pad'), rewritten(entry(), 'phone', 5, 'Phone')];
  const live = () => app.sql.query('SELECT id, text FROM journal WHERE NOT deleted ORDER BY seq');
  expect(await bring(app, 'journal', rivals, 'backup')).toBe(2);
  const [winner, other] = await live();
  expect([winner.text, other.text]).toEqual(['Pad', 'Phone']);

  await deleteRecords(app, 'journal', [other.id]);
  expect(await bring(app, 'journal', rivals, 'backup')).toBe(0);
  expect(await live()).toEqual([winner]);
});
