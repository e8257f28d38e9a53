import type { NavigatorScreenParams } from '@react-navigation/native';
import { CatalogScreen } from '@/screens/catalog/CatalogScreen';
import { ChallengeScreen } from '@/screens/challenges/ChallengeScreen';
import { ChallengesScreen } from '@/screens/challenges/ChallengesScreen';
import { PastScreen } from '@/screens/challenges/PastScreen';
import { RunSummaryScreen } from '@/screens/challenges/RunSummaryScreen';
import { DecideScreen } from '@/screens/decide/DecideScreen';
import { KeptScreen } from '@/screens/decide/KeptScreen';
import { DeletedScreen } from '@/screens/deleted/DeletedScreen';
import { PileScreen } from '@/screens/home/PileScreen';
import { ImportScreen } from '@/screens/import/ImportScreen';
import { InsightsScreen } from '@/screens/insights/InsightsScreen';
import { ItemEditScreen } from '@/screens/itemEdit/ItemEditScreen';
import { CategoryItemsScreen } from '@/screens/items/CategoryItemsScreen';
import { ItemGroupScreen } from '@/screens/items/ItemGroupScreen';
import { ItemsScreen } from '@/screens/items/ItemsScreen';
import { JournalExportScreen } from '@/screens/journal/export/JournalExportScreen';
import { JournalEntryScreen } from '@/screens/journal/JournalEntryScreen';
import { JournalScreen } from '@/screens/journal/JournalScreen';
import { GoalEndingScreen } from '@/screens/progress/GoalEndingScreen';
import { GoalScreen } from '@/screens/progress/GoalScreen';
import { PictureScreen } from '@/screens/progress/PictureScreen';
import { ProgressScreen } from '@/screens/progress/ProgressScreen';
import { SheetScreen } from '@/screens/progress/SheetScreen';
import { StartingCountScreen } from '@/screens/progress/StartingCountScreen';
import type { TabName } from '@/screens/routes';
import { AboutScreen } from '@/screens/settings/AboutScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { UpgradeScreen } from '@/screens/upgrade/UpgradeScreen';

/** Every screen but Home. Each is behind a function, so its code runs when it is first shown. */
export const screens = {
  Items: () => ItemsScreen,
  Challenges: () => ChallengesScreen,
  Insights: () => InsightsScreen,
  Settings: () => SettingsScreen,
  Progress: () => ProgressScreen,
  Goal: () => GoalScreen,
  Pile: () => PileScreen,
  ItemEdit: () => ItemEditScreen,
  ItemGroup: () => ItemGroupScreen,
  Catalog: () => CatalogScreen,
  Challenge: () => ChallengeScreen,
  RunSummary: () => RunSummaryScreen,
  Past: () => PastScreen,
  GoalEnding: () => GoalEndingScreen,
  Journal: () => JournalScreen,
  JournalEntry: () => JournalEntryScreen,
  Upgrade: () => UpgradeScreen,
  Decide: () => DecideScreen,
  Kept: () => KeptScreen,
  Import: () => ImportScreen,
  Sheet: () => SheetScreen,
  CategoryItems: () => CategoryItemsScreen,
  Picture: () => PictureScreen,
  StartingCount: () => StartingCountScreen,
  JournalExport: () => JournalExportScreen,
  Deleted: () => DeletedScreen,
  About: () => AboutScreen,
};

export type Screens = typeof screens;
export type StackName = Exclude<keyof Screens, TabName>;

/** A screen's params are those that its props declare. */
type StackParams = {
  [Name in StackName]: Parameters<ReturnType<Screens[Name]>> extends [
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
