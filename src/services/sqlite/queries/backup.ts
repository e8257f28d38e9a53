import { RECORD_KINDS } from '@/domain/records';
import type { BackupQueries } from '../../types/queries/backup';
import { LAYOUTS } from '../layouts';
import type { Sql, SqlValue } from '../sql';
import { recordJson } from './records';

const ALL_ROWS = RECORD_KINDS.map(
  (kind) => `(SELECT coalesce(max(seq), 0) FROM ${LAYOUTS[kind].table})`,
).join(' + ');

const firstStored = (table: string) =>
  `SELECT * FROM (SELECT createdAt FROM ${table} WHERE deleted = 0 ORDER BY seq LIMIT 1)`;

/** A record's share of the index of ids, and of the pages that a transaction writes beside it. */
const CACHE_KB_PER_RECORD = 0.1;

export function backupQueries(sql: Sql): BackupQueries {
  let usualCache: number | undefined;

  /** Many rows cross from SQLite much faster as one JSON value than one by one. */
  async function selectJson<T>(value: string, clauses: string, params?: SqlValue[]): Promise<T> {
    const [row] = await sql.query<{ json: string }>(`SELECT ${value} AS json ${clauses}`, params);
    return JSON.parse(row?.json ?? 'null') as T;
  }

  return {
    sizeUp: () =>
      selectJson(
        `json_object('records', ${ALL_ROWS}, 'photos', count(*))`,
        'FROM sync_photos WHERE uses > 0',
      ),

    firstLoggedAt: () =>
      selectJson(
        'json_quote(min(createdAt))',
        `FROM (${firstStored('items')} UNION ALL ${firstStored('journal')})`,
      ),

    page(kind, after, limit) {
      const { table } = LAYOUTS[kind];
      return selectJson(
        `json_object('records', json_group_array(${recordJson(kind)}), 'last', coalesce(max(seq), 0))`,
        `FROM (SELECT * FROM ${table} WHERE seq > ? ORDER BY seq LIMIT ?) AS ${table}`,
        [after, limit],
      );
    },

    async makeRoomFor(records) {
      // The size is in kilobytes when it is negative, as the app and SQLite's default both set it.
      usualCache ??= (await sql.query<{ cache_size: number }>('PRAGMA cache_size'))[0]!.cache_size;
      const cache = usualCache - Math.ceil(records * CACHE_KB_PER_RECORD);
      await sql.script(`PRAGMA cache_size = ${cache}`);
    },

    mark: () =>
      selectJson(
        `json_object('lastItem', coalesce(max(seq), 0),
          'lastDeletion', (SELECT coalesce(max(position), 0) FROM deletion_log))`,
        'FROM items',
      ),

    thingsSince: ({ lastItem, lastDeletion }) =>
      selectJson(
        'json_quote(coalesce(sum(quantity), 0))',
        `FROM (SELECT quantity FROM items WHERE +deleted = 0 AND seq > ?
         UNION ALL SELECT quantity FROM items WHERE +deleted = 0 AND seq IN (
           SELECT seq FROM deletion_log WHERE position > ? AND seq <= ?
           GROUP BY seq HAVING count(*) % 2 = 1))`,
        [lastItem, lastDeletion, lastItem],
      ),

    itemPositions: () =>
      selectJson(
        'json_group_array(seq)',
        'FROM (SELECT seq FROM items WHERE deleted = 0 ORDER BY day, removedAt, seq)',
      ),

    itemsAt: (positions) =>
      selectJson(
        `json_group_array(${recordJson('item')})`,
        'FROM json_each(?) AS wanted CROSS JOIN items ON seq = wanted.value WHERE deleted = 0',
        [JSON.stringify(positions)],
      ),
  };
}
