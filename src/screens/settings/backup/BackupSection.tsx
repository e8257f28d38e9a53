import { useTranslation } from 'react-i18next';
import { Action } from '@/components/common/Action';
import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { Heading } from '@/components/common/Heading';
import { useExtras } from '../../shared/hooks/useApp';
import { useInView, useLive } from '../../shared/hooks/useBoard';
import { TaskReport } from '../../shared/transfer/TaskReport';
import { RestoreQuestion } from './components/RestoreQuestion';
import { resultText } from './logic/resultText';

export function BackupSection() {
  const { t } = useTranslation();
  const { transfer } = useExtras();
  const inView = useInView();
  const { status } = transfer.backup;
  const working = useLive(status, ({ phase }) => phase === 'working');
  const findings = useLive(status, (now) => (now.phase === 'found' ? now.findings : null));
  return (
    <>
      <Heading title={t('transfer.backup.heading')} />
      <Card>
        <Copy kind="caption" tone="muted">
          {t('transfer.backup.about')}
        </Copy>
        <Action
          testID="backup-save"
          look="outline"
          icon="archive-outline"
          label={t('transfer.backup.save')}
          disabled={working}
          onPress={transfer.saveBackup}
        />
        <Action
          testID="backup-restore"
          look="outline"
          icon="folder-open-outline"
          label={t('transfer.backup.restore')}
          disabled={working}
          onPress={transfer.chooseBackup}
        />
        <TaskReport task={transfer.backup} describe={resultText} testID="backup-result" />
      </Card>
      {findings && inView && (
        <RestoreQuestion
          findings={findings}
          onRestore={transfer.restore}
          onDecline={transfer.decline}
        />
      )}
    </>
  );
}
