import type { Day } from '@/domain/days';
import { excerptOf } from '@/domain/journal/search';
import type { JournalQueries, ListedEntry } from '../../types/queries/journal';
import { IN_LIST, type Sql, type SqlValue } from '../sql';

const NEWEST_FIRST = 'ORDER BY day DESC, createdAt DESC, seq DESC';

/** More than an excerpt shows. A search reads the whole text, to show the part that matched. */
const OPENING = "substr(ltrim(text, ' ' || char(9, 10, 13)), 1, 400)";

export const journalQueries = (sql: Sql): JournalQueries => ({
  async page({ terms, mood }, after, count) {
    const conditions: [string, ...SqlValue[]][] = [['deleted = 0']];
    if (mood !== null) conditions.push(['mood = ?', mood]);
    if (after) {
      conditions.push(['(day, createdAt, seq) < (?, ?, ?)', after.day, after.createdAt, after.seq]);
    }
    for (const term of new Set(terms)) conditions.push(['instr(search, ?) > 0', term]);
    const rows = await sql.query<Omit<ListedEntry, 'excerpt'> & { shown: string }>(
      `SELECT id, day, createdAt, seq, mood, otherVersionOf,
              ${terms.length ? 'text' : OPENING} AS shown
       FROM journal WHERE ${conditions.map(([clause]) => clause).join(' AND ')}
       ${NEWEST_FIRST} LIMIT ?`,
      [...conditions.flatMap(([, ...params]) => params), count],
    );
    return rows.map(({ shown, ...entry }) => ({ ...entry, excerpt: excerptOf(shown, terms) }));
  },

  async moods(count) {
    const rows = await sql.query<{ mood: number }>(
      `SELECT mood FROM journal INDEXED BY journal_trend
       WHERE deleted = 0 AND mood IS NOT NULL AND otherVersionOf IS NULL ${NEWEST_FIRST} LIMIT ?`,
      [count],
    );
    return rows.map(({ mood }) => mood).reverse();
  },

  // One look in an index for each category, however many items the day has.
  async daySummaries(days) {
    const rows = await sql.query<{ day: Day; total: number; categories: string }>(
      `SELECT day, total, (
         SELECT json_group_array(categoryId) FROM category_totals c WHERE EXISTS (
           SELECT 1 FROM items WHERE deleted = 0 AND categoryId = c.categoryId AND day = d.day)
       ) AS categories
       FROM day_totals d WHERE day ${IN_LIST}`,
      [JSON.stringify(days)],
    );
    return Object.fromEntries(
      rows.map(({ day, total, categories }) => [
        day,
        { total, categoryIds: JSON.parse(categories) as string[] },
      ]),
    );
  },

  async itemNames(day, count) {
    const rows = await sql.query<{ name: string }>(
      `SELECT name FROM items WHERE deleted = 0 AND day = ? AND name IS NOT NULL
       ORDER BY removedAt DESC, seq DESC LIMIT ?`,
      [day, count],
    );
    return rows.map(({ name }) => name);
  },
});
