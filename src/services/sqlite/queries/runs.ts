import { RULES, RUN_TYPES } from '@/domain/challenges/rules';
import { addDays } from '@/domain/days';
import type { RunQueries } from '../../types/queries/runs';
import { IN_LIST, type Sql, type SqlValue } from '../sql';
import { selectRecords } from './records';

/** Time zones span 26 hours, so an item logged after a start can be dated two days before it. */
const ZONE_SPAN_DAYS = 2;

const highest = (condition: string) =>
  `coalesce((SELECT result FROM runs WHERE deleted = 0 AND result IS NOT NULL AND ${condition}
             ORDER BY result DESC LIMIT 1), 0)`;

const CAN_BE_BEST = { completed: `state = 'completed'`, any: 'true', none: 'false' };

const BESTS = RUN_TYPES.map(
  (type) => `${highest(`type = '${type}' AND ${CAN_BE_BEST[RULES[type].best]}`)} AS ${type}`,
);

const linkedTo = (id: string) =>
  `(SELECT coalesce(sum(quantity), 0) FROM items WHERE deleted = 0 AND challengeRunId = ${id})`;

export function runQueries(sql: Sql): RunQueries {
  const onlyRow = async <Row>(statement: string, params?: SqlValue[]) =>
    (await sql.query<Row>(statement, params))[0] as Row;

  return {
    open: () =>
      selectRecords(sql, 'run', 'WHERE deleted = 0 AND closedAt IS NULL ORDER BY startedAt, id'),

    past: (after, count) =>
      selectRecords(
        sql,
        'run',
        `WHERE deleted = 0 AND closedAt IS NOT NULL AND result IS NOT NULL
         AND (startedAt, id) < (?, ?) ORDER BY startedAt DESC, id DESC LIMIT ?`,
        [after?.startedAt ?? Number.MAX_SAFE_INTEGER, after?.id ?? '', count],
      ),

    sprintCounts: (id) =>
      onlyRow(
        `SELECT ${linkedTo('?')} AS count,
                ${highest(`type = 'sprint' AND state = 'completed' AND startedAt < (SELECT startedAt FROM runs WHERE id = ?)`)} AS best`,
        [id, id],
      ),

    sprintShares: ({ id, startedAt, endsAt, closedAt }) =>
      sql.query(
        `SELECT id, ${linkedTo('runs.id')} AS count FROM runs
         WHERE deleted = 0 AND startedAt >= ? AND startedAt < ? AND type = 'sprint'
         AND (id = ? OR (result IS NULL AND (closedAt IS NULL) = (? IS NULL)))
         AND count > 0 ORDER BY startedAt, id`,
        [startedAt, endsAt, id, closedAt],
      ),

    async attackCount({ startedAt, startDay, endDay }, categoryIds) {
      const { count } = await onlyRow<{ count: number }>(
        `SELECT coalesce(sum(quantity), 0) AS count FROM items
         WHERE deleted = 0 AND categoryId ${IN_LIST} AND day BETWEEN ? AND ?
         AND (removedAt >= ? OR (day >= ? AND createdAt >= ?))`,
        [
          JSON.stringify(categoryIds),
          addDays(startDay, -ZONE_SPAN_DAYS),
          endDay ?? '9999-12-31',
          startedAt,
          startDay,
          startedAt,
        ],
      );
      return count;
    },

    bests: () => onlyRow(`SELECT ${BESTS.join(', ')}`),

    async hasCompleted(eventId) {
      const rows = await sql.query(
        `SELECT 1 FROM runs WHERE deleted = 0 AND type = 'seasonal' AND result IS NOT NULL
         AND eventId = ? AND state = 'completed' LIMIT 1`,
        [eventId],
      );
      return rows.length > 0;
    },
  };
}
