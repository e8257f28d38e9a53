export type SqlValue = string | number | null;

/** One connection to SQLite. Users' text only ever travels as a parameter. */
export interface Sql {
  /** Runs one statement and returns its rows, if it has any. */
  query<Row = never>(statement: string, params?: readonly SqlValue[]): Promise<Row[]>;
  /** Runs several statements that take no parameters. */
  script(statements: string): Promise<void>;
}

/** Matches against a list passed as one JSON parameter: `id ${IN_LIST}`. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

/** After some errors, such as a full disk, SQLite has already rolled back and refuses this. */
export const rollBack = (sql: Sql) => sql.script('ROLLBACK').catch(() => {});

export async function inTransaction<T>(sql: Sql, work: () => Promise<T>): Promise<T> {
  try {
    await sql.script('BEGIN IMMEDIATE');
    const result = await work();
    await sql.script('COMMIT');
    return result;
  } catch (error) {
    await rollBack(sql);
    throw error;
  }
}
