import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Action } from '@/components/common/Action';
import { Blank } from '@/components/common/Blank';
import { Copy } from '@/components/common/Copy';
import { causeText } from '@/i18n/phrases';
import { DownloadError } from '@/services/types/device';
import { NewerDatabaseError } from '@/services/types/store';
import { space, themed } from '@/theme';
import { hideSplash } from './splash';

function Page(props: Parameters<typeof Blank>[0]) {
  useEffect(hideSplash, []);
  return (
    <ScrollView role="main" contentContainerStyle={useStyles().page}>
      <Blank {...props} />
    </ScrollView>
  );
}

export function OpenElsewhere() {
  const { t } = useTranslation();
  return (
    <Page
      icon="browsers-outline"
      title={t('startup.elsewhereTitle')}
      body={t('startup.elsewhereBody')}
    />
  );
}

/** For a crash or a database that will not open. Nothing here touches stored data. */
export function Trouble({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  if (error instanceof NewerDatabaseError) {
    return (
      <Page
        icon="arrow-up-circle-outline"
        title={t('startup.newerTitle')}
        body={t('startup.newerBody')}
      />
    );
  }
  return (
    <Page icon="alert-circle-outline" title={t('startup.errorTitle')} body={t('startup.errorBody')}>
      <Copy kind="caption" tone="muted" centered selectable>
        {error instanceof DownloadError ? t('startup.downloadFailed') : causeText(error)}
      </Copy>
      <Action label={t('startup.tryAgain')} onPress={onRetry} />
    </Page>
  );
}

const useStyles = themed((colors) => ({
  page: { flexGrow: 1, justifyContent: 'center', padding: space.xl, backgroundColor: colors.page },
}));
