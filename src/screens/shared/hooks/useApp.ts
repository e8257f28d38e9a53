import { createContext, useContext } from 'react';
import type { App } from '@/application/app';
import type { Features } from '@/application/features';

export const AppContext = createContext<App | null>(null);
export const FeaturesContext = createContext<Features | null>(null);

export function useApp(): App {
  const app = useContext(AppContext);
  if (!app) throw new Error('The app is not open');
  return app;
}

/** For every screen but Home, which is shown before these have loaded. */
export function useFeatures(): Features {
  const extras = useContext(FeaturesContext);
  if (!extras) throw new Error('The extras have not started');
  return extras;
}
