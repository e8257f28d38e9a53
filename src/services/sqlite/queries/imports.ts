import type { ImportBatch, ImportQueries, PastImport } from '../../types/queries/imports';
import { IN_LIST, type Sql } from '../sql';

const USES = {
  category: `SELECT 1 FROM items WHERE deleted = 0 AND categoryId = value
    UNION ALL SELECT 1 FROM runs WHERE deleted = 0 AND categoryId = value`,
  tag: 'SELECT 1 FROM item_tags WHERE tagId = value',
};

export const importQueries = (sql: Sql): ImportQueries => ({
  list: () => sql.query<PastImport>('SELECT * FROM imports ORDER BY id DESC'),

  async begin(fileName, now) {
    const unfinished = "SELECT max(id) AS id FROM imports WHERE fileName = ? AND state <> 'done'";
    const [row] = await sql.query<{ id: number }>(
      `INSERT INTO imports (id, fileName, importedAt, state) VALUES ((${unfinished}), ?, ?, 'importing')
       ON CONFLICT (id) DO UPDATE SET state = 'importing' RETURNING id`,
      [fileName, fileName, now],
    );
    return row!.id;
  },

  async setState(id, state) {
    await sql.query('UPDATE imports SET state = ? WHERE id = ?', [state, id]);
  },

  async addBatch(id, { kind, things, stamps }) {
    if (stamps.length === 0) return;
    await sql.query(
      'INSERT INTO import_batches (importId, kind, things, stamps) VALUES (?, ?, ?, ?)',
      [id, kind, things, JSON.stringify(stamps)],
    );
    await sql.query('UPDATE imports SET things = things + ? WHERE id = ?', [things, id]);
  },

  async takeBatch(id) {
    const [row] = await sql.query<Omit<ImportBatch, 'stamps'> & { stamps: string }>(
      `DELETE FROM import_batches WHERE seq = (SELECT max(seq) FROM import_batches WHERE importId = ?)
       RETURNING kind, things, stamps`,
      [id],
    );
    if (!row) return undefined;
    await sql.query('UPDATE imports SET things = things - ? WHERE id = ?', [row.things, id]);
    if (row.kind === 'startingCount') {
      await sql.query('DELETE FROM import_counted WHERE importId = ?', [id]);
    }
    return { ...row, stamps: JSON.parse(row.stamps) as ImportBatch['stamps'] };
  },

  async addCounted(id, rowIds) {
    await sql.query('INSERT OR REPLACE INTO import_counted SELECT value, ? FROM json_each(?)', [
      id,
      JSON.stringify(rowIds),
    ]);
  },

  async forget(id) {
    await sql.query('DELETE FROM imports WHERE id = ?', [id]);
  },

  async findItems(ids) {
    const list = JSON.stringify(ids);
    const [row] = await sql.query<{ found: string }>(
      `SELECT json_group_array(json_array(id, iif(deleted, 'deletedHere', 'alreadyHere'))) AS found
       FROM (SELECT id, deleted FROM items WHERE id ${IN_LIST} AND NOT (deleted AND createdAt = 0)
             UNION ALL SELECT entryId, 0 FROM import_counted WHERE entryId ${IN_LIST})`,
      [list, list],
    );
    return new Map(JSON.parse(row?.found ?? '[]') as []);
  },

  importedOn: (days) =>
    sql.query(
      `SELECT id, day, name FROM items WHERE deleted = 0 AND day ${IN_LIST} AND +id GLOB 'import-*'`,
      [JSON.stringify(days)],
    ),

  async unused(kind, ids) {
    const rows = await sql.query<{ value: string }>(
      `SELECT value FROM json_each(?) WHERE NOT EXISTS (${USES[kind]})`,
      [JSON.stringify(ids)],
    );
    return rows.map(({ value }) => value);
  },
});
