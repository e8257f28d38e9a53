import type { NavigationAction, PathConfig } from '@react-navigation/native';
import type { ComponentType, ReactNode } from 'react';
import type { TabName } from '@/screens/routes';

export interface Screens {
  tabs: Record<Exclude<TabName, 'Home'>, () => ComponentType>;
  stack: Record<string, Pick<PathConfig<object>, 'path'> & { get(): unknown }>;
  /** Stands in a tab until the features have started. */
  fallback?: ReactNode;
  /** Hears of a move to a screen that is not in `stack`. */
  onMissing?(action: NavigationAction): void;
}
