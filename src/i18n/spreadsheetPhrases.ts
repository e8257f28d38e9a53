import { t } from 'i18next';
import { LIMITS } from '@/domain/limits';
import { withWesternDigits } from '@/domain/numbers';
import type { Column, Field } from '@/domain/spreadsheet/columns';
import type { OrderQuestion } from '@/domain/spreadsheet/dates';
import { LARGEST_QUANTITY } from '@/domain/spreadsheet/entries';
import type { Reason, Source } from '@/domain/spreadsheet/plan.types';
import type { DecimalMark } from '@/domain/spreadsheet/quantities';
import { RefusedSpreadsheet, SPREADSHEET_LIMITS } from '@/domain/spreadsheet/worksheet';
import { MEGABYTE } from '@/domain/transfer/refusal';
import { formatDay } from './format';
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

export const reasonText = (reason: Reason) =>
  t(`spreadsheet.leftOut.reasons.${reason}`, {
    largestQuantity: LARGEST_QUANTITY,
    longestNote: LIMITS.itemNote,
  });

const CELL_LENGTH = 60;

/** Enough of a cell to know it by, on one line. */
export const shortCell = (text: string) =>
  (text.length > CELL_LENGTH ? `${text.slice(0, CELL_LENGTH)}…` : text).replace(/\s+/g, ' ');

/** "Row 5: Total, 1204". */
export function rowText({ worksheet, row, cells }: Source) {
  const label = worksheet
    ? t('spreadsheet.leftOut.rowOfSheet', { worksheet, row: String(row) })
    : t('spreadsheet.leftOut.row', { row: String(row) });
  const value = cells.filter(Boolean).slice(0, 8).map(shortCell).join(', ');
  return t('common.labelled', { label, value });
}

const letterOf = (index: number): string =>
  (index >= 26 ? letterOf(Math.floor(index / 26) - 1) : '') +
  String.fromCharCode(65 + (index % 26));

export const columnName = ({ heading, index }: Column) =>
  shortCell(heading) || t('spreadsheet.columns.unnamed', { letter: letterOf(index) });

export const fieldText = (field: Field | null) =>
  t(field ? `spreadsheet.fields.${field}` : 'spreadsheet.columns.ignored');

/** "Qty → Quantity". */
export const columnText = (column: Column) =>
  t('spreadsheet.columns.becomes', {
    heading: columnName(column),
    field: fieldText(column.field),
  });

export const orderText = ({ order, day, lacksYear }: OrderQuestion['choices'][number]) =>
  day ? formatDay(day, lacksYear ? 'dayMonth' : 'full') : t(`spreadsheet.ask.orders.${order}`);

/** "1.200" as "1200" or "1.2", with no grouping that could be misread in turn. */
export const decimalText = (example: string, mark: DecimalMark) =>
  String(
    Number(
      withWesternDigits(example)
        .replace(mark === '.' ? /[^\d.]/g : /[^\d,]/g, '')
        .replace(',', '.'),
    ),
  );

export const monthChoices = ({ mayBeDay }: { mayBeDay: boolean }) =>
  (['first', 'days', 'skip'] as const)
    .filter((value) => value !== 'days' || mayBeDay)
    .map((value) => ({ value, label: t(`spreadsheet.ask.monthChoices.${value}`) }));

export const thingsText = (count: number) => t('spreadsheet.things', { count });
