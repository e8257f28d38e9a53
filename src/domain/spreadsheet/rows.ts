import { addDays, type Day, FIRST_DAY } from '../days';
import { LIMITS } from '../limits';
import { lengthOf } from '../text';
import { isPart } from './columns';
import { fingerprintOf } from './ids';
import type { Destination, Remark, Row, Thing } from './plan.types';
import { readQuantity } from './quantities';
import type { Spellings } from './spellings';
import { cellOf, columnsOf, type Line, type Table, textOf } from './table';
import { createTotalsCheck } from './totals';
import { readWhereabouts } from './whereabouts';
import { readOutcome } from './words';

/** A larger figure in one row is a mistake, such as a bar code. */
export const LARGEST_QUANTITY = 100_000;

// A column that numbers its rows 1, 2, 3 would match the rows of any other such file.
const MADE_HERE = /^([0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}|import-[\w-]{16,80})$/i;
const ANY_WITH_HYPHEN = /^\w[\w-]{0,40}-[\w-]{1,40}$/;

/** A name over the limit is shortened, and kept whole in the note. */
function wordsOf(line: Line, forNote: string[]) {
  const columns = columnsOf(line.table, 'note');
  const notes = columns.map((column, position) => {
    const text = textOf(line, column);
    const labelled = text && column.heading && (position > 0 || /^\W*[\d.,]+\W*$/.test(text));
    return labelled && columns.length > 1 ? `${column.heading}: ${text}` : text;
  });
  const whole = cellOf(line, 'name');
  const fits = lengthOf(whole) <= LIMITS.itemName;
  const name = fits ? whole : `${[...whole].slice(0, LIMITS.itemName - 1).join('')}…`;
  const note = [fits ? '' : whole, ...notes, ...forNote].filter(Boolean).join('\n');
  const tags = columnsOf(line.table, 'tags')
    .flatMap((column) => textOf(line, column).split(line.table.ownExport ? ';' : /[;,\n]/))
    .flatMap((tag) => tag.trim() || []);
  return { name: name || null, note: note || null, tags };
}

/** What each quantity column's heading says of its things, as "Sold" or "Kitchen" does. */
function partsOf(table: Table) {
  const columns = columnsOf(table, 'quantity');
  const byOutcome = columns.some((one) => isPart(one) && readOutcome(one.heading).certain);
  return columns.map((column) => {
    const { outcome } = readOutcome(column.heading);
    if (byOutcome && outcome !== 'undecided') return { column, outcome };
    return { column, category: isPart(column) && columns.length > 1 ? column.heading : null };
  });
}

/** Returns a function that reads the lines of one sheet, in their order. */
export function createRowReader(table: Table, spellings: Spellings, destination: Destination) {
  const { today, currency } = destination;
  const isTotal = createTotalsCheck();
  const parts = partsOf(table);
  const [hasNames, hasTicks] = [columnsOf(table, 'name')[0], columnsOf(table, 'only')[0]];
  // An item logged further east can be a day ahead of this device.
  const lastDay = table.ownExport ? addDays(today, 1) : today;
  let dayAbove: Row['dayAbove'];
  const outcomeOf = (line: Line) => spellings.outcomes.get(cellOf(line, 'outcome'));

  function thingOf(line: Line, day: Day | null, quantity: number, part?: (typeof parts)[0]): Thing {
    const { key = 'undecided', meaning = 'undecided' } = outcomeOf(line) ?? {};
    const headed = key === 'undecided' ? part?.outcome : undefined;
    const meant = headed ?? meaning;
    const outcome = meant === 'leaveOut' ? 'undecided' : meant;
    const category = cellOf(line, 'category') || part?.category || null;
    const { forNote, ...whereabouts } = readWhereabouts(line, outcome, spellings.decimal, currency);
    const details = { ...wordsOf(line, forNote), day, quantity, category, ...whereabouts };
    const id = cellOf(line, 'id');
    const exported = MADE_HERE.test(id) || (table.ownExport && ANY_WITH_HYPHEN.test(id));
    return { ...details, id, exported, fingerprint: fingerprintOf(details, headed ?? key) };
  }

  function quantityFault(quantity: number) {
    if (Number.isNaN(quantity)) return 'badQuantity';
    if (quantity > LARGEST_QUANTITY) return 'hugeQuantity';
    return quantity === 0 ? 'zero' : undefined;
  }

  function doubtAbout(line: Line, dated: boolean, counted: boolean): Remark | undefined {
    if (hasTicks && spellings.unticked.has(cellOf(line, 'only'))) return 'kept';
    if (outcomeOf(line)?.meaning === 'leaveOut') return 'kept';
    if (table.hidden?.has(line.index)) return 'hidden';
    if (cellOf(line, 'name')) return undefined;
    if (parts.length > 0 && !counted) return 'bareDate';
    return hasNames && !dated ? 'bareFigure' : undefined;
  }

  return (line: Line): Row[] => {
    const figures = parts.flatMap((part) => {
      const text = textOf(line, part.column);
      return text ? { part, quantity: readQuantity(text, spellings.decimal) ?? NaN } : [];
    });
    const sum = figures.length ? figures.reduce((all, { quantity }) => all + quantity, 0) : null;
    const apart = line.apart ?? (isTotal(line, sum) ? 'total' : undefined);
    const [date, day] = [cellOf(line, 'date'), spellings.days.get(line) ?? null];
    let fault: Remark | undefined;
    if (date && !(day && day >= FIRST_DAY)) fault = 'badDate';
    if (day && day > lastDay) fault = 'futureDate';
    if (date && !apart) dayAbove = fault ? null : day;
    if (!date && !cellOf(line, 'name') && sum === null) fault = 'nothing';
    fault ??= quantityFault(sum ?? 1);

    const [worksheet, number] = [table.name, line.index + 1];
    const key = worksheet ? `${worksheet}!${number}` : `${number}`;
    const remark = apart ?? fault ?? doubtAbout(line, !!date, sum !== null);
    const row = { key, worksheet, number, cells: line.cells, dayAbove, remark, included: false };
    if (fault) return [row];
    if (sum === null) return [{ ...row, thing: thingOf(line, day, 1) }];
    return figures
      .filter(({ quantity }) => quantity > 0)
      .map(({ part, quantity }) => ({
        ...row,
        key: parts.length > 1 ? `${key} ${part.column.key}` : key,
        thing: thingOf(line, day, quantity, part),
      }));
  };
}
