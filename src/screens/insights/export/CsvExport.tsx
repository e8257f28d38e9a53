import { t } from 'i18next';
import type { TaskStatus } from '@/application/transfer/task';
import type { Exported } from '@/application/transfer/transfer';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { Typography } from '@/components/common/Typography';
import { useFeatures } from '../../shared/hooks/useApp';
import { useIsPremium, useLiveState, useStoreValue } from '../../shared/hooks/useLiveState';
import { usePremiumGate } from '../../shared/premium/usePremiumGate';
import { TaskReport } from '../../shared/transfer/TaskReport';

const describe = (status: TaskStatus<Exported>) =>
  status.phase === 'exported'
    ? t('transfer.csv.done', { fileName: status.fileName, count: status.rows })
    : undefined;

export function CsvExport() {
  const { transfer } = useFeatures();
  const gate = usePremiumGate();
  const premium = useIsPremium();
  const empty = useLiveState(({ tally }) => tally.total === tally.startingCount);
  const working = useStoreValue(transfer.csv.status, ({ phase }) => phase === 'working');
  return (
    <>
      <Heading title={t('transfer.csv.heading')} />
      <Card>
        <Typography kind="caption" tone="muted">
          {t(premium ? 'transfer.csv.about' : 'transfer.csv.aboutLocked')}
        </Typography>
        <Button
          testID="export-csv"
          variant="outline"
          icon={premium ? 'share-outline' : 'lock-closed-outline'}
          label={t('transfer.csv.button')}
          disabled={empty || working}
          onPress={() => gate('export', () => void transfer.exportCsv())}
        />
        {empty && (
          <Typography kind="caption" tone="muted" centered>
            {t('transfer.csv.nothing')}
          </Typography>
        )}
        <TaskReport task={transfer.csv} describe={describe} testID="export-result" />
      </Card>
    </>
  );
}
