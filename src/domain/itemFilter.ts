import * as z from 'zod';
import { type Catalog, categoryOf, tagsOf } from './catalog';
import type { Day } from './days';
import { checkForm, dayField, rule } from './forms';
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

/** A filter in the terms that items are stored in. An item must meet every part. */
export interface ItemCriteria extends DayRange {
  /** Folded for search. Each must be somewhere in the name or note. */
  words?: string[];
  category?: string[] | 'uncategorised';
  outcome?: Outcome;
  /** Any of them. */
  tagIds?: string[];
  runId?: string;
}

/** More words than this are a pasted passage, which is looked for whole. */
const MAX_WORDS = 12;

function wordsOf(search: string) {
  const text = foldForSearch(search).trim();
  if (!text) return undefined;
  const words = text.split(/\s+/);
  return words.length > MAX_WORDS ? [text] : words;
}

/** A chosen category or tag that has since been deleted no longer filters. */
export const criteriaOf = (
  { search = '', categoryId, tagId, ...rest }: ItemFilter,
  catalog: Catalog,
): ItemCriteria => ({
  ...rest,
  words: wordsOf(search),
  category: categoryId === null ? 'uncategorised' : categoryOf(catalog, categoryId)?.ids,
  tagIds: tagId ? tagsOf(catalog, [tagId])[0]?.ids : undefined,
});

export const narrows = (criteria: ItemCriteria) =>
  Object.values(criteria).some((part) => part !== undefined);

export const checkDayRange = (range: DayRange) =>
  checkForm(
    z
      .object({ from: dayField.optional(), to: dayField.optional() })
      .superRefine(
        rule(({ from, to }) => !!from && !!to && to < from && { code: 'endsBeforeStart' }, 'to'),
      ),
    range,
  );
