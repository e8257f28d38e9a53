import { useRef } from 'react';
import { type GestureResponderEvent, Platform } from 'react-native';

/** A finger that travels further than this is scrolling. */
const SLOP = 16;
const IN_BROWSER = Platform.OS === 'web';

/**
 * Handlers for a `Tappable` on which every finger counts, also when two overlap. Left alone, a
 * phone reports one press for them all, and a browser none. In a browser this takes over from the
 * click, which also keeps the end of a long press from landing on the screen that it opened.
 */
export function useEveryFinger(onPress: () => void, onLongPress?: () => void) {
  const down = useRef(new Map<string, { pageX: number; pageY: number }>());
  const fingersOf = ({ nativeEvent }: GestureResponderEvent) =>
    Array.from(nativeEvent.changedTouches);

  return {
    onPress,
    onLongPress:
      onLongPress &&
      (() => {
        down.current.clear();
        onLongPress();
      }),
    onTouchStart(event: GestureResponderEvent) {
      for (const { identifier, pageX, pageY } of fingersOf(event)) {
        down.current.set(identifier, { pageX, pageY });
      }
    },
    onTouchCancel: () => down.current.clear(),
    onTouchEnd(event: GestureResponderEvent) {
      // A touch that only stopped a scroll cannot be cancelled, and is not a tap.
      if (IN_BROWSER && event.cancelable) event.preventDefault();
      for (const { identifier, pageX, pageY } of fingersOf(event)) {
        const start = down.current.get(identifier);
        down.current.delete(identifier);
        const tapped = start && Math.hypot(pageX - start.pageX, pageY - start.pageY) <= SLOP;
        if (tapped && (IN_BROWSER ? event.cancelable : down.current.size > 0)) onPress();
      }
    },
  };
}
