import { t } from 'i18next';
import { createStore, useStore } from 'zustand';
import { LoadingView } from '@/components/common/LoadingView';
import { BASE_PATH } from '@/navigation/linking';
import type { Screens } from '@/navigation/screens';
import type { ScreenSource } from '@/navigation/types';
import { Screen } from '@/screens/shared/Screen';
import { reloadPastCache } from '@/services/device/serviceWorker.web';

// A browser starts sooner with Home alone in its first bundle. This is the only `import()`: with
// two, the bundler would load all that they share up front.

const download = createStore<{ screens?: Screens; error?: Error }>(() => ({}));
const opensOnHome = location.pathname === `${BASE_PATH}/`;

/** After a failure it never resolves, since only a reload can try again. */
export const loadFeatures = () =>
  import('./features').then(
    ({ screens, ...rest }) => {
      download.setState({ screens });
      return rest;
    },
    () => {
      download.setState({ error: new Error(t('startup.downloadFailed')) });
      return new Promise<never>(() => {});
    },
  );

if (!opensOnHome) void loadFeatures();

const Downloading = () => (
  <Screen title={t('common.appName')}>
    <LoadingView error={useStore(download).error} onRetry={reloadPastCache} />
  </Screen>
);

export const screenSource: ScreenSource = {
  get: (name) => download.getState().screens?.[name](),
  fallback: <Downloading />,
};
