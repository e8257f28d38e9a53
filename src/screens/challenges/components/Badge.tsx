import { View } from 'react-native';
import { Icon, type IconName } from '@/components/common/Icon';
import { radius, themed } from '@/theme';

/** An icon in a circle: outlined on a card, and large and golden on a hero. */
export function Badge({ icon, onHero }: { icon: IconName; onHero?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, onHero ? styles.onHero : styles.onCard]}>
      <Icon name={icon} size={onHero ? 30 : 20} tone={onHero ? 'onAccent' : 'primary'} />
    </View>
  );
}

const useStyles = themed((colors) => ({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  onCard: { width: 40, height: 40, borderWidth: 1, borderColor: colors.cardBorder },
  onHero: { width: 60, height: 60, backgroundColor: colors.accent },
}));
