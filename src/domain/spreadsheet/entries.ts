import { addDays, type Day } from '../days';
import { LIMITS } from '../limits';
import { lengthOf, nameKey } from '../text';
import { wordKey } from './headings';
import { createRowIds } from './ids';
import type { Answers, Entry, LeftOut, Reason, Source } from './plan.types';
import { checkLimit, eachInTurn, type Pause } from './sheet';
import type { Spellings } from './spellings';
import type { Table } from './table';

/** A larger figure in one row is a mistake, such as a bar code. */
export const LARGEST_QUANTITY = 100_000;

const PERIOD =
  '(grand|sub|running|overall|(dai|week|month|year)ly|week|month|year|jan|feb|mar|apr|may|ju[nl]|aug|sep|oct|nov|dec)[a-z]{0,6}';
const TOTAL = new RegExp(
  `^(${PERIOD})?\\d*(totals?|sum|summe|gesamt|totaal|totale)(items|things|count|qty|sofar|(for)?${PERIOD})?\\d*$`,
);
const MAYBE_TOTAL = /tota|sum|gesamt/i;

function isTotal({ columns, ownExport, cell }: Table, source: Source) {
  if (ownExport && cell(source, 'id') && cell(source, 'date')) return false;
  return columns.some(({ index, field }) => {
    const text = source.cells[index] ?? '';
    const isLabel = field !== 'note' || !(cell(source, 'name') || cell(source, 'date'));
    return isLabel && MAYBE_TOTAL.test(text) && TOTAL.test(wordKey(text));
  });
}

/** A name over the limit is shortened, and kept whole in the note. */
function wordsOf(table: Table, source: Source) {
  const columns = table.columnsOf('note');
  const lines = columns.map((column, position) => {
    const text = table.textOf(source, column);
    const labelled = text && column.heading && (position > 0 || /^\W*[\d.,]+\W*$/.test(text));
    return labelled && columns.length > 1 ? `${column.heading}: ${text}` : text;
  });
  const whole = table.cell(source, 'name');
  const fits = lengthOf(whole) <= LIMITS.itemName;
  const name = fits ? whole : `${[...whole].slice(0, LIMITS.itemName - 1).join('')}…`;
  const note = (fits ? lines : [whole, ...lines]).filter(Boolean).join('\n');
  return { name: name || null, note: note || null };
}

const tagsOf = (table: Table, source: Source) =>
  table
    .columnsOf('tags')
    .flatMap((column) => table.textOf(source, column).split(table.ownExport ? ';' : /[;,\n]/))
    .map((tag) => tag.trim())
    .filter(Boolean);

/** Turns each row into items, or gives the reason to leave it out. */
export async function readEntries(
  table: Table,
  spellings: Spellings,
  { today, skipBareDates }: { today: Day } & Pick<Answers, 'skipBareDates'>,
  pause: Pause,
) {
  const idOf = createRowIds(table.ownExport);
  const hasQuantities = table.columnsOf('quantity').length > 0;
  // An item logged further east can be a day ahead of this device.
  const lastDay = table.ownExport ? addDays(today, 1) : today;
  const entries: Entry[] = [];
  const leftOut: LeftOut[] = [];
  let [sum, bareDates] = [0, 0];

  function read(source: Source): Reason | undefined {
    if (isTotal(table, source)) return 'total';
    const [date, figure] = [table.cell(source, 'date'), table.cell(source, 'quantity')];
    const words = wordsOf(table, source);
    if (!date && !figure && !words.name) return 'nothing';
    const day = date ? spellings.day(date) : null;
    // Moments before 1970 cannot be stored, and the first day is how a zero prints.
    if (date && !(day && day > '1970-01-01')) return 'badDate';
    if (day && day > lastDay) return 'futureDate';
    const quantity = figure ? spellings.quantity(figure) : 1;
    if (quantity === null) return 'badQuantity';
    if (quantity === 0) return 'zero';
    if (quantity > LARGEST_QUANTITY) return 'hugeQuantity';

    const filled = source.cells.filter(Boolean).length;
    const [first] = entries;
    const isBareSum = !date && !words.name && quantity === sum && entries.length > 1;
    if (isBareSum && (first?.name || first?.dated)) return 'total';
    if (hasQuantities && date && filled === 1) {
      bareDates++;
      if (skipBareDates) return 'bareDate';
    }

    const category = table.cell(source, 'category') || null;
    const { key, outcome } = spellings.outcome(table.cell(source, 'outcome'));
    const tags = tagsOf(table, source);
    const id = idOf(table.cell(source, 'id'), day ?? '', () => [
      quantity,
      key,
      ...[words.name, category, tags.join(';'), words.note].map((text) =>
        text ? nameKey(text).replace(/\s+/g, ' ') : '',
      ),
    ]);
    for (let rest = quantity, part = 1; rest > 0; rest -= LIMITS.quantity, part++) {
      entries.push({
        id: part === 1 ? id : `${id}-part${part}`,
        source,
        day,
        dated: day !== null,
        name: words.name,
        quantity: Math.min(rest, LIMITS.quantity),
        category,
        outcome,
        tags,
        note: words.note,
      });
    }
    checkLimit('items', entries.length);
    sum += quantity;
    return undefined;
  }

  await eachInTurn(table.rows, pause, (source) => {
    const reason = read(source);
    if (reason) leftOut.push({ ...source, reason });
  });
  return { entries, leftOut, bareDates };
}
