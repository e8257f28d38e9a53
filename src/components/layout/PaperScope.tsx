import type { ReactNode } from 'react';
import { ThemeProvider } from 'react-native-paper';
import { useColors } from '@/theme';
import { paperTheme } from '@/theme/paper';

/** Themes the Paper parts inside it. It is not at the root, so Home starts without Paper's code. */
export function PaperScope({ children }: { children: ReactNode }) {
  return <ThemeProvider theme={paperTheme(useColors())}>{children}</ThemeProvider>;
}
