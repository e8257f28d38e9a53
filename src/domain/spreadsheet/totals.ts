import { GONE, THINGS, wordKey } from './headings';
import type { Source } from './plan.types';
import type { Table } from './table';

const PERIOD =
  '(grand|sub|running|overall|(dai|week|month|year)ly|week|month|year|jan|feb|mar|apr|may|ju[nl]|aug|sep|oct|nov|dec)[a-z]{0,6}';
const COUNTED = `(${THINGS}|${GONE}|count|qty|number|of|for|sofar|todate)*`;
/** Says "total", and nothing that could name a thing. */
const PLAIN_LABEL = new RegExp(
  `^(${PERIOD}|${COUNTED})\\d*(totals?|sum|summe|gesamt|totaal|totale)${COUNTED}(${PERIOD})?\\d*$`,
);
const TOTAL_WORD = /\b((sub)?totals?|sum|summe|gesamt|totaal|totale)\b/i;
const MAYBE_TOTAL = /tota|sum|gesamt/i;

/** Tells rows of totals from rows of things, by their words and by the sums of the rows above. */
export function createTotalsCheck({ columns, ownExport, cell }: Table) {
  const above = { rows: 0, all: 0, sinceTotal: 0, dated: false, named: false };

  function isTotal(source: Source, quantity: number | null) {
    const [date, name] = [cell(source, 'date'), cell(source, 'name')];
    if (ownExport && date && cell(source, 'id')) return false;
    const labels = columns
      .filter(({ field }) => field !== 'note' || !(name || date))
      .map(({ index }) => source.cells[index] ?? '')
      .filter((text) => MAYBE_TOTAL.test(text));
    if (labels.some((text) => PLAIN_LABEL.test(wordKey(text)))) return true;
    const isSum = above.rows > 1 && (quantity === above.all || quantity === above.sinceTotal);
    const lacksDate = above.dated && !date;
    if (labels.some((text) => TOTAL_WORD.test(text))) return isSum || lacksDate;
    return quantity === above.all && isSum && (lacksDate || (above.named && !name && !date));
  }

  return {
    /** `quantity` is the row's figure, if it has one. */
    isTotal(source: Source, quantity: number | null) {
      const found = isTotal(source, quantity);
      if (found) above.sinceTotal = 0;
      return found;
    },
    count(source: Source, quantity: number) {
      above.rows++;
      above.all += quantity;
      above.sinceTotal += quantity;
      above.named ||= !!cell(source, 'name');
      // Where some rows leave the date to the row above, a missing one says nothing.
      above.dated = (above.dated || above.rows === 1) && !!cell(source, 'date');
    },
  };
}
