import { RECORD_KINDS } from '@/domain/records';
import type { Backlog, SetAside, SyncLink, SyncQueries } from '../../types/queries/sync';
import { LAYOUTS } from '../layouts';
import { IN_LIST, type Sql } from '../sql';
import { selectRecords } from './records';

const TABLES = RECORD_KINDS.map((kind) => LAYOUTS[kind].table);

/** Worded as the partial indexes are, so that SQLite uses them. */
const OPEN_PHOTOS = 'sync_photos WHERE uses > 0 AND checked + inCloud < 2';
const UNUSED = 'uses = 0 AND inCloud = 1';

/** A field that only a newer release knows may name a photo too. This reads every row. */
const PHOTOS_IN_ANY_FIELD = TABLES.map(
  (table) =>
    `SELECT atom FROM ${table}, json_tree(extra)
     WHERE deleted = 0 AND extra LIKE '%.jpg"%' AND atom LIKE '%.jpg'`,
).join(' UNION ALL ');

const count = (rows: string) => `(SELECT count(*) FROM ${rows})`;
const PENDING = [
  ...TABLES.map((table) => `${table} WHERE unsent = 1`),
  `${OPEN_PHOTOS} AND checked = 0`,
];

export const syncQueries = (sql: Sql): SyncQueries => ({
  async link() {
    const [row] = await sql.query<SyncLink>('SELECT * FROM sync_link');
    return { account: null, copyId: null, cursor: null, ...row, erased: Boolean(row?.erased) };
  },

  async saveLink(changes) {
    const fields = Object.keys(changes).map((field) => `${field} = ?`);
    await sql.query(
      `UPDATE sync_link SET ${fields.join(', ')}`,
      Object.values(changes).map((value) => (typeof value === 'boolean' ? Number(value) : value)),
    );
  },

  async backlog() {
    const [row] = await sql.query<Backlog>(
      `SELECT ${PENDING.map(count).join(' + ')} AS pending,
        ${count("sync_aside WHERE reason = 'newer'")} AS newer,
        ${count("sync_aside WHERE reason = 'invalid'")} AS invalid`,
    );
    return row as Backlog;
  },

  unsent: (kind, after, limit) =>
    sql.query(
      `SELECT id, seq FROM ${LAYOUTS[kind].table} WHERE unsent = 1 AND seq > ? ORDER BY seq LIMIT ?`,
      [after, limit],
    ),

  // The plus keeps SQLite off the index of unsent rows, which holds them all on a first sync.
  unsentAmong: (kind, ids) =>
    selectRecords(sql, kind, `WHERE +unsent = 1 AND id ${IN_LIST}`, [JSON.stringify(ids)]),

  async mark(kind, ids, mark) {
    if (ids.length === 0) return;
    const unsent = Number(mark === 'unsent');
    await sql.query(
      `UPDATE ${LAYOUTS[kind].table} SET unsent = ? WHERE unsent <> ? AND id ${IN_LIST}`,
      [unsent, unsent, JSON.stringify(ids)],
    );
  },

  async queueEverything() {
    for (const table of TABLES) {
      const edited = table === LAYOUTS.category.table ? 'AND updatedAt > 0' : '';
      await sql.query(`UPDATE ${table} SET unsent = 1 WHERE unsent = 0 ${edited}`);
    }
  },

  setAside: (after, limit) =>
    sql.query<SetAside>('SELECT * FROM sync_aside WHERE key > ? ORDER BY key LIMIT ?', [
      after,
      limit,
    ]),

  async putAside(entries) {
    if (entries.length === 0) return;
    await sql.query(
      `INSERT OR REPLACE INTO sync_aside
       SELECT value ->> 'key', value ->> 'reason', value ->> 'payload' FROM json_each(?)`,
      [JSON.stringify(entries)],
    );
  },

  async dropAside(keys) {
    if (keys === 'all') await sql.query('DELETE FROM sync_aside');
    else if (keys.length)
      await sql.query(`DELETE FROM sync_aside WHERE key ${IN_LIST}`, [JSON.stringify(keys)]);
  },

  async photosToCheck(after, limit) {
    const rows = await sql.query<{ name: string; inCloud: number }>(
      `SELECT name, inCloud FROM ${OPEN_PHOTOS} AND name > ? ORDER BY name LIMIT ?`,
      [after, limit],
    );
    return rows.map(({ name, inCloud }) => ({ name, inCloud: inCloud === 1 }));
  },

  async notePhotos(names, inCloud) {
    const flag = Number(inCloud);
    const note = `SET inCloud = ${flag}, checked = 0, unusedSince = NULL WHERE inCloud <> ${flag}`;
    if (names === 'all') await sql.query(`UPDATE sync_photos ${note}`);
    else if (names.length)
      await sql.query(
        `INSERT INTO sync_photos (name, inCloud) SELECT value, ${flag} FROM json_each(?) WHERE true
         ON CONFLICT (name) DO UPDATE ${note}`,
        [JSON.stringify(names)],
      );
  },

  async photoChecked({ name, inCloud }) {
    await sql.query('UPDATE sync_photos SET checked = 1, inCloud = ? WHERE name = ?', [
      Number(inCloud),
      name,
    ]);
  },

  async unusedPhotos(now, ageMs, limit) {
    await sql.query(
      `UPDATE sync_photos SET unusedSince = ? WHERE ${UNUSED} AND unusedSince IS NULL`,
      [now],
    );
    const due = `${UNUSED} AND unusedSince <= ?`;
    const select = () =>
      sql.query<{ name: string }>(`SELECT name FROM sync_photos WHERE ${due} LIMIT ?`, [
        now - ageMs,
        limit,
      ]);
    if ((await select()).length === 0) return [];
    await sql.query(
      `UPDATE sync_photos SET unusedSince = ? WHERE ${due} AND name IN (${PHOTOS_IN_ANY_FIELD})`,
      [now, now - ageMs],
    );
    return (await select()).map(({ name }) => name);
  },

  async expirePhotos(names) {
    await sql.query(`UPDATE sync_photos SET unusedSince = 0 WHERE ${UNUSED} AND name ${IN_LIST}`, [
      JSON.stringify(names),
    ]);
  },
});
