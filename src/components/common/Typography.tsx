import { StyleSheet, Text, type TextProps } from 'react-native';
import { cappedAt, type ColorName, type, type TypeName, useInks } from '@/theme';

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
  const inks = useInks();
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        styles[kind],
        centered && styles.centered,
        cappedAt(kind, maxFontSizeMultiplier ?? 2),
        inks[tone],
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ ...type, centered: { textAlign: 'center' } });
