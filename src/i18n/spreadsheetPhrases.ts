import { t } from 'i18next';
import { thingsIn } from '@/domain/items';
import { LIMITS } from '@/domain/limits';
import { OUTCOMES } from '@/domain/outcomes';
import type { Column } from '@/domain/spreadsheet/columns';
import type {
  ASKED_REMARKS,
  Choice,
  Plan,
  Question,
  Row,
  Thing,
} from '@/domain/spreadsheet/plan.types';
import { LARGEST_QUANTITY } from '@/domain/spreadsheet/rows';
import { letterOf, RefusedSpreadsheet, SPREADSHEET_LIMITS } from '@/domain/spreadsheet/worksheet';
import { MEGABYTE } from '@/domain/transfer/refusal';
import type { spreadsheet } from './en/spreadsheet';
import { formatDay } from './format';
import { outcomeText } from './money';
import { causeText } from './phrases';

// The import's screen and the read-sheet command say these alike.

export function refusalText(error: unknown): string {
  if (!(error instanceof RefusedSpreadsheet)) return causeText(error);
  const { refusal } = error;
  switch (refusal.code) {
    case 'overLimit':
      return t(`spreadsheet.overLimit.${refusal.limit}`, {
        limit: SPREADSHEET_LIMITS[refusal.limit] / (refusal.limit === 'bytes' ? MEGABYTE : 1),
      });
    case 'otherFile':
      return t('spreadsheet.refused.otherFile', refusal);
    case 'openQuote':
      return t('spreadsheet.refused.openQuote', { row: String(refusal.row) });
    default:
      return t(`spreadsheet.refused.${refusal.code}`);
  }
}

const CELL_LENGTH = 60;

/** Enough of a cell to know it by, on one line. */
export const shortCell = (text: string) =>
  (text.length > CELL_LENGTH ? `${text.slice(0, CELL_LENGTH)}…` : text).replace(/\s+/g, ' ');

const joined = (parts: unknown[]) => parts.filter(Boolean).join(' · ');

export const cellsText = ({ cells }: Row) =>
  joined(cells.filter(Boolean).slice(0, 8).map(shortCell));

/** "Row 5 · Left out · A row of totals". */
export function remarkText({ worksheet, number, included, remark, replaced = [] }: Row) {
  const limits = { largestQuantity: LARGEST_QUANTITY, longestNote: LIMITS.itemNote };
  const count = thingsIn(replaced.filter(({ deleted }) => !deleted));
  return joined([
    t(`spreadsheet.rows.${worksheet ? 'rowOfSheet' : 'row'}`, { worksheet, row: String(number) }),
    included ? count && t('spreadsheet.rows.updates', { count }) : t('spreadsheet.rows.leftOut'),
    remark && t(`spreadsheet.remarks.${remark}`, limits),
  ]);
}

export function thingText(thing: Thing) {
  const { name, quantity, day, category, outcome, waiting, tags, note } = thing;
  const named = name && quantity > 1 ? t('spreadsheet.rows.several', { name, quantity }) : name;
  const words = [
    category,
    outcome !== 'undecided' && outcomeText(thing),
    waiting && t('common.waiting'),
    ...tags,
    note,
  ];
  const detail = joined([day && formatDay(day), ...words.map((text) => text && shortCell(text))]);
  return { title: named ?? thingsText(quantity), detail };
}

export const columnName = ({ heading, index }: Column) =>
  shortCell(heading) || t('spreadsheet.columns.unnamed', { letter: letterOf(index) });

/** "Qty → Quantity". */
export const columnText = (column: Column) =>
  t('spreadsheet.columns.becomes', {
    heading: columnName(column),
    field: t(`spreadsheet.roles.${column.role}`),
  });

export const doubtText = ({ doubtfulColumns }: Plan) =>
  t('spreadsheet.columns.unsure', {
    list: [...new Set(doubtfulColumns.map(columnName))].join(', '),
  });

export function questionText({ topic, part, example = '', count = 0 }: Question) {
  if (topic === 'only' && !example) return t('spreadsheet.ask.unmarked');
  const key = topic === 'remarks' ? (part as (typeof ASKED_REMARKS)[number]) : topic;
  return t(`spreadsheet.ask.${key}`, { example: shortCell(example), count });
}

export function choiceText({ value, text, day, lacksYear, count }: Choice) {
  if (text) return shortCell(text);
  if (day) return formatDay(day, lacksYear ? 'dayMonth' : 'full');
  if (count) return t('spreadsheet.replaceList', { count });
  const outcome = OUTCOMES.find((one) => one === value);
  const word = value as keyof typeof spreadsheet.choices;
  return t(outcome ? `outcomes.${outcome}` : `spreadsheet.choices.${word}`);
}

export const thingsText = (count: number) => t('spreadsheet.things', { count });
