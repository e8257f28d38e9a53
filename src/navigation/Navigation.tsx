import {
  createNavigationContainerRef,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { t } from 'i18next';
import { type ComponentType, useRef } from 'react';
import { Platform } from 'react-native';
import { useDoubleTapGuard } from '@/components/layout/DoubleTapGuard';
import type { Routes } from '@/screens/routes';
import { type Colors, useColors } from '@/theme';
import { dark } from '@/theme/colors';
import { oncePerScheme } from '@/theme/useColors';
import { linking } from './linking';
import { STACK_PATHS } from './paths';
import { FocusFrame, ScreenLayout } from './ScreenLayout';
import { screens, type StackName } from './screens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

export const createNavigationRef = createNavigationContainerRef<Routes>;

const themeOf = oncePerScheme((colors: Colors) => ({
  ...DefaultTheme,
  dark: colors === dark,
  colors: { ...DefaultTheme.colors, background: colors.page, card: colors.page },
}));

/**
 * In a browser a covered screen would be taken out of the page, and laid out anew on the way back.
 * Under a see-through one it stays, and `FocusFrame` hides it.
 */
const STACK_OPTIONS = {
  headerShown: false,
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
} as const;

interface Props {
  navigationRef: ReturnType<typeof createNavigationRef>;
}

export function Navigation({ navigationRef }: Props) {
  const guard = useDoubleTapGuard();
  const shownKey = useRef<string>(undefined);
  function guardNewScreen() {
    const before = shownKey.current;
    shownKey.current = navigationRef.getCurrentRoute()?.key;
    if (before && before !== shownKey.current) guard();
  }
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={themeOf(useColors())}
      linking={linking}
      onReady={guardNewScreen}
      onStateChange={guardNewScreen}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs">
          {() => (
            <FocusFrame>
              <Tabs />
            </FocusFrame>
          )}
        </Stack.Screen>
        {(Object.keys(STACK_PATHS) as StackName[]).map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            layout={({ route, children }) => <ScreenLayout route={route}>{children}</ScreenLayout>}
            getComponent={screens[name] as () => ComponentType}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
