import type { Day } from '@/domain/days';
import { monthEnd } from '@/domain/insights/periods';
import type { CategoryTotal } from '@/domain/insights/shares';
import type { Streak } from '@/domain/progress/streak';
import type { Stretch } from '@/domain/progress/wall';
import type { Activity, Position, Square, TotalQueries } from '../../types/queries/totals';
import type { Sql } from '../sql';
import { selectRecords } from './records';

/** Each month's sums by category. Items are read only for a month that lies partly outside. */
function monthSums(from: Day, to: Day): [text: string, params: string[]] {
  const [first, last] = [from.slice(0, 7), to.slice(0, 7)];
  const cutFirst = from.slice(8) > '01' ? first : '';
  const cutLast = to && !to.endsWith('-31') && to < monthEnd(to) ? last : '';
  const partOf = `SELECT substr(day, 1, 7), coalesce(categoryId, ''), sum(quantity)
    FROM items INDEXED BY items_by_date
    WHERE deleted = 0 AND day BETWEEN max(?, ? || '-01') AND min(?, ? || '-31') GROUP BY 1, 2`;
  return [
    `SELECT month, categoryId AS category, total FROM month_totals
     WHERE month BETWEEN ? AND ? AND month NOT IN (?, ?) UNION ${partOf} UNION ${partOf}`,
    [first, last, cutFirst, cutLast, ...[cutFirst, cutLast].flatMap((cut) => [from, cut, to, cut])],
  ];
}

export const totalQueries = (sql: Sql): TotalQueries => ({
  async overall(today) {
    const [row] = await sql.query<{ total: number | null; start: Day | null; end: Day | null }>(
      `SELECT (SELECT sum(total) FROM outcome_totals) AS total,
              (SELECT max(day) FROM streak_starts WHERE day <= ?) AS start,
              (SELECT max(day) FROM day_totals WHERE day <= ?) AS "end"`,
      [today, today],
    );
    return {
      total: row?.total ?? 0,
      streak: row?.start && row.end ? { start: row.start, end: row.end } : null,
    };
  },

  async byDay(from, to) {
    const rows = await sql.query<{ day: Day; total: number }>(
      'SELECT day, total FROM day_totals WHERE day BETWEEN ? AND ?',
      [from, to],
    );
    return Object.fromEntries(rows.map(({ day, total }) => [day, total]));
  },

  async between(from, to) {
    const [row] = await sql.query<{ total: number | null }>(
      'SELECT sum(total) AS total FROM day_totals WHERE day BETWEEN ? AND ?',
      [from, to],
    );
    return row?.total ?? 0;
  },

  async activity(from, to) {
    const [row] = await sql.query<Activity>(
      `SELECT ifnull(sum(total), 0) AS total, count(*) AS days, min(day) AS "first", max(day) AS "last"
       FROM day_totals WHERE day BETWEEN ? AND ?`,
      [from, to],
    );
    return row as Activity;
  },

  async rehomed(from, to) {
    const [row] = await sql.query<{ total: number | null }>(
      `SELECT sum(quantity) AS total FROM items INDEXED BY items_by_date
       WHERE deleted = 0 AND day BETWEEN ? AND ? AND outcome IN ('donated', 'sold')`,
      [from, to],
    );
    return row?.total ?? 0;
  },

  latestItems: (count) =>
    selectRecords(
      sql,
      'item',
      'WHERE deleted = 0 ORDER BY day DESC, removedAt DESC, seq DESC LIMIT ?',
      [count],
    ),

  async bests() {
    const [row] = await sql.query<Streak & { day: Day; total: number }>(
      `SELECT * FROM (
         SELECT start, (SELECT max(day) FROM day_totals WHERE day < next) AS "end"
         FROM (SELECT day AS start, lead(day, 1, 'never') OVER (ORDER BY day) AS next FROM streak_starts)
         ORDER BY julianday("end") - julianday(start) DESC, start DESC LIMIT 1
       ), (SELECT day, total FROM day_totals ORDER BY total DESC, day LIMIT 1)`,
    );
    if (!row) return { streak: null, day: null };
    const { day, total, ...streak } = row;
    return { streak, day: { day, total } };
  },

  // Finds the month first, so that only a few dozen sums are added up however long history is.
  positions: (nths) =>
    sql.query<Position>(
      `WITH months AS MATERIALIZED (
         SELECT substr(day, 1, 7) AS month, sum(total) AS total,
                sum(sum(total)) OVER (ORDER BY substr(day, 1, 7)) AS through
         FROM day_totals GROUP BY 1
       ), days AS (
         SELECT value AS nth, day, d.total,
                through - m.total + sum(d.total) OVER (PARTITION BY value ORDER BY day) AS through
         FROM json_each(?)
         CROSS JOIN months m ON value > through - m.total AND value <= through
         CROSS JOIN day_totals d ON day BETWEEN month || '-01' AND month || '-31'
       )
       SELECT nth, day, through - total AS "before" FROM days
       WHERE nth > through - total AND nth <= through ORDER BY nth`,
      [JSON.stringify(nths)],
    ),

  squaresFrom: (day, skip, count) =>
    sql.query<Square>(
      `SELECT * FROM (
         SELECT id, quantity, categoryId, day,
                sum(quantity) OVER (ORDER BY day, removedAt, seq) - quantity AS "before"
         FROM (SELECT id, quantity, categoryId, day, removedAt, seq FROM items
               WHERE deleted = 0 AND day >= ?
               ORDER BY day, removedAt, seq LIMIT ?)
       ) WHERE "before" + quantity > ? AND "before" < ? ORDER BY "before"`,
      [day, skip + count, skip, skip + count],
    ),

  byMonthAndCategory(from, to) {
    const [sums, params] = monthSums(from, to);
    return sql.query<Stretch>(
      `SELECT nullif(category, '') AS categoryId, total AS quantity FROM (${sums}) ORDER BY month, category`,
      params,
    );
  },

  byCategoryBetween(from, to) {
    const [sums, params] = monthSums(from, to);
    return sql.query<CategoryTotal>(
      `SELECT nullif(category, '') AS categoryId, sum(total) AS total FROM (${sums}) GROUP BY category`,
      params,
    );
  },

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
