import { foldForSearch } from '@/domain/text';
import type { Sql } from '../sql';

const BATCH = 2000;

/** Brings stored search text up to this release's folding, which SQL alone cannot do. */
export async function refoldSearch(sql: Sql) {
  for (const table of ['items', 'journal']) {
    for (let after: number | undefined = 0; after !== undefined;) {
      // Text of only these characters folds to itself, so it is not even read.
      const rows: { seq: number; search: string }[] = await sql.query(
        `SELECT seq, search FROM ${table} WHERE seq > ? AND search GLOB ? ORDER BY seq LIMIT ?`,
        [after, '*[^a-z0-9 .,\n]*', BATCH],
      );
      await sql.query(
        `UPDATE ${table} SET search = folded.value ->> 1 FROM json_each(?) AS folded
         WHERE seq = folded.value ->> 0 AND search <> folded.value ->> 1`,
        [JSON.stringify(rows.map(({ seq, search }) => [seq, foldForSearch(search)]))],
      );
      after = rows[BATCH - 1]?.seq;
    }
  }
}
