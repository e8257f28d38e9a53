import type { Span } from './clusters';
import { type Catalog, categoryOf, tagsOf } from './catalog';
import type { Day } from './days';
import type { Outcome } from './outcomes';
import { foldForSearch } from './text';

/** Both ends are included, and an end that is left out is open. */
export interface DayRange {
  from?: Day;
  to?: Day;
}

/** What the user chose. Whatever is left out lets every item through. */
export interface ItemFilter extends DayRange {
  search?: string;
  /** Null is Uncategorised. */
  categoryId?: string | null;
  outcome?: Outcome;
  tagId?: string;
  runId?: string;
}

/** It matches an item that has it in its name or note, or in its category's or a tag's name. */
export interface SearchWord {
  /** Folded for search. */
  text: string;
  categoryIds: string[];
  tagIds: string[];
}

/** A filter in the terms that items are stored in. An item must meet every part. */
export interface ItemCriteria extends DayRange {
  words?: SearchWord[];
  category?: string[] | 'uncategorised';
  outcome?: Outcome;
  /** Any of them. */
  tagIds?: string[];
  runId?: string;
  span?: Span;
  /** The `seq` of two items. It matches those, and all that were logged between them. */
  stored?: [number, number];
  ids?: string[];
}

/** More words than this are a pasted passage, which is looked for whole. */
const MAX_WORDS = 12;

function wordsOf(search: string, { categories, tags }: Catalog) {
  const whole = foldForSearch(search).trim();
  if (!whole) return undefined;
  const words = whole.split(/\s+/);
  return (words.length > MAX_WORDS ? [whole] : words).map((text): SearchWord => {
    const named = (labels: { name: string; ids: string[] }[]) =>
      labels.flatMap(({ name, ids }) => (foldForSearch(name).includes(text) ? ids : []));
    return { text, categoryIds: named(categories), tagIds: named(tags) };
  });
}

/** A chosen category or tag that has since been deleted no longer filters. */
export const criteriaOf = (
  { search = '', categoryId, tagId, ...rest }: ItemFilter,
  catalog: Catalog,
): ItemCriteria => ({
  ...rest,
  words: wordsOf(search, catalog),
  category: categoryId === null ? 'uncategorised' : categoryOf(catalog, categoryId)?.ids,
  tagIds: tagId ? tagsOf(catalog, [tagId])[0]?.ids : undefined,
});

export const narrows = (criteria: ItemCriteria) =>
  Object.values(criteria).some((part) => part !== undefined);
