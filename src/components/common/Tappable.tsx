import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

type Aria = Extract<keyof PressableProps, `aria-${string}`>;
type PhoneOnly =
  'accessible' | 'accessibilityHint' | 'accessibilityActions' | 'onAccessibilityAction';

export interface TappableProps extends Pick<
  PressableProps,
  'testID' | 'role' | 'tabIndex' | Aria | PhoneOnly
> {
  /** What a screen reader says. */
  label: string;
  onPress?(): void;
  onLongPress?(): void;
  /** For something that can be dragged: a mouse reports the end of a drag as a press too. */
  ignoresDrags?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  children?: ReactNode;
}

/** Anything that can be tapped and has a look of its own. It dims while pressed. */
export function Tappable({ label, role = 'button', onPress, style, ...rest }: TappableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.5 } });
