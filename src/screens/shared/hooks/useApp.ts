import { createContext, use } from 'react';
import type { App } from '@/application/app';
import type { Features } from '@/application/features';

export const AppContext = createContext<App | null>(null);
export const FeaturesContext = createContext<Features | null>(null);

/** No screen renders before the app is open. */
export const useApp = () => use(AppContext)!;

const NOT_YET = new Promise<Features>(() => {});

/** Only Home shows before these have started, so a part of Home that calls this needs `Suspense`. */
export const useFeatures = () => use(FeaturesContext) ?? use(NOT_YET);
