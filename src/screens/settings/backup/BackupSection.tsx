import { t } from 'i18next';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { Typography } from '@/components/common/Typography';
import { useInView } from '@/components/layout/inView';
import { useFeatures } from '../../shared/hooks/useApp';
import { useStoreValue } from '../../shared/hooks/useLiveState';
import { useUnloadWarning } from '../../shared/hooks/useUnloadWarning';
import { backupResultText } from '../../shared/transfer/backupResultText';
import { TaskReport } from '../../shared/transfer/TaskReport';
import { WasItSaved } from '../../shared/transfer/WasItSaved';
import { RestoreQuestion } from './components/RestoreQuestion';
import { BackupAge, BrowserStatus } from './components/SecondCopy';

export function BackupSection() {
  const { browser, journal, transfer } = useFeatures();
  const inView = useInView();
  const { status } = transfer.backup;
  const working = useStoreValue(status, ({ phase }) => phase === 'working');
  useUnloadWarning(working);
  const findings = useStoreValue(status, (now) => (now.phase === 'found' ? now.findings : null));
  const drafts = useStoreValue(journal.held, (held) => held.drafts.length);
  return (
    <>
      <Heading title={t('transfer.backup.heading')} />
      <Card>
        <BackupAge />
        <Typography kind="caption" tone="muted">
          {t('transfer.backup.about')}
        </Typography>
        {drafts > 0 && (
          <Typography testID="backup-drafts" kind="captionStrong" tone="danger">
            {t('transfer.backup.draftsLeftOut', { count: drafts })}
          </Typography>
        )}
        <Button
          testID="backup-save"
          variant="outline"
          icon="archive-outline"
          label={t('transfer.backup.save')}
          disabled={working}
          onPress={transfer.saveBackup}
        />
        <Button
          testID="backup-restore"
          variant="outline"
          icon="folder-open-outline"
          label={t('transfer.backup.restore')}
          disabled={working}
          onPress={transfer.chooseBackup}
        />
        <WasItSaved onSaved={transfer.confirmSaved} />
        <TaskReport task={transfer.backup} describe={backupResultText} testID="backup-result" />
      </Card>
      {browser && <BrowserStatus browser={browser} />}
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
