import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useDeferredValue, useEffect, useState } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useStore } from 'zustand';
import type { App } from '@/application/app';
import { DoubleTapGuard } from '@/components/layout/DoubleTapGuard';
import { startTranslations } from '@/i18n/start';
import { Navigation } from '@/navigation/Navigation';
import { ConfirmProvider } from '@/screens/shared/ConfirmDialog';
import { AppContext, FeaturesContext, FeaturesPromiseContext } from '@/screens/shared/hooks/useApp';
import { loadFonts } from '@/theme/fonts';
import { FileReady } from './FileReady';
import { launch, type Setup } from './launch';
import { screenSource } from './loadFeatures';
import { OpenElsewhere, StartupError, UpgradeFailed, Upgrading } from './StartupMessage';
import { ThemeRoot } from './ThemeRoot';

/** Long enough for Home to paint before the other features start. */
const FEATURES_DELAY_MS = 100;

const Crashed = ({ error, resetErrorBoundary }: FallbackProps) => (
  <StartupError error={error} onRetry={resetErrorBoundary} />
);

/** Starts the app, and returns its root component. */
export function createRoot(setup: Setup) {
  const {
    state,
    queries,
    navigation,
    features,
    featuresPromise,
    startFeatures,
    retry,
    saveBackup,
  } = launch(setup);
  void SplashScreen.preventAutoHideAsync();
  startTranslations();

  function Running({ app }: { app: App | null }) {
    // Deferred, the navigators are built in slices that leave room for the database's replies.
    const begun = useDeferredValue(true, false) || app;
    useEffect(() => {
      if (!app) return;
      SplashScreen.hide();
      return app.clock.after(FEATURES_DELAY_MS, () => startFeatures(app));
    }, [app]);
    return (
      <AppContext value={app}>
        <FeaturesContext value={useStore(features)}>
          <QueryClientProvider client={queries}>
            <DoubleTapGuard>
              <ConfirmProvider>
                {begun && <Navigation screens={screenSource} navigationRef={navigation} />}
              </ConfirmProvider>
            </DoubleTapGuard>
          </QueryClientProvider>
        </FeaturesContext>
      </AppContext>
    );
  }

  return function Root() {
    const current = useStore(state);
    const app = current.phase === 'ready' ? current.app : null;
    const [hasFonts, setHasFonts] = useState(false);
    useEffect(() => void loadFonts().then(() => setHasFonts(true)), []);
    // iOS keeps the fallback font for any text that it measures before the real one has loaded.
    if (!hasFonts) return null;
    return (
      <ThemeRoot>
        <FeaturesPromiseContext value={featuresPromise}>
          <ErrorBoundary FallbackComponent={Crashed}>
            {(current.phase === 'opening' || app) && <Running app={app} />}
            {current.phase === 'openElsewhere' && <OpenElsewhere />}
            {current.phase === 'failed' && <StartupError error={current.error} onRetry={retry} />}
            {current.phase === 'upgrading' && <Upgrading fraction={current.fraction} />}
            {current.phase === 'upgradeFailed' && (
              <UpgradeFailed error={current.error} onRetry={retry} onSave={saveBackup} />
            )}
            <FileReady />
          </ErrorBoundary>
        </FeaturesPromiseContext>
      </ThemeRoot>
    );
  };
}
