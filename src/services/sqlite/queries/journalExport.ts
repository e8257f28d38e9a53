import type { JournalExportQueries, OutlinedEntry } from '../../types/queries/journalExport';
import type { Sql } from '../sql';

export const journalExportQueries = (sql: Sql): JournalExportQueries => ({
  async outline(from, to) {
    const [row] = await sql.query<{ json: string }>(
      `SELECT json_group_array(json_object(
         'id', id, 'day', day, 'createdAt', createdAt, 'photos', photos, 'dayPhotos', (
           SELECT count(beforePhoto) + count(afterPhoto) FROM items INDEXED BY items_pictured_by_date
           WHERE deleted = 0 AND coalesce(beforePhoto, afterPhoto) IS NOT NULL AND day = entry.day
         ))) AS json
       FROM (SELECT id, day, createdAt, coalesce(json_array_length(extra, '$.photos'), 0) AS photos
             FROM journal WHERE deleted = 0 AND day BETWEEN ? AND ? ORDER BY day, createdAt, seq) AS entry`,
      [from, to],
    );
    return JSON.parse(row?.json ?? '[]') as OutlinedEntry[];
  },
});
