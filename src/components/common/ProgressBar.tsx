import { View } from 'react-native';
import { radius, themed } from '@/theme';

/** A progress bar. It is decoration: put the figures beside it in words. */
export function ProgressBar({ fraction, color }: { fraction: number; color?: string }) {
  const styles = useStyles();
  const width = `${Math.min(1, Math.max(0, fraction || 0)) * 100}%` as const;
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width }, !!color && { backgroundColor: color }]} />
    </View>
  );
}

const useStyles = themed((colors) => ({
  track: {
    height: 8,
    borderRadius: radius.round,
    backgroundColor: colors.page,
    overflow: 'hidden',
  },
  fill: { height: 8, borderRadius: radius.round, backgroundColor: colors.primary },
}));
