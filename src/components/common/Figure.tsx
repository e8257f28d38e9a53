import { type ColorName, type, useColors } from '@/theme';
import { textElement, type TextProps } from './textElement';

interface Props extends TextProps {
  /** In points, whatever the user's text size: the caller fits it to the room there is. */
  size: number;
  tone?: ColorName;
}

/** Large numerals. */
export function Figure({ size, tone = 'text', style, ...rest }: Props) {
  const color = useColors()[tone];
  const sized = { fontSize: size, lineHeight: Math.round(size * 1.2), color };
  return textElement({ allowFontScaling: false, style: [type.figure, sized, style], ...rest });
}
