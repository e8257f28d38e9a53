import { Platform } from 'react-native';
import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';
import { type Colors, dark } from './colors';
import { fontStack } from './fonts';
import { oncePerScheme } from './useColors';

/** Paper's theme from our tokens, so that none of its own colours show. */
export const paperTheme = oncePerScheme((colors: Colors): MD3Theme => {
  const { card } = colors;
  return {
    ...DefaultTheme,
    dark: colors === dark,
    // In a browser, Paper's fades would render on every frame, on the thread that takes the taps.
    animation: { scale: Platform.OS === 'web' ? 0 : 1 },
    fonts: configureFonts({
      config: { fontFamily: fontStack('Inter_400Regular'), fontWeight: '400', letterSpacing: 0 },
    }),
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.accent,
      onPrimaryContainer: colors.onAccent,
      secondary: colors.primary,
      secondaryContainer: colors.page,
      onSecondaryContainer: colors.text,
      background: colors.page,
      onBackground: colors.text,
      surface: card,
      onSurface: colors.text,
      surfaceVariant: colors.page,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      outlineVariant: colors.cardBorder,
      error: colors.danger,
      inverseSurface: colors.toast,
      inverseOnSurface: colors.onToast,
      inversePrimary: colors.onToast,
      backdrop: colors.scrim,
      elevation: {
        level0: card,
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
});
