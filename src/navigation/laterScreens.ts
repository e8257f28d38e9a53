import { CatalogScreen } from '@/screens/catalog/CatalogScreen';
import { AttackScreen } from '@/screens/challenges/AttackScreen';
import { ChallengesScreen } from '@/screens/challenges/ChallengesScreen';
import { ChallengeWatcher } from '@/screens/challenges/ChallengeWatcher';
import { GameScreen } from '@/screens/challenges/GameScreen';
import { RunSummaryScreen } from '@/screens/challenges/RunSummaryScreen';
import { SeasonScreen } from '@/screens/challenges/SeasonScreen';
import { SprintScreen } from '@/screens/challenges/SprintScreen';
import { DecideScreen } from '@/screens/decide/DecideScreen';
import { KeptScreen } from '@/screens/decide/KeptScreen';
import { PileScreen } from '@/screens/home/PileScreen';
import { InsightsScreen } from '@/screens/insights/InsightsScreen';
import { useRecoveredPick } from '@/screens/itemEdit/hooks/useRecoveredPick';
import { ItemEditScreen } from '@/screens/itemEdit/ItemEditScreen';
import { ItemGroupScreen } from '@/screens/items/ItemGroupScreen';
import { ItemsScreen } from '@/screens/items/ItemsScreen';
import { JournalEntryScreen } from '@/screens/journal/JournalEntryScreen';
import { JournalScreen } from '@/screens/journal/JournalScreen';
import { GoalScreen } from '@/screens/progress/GoalScreen';
import { ProgressScreen } from '@/screens/progress/ProgressScreen';
import { AboutScreen } from '@/screens/settings/AboutScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { UpgradeScreen } from '@/screens/upgrade/UpgradeScreen';

function Watcher() {
  useRecoveredPick();
  return ChallengeWatcher();
}

/** Every screen but Home. Each is behind a function, so its code runs when it is first shown. */
export const laterScreens = {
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
  Sprint: () => SprintScreen,
  Game: () => GameScreen,
  Attack: () => AttackScreen,
  Season: () => SeasonScreen,
  RunSummary: () => RunSummaryScreen,
  Journal: () => JournalScreen,
  JournalEntry: () => JournalEntryScreen,
  Upgrade: () => UpgradeScreen,
  Decide: () => DecideScreen,
  Kept: () => KeptScreen,
  About: () => AboutScreen,
  /** Not a route: it stays mounted, and opens a challenge's summary when one is due. */
  Watcher: () => Watcher,
};

export type LaterScreenName = keyof typeof laterScreens;
