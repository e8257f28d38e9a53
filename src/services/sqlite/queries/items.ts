import { type Cluster, type ItemKey, spans } from '@/domain/clusters';
import type { Day } from '@/domain/days';
import { type ItemCriteria, narrows } from '@/domain/itemFilter';
import type { DayTotals } from '@/domain/progress/tally';
import type { Item } from '@/domain/records';
import type { ItemQueries, ItemRef, PageRow } from '../../types/queries/items';
import { HAS_RECIPIENT } from '../migrations/v3/items';
import type { Sql } from '../sql';
import type { Clause } from './clauses';
import { OUTLINE, type Outline, readClusters } from './itemClusters';
import { loggedIs, matchingSeqs, NEWEST_FIRST } from './itemMatches';
import { deletedItemQueries } from './itemsDeleted';
import { itemTotalQueries } from './itemTotals';
import { chooseWalks, type Walk } from './itemWalks';
import { recordJson } from './records';
import { totalQueries } from './totals';

/** How many of the latest gifts are read for their names. */
const GIFTS_READ = 500;

export function itemQueries(sql: Sql): ItemQueries {
  async function select<Row>(columns: string, criteria: ItemCriteria, walks?: Walk[]) {
    const [seqs, ...params] = matchingSeqs(walks ?? (await chooseWalks(sql, criteria)), criteria);
    return sql.query<Row>(`SELECT ${columns} FROM items WHERE seq IN (${seqs})`, params);
  }

  async function sum(criteria: ItemCriteria, walks: Walk[]) {
    const [row] = await select<{ sum: number | null }>('sum(quantity) AS sum', criteria, walks);
    return row?.sum ?? 0;
  }

  async function sumOfDay(
    { from: _from, to: _to, ...rest }: ItemCriteria,
    walks: Walk[],
    day: Day,
  ) {
    if (narrows(rest)) return sum({ ...rest, from: day, to: day }, walks);
    return totalQueries(sql).between(day, day);
  }

  /** Reads the newest item of each cluster, which stands for it. */
  async function rowsOf(clusters: Cluster[]): Promise<PageRow[]> {
    const found = await sql.query<{ record: string }>(
      `SELECT ${recordJson('item')} AS record FROM json_each(?) AS wanted
       CROSS JOIN items ON seq = wanted.value ORDER BY wanted.key`,
      [JSON.stringify(clusters.map(({ newest }) => newest.seq))],
    );
    return clusters.map((cluster, nth) => ({
      item: JSON.parse(found[nth]!.record) as Item,
      key: cluster.oldest,
      ...(cluster.oldest.seq !== cluster.newest.seq && { cluster }),
    }));
  }

  return {
    ...deletedItemQueries(sql),
    ...itemTotalQueries(sql),

    async recipients() {
      const rows = await sql.query<{ name: string }>(
        `SELECT name FROM (
           SELECT extra ->> 'givenTo' AS name, updatedAt FROM items INDEXED BY items_with_recipient
           WHERE deleted = 0 AND ${HAS_RECIPIENT} ORDER BY updatedAt DESC LIMIT ${GIFTS_READ}
         ) GROUP BY name COLLATE NOCASE ORDER BY max(updatedAt) DESC`,
      );
      return rows.map(({ name }) => name);
    },

    async refs(criteria) {
      // As one text, which a browser's worker hands over far sooner than thousands of rows.
      const [row] = await select<{ refs: string }>(
        `json_group_array(json_object('id', id, 'quantity', quantity, 'tagIds', json(tagIds),
           'waiting', extra -> 'waiting', 'day', day, 'removedAt', removedAt, 'seq', seq)) AS refs`,
        criteria,
      );
      return JSON.parse(row?.refs ?? '[]') as ItemRef[];
    },

    async latest(count) {
      function read(after: ItemKey | null, size: number) {
        const [follows, ...params]: Clause = after ? loggedIs('<', after.seq) : ['true'];
        return sql.query<Outline>(
          `SELECT ${OUTLINE} FROM items INDEXED BY items_by_logging
           WHERE deleted = 0 AND ${follows} ORDER BY loggedAt DESC, seq DESC LIMIT ?`,
          [...params, size],
        );
      }
      const clusters = await readClusters(
        sql,
        { order: 'logging', read, isWhole: true, opened: [] },
        null,
        count,
      );
      return rowsOf(clusters.slice(0, count));
    },

    async page(criteria, after, count, opened) {
      const walks = await chooseWalks(sql, criteria);
      if (walks.length === 0) return { rows: [], daySums: {}, more: false };

      function read(from: ItemKey | null, size: number) {
        const [seqs, ...params] = matchingSeqs(walks, criteria, { after: from, count: size });
        return sql.query<Outline>(
          `SELECT ${OUTLINE} FROM items WHERE seq IN (${seqs}) ${NEWEST_FIRST} LIMIT ?`,
          [...params, size],
        );
      }
      const isWhole = !narrows(criteria);
      const clusters = await readClusters(
        sql,
        { order: 'date', read, isWhole, opened },
        after,
        count,
      );
      // One row more than the page shows whether the list, and its last day, go on.
      const [next] = clusters.splice(count);

      const daySums: DayTotals = {};
      for (const { newest, count: things } of clusters) {
        if (newest.day !== after?.day) daySums[newest.day] = (daySums[newest.day] ?? 0) + things;
      }
      if (next && next.newest.day in daySums) {
        daySums[next.newest.day] = await sumOfDay(criteria, walks, next.newest.day);
      }

      const rows = await rowsOf(clusters);
      for (const span of opened ?? []) {
        const inside = rows.filter(({ key }) => spans(span, key));
        for (const row of inside) row.opened = span;
        if (inside[0] && !(after && spans(span, after))) {
          inside[0].cluster = { ...span, count: await sum({ ...criteria, span }, walks) };
        }
      }
      return { rows, daySums, more: !!next };
    },
  };
}
