import type { LinkingOptions } from '@react-navigation/native';
import type { Routes } from '@/screens/routes';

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
  config: {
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
