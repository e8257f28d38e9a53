import { LIMITS } from '../limits';
import { isTooLong } from './content';

/** How far back from the limit a natural break is looked for. */
const REACH = 1000;

/** Best first: after a paragraph, a line, a sentence or a word. */
const BREAKS = [/^[^]*\n\s*\n/, /^[^]*\n/, /^[^]*([.!?…]["”’)]?\s+|[。！？])/, /^[^]*\s/];

/** Accents, joiners, variation selectors, skin tones and flag tags belong to what is before them. */
const CLINGS = /^[\p{M}\u200d\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]/u;
const FLAG_HALVES = /[\u{1f1e6}-\u{1f1ff}]*$/u;

function firstPart(text: string): string {
  // Twice the limit in UTF-16 units always holds the limit in characters.
  const characters = Array.from(text.slice(0, 2 * LIMITS.journalText + 2));
  const near = LIMITS.journalText - REACH;
  const upTo = (end: number) => characters.slice(0, end).join('');
  const tail = characters.slice(near, LIMITS.journalText).join('');
  for (const pattern of BREAKS) {
    const found = pattern.exec(tail);
    if (found) return upTo(near) + found[0];
  }
  const insideCharacter = (at: number) =>
    CLINGS.test(characters[at] ?? '') ||
    characters[at - 1] === '\u200d' ||
    (FLAG_HALVES.exec(upTo(at))?.[0].length ?? 0) % 4 !== 0;
  let end: number = LIMITS.journalText;
  while (end > near && insideCharacter(end)) end--;
  return upTo(end);
}

/** Text as entries that each fit the limit. Joined together, they are the text exactly. */
export function splitText(text: string): [string, ...string[]] {
  const parts: string[] = [];
  let rest = text;
  while (isTooLong(rest)) {
    const part = firstPart(rest);
    parts.push(part);
    rest = rest.slice(part.length);
  }
  return [...parts, rest] as string[] as [string, ...string[]];
}

type Placed = { day: string; createdAt: number };

/**
 * The parts of a split text are created a millisecond apart, the first part last, so that they read
 * in order in the list, which is newest first.
 */
export const continues = (part: Placed, before: Placed) =>
  part.day === before.day && part.createdAt === before.createdAt - 1;

/** Entries listed oldest first, with the parts of each split text put in their order. */
export function inReadingOrder<Entry extends Placed>(entries: readonly Entry[]): Entry[] {
  const texts: Entry[][] = [];
  for (const entry of entries) {
    const parts = texts.at(-1);
    if (parts?.[0] && continues(parts[0], entry)) parts.unshift(entry);
    else texts.push([entry]);
  }
  return texts.flat();
}
