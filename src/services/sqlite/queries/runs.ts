import { GAME_DAYS } from '@/domain/challenges/gameCalendar';
import { SPRINT_SECONDS } from '@/domain/challenges/sprint';
import { addDays, earlierDay, LAST_DAY, type Day } from '@/domain/days';
import type { Item, Run } from '@/domain/records';
import type { RunQueries } from '../../types/queries/runs';
import { IN_LIST, type Sql, type SqlValue } from '../sql';
import type { Clause } from './clauses';
import { selectRecords } from './records';

/** Time zones span 26 hours, so an item logged after a start can be dated two days before it. */
const ZONE_SPAN_DAYS = 2;

const linkedTo = (id: string) => `coalesce((SELECT total FROM run_totals WHERE runId = ${id}), 0)`;

/** Another device's sprint that was merged into an earlier one. The index has this same test. */
const isDuplicate = (run: string) =>
  `${run}.deleted = 0 AND ${run}.type = 'sprint' AND ${run}.duplicate = 1`;

const beganWithin = (run: string, sprint: string) =>
  `${run}.startedAt >= ${sprint}.startedAt AND ${run}.startedAt < ${sprint}.endsAt`;

/** A sprint's items, with those of its closed duplicates. */
const SPRINT_COUNT = `${linkedTo('runs.id')} + (
  SELECT coalesce(sum(${linkedTo('twin.id')}), 0) FROM runs twin
  WHERE ${isDuplicate('twin')} AND ${beganWithin('twin', 'runs')})`;

const ASKS_OF_A_DAY = `type <> 'sprint' AND duplicate = 0`;

const FINISHED_BEFORE = `runs.deleted = 0 AND +runs.type = 'sprint' AND runs.duplicate = 0
  AND runs.closedAt >= runs.endsAt AND +runs.startedAt < ?`;

/** The largest total, found by its index, or else one of the few sprints that have duplicates. */
const BEST_SPRINT = `max(
  coalesce((SELECT total FROM run_totals CROSS JOIN runs ON runs.id = runId
            WHERE ${FINISHED_BEFORE} ORDER BY total DESC LIMIT 1), 0),
  coalesce((SELECT max(${SPRINT_COUNT}) FROM runs later INDEXED BY runs_duplicates CROSS JOIN runs
            ON ${beganWithin('later', 'runs')} AND runs.startedAt > later.startedAt - ${SPRINT_SECONDS * 1000}
            WHERE ${isDuplicate('later')} AND ${FINISHED_BEFORE}), 0))`;

/** An item entered later for the day of the closing counts, whatever time of day it was given. */
const beforeClosing = ({ closedAt, closedDay }: Run): Clause =>
  closedAt === null
    ? ['true']
    : ['(removedAt <= ? OR (day <= ? AND createdAt <> removedAt))', closedAt, closedDay];

/** The last date that can hold an item of a run. */
const lastDateOf = ({ closedDay }: Run, end: Day) =>
  closedDay ? earlierDay(end, addDays(closedDay, ZONE_SPAN_DAYS)) : end;

export function runQueries(sql: Sql): RunQueries {
  const count = async (statement: string, params: SqlValue[]) =>
    (await sql.query<{ count: number | null }>(statement, params))[0]?.count ?? 0;

  return {
    open: () =>
      selectRecords(
        sql,
        'run',
        'INDEXED BY runs_open WHERE deleted = 0 AND closedAt IS NULL ORDER BY startedAt, id',
      ),

    closed: (after, limit, type) =>
      selectRecords(
        sql,
        'run',
        `WHERE deleted = 0 AND closedAt IS NOT NULL AND duplicate = 0 AND ${type ? 'type = ? AND' : ''}
         (startedAt, id) < (?, ?) ORDER BY startedAt DESC, id DESC LIMIT ?`,
        [
          ...(type ? [type] : []),
          after?.startedAt ?? Number.MAX_SAFE_INTEGER,
          after?.id ?? '',
          limit,
        ],
      ),

    closedOn: (day) =>
      selectRecords(sql, 'run', `WHERE deleted = 0 AND closedDay = ? AND ${ASKS_OF_A_DAY}`, [day]),

    categories: () => selectRecords(sql, 'category', ''),

    sprintCount: (id) => count(`SELECT ${SPRINT_COUNT} AS count FROM runs WHERE id = ?`, [id]),

    bestSprint: (before) => count(`SELECT ${BEST_SPRINT} AS count`, [before, before]),

    sprintShares: ({ id, startedAt, endsAt, closedAt }) =>
      sql.query(
        `SELECT id, ${linkedTo('runs.id')} AS count FROM runs
         WHERE deleted = 0 AND startedAt >= ? AND startedAt < ? AND type = 'sprint'
         AND (id = ? OR duplicate = 1 OR coalesce(closedAt, ?) IS NULL)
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

    async lastItemBy(day) {
      const [item] = await sql.query<Pick<Item, 'day' | 'removedAt'>>(
        `SELECT day, removedAt FROM items WHERE deleted = 0 AND day <= ?
         ORDER BY day DESC, removedAt DESC LIMIT 1`,
        [day],
      );
      return item;
    },

    attackTotals(run, categoryIds) {
      const { startedAt, startDay, endDay } = run;
      const [inTime, ...closing] = beforeClosing(run);
      const days = [addDays(startDay, -ZONE_SPAN_DAYS), lastDateOf(run, endDay ?? LAST_DAY)];
      return sql.query(
        `SELECT day, sum(quantity) AS quantity FROM items
         WHERE deleted = 0 AND categoryId ${IN_LIST} AND day BETWEEN ? AND ?
         AND (removedAt >= ? OR (day >= ? AND createdAt >= ?)) AND ${inTime}
         GROUP BY categoryId, day`,
        [JSON.stringify(categoryIds), ...days, startedAt, startDay, startedAt, ...closing],
      );
    },

    // Only the days around a closing are summed from their items.
    async gameTotals(run, lastDate) {
      const [inTime, ...closing] = beforeClosing(run);
      const wholeUntil = run.closedDay ? addDays(run.closedDay, -ZONE_SPAN_DAYS) : LAST_DAY;
      const rows = await sql.query<{ day: Day; count: number }>(
        `SELECT day, iif(day <= ?, total, (
           SELECT coalesce(sum(quantity), 0) FROM items WHERE deleted = 0 AND day = d.day AND ${inTime}
         )) AS count FROM day_totals d WHERE day BETWEEN ? AND ?`,
        [wholeUntil, ...closing, run.startDay, lastDateOf(run, lastDate)],
      );
      return Object.fromEntries(rows.map((row) => [row.day, row.count]));
    },

    ofEvent: (eventId) =>
      selectRecords(
        sql,
        'run',
        `WHERE deleted = 0 AND type = 'seasonal' AND eventId = ? ORDER BY startedAt, id`,
        [eventId],
      ),
  };
}
