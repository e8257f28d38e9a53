import type { ItemCriteria, SearchWord } from '@/domain/itemFilter';
import { PART_LENGTH } from '../migrations/v2/words';
import { IS_WAITING } from '../migrations/v3/items';
import type { Sql } from '../sql';
import { type Clause, isIn, joined, wrapped } from './clauses';

/**
 * One pass through an index of `items`, or through a table of links to them. The index is named,
 * since the planner has no statistics to choose by, and most are in list order, so that a page stops
 * reading when it is full. `seek` is what narrows it.
 */
export interface Walk {
  from: string;
  isLinks?: boolean;
  seek: Clause[];
}

/** Walks are counted this far to find the shortest. Longer ones are taken to be equal. */
const MOST_COUNTED = 2000;

/** Text that is in more words than this is common enough to be found sooner by reading the items. */
const MOST_WORDS = 200;

const USED_CATEGORIES = 'SELECT categoryId FROM category_totals';
const DELETED_CATEGORIES = `${USED_CATEGORIES} EXCEPT SELECT id FROM categories WHERE deleted = 0`;

/** Alternatives that between them cover the category. An OR would lose an index's order. */
export function categoryClauses(category: ItemCriteria['category']): Clause[] {
  if (Array.isArray(category)) return [isIn('categoryId', category)];
  const ids = category ? DELETED_CATEGORIES : USED_CATEGORIES;
  return [['categoryId IS NULL'], [`categoryId IN (${ids})`]];
}

const walk = (index: string, ...seek: Clause[]): Walk => ({
  from: `items INDEXED BY items_by_${index}`,
  seek,
});

const links = (from: string, seek: Clause): Walk => ({ from, isLinks: true, seek: [seek] });

const tagWalk = (tagIds: string[]) => links('item_tags', isIn('tagId', tagIds));

const sortingWalks = ({ outcome, category }: ItemCriteria) =>
  categoryClauses(category).map((seek) =>
    outcome ? walk('outcome', ['outcome = ?', outcome], seek) : walk('category', seek),
  );

/** A query for the stored words that hold a word's longest piece, which every spelling has. */
function wordsHolding({ spellings: [text = ''] }: SearchWord): Clause {
  const piece = text.split(/[\s\0]/).reduce((a, b) => (b.length > a.length ? b : a));
  const start = [...piece].slice(0, PART_LENGTH).join('');
  return [
    `SELECT DISTINCT id FROM word_parts CROSS JOIN words ON id = wordId
     WHERE part >= ? AND part < ? || x'ff' AND instr(word, ?) LIMIT ${MOST_WORDS + 1}`,
    ...[start, start, piece],
  ];
}

/** Runs queries that each give one value, as one statement. */
async function valuesOf<Value>(sql: Sql, queries: Clause[]) {
  const columns = queries.map((query) => wrapped('(', query, ')'));
  const [list, ...params] = joined(columns, ', ');
  const [row] = await sql.query<{ list: string }>(`SELECT json_array(${list}) AS list`, params);
  return JSON.parse(row!.list) as Value[];
}

/** For each word of a search, the walks that meet its items. */
async function wordWalks(sql: Sql, words: SearchWord[]): Promise<Walk[][]> {
  const wordIds = await valuesOf<number[]>(
    sql,
    words.map((word) => wrapped('SELECT json_group_array(id) FROM (', wordsHolding(word), ')')),
  );
  return words.map(({ uncategorised, categoryIds, tagIds }, nth) => {
    const ids = wordIds[nth]!;
    const textWalk =
      ids.length > MOST_WORDS
        ? walk('text', [`search <> ''`])
        : links('item_words', isIn('wordId', ids));
    return [
      ...(ids.length ? [textWalk] : []),
      ...(uncategorised ? sortingWalks({ category: 'uncategorised' }) : []),
      ...(categoryIds.length ? sortingWalks({ category: categoryIds }) : []),
      ...(tagIds.length ? [tagWalk(tagIds)] : []),
    ];
  });
}

function lengthOf(walks: Walk[]): Clause {
  const selects = walks.map(({ from, isLinks, seek }) =>
    wrapped(
      `SELECT 1 FROM ${from} WHERE `,
      joined(seek, ' AND '),
      isLinks ? '' : ' AND deleted = 0',
    ),
  );
  return wrapped(
    'SELECT count(*) FROM (',
    joined(selects, ' UNION ALL '),
    ` LIMIT ${MOST_COUNTED})`,
  );
}

/**
 * Walks that between them meet every match: those of the word or filter that the fewest items pass.
 * With none, nothing matches.
 */
export async function chooseWalks(sql: Sql, criteria: ItemCriteria): Promise<Walk[]> {
  const { ids, stored, runId, words, tagIds, outcome, category, waiting } = criteria;
  if (ids) return [{ from: 'items', seek: [isIn('id', ids)] }];
  if (stored) return [walk('logging')];
  if (runId) return [walk('run')];
  const choices = words?.length ? await wordWalks(sql, words) : [];
  if (choices.some((walks) => walks.length === 0)) return [];
  if (waiting) choices.push([walk('waiting', [IS_WAITING])]);
  if (tagIds) choices.push([tagWalk(tagIds)]);
  if (outcome || category) choices.push(sortingWalks(criteria));
  if (choices.length < 2) return choices[0] ?? [walk('date')];
  const lengths = await valuesOf<number>(sql, choices.map(lengthOf));
  return choices[lengths.indexOf(Math.min(...lengths))]!;
}
