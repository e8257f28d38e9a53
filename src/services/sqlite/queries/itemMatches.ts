import type { ItemKey } from '@/domain/clusters';
import { type ItemCriteria, namesLabel, type SearchWord } from '@/domain/itemFilter';
import { IN_LIST, type SqlValue } from '../sql';

/** A piece of SQL and the values of its parameters. */
type Clause = [text: string, ...params: SqlValue[]];

/**
 * One pass through an index. The index is named, since the planner has no statistics to choose by,
 * and most are in list order, so that a page stops reading when it is full. `k` is the table that
 * holds that order, and `seek` is what narrows the index.
 */
interface Walk {
  from: string;
  k: 'items' | 'item_tags';
  seek: Clause[];
}

export const NEWEST_FIRST = 'ORDER BY day DESC, removedAt DESC, seq DESC';

const USED_CATEGORIES = 'SELECT categoryId FROM category_totals';
const DELETED_CATEGORIES = `${USED_CATEGORIES} EXCEPT SELECT id FROM categories WHERE deleted = 0`;

const walk = (index: string, ...seek: Clause[]): Walk => ({
  from: `items INDEXED BY items_by_${index}`,
  k: 'items',
  seek,
});

/** A merged tag has several ids, and each is walked on its own. */
const tagWalks = (tagIds: string[]): Walk[] =>
  tagIds.map((id) => ({
    from: 'item_tags CROSS JOIN items USING (seq)',
    k: 'item_tags',
    seek: [['tagId = ?', id]],
  }));

const hasText = (text: string): Clause => ['instr(search, ?)', text];
const hasCategory = (ids: string[]): Clause => [`categoryId ${IN_LIST}`, JSON.stringify(ids)];
const hasTag = (ids: string[]): Clause => [
  `EXISTS (SELECT 1 FROM json_each(tagIds) AS own WHERE own.value ${IN_LIST})`,
  JSON.stringify(ids),
];

const anyOf = (clauses: Clause[]): Clause => [
  `(${clauses.map(([text]) => text).join(' OR ')})`,
  ...clauses.flatMap(([, ...params]) => params),
];

const hasWord = ({ text, categoryIds, tagIds }: SearchWord) =>
  anyOf([
    hasText(text),
    ...(categoryIds.length ? [hasCategory(categoryIds)] : []),
    ...(tagIds.length ? [hasTag(tagIds)] : []),
  ]);

/** Alternatives that between them cover the category. An OR would lose an index's order. */
function categoryClauses(category: ItemCriteria['category']): Clause[] {
  if (Array.isArray(category)) return [hasCategory(category)];
  const ids = category ? DELETED_CATEGORIES : USED_CATEGORIES;
  return [['categoryId IS NULL'], [`categoryId IN (${ids})`]];
}

/** Walks that between them meet every match. */
function walksOf({ ids, stored, runId, words, tagIds, outcome, category }: ItemCriteria): Walk[] {
  if (ids) return [{ from: 'items', k: 'items', seek: [[`id ${IN_LIST}`, JSON.stringify(ids)]] }];
  if (stored) return [walk('storing')];
  if (runId) return [walk('run')];
  const word = words?.find((one) => !namesLabel(one)) ?? words?.[0];
  if (word) {
    return [
      ...(word.labelsOnly ? [] : [walk('text', [`search <> ''`], hasText(word.text))]),
      ...(word.categoryIds.length ? [walk('category', hasCategory(word.categoryIds))] : []),
      ...tagWalks(word.tagIds),
    ];
  }
  if (tagIds) return tagWalks(tagIds);
  if (!outcome && !category) return [walk('date')];
  return categoryClauses(category).map((seek) => walk(outcome ? 'outcome' : 'category', seek));
}

function conditionsOf(criteria: ItemCriteria, { k, seek }: Walk, after: ItemKey | null): Clause[] {
  const { stored, runId, words = [], outcome, category, tagIds, span, from, to } = criteria;
  const keyIs = (sign: string, { day, removedAt, seq }: ItemKey): Clause => [
    `(${k}.day, ${k}.removedAt, ${k}.seq) ${sign} (?, ?, ?)`,
    ...[day, removedAt, seq],
  ];
  const clauses: Clause[] = [['deleted = 0'], ...seek, ...words.map(hasWord)];
  if (stored) clauses.push([`${k}.seq BETWEEN ? AND ?`, ...stored]);
  if (runId) clauses.push(['challengeRunId = ?', runId]);
  if (outcome) clauses.push(['outcome = ?', outcome]);
  if (tagIds) clauses.push(hasTag(tagIds));
  if (category) {
    // As a value, so that the planner checks it and does not seek by it in place of `seek`.
    const [text, ...params] = anyOf(categoryClauses(category));
    clauses.push([`+${text}`, ...params]);
  }
  // A span is part of a list, so it lies within that list's days.
  if (span) return [...clauses, keyIs('>=', span.oldest), keyIs('<=', span.newest)];
  if (from) clauses.push([`${k}.day >= ?`, from]);
  // Only the tighter upper bound is given, so that it is the one that the index seeks to.
  if (after && !(to && to < after.day)) clauses.push(keyIs('<', after));
  else if (to) clauses.push([`${k}.day <= ?`, to]);
  return clauses;
}

/**
 * A query for the `seq` of matching items. Given a page, it holds at least that page; it may hold
 * later matches too, and may repeat an item. A span cannot be paged.
 */
export function matchingSeqs(
  criteria: ItemCriteria,
  page?: { after: ItemKey | null; count: number },
): { text: string; params: SqlValue[] } {
  const branches = walksOf(criteria).map((one) => ({
    ...one,
    clauses: conditionsOf(criteria, one, page?.after ?? null),
  }));
  return {
    text: branches
      .map(
        ({ from, k, clauses }) =>
          `SELECT seq FROM (
             SELECT ${k}.day AS day, ${k}.removedAt AS removedAt, ${k}.seq AS seq FROM ${from}
             WHERE ${clauses.map(([text]) => text).join(' AND ')}
             ${page ? `${NEWEST_FIRST} LIMIT ${page.count}` : ''})`,
      )
      .join(' UNION ALL '),
    params: branches.flatMap(({ clauses }) => clauses.flatMap(([, ...params]) => params)),
  };
}
