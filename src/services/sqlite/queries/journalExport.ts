import type { JournalExportQueries, OutlinedEntry } from '../../types/queries/journalExport';
import type { Sql } from '../sql';

export const journalExportQueries = (sql: Sql): JournalExportQueries => ({
  async outline(from, to) {
    const [row] = await sql.query<{ json: string }>(
      `SELECT json_group_array(
         json_object('id', id, 'day', day, 'createdAt', createdAt, 'photos', photos)) AS json
       FROM (SELECT id, day, createdAt, coalesce(json_array_length(extra, '$.photos'), 0) AS photos
             FROM journal WHERE deleted = 0 AND day BETWEEN ? AND ? ORDER BY day, createdAt, seq)`,
      [from, to],
    );
    return JSON.parse(row?.json ?? '[]') as OutlinedEntry[];
  },
});
