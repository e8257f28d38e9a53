import { useTranslation } from 'react-i18next';
import { Action } from '@/components/common/Action';
import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { Heading } from '@/components/common/Heading';
import { useInView } from '@/components/layout/inView';
import { useExtras } from '../../shared/hooks/useApp';
import { useLive } from '../../shared/hooks/useBoard';
import { useUnloadWarning } from '../../shared/hooks/useUnloadWarning';
import { TaskReport } from '../../shared/transfer/TaskReport';
import { RestoreQuestion } from './components/RestoreQuestion';
import { resultText } from './logic/resultText';

export function BackupSection() {
  const { t } = useTranslation();
  const { journal, transfer } = useExtras();
  const inView = useInView();
  const { status } = transfer.backup;
  const working = useLive(status, ({ phase }) => phase === 'working');
  useUnloadWarning(working);
  const findings = useLive(status, (now) => (now.phase === 'found' ? now.findings : null));
  const drafts = useLive(journal.held, (held) => held.drafts.length);
  return (
    <>
      <Heading title={t('transfer.backup.heading')} />
      <Card>
        <Copy kind="caption" tone="muted">
          {t('transfer.backup.about')}
        </Copy>
        {drafts > 0 && (
          <Copy testID="backup-drafts" kind="captionStrong" tone="danger">
            {t('transfer.backup.draftsLeftOut', { count: drafts })}
          </Copy>
        )}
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
