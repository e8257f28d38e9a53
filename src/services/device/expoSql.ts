import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';
import type { Sql, SqlValue } from '../sqlite/sql';

/** Preparing a statement and finalizing it are two of a query's five trips to SQLite's thread. */
const STATEMENTS_KEPT = 100;

/** Not waited for. Finalizing a statement that failed fails too, with a message that would hide the cause. */
const finalize = (statement?: SQLiteStatement) => void statement?.finalizeAsync().catch(() => {});

function keepingStatements(database: SQLiteDatabase): Sql {
  /** Those not in use, the longest unused first. A statement can serve only one query at a time. */
  const kept = new Map<string, SQLiteStatement>();
  function take(source: string) {
    const statement = kept.get(source);
    kept.delete(source);
    return statement;
  }
  function keep(source: string, statement: SQLiteStatement) {
    finalize(take(source));
    kept.set(source, statement);
    const [oldest = source] = kept.keys();
    if (kept.size > STATEMENTS_KEPT) finalize(take(oldest));
  }
  return {
    script: (statements) => database.execAsync(statements),
    async query<Row>(source: string, params: readonly SqlValue[] = []) {
      const statement = take(source) ?? (await database.prepareAsync(source));
      try {
        const rows = await (await statement.executeAsync<Row>([...params])).getAllAsync();
        keep(source, statement);
        return rows;
      } catch (error) {
        finalize(statement);
        throw error;
      }
    },
  };
}

export async function openExpoSql(): Promise<Sql> {
  const database = await openDatabaseAsync('declutter.db');
  // Without `secure_delete`, words that were deleted for good would stay in the file's free pages.
  await database.execAsync('PRAGMA cache_size = -32000; PRAGMA secure_delete = ON');
  return keepingStatements(database);
}
