import { foldForSearch } from '../text';

/** A title and notes may take this many rows above the headings. */
export const HEADING_SEARCH_ROWS = 50;

/** Lower case letters and digits only, without a remark in brackets: "Qty. (pcs)" is "qty". */
export const wordKey = (text: string) =>
  foldForSearch(text.replace(/(\S)\s*[([].*?[)\]]/g, '$1')).replace(
    /[\s\u200b-\u200f\ufeff!"$%&'()*+,./:;<=>?@[\\\]^_`|~–—-]/g,
    '',
  );

export const THINGS = '(?:item|thing|object|article|piece)s?';
export const GONE =
  '(?:removed|decluttered|cleared|gone|out|letgo|purged|discarded|donated|today|perday|logged)';
const oneOf = (words: string) => new RegExp(`^(?:${words.trim().split(/\s+/).join('|')})$`);

/** What a heading says about its column. Where that depends on the cells, `columns.ts` decides. */
const MEANINGS = {
  id: oneOf('id'),
  date: oneOf(`date datum fecha data when timestamp datetime created createdat removedat
    date(?:${GONE}|added|of.+) (?:${GONE}|removal|donation|entry|log)(?:date|on)`),
  name: oneOf(`name ${THINGS}name nameof${THINGS} what what(?:i|was|is|went|left).* product
    gegenstand artikel objet objeto nom nombre naam`),
  quantity: oneOf(`quantity quantities qty qnty count tally pcs units howmany.* anzahl menge aantal
    quantite cantidad quantita (?:number|no|num|#|count|qty|quantity)(?:of)?${THINGS}${GONE}?
    (?:number|no|#|count|qty|quantity)${GONE} (?:${THINGS}|daily)(?:count|qty|quantity) dailytotal`),
  category: oneOf(`(?:${THINGS})?(?:category|categories|type|kind) cat group kategorie categorie
    categoria`),
  outcome: oneOf(`outcome whereto where(?:it|they|did).* wentto goingto destination disposal.* fate
    disposition method action result status decision how whathappened.*`),
  tags: oneOf('tags? labels? keywords?'),
  note: oneOf('notes? comments? remarks? memo why reason story notiz(?:en)? notas?'),
  /** A date, unless it is a weekday, a month's name or the number of a day in a challenge. */
  day: oneOf('day month'),
  /** How many things had this outcome. */
  tallied: oneOf(`(?:${THINGS})?(?:donated|sold|recycled|trashed|thrown(?:away|out))`),
  /** A name in a list, and a quantity in a tally. */
  things: oneOf(`(?:${THINGS}|stuff)${GONE}? ${GONE}(?:${THINGS})?`),
  /** A quantity, unless it numbers the rows. */
  number: oneOf('number num no nr # n'),
  /** A quantity, or money, or a running total. */
  amount: oneOf(`amount total total${THINGS}`),
  /** The name if there is no other, else a note. */
  description: oneOf(`(?:${THINGS})?(?:description|details?|desc) title`),
  /** The category if there is no other, else a tag. */
  place: oneOf('rooms? area location zone space place where from raum zimmer'),
  /** Figures that are never a quantity. */
  other:
    oneOf(`.*(?:price|value|cost|weight|running|cumulative|sofar|todate|remaining).* goal target
    year week weekday time minutes size row index`),
};

export type Meaning = keyof typeof MEANINGS;

const ALL_MEANINGS = Object.keys(MEANINGS) as Meaning[];
/** These also turn up in titles, and in a row that groups the real headings. */
const VAGUE: Meaning[] = ['description', 'amount', 'other'];
const LONGEST_HEADING = 60;

export function meaningOf(heading: string): Meaning | undefined {
  if (!heading || heading.length > LONGEST_HEADING) return undefined;
  const key = wordKey(heading);
  return ALL_MEANINGS.find((meaning) => MEANINGS[meaning].test(key));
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
