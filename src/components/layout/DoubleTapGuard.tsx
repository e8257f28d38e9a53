import { createContext, type ReactNode, use, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** A change that comes later than this after a touch was not made by it. */
const TOUCH_EXPIRY_MS = 1500;

const GUARDS = {
  /** Never raised under a press that is still down, which in a browser it would swallow. */
  doubleTap: { reach: 28, ms: 350, underPress: false },
  /** For a thumb that is still tapping +1. It stays up until the taps pause. */
  tapping: { reach: 140, ms: 1000, underPress: true },
};
type Kind = keyof typeof GUARDS;

interface Spot {
  pageX: number;
  pageY: number;
}

const GuardContext = createContext((_kind?: Kind) => {});

/**
 * Call the function when a tap makes its own control go away. For a moment, that spot then takes
 * no touches, so the second half of a double tap cannot press what lay beneath.
 */
export const useDoubleTapGuard = () => use(GuardContext);

export function DoubleTapGuard({ children }: { children: ReactNode }) {
  const lastTap = useRef<Spot & { at: number; down: boolean }>(null);
  const [guarded, setGuarded] = useState<(Spot & { kind: Kind }) | null>(null);

  const guard = (kind: Kind = 'doubleTap') => {
    const spot = lastTap.current;
    if (!spot || performance.now() - spot.at > TOUCH_EXPIRY_MS) return;
    if (spot.down && !GUARDS[kind].underPress) return;
    lastTap.current = null;
    setGuarded({ ...spot, kind });
  };

  useEffect(() => {
    if (!guarded) return;
    const timer = setTimeout(() => setGuarded(null), GUARDS[guarded.kind].ms);
    return () => clearTimeout(timer);
  }, [guarded]);

  function note({ pageX, pageY }: Spot, down: boolean) {
    // A browser's touch event has no position of its own; its pointer event does.
    if (pageX !== undefined) lastTap.current = { pageX, pageY, down, at: performance.now() };
  }

  const reach = guarded ? GUARDS[guarded.kind].reach : 0;
  return (
    <GuardContext value={guard}>
      <View
        style={styles.fill}
        onPointerDown={({ nativeEvent }) => note(nativeEvent, true)}
        onPointerUp={({ nativeEvent }) => note(nativeEvent, false)}
        onTouchStart={({ nativeEvent }) => note(nativeEvent, false)}
      >
        {children}
        {guarded && (
          <View
            collapsable={false}
            onStartShouldSetResponder={() => guarded.kind === 'tapping'}
            onResponderGrant={() => setGuarded({ ...guarded })}
            style={[
              styles.spot,
              { left: guarded.pageX - reach, top: guarded.pageY - reach, padding: reach },
            ]}
          />
        )}
      </View>
    </GuardContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  spot: { position: 'absolute' },
});
