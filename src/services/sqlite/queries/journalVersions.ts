import type { Version } from '@/domain/journal/versions';
import type { DeletedEntry, VersionQueries } from '../../types/queries/journalVersions';
import { IN_LIST, type Sql, type SqlValue } from '../sql';

const CONTENT = "'day', day, 'mood', mood, 'text', text, 'photos', json(photos)";
const VERSION = `${CONTENT}, 'seq', seq, 'keptAt', keptAt, 'reason', reason`;
const DELETED = `${CONTENT}, 'id', entryId, 'deletedAt', keptAt, 'textSeen', json(textSeen)`;
const OF_DELETED = `entryId IN (SELECT id FROM journal WHERE deleted = 1 AND id ${IN_LIST})`;

export function versionQueries(sql: Sql): VersionQueries {
  async function select<T>(fields: string, clauses: string, params: SqlValue[]) {
    const rows = await sql.query<{ json: string }>(
      `SELECT json_object(${fields}) AS json FROM journal_versions WHERE ${clauses}`,
      params,
    );
    return rows.map(({ json }) => JSON.parse(json) as T);
  }

  return {
    versions: (id, since, count = -1) =>
      select<Version>(VERSION, 'entryId = ? AND keptAt >= ? ORDER BY seq DESC LIMIT ?', [
        id,
        since,
        count,
      ]),

    async keepVersion(id, { reason, keptAt, day, mood, photos, text }) {
      await sql.query(
        `INSERT INTO journal_versions (entryId, reason, keptAt, day, mood, photos, text)
         VALUES (?, ?, ?, ?, ?, ?, ?)`,
        [id, reason, keptAt, day, mood, JSON.stringify(photos), text],
      );
    },

    async dropVersion(seq) {
      await sql.query('DELETE FROM journal_versions WHERE seq = ?', [seq]);
    },

    deleted: (since, count) =>
      select<DeletedEntry>(
        DELETED,
        "reason = 'deleted' AND keptAt >= ? ORDER BY keptAt DESC, seq DESC LIMIT ?",
        [since, count],
      ),

    deletedAmong: (ids) =>
      select<DeletedEntry>(DELETED, `+reason = 'deleted' AND entryId ${IN_LIST}`, [
        JSON.stringify(ids),
      ]),

    async forget(ids) {
      const rows = await sql.query<{ photos: string }>(
        `DELETE FROM journal_versions WHERE ${OF_DELETED} RETURNING photos`,
        [JSON.stringify(ids)],
      );
      return [...new Set(rows.flatMap(({ photos }) => JSON.parse(photos) as string[]))];
    },

    async expire(before) {
      await sql.query('DELETE FROM journal_versions WHERE keptAt < ?', [before]);
    },

    async editCounts(ids) {
      const rows = await sql.query<{ entryId: string; editCount: number }>(
        `SELECT entryId, editCount FROM journal_edits WHERE entryId ${IN_LIST}`,
        [JSON.stringify(ids)],
      );
      return Object.fromEntries(rows.map(({ entryId, editCount }) => [entryId, editCount]));
    },

    async saveEditCount(id, editCount) {
      await sql.query(
        `INSERT INTO journal_edits VALUES (?, ?)
         ON CONFLICT (entryId) DO UPDATE SET editCount = max(editCount, excluded.editCount)`,
        [id, editCount],
      );
    },
  };
}
