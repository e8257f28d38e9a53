import { GAME_DAYS } from '@/domain/challenges/game';
import { RULES, RUN_TYPES } from '@/domain/challenges/rules';
import { SPRINT_SECONDS } from '@/domain/challenges/sprint';
import { addDays, LAST_DAY } from '@/domain/days';
import type { Run } from '@/domain/records';
import type { RunQueries } from '../../types/queries/runs';
import { IN_LIST, type Sql, type SqlValue } from '../sql';
import { recordJson, selectRecords } from './records';

/** Time zones span 26 hours, so an item logged after a start can be dated two days before it. */
const ZONE_SPAN_DAYS = 2;

const linkedTo = (id: string) => `coalesce((SELECT total FROM run_totals WHERE runId = ${id}), 0)`;

const CLOSED = 'deleted = 0 AND closedAt IS NOT NULL AND result IS NOT NULL';

/** Another device's sprint that was merged into an earlier one. The index has this same test. */
const isDuplicate = (run: string) =>
  `${run}.deleted = 0 AND ${run}.type = 'sprint' AND ${run}.closedAt IS NOT NULL AND ${run}.result IS NULL`;

const beganWithin = (run: string, sprint: string) =>
  `${run}.startedAt >= ${sprint}.startedAt AND ${run}.startedAt < ${sprint}.endsAt`;

/** A closed sprint's items, with those of its duplicates. */
const SPRINT_COUNT = `${linkedTo('runs.id')} + (
  SELECT coalesce(sum(${linkedTo('twin.id')}), 0) FROM runs twin
  WHERE ${isDuplicate('twin')} AND ${beganWithin('twin', 'runs')})`;

/** Names the run that a best is compared with, and so leaves out. */
const OWN = 'own (id) AS (SELECT ?)';
const OWN_ID = '(SELECT id FROM own)';

const OTHER_SPRINT = `runs.deleted = 0 AND +runs.type = 'sprint' AND runs.state = 'completed' AND runs.id <> ${OWN_ID}`;

/** The largest total, found by its index, or else one of the few sprints that have duplicates. */
const BEST_SPRINT = `max(
  coalesce((SELECT total FROM run_totals CROSS JOIN runs ON runs.id = runId
            WHERE ${OTHER_SPRINT} ORDER BY total DESC LIMIT 1), 0),
  coalesce((SELECT max(${SPRINT_COUNT}) FROM runs later INDEXED BY runs_duplicates CROSS JOIN runs
            ON ${beganWithin('later', 'runs')} AND runs.startedAt > later.startedAt - ${SPRINT_SECONDS * 1000}
            WHERE ${isDuplicate('later')} AND ${OTHER_SPRINT}), 0))`;

const CAN_BE_BEST = {
  completed: `state = 'completed'`,
  lastDayMet: `completedDays ->> '$[#-1]' = ${GAME_DAYS}`,
  none: 'false',
};

const bestStored = (type: Run['type']) =>
  `coalesce((SELECT result FROM runs WHERE ${CLOSED} AND type = '${type}' AND id <> ${OWN_ID}
             AND ${CAN_BE_BEST[RULES[type].best]} ORDER BY result DESC LIMIT 1), 0)`;

const BESTS = RUN_TYPES.map(
  (type) => `${type === 'sprint' ? BEST_SPRINT : bestStored(type)} AS ${type}`,
);

export function runQueries(sql: Sql): RunQueries {
  const onlyRow = async <Row>(statement: string, params?: SqlValue[]) =>
    (await sql.query<Row>(statement, params))[0] as Row;

  async function selectClosed(clauses: string, params: SqlValue[]) {
    const rows = await sql.query<{ record: string; count: number }>(
      `SELECT ${recordJson('run')} AS record, iif(type = 'sprint', ${SPRINT_COUNT}, result) AS count
       FROM runs WHERE ${CLOSED} AND ${clauses}`,
      params,
    );
    return rows.map(({ record, count }) => ({ ...(JSON.parse(record) as Run), result: count }));
  }

  return {
    async open(now) {
      const runs = await selectRecords(
        sql,
        'run',
        `WHERE seq IN (SELECT seq FROM runs WHERE deleted = 0 AND closedAt IS NULL UNION ALL
                       SELECT seq FROM runs WHERE deleted = 0 AND closedAt > ? AND +startedAt <= ?)`,
        [now, now],
      );
      return runs.sort((a, b) => a.startedAt - b.startedAt || (a.id < b.id ? -1 : 1));
    },

    closed: async (id) => (await selectClosed('id = ?', [id]))[0] ?? null,

    past: (after, count, type) =>
      selectClosed(
        `${type ? 'type = ? AND' : ''} (startedAt, id) < (?, ?)
         ORDER BY startedAt DESC, id DESC LIMIT ?`,
        [
          ...(type ? [type] : []),
          after?.startedAt ?? Number.MAX_SAFE_INTEGER,
          after?.id ?? '',
          count,
        ],
      ),

    sprintCounts: (id) =>
      onlyRow(`WITH ${OWN} SELECT ${linkedTo(OWN_ID)} AS count, ${BEST_SPRINT} AS best`, [id]),

    sprintShares: ({ id, startedAt, endsAt, closedAt }) =>
      sql.query(
        `SELECT id, ${linkedTo('runs.id')} AS count FROM runs
         WHERE deleted = 0 AND startedAt >= ? AND startedAt < ? AND type = 'sprint'
         AND (id = ? OR (result IS NULL AND (closedAt IS NULL) = (? IS NULL)))
         AND count > 0 ORDER BY startedAt, id`,
        [startedAt, endsAt, id, closedAt],
      ),

    linkedItems: (id, limit) =>
      sql.query(
        `SELECT quantity, categoryId FROM items WHERE deleted = 0 AND challengeRunId = ?
         ORDER BY seq LIMIT ?`,
        [id, limit],
      ),

    firstItemsOn: (dates) =>
      sql.query(
        `SELECT day, quantity, categoryId FROM json_each(?) CROSS JOIN items ON seq IN (
           SELECT seq FROM items WHERE deleted = 0 AND day = value ORDER BY removedAt LIMIT ${GAME_DAYS})
         ORDER BY removedAt, seq`,
        [JSON.stringify(dates)],
      ),

    async attackCount({ startedAt, startDay, endDay }, categoryIds) {
      const { count } = await onlyRow<{ count: number }>(
        `SELECT coalesce(sum(quantity), 0) AS count FROM items
         WHERE deleted = 0 AND categoryId ${IN_LIST} AND day BETWEEN ? AND ?
         AND (removedAt >= ? OR (day >= ? AND createdAt >= ?))`,
        [
          JSON.stringify(categoryIds),
          addDays(startDay, -ZONE_SPAN_DAYS),
          endDay ?? LAST_DAY,
          startedAt,
          startDay,
          startedAt,
        ],
      );
      return count;
    },

    bests: (exceptId = '') => onlyRow(`WITH ${OWN} SELECT ${BESTS.join(', ')}`, [exceptId]),

    ofEvent: (eventId) =>
      selectRecords(sql, 'run', `WHERE deleted = 0 AND type = 'seasonal' AND eventId = ?`, [
        eventId,
      ]),
  };
}
