import type { NavigatorScreenParams } from '@react-navigation/native';
import { CatalogScreen } from '@/screens/catalog/CatalogScreen';
import { ChallengeScreen, typeInLinks } from '@/screens/challenges/ChallengeScreen';
import { ChallengesScreen } from '@/screens/challenges/ChallengesScreen';
import { RunSummaryScreen } from '@/screens/challenges/RunSummaryScreen';
import { DecideScreen } from '@/screens/decide/DecideScreen';
import { KeptScreen } from '@/screens/decide/KeptScreen';
import { DeletedScreen } from '@/screens/deleted/DeletedScreen';
import { PileScreen } from '@/screens/home/PileScreen';
import { ImportScreen } from '@/screens/import/ImportScreen';
import { InsightsScreen } from '@/screens/insights/InsightsScreen';
import { ItemEditScreen } from '@/screens/itemEdit/ItemEditScreen';
import { itemInLinks } from '@/screens/itemEdit/params';
import { ItemGroupScreen } from '@/screens/items/ItemGroupScreen';
import { ItemsScreen } from '@/screens/items/ItemsScreen';
import { JournalExportScreen } from '@/screens/journal/export/JournalExportScreen';
import { JournalEntryScreen } from '@/screens/journal/JournalEntryScreen';
import { JournalScreen } from '@/screens/journal/JournalScreen';
import { GoalScreen } from '@/screens/progress/GoalScreen';
import { PictureScreen } from '@/screens/progress/PictureScreen';
import { ProgressScreen } from '@/screens/progress/ProgressScreen';
import { SheetScreen } from '@/screens/progress/SheetScreen';
import { StartingCountScreen } from '@/screens/progress/StartingCountScreen';
import { WallPartScreen } from '@/screens/progress/WallPartScreen';
import type { TabName } from '@/screens/routes';
import { AboutScreen } from '@/screens/settings/AboutScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { UpgradeScreen } from '@/screens/upgrade/UpgradeScreen';
import type { Screens } from './types';

/** Every screen but Home. Each is behind a function, so its code runs when it is first shown. */
export const screens = {
  tabs: {
    Items: () => ItemsScreen,
    Challenges: () => ChallengesScreen,
    Insights: () => InsightsScreen,
    Settings: () => SettingsScreen,
  },
  stack: {
    Progress: { path: 'progress', get: () => ProgressScreen },
    Goal: { path: 'progress/goal', get: () => GoalScreen },
    Pile: { path: 'pile', get: () => PileScreen },
    ItemEdit: { path: 'items/edit', get: () => ItemEditScreen, ...itemInLinks },
    ItemGroup: { path: 'items/group', get: () => ItemGroupScreen },
    Catalog: { path: 'settings/categories', get: () => CatalogScreen },
    Challenge: { path: 'challenges/:type', get: () => ChallengeScreen, ...typeInLinks },
    RunSummary: { path: 'challenges/summary', get: () => RunSummaryScreen },
    Journal: { path: 'journal', get: () => JournalScreen },
    JournalEntry: { path: 'journal/entry', get: () => JournalEntryScreen },
    Upgrade: { path: 'upgrade', get: () => UpgradeScreen },
    Decide: { path: 'decide', get: () => DecideScreen },
    Kept: { path: 'decide/kept', get: () => KeptScreen },
    Import: { path: 'settings/import', get: () => ImportScreen },
    Sheet: { path: 'progress/sheet', get: () => SheetScreen },
    WallPart: { path: 'progress/wall', get: () => WallPartScreen },
    Picture: { path: 'progress/picture', get: () => PictureScreen },
    StartingCount: { path: 'progress/start', get: () => StartingCountScreen },
    JournalExport: { path: 'journal/export', get: () => JournalExportScreen },
    Deleted: { path: 'settings/deleted', get: () => DeletedScreen },
    About: { path: 'settings/about', get: () => AboutScreen },
  },
} satisfies Screens;

type Stack = typeof screens.stack;

/** A screen's params are those that its props declare. */
type StackParams = {
  [Name in keyof Stack]: Parameters<ReturnType<Stack[Name]['get']>> extends [
    { route: { params: infer Params } },
  ]
    ? Params
    : undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {
      Tabs: NavigatorScreenParams<Record<TabName, undefined>> | undefined;
    }
  }
}
