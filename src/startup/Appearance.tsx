import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/common/Icon';
import { dark, light } from '@/theme/colors';
import { paperTheme } from '@/theme/paper';
import { ColorsContext } from '@/theme/useColors';

/** Paper draws its icons from Ionicons too, so that one icon font ships. */
const PAPER_SETTINGS = {
  icon: ({ name, size }: { name: string; size: number }) => (
    <Icon name={name as IconName} size={size} />
  ),
};

/** Light or dark, following the system. */
export function Appearance({ children }: { children: ReactNode }) {
  const colors = useColorScheme() === 'dark' ? dark : light;
  const theme = useMemo(() => paperTheme(colors), [colors]);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ColorsContext value={colors}>
        <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
          <StatusBar style="auto" />
          {children}
        </PaperProvider>
      </ColorsContext>
    </SafeAreaProvider>
  );
}
