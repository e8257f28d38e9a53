import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Run } from '@/domain/records';
import { space } from '@/theme';
import { useApp } from '../../shared/hooks/useApp';

const DOUBLE_TAP_MS = 400;

interface Props {
  /** How long no touch must come before the children can be tapped. 0 is no wait. */
  quietMs: number;
  children: ReactNode;
}

/** Takes the touches that were meant for whatever stood here a moment ago. */
export function TapShield({ quietMs, children }: Props) {
  const { clock } = useApp();
  const [touches, setTouches] = useState(0);
  const [up, setUp] = useState(quietMs > 0);
  useEffect(
    () => (up ? clock.after(quietMs, () => setUp(false)) : undefined),
    [clock, quietMs, up, touches],
  );
  return (
    <View style={styles.content}>
      {children}
      {up && (
        <View
          testID="tap-shield"
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderGrant={() => setTouches((count) => count + 1)}
        />
      )}
    </View>
  );
}

/** Keeps the second half of a double tap on Start or Join away from its children. */
export function StartShield({ run, children }: { run: Run; children: ReactNode }) {
  const { clock } = useApp();
  const [fresh] = useState(() => Math.abs(clock.now() - run.startedAt) < 1000);
  return <TapShield quietMs={fresh ? DOUBLE_TAP_MS : 0}>{children}</TapShield>;
}

const styles = StyleSheet.create({ content: { gap: space.md } });
