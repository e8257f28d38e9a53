import {
  createNavigationContainerRef,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { t } from 'i18next';
import { type ComponentProps, type ComponentType, useRef } from 'react';
import { Platform } from 'react-native';
import { useDoubleTapGuard } from '@/components/layout/DoubleTapGuard';
import type { Routes } from '@/screens/routes';
import { type Colors, useColors } from '@/theme';
import { dark } from '@/theme/colors';
import { oncePerScheme } from '@/theme/useColors';
import { linkingFor } from './linking';
import { FocusFrame, ScreenLayout } from './ScreenLayout';
import { Tabs } from './Tabs';
import type { Screens } from './types';

const Stack = createNativeStackNavigator();

export const createNavigationRef = createNavigationContainerRef<Routes>;

const themeOf = oncePerScheme((colors: Colors) => ({
  ...DefaultTheme,
  dark: colors === dark,
  colors: { ...DefaultTheme.colors, background: colors.page, card: colors.page },
}));

const layout = ({ route, children }: ComponentProps<typeof ScreenLayout>) => (
  <ScreenLayout route={route}>{children}</ScreenLayout>
);

/**
 * In a browser a covered screen would be taken out of the page, and laid out anew on the way back.
 * Under a see-through one it stays, and `FocusFrame` hides it.
 */
const STACK_OPTIONS = {
  headerShown: false,
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
} as const;

interface Props {
  screens: Screens;
  navigationRef: ReturnType<typeof createNavigationRef>;
}

export function Navigation({ screens, navigationRef }: Props) {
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
      linking={linkingFor(screens)}
      onReady={guardNewScreen}
      onStateChange={guardNewScreen}
      onUnhandledAction={screens.onMissing}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs">
          {() => (
            <FocusFrame>
              <Tabs {...screens} />
            </FocusFrame>
          )}
        </Stack.Screen>
        {Object.entries(screens.stack).map(([name, { get }]) => (
          <Stack.Screen
            key={name}
            name={name}
            layout={layout}
            getComponent={get as () => ComponentType}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
