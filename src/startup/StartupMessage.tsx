import * as SplashScreen from 'expo-splash-screen';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { EmptyMessage } from '@/components/common/EmptyMessage';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Typography } from '@/components/common/Typography';
import { causeText } from '@/i18n/phrases';
import { DownloadError, NoStorageError } from '@/services/types/device';
import { NewerDatabaseError } from '@/services/types/store';
import { radius, space, themed, useColors } from '@/theme';

// These are in a browser's first bundle, so their buttons are chips, which do not need Paper.

function MessageScreen(props: Parameters<typeof EmptyMessage>[0]) {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <ScrollView role="main" contentContainerStyle={useStyles().page}>
      <EmptyMessage {...props} />
    </ScrollView>
  );
}

export function OpenElsewhere() {
  return (
    <MessageScreen
      icon="browsers-outline"
      title={t('startup.elsewhereTitle')}
      body={t('startup.elsewhereBody')}
    />
  );
}

export function Upgrading({ fraction }: { fraction: number }) {
  const title = t('startup.upgradingTitle');
  return (
    <MessageScreen icon="arrow-up-circle-outline" title={title} body={t('startup.upgradingBody')}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuenow={Math.round(fraction * 100)}
        style={useStyles().meter}
      >
        <ProgressBar fraction={fraction} />
      </View>
      <ActivityIndicator aria-hidden color={useColors().primary} />
    </MessageScreen>
  );
}

/** Stands for a screen whose code a browser does not have yet. */
export function Downloading({ failed, onRetry }: { failed?: boolean; onRetry(): void }) {
  const styles = useStyles();
  const color = useColors().primary;
  if (failed) return <StartupError error={new DownloadError()} onRetry={onRetry} />;
  return <ActivityIndicator aria-label={t('common.loading')} color={color} style={styles.page} />;
}

interface Failure {
  error: unknown;
  onRetry(): void;
}

/** `onSave` saves a backup, and resolves to the text for how that ended. */
export function UpgradeFailed({
  error,
  onRetry,
  onSave,
}: Failure & { onSave(): Promise<string | undefined> }) {
  const [saving, setSaving] = useState(false);
  const [result, setResult] = useState<string>();
  async function save() {
    setSaving(true);
    setResult(await onSave());
    setSaving(false);
  }
  return (
    <MessageScreen
      icon="alert-circle-outline"
      title={t('startup.notUpgradedTitle')}
      body={causeText(error)}
    >
      <Chip selected label={t('startup.tryAgain')} disabled={saving} onPress={onRetry} />
      <Chip testID="backup-save" label={t('startup.saveBackup')} disabled={saving} onPress={save} />
      <Typography testID="backup-result" kind="caption" tone="muted" centered aria-live="polite">
        {saving ? t('startup.savingBackup') : (result ?? t('startup.errorBody'))}
      </Typography>
    </MessageScreen>
  );
}

/** For a crash or a database that will not open. Nothing here touches stored data. */
export function StartupError({ error, onRetry }: Failure) {
  if (error instanceof NoStorageError) {
    return (
      <MessageScreen
        icon="browsers-outline"
        title={t('startup.noStorageTitle')}
        body={t('startup.noStorageBody')}
      />
    );
  }
  if (error instanceof NewerDatabaseError) {
    return (
      <MessageScreen
        icon="arrow-up-circle-outline"
        title={t('startup.newerTitle')}
        body={t('startup.newerBody')}
      />
    );
  }
  return (
    <MessageScreen
      icon="alert-circle-outline"
      title={t('startup.errorTitle')}
      body={t('startup.errorBody')}
    >
      <Typography kind="caption" tone="muted" centered selectable>
        {error instanceof DownloadError ? t('startup.downloadFailed') : causeText(error)}
      </Typography>
      <Chip selected label={t('startup.tryAgain')} onPress={onRetry} />
    </MessageScreen>
  );
}

const useStyles = themed((colors) => ({
  meter: {
    width: 240,
    padding: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  page: { flexGrow: 1, justifyContent: 'center', padding: space.xl, backgroundColor: colors.page },
}));
