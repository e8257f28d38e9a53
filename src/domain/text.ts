/** Letters whose stroke or ligature survives Unicode decomposition. */
const PLAIN: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', æ: 'ae', œ: 'oe', ς: 'σ' };

/** Going through upper case makes "ß" equal "SS". */
const withoutCase = (text: string) => text.toLowerCase().toUpperCase().toLowerCase();

/** Two category or tag names are the same name when their keys are equal. */
export const nameKey = (name: string) => withoutCase(name.trim().normalize('NFKC'));

/** Text as search sees it: without case or accents. */
export const foldForSearch = (text: string) =>
  withoutCase(text.normalize('NFKD'))
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[łøđæœς]/g, (letter) => PLAIN[letter] ?? letter);

/** Length as limits count it: an emoji outside the basic plane is one character, not two. */
export const lengthOf = (text: string) =>
  text.length - (text.match(/[\ud800-\udbff][\udc00-\udfff]/g)?.length ?? 0);
