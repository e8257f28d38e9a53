import type { StoreApi } from 'zustand/vanilla';

/** How safely a browser keeps the app and its data. */
export interface BrowserState {
  /** Whether it has promised not to clear the data when space runs low or the app is unused. */
  storage: 'asking' | 'kept' | 'refused';
  installed: boolean;
  offline: 'unsupported' | 'notYet' | 'saved';
  /** A newer build has been downloaded, and takes over once the app has been closed. */
  updateWaiting: boolean;
}

/** Null on a phone. */
export type BrowserWatch = StoreApi<BrowserState> | null;
