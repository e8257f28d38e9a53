import { looksLikeDate } from './dates';
import { type Meaning, meaningOf } from './headings';
import { firstOfMonth } from './partialDates';
import { isQuantity } from './quantities';
import { TICKED, UNTICKED, wordKey } from './words';
import { letterOf } from './worksheet';

/** What the user can say that a column holds. `only` picks the rows to import. */
export const ROLES = [
  'name',
  'quantity',
  'date',
  'category',
  'outcome',
  'tags',
  'note',
  'soldFor',
  'currency',
  'givenTo',
  'waiting',
  'only',
  'none',
] as const;
export type Role = (typeof ROLES)[number] | 'id';

type Contents = 'dates' | 'ticks' | 'numbering' | 'numbers' | 'text';

export interface Column {
  /** Its heading, or else its letter. Columns of several sheets with one key share a role. */
  key: string;
  index: number;
  heading: string;
  meaning: Meaning | undefined;
  contents: Contents;
  examples: string[];
  role: Role;
}

/**
 * The first column that fits a line takes its role, unless that role or the one in `without` is
 * taken. A line with no heading is for headings that are not known. A guess is asked about.
 */
const SUGGESTIONS: {
  role: Role;
  heading?: Meaning | Role;
  holds?: Contents;
  without?: Role;
  guess?: true;
}[] = [
  { role: 'date', heading: 'dateGone' },
  ...(['id', ...ROLES] as const).map((role) => ({ role, heading: role })),
  { role: 'quantity', heading: 'nombre', holds: 'numbers' },
  { role: 'name', heading: 'nombre' },
  { role: 'date', heading: 'day', holds: 'dates' },
  { role: 'date', heading: 'things', holds: 'dates' },
  { role: 'date', heading: 'tallied', holds: 'dates' },
  { role: 'date', heading: 'done', holds: 'dates' },
  { role: 'name', heading: 'things', holds: 'text' },
  { role: 'name', heading: 'tallied', holds: 'text', without: 'quantity' },
  { role: 'name', heading: 'description' },
  { role: 'note', heading: 'description' },
  { role: 'category', heading: 'place' },
  { role: 'tags', heading: 'place' },
  { role: 'quantity', heading: 'things', holds: 'numbers' },
  { role: 'quantity', heading: 'number', holds: 'numbers' },
  { role: 'quantity', heading: 'tallied', holds: 'numbers', without: 'name' },
  { role: 'quantity', holds: 'numbers', without: 'name', guess: true },
  { role: 'quantity', heading: 'amount', holds: 'numbers', guess: true },
  { role: 'quantity', heading: 'value', holds: 'numbers', without: 'name' },
  { role: 'quantity', heading: 'done', holds: 'numbers', without: 'name', guess: true },
  { role: 'date', holds: 'dates', guess: true },
  { role: 'name', holds: 'text', guess: true },
  { role: 'only', heading: 'done', guess: true },
  { role: 'only', heading: 'things', holds: 'ticks', guess: true },
  { role: 'only', heading: 'kept', holds: 'ticks', guess: true },
];

/** Its heading could be an outcome or a category, so it can be one of a tally's several quantities. */
export const isPart = ({ heading, meaning }: Column) =>
  heading !== '' && (!meaning || meaning === 'tallied');

/** The columns that must give up a role for this one to have it. */
export const rivalsFor = (role: Role, column: Column, columns: readonly Column[]) =>
  columns.filter(
    (other) =>
      other.role === role &&
      !['tags', 'note', 'none'].includes(role) &&
      !(role === 'quantity' && isPart(column) && isPart(other)),
  );

/** One of a name, a quantity or a date is enough. */
export const isEnough = (columns: readonly Column[]) =>
  columns.some(({ role }) => role === 'name' || role === 'quantity' || role === 'date');

function contentsOf(sample: readonly string[], meaning?: Meaning): Contents {
  const most = (test: (cell: string) => boolean) => sample.filter(test).length * 2 >= sample.length;
  if (most((cell) => looksLikeDate(firstOfMonth(cell) ?? cell))) return 'dates';
  const counts = sample.length > 2 && sample.every((cell, row) => cell === `${row + 1}`);
  if (counts && meaning === 'number') return 'numbering';
  if (most(isQuantity)) return 'numbers';
  return sample.map(wordKey).every((key) => TICKED.test(key) || UNTICKED.test(key))
    ? 'ticks'
    : 'text';
}

const SAMPLE_CELLS = 40;
const MOST_COLUMNS = 100;

/** The columns that have anything under their heading, with no roles yet. */
export function findColumns(headings: readonly string[], rows: readonly string[][]): Column[] {
  const samples: string[][] = [];
  for (const cells of rows) {
    cells.slice(0, MOST_COLUMNS).forEach((cell, index) => {
      if (cell && (samples[index] ??= []).length < SAMPLE_CELLS) samples[index].push(cell);
    });
  }
  return samples.flatMap((sample, index) => {
    const heading = headings[index] ?? '';
    const key = heading && headings.indexOf(heading) === index ? heading : letterOf(index);
    const [meaning, examples] = [meaningOf(heading), [...new Set(sample)].slice(0, 3)];
    const contents = contentsOf(sample, meaning);
    return { key, index, heading, meaning, examples, contents, role: 'none' };
  });
}

/** Gives the columns their roles, and returns those that could be read another way. */
export function suggestRoles(columns: readonly Column[]): Column[] {
  const has = (role?: Role) => columns.some((column) => column.role === role);
  const guessed: Column[] = [];
  for (const { role, heading, holds, without, guess } of SUGGESTIONS) {
    for (const column of columns) {
      const fits = column.meaning === heading && (!holds || holds === column.contents);
      const isFree = column.role === 'none' && rivalsFor(role, column, columns).length === 0;
      if (!fits || !isFree || has(without)) continue;
      column.role = role;
      if (guess) guessed.push(column);
    }
  }
  const mayCount: (Meaning | undefined)[] = ['quantity', 'things', 'tallied'];
  if (!has('name')) mayCount.push('amount');
  if (!has('quantity')) mayCount.push(undefined);
  const mayMatter = ({ contents, meaning }: Column) =>
    contents === 'numbers'
      ? mayCount.includes(meaning)
      : contents === 'dates' || contents === 'ticks';
  return columns.filter((one) => guessed.includes(one) || (one.role === 'none' && mayMatter(one)));
}
