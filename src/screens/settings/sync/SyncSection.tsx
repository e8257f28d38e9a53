import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { saveSettings } from '@/application/app';
import type { PauseCause } from '@/application/sync/exchange';
import type { SyncStatus } from '@/application/sync/status';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { Icon, type IconName } from '@/components/common/Icon';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Typography } from '@/components/common/Typography';
import { useConfirm } from '@/screens/shared/ConfirmDialog';
import { useApp, useFeatures } from '@/screens/shared/hooks/useApp';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import {
  useCalendar,
  useLiveState,
  useStoreValue,
  useToday,
} from '@/screens/shared/hooks/useLiveState';
import { type ColorName, space } from '@/theme';
import { statusText } from './statusText';

const MARKS: Record<SyncStatus['kind'], [IconName, ColorName]> = {
  unavailable: ['cloud-offline-outline', 'muted'],
  off: ['cloud-offline-outline', 'muted'],
  signedOut: ['cloud-offline-outline', 'muted'],
  offline: ['cloud-offline-outline', 'muted'],
  syncing: ['sync-outline', 'primary'],
  pending: ['cloud-upload-outline', 'primary'],
  synced: ['cloud-done-outline', 'success'],
  paused: ['pause-circle-outline', 'primary'],
  full: ['alert-circle-outline', 'danger'],
  failed: ['alert-circle-outline', 'danger'],
};

export function SyncSection() {
  const app = useApp();
  const { sync } = useFeatures();
  const confirm = useConfirm();
  const attempt = useAttempt({ overlap: true });
  const state = useStoreValue(sync.state, (all) => all);
  const { syncEnabled, lastSyncAt } = useLiveState((liveState) => liveState.settings);
  const { title, lines } = statusText(state, lastSyncAt, useToday(), useCalendar());
  const { status } = state;
  const [icon, tone] = MARKS[status.kind];

  async function resume(cause: PauseCause) {
    const agreed = await confirm({
      title: t(`sync.${cause}.title`),
      body: t(`sync.${cause}.body`),
      confirm: t('sync.resumeConfirm'),
      cancel: t('sync.resumeCancel'),
    });
    if (agreed) await attempt(() => sync.resume(cause));
  }

  return (
    <>
      <Heading title={t('sync.heading')} />
      <Card>
        {status.kind !== 'unavailable' && (
          <SwitchRow
            testID="sync-toggle"
            label={t('sync.toggle')}
            value={syncEnabled}
            onChange={(on) => attempt(() => saveSettings(app, { syncEnabled: on }))}
          />
        )}
        <View style={styles.status} accessible aria-live="polite">
          <Icon name={icon} tone={tone} />
          <View style={styles.text}>
            <Typography kind="label" testID="sync-status">
              {title}
            </Typography>
            {lines.map((line) => (
              <Typography key={line} kind="caption" tone="muted">
                {line}
              </Typography>
            ))}
          </View>
        </View>
        {status.kind === 'paused' && (
          <Button label={t('sync.resume')} variant="outline" onPress={() => resume(status.cause)} />
        )}
        {(status.kind === 'failed' || status.kind === 'full') && !state.held && (
          <Button label={t('sync.retry')} variant="outline" onPress={sync.syncNow} />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', gap: space.md },
  text: { flex: 1 },
});
