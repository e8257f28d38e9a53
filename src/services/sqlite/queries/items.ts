import type { Day } from '@/domain/days';
import type { ItemCriteria } from '@/domain/itemFilter';
import type { DayTotals } from '@/domain/progress/tally';
import type { Item } from '@/domain/records';
import type { ItemQueries, ItemRef } from '../../types/queries/items';
import type { Sql } from '../sql';
import { matchingSeqs, NEWEST_FIRST } from './itemMatches';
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

  /** Whether any item has ever held this text. Most searches begin a word, which is one seek. */
  async function isKnown(text: string) {
    const [part = ''] = text.split(' ');
    const found = await sql.query(
      `SELECT 1 FROM item_words WHERE word BETWEEN ? AND ? || char(1114111)
       UNION ALL SELECT 1 FROM item_words WHERE instr(word, ?) LIMIT 1`,
      [part, part, part],
    );
    return found.length > 0;
  }

  return {
    sum,

    refs: (criteria) => select<ItemRef>('id, quantity', criteria),

    async page(criteria, after, count) {
      const known = await Promise.all(criteria.words?.map(isKnown) ?? []);
      if (known.includes(false)) return { rows: [], daySums: {}, more: false };

      // One row more than the page shows whether the list, and its last day, go on.
      const { text, params } = matchingSeqs(criteria, { after, count: count + 1 });
      const found = await sql.query<{ seq: number; record: string }>(
        `SELECT seq, ${recordJson('item')} AS record FROM items
         WHERE seq IN (${text}) ${NEWEST_FIRST} LIMIT ?`,
        [...params, count + 1],
      );
      const rows = found.map(({ seq, record }) => {
        const item = JSON.parse(record) as Item;
        return { item, key: { day: item.day, removedAt: item.removedAt, seq } };
      });
      const [next] = rows.splice(count);

      const daySums: DayTotals = {};
      for (const { item } of rows) {
        if (item.day !== after?.day) daySums[item.day] = (daySums[item.day] ?? 0) + item.quantity;
      }
      if (next && next.key.day in daySums) {
        daySums[next.key.day] = await sumOfDay(criteria, next.key.day);
      }
      return { rows, daySums, more: !!next };
    },
  };
}
