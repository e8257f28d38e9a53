import { StyleSheet, View } from 'react-native';
import { LABEL_COLORS } from '@/domain/catalog';
import { motionMs } from '@/theme';
import { KeyframeView } from './KeyframeView';

const COLORS = Object.values(LABEL_COLORS);
const COUNT = 24;

const PIECES = Array.from({ length: COUNT }, (_, index) => {
  const angle = (index / COUNT) * 2 * Math.PI;
  const reach = 110 + (index % 3) * 45;
  const [x, y] = [Math.cos(angle) * reach, Math.sin(angle) * reach * 0.7];
  return {
    style: { backgroundColor: COLORS[index % COLORS.length] },
    frames: {
      translateX: [0, x * 0.5, x * 0.85, x],
      translateY: [0, y * 0.6, y, y + 70],
      rotate: [0, index % 2 ? 300 : -300],
      opacity: [1, 1, 1, 0],
    },
  };
});

/** Mosaic squares that burst once from the middle of the parent. Touches pass through. */
export function Confetti() {
  return (
    <View aria-hidden style={styles.stage}>
      {PIECES.map(({ style, frames }, index) => (
        <KeyframeView
          key={index}
          playOnMount
          frames={frames}
          durationMs={motionMs.confetti}
          style={[styles.piece, style]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', left: '50%', top: '50%', pointerEvents: 'none' },
  piece: { position: 'absolute', left: -6, top: -6, width: 12, height: 12, borderRadius: 3 },
});
