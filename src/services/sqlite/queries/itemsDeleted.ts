import type { Item } from '@/domain/records';
import type { ItemQueries } from '../../types/queries/items';
import type { Sql } from '../sql';
import { LOOK } from './itemClusters';
import { recordJson } from './records';

const DELETED = 'items INDEXED BY items_by_deletion WHERE deleted = 1 AND createdAt <> 0';

export const deletedItemQueries = (
  sql: Sql,
): Pick<ItemQueries, 'deleted' | 'anyDeleted' | 'expired'> => ({
  async deleted(since, count) {
    const rows = await sql.query<{ record: string; ids: string }>(
      `SELECT ${recordJson('item')} AS record, ids FROM (
         SELECT max(seq) AS last, updatedAt AS deletedAt, json_group_array(id) AS ids
         FROM ${DELETED} AND updatedAt >= ?
         GROUP BY updatedAt, day, ifnull(${LOOK}, seq) ORDER BY deletedAt DESC, last DESC LIMIT ?
       ) CROSS JOIN items ON seq = last ORDER BY deletedAt DESC, last DESC`,
      [since, count],
    );
    return rows.map(({ record, ids }) => ({
      item: JSON.parse(record) as Item,
      ids: JSON.parse(ids) as string[],
    }));
  },

  anyDeleted: async (since) =>
    (await sql.query(`SELECT 1 FROM ${DELETED} AND updatedAt >= ? LIMIT 1`, [since])).length > 0,

  async expired(before, count) {
    const rows = await sql.query<{ id: string }>(
      `SELECT id FROM ${DELETED} AND updatedAt < ?
       AND coalesce(name, note, beforePhoto, afterPhoto) IS NOT NULL LIMIT ?`,
      [before, count],
    );
    return rows.map(({ id }) => id);
  },
});
