import { type ComponentType, startTransition, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';
import type { App } from '@/application/app';
import { useLanguage } from '@/i18n/useLanguage';
import { BASE_PATH } from '@/navigation/basePath';
import { TabStrip } from '@/navigation/TabStrip';
import { EarlyHome } from '@/screens/home/PlacedFrame.web';
import { reloadPastCache } from '@/services/device/serviceWorker.web';
import { Downloading } from './StartupMessage';

// A browser starts sooner with Home's frame alone in its first bundle. This is the only `import()`
// of code: with two, the bundler would load all that they share up front.

type Rest = typeof import('./screens');

/** Long enough for Home to paint. */
const DOWNLOAD_DELAY_MS = 100;

const download = createStore<{ rest?: Rest; failed?: boolean }>(() => ({}));

/** After a failure it never resolves, since only a reload can try again. */
const load = () =>
  import('./screens').then(
    (rest) => {
      download.setState({ rest });
      return rest;
    },
    () => {
      download.setState({ failed: true });
      return new Promise<never>(() => {});
    },
  );

const opensOnHome = location.pathname === `${BASE_PATH}/`;
if (!opensOnHome) void load();

export const rescueBackup: Rest['rescueBackup'] = async (sql, device) =>
  (await load()).rescueBackup(sql, device);

export function Overlays() {
  const { rest } = useStore(download);
  return rest && <rest.Overlays />;
}

export function createScreens(app: App) {
  const loaded = new Promise((due) => setTimeout(due, opensOnHome ? DOWNLOAD_DELAY_MS : 0))
    .then(load)
    .then((rest) => rest.createScreens(app, 0));
  const releaseToasts = app.notices.hold();

  return function Screens() {
    const [Navigator, setNavigator] = useState<ComponentType>();
    const { failed } = useStore(download);
    // A transition builds the navigators in slices, between which a tap gets in.
    useEffect(
      () => void loaded.then((made) => startTransition(() => setNavigator(() => made))),
      [],
    );
    useEffect(() => {
      if (Navigator) releaseToasts();
    }, [Navigator]);
    return (
      <View style={styles.fill}>
        <EarlyHome
          key={useLanguage()}
          opensOnHome={opensOnHome}
          waiting={Navigator ? null : <Downloading failed={failed} onRetry={reloadPastCache} />}
          Tabs={TabStrip}
        />
        {Navigator && <Navigator />}
      </View>
    );
  };
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
