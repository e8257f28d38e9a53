import type { PhotoQueries } from '../../types/queries/photos';
import type { Sql } from '../sql';

export const photoQueries = (sql: Sql): PhotoQueries => ({
  async unused(names, deletedSince) {
    const rows = await sql.query<{ name: string }>(
      `WITH holders AS MATERIALIZED (
         SELECT beforePhoto, afterPhoto FROM items
         WHERE (beforePhoto IS NOT NULL OR afterPhoto IS NOT NULL) AND deleted = 1
           AND (SELECT deletedAt FROM deleted_items WHERE seq = items.seq) >= ?
       )
       SELECT value AS name FROM json_each(?)
       EXCEPT SELECT name FROM sync_photos WHERE uses > 0
       EXCEPT SELECT name FROM journal_kept_photos
       EXCEPT SELECT beforePhoto FROM holders EXCEPT SELECT afterPhoto FROM holders`,
      [deletedSince, JSON.stringify(names)],
    );
    return rows.map(({ name }) => name);
  },
});
