import { type TextStyle, useWindowDimensions } from 'react-native';
import type { FontName } from './fontFiles';
import { BROWSER_TEXT_SCALE, fontStack } from './fonts';

const face = (font: FontName, size: number, lineHeight: number, rest?: TextStyle) => ({
  fontFamily: fontStack(font),
  fontSize: size * BROWSER_TEXT_SCALE,
  lineHeight: lineHeight * BROWSER_TEXT_SCALE,
  ...rest,
});

export const type = {
  figure: face('Inter_700Bold', 32, 40, { letterSpacing: -0.6, fontVariant: ['tabular-nums'] }),
  pageTitle: face('Inter_700Bold', 27, 34, { letterSpacing: -0.5 }),
  title: face('Inter_600SemiBold', 22, 28),
  prose: face('Inter_400Regular', 18, 28),
  body: face('Inter_400Regular', 16, 24),
  label: face('Inter_600SemiBold', 15, 20),
  caption: face('Inter_400Regular', 13, 18),
  captionStrong: face('Inter_600SemiBold', 13, 18),
  overline: face('Inter_600SemiBold', 12, 18, { letterSpacing: 0.9, textTransform: 'uppercase' }),
};

export type TypeName = keyof typeof type;

/** In a browser, the size that `maxFontSizeMultiplier` gives on a phone. Null when it is not reached. */
export function cappedAt(name: TypeName, multiplier: number) {
  const share = multiplier / BROWSER_TEXT_SCALE;
  const { fontSize = 0, lineHeight = 0 } = type[name];
  return share < 1 ? { fontSize: fontSize * share, lineHeight: lineHeight * share } : null;
}

/** How much larger than usual the user has set text. */
export const useTextScale = () => useWindowDimensions().fontScale * BROWSER_TEXT_SCALE;
