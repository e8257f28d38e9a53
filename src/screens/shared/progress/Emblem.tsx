import { View } from 'react-native';
import { Tiles } from '@/components/common/Tiles';
import { LABEL_COLORS } from '@/domain/catalog';
import { milestoneIndex } from '@/domain/progress/milestones';
import { radius, themed } from '@/theme';

const COLORS = Object.values(LABEL_COLORS);

/** A milestone's medal: four tiles in a pattern and a colour of its own, faint until it is won. */
export function Emblem({ milestone, toCome }: { milestone: number; toCome?: boolean }) {
  const styles = useStyles();
  const index = milestoneIndex(milestone);
  const color = toCome ? undefined : COLORS[index % COLORS.length];
  return (
    <View style={[styles.medal, toCome && styles.toCome]}>
      <Tiles
        colors={[color, color, color, color]}
        columns={2}
        pattern={index}
        style={styles.face}
      />
    </View>
  );
}

const useStyles = themed((colors) => ({
  medal: {
    padding: 2,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.card,
  },
  toCome: { borderColor: colors.cardBorder },
  face: { width: 36, borderRadius: radius.round, overflow: 'hidden' },
}));
