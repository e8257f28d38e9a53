import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { startTransition, use, useEffect, useState } from 'react';
import { IsTabContext } from '@/components/layout/inView';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { AppContext, FeaturesContext } from '@/screens/shared/hooks/useApp';
import { ScreenLayout } from './ScreenLayout';
import { TabBar } from './TabBar';
import type { Screens } from './types';

const Tab = createBottomTabNavigator();

/** How many of the tabs after Home to build ahead. A transition builds each in slices, between which a tap gets in. */
function useTabsBuiltAhead(most: number) {
  const [count, setCount] = useState(0);
  const idle = use(AppContext)?.idle;
  const wantsMore = use(FeaturesContext) !== null && count < most;
  useEffect(() => {
    if (wantsMore) return idle?.add(() => startTransition(() => setCount(count + 1)));
  }, [idle, wantsMore, count]);
  return count;
}

export function Tabs({ tabs, fallback }: Screens) {
  const others = Object.entries(tabs);
  const builtAhead = useTabsBuiltAhead(others.length);
  return (
    <IsTabContext value>
      <Tab.Navigator
        backBehavior="history"
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <ScreenLayout route={route} fallback={route.name !== 'Home' && fallback}>
            {children}
          </ScreenLayout>
        )}
      >
        <Tab.Screen name="Home" component={HomeScreen} />
        {others.map(([name, get], index) => (
          <Tab.Screen
            key={name}
            name={name}
            getComponent={get}
            options={{ lazy: index >= builtAhead }}
          />
        ))}
      </Tab.Navigator>
    </IsTabContext>
  );
}
