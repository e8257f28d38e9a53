import type { ItemKey } from '@/domain/clusters';
import type { ItemCriteria, SearchWord } from '@/domain/itemFilter';
import { IS_WAITING } from '../migrations/v3/items';
import { type Clause, isIn, joined, wrapped } from './clauses';
import { categoryClauses, type Walk } from './itemWalks';

export const NEWEST_FIRST = 'ORDER BY day DESC, removedAt DESC, seq DESC';

export const anyOf = (clauses: Clause[]) => wrapped('(', joined(clauses, ' OR '), ')');

const hasTag = (ids: string[]) =>
  wrapped('EXISTS (SELECT 1 FROM json_each(tagIds) AS own WHERE ', isIn('own.value', ids), ')');

const hasWord = ({ spellings, uncategorised, categoryIds, tagIds }: SearchWord) =>
  anyOf([
    ...spellings.map((text): Clause => ['instr(search, ?)', text]),
    ...(uncategorised ? categoryClauses('uncategorised') : []),
    ...(categoryIds.length ? [isIn('categoryId', categoryIds)] : []),
    ...(tagIds.length ? [hasTag(tagIds)] : []),
  ]);

/** What an item must hold. */
function contentClauses({ runId, words = [], outcome, category, tagIds, waiting }: ItemCriteria) {
  const clauses: Clause[] = [['deleted = 0'], ...words.map(hasWord)];
  if (runId) clauses.push(['challengeRunId = ?', runId]);
  if (outcome) clauses.push(['outcome = ?', outcome]);
  if (waiting) clauses.push([IS_WAITING]);
  if (tagIds) clauses.push(hasTag(tagIds));
  // As a value, so that the planner checks it and does not seek by it in place of the walk's own.
  if (category) clauses.push(wrapped('+', anyOf(categoryClauses(category)), ''));
  return clauses;
}

const keyIs = (sign: string, { day, removedAt, seq }: ItemKey): Clause => [
  `(day, removedAt, seq) ${sign} (?, ?, ?)`,
  ...[day, removedAt, seq],
];

/** Compares an item's place in the order of logging with that of the item with this `seq`. */
export const loggedIs = (sign: string, seq: number): Clause => [
  `(loggedAt, seq) ${sign} (SELECT loggedAt, seq FROM items WHERE seq = ?)`,
  seq,
];

/** Where in the list an item must be. */
function placeClauses({ stored, span, from, to }: ItemCriteria, after: ItemKey | null) {
  const clauses = stored ? [loggedIs('>=', stored[0]), loggedIs('<=', stored[1])] : [];
  // A span is part of a list, so it lies within that list's days.
  if (span) return [...clauses, keyIs('>=', span.oldest), keyIs('<=', span.newest)];
  if (from) clauses.push(['day >= ?', from]);
  // Only the tighter upper bound is given, so that it is the one that the index seeks to.
  if (after && !(to && to < after.day)) clauses.push(keyIs('<', after));
  else if (to) clauses.push(['day <= ?', to]);
  return clauses;
}

/**
 * A query for the `seq` of matching items. Given a page, it holds at least that page; it may hold
 * later matches too, and may repeat an item. A span cannot be paged.
 */
export function matchingSeqs(
  walks: Walk[],
  criteria: ItemCriteria,
  page?: { after: ItemKey | null; count: number },
): Clause {
  const content = joined(contentClauses(criteria), ' AND ');
  const place = placeClauses(criteria, page?.after ?? null);
  const limit = page ? `${NEWEST_FIRST} LIMIT ${page.count}` : '';
  const branches = walks.map(({ from, isLinks, seek }) => {
    // A subquery, because with a join SQLite would read every link before it cut the page.
    const holds = isLinks
      ? wrapped('(SELECT ', content, ` FROM items WHERE seq = ${from}.seq)`)
      : content;
    const where = joined([...seek, ...place, holds], ' AND ');
    return wrapped(`SELECT seq FROM (SELECT DISTINCT seq FROM ${from} WHERE `, where, ` ${limit})`);
  });
  return joined(branches, ' UNION ALL ');
}
