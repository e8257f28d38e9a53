import { expect, test } from 'vitest';
import { editRecords } from '@/application/records';
import { MIGRATIONS } from '@/services/sqlite/migrations';
import { openStore } from '@/services/sqlite/openStore';
import { NewerDatabaseError } from '@/services/types/store';
import { firstReleaseWith } from '../../support/firstRelease';
import { failCommits, nodeSql } from '../../support/nodeSql';
import { addItems, openTestApp } from '../../support/testApp';

test('a database from a newer version is refused and left untouched', async () => {
  const app = await openTestApp();
  await addItems(app, [{ name: 'Lamp' }]);
  await app.sql.script(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const before = app.sql.database.serialize();
  await expect(openStore(app.sql)).rejects.toThrow(NewerDatabaseError);
  expect(app.sql.database.serialize().equals(before)).toBe(true);
});

test('a migration that fails leaves nothing behind, and can be run again', async () => {
  const sql = nodeSql();
  sql.before = failCommits;
  await expect(openStore(sql)).rejects.toThrow('disk is full');
  expect(await sql.query('SELECT name FROM sqlite_master')).toEqual([]);
  sql.before = undefined;
  expect((await openTestApp({ sql })).liveState.getState().catalog.categories).toHaveLength(6);
});

test('an upgrade reports its progress from the start, and other starts report none', async () => {
  const sql = firstReleaseWith(10);
  const heard = [];
  await openStore(sql, (fraction) => heard.push(fraction));
  const fractions = heard.splice(0);
  expect(fractions).toEqual([...new Set(fractions)].sort((a, b) => a - b));
  expect(fractions[0]).toBe(0);
  expect(fractions.at(-1)).toBeGreaterThan(0.9);

  for (const other of [sql, nodeSql()]) await openStore(other, (fraction) => heard.push(fraction));
  expect(heard).toEqual([]);
});

test('an upgrade’s progress moves visibly after each pass that writes a row for every item', async () => {
  const sql = firstReleaseWith(1000);
  const written = sql.database.prepare('SELECT total_changes()').pluck();
  const heard = [];
  await openStore(sql, (fraction) => heard.push({ fraction, rows: written.get() }));
  const moves = heard
    .slice(1)
    .flatMap(({ fraction, rows }, last) =>
      rows - heard[last].rows >= 1000 ? [fraction - heard[last].fraction] : [],
    );
  expect(moves.length).toBeGreaterThanOrEqual(3);
  expect(Math.min(...moves)).toBeGreaterThan(0.04);
});

test('a failed write does not take the next one with it', async () => {
  const app = await openTestApp();
  const failing = app.write(async ({ settings }) => {
    await settings.save({ detailLevel: 'full' });
    throw new Error('stopped');
  });
  const [item] = await Promise.all([
    addItems(app, [{}]),
    expect(failing).rejects.toThrow('stopped'),
  ]);
  expect(app.liveState.getState()).toMatchObject({
    settings: { detailLevel: 'standard' },
    tally: { latest: item },
  });
});

test('text that looks like SQL or JSON comes back as it went in', async () => {
  const app = await openTestApp();
  const names = [`'); DROP TABLE items; --`, '{"a":[1]}', '007', 'null', '\\"%_', '🧦 שלום'];
  await addItems(
    app,
    names.map((name) => ({ name })),
  );
  expect(
    app.liveState
      .getState()
      .tally.latest.map(({ name }) => name)
      .reverse(),
  ).toEqual(names);
});

test('an edit on a clock that has gone back is still the newer one', async () => {
  const app = await openTestApp();
  const [item] = await addItems(app, [{}]);
  app.clock.set('2026-06-01T12:00');
  const [edited] = await editRecords(app, 'item', [item.id], () => ({ quantity: 2 }));
  expect(edited.updatedAt).toBe(item.updatedAt + 1);
});
