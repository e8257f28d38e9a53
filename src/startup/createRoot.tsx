import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useStore } from 'zustand';
import { loadWords } from '@/i18n';
import { LaterContext } from '@/navigation/later';
import { Navigation } from '@/navigation/Navigation';
import { AskProvider } from '@/screens/shared/Ask';
import { AppContext } from '@/screens/shared/hooks/useApp';
import { Appearance } from './Appearance';
import { createLauncher, type Launch, type Setup } from './launch';
import { hideSplash, holdSplash } from './splash';
import { OpenElsewhere, Trouble } from './StartupMessage';

/** Long enough for Home to paint before the rest of the app is loaded. */
const LATER_DELAY_MS = 100;

const Crashed = ({ error, resetErrorBoundary }: FallbackProps) => (
  <Trouble error={error} onRetry={resetErrorBoundary} />
);

function Running({ app, later }: Extract<Launch, { phase: 'ready' }>) {
  function onReady() {
    hideSplash();
    app.clock.after(LATER_DELAY_MS, later.load);
  }
  return (
    <AppContext value={app}>
      <LaterContext value={later}>
        <AskProvider>
          <Navigation onReady={onReady} />
        </AskProvider>
      </LaterContext>
    </AppContext>
  );
}

/** Starts opening the database at once, and returns the app's root component. */
export function createRoot(setup: Setup) {
  const launcher = createLauncher(setup);
  void launcher.start();
  holdSplash();
  loadWords();

  return function Root() {
    const launch = useStore(launcher.state);
    return (
      <Appearance>
        <ErrorBoundary FallbackComponent={Crashed}>
          {launch.phase === 'ready' && <Running {...launch} />}
          {launch.phase === 'openElsewhere' && <OpenElsewhere />}
          {launch.phase === 'failed' && <Trouble error={launch.error} onRetry={launcher.start} />}
        </ErrorBoundary>
      </Appearance>
    );
  };
}
