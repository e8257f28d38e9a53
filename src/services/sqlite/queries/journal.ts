import type { Day } from '@/domain/days';
import { excerptOf } from '@/domain/journal/search';
import { spellingsOf } from '@/domain/text';
import type {
  DaySummary,
  JournalQueries,
  ListedEntry,
  OutlinedEntry,
  WrittenDay,
} from '../../types/queries/journal';
import { IS_PERSONAL } from '../layouts';
import { IN_LIST, type Sql } from '../sql';
import { type Clause, joined } from './clauses';
import { versionQueries } from './journalVersions';
import { selectRecords } from './records';

const NEWEST_FIRST = 'ORDER BY day DESC, createdAt DESC, seq DESC';

/** More than an excerpt shows. A search reads the whole text, to show the part that matched. */
const OPENING = "substr(ltrim(text, ' ' || char(9, 10, 13)), 1, 400)";
const WHOLE = "text || coalesce(extra ->> 'overflow', '')";

type ListedRow = Omit<ListedEntry, 'excerpt' | 'photos' | 'tooLong'> & {
  shown: string;
  photos: string;
  tooLong: number;
};

export const journalQueries = (sql: Sql): JournalQueries => ({
  ...versionQueries(sql),

  async page({ terms, mood, upTo }, after, count) {
    const conditions: Clause[] = [['deleted = 0']];
    if (mood !== null) conditions.push(['mood = ?', mood]);
    // With both bounds on the day, SQLite may start from the wrong one.
    if (upTo && !after) conditions.push(['day <= ?', upTo]);
    if (after) {
      conditions.push(['(day, createdAt, seq) < (?, ?, ?)', after.day, after.createdAt, after.seq]);
    }
    for (const term of new Set(terms))
      conditions.push([
        'EXISTS (SELECT 1 FROM json_each(?) WHERE instr(search, value))',
        JSON.stringify(spellingsOf(term)),
      ]);
    const [where, ...params] = joined(conditions, ' AND ');
    const rows = await sql.query<ListedRow>(
      `SELECT id, day, createdAt, seq, mood, otherVersionOf,
              coalesce(extra ->> 'photos', '[]') AS photos, extra ->> 'overflow' IS NOT NULL AS tooLong,
              ${terms.length ? WHOLE : OPENING} AS shown
       FROM journal WHERE ${where}
       ${NEWEST_FIRST} LIMIT ?`,
      [...params, count],
    );
    return rows.map(({ shown, photos, tooLong, ...entry }) => ({
      ...entry,
      excerpt: excerptOf(shown, terms),
      photos: JSON.parse(photos) as string[],
      tooLong: tooLong === 1,
    }));
  },

  async moods(count) {
    const rows = await sql.query<{ mood: number }>(
      `SELECT mood FROM journal INDEXED BY journal_trend
       WHERE deleted = 0 AND mood IS NOT NULL AND otherVersionOf IS NULL ${NEWEST_FIRST} LIMIT ?`,
      [count],
    );
    return rows.map(({ mood }) => mood).reverse();
  },

  writtenDays: (from, to) =>
    sql.query<WrittenDay>(
      `SELECT day, count(*) AS entries, (
         SELECT mood FROM journal WHERE deleted = 0 AND day = j.day AND mood IS NOT NULL
         ${NEWEST_FIRST} LIMIT 1
       ) AS mood
       FROM journal j WHERE deleted = 0 AND day BETWEEN ? AND ? GROUP BY day`,
      [from, to],
    ),

  async daysAround(day) {
    const [row] = await sql.query<{ before: Day | null; after: Day | null }>(
      `SELECT (SELECT max(day) FROM journal WHERE deleted = 0 AND day < ?) AS "before",
              (SELECT min(day) FROM journal WHERE deleted = 0 AND day > ?) AS "after"`,
      [day, day],
    );
    return row ?? { before: null, after: null };
  },

  createdBefore: (day, moment) =>
    selectRecords(
      sql,
      'journal',
      `WHERE deleted = 0 AND day = ? AND createdAt < ? ${NEWEST_FIRST}`,
      [day, moment],
    ),

  async daySummaries(days, pictured) {
    const rows = await sql.query<{ day: Day; summary: string }>(
      `SELECT day, json_object('total', total, 'byCategory', json((
         SELECT json_group_object(categoryId, total) FROM (
           SELECT categoryId, (
             SELECT sum(quantity) FROM items WHERE deleted = 0 AND categoryId = c.categoryId AND day = d.day
           ) AS total FROM category_totals c
         ) WHERE total > 0
       )), 'pictured', json((
         SELECT json_group_array(json_object('name', name, 'beforePhoto', beforePhoto, 'afterPhoto', afterPhoto))
         FROM (
           SELECT name, beforePhoto, afterPhoto FROM items INDEXED BY items_pictured_by_date
           WHERE deleted = 0 AND coalesce(beforePhoto, afterPhoto) IS NOT NULL AND day = d.day
           ORDER BY removedAt DESC LIMIT ?
         )
       ))) AS summary
       FROM day_totals d WHERE day ${IN_LIST}`,
      [pictured, JSON.stringify(days)],
    );
    return Object.fromEntries(
      rows.map(({ day, summary }) => [day, JSON.parse(summary) as DaySummary]),
    );
  },

  namedThings: (day, count = -1) =>
    selectRecords(
      sql,
      'item',
      `WHERE deleted = 0 AND day = ? AND ${IS_PERSONAL}
       ORDER BY removedAt, seq LIMIT ?`,
      [day, count],
    ),

  async outline(from, to) {
    const [row] = await sql.query<{ json: string }>(
      `SELECT json_group_array(json_object(
         'id', id, 'day', day, 'createdAt', createdAt, 'opening', opening, 'photos', photos, 'dayPhotos', (
           SELECT count(beforePhoto) + count(afterPhoto) FROM items INDEXED BY items_pictured_by_date
           WHERE deleted = 0 AND coalesce(beforePhoto, afterPhoto) IS NOT NULL AND day = entry.day
         ))) AS json
       FROM (SELECT id, day, createdAt, substr(${OPENING}, 1, 100) AS opening,
                    coalesce(json_array_length(extra, '$.photos'), 0) AS photos
             FROM journal WHERE deleted = 0 AND day BETWEEN ? AND ? ORDER BY day, createdAt, seq) AS entry`,
      [from, to],
    );
    return JSON.parse(row?.json ?? '[]') as OutlinedEntry[];
  },
});
