import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TappableCard } from '@/components/common/Card';
import { Icon, type IconName } from '@/components/common/Icon';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Typography } from '@/components/common/Typography';
import { space } from '@/theme';
import { Badge } from './Badge';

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
  return (
    <TappableCard label={`${title}. ${detail}`} style={styles.card} {...press}>
      <View style={styles.line}>
        <Badge icon={icon} />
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

const styles = StyleSheet.create({
  card: { paddingVertical: 14, paddingHorizontal: 14, gap: 10 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1 },
});
