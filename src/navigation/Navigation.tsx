import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { t } from 'i18next';
import { memo, type ReactNode, useContext, useMemo } from 'react';
import { useDoubleTapGuard } from '@/components/layout/DoubleTapGuard';
import { InViewContext } from '@/components/layout/inView';
import { HomeScreen } from '@/screens/home/HomeScreen';
import type { Routes, TabRoutes } from '@/screens/routes';
import { AppContext } from '@/screens/shared/hooks/useApp';
import { useColors } from '@/theme';
import { dark } from '@/theme/colors';
import { later } from './later';
import { linking, STACK_PATHS } from './links';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<Routes>();

const withComponents = <Name extends Parameters<typeof later>[0]>(names: Name[]) =>
  names.map((name) => ({ name, component: later(name) }));

const LATER_TABS = withComponents(['Items', 'Challenges', 'Insights', 'Settings']);
const PUSHED = withComponents(Object.keys(STACK_PATHS) as (keyof typeof STACK_PATHS)[]);
const Watcher = later('Watcher');

function InView({ children }: { children: ReactNode }) {
  return <InViewContext value={useIsFocused()}>{children}</InViewContext>;
}

const screenLayout = ({ children }: { children: ReactNode }) => <InView>{children}</InView>;

const HomeOnceOpen = () => useContext(AppContext) && <HomeScreen />;

function Tabs() {
  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={HomeOnceOpen} />
      {LATER_TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

export const Navigation = memo(function Navigation() {
  const colors = useColors();
  const guard = useDoubleTapGuard();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colors === dark,
      colors: { ...DefaultTheme.colors, background: colors.page, card: colors.page },
    }),
    [colors],
  );
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      onStateChange={guard}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator screenLayout={screenLayout} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {PUSHED.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      <Watcher />
    </NavigationContainer>
  );
});
