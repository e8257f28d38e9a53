import { t } from 'i18next';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { motionMs, PRESSED_SCALE, radius, themed } from '@/theme';
import { KeyframeView } from '../motion/KeyframeView';
import type { KeyframeHandle } from '../motion/types';
import { Figure } from './Figure';
import { Tappable } from './Tappable';
import { useEveryFinger } from './useEveryFinger';

const BOUNCE = { scale: [PRESSED_SCALE, 1.03, 1] };
const HALO = { scale: [1, 1.45], opacity: [0.55, 0] };

interface Props {
  size: number;
  onPress(): void;
  onLongPress?(): void;
  /** Of the category that it logs into. */
  color?: string;
  testID?: string;
}

/** The round +1. Only its face moves, so the next tap always lands. */
export function PlusOne({ size, color, onPress, onLongPress, testID }: Props) {
  const styles = useStyles();
  const face = useRef<KeyframeHandle>(null);
  const halo = useRef<KeyframeHandle>(null);

  function press() {
    onPress();
    // From a timer, so that the frame which answers the tap is painted first.
    setTimeout(() => [face, halo].forEach((part) => part.current?.play()));
  }

  const fingers = useEveryFinger(press, onLongPress);

  return (
    <Tappable
      testID={testID}
      label={t('logging.logOne')}
      accessibilityHint={onLongPress && t('logging.logOneHint')}
      accessibilityActions={onLongPress && [{ name: 'longpress', label: t('logging.withDetails') }]}
      onAccessibilityAction={onLongPress}
      {...fingers}
      style={[styles.button, { width: size, height: size }]}
    >
      <KeyframeView
        ref={halo}
        frames={HALO}
        durationMs={motionMs.pop}
        style={[styles.face, !!color && { backgroundColor: color }]}
      />
      <KeyframeView ref={face} frames={BOUNCE} durationMs={motionMs.pop} style={styles.face}>
        <View
          testID="log-rim"
          style={[
            styles.rim,
            color ? { borderColor: color, borderWidth: Math.round(size / 15) } : styles.plainRim,
          ]}
        />
        <Figure size={Math.round(size / 3)} tone="onAccent">
          {t('logging.plusOne')}
        </Figure>
      </KeyframeView>
    </Tappable>
  );
}

const useStyles = themed((colors) => ({
  button: { borderRadius: radius.round, userSelect: 'none', touchAction: 'manipulation' },
  face: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
  // A little outside the face, whose edge would otherwise show around it.
  rim: { ...StyleSheet.absoluteFill, margin: -1, borderRadius: radius.round },
  plainRim: {
    margin: 6,
    borderWidth: 1,
    borderColor: colors.onAccent,
    opacity: 0.18,
  },
}));
