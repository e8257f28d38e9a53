import { View } from 'react-native';
import { Icon, type IconName } from '@/components/common/Icon';
import { radius, themed } from '@/theme';

/** An icon in a circle. */
export function Badge({ icon }: { icon: IconName }) {
  return (
    <View style={useStyles().badge}>
      <Icon name={icon} size={20} tone="primary" />
    </View>
  );
}

const useStyles = themed((colors) => ({
  badge: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
}));
