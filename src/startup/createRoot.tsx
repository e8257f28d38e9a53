import * as SplashScreen from 'expo-splash-screen';
import { type ComponentType, useEffect, useState } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useStore } from 'zustand';
import type { App } from '@/application/app';
import { DoubleTapGuard } from '@/components/layout/DoubleTapGuard';
import { startTranslations } from '@/i18n/start';
import { AppContext } from '@/screens/shared/hooks/useApp';
import { loadFonts } from '@/theme/fonts';
import { launch, type Setup } from './launch';
import { Overlays } from './loadScreens';
import { OpenElsewhere, StartupError, UpgradeFailed, Upgrading } from './StartupMessage';
import { ThemeRoot } from './ThemeRoot';

const Crashed = ({ error, resetErrorBoundary }: FallbackProps) => (
  <StartupError error={error} onRetry={resetErrorBoundary} />
);

function Running({ app, Screens }: { app: App; Screens: ComponentType }) {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <AppContext value={app}>
      <DoubleTapGuard>
        <Screens />
      </DoubleTapGuard>
    </AppContext>
  );
}

/** Starts the app, and returns its root component. */
export function createRoot(setup: Setup) {
  const { state, language, retry, saveBackup } = launch(setup);
  void SplashScreen.preventAutoHideAsync();
  startTranslations();

  return function Root() {
    const current = useStore(state);
    const [canShowText, setCanShowText] = useState(false);
    useEffect(() => void Promise.all([loadFonts(), language]).then(() => setCanShowText(true)), []);
    // iOS keeps the fallback font for any text that it measures before the real one has loaded.
    if (!canShowText) return null;
    return (
      <ThemeRoot>
        <ErrorBoundary FallbackComponent={Crashed}>
          {current.phase === 'ready' && <Running app={current.app} Screens={current.Screens} />}
          {current.phase === 'openElsewhere' && <OpenElsewhere />}
          {current.phase === 'failed' && <StartupError error={current.error} onRetry={retry} />}
          {current.phase === 'upgrading' && <Upgrading fraction={current.fraction} />}
          {current.phase === 'upgradeFailed' && (
            <UpgradeFailed error={current.error} onRetry={retry} onSave={saveBackup} />
          )}
          <Overlays />
        </ErrorBoundary>
      </ThemeRoot>
    );
  };
}
