import type { Outcome } from '../outcomes';
import { wordKey } from './headings';

/** For each outcome: the words that plainly are it, and those that only point to it. */
const WORDS: [Outcome, certain: RegExp, likely: RegExp][] = [
  ['undecided', /^(undecided|)$/, /^(maybe|unsure|unknown|tbd|keep|kept)/],
  ['recycled', /^recycl(e|ed|ing)$/, /recycl|compost|scrap|shred|ewaste|bottlebank|textilebank/],
  ['sold', /^(sold|sell|sale)$/, /sold|sell|sale|ebay|vinted|marketplace|auction|carboot|consign/],
  [
    'donated',
    /^donat(e|ed|ion)$/,
    /donat|charit|thrift|goodwill|oxfam|opshop|give|gave|gift|free|friend|family|neighbo|shelter|library/,
  ],
  [
    'trashed',
    /^(trash|trashed|thrownaway|thrownout|threwaway|throwaway)$/,
    /trash|^bin|bin$|rubbish|garbage|thr[oe]w|toss|dump|landfill|skip|tip$|discard|waste|junk/,
  ],
];

/** The outcome that a cell names, or the best guess at it. */
export function readOutcome(cell: string): { outcome: Outcome; certain: boolean } {
  const key = wordKey(cell).replace(/^(items?|things?)/, '');
  const [named] = WORDS.find(([, certain]) => certain.test(key)) ?? [];
  const [likely = 'undecided'] = WORDS.find(([, , hint]) => hint.test(key)) ?? [];
  return { outcome: named ?? likely, certain: !!named };
}
