/** The zero of each script, which its other nine digits follow. Older Hermes has no `\p{Nd}`. */
const ZEROS = [
  0x30, 0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xde6,
  0xe50, 0xed0, 0xf20, 0x1040, 0x1090, 0x17e0, 0x1810, 0x1946, 0x19d0, 0x1a80, 0x1a90, 0x1b50,
  0x1bb0, 0x1c40, 0x1c50, 0xa620, 0xa8d0, 0xa900, 0xa9d0, 0xa9f0, 0xaa50, 0xabf0, 0x104a0, 0x10d30,
  0x10d40, 0x11066, 0x110f0, 0x11136, 0x111d0, 0x112f0, 0x11450, 0x114d0, 0x11650, 0x116c0, 0x116d0,
  0x116da, 0x11730, 0x118e0, 0x11950, 0x11bf0, 0x11c50, 0x11d50, 0x11da0, 0x11de0, 0x11f50, 0x16130,
  0x16a60, 0x16ac0, 0x16b50, 0x16d70, 0x1ccf0, 0x1e140, 0x1e2f0, 0x1e4f0, 0x1e5f1, 0x1e950,
];

function westernDigit(character: string) {
  const code = character.codePointAt(0) ?? 0;
  const zero = ZEROS.find((one) => code >= one && code < one + 10);
  return zero === undefined ? character : String(code - zero);
}

/** Wide and styled digits become plain too, and the unseen marks of right-to-left text go. */
export const withWesternDigits = (text: string) =>
  Array.from(text.normalize('NFKC').replace(/[\u061c\u200e\u200f]/g, ''), westernDigit).join('');

/** Thousands set apart by one mark throughout, with India's pairs allowed before the last three. */
const GROUPED = /^[1-9]\d{0,2}([ ,.'’٬،⹁])(?:\d{2,3}\1)*\d{3}$/;

const decimalMarkOf = (locale?: string) =>
  withWesternDigits(new Intl.NumberFormat(locale).format(1.5)).replace(/\d/g, '');

/**
 * A typed whole number in any script's digits, or null. Thousands may be grouped by any mark but
 * the locale's decimal one, so "2,027" is 2027 in English and a fraction in German.
 */
export function parseWholeNumber(typed: string, locale?: string): number | null {
  const text = withWesternDigits(typed).trim();
  if (/^\d+$/.test(text)) return Number(text);
  const mark = GROUPED.exec(text)?.[1];
  return mark && mark !== decimalMarkOf(locale) ? Number(text.replace(/\D/g, '')) : null;
}
