import { readFileSync } from 'node:fs';
import { nodeSql } from './nodeSql';

/** The database that 1.0.0 wrote, which holds 109 things, with so many more items. */
export function firstReleaseWith(items) {
  const sql = nodeSql(readFileSync('tests/fixtures/1.0.0/declutter.db'));
  sql.database.exec(`
    WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < ${items})
    INSERT INTO items
      (id, updatedAt, deleted, unsent, quantity, day, removedAt, createdAt, outcome, tagIds, name, search)
    SELECT 'old-' || i, 1767e9, 0, 1, 1, date('2025-12-29', -(i % 1000) || ' days'),
      1767e9 - i % 1000 * 864e5, 1767e9, 'donated', '[]', 'Thing ' || i, 'thing ' || i FROM n`);
  return sql;
}
