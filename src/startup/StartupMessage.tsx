import * as SplashScreen from 'expo-splash-screen';
import { t } from 'i18next';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '@/components/common/Button';
import { EmptyMessage } from '@/components/common/EmptyMessage';
import { Typography } from '@/components/common/Typography';
import { causeText } from '@/i18n/phrases';
import { DownloadError } from '@/services/types/device';
import { NewerDatabaseError } from '@/services/types/store';
import { space, themed } from '@/theme';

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

/** For a crash or a database that will not open. Nothing here touches stored data. */
export function StartupError({ error, onRetry }: { error: unknown; onRetry(): void }) {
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
      <Button label={t('startup.tryAgain')} onPress={onRetry} />
    </MessageScreen>
  );
}

const useStyles = themed((colors) => ({
  page: { flexGrow: 1, justifyContent: 'center', padding: space.xl, backgroundColor: colors.page },
}));
