import type { Day } from '@/domain/days';
import type { CategoryTotal } from '@/domain/insights/shares';
import type { InsightQueries } from '../../types/queries/insights';
import type { Sql } from '../sql';

export const insightQueries = (sql: Sql): InsightQueries => ({
  async byOutcome() {
    const rows = await sql.query<{ outcome: string; total: number }>(
      'SELECT outcome, total FROM outcome_totals',
    );
    return Object.fromEntries(rows.map(({ outcome, total }) => [outcome, total]));
  },

  byCategory: () =>
    sql.query<CategoryTotal>(
      "SELECT nullif(categoryId, '') AS categoryId, total FROM category_totals",
    ),

  async span() {
    const [row] = await sql.query<{ first: Day | null; last: Day | null }>(
      `SELECT (SELECT min(day) FROM day_totals) AS "first",
              (SELECT max(day) FROM day_totals) AS "last"`,
    );
    return row?.first && row.last ? { first: row.first, last: row.last } : null;
  },
});
