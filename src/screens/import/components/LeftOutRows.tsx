import { t } from 'i18next';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { Typography } from '@/components/common/Typography';
import { type LeftOut, REASONS } from '@/domain/spreadsheet/plan.types';
import { reasonText, rowText } from '@/i18n/spreadsheetPhrases';
import { FirstFew } from './FirstFew';

/** Each row that will not be added, under its reason. */
export function LeftOutRows({ rows }: { rows: readonly LeftOut[] }) {
  const groups = REASONS.map((reason) => ({
    reason,
    list: rows.filter((row) => row.reason === reason),
  })).filter(({ list }) => list.length > 0);
  if (rows.length === 0) return null;
  return (
    <>
      <Heading
        title={t('spreadsheet.leftOut.heading')}
        aside={t('spreadsheet.leftOut.rows', { count: rows.length })}
      />
      {groups.map(({ reason, list }) => (
        <Card key={reason} testID="import-left-out">
          <Typography kind="label">{reasonText(reason)}</Typography>
          <FirstFew
            list={list}
            first={5}
            render={(row) => (
              <Typography key={`${row.row} ${row.worksheet}`} kind="caption" tone="muted">
                {rowText(row)}
              </Typography>
            )}
          />
        </Card>
      ))}
    </>
  );
}
