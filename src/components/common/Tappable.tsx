import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** In a browser, Space presses only buttons unless it is handled; tabs and choices need it too. */
const pressOnSpace = (onPress: PressableProps['onPress']): object => ({
  onKeyDown(event: GestureResponderEvent & { key?: string }) {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress?.(event);
  },
});

/** Anything that can be tapped and has a look of its own. It dims while pressed. */
export function Tappable({ label, role = 'button', style, disabled, ...rest }: TappableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...(role !== 'button' && !disabled && pressOnSpace(rest.onPress))}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.5 } });
