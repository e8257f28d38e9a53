import { HEADINGS, wordKey } from './words';

/** A title and notes may take this many rows above the headings. */
export const HEADING_SEARCH_ROWS = 50;

export type Meaning = keyof typeof HEADINGS;

const MEANINGS = Object.keys(HEADINGS) as Meaning[];
/** These also turn up in titles, and in a row that groups the real headings. */
const VAGUE: Meaning[] = ['description', 'amount', 'value', 'other', 'done', 'kept'];
const LONGEST_HEADING = 60;

export function meaningOf(heading: string): Meaning | undefined {
  if (!heading || heading.length > LONGEST_HEADING) return undefined;
  const key = wordKey(heading);
  return MEANINGS.find((meaning) => HEADINGS[meaning].test(key));
}

/** The first of the rows with the most known headings, or -1. A row with a figure in it is data. */
export function findHeadingRow(rows: readonly (readonly string[])[]): number {
  let [best, bestScore, filledAbove, widestAbove] = [-1, 0, 0, 0];
  for (const [index, cells] of rows.entries()) {
    const filled = cells.filter(Boolean);
    if (filled.length === 0) continue;
    const known = [...new Set(filled.map(meaningOf))].filter((meaning) => meaning !== undefined);
    const weight = known.reduce((sum, meaning) => sum + (VAGUE.includes(meaning) ? 0.5 : 1), 0);
    const figures = filled.filter((cell) => /^\d[\d\s.,:/-]*$/.test(cell)).length;
    // In a list, "Stuff" or "Notes" is one of the rows. A heading stands apart from what is above.
    const standsApart = filled.length > widestAbove || !rows[index - 1]?.some(Boolean);
    const score = known.length === 1 && !(standsApart && filledAbove <= 3) ? 0 : weight - figures;
    widestAbove = Math.max(widestAbove, filled.length);
    if (score > bestScore) [best, bestScore] = [index, score];
    if (++filledAbove === HEADING_SEARCH_ROWS) break;
  }
  return best;
}
