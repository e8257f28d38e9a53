import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { readSinceBackup, syncsNowhere } from '@/application/transfer/secondCopy';
import { Card } from '@/components/common/Card';
import { Icon, type IconName } from '@/components/common/Icon';
import { Typography } from '@/components/common/Typography';
import { useFeatures } from '@/screens/shared/hooks/useApp';
import { useStoreValue } from '@/screens/shared/hooks/useLiveState';
import { useBackupAge } from '@/screens/shared/transfer/useBackupAge';
import type { BrowserWatch } from '@/services/types/browser';
import { space } from '@/theme';
import { useRead } from '../../../shared/hooks/useRead';

interface LineProps {
  icon: IconName;
  title: string;
  detail?: string | false;
  testID: string;
}

function StatusLine({ icon, title, detail, testID }: LineProps) {
  return (
    <View testID={testID} style={styles.line} accessible>
      <Icon name={icon} tone="muted" />
      <View style={styles.text}>
        <Typography kind="label">{title}</Typography>
        {detail ? (
          <Typography kind="caption" tone="muted">
            {detail}
          </Typography>
        ) : null}
      </View>
    </View>
  );
}

/** How old the last backup is, where it is the only other copy. */
export function BackupAge() {
  const onlyCopy = useStoreValue(useFeatures().sync.state, syncsNowhere);
  const count = useRead(['sinceBackup'], readSinceBackup).data?.things ?? 0;
  const { title, hasBackup } = useBackupAge();
  if (!onlyCopy) return null;
  return (
    <StatusLine
      testID="backup-age"
      icon="time-outline"
      title={title}
      detail={hasBackup && count > 0 && t('transfer.secondCopy.newThings', { count })}
    />
  );
}

/** Whether the browser will keep the data, and has saved the app for use with no network. */
export function BrowserStatus({ browser }: { browser: NonNullable<BrowserWatch> }) {
  const { storage, installed, offline, updateWaiting } = useStoreValue(browser, (all) => all);
  return (
    <Card style={styles.card}>
      {storage === 'refused' && (
        <StatusLine
          testID="storage-refused"
          icon="alert-circle-outline"
          title={t('transfer.browser.refused')}
          detail={t(installed ? 'transfer.browser.refusedInstalled' : 'transfer.browser.install')}
        />
      )}
      <StatusLine
        testID="offline-status"
        icon={offline === 'saved' ? 'checkmark-circle-outline' : 'download-outline'}
        title={t(`transfer.browser.${offline}`)}
        detail={offline === 'notYet' && t('transfer.browser.notYetDetail')}
      />
      {updateWaiting && (
        <StatusLine
          testID="update-waiting"
          icon="refresh-outline"
          title={t('transfer.browser.update')}
          detail={t('transfer.browser.updateDetail')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  line: { flexDirection: 'row', gap: space.md },
  text: { flex: 1 },
});
