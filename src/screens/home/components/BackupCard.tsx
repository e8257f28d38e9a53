import { useLinkTo } from '@react-navigation/native';
import { t } from 'i18next';
import { Suspense, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { saveSettings } from '@/application/app';
import { readSinceBackup, syncsNowhere } from '@/application/transfer/secondCopy';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Typography } from '@/components/common/Typography';
import { useInView } from '@/components/layout/inView';
import { isBackupDue } from '@/domain/transfer/secondCopy';
import { causeText } from '@/i18n/phrases';
import { space } from '@/theme';
import { useApp, useFeatures } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';
import { useLiveState, useStoreValue, useToday } from '../../shared/hooks/useLiveState';
import { useRead } from '../../shared/hooks/useRead';
import { backupResultText } from '../../shared/transfer/backupResultText';
import { useBackupAge } from '../../shared/transfer/useBackupAge';
import { WasItSaved } from '../../shared/transfer/WasItSaved';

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
    <Card testID="backup-hint">
      <Typography kind="label">{title}</Typography>
      <Typography kind="caption" tone="muted">
        {t('transfer.secondCopy.hint')}
      </Typography>
      {percent !== null && <ProgressBar fraction={percent / 100} />}
      <View style={styles.actions}>
        <Button
          testID="backup-hint-dismiss"
          variant="plain"
          label={t('transfer.secondCopy.dismiss')}
          onPress={() => attempt(() => saveSettings(app, { backupHint: 'dismissed' }))}
        />
        <Button
          testID="backup-hint-save"
          variant="plain"
          label={t('transfer.backup.save')}
          disabled={percent !== null}
          onPress={() => report(transfer.saveBackup())}
        />
      </View>
      <WasItSaved onSaved={() => report(transfer.confirmSaved())} />
    </Card>
  );
}

function WhenDue() {
  const { ticker } = useApp();
  const onlyCopy = useStoreValue(useFeatures().sync.state, syncsNowhere);
  const { data } = useRead(['sinceBackup'], readSinceBackup);
  const backupAt = useLiveState(({ settings }) => settings.lastBackup?.at);
  // A card that outlived a new backup, by going on an old read, would use up the next mention.
  const isCurrent = data && data.since === (backupAt ?? data.since);
  const due = useStoreValue(
    ticker,
    ({ now }) => isCurrent && isBackupDue(data.things, data.since, now),
  );
  return onlyCopy && due && <Mention />;
}

function UnfinishedRestore() {
  const app = useApp();
  const attempt = useAttempt();
  const linkTo = useLinkTo();
  const { transfer } = useFeatures();
  if (useStoreValue(transfer.backup.status, ({ phase }) => phase === 'working')) return null;
  function restoreAgain() {
    linkTo('/settings');
    void transfer.chooseBackup();
  }
  return (
    <Card testID="restore-unfinished">
      <Typography kind="label">{t('transfer.failedTitle.restoring')}</Typography>
      <Typography kind="caption" tone="muted">
        {t('transfer.failedAfter.restoring')}
      </Typography>
      <View style={styles.actions}>
        <Button
          variant="plain"
          label={t('common.dismiss')}
          onPress={() => attempt(() => saveSettings(app, { restoreUnfinished: false }))}
        />
        <Button variant="plain" label={t('transfer.backup.restore')} onPress={restoreAgain} />
      </View>
    </Card>
  );
}

/**
 * Tells of a restore that did not finish. Otherwise, where nothing syncs, it mentions a backup that
 * is due: on one day, and not again until the next.
 */
export function BackupCard() {
  const mayShow = useLiveState(
    ({ settings: { backupHint }, today }) => backupHint === null || backupHint === today,
  );
  const unfinished = useLiveState(({ settings }) => settings.restoreUnfinished);
  return <Suspense>{unfinished ? <UnfinishedRestore /> : mayShow && <WhenDue />}</Suspense>;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
});
