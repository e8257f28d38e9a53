import { expect, test } from 'vitest';
import { readAllDeleted } from '@/application/deleted/recentlyDeleted';
import { criteriaOf } from '@/domain/itemFilter';
import { MIGRATIONS } from '@/services/sqlite/migrations';
import { nodeSql } from '../../support/nodeSql';
import { openTestApp } from '../../support/testApp';

const AS_FOLDED_BEFORE = "grandma's t-shirt 한글".normalize('NFKD');

test('what 1.0.0 stored is found by the new rules', async () => {
  const sql = nodeSql();
  await sql.script(`${MIGRATIONS[0]}; PRAGMA user_version = 1`);
  await sql.query(
    `WITH RECURSIVE n(nth) AS (SELECT 1 UNION ALL SELECT nth + 1 FROM n WHERE nth < 2100)
     INSERT INTO items (id, updatedAt, deleted, unsent, quantity, day, removedAt, createdAt, outcome, tagIds, name, search)
     SELECT nth, 1, 0, 0, 1, '2027-01-05', 1, 1, 'sold', '["gift"]', 'Grandma’s T-shirt 한글', ? FROM n`,
    [AS_FOLDED_BEFORE],
  );
  await sql.query(
    `INSERT INTO journal (id, updatedAt, deleted, unsent, day, createdAt, textSeen, text, search)
     VALUES ('entry', 1, 0, 0, '2027-01-05', 1, '{}', 'Grandma’s T-shirt 한글', ?)`,
    [AS_FOLDED_BEFORE],
  );

  const app = await openTestApp({ sql });
  const criteria = criteriaOf({ search: 'grandmas tshirt 한' }, app.liveState.getState().catalog);
  expect(await app.store.read(({ items }) => items.total(criteria))).toMatchObject({
    things: 2100,
  });
  expect(await app.store.read(({ items }) => items.total({ tagIds: ['gift'] }))).toMatchObject({
    things: 2100,
  });
  expect(await sql.query('SELECT search FROM journal')).toEqual([
    { search: 'grandmas tshirt 한글' },
  ]);
  const uses = `SELECT word, count(seq) AS uses FROM words LEFT JOIN item_words ON wordId = id
    GROUP BY word ORDER BY word`;
  expect(await sql.query(uses)).toEqual(
    ['grandmas', 'tshirt', '한글'].map((word) => ({ word, uses: 2100 })),
  );
  expect(await sql.query('SELECT id FROM items WHERE unsent OR updatedAt > 1')).toEqual([]);
});

test('a tap that 1.0.0 took back is not listed as deleted, and a pile that it deleted is', async () => {
  const sql = nodeSql();
  await sql.script(`${MIGRATIONS[0]}; PRAGMA user_version = 1`);
  await sql.query(
    `INSERT INTO items (id, updatedAt, deleted, unsent, quantity, day, removedAt, createdAt, outcome, tagIds, search)
     SELECT key, ?, 1, 0, value, '2027-01-05', 1, 1, 'sold', '[]', '' FROM json_each('{"tap": 1, "pile": 30}')`,
    [Date.parse('2027-01-05')],
  );
  const app = await openTestApp({ sql, now: '2027-01-06T10:00' });
  expect((await readAllDeleted(app)).flatMap(({ ids }) => ids)).toEqual(['pile']);
});
