import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TappableCard } from '@/components/common/Card';
import { Icon, type IconName } from '@/components/common/Icon';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Typography } from '@/components/common/Typography';
import { radius, space, themed } from '@/theme';

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  /** Follows the detail, and is left out of the spoken label. */
  ticking?: ReactNode;
  fraction?: number;
  onPress(): void;
  testID: string;
}

/** A challenge in a list, with a bar when it is running. */
export function RunRow({ icon, title, detail, ticking, fraction, ...press }: Props) {
  const styles = useStyles();
  return (
    <TappableCard label={`${title}. ${detail}`} style={styles.card} {...press}>
      <View style={styles.line}>
        <View style={styles.badge}>
          <Icon name={icon} size={20} tone="primary" />
        </View>
        <View style={styles.texts}>
          <Typography kind="label">{title}</Typography>
          <Typography kind="caption" tone="muted">
            {detail}
            {ticking && ' · '}
            {ticking}
          </Typography>
        </View>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </View>
      {fraction !== undefined && <ProgressBar fraction={fraction} />}
    </TappableCard>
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
  card: { paddingVertical: 14, paddingHorizontal: 14, gap: 10 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1 },
}));
