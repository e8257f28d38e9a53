import { t } from 'i18next';
import { useState } from 'react';
import { Chip, Chips } from '@/components/common/Chip';
import { Heading } from '@/components/common/Heading';
import { LinkRow } from '@/components/common/LinkRow';
import { ModalDialog } from '@/components/common/ModalDialog';
import { Typography } from '@/components/common/Typography';
import { type Column, type Field, FIELDS, reassign } from '@/domain/spreadsheet/columns';
import { columnName, columnText, fieldText, shortCell } from '@/i18n/spreadsheetPhrases';
import type { AnswerProps } from './types';

/** What each column is read as. A tap on one corrects it. */
export function ColumnList({ plan, answers, onAnswer }: AnswerProps) {
  const [open, setOpen] = useState<Column | null>(null);
  if (plan.columns.length === 0) return null;

  function choose({ index }: Column, field: Field | null) {
    setOpen(null);
    onAnswer({ fields: { ...answers.fields, ...reassign(plan.columns, index, field) } });
  }

  const question = open ? t('spreadsheet.columns.question', { heading: columnName(open) }) : '';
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
        <ModalDialog title={question} onClose={() => setOpen(null)}>
          <Chips role="radiogroup" aria-label={question}>
            {[...FIELDS, null].map((field) => (
              <Chip
                key={String(field)}
                role="radio"
                label={fieldText(field)}
                selected={field === open.field}
                onPress={() => choose(open, field)}
              />
            ))}
          </Chips>
        </ModalDialog>
      )}
    </>
  );
}
