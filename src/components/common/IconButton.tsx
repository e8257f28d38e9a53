import { MIN_TOUCH_SIZE, radius, themed } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  icon: IconName;
  variant?: 'card' | 'primary' | 'bare';
}

const INK = { card: 'primary', primary: 'onPrimary', bare: 'muted' } as const;

/** A round button with an icon and no words. */
export function IconButton({ icon, variant = 'card', style, ...rest }: Props) {
  const styles = useStyles();
  return (
    <Tappable style={[styles.round, styles[variant], style]} {...rest}>
      <Icon name={icon} size={20} tone={INK[variant]} />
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
