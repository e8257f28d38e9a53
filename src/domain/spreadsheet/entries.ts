import { addDays, type Day, FIRST_DAY } from '../days';
import { LIMITS } from '../limits';
import { lengthOf, nameKey } from '../text';
import { createRowIds } from './ids';
import { readOutcome } from './outcomeWords';
import type { Answers, Entry, LeftOut, Reason, Source } from './plan.types';
import { checkLimit, eachInTurn, type Pause } from './worksheet';
import type { Spellings } from './spellings';
import type { Table } from './table';
import { createTotalsCheck } from './totals';

/** A larger figure in one row is a mistake, such as a bar code. */
export const LARGEST_QUANTITY = 100_000;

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

/** What a quantity column's heading says of its things, as "Sold" or "Kitchen" does. */
function partsOf(table: Table) {
  const columns = table.columnsOf('quantity');
  const byOutcome = columns.some(({ heading, isPart }) => isPart && readOutcome(heading).certain);
  return columns.map((column) => {
    const { outcome } = readOutcome(column.heading);
    const isOutcome = byOutcome && outcome !== 'undecided';
    return {
      column,
      outcome: isOutcome ? outcome : null,
      category: !isOutcome && column.isPart && columns.length > 1 ? column.heading : null,
    };
  });
}

/** Turns each row into items, or gives the reason to leave it out. */
export async function readEntries(
  table: Table,
  spellings: Spellings,
  { today, countBareDates }: { today: Day } & Pick<Answers, 'countBareDates'>,
  pause: Pause,
) {
  const idOf = createRowIds(table.ownExport);
  const totals = createTotalsCheck(table);
  const parts = partsOf(table);
  // An item logged further east can be a day ahead of this device.
  const lastDay = table.ownExport ? addDays(today, 1) : today;
  const entries: Entry[] = [];
  const leftOut: LeftOut[] = [];
  let bareDates = 0;

  function addEntries(
    source: Source,
    day: Day | null,
    quantity: number,
    part?: (typeof parts)[number],
  ) {
    const { name, note } = wordsOf(table, source);
    const category = table.cell(source, 'category') || part?.category || null;
    const { key, outcome } = spellings.outcome(table.cell(source, 'outcome'));
    const headed = key === 'undecided' ? part?.outcome : null;
    const tags = tagsOf(table, source);
    const written = table.cell(source, 'id');
    const id = idOf(written, day ?? '', () => [
      quantity,
      headed ?? key,
      ...[name, category, tags.join(';'), note].map((text) =>
        text ? nameKey(text).replace(/\s+/g, ' ') : '',
      ),
    ]);
    for (let rest = quantity, piece = 1; rest > 0; rest -= LIMITS.quantity, piece++) {
      entries.push({
        id: piece === 1 ? id : `${id}-part${piece}`,
        exported: id === written,
        source,
        day,
        dated: day !== null,
        name,
        quantity: Math.min(rest, LIMITS.quantity),
        category,
        outcome: headed ?? outcome,
        tags,
        note,
      });
    }
    checkLimit('items', entries.length);
  }

  function read(source: Source): Reason | undefined {
    const [date, name] = [table.cell(source, 'date'), table.cell(source, 'name')];
    const figures = parts.flatMap((part) => {
      const text = table.textOf(source, part.column);
      return text ? { part, quantity: spellings.quantity(text) ?? NaN } : [];
    });
    const written = figures.length
      ? figures.reduce((sum, { quantity }) => sum + quantity, 0)
      : null;
    if (totals.isTotal(source, written)) return 'total';
    if (!date && !name && written === null) return 'nothing';
    const day = date ? spellings.day(source) : null;
    if (date && !(day && day >= FIRST_DAY)) return 'badDate';
    if (day && day > lastDay) return 'futureDate';
    const quantity = written ?? 1;
    if (Number.isNaN(quantity)) return 'badQuantity';
    if (quantity === 0) return 'zero';
    if (quantity > LARGEST_QUANTITY) return 'hugeQuantity';
    if (parts.length > 0 && written === null && !name) {
      bareDates++;
      if (!countBareDates) return 'bareDate';
    }
    if (written === null) addEntries(source, day, 1);
    for (const figure of figures) addEntries(source, day, figure.quantity, figure.part);
    totals.count(source, quantity);
    return undefined;
  }

  await eachInTurn(table.rows, pause, (source) => {
    const reason = read(source);
    if (reason) leftOut.push({ ...source, reason });
  });
  return { entries, leftOut, bareDates };
}
