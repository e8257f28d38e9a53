import { createContext, type ReactNode, useCallback, useContext, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 350;
/** A change that comes later than this after a touch was not made by it. */
const TOUCH_EXPIRY_MS = 1500;
const REACH = 28;

interface Spot {
  pageX: number;
  pageY: number;
}

type Touch = Spot & { at: number };

const GuardContext = createContext((_durationMs?: number) => {});

/**
 * Call the function when a tap makes its own control go away. For a moment, that spot then takes
 * no touches, so the second half of a double tap cannot press what lay beneath.
 */
export const useDoubleTapGuard = () => useContext(GuardContext);

export function DoubleTapGuard({ children }: { children: ReactNode }) {
  const lastTap = useRef<Touch>(null);
  const [guarded, setGuarded] = useState<Spot | null>(null);

  const guard = useCallback((durationMs = DOUBLE_TAP_MS) => {
    const spot = lastTap.current;
    if (!spot || performance.now() - spot.at > TOUCH_EXPIRY_MS) return;
    lastTap.current = null;
    setGuarded(spot);
    setTimeout(() => setGuarded((current) => (current === spot ? null : current)), durationMs);
  }, []);

  function note({ nativeEvent: { pageX, pageY } }: { nativeEvent: Spot }) {
    // A browser's touch event has no position of its own; its pointer event does.
    if (pageX !== undefined) lastTap.current = { pageX, pageY, at: performance.now() };
  }

  // In a browser, a guard raised under a press that is still down would swallow it.
  const forget = () => (lastTap.current = null);

  return (
    <GuardContext value={guard}>
      <View style={styles.fill} onPointerDown={forget} onPointerUp={note} onTouchStart={note}>
        {children}
        {guarded && (
          <View
            collapsable={false}
            style={[styles.spot, { left: guarded.pageX - REACH, top: guarded.pageY - REACH }]}
          />
        )}
      </View>
    </GuardContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  spot: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
});
