import { StyleSheet } from 'react-native';
import { cappedAt, type ColorName, inkOf, type, type TypeName, useColors } from '@/theme';
import { textElement, type TextProps } from './textElement';

interface Props extends TextProps {
  kind?: TypeName;
  tone?: ColorName;
  centered?: boolean;
}

/** All text on screen. */
export function Typography({
  kind = 'body',
  tone = 'text',
  centered,
  style,
  maxFontSizeMultiplier = 2,
  ...rest
}: Props) {
  const ink = inkOf(useColors()[tone]);
  const capped = cappedAt(kind, maxFontSizeMultiplier ?? 2);
  return textElement({
    maxFontSizeMultiplier,
    style: [styles[kind], centered && styles.centered, capped, ink, style],
    ...rest,
  });
}

const styles = StyleSheet.create({ ...type, centered: { textAlign: 'center' } });
