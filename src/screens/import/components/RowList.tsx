import { t } from 'i18next';
import { Heading } from '@/components/common/Heading';
import { LinkRow } from '@/components/common/LinkRow';
import { Card } from '@/components/common/Card';
import { Typography } from '@/components/common/Typography';
import type { Row } from '@/domain/spreadsheet/plan.types';
import { cellsText, remarkText, thingText } from '@/i18n/spreadsheetPhrases';
import { FirstFew } from './FirstFew';
import type { AnswerProps } from './types';

const SECTIONS = ['toCheck', 'new', 'known'] as const;

/** By the remark alone, so that a row stays under the finger that taps it. */
const sectionOf = ({ remark }: Row) =>
  !remark ? 'new' : remark === 'alreadyHere' ? 'known' : 'toCheck';

/** Every row as it will be. A tap leaves one out or puts it back. */
export function RowList({ plan, answers, onAnswer }: AnswerProps) {
  function render(row: Row) {
    if (!row.thing) {
      return (
        <Card key={row.key} testID="import-row">
          <Typography kind="label">{cellsText(row)}</Typography>
          <Typography kind="caption" tone="muted">
            {remarkText(row)}
          </Typography>
        </Card>
      );
    }
    const included = answers.rows?.[row.key] ?? row.included;
    const { title, detail } = thingText(row.thing);
    return (
      <LinkRow
        key={row.key}
        testID="import-row"
        icon={included ? 'checkmark-circle' : 'ellipse-outline'}
        trailingIcon={null}
        title={title}
        detail={`${detail}\n${remarkText({ ...row, included })}`.trim()}
        onPress={() => onAnswer({ rows: { [row.key]: !included } })}
      />
    );
  }

  return SECTIONS.flatMap((section) => {
    const rows = plan.rows.filter((row) => sectionOf(row) === section);
    if (rows.length === 0) return [];
    const aside = t('spreadsheet.rows.count', { count: rows.length });
    return [
      <Heading key={section} title={t(`spreadsheet.rows.${section}`)} aside={aside} />,
      <FirstFew key={`${section} rows`} list={rows} first={8} render={render} />,
    ];
  });
}
