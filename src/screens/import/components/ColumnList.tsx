import { t } from 'i18next';
import { useState } from 'react';
import { ChoiceDialog } from '@/components/common/ChoiceDialog';
import { Heading } from '@/components/common/Heading';
import { LinkRow } from '@/components/common/LinkRow';
import { type Column, rivalsFor, type Role, ROLES } from '@/domain/spreadsheet/columns';
import { columnName, columnText, shortCell } from '@/i18n/spreadsheetPhrases';
import type { AnswerProps } from './types';

/** What each column is read as. A tap on one corrects it. */
export function ColumnList({ plan, onAnswer }: AnswerProps) {
  const [open, setOpen] = useState<Column | null>(null);
  if (plan.columns.length === 0) return null;

  function choose(column: Column, role: Role) {
    const freed = rivalsFor(role, column, plan.columns).map(({ key }) => [key, 'none'] as const);
    onAnswer({ roles: { ...Object.fromEntries(freed), [column.key]: role } });
  }

  return (
    <>
      <Heading title={t('spreadsheet.columns.heading')} />
      {plan.columns
        .filter(({ role }) => role !== 'id')
        .map((column) => (
          <LinkRow
            key={column.key}
            testID="import-column"
            icon={column.role !== 'none' ? 'checkmark-circle' : 'remove-circle-outline'}
            title={columnText(column)}
            detail={column.examples.map(shortCell).join(' · ')}
            onPress={() => setOpen(column)}
          />
        ))}
      {open && (
        <ChoiceDialog
          title={t('spreadsheet.columns.question', { heading: columnName(open) })}
          choices={ROLES.map((value) => ({ value, label: t(`spreadsheet.roles.${value}`) }))}
          value={open.role}
          onChange={(role) => choose(open, role)}
          onClose={() => setOpen(null)}
        />
      )}
    </>
  );
}
