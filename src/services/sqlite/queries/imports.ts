import type { ImportBatch, ImportQueries, PastImport } from '../../types/queries/imports';
import { IN_LIST, type Sql } from '../sql';
import { selectRecords } from './records';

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

  async addBatch(id, { kind, things, log }) {
    await sql.query(
      'INSERT INTO import_batches (importId, kind, things, log) VALUES (?, ?, ?, ?)',
      [id, kind, things, JSON.stringify(log)],
    );
    await sql.query('UPDATE imports SET things = things + ? WHERE id = ?', [things, id]);
  },

  async takeBatch(id) {
    const [row] = await sql.query<Omit<ImportBatch, 'log'> & { log: string }>(
      `DELETE FROM import_batches WHERE seq = (SELECT max(seq) FROM import_batches WHERE importId = ?)
       RETURNING kind, things, log`,
      [id],
    );
    if (!row) return undefined;
    await sql.query('UPDATE imports SET things = things - ? WHERE id = ?', [row.things, id]);
    return { ...row, log: JSON.parse(row.log) as ImportBatch['log'] };
  },

  async forget(id) {
    await sql.query('DELETE FROM imports WHERE id = ?', [id]);
  },

  // By the day in the id, which outlasts an edit, and by the stored day. 1.1.0 put no day in the id
  // of a row that had none.
  importedOn: (days) =>
    selectRecords(
      sql,
      'item',
      `WHERE seq IN (
         SELECT seq FROM (SELECT 'import-' || replace(value, '-', '') AS stem FROM json_each(?))
           CROSS JOIN items ON items.id > stem || '-' AND items.id < stem || '.'
         UNION ALL SELECT seq FROM items WHERE deleted = 0 AND day ${IN_LIST} AND +id GLOB 'import-*'
         UNION ALL SELECT seq FROM items WHERE id GLOB 'import--*' AND +deleted AND +day ${IN_LIST})`,
      Array<string>(3).fill(JSON.stringify(days)),
    ),

  async unused(kind, ids) {
    const rows = await sql.query<{ value: string }>(
      `SELECT value FROM json_each(?) WHERE NOT EXISTS (${USES[kind]})`,
      [JSON.stringify(ids)],
    );
    return rows.map(({ value }) => value);
  },
});
