import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { startTransition, use, useEffect } from 'react';
import { IsTabContext } from '@/components/layout/inView';
import { useLanguage } from '@/i18n/useLanguage';
import { HomeScreen } from '@/screens/home/HomeScreen';
import type { TabName } from '@/screens/routes';
import { FeaturesContext, useApp } from '@/screens/shared/hooks/useApp';
import { OTHER_TABS } from './paths';
import { ScreenLayout } from './ScreenLayout';
import { screens } from './screens';
import { TabStrip } from './TabStrip';

const Tab = createBottomTabNavigator();

function TabBar({ state, navigation }: BottomTabBarProps) {
  const { idle } = useApp();
  const hasFeatures = !!use(FeaturesContext);
  useEffect(() => {
    if (!hasFeatures) return;
    // A transition builds each tab in slices, between which a tap gets in.
    const preload = (name: TabName) => startTransition(() => navigation.preload(name));
    const jobs = OTHER_TABS.map((name) => idle.add(() => preload(name)));
    return () => jobs.forEach((withdraw) => withdraw());
  }, [hasFeatures, idle, navigation]);

  function press(name: TabName) {
    const target = navigation.getState().routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }
  return (
    <TabStrip
      key={useLanguage()}
      selected={state.routeNames[state.index] as TabName}
      onPress={press}
    />
  );
}

export function Tabs() {
  return (
    <IsTabContext value>
      <Tab.Navigator
        backBehavior="history"
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <ScreenLayout route={route}>{children}</ScreenLayout>
        )}
      >
        <Tab.Screen name="Home" component={HomeScreen} />
        {OTHER_TABS.map((name) => (
          <Tab.Screen key={name} name={name} getComponent={screens[name]} />
        ))}
      </Tab.Navigator>
    </IsTabContext>
  );
}
