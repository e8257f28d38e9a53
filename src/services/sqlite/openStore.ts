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
import { inTransaction, rollBack, type Sql } from './sql';

const WRITES = /^\s*(INSERT|UPDATE|DELETE)/;

/**
 * An upgrade's time goes into the statements that pass over all items, so its progress counts those.
 * A trigger's body is indented, and so is never cut.
 */
const BEFORE_EACH_PASS = /^(?=(?:CREATE INDEX|INSERT|UPDATE) [^;]*\bitems\b)/m;

type OnUpgrade = (fraction: number) => void;

async function readVersion(sql: Sql) {
  const [row] = await sql.query<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(`Database version ${version}; known: ${MIGRATIONS.length}`);
  }
  return version;
}

async function migrate(sql: Sql, version: number, onUpgrade?: OnUpgrade) {
  const script = [...MIGRATIONS.slice(version), `PRAGMA user_version = ${MIGRATIONS.length}`].join(
    '\n',
  );
  if (version === 0) return sql.script(script);
  const passes = [
    ...script.split(BEFORE_EACH_PASS).map((part) => () => sql.script(part)),
    upgradeStoredRecords,
    refoldSearch,
  ];
  for (const [done, pass] of passes.entries()) {
    onUpgrade?.(done / passes.length);
    await pass(sql);
  }
}

/** `onUpgrade` hears, from 0 to 1, how far the upgrade of an earlier release's database is. */
export async function openStore(sql: Sql, onUpgrade?: OnUpgrade): Promise<Store> {
  const version = await readVersion(sql);
  if (version < MIGRATIONS.length) await inTransaction(sql, () => migrate(sql, version, onUpgrade));
  return storeOn(sql);
}

/**
 * Reads an earlier release's database where there is no room to upgrade it. The upgrade stays in
 * SQLite's cache and is rolled back, so not a byte is written.
 */
export async function readUpgradedInMemory<T>(
  sql: Sql,
  work: (store: Pick<Store, 'read'>) => Promise<T>,
) {
  try {
    await sql.script(
      'PRAGMA journal_mode = MEMORY; PRAGMA temp_store = MEMORY; PRAGMA cache_spill = OFF; BEGIN',
    );
    await migrate(sql, await readVersion(sql));
    return await work(storeOn(sql));
  } finally {
    await rollBack(sql);
    await sql.script(
      'PRAGMA journal_mode = DELETE; PRAGMA temp_store = DEFAULT; PRAGMA cache_spill = ON',
    );
  }
}

function storeOn(sql: Sql): Store {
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
  function enqueue<T>(topics: typeof noted, work: () => Promise<T>, place?: { urgent: true }) {
    jobs++;
    return inLine(async () => {
      noted = topics;
      try {
        return await work();
      } finally {
        jobs--;
      }
    }, place);
  }

  return {
    hasWaitingJob: () => jobs > 1,
    read: (job, used) => enqueue({ used }, () => job(tables)),
    writeOnce: (job, changed) => enqueue({ changed }, () => job(tables), { urgent: true }),
    write: (job, changed) => enqueue({ changed }, () => inTransaction(sql, () => job(tables))),
  };
}
