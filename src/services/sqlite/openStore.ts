import { createQueue } from '@/domain/queue';
import { RECORD_KINDS } from '@/domain/records';
import { NewerDatabaseError, type Store, type Tables, type Topic } from '../types/store';
import { MIGRATIONS } from './migrations';
import { refoldSearch } from './migrations/refoldSearch';
import { upgradeStoredRecords } from './migrations/upgradeStoredRecords';
import { backupQueries } from './queries/backup';
import { importQueries } from './queries/imports';
import { itemQueries } from './queries/items';
import { journalQueries } from './queries/journal';
import { photoQueries } from './queries/photos';
import { recordQueries } from './queries/records';
import { runQueries } from './queries/runs';
import { settingQueries } from './queries/settings';
import { syncQueries } from './queries/sync';
import { totalQueries } from './queries/totals';
import { inTransaction, type Sql } from './sql';

const WRITES = /^\s*(INSERT|UPDATE|DELETE)/;

async function migrate(sql: Sql) {
  const [row] = await sql.query<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(`Database version ${version}; known: ${MIGRATIONS.length}`);
  }
  if (version === MIGRATIONS.length) return;
  await inTransaction(sql, async () => {
    for (const migration of MIGRATIONS.slice(version)) await sql.script(migration);
    await sql.script(`PRAGMA user_version = ${MIGRATIONS.length}`);
    if (version === 0) return;
    await upgradeStoredRecords(sql);
    await refoldSearch(sql);
  });
}

export async function openStore(sql: Sql): Promise<Store> {
  await migrate(sql);
  /** Where the running job's topics are noted. */
  let noted: { used?: Set<Topic>; changed?: Set<Topic> } = {};

  /** The connection for queries that depend on some topics, and whose writes change some. */
  const about = (reads: Topic[], writes: Topic[] = []): Sql => ({
    script: (statements) => sql.script(statements),
    query(statement, params) {
      for (const topic of reads) noted.used?.add(topic);
      if (WRITES.test(statement)) for (const topic of writes) noted.changed?.add(topic);
      return sql.query(statement, params);
    },
  });
  const tables: Tables = {
    records: recordQueries(about),
    settings: settingQueries(about(['settings'], ['settings'])),
    totals: totalQueries(about(['item'])),
    items: itemQueries(about(['item', 'category'], ['item', 'journal'])),
    runs: runQueries(about(['run', 'item', 'category'])),
    journal: journalQueries(about(['journal', 'item'], ['journal'])),
    photos: photoQueries(about(['item', 'journal'])),
    backup: backupQueries(about([...RECORD_KINDS])),
    imports: importQueries(about(['imports'], ['imports'])),
    // Sync reports its own state.
    sync: syncQueries(sql),
  };

  // One connection cannot keep overlapping transactions apart, so all work waits in one line.
  const inLine = createQueue();
  let jobs = 0;
  function enqueue<T>(topics: typeof noted, work: () => Promise<T>): Promise<T> {
    jobs++;
    return inLine(async () => {
      noted = topics;
      try {
        return await work();
      } finally {
        jobs--;
      }
    });
  }

  return {
    hasWaitingJob: () => jobs > 1,
    read: (job, used) => enqueue({ used }, () => job(tables)),
    write: (job, changed) => enqueue({ changed }, () => inTransaction(sql, () => job(tables))),
  };
}
