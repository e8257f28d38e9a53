import type { DeletionClock } from '@/domain/recentlyDeleted';
import type { Item } from '@/domain/records';
import type { DeletedItemQueries } from '../../types/queries/items';
import { IS_PERSONAL } from '../layouts';
import type { Sql } from '../sql';
import { FOLD_KEY } from './itemClusters';
import { recordJson } from './records';

const DELETED = 'deleted_items CROSS JOIN items USING (seq)';
const LAST_FIRST = 'ORDER BY deletedAt DESC, updatedAt DESC, last DESC';

/** Later than any moment, so that a deletion stays listed until it is given its time. */
const UNDATED = 8.64e15;

export const deletedItemQueries = (sql: Sql): DeletedItemQueries => ({
  async deleted(since, count) {
    const rows = await sql.query<{ record: string; ids: string; deletedAt: number }>(
      `SELECT ${recordJson('item')} AS record, ids, deletedAt FROM (
         SELECT max(seq) AS last, deletedAt, json_group_array(id) AS ids
         FROM ${DELETED} WHERE deletedAt >= ?
         GROUP BY deletedAt, updatedAt, day, ifnull(${FOLD_KEY}, seq) ${LAST_FIRST} LIMIT ?
       ) CROSS JOIN items ON seq = last ${LAST_FIRST}`,
      [since, count],
    );
    return rows.map(({ record, ids, deletedAt }) => ({
      item: JSON.parse(record) as Item,
      ids: JSON.parse(ids) as string[],
      deletedAt,
    }));
  },

  anyDeleted: async (since) =>
    (await sql.query('SELECT 1 FROM deleted_items WHERE deletedAt >= ? LIMIT 1', [since])).length >
    0,

  async expired(before, count) {
    const rows = await sql.query<{ id: string }>(
      `SELECT id FROM ${DELETED} WHERE deletedAt < ?
       AND ${IS_PERSONAL} LIMIT ?`,
      [before, count],
    );
    return rows.map(({ id }) => id);
  },

  async deletionClock() {
    const [row] = await sql.query<DeletionClock>('SELECT latest, behindSince FROM deletion_clock');
    return row!;
  },

  async setDeletionClock({ latest, behindSince }) {
    const values = [latest, behindSince, behindSince === null ? latest : UNDATED];
    await sql.query('UPDATE deletion_clock SET latest = ?, behindSince = ?, earliest = ?', values);
    if (behindSince !== null) return;
    await sql.query('UPDATE deleted_items SET deletedAt = ? WHERE deletedAt > ?', [latest, latest]);
    await sql.query(
      "UPDATE journal_versions SET keptAt = ? WHERE reason = 'deleted' AND keptAt > ?",
      [latest, latest],
    );
  },
});
