/** Letters whose stroke or ligature survives Unicode decomposition. */
const PLAIN: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', æ: 'ae', œ: 'oe', ς: 'σ' };

/** Accents, and the vowel points of Hebrew and Arabic. */
const MARKS = /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670]/g;

/** Going through upper case makes "ß" equal "SS". */
const withoutCase = (text: string) => text.toLowerCase().toUpperCase().toLowerCase();

/** Two category or tag names are the same name when their keys are equal. */
export const nameKey = (name: string) => withoutCase(name.trim().normalize('NFKC'));

const APOSTROPHES_AND_HYPHENS = /['`‘’ʻʼ′\u00ad\u2010-\u2013-]/g;

/**
 * Text as search sees it: without case, accents, apostrophes or hyphens. What remains is composed
 * again, so that a Korean syllable or a voiced kana is not found by a part of it. Stored rows hold
 * this, so a change here needs a migration, after which `refoldSearch` runs.
 */
export const foldForSearch = (text: string) =>
  withoutCase(text.normalize('NFKD'))
    .replace(MARKS, '')
    .replace(APOSTROPHES_AND_HYPHENS, '')
    .replace(/[“”]/g, '"')
    .replace(/[łøđæœς]/g, (letter) => PLAIN[letter] ?? letter)
    .normalize('NFC');

/** A searched word, folded. "T-shirt" is looked for as "t shirt" and as "tshirt", in that order. */
export function spellingsOf(word: string) {
  const parts = word
    .split(/[\u2010-\u2013-]/)
    .map(foldForSearch)
    .filter(Boolean);
  return parts.length > 1 ? [parts.join(' '), parts.join('')] : parts;
}

/** Length as limits count it: an emoji outside the basic plane is one character, not two. */
export const lengthOf = (text: string) =>
  text.length - (text.match(/[\ud800-\udbff][\udc00-\udfff]/g)?.length ?? 0);
