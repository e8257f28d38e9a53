import { Text, type TextProps as AllTextProps } from 'react-native';

/** What the app's text uses of React Native's, which is also all that the browser's twin has. */
export type TextProps = Pick<
  AllTextProps,
  | 'children'
  | 'style'
  | 'testID'
  | 'role'
  | 'numberOfLines'
  | 'selectable'
  | 'allowFontScaling'
  | 'maxFontSizeMultiplier'
  | 'aria-hidden'
  | 'accessibilityLabel'
> & { 'aria-level'?: 1 | 2 | 3 };

/** A function and not a component, since every line and icon on a screen would pay for one. */
export const textElement = (props: TextProps) => <Text {...props} />;
