import { useDeferredValue, useEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { createStore, useStore } from 'zustand';
import type { App } from '@/application/app';
import { DoubleTapGuard } from '@/components/layout/DoubleTapGuard';
import { loadTranslations } from '@/i18n';
import { LaterContext, type LaterLoader } from '@/navigation/later';
import { Navigation } from '@/navigation/Navigation';
import { ConfirmProvider } from '@/screens/shared/ConfirmDialog';
import { AppContext } from '@/screens/shared/hooks/useApp';
import { loadFonts } from '@/theme/fonts';
import { Appearance } from './Appearance';
import { createLauncher, type Setup } from './launch';
import { hideSplash, holdSplash } from './splash';
import { OpenElsewhere, StartupError } from './StartupMessage';

/** Long enough for Home to paint before the rest of the app is loaded. */
const LATER_DELAY_MS = 100;

const Crashed = ({ error, resetErrorBoundary }: FallbackProps) => (
  <StartupError error={error} onRetry={resetErrorBoundary} />
);

/** The tabs are built while the database opens, in slices that leave room for its replies. */
function Running({ app, later }: { app: App | null; later: LaterLoader }) {
  const begun = useDeferredValue(true, false);
  useEffect(() => {
    if (!app) return;
    hideSplash();
    return app.clock.after(LATER_DELAY_MS, later.load);
  }, [app, later]);
  return (
    <AppContext value={app}>
      <LaterContext value={later}>
        <DoubleTapGuard>
          <ConfirmProvider>{(begun || app) && <Navigation />}</ConfirmProvider>
        </DoubleTapGuard>
      </LaterContext>
    </AppContext>
  );
}

/** Starts opening the database at once, and returns the app's root component. */
export function createRoot(setup: Setup) {
  const launcher = createLauncher(setup);
  void launcher.start();
  holdSplash();
  loadTranslations();
  const fonts = createStore(() => ({ loaded: false }));
  void loadFonts().then(() => fonts.setState({ loaded: true }));

  return function Root() {
    const launch = useStore(launcher.state);
    const app = launch.phase === 'ready' ? launch.app : null;
    // iOS keeps the fallback font for any text that it measures before the real one has loaded.
    if (!useStore(fonts).loaded) return null;
    return (
      <Appearance>
        <ErrorBoundary FallbackComponent={Crashed}>
          {(launch.phase === 'opening' || app) && <Running app={app} later={launcher.later} />}
          {launch.phase === 'openElsewhere' && <OpenElsewhere />}
          {launch.phase === 'failed' && (
            <StartupError error={launch.error} onRetry={launcher.retry} />
          )}
        </ErrorBoundary>
      </Appearance>
    );
  };
}
