import { addDays, LAST_DAY } from '@/domain/days';
import { type DayRange, type ItemCriteria, narrows } from '@/domain/itemFilter';
import type { Money } from '@/domain/money';
import type { Outcome } from '@/domain/outcomes';
import type { ItemTotalQueries } from '../../types/queries/items';
import { IS_WAITING, saleAmount, saleCurrency } from '../migrations/v3/items';
import type { Sql } from '../sql';
import { type Clause, joined, wrapped } from './clauses';
import { anyOf, matchingSeqs } from './itemMatches';
import { categoryClauses, chooseWalks } from './itemWalks';

/** A range as its whole months, which lie strictly between two others, and the days at its ends. */
function inMonths({ from, to }: DayRange) {
  const after = from ? addDays(from, -1).slice(0, 7) : '';
  const before = (to && to < LAST_DAY ? addDays(to, 1) : LAST_DAY).slice(0, 7);
  if (after >= before) return { after, before, ends: [{ from, to }] };
  const ends = [from && { from, to: `${after}-31` }, to && { from: `${before}-01`, to }];
  return { after, before, ends: ends.flatMap((end) => end || []) };
}

export function itemTotalQueries(sql: Sql): ItemTotalQueries {
  async function fromItems(criteria: ItemCriteria, most?: number) {
    const page = most ? { after: null, count: most } : undefined;
    return wrapped(
      `SELECT ${saleCurrency('items')}, quantity, ${saleAmount('items')}, ${Number(!!page)}
       FROM items WHERE seq IN (`,
      matchingSeqs(await chooseWalks(sql, criteria), criteria, page),
      ')',
    );
  }

  /** Queries whose rows add up to the total. Whole months come from the sums that triggers keep. */
  async function partsOf(criteria: ItemCriteria, most?: number) {
    const { from, to, outcome, category, waiting, tagIds = [''], ...others } = criteria;
    // An item can have two of a merged tag's ids, and the sums would count it twice.
    if (narrows(others) || tagIds.length !== 1) return [await fromItems(criteria, most)];
    const { after, before, ends } = inMonths({ from, to });
    const where: Clause[] = [
      ['tagId = ?', ...tagIds],
      ['waiting IN (1, ?) AND month > ? AND month < ?', Number(!!waiting), after, before],
    ];
    if (outcome) where.push(['outcome = ?', outcome]);
    if (category) where.push(anyOf(categoryClauses(category)));
    const parts = [
      wrapped(
        'SELECT currency, things, amount, 0 FROM item_totals WHERE ',
        joined(where, ' AND '),
        '',
      ),
    ];
    for (const end of ends) parts.push(await fromItems({ ...criteria, ...end }));
    return parts;
  }

  return {
    async total(criteria, most) {
      const [parts, ...params] = joined(await partsOf(criteria, most), ' UNION ALL ');
      const rows = await sql.query<Money & { things: number; limited: number }>(
        `WITH parts (currency, things, amount, limited) AS (${parts})
         SELECT currency, sum(things) AS things, sum(amount) AS amount, sum(limited) AS limited
         FROM parts GROUP BY currency ORDER BY currency`,
        params,
      );
      const itemsRead = rows.reduce((sum, { limited }) => sum + limited, 0);
      return {
        ...(itemsRead >= (most ?? Infinity) && { isPartial: true }),
        things: rows.reduce((sum, { things }) => sum + things, 0),
        money: rows.flatMap(({ amount, currency }) => (currency ? { amount, currency } : [])),
      };
    },

    async waiting() {
      const outcomes = await sql.query<{ outcome: Outcome; things: number }>(
        `SELECT outcome, sum(things) AS things FROM item_totals
         WHERE tagId = '' AND waiting = 1 GROUP BY outcome`,
      );
      if (outcomes.length === 0) return null;
      const [oldest] = await sql.query<{ day: string }>(
        `SELECT day FROM items INDEXED BY items_by_waiting
         WHERE deleted = 0 AND ${IS_WAITING} ORDER BY day LIMIT 1`,
      );
      const things = outcomes.reduce((sum, one) => sum + one.things, 0);
      return { things, since: oldest!.day, outcomes };
    },
  };
}
