import { MIN_TOUCH_SIZE, radius, themed, useColors } from '@/theme';
import { iconElement, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  icon: IconName;
  variant?: 'card' | 'primary' | 'bare';
}

const INK = { card: 'primary', primary: 'onPrimary', bare: 'muted' } as const;

/** A round button with an icon and no words. */
export function IconButton({ icon, variant = 'card', style, ...rest }: Props) {
  const styles = useStyles();
  const ink = useColors()[INK[variant]];
  return (
    <Tappable style={[styles.round, styles[variant], style]} {...rest}>
      {iconElement(icon, 20, ink)}
    </Tappable>
  );
}

const useStyles = themed((colors) => ({
  round: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  card: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.cardBorder },
  primary: { backgroundColor: colors.primary },
  bare: {},
}));
