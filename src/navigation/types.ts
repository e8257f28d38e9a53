import type { ReactNode } from 'react';
import type { Screens } from './screens';

/** Where the screens' code comes from. It is there once the features have started. */
export interface ScreenSource {
  get(name: keyof Screens): unknown;
  /** Shown until then. */
  fallback?: ReactNode;
}
