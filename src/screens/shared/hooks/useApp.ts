import { createContext, use } from 'react';
import type { App } from '@/application/app';
import type { Features } from '@/application/features';

export const AppContext = createContext<App | null>(null);
/** Null until the features have started, which is when the promise resolves. */
export const FeaturesContext = createContext<Features | null>(null);
export const FeaturesPromiseContext = createContext(new Promise<Features>(() => {}));

/** No screen renders before the app is open. */
export const useApp = () => use(AppContext)!;

/** Only Home shows before these have started, so a part of Home that calls this needs `Suspense`. */
export const useFeatures = () => use(FeaturesContext) ?? use(use(FeaturesPromiseContext));
