import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import type { Routes } from '@/screens/routes';

/** The folder of the site that the web app is served from, such as `/declutter`, or nothing. */
const BASE = process.env.EXPO_BASE_URL ?? '';

/** React Navigation drops Home's closing slash, which would put it outside the service worker's scope. */
const withinScope = (path: string) => (path === BASE ? `${BASE}/` : path);

export const STACK_PATHS = {
  Progress: 'progress',
  Goal: 'progress/goal',
  Pile: 'pile',
  ItemEdit: 'items/edit',
  ItemGroup: 'items/group',
  Catalog: 'settings/categories',
  Sprint: 'challenges/sprint',
  Game: 'challenges/game',
  Attack: 'challenges/attack',
  Season: 'challenges/season',
  RunSummary: 'challenges/summary',
  Journal: 'journal',
  JournalEntry: 'journal/entry',
  Upgrade: 'upgrade',
  Decide: 'decide',
  Kept: 'decide/kept',
  About: 'settings/about',
} satisfies Record<Exclude<keyof Routes, 'Tabs'>, string>;

export const linking: LinkingOptions<Routes> = {
  prefixes: ['declutter://'],
  getPathFromState: (state, config) => withinScope(getPathFromState(state, config)),
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    const route = state && findFocusedRoute(state);
    if (route?.path) Object.assign(route, { path: withinScope(route.path) });
    return state;
  },
  config: {
    path: BASE || undefined,
    // A screen opened by a link still has the tabs behind it.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Items: 'items',
          Challenges: 'challenges',
          Insights: 'insights',
          Settings: 'settings',
        },
      },
      ...STACK_PATHS,
    },
  },
};
