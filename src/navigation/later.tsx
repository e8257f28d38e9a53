import { type ComponentType, createContext, type ReactNode, useContext, useEffect } from 'react';
import { type StoreApi, useStore } from 'zustand';
import { LoadingView } from '@/components/common/LoadingView';
import type { LaterScreenName, laterScreens } from './laterScreens';

/** The part of the app that loads after Home is on screen. */
export interface LaterPart {
  screens: typeof laterScreens;
  Providers: ComponentType<{ children: ReactNode }>;
}

export interface LaterLoader {
  state: StoreApi<{ part?: LaterPart; error?: unknown }>;
  /** Safe to call again: it loads once. */
  load(): void;
  retry?(): void;
}

export const LaterContext = createContext<LaterLoader | null>(null);

/** A component that shows a later screen, or waits for it. */
export function later(name: LaterScreenName) {
  return function LaterScreen(props: object) {
    const loader = useContext(LaterContext)!;
    const { part, error } = useStore(loader.state);
    const isRoute = name !== 'Watcher';
    useEffect(() => {
      if (isRoute) loader.load();
    }, [isRoute, loader]);
    if (!part) return isRoute ? <LoadingView error={error} onRetry={loader.retry} /> : null;
    const Loaded = part.screens[name]() as ComponentType<object>;
    return (
      <part.Providers>
        <Loaded {...props} />
      </part.Providers>
    );
  };
}
