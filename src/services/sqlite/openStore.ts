import { createQueue } from '@/domain/queue';
import { NewerDatabaseError, type Store, type Tables } from '../types/store';
import { MIGRATIONS } from './migrations';
import { refoldSearch } from './migrations/refoldSearch';
import { backupQueries } from './queries/backup';
import { importQueries } from './queries/imports';
import { insightQueries } from './queries/insights';
import { itemQueries } from './queries/items';
import { journalQueries } from './queries/journal';
import { journalExportQueries } from './queries/journalExport';
import { photoQueries } from './queries/photos';
import { recordQueries } from './queries/records';
import { runQueries } from './queries/runs';
import { settingQueries } from './queries/settings';
import { syncQueries } from './queries/sync';
import { totalQueries } from './queries/totals';
import { inTransaction, type Sql } from './sql';

async function migrate(sql: Sql) {
  const [row] = await sql.query<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(`Database version ${version}; known: ${MIGRATIONS.length}`);
  }
  for (let next = version; next < MIGRATIONS.length; next++) {
    await inTransaction(sql, async () => {
      await sql.script(`${MIGRATIONS[next]}; PRAGMA user_version = ${next + 1}`);
      if (version > 0 && next === MIGRATIONS.length - 1) await refoldSearch(sql);
    });
  }
}

export async function openStore(sql: Sql): Promise<Store> {
  await migrate(sql);
  const tables: Tables = {
    records: recordQueries(sql),
    settings: settingQueries(sql),
    totals: totalQueries(sql),
    items: itemQueries(sql),
    runs: runQueries(sql),
    journal: journalQueries(sql),
    insights: insightQueries(sql),
    photos: photoQueries(sql),
    backup: backupQueries(sql),
    sync: syncQueries(sql),
    journalExport: journalExportQueries(sql),
    imports: importQueries(sql),
  };

  // One connection cannot keep overlapping transactions apart, so all work waits in one line.
  const inLine = createQueue();
  let jobs = 0;
  function enqueue<T>(work: () => Promise<T>): Promise<T> {
    jobs++;
    return inLine(async () => {
      try {
        return await work();
      } finally {
        jobs--;
      }
    });
  }

  return {
    hasWaitingJob: () => jobs > 1,
    read: (job) => enqueue(() => job(tables)),
    write: (job) => enqueue(() => inTransaction(sql, () => job(tables))),
  };
}
