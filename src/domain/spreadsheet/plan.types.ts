import type { Catalog } from '../catalog';
import type { Day } from '../days';
import type { Outcome } from '../outcomes';
import type { Item } from '../records';
import type { Column, Field } from './columns';
import type { DateOrder, OrderQuestion } from './dates';
import type { DecimalMark } from './quantities';

export const UNDATED_CHOICES = ['startingCount', 'day', 'rowAbove'] as const;
type UndatedChoice = (typeof UNDATED_CHOICES)[number];

/** What the user has chosen in the preview. */
export interface Answers {
  worksheet?: number | 'all';
  /** By the column's index. */
  fields?: Record<number, Field | null>;
  order?: DateOrder;
  year?: number;
  decimal?: DecimalMark;
  /** By the `key` of the question. */
  outcomes?: Record<string, Outcome>;
  undated?: UndatedChoice;
  /** The day for rows with no date, or on which their starting count began. */
  undatedDay?: Day;
  /** Counts 1 for a date with no name and a blank quantity. In a tally that is a day of nothing. */
  countBareDates?: boolean;
  /** For cells such as "Feb-26": the month's first day, a day with no year, or left out. */
  months?: 'first' | 'days' | 'skip';
  /** Adds rows that are equal to ones imported before. */
  addEqual?: boolean;
  /** Leaves out rows that look like edits of ones imported before. */
  skipEdited?: boolean;
}

/** What the file leaves open. A question stays here once answered, so that it can be changed. */
export interface Questions {
  /** `all` is offered when more than one has headings. */
  worksheet?: { choices: { index: number; name: string }[]; all: boolean };
  order?: OrderQuestion;
  year?: { example: string };
  months?: { example: string; mayBeDay: boolean };
  decimal?: { example: string };
  /** `outcome` is the answer, or else the suggestion. */
  outcomes: { key: string; text: string; outcome: Outcome }[];
}

/** Why a row is left out. Those that the user may want to fix come first. */
export const REASONS = [
  'badDate',
  'futureDate',
  'badQuantity',
  'hugeQuantity',
  'extraCells',
  'longNote',
  'nothing',
  'bareDate',
  'zero',
  'total',
  'title',
  'headings',
  'edited',
  'deletedHere',
  'alreadyHere',
] as const;
export type Reason = (typeof REASONS)[number];

/** A row of the file, numbered as a spreadsheet shows it. */
export interface Source {
  worksheet: string;
  row: number;
  cells: readonly string[];
}

export interface LeftOut extends Source {
  reason: Reason;
}

/** An item to add. Its category and tags are names, since some do not exist yet. */
export interface Entry {
  id: string;
  /** The id is the file's own. */
  exported: boolean;
  source: Source;
  /** Null joins the starting count. */
  day: Day | null;
  /** False when the day, if any, is the user's answer. */
  dated: boolean;
  name: string | null;
  quantity: number;
  category: string | null;
  outcome: Outcome;
  tags: string[];
  note: string | null;
}

export interface Labels {
  category: string[];
  tag: string[];
}

/** All that the preview shows, and all that confirming it writes. */
export interface Plan {
  answers: Answers;
  questions: Questions;
  /** A question has no answer and no suggestion, so nothing can be added yet. */
  waiting: boolean;
  columns: Column[];
  unsureOfColumns: boolean;
  entries: Entry[];
  leftOut: LeftOut[];
  things: number;
  span: [first: Day, last: Day] | null;
  /** The things in rows with no date, and what becomes of them, by the answers or else by suggestion. */
  undated: { things: number; choice?: UndatedChoice; day: Day; anyDated: boolean };
  /** The record that entries with no day add up to. */
  startingCountId: string;
  bareDates: number;
  equalRows: number;
  editedRows: number;
  newLabels: Labels;
  /** Names that cannot become labels, and are written in their items' notes. */
  inNotes: Labels;
}

export type Presence = 'alreadyHere' | 'deletedHere';

/** The app that a file is planned against. */
export interface Destination {
  today: Day;
  catalog: Catalog;
  premium: boolean;
  /** Those of these items that must not be added. */
  findItems(ids: readonly string[]): Promise<Map<string, Presence>>;
  importedOn(days: readonly Day[]): Promise<Pick<Item, 'id' | 'day' | 'name'>[]>;
  hasStartingCount(id: string): Promise<boolean>;
  phrases: { uncategorised: string; inNote(kind: keyof Labels, names: string): string };
}
