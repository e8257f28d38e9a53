import { openDatabaseAsync } from 'expo-sqlite';
import type { Sql, SqlValue } from '../sqlite/sql';

export async function openExpoSql(): Promise<Sql> {
  const database = await openDatabaseAsync('declutter.db');
  // Without `secure_delete`, words that were deleted for good would stay in the file's free pages.
  await database.execAsync('PRAGMA cache_size = -32000; PRAGMA secure_delete = ON');
  return {
    script: (statements) => database.execAsync(statements),
    async query<Row>(source: string, params: readonly SqlValue[] = []) {
      const statement = await database.prepareAsync(source);
      try {
        return await (await statement.executeAsync<Row>([...params])).getAllAsync();
      } finally {
        // Not waited for: the statement has run to its end. Finalizing one that failed fails too,
        // with a message that would hide the cause.
        statement.finalizeAsync().catch(() => {});
      }
    },
  };
}
