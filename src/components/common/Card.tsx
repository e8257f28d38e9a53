import { View, type ViewProps } from 'react-native';
import { radius, space, themed } from '@/theme';
import { Tappable, type TappableProps } from './Tappable';

/** A `hero` is the dark card that holds a screen's main action. */
export function Card({ hero, style, ...rest }: ViewProps & { hero?: boolean }) {
  const styles = useStyles();
  return <View style={[hero ? styles.hero : styles.card, style]} {...rest} />;
}

export function TappableCard({ style, ...rest }: TappableProps) {
  return <Tappable style={[useStyles().card, style]} {...rest} />;
}

const useStyles = themed((colors) => ({
  card: {
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  hero: {
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.hero,
    backgroundColor: colors.hero,
  },
}));
