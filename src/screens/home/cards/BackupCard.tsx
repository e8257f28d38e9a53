import { useLinkTo } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect } from 'react';
import { saveSettings } from '@/application/app';
import { readSinceBackup, syncsNowhere } from '@/application/transfer/secondCopy';
import { ProgressBar } from '@/components/common/ProgressBar';
import { useInView } from '@/components/layout/inView';
import { isBackupDue } from '@/domain/transfer/secondCopy';
import { causeText } from '@/i18n/phrases';
import { useApp, useFeatures } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';
import { useLiveState, useStoreValue, useToday } from '../../shared/hooks/useLiveState';
import { useRead } from '../../shared/hooks/useRead';
import { backupResultText } from '../../shared/transfer/backupResultText';
import { useBackupAge } from '../../shared/transfer/useBackupAge';
import { WasItSaved } from '../../shared/transfer/WasItSaved';
import { HomeCard, type Ranked } from './HomeCard';

function Mention() {
  const app = useApp();
  const { transfer } = useFeatures();
  const percent = useStoreValue(transfer.backup.status, (status) =>
    status.phase === 'working' ? status.percent : null,
  );
  const attempt = useAttempt();
  const today = useToday();
  const inView = useInView();
  const isFirstSight = useLiveState(({ settings }) => settings.backupHint === null);
  const { title } = useBackupAge();
  useEffect(() => {
    // If storage refuses this, the card only stays longer.
    if (inView && isFirstSight) saveSettings(app, { backupHint: today }).catch(() => {});
  }, [app, inView, isFirstSight, today]);

  // The card goes once there is a backup, so a toast gives the result.
  async function report(work: Promise<void>) {
    await work;
    const status = transfer.backup.status.getState();
    const text =
      status.phase === 'failed'
        ? t('common.labelled', {
            label: t(`transfer.failedTitle.${status.kind}`),
            value: causeText(status.error),
          })
        : backupResultText(status);
    if (text) app.notices.show({ kind: 'info', text });
  }

  return (
    <HomeCard
      testID="backup-hint"
      icon="shield-checkmark-outline"
      title={title}
      detail={t('transfer.secondCopy.hint')}
      actions={[
        {
          testID: 'backup-hint-save',
          label: t('transfer.backup.save'),
          disabled: percent !== null,
          onPress: () => report(transfer.saveBackup()),
        },
      ]}
      dismiss={{
        testID: 'backup-hint-dismiss',
        label: t('transfer.secondCopy.dismiss'),
        onPress: () => attempt(() => saveSettings(app, { backupHint: 'dismissed' })),
      }}
    >
      {percent !== null && <ProgressBar fraction={percent / 100} />}
      <WasItSaved onSaved={() => report(transfer.confirmSaved())} />
    </HomeCard>
  );
}

function WhenDue({ next }: Ranked) {
  const { clock } = useApp();
  const onlyCopy = useStoreValue(useFeatures().sync.state, syncsNowhere);
  const backupAt = useLiveState(({ settings }) => settings.lastBackup?.at);
  const due = useRead(['backupDue', useToday(), backupAt], async (tables) => {
    const { things, since } = await readSinceBackup(tables);
    return isBackupDue(things, since, clock.now());
  });
  // A card that outlived a new backup, by going on an old read, would use up the next mention.
  return onlyCopy && due.data && !due.isPlaceholderData ? <Mention /> : next;
}

/** Where nothing syncs, mentions a backup that is due: on one day, and not again until the next. */
export function BackupCard({ next }: Ranked) {
  const mayShow = useLiveState(
    ({ settings: { backupHint }, today }) => backupHint === null || backupHint === today,
  );
  return mayShow ? <WhenDue next={next} /> : next;
}

export function UnfinishedRestoreCard({ next }: Ranked) {
  const app = useApp();
  const attempt = useAttempt();
  const linkTo = useLinkTo();
  const { transfer } = useFeatures();
  const unfinished = useLiveState(({ settings }) => settings.restoreUnfinished);
  const working = useStoreValue(transfer.backup.status, ({ phase }) => phase === 'working');
  if (!unfinished || working) return next;
  function restoreAgain() {
    linkTo('/settings');
    void transfer.chooseBackup();
  }
  return (
    <HomeCard
      testID="restore-unfinished"
      icon="alert-circle-outline"
      title={t('transfer.failedTitle.restoring')}
      detail={t('transfer.failedAfter.restoring')}
      actions={[{ label: t('transfer.backup.restore'), onPress: restoreAgain }]}
      dismiss={{
        label: t('common.dismiss'),
        onPress: () => attempt(() => saveSettings(app, { restoreUnfinished: false })),
      }}
    />
  );
}
