import type { RunType } from '@/domain/challenges/counts';
import { RUN_TYPES } from '@/domain/challenges/rules';
import type { StackName } from './screens';

const SLUGS: Record<RunType, string> = {
  sprint: 'sprint',
  minimalist30: 'game',
  categoryAttack: 'attack',
  seasonal: 'season',
};

/** In the order of the tab bar. */
export const OTHER_TABS = ['Items', 'Challenges', 'Insights', 'Settings'] as const;

/** The link to each pushed screen. A browser needs these before it has the screens' code. */
export const STACK_PATHS: Record<StackName, string | object> = {
  Progress: 'progress',
  Goal: 'progress/goal',
  Pile: 'pile',
  // React Navigation leaves a param out of the address when it reads as `undefined`.
  ItemEdit: { path: 'items/edit', stringify: { shown: () => 'undefined' } },
  ItemGroup: 'items/group',
  Catalog: 'settings/categories',
  Challenge: {
    path: 'challenges/:type',
    parse: { type: (slug: string) => RUN_TYPES.find((type) => SLUGS[type] === slug) ?? slug },
    stringify: { type: (type: RunType) => SLUGS[type] ?? type },
  },
  RunSummary: 'challenges/summary',
  Past: 'challenges/past',
  GoalEnding: 'progress/ending',
  Journal: 'journal',
  JournalEntry: 'journal/entry',
  Upgrade: 'upgrade',
  Decide: { path: 'decide', stringify: { edits: () => 'undefined' } },
  Kept: 'decide/kept',
  Import: 'settings/import',
  Sheet: 'progress/sheet',
  CategoryItems: 'progress/category',
  Picture: 'progress/picture',
  StartingCount: 'progress/start',
  JournalExport: 'journal/export',
  Deleted: 'settings/deleted',
  About: 'settings/about',
};
