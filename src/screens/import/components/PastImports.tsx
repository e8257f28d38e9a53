import { t } from 'i18next';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { Typography } from '@/components/common/Typography';
import { formatDay } from '@/i18n/format';
import { thingsText } from '@/i18n/spreadsheetPhrases';
import type { PastImport } from '@/services/types/queries/imports';
import { useConfirm } from '../../shared/ConfirmDialog';
import { useCalendar } from '../../shared/hooks/useLiveState';
import { usePastImports } from '../../shared/spreadsheet/usePastImports';

export function PastImports({ onTakeBack }: { onTakeBack(past: PastImport): void }) {
  const calendar = useCalendar();
  const confirm = useConfirm();
  const imports = usePastImports();

  async function ask(past: PastImport) {
    const yes = await confirm({
      title: t('spreadsheet.past.question'),
      body: t('spreadsheet.past.body', { fileName: past.fileName }),
      confirm: t('spreadsheet.past.takeBack'),
      danger: true,
    });
    if (yes) onTakeBack(past);
  }

  if (imports.length === 0) return null;
  return (
    <>
      <Heading title={t('spreadsheet.past.heading')} />
      {imports.map((past) => (
        <Card key={past.id} testID="import-past-row" role="group" aria-label={past.fileName}>
          <Typography kind="label">{past.fileName}</Typography>
          <Typography kind="caption" tone="muted">
            {t('spreadsheet.past.detail', {
              things: thingsText(past.things),
              day: formatDay(calendar.dayOf(past.importedAt)),
            })}
          </Typography>
          {past.state !== 'done' && (
            <Typography kind="captionStrong" tone="danger">
              {t(`spreadsheet.past.${past.state}`)}
            </Typography>
          )}
          <Button
            testID="import-take-back"
            variant="outline"
            icon="arrow-undo-outline"
            label={t('spreadsheet.past.takeBack')}
            onPress={() => void ask(past)}
          />
        </Card>
      ))}
    </>
  );
}
