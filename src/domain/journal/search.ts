import type { Day } from '../days';
import { foldForSearch, spellingsOf } from '../text';
import type { EntryContent } from './content';
import { longest } from './longest';

export interface JournalFilter {
  /** Words that the text must all contain, each in one of its spellings. */
  terms: string[];
  mood: number | null;
  /** The list starts at this day. */
  upTo?: Day;
}

/** The start of a text, or the part around a search's first word. */
export interface Excerpt {
  before: string;
  match: string;
  after: string;
}

const LEAD = 40;
const LENGTH = 280;
/** Each is a condition in a query, and a pasted page must not make hundreds. */
const MAX_TERMS = 32;

export const searchTerms = (typed: string) =>
  typed.split(/\s+/).filter(foldForSearch).slice(0, MAX_TERMS);

const spellingIn = (folded: string, term: string) =>
  spellingsOf(term).find((spelling) => folded.includes(spelling));

export function matchesFilter(content: EntryContent, { terms, mood }: JournalFilter): boolean {
  if (mood !== null && content.mood !== mood) return false;
  const folded = terms.length ? foldForSearch(content.text) : '';
  return terms.every((term) => spellingIn(folded, term));
}

/** Moves an index off the middle of a surrogate pair. */
const whole = (text: string, index: number) =>
  /[\udc00-\udfff]/.test(text.charAt(index)) ? index + 1 : index;

/** Folding changes lengths, so a place in folded text is found in the original by halving. */
function unfoldedIndex(text: string, foldedIndex: number): number {
  const foldedLength = (end: number) => foldForSearch(text.slice(0, whole(text, end))).length;
  const index = longest(text.length, (end) => foldedLength(end) <= foldedIndex);
  return whole(text, index);
}

export function excerptOf(source: string, [first]: readonly string[]): Excerpt {
  // Paragraphs stay apart, since each can run in its own direction.
  const text = source.trim().replace(/\s+/g, (gap) => (gap.includes('\n') ? '\n' : ' '));
  const folded = first ? foldForSearch(text) : '';
  const term = first && spellingIn(folded, first);
  const at = term ? folded.indexOf(term) : -1;
  const [start, end] = term
    ? [unfoldedIndex(text, at), unfoldedIndex(text, at + term.length)]
    : [0, 0];
  const paragraph = text.slice(text.lastIndexOf('\n', start) + 1, start);
  const lead = paragraph.slice(whole(paragraph, Math.max(0, paragraph.length - LEAD)));
  const fromWord = lead === paragraph ? lead : lead.slice(lead.indexOf(' ') + 1);
  const stop = whole(text, end + LENGTH);
  return {
    before: lead.length < start ? `…${fromWord}` : lead,
    match: text.slice(start, end),
    after: text.slice(end, stop) + (stop < text.length ? '…' : ''),
  };
}
