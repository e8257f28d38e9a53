import Database from 'better-sqlite3';

/**
 * The app's SQL connection on better-sqlite3. `before` runs ahead of every statement: set it to
 * throw for failing storage, or to wait for slow storage.
 */
export function nodeSql(source: string | Buffer = ':memory:') {
  const database = new Database(source);
  // Each of better-sqlite3's numbers is a float, where the app's driver binds whole ones as integers.
  const bind = (value) => (Number.isInteger(value) ? BigInt(value) : value);
  // Kept by their text, as in the app. Preparing a write compiles all of its table's triggers.
  const prepared = new Map();
  const sql = {
    database,
    before: undefined as undefined | ((statement: string) => unknown),
    async script(statements) {
      await sql.before?.(statements);
      database.exec(statements);
    },
    async query(source, params = []) {
      await sql.before?.(source);
      if (!prepared.has(source)) prepared.set(source, database.prepare(source));
      const statement = prepared.get(source);
      // Outside a transaction, a write is its own commit.
      if (!statement.readonly && !database.inTransaction) await sql.before?.('COMMIT');
      if (statement.reader) return statement.all(params.map(bind));
      statement.run(params.map(bind));
      return [];
    },
  };
  return sql;
}

export const failCommits = (statement) => {
  if (statement === 'COMMIT') throw new Error('database or disk is full');
};
