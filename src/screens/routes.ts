import { type NavigationContainerRef, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type TabName = 'Home' | 'Items' | 'Challenges' | 'Insights' | 'Settings';

/** Each screen's params, from `navigation/screens.ts`. A link can put any string in one. */
export type Routes = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

export type NavigationRef = NavigationContainerRef<Routes>;

/** For a pushed screen that needs the stack's own moves, such as `popTo`. */
export const useStackNavigation = () => useNavigation<NativeStackNavigationProp<Routes>>();
