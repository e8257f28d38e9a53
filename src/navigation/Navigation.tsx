import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  createNavigationContainerRef,
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { t } from 'i18next';
import { type ComponentType, memo, type ReactNode, use, useMemo, useRef } from 'react';
import { useDoubleTapGuard } from '@/components/layout/DoubleTapGuard';
import { InViewContext } from '@/components/layout/inView';
import { HomeScreen } from '@/screens/home/HomeScreen';
import type { Routes } from '@/screens/routes';
import { AppContext, FeaturesContext } from '@/screens/shared/hooks/useApp';
import { type Colors, useColors } from '@/theme';
import { dark } from '@/theme/colors';
import { oncePerScheme } from '@/theme/useColors';
import { linkingFor } from './linking';
import { TabBar } from './TabBar';
import type { Screens } from './types';

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

export const createNavigationRef = createNavigationContainerRef<Routes>;

const themeOf = oncePerScheme((colors: Colors) => ({
  ...DefaultTheme,
  dark: colors === dark,
  colors: { ...DefaultTheme.colors, background: colors.page, card: colors.page },
}));

interface LayoutProps {
  route: { name: string };
  children: ReactNode;
}

/** The navigators are built while the database opens. Home waits for it, and other screens for the features too. */
function ScreenLayout({ route, children, fallback }: LayoutProps & Pick<Screens, 'fallback'>) {
  const ready = route.name === 'Home' ? use(AppContext) : use(FeaturesContext);
  return <InViewContext value={useIsFocused()}>{ready ? children : fallback}</InViewContext>;
}

const layoutWith = (fallback?: ReactNode) =>
  function layout({ route, children }: LayoutProps) {
    return <ScreenLayout {...{ route, children, fallback }} />;
  };

const NO_HEADER = { headerShown: false };

const Tabs = ({ tabs, fallback }: Screens) => (
  <Tab.Navigator
    backBehavior="history"
    tabBar={(props) => <TabBar {...props} />}
    screenOptions={NO_HEADER}
  >
    <Tab.Screen name="Home" layout={layoutWith()} component={HomeScreen} />
    {Object.entries(tabs).map(([name, get]) => (
      <Tab.Screen key={name} name={name} layout={layoutWith(fallback)} getComponent={get} />
    ))}
  </Tab.Navigator>
);

interface Props {
  screens: Screens;
  navigationRef: ReturnType<typeof createNavigationRef>;
}

export const Navigation = memo(function Navigation({ screens, navigationRef }: Props) {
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
      linking={useMemo(() => linkingFor(screens), [screens])}
      onReady={guardNewScreen}
      onStateChange={guardNewScreen}
      onUnhandledAction={screens.onMissing}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator screenOptions={NO_HEADER}>
        <Stack.Screen name="Tabs">{() => <Tabs {...screens} />}</Stack.Screen>
        {Object.entries(screens.stack).map(([name, { get }]) => (
          <Stack.Screen
            key={name}
            name={name}
            layout={layoutWith()}
            getComponent={get as () => ComponentType}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
});
