import type { ItemCriteria } from '@/domain/itemFilter';
import type { ItemKey } from '../../types/queries/items';
import { IN_LIST, type SqlValue } from '../sql';

/** A piece of SQL and the values of its parameters. */
type Clause = [text: string, ...params: SqlValue[]];

export const NEWEST_FIRST = 'ORDER BY day DESC, removedAt DESC, seq DESC';

const USED_CATEGORIES = 'SELECT categoryId FROM category_totals';

/**
 * Names the index to walk, since the planner has no statistics to choose by. Each one is in list
 * order, so that a page stops reading when it is full. `k` is the table that holds that order.
 */
function sourceOf({ runId, words, tagIds, outcome, category }: ItemCriteria) {
  const indexed = (name: string) => ({
    name,
    from: `items INDEXED BY items_by_${name}`,
    k: 'items',
  });
  if (runId) return indexed('run');
  if (words) return indexed('text');
  if (tagIds)
    return { name: 'tag', from: 'item_tags CROSS JOIN items USING (seq)', k: 'item_tags' };
  if (outcome) return indexed('outcome');
  return indexed(category ? 'category' : 'date');
}

/** Alternatives that between them cover the category. An OR would lose the index's order. */
function categoryBranches({ category }: ItemCriteria, source: string): Clause[] {
  if (Array.isArray(category)) return [[`categoryId ${IN_LIST}`, JSON.stringify(category)]];
  if (!category && source !== 'outcome') return [['true']];
  const ids = category
    ? `${USED_CATEGORIES} EXCEPT SELECT id FROM categories WHERE deleted = 0`
    : USED_CATEGORIES;
  return source === 'outcome' || source === 'category'
    ? [['categoryId IS NULL'], [`categoryId IN (${ids})`]]
    : [[`(categoryId IS NULL OR categoryId IN (${ids}))`]];
}

/** As for categories. A merged tag has several ids, and each is walked on its own. */
function tagBranches({ tagIds }: ItemCriteria, source: string): Clause[] {
  if (!tagIds) return [['true']];
  if (source === 'tag') return tagIds.map((id) => ['tagId = ?', id]);
  const hasTag = `EXISTS (SELECT 1 FROM json_each(tagIds) AS own WHERE own.value ${IN_LIST})`;
  return [[hasTag, JSON.stringify(tagIds)]];
}

function conditionsOf(criteria: ItemCriteria, k: string, after: ItemKey | null): Clause[] {
  const { runId, words, outcome, from, to } = criteria;
  const clauses: Clause[] = [['deleted = 0']];
  if (runId) clauses.push(['challengeRunId = ?', runId]);
  if (words) {
    clauses.push([`search <> ''`], ...words.map((word): Clause => ['instr(search, ?)', word]));
  }
  if (outcome) clauses.push(['outcome = ?', outcome]);
  if (from) clauses.push([`${k}.day >= ?`, from]);
  // Only the tighter upper bound is given, so that it is the one that the index seeks to.
  if (after && !(to && to < after.day)) {
    const { day, removedAt, seq } = after;
    clauses.push([`(${k}.day, ${k}.removedAt, ${k}.seq) < (?, ?, ?)`, day, removedAt, seq]);
  } else if (to) clauses.push([`${k}.day <= ?`, to]);
  return clauses;
}

/**
 * A query for the `seq` of matching items. Given a page, it holds at least that page; it may hold
 * later matches too, and may repeat an item.
 */
export function matchingSeqs(
  criteria: ItemCriteria,
  page?: { after: ItemKey | null; count: number },
): { text: string; params: SqlValue[] } {
  const { name, from, k } = sourceOf(criteria);
  const conditions = conditionsOf(criteria, k, page?.after ?? null);
  const branches = categoryBranches(criteria, name).flatMap((category) =>
    tagBranches(criteria, name).map((tag) => [...conditions, category, tag]),
  );
  return {
    text: branches
      .map(
        (clauses) =>
          `SELECT seq FROM (
             SELECT ${k}.day AS day, ${k}.removedAt AS removedAt, ${k}.seq AS seq FROM ${from}
             WHERE ${clauses.map(([text]) => text).join(' AND ')}
             ${page ? `${NEWEST_FIRST} LIMIT ${page.count}` : ''})`,
      )
      .join(' UNION ALL '),
    params: branches.flat().flatMap(([, ...params]) => params),
  };
}
