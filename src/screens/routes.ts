import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Day } from '@/domain/days';
import type { ItemDraft } from '@/domain/itemForm';

export type PremiumFeature = 'journal' | 'photos' | 'decide' | 'tags' | 'charts' | 'export';

export type TabRoutes = {
  Home: undefined;
  Items: undefined;
  Challenges: undefined;
  Insights: undefined;
  Settings: undefined;
};

/** Params can come from a link, so they are strings and a screen checks them before use. */
export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Progress: undefined;
  Goal: undefined;
  Pile: { day?: Day } | undefined;
  /** With `id` it edits that item; without, the other params prefill a new one. `edits` are unsaved. */
  ItemEdit:
    | { id?: string; name?: string; day?: Day; categoryId?: string; edits?: Partial<ItemDraft> }
    | undefined;
  /** The items of one day, or those of one sprint, all selected and ready to sort. */
  ItemGroup: { day: Day } | { runId: string };
  Catalog: undefined;
  Sprint: undefined;
  Game: undefined;
  Attack: undefined;
  Season: undefined;
  RunSummary: { id: string };
  Journal: undefined;
  /** With `id` it opens that entry; without, `text` prefills a new one. */
  JournalEntry: { id?: string; text?: string } | undefined;
  Upgrade: { feature?: PremiumFeature } | undefined;
  Decide: { name?: string } | undefined;
  Kept: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how React Navigation learns the routes
    interface RootParamList extends Routes {}
  }
}
