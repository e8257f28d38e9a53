import type { App } from '@/application/app';
import type { Screens } from '@/navigation/types';
import type { NavigationRef } from '@/screens/routes';
import { screens, startFeatures } from './features';

export const loadFeatures = async () => startFeatures;

export const useScreens: (app: App | null, navigation: NavigationRef) => Screens | null = () =>
  screens;
