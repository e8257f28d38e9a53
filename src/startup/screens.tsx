import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { ThemeProvider } from 'react-native-paper';
import { createStore, useStore } from 'zustand';
import type { App } from '@/application/app';
import type { Features } from '@/application/features';
import { loadTranslations } from '@/i18n';
import { createNavigationRef, Navigation } from '@/navigation/Navigation';
import { ConfirmProvider } from '@/screens/shared/ConfirmDialog';
import { FeaturesContext, FeaturesPromiseContext } from '@/screens/shared/hooks/useApp';
import { repeatReads } from '@/screens/shared/hooks/useRead';
import { useColors } from '@/theme';
import { paperTheme } from '@/theme/paper';
import { startFeatures } from './features';
import { FileReady } from './FileReady';

export { rescueBackup } from './rescueBackup';

const PaperTheme = ({ children }: { children: ReactNode }) => (
  <ThemeProvider theme={paperTheme(useColors())}>{children}</ThemeProvider>
);

/** Shown over any screen, and over a start that failed. */
export const Overlays = () => (
  <PaperTheme>
    <FileReady />
  </PaperTheme>
);

/**
 * Makes the component that shows every screen, and holds all that outlives a crash of theirs. The
 * features start once it has been shown, after a delay that lets Home paint.
 */
export function createScreens(app: App, featuresDelayMs = 100) {
  loadTranslations();
  const queries = new QueryClient({
    // Reads are local: they work offline, and only a write makes one stale.
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 600_000, retry: 1 },
    },
  });
  app.onChange((changed) => repeatReads(queries, changed));

  const navigation = createNavigationRef();
  const features = createStore<Features | null>(() => null);
  let begin!: () => void;
  const started = new Promise<void>((resolve) => (begin = resolve)).then(() => {
    const all = startFeatures(app, navigation);
    features.setState(all, true);
    return all;
  });

  return function Screens() {
    useEffect(() => app.clock.after(featuresDelayMs, begin), []);
    return (
      <FeaturesPromiseContext value={started}>
        <FeaturesContext value={useStore(features)}>
          <QueryClientProvider client={queries}>
            <PaperTheme>
              <ConfirmProvider>
                <Navigation navigationRef={navigation} />
              </ConfirmProvider>
            </PaperTheme>
          </QueryClientProvider>
        </FeaturesContext>
      </FeaturesPromiseContext>
    );
  };
}
