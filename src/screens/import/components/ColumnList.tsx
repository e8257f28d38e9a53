import { t } from 'i18next';
import { useState } from 'react';
import { ChoiceDialog } from '@/components/common/ChoiceDialog';
import { Heading } from '@/components/common/Heading';
import { LinkRow } from '@/components/common/LinkRow';
import { Typography } from '@/components/common/Typography';
import { type Column, type Field, FIELDS, reassign } from '@/domain/spreadsheet/columns';
import { columnName, columnText, fieldText, shortCell } from '@/i18n/spreadsheetPhrases';
import type { AnswerProps } from './types';

/** What each column is read as. A tap on one corrects it. */
export function ColumnList({ plan, answers, onAnswer }: AnswerProps) {
  const [open, setOpen] = useState<Column | null>(null);
  if (plan.columns.length === 0) return null;

  function choose({ index }: Column, field: Field | null) {
    onAnswer({ fields: { ...answers.fields, ...reassign(plan.columns, index, field) } });
  }

  return (
    <>
      <Heading title={t('spreadsheet.columns.heading')} />
      {plan.unsureOfColumns && (
        <Typography kind="captionStrong">{t('spreadsheet.columns.unsure')}</Typography>
      )}
      {plan.columns
        .filter(({ field }) => field !== 'id')
        .map((column) => (
          <LinkRow
            key={column.index}
            testID="import-column"
            icon={column.field ? 'checkmark-circle' : 'remove-circle-outline'}
            title={columnText(column)}
            detail={column.examples.map(shortCell).join(' · ')}
            onPress={() => setOpen(column)}
          />
        ))}
      {open && (
        <ChoiceDialog
          title={t('spreadsheet.columns.question', { heading: columnName(open) })}
          choices={[...FIELDS, null].map((value) => ({ value, label: fieldText(value) }))}
          value={open.field}
          onChange={(field) => choose(open, field)}
          onClose={() => setOpen(null)}
        />
      )}
    </>
  );
}
