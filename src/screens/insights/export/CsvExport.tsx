import { t as translate } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { Status } from '@/application/transfer/task';
import type { Exported } from '@/application/transfer/transfer';
import { Action } from '@/components/common/Action';
import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { Heading } from '@/components/common/Heading';
import { useExtras } from '../../shared/hooks/useApp';
import { useBoard, useIsPremium, useLive } from '../../shared/hooks/useBoard';
import { usePremiumGate } from '../../shared/premium/usePremiumGate';
import { TaskReport } from '../../shared/transfer/TaskReport';

const describe = (status: Status<Exported>) =>
  status.phase === 'exported'
    ? translate('transfer.csv.done', { fileName: status.fileName, count: status.rows })
    : undefined;

export function CsvExport() {
  const { t } = useTranslation();
  const { transfer } = useExtras();
  const gate = usePremiumGate();
  const premium = useIsPremium();
  const empty = useBoard(({ tally }) => tally.total === 0);
  const working = useLive(transfer.csv.status, ({ phase }) => phase === 'working');
  return (
    <>
      <Heading title={t('transfer.csv.heading')} />
      <Card>
        <Copy kind="caption" tone="muted">
          {t(premium ? 'transfer.csv.about' : 'transfer.csv.aboutLocked')}
        </Copy>
        <Action
          testID="export-csv"
          look="outline"
          icon={premium ? 'share-outline' : 'lock-closed-outline'}
          label={t('transfer.csv.button')}
          disabled={empty || working}
          onPress={() => gate('export', () => void transfer.exportCsv())}
        />
        {empty && (
          <Copy kind="caption" tone="muted" centered>
            {t('transfer.csv.nothing')}
          </Copy>
        )}
        <TaskReport task={transfer.csv} describe={describe} testID="export-result" />
      </Card>
    </>
  );
}
