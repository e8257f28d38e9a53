import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { IsTabContext } from '@/components/layout/inView';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { OTHER_TABS } from './paths';
import { ScreenLayout } from './ScreenLayout';
import { TabBar } from './TabBar';
import type { ScreenSource } from './types';

const Tab = createBottomTabNavigator();

export function Tabs({ get, fallback }: ScreenSource) {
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
        {OTHER_TABS.map((name) => (
          <Tab.Screen key={name} name={name} getComponent={() => get(name) as ComponentType} />
        ))}
      </Tab.Navigator>
    </IsTabContext>
  );
}
