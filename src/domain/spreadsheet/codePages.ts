import { isomorphicDecode, isomorphicEncode, legacyHookDecode } from '@exodus/bytes/encoding.js';

/** The code pages that Excel saves text in, each with the locales that use it. The first match wins. */
const CODE_PAGES = {
  'windows-1250': /^(pl|cs|sk|hu|sl|hr|bs|ro|sq|sr-Latn)\b/,
  'windows-1251': /^(ru|uk|be|bg|mk|sr|kk)\b/,
  'windows-1253': /^el\b/,
  'windows-1254': /^(tr|az)\b/,
  'windows-1255': /^he\b/,
  'windows-1256': /^(ar|fa|ur)\b/,
  'windows-1257': /^(et|lv|lt)\b/,
  'windows-1258': /^vi\b/,
  'windows-874': /^th\b/,
  shift_jis: /^ja\b/,
  'euc-kr': /^ko\b/,
  big5: /^zh-(Hant|TW|HK)/,
  gbk: /^zh\b/,
};
const WESTERN = 'windows-1252';
const SAMPLE_BYTES = 4000;
/** Not worth offering: a control character, or another script in a Latin word. */
const GARBLED =
  /[\x80-\x9f\ufffd]|[a-z][\u0370-\u0e7f\u3000-\uffff]|[\u0370-\u0e7f\u3000-\uffff][a-z]/;

/** A byte-order mark overrules the code page. */
export const decodeText = (bytes: Uint8Array, codePage = 'utf-8') =>
  legacyHookDecode(bytes, codePage);

/** The ways to read the accented cell that shows most of them, the locale's own first. Unicode has none. */
export function readingsOf(bytes: Uint8Array, locale: string) {
  if (!decodeText(bytes).includes('\ufffd')) return [];
  const [own = WESTERN] = Object.entries(CODE_PAGES).find(([, users]) => users.test(locale)) ?? [];
  const read = (cell: Uint8Array) =>
    [own, WESTERN, ...Object.keys(CODE_PAGES), 'macintosh', 'utf-8']
      .map((value) => ({ value, text: decodeText(cell, value) }))
      .filter(({ text }, index, all) => all.findIndex((one) => one.text === text) === index)
      .filter(({ value, text }) => value === own || !GARBLED.test(text));
  const isAccent = (byte: number) => byte > 0x7f;
  const start = Math.max(0, bytes.findIndex(isAccent) - SAMPLE_BYTES / 2);
  const cells = isomorphicDecode(bytes.subarray(start, start + SAMPLE_BYTES)).split(/[\t\r\n",;]/);
  const accented = cells.map(isomorphicEncode).filter((cell) => cell.some(isAccent));
  return accented.map(read).sort((a, b) => b.length - a.length)[0] ?? [];
}
