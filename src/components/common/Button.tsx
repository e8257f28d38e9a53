import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { type ColorName, MIN_TOUCH_SIZE, radius, space, useColors } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

const VARIANTS = {
  primary: { fill: 'primary', ink: 'onPrimary' },
  /** The main action on a hero card. */
  accent: { fill: 'accent', ink: 'onAccent' },
  outline: { line: 'outline', ink: 'primary' },
  heroOutline: { line: 'heroLine', ink: 'onHero' },
  plain: { ink: 'primary' },
  danger: { line: 'danger', ink: 'danger' },
} satisfies Record<string, Look>;

interface Look {
  fill?: ColorName;
  line?: ColorName;
  ink: ColorName;
}

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  disabled?: boolean;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

/** A button. Built on Paper's ripple because Paper's Button cuts a long label off at one line. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  testID,
  style,
}: Props) {
  const colors = useColors();
  const { fill, line, ink }: Look = VARIANTS[variant];
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      rippleColor={colors.pressed}
      testID={testID}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        fill && [styles.tall, { backgroundColor: colors[fill] }],
        line && [styles.tall, { borderWidth: 1, borderColor: colors[line] }],
        disabled && styles.disabled,
        style,
      ]}
    >
      <View style={styles.content}>
        {icon && <Icon name={icon} size={18} tone={ink} />}
        <Typography kind="label" tone={ink} centered style={styles.label}>
          {label}
        </Typography>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.button,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  tall: { minHeight: 48, paddingHorizontal: space.lg },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  label: { flexShrink: 1, minWidth: 0 },
  disabled: { opacity: 0.5 },
});
