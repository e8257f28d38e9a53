import type { Span } from './clusters';
import { type Catalog, categoryOf, type Label, tagsOf } from './catalog';
import type { Day } from './days';
import type { Outcome } from './outcomes';
import { foldForSearch, spellingsOf } from './text';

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

/** It matches an item that has it in its text, or in its category's or a tag's name. */
export interface SearchWord {
  /** As `spellingsOf` gives them. */
  spellings: string[];
  uncategorised: boolean;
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
  waiting?: true;
  span?: Span;
  /** The `seq` of two items. It matches those, and all that were logged between them. */
  stored?: [number, number];
  ids?: string[];
}

/** More words than this are a pasted passage, which is looked for whole. */
const MAX_WORDS = 12;

/** So much of "Uncategorised" must be typed, or "cat" and "uncle" would list every bare tap. */
const TELLING_START = 5;

const startsName = (name: string, text: string) =>
  foldForSearch(name)
    .split(' ')
    .some((word) => word === text || (text.length >= TELLING_START && word.startsWith(text)));

function wordsOf(search: string, { categories, tags }: Catalog, uncategorised: string) {
  const typed = search.trim().split(/\s+/);
  const words = (typed.length > MAX_WORDS ? [search.trim()] : typed)
    .map(spellingsOf)
    .filter((spellings) => spellings.length > 0);
  if (words.length === 0) return undefined;
  return words.map((spellings): SearchWord => {
    // A name in another language must be typed in full, since the user does not see it.
    const isNamed = ({ name, aliases = [] }: Label) =>
      spellings.some(
        (text) => foldForSearch(name).includes(text) || aliases.map(foldForSearch).includes(text),
      );
    const named = (labels: Label[]) => labels.filter(isNamed).flatMap(({ ids }) => ids);
    return {
      spellings,
      uncategorised: spellings.some((text) => startsName(uncategorised, text)),
      categoryIds: named(categories),
      tagIds: named(tags),
    };
  });
}

/** A chosen category or tag that has since been deleted no longer filters. */
export const criteriaOf = (
  { search = '', categoryId, tagId, ...rest }: ItemFilter,
  catalog: Catalog,
  uncategorisedName = '',
): ItemCriteria => ({
  ...rest,
  words: wordsOf(search, catalog, uncategorisedName),
  category: categoryId === null ? 'uncategorised' : categoryOf(catalog, categoryId)?.ids,
  tagIds: tagId ? tagsOf(catalog, [tagId])[0]?.ids : undefined,
});

export const narrows = (criteria: ItemCriteria) =>
  Object.values(criteria).some((part) => part !== undefined);
