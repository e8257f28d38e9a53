import { beforeEach, expect, test, vi } from 'vitest';
import { openExpoSql } from '@/services/device/expoSql';

const prepared = vi.hoisted(() => []);

// As in expo-sqlite, a statement has one cursor, which each run takes from the run before.
vi.mock('expo-sqlite', async () => {
  const { nodeSql } = await import('../../support/nodeSql');
  async function openDatabaseAsync() {
    const sql = nodeSql();
    async function prepareAsync(source) {
      let cursor;
      const statement = {
        finalized: false,
        finalizeAsync: async () => void (statement.finalized = true),
        async executeAsync(params) {
          if (statement.finalized) throw new Error('Statement not found');
          const rows = (cursor = await sql.query(source, params));
          await null;
          return {
            getAllAsync: async () => (rows === cursor ? rows : Promise.reject('superseded')),
          };
        },
      };
      prepared.push(statement);
      return statement;
    }
    return { execAsync: sql.script, prepareAsync };
  }
  return { openDatabaseAsync };
});

const stillOpen = () => prepared.filter(({ finalized }) => !finalized).length;
beforeEach(() => void prepared.splice(0));

test('a statement is prepared once, and queries at the same time each get their own rows', async () => {
  const sql = await openExpoSql();
  const echo = async (value) => (await sql.query('SELECT ? AS value', [value]))[0].value;
  expect([await echo(1), await echo(2)]).toEqual([1, 2]);
  expect(prepared).toHaveLength(1);
  expect(await Promise.all([3, 4, 5].map(echo))).toEqual([3, 4, 5]);
  expect(stillOpen()).toBe(1);
});

test('a hundred are kept, among them the one in steady use', async () => {
  const sql = await openExpoSql();
  for (let nth = 0; nth < 300; nth++) {
    await sql.query("SELECT 'steady'");
    await sql.query(`SELECT ${nth}`);
  }
  expect([prepared.length, stillOpen()]).toEqual([301, 100]);
});

test('one that fails reports its cause, and is prepared anew', async () => {
  const sql = await openExpoSql();
  await sql.script('CREATE TABLE names (name TEXT NOT NULL)');
  const insert = (name) => sql.query('INSERT INTO names VALUES (?)', [name]);
  await expect(insert(null)).rejects.toThrow('NOT NULL');
  expect(stillOpen()).toBe(0);
  await insert('Mug');
  expect(await sql.query('SELECT name FROM names')).toEqual([{ name: 'Mug' }]);
});
