import type { Catalog } from '../catalog';
import type { Day } from '../days';
import type { LabelKind } from '../labelForm';
import type { Outcome } from '../outcomes';
import type { Item, StartingCount } from '../records';
import type { Column, Role } from './columns';
import type { DateOrder } from './dates';
import type { DecimalMark } from './quantities';
import type { OutcomeMeaning } from './words';

/** What the user has chosen in the preview. */
export interface Answers {
  codePage?: string;
  worksheet?: number | 'all';
  /** By the column's key. */
  roles?: Record<string, Role>;
  order?: DateOrder;
  year?: number;
  /** For cells such as "Feb-26": the month's first day, a day with no year, or left out. */
  months?: 'first' | 'days' | 'skip';
  decimal?: DecimalMark;
  /** These two are by a cell's `wordKey`. */
  outcomes?: Record<string, OutcomeMeaning>;
  only?: Record<string, 'include' | 'skip'>;
  undated?: 'startingCount' | 'day' | 'rowAbove';
  /** The day for rows with no date, or on which their starting count began. */
  undatedDay?: Day;
  /** The id of the undated list that this one replaces, or "none". */
  replaces?: string;
  changed?: 'update' | 'add' | 'skip';
  /** For all the rows with one remark, and then for single rows by their key. */
  remarks?: Partial<Record<Remark, 'include' | 'skip'>>;
  rows?: Record<string, boolean>;
}

export type Topic = Exclude<keyof Answers, 'roles' | 'rows' | 'undatedDay'>;
export type Value = string | number;

/** It is shown as its text or its day, or else in the app's words for its value. */
export interface Choice<V = Value> {
  value: V;
  text?: string;
  day?: Day | null;
  lacksYear?: boolean;
  count?: number;
}

/** What the file leaves open. A question stays once answered, so that it can be changed. */
export interface Question<V = Value> {
  topic: Topic;
  /** Which one, for a topic that has several. */
  part?: string;
  example?: string;
  count?: number;
  choices: readonly Choice<V>[];
  suggestion?: V;
  answer?: V;
}

/** Rows with these remarks are left out, and one answer puts them all back. */
export const ASKED_REMARKS = [
  'hidden',
  'bareDate',
  'differs',
  'deletedHere',
  'alreadyHere',
] as const;

export type Remark =
  | (typeof ASKED_REMARKS)[number]
  | ('badDate' | 'futureDate' | 'badQuantity' | 'hugeQuantity' | 'zero' | 'nothing' | 'longNote')
  | ('title' | 'headings' | 'extraCells' | 'total' | 'kept' | 'changed' | 'bareFigure');

/** What a row says. Its category and tags are names, since some do not exist yet. */
export interface Thing extends Pick<Item, 'waiting' | 'soldFor' | 'givenTo'> {
  /** Matching gives it one, unless the row is one of the app's own export. */
  id: string;
  exported: boolean;
  /** Of all that the row says but its day. */
  fingerprint: string;
  /** Null joins the starting count. */
  day: Day | null;
  name: string | null;
  quantity: number;
  category: string | null;
  outcome: Outcome;
  tags: string[];
  note: string | null;
}

/** A row of the file as it will be. A tally's row is one of these for each of its figures. */
export interface Row {
  key: string;
  worksheet: string;
  /** As a spreadsheet numbers it. */
  number: number;
  cells: readonly string[];
  /** A row without one cannot be put back. */
  thing?: Thing;
  /** The nearest date at or above it. Null if that one cannot be used. */
  dayAbove?: Day | null;
  remark?: Remark;
  included: boolean;
  /** The stored items that it updates. */
  replaced?: Item[];
}

export type ThingRow = Row & { thing: Thing };
export type Labels = Record<LabelKind, string[]>;

/** The rows of one file that had no date. `counted` is false when they were given a day. */
export type UndatedList = Pick<
  StartingCount,
  'id' | 'count' | 'day' | 'importedAs' | 'firstRows'
> & {
  counted: boolean;
  /** The count of the list whose place it takes. */
  replaced?: number;
};

/** What a device keeps from one import for the next. */
export interface ImportMemory {
  byHeadings: Record<string, Pick<Answers, 'roles' | 'outcomes' | 'only'>>;
  /** The last undated list that was given a day. */
  list?: UndatedList;
}

/** All that the preview shows, and all that confirming it writes. */
export interface Plan {
  questions: Question[];
  /** A question has no answer and no suggestion, so nothing can be added yet. */
  waiting: boolean;
  columns: Column[];
  doubtfulColumns: Column[];
  rows: Row[];
  things: number;
  /** The things from earlier imports whose place those take. */
  replaced: number;
  span?: [first: Day, last: Day];
  list?: UndatedList;
  newLabels: Labels;
  /** Names that cannot become labels, and are written in their items' notes. */
  inNotes: Labels;
  memory: ImportMemory;
}

/** The app that a file is planned against. */
export interface Destination {
  today: Day;
  catalog: Catalog;
  premium: boolean;
  /** For a price that names none. */
  currency: string;
  memory: ImportMemory;
  items(ids: readonly string[]): Promise<Item[]>;
  /** The items, deleted or not, that were imported for these days. */
  importedOn(days: readonly Day[]): Promise<Item[]>;
  startingCounts(): Promise<StartingCount[]>;
  phrases: { uncategorised: string[]; inNote(kind: LabelKind, names: string): string };
}
