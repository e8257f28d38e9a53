import { useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';

/** After a touch, moving the focus could only raise the on-screen keyboard. */
let byKeyboard = false;
addEventListener('keydown', () => (byKeyboard = true), true);
addEventListener('pointerdown', () => (byKeyboard = false), true);

/**
 * A ref for a screen or dialog. Opened by keyboard, it takes the focus, or gives it to the first
 * match of the selector `preferred`. When it closes, the focus returns to what opened it.
 */
export function useFocusScope(preferred?: string) {
  const scope = useRef<View>(null);
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => {
    const frame = scope.current as HTMLElement | null;
    if (!frame) return;
    if (byKeyboard && !frame.contains(document.activeElement)) {
      frame.setAttribute('tabindex', '-1');
      frame.style.setProperty('outline', 'none');
      ((preferred && frame.querySelector<HTMLElement>(preferred)) || frame).focus();
    }
    // Home comes back into view one render after what covered it has gone.
    return () =>
      queueMicrotask(() => {
        if (byKeyboard && document.activeElement === document.body) opener?.focus();
      });
  }, [opener, preferred]);
  return scope;
}
