import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { StyleSheet } from 'react-native';
import { type ColorName, useColors } from '@/theme';
import { textElement } from './textElement';

export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  size?: number;
  tone?: ColorName;
}

/** An Ionicons glyph. It is decoration: the control around it carries the label. */
export function Icon({ name, size = 22, tone = 'primary' }: Props) {
  return iconElement(name, size, useColors()[tone]);
}

/** The same without a component, for parts that a screen has many of. */
export function iconElement(name: IconName, size: number, color: string) {
  return textElement({
    'aria-hidden': true,
    allowFontScaling: false,
    style: [styles.glyph, { color, fontSize: size, lineHeight: size, width: size }],
    children: String.fromCodePoint(glyphs[name]),
  });
}

const styles = StyleSheet.create({
  glyph: { fontFamily: 'Ionicons', userSelect: 'none', flexShrink: 0 },
});
