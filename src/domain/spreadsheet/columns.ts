import { CSV_HEADINGS } from '../transfer/csv';
import { looksLikeDate } from './dates';
import { findHeadingRow, type Meaning, meaningOf, wordKey } from './headings';
import { firstOfMonth } from './partialDates';
import { isQuantity } from './quantities';
import { isFilled, type Worksheet } from './worksheet';

/** What the user can say that a column holds. */
export const FIELDS = ['name', 'quantity', 'date', 'category', 'outcome', 'tags', 'note'] as const;
export type Field = (typeof FIELDS)[number] | 'id';

/** Several columns can go into these. */
const takesMany = (field: Field | null) => field === 'tags' || field === 'note';

export interface Column {
  /** From 0 for column A. */
  index: number;
  heading: string;
  examples: string[];
  /** Null leaves the column out. */
  field: Field | null;
  /** Its heading could be an outcome or a category, so it can be one of several quantities. */
  isPart: boolean;
}

export interface Layout {
  /** -1 when the sheet has no headings. */
  headingRow: number;
  /** Those with anything under the heading. */
  columns: Column[];
  /** The headings did not settle every column that matters, so the user should look. */
  unsure: boolean;
  /** It has every heading of the app's own export, so its text is read exactly. */
  ownExport: boolean;
}

const SAMPLE_CELLS = 40;
const MOST_COLUMNS = 60;

/** Figures under these headings may be things, so they are never passed over without a word. */
const COUNTING: Meaning[] = ['quantity', 'things', 'tallied', 'amount'];

type Contents = 'dates' | 'numbering' | 'numbers' | 'text';

function contentsOf(sample: readonly string[]): Contents {
  const most = (test: (cell: string) => boolean) => sample.filter(test).length * 2 >= sample.length;
  if (most((cell) => looksLikeDate(firstOfMonth(cell) ?? cell))) return 'dates';
  if (sample.length > 2 && sample.every((cell, row) => cell === `${row + 1}`)) return 'numbering';
  return most(isQuantity) ? 'numbers' : 'text';
}

type Candidate = Column & { meaning: Meaning | undefined; contents: Contents };

/** Gives columns their fields, the clearest headings first. Returns whether any is in doubt. */
function assignFields(columns: readonly Candidate[]) {
  const has = (field: Field) => columns.some((column) => column.field === field);
  function assign(field: Field, meaning: Meaning | undefined, ...contents: Contents[]) {
    const fitting = columns.filter(
      (column) =>
        !column.field &&
        column.meaning === meaning &&
        (contents.length === 0 || contents.includes(column.contents)),
    );
    const taken = fitting.slice(0, has(field) && !takesMany(field) ? 0 : 1);
    for (const column of taken) column.field = field;
    return taken.length > 0;
  }

  for (const field of ['id', ...FIELDS] as const) assign(field, field);
  assign('date', 'day', 'dates');
  assign('date', 'things', 'dates');
  assign('date', 'tallied', 'dates');
  assign('name', 'things', 'text');
  if (!has('name') && !has('quantity')) assign('name', 'tallied', 'text');
  assign('name', 'description');
  assign('note', 'description');
  assign('category', 'place');
  assign('tags', 'place');
  const counts: Contents[] = has('name') ? ['numbers'] : ['numbers', 'numbering'];
  assign('quantity', 'things', ...counts);
  assign('quantity', 'number', 'numbers');

  // A tally can have a column for each outcome or category. A lone one beside a total is not that.
  const parts = columns.filter(
    ({ isPart, field, contents }) => isPart && !field && counts.includes(contents),
  );
  const isBreakdown =
    !has('name') &&
    !has('quantity') &&
    (parts.length > 1 || !columns.some(({ meaning }) => meaning === 'amount'));
  if (isBreakdown) for (const part of parts) part.field = 'quantity';

  const guessed = [
    isBreakdown && parts.some(({ meaning }) => !meaning),
    assign('date', undefined, 'dates'),
    assign('quantity', 'amount', ...counts),
    !has('name') && assign('quantity', undefined, ...counts),
    !has('quantity') && assign('name', undefined, 'text'),
  ];
  // With no headings, a list still has its names.
  if (columns.every(({ heading }) => !heading)) assign('name', undefined, 'text');
  const passedOver = ({ field, meaning, contents }: Candidate) =>
    !field &&
    counts.includes(contents) &&
    (meaning
      ? COUNTING.includes(meaning) && !(meaning === 'amount' && has('name'))
      : !has('quantity'));
  return guessed.includes(true) || columns.some(passedOver) || !isEnough(columns);
}

/** One of a name, a quantity or a date is enough. */
export const isEnough = (columns: readonly Column[]) =>
  columns.some(({ field }) => field === 'name' || field === 'quantity' || field === 'date');

/** The changes that give a column a field, taking it from any column that had it alone. */
export function reassign(columns: readonly Column[], index: number, field: Field | null) {
  const joins = field === 'quantity' && columns.some((one) => one.index === index && one.isPart);
  const displaced = columns.filter(
    (other) => other.field === field && !takesMany(field) && !(joins && other.isPart),
  );
  return { ...Object.fromEntries(displaced.map((other) => [other.index, null])), [index]: field };
}

/** Finds the headings of sheets that are laid out alike, and what each column holds. */
export function layoutOf(worksheets: readonly Worksheet[]): Layout {
  const samples: string[][] = [];
  const headingRows = worksheets.map(({ rows }) => findHeadingRow(rows));
  worksheets.forEach(({ rows }, worksheet) => {
    for (let row = (headingRows[worksheet] ?? -1) + 1; row < rows.length; row++) {
      rows[row]?.forEach((cell, index) => {
        if (!cell || index >= MOST_COLUMNS) return;
        const sample = (samples[index] ??= []);
        if (sample.length < SAMPLE_CELLS) sample.push(cell);
      });
    }
  });
  const headingRow = headingRows[0] ?? -1;
  const headings = worksheets[0]?.rows[headingRow] ?? [];
  const candidates = samples.flatMap((sample, index): Candidate => {
    const heading = headings[index] ?? '';
    const examples = [...new Set(sample)].slice(0, 3);
    const [meaning, contents] = [meaningOf(heading), contentsOf(sample)];
    const isPart = heading !== '' && (!meaning || meaning === 'tallied');
    return { index, heading, examples, isPart, field: null, meaning, contents };
  });
  // One known word under other rows may be just another row of a list with no headings.
  const loneHeading =
    headings.filter(Boolean).length === 1 && worksheets[0]?.rows.findIndex(isFilled) !== headingRow;
  const unsure = assignFields(candidates) || loneHeading;
  const keys = headings.map(wordKey);
  return {
    headingRow,
    unsure,
    columns: candidates.map(({ meaning: _meaning, contents: _contents, ...column }) => column),
    ownExport: CSV_HEADINGS.every((heading) => keys.includes(heading)),
  };
}
