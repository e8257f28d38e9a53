import type { NavigationAction } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect, useRef } from 'react';
import { createStore, useStore } from 'zustand';
import type { App } from '@/application/app';
import { LoadingView } from '@/components/common/LoadingView';
import { BASE_PATH } from '@/navigation/linking';
import type { Screens } from '@/navigation/types';
import type { NavigationRef } from '@/screens/routes';
import { reloadPastCache } from '@/services/device/serviceWorker.web';

// A browser starts sooner with Home alone in its first bundle. This is the only `import()`: with
// two, the bundler would load all that they share up front.

const download = createStore<{ screens?: Screens; error?: Error }>(() => ({}));
const opensOnHome = location.pathname === `${BASE_PATH}/`;

/** After a failure it never resolves, since only a reload can try again. */
export const loadFeatures = () =>
  import('./features').then(
    ({ screens, startFeatures }) => {
      download.setState({ screens });
      return startFeatures;
    },
    () => {
      download.setState({ error: new Error(t('startup.downloadFailed')) });
      return new Promise<never>(() => {});
    },
  );

if (!opensOnHome) void loadFeatures();

const Downloading = () => (
  <LoadingView error={useStore(download).error} onRetry={reloadPastCache} />
);
const get = () => Downloading;
const tabs = { Items: get, Challenges: get, Insights: get, Settings: get };

/** Stand-ins until the real screens arrive. Null while a link that may need those waits for them. */
export function useScreens(app: App | null, navigation: NavigationRef): Screens | null {
  const { screens, error } = useStore(download);
  const missed = useRef<NavigationAction>(null);
  useEffect(() => {
    if (screens && missed.current) navigation.dispatch(missed.current);
  }, [screens, navigation]);

  // Not `app` itself, whose arrival would build the navigators again.
  const failedIn = error && app;
  function onMissing(action: NavigationAction) {
    missed.current = action;
    failedIn?.notices.show({ kind: 'info', text: t('startup.downloadFailed') });
  }
  const standIns = { tabs, stack: {}, fallback: <Downloading />, onMissing };
  return screens ?? (opensOnHome || error ? standIns : null);
}
