import { type Cluster, type ItemKey, spans } from '@/domain/clusters';
import type { Day } from '@/domain/days';
import { type ItemCriteria, namesLabel, type SearchWord } from '@/domain/itemFilter';
import type { DayTotals } from '@/domain/progress/tally';
import type { Item } from '@/domain/records';
import type { ItemQueries, ItemRef, PageRow } from '../../types/queries/items';
import type { Sql } from '../sql';
import { OUTLINE, type Outline, readClusters } from './itemClusters';
import { matchingSeqs, NEWEST_FIRST } from './itemMatches';
import { deletedItemQueries } from './itemsDeleted';
import { recordJson } from './records';
import { totalQueries } from './totals';

export function itemQueries(sql: Sql): ItemQueries {
  function select<Row>(columns: string, criteria: ItemCriteria) {
    const { text, params } = matchingSeqs(criteria);
    return sql.query<Row>(`SELECT ${columns} FROM items WHERE seq IN (${text})`, params);
  }

  async function sum(criteria: ItemCriteria) {
    const [row] = await select<{ total: number | null }>('sum(quantity) AS total', criteria);
    return row?.total ?? 0;
  }

  async function sumOfDay({ from: _from, to: _to, ...rest }: ItemCriteria, day: Day) {
    if (Object.values(rest).some(Boolean)) return sum({ ...rest, from: day, to: day });
    return totalQueries(sql).between(day, day);
  }

  /** Notes whether any item holds this text. Most searches begin a word, which is one seek. */
  async function lookUp(word: SearchWord): Promise<SearchWord> {
    const [part = ''] = word.text.split(' ');
    const found = await sql.query(
      `SELECT 1 FROM item_words WHERE word BETWEEN ? AND ? || char(1114111)
       UNION ALL SELECT 1 FROM item_words WHERE instr(word, ?) LIMIT 1`,
      [part, part, part],
    );
    return { ...word, labelsOnly: found.length === 0 };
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
    sum,

    async refs(criteria) {
      // As one text, which a browser's worker hands over far sooner than thousands of rows.
      const [row] = await select<{ refs: string }>(
        `json_group_array(json_object('id', id, 'quantity', quantity, 'tagIds', json(tagIds),
           'day', day, 'removedAt', removedAt, 'seq', seq)) AS refs`,
        criteria,
      );
      return JSON.parse(row?.refs ?? '[]') as ItemRef[];
    },

    async latest(count) {
      const read = (after: ItemKey | null, size: number) =>
        sql.query<Outline>(
          `SELECT ${OUTLINE} FROM items INDEXED BY items_by_storing
           WHERE deleted = 0 AND seq < ? ORDER BY seq DESC LIMIT ?`,
          [after?.seq ?? Number.MAX_SAFE_INTEGER, size],
        );
      const clusters = await readClusters(sql, { order: 'storing', read, opened: [] }, null, count);
      return rowsOf(clusters.slice(0, count));
    },

    async page(asked, after, count, opened) {
      const words = asked.words && (await Promise.all(asked.words.map(lookUp)));
      if (words?.some((word) => word.labelsOnly && !namesLabel(word))) {
        return { rows: [], daySums: {}, more: false };
      }
      const criteria = { ...asked, words };

      function read(from: ItemKey | null, size: number) {
        const { text, params } = matchingSeqs(criteria, { after: from, count: size });
        return sql.query<Outline>(
          `SELECT ${OUTLINE} FROM items WHERE seq IN (${text}) ${NEWEST_FIRST} LIMIT ?`,
          [...params, size],
        );
      }
      const clusters = await readClusters(sql, { order: 'date', read, opened }, after, count);
      // One row more than the page shows whether the list, and its last day, go on.
      const [next] = clusters.splice(count);

      const daySums: DayTotals = {};
      for (const { newest, count: things } of clusters) {
        if (newest.day !== after?.day) daySums[newest.day] = (daySums[newest.day] ?? 0) + things;
      }
      if (next && next.newest.day in daySums) {
        daySums[next.newest.day] = await sumOfDay(criteria, next.newest.day);
      }

      const rows = await rowsOf(clusters);
      for (const span of opened ?? []) {
        const inside = rows.filter(({ key }) => spans(span, key));
        for (const row of inside) row.opened = span;
        if (inside[0] && !(after && spans(span, after))) {
          inside[0].cluster = { ...span, count: await sum({ ...criteria, span }) };
        }
      }
      return { rows, daySums, more: !!next };
    },
  };
}
