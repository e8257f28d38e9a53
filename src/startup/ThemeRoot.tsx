import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { dark, light } from '@/theme/colors';
import { ColorsContext } from '@/theme/useColors';

/** Light or dark, following the system. */
export function ThemeRoot({ children }: { children: ReactNode }) {
  const colors = useColorScheme() === 'dark' ? dark : light;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ColorsContext value={colors}>
        <StatusBar style="auto" />
        {children}
      </ColorsContext>
    </SafeAreaProvider>
  );
}
